import { formatDate, formatDateRange, parseRichText } from '@iep/domain';
import { aimLineOf } from '../chart/chart-data';
import type { ReportModel } from '../model';
import { WORDS } from '../words';
import { bold, heading, joined, paragraph, plain, type Block, type Content } from './blocks';
import { sessionsTable } from './entry-tables';
import { goalSection } from './goal-section';
import { overviewTable } from './overview-table';

function opening(model: ReportModel, name: string): Block[] {
  const { grade, school, districtId, preparedBy, draftAsOf } = model;
  const preparedOn = formatDate(model.preparedOn);
  const iepDates = model.ieps.map((iep) =>
    iep.assumed ? WORDS.assumed(formatDateRange(iep)) : formatDateRange(iep),
  );
  const facts: [string, string][] = [
    [WORDS.reportDates, formatDateRange(model.range)],
    [WORDS.iepDates, iepDates.join('\n')],
    [WORDS.prepared, preparedBy ? WORDS.preparedBy(preparedOn, preparedBy) : preparedOn],
  ];
  const about = [grade && WORDS.grade(grade), school, districtId && WORDS.districtId(districtId)];
  return [
    ...paragraph(bold(WORDS.title), { tone: 'accent' }),
    heading(1, name),
    ...paragraph(plain(joined(' · ', about)), { tone: 'muted' }),
    {
      kind: 'table',
      look: 'plain',
      rowHeaders: true,
      columns: [{ share: 1 }, { share: 4 }],
      rows: facts
        .filter(([, text]) => text !== '')
        .map(([fact, text]) => ({ cells: [{ text: fact, muted: true }, { text }] })),
    },
    ...paragraph(plain(draftAsOf ? WORDS.draftNotice(draftAsOf) : ''), { tone: 'notice' }),
  ];
}

/** Explains only what this report shows, on one page. */
function key({ goals }: ReportModel): Block[] {
  const parts = goals.flatMap((goal) => [goal, ...goal.objectives]);
  const charted = parts.filter(({ scored }) => scored > 0);
  const terms = [
    WORDS.key.sdi,
    goals.length > 0 && WORDS.key.levels,
    charted.length > 0 && WORDS.key.mean,
    charted.some(({ aim }) => aimLineOf(aim)) && WORDS.key.aimLine,
    charted.some(({ points }) => points[0]?.earlier) && WORDS.key.earlier,
    parts.some(({ entries }) => entries.some(({ voided }) => voided)) && WORDS.key.voided,
  ].filter((term) => term !== false);
  return [
    heading(2, WORDS.keyHeading),
    ...terms.flatMap((term) => paragraph(parseRichText(term), { leadsIn: true })),
  ];
}

export function reportContent(model: ReportModel): Content {
  const { goals, notes, entriesWithoutGoal } = model;
  const name = model.fullName ?? model.studentName;
  const dates = formatDateRange(model.range);
  const isEmpty = goals.length === 0 && entriesWithoutGoal.length === 0 && model.minutes.total === 0;
  return {
    title: `${WORDS.title}: ${name}, ${dates}`,
    footer: joined(' · ', [model.draftAsOf && WORDS.draft, name, dates]),
    blocks: [
      ...opening(model, name),
      heading(2, WORDS.overview),
      ...(isEmpty ? paragraph(plain(WORDS.noDataInRange), { tone: 'notice' }) : [overviewTable(model)]),
      ...(notes ? [heading(2, WORDS.notes), ...paragraph(plain(notes))] : []),
      ...goals.flatMap((goal, index) => goalSection(model, goal, index + 1)),
      ...(entriesWithoutGoal.length > 0
        ? [heading(2, WORDS.withoutGoal), sessionsTable(entriesWithoutGoal)]
        : []),
    ],
    key: key(model),
  };
}
