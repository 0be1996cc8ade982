import { parseRichText } from '@iep/domain';
import { aimLineOf } from '../chart/chart-data';
import type { ReportModel } from '../model';
import { WORDS } from '../words';
import { heading, paragraph, plain, type Block, type Content } from './blocks';
import { sessionsTable } from './entry-tables';
import { goalSection } from './goal-section';
import { headedContent } from './headed-content';
import { overviewTable } from './overview-table';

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

  const isEmpty = goals.length === 0 && entriesWithoutGoal.length === 0 && model.minutes.total === 0;
  return headedContent(model, {
    title: WORDS.title,
    blocks: [
      heading(2, WORDS.overview),
      ...(isEmpty ? paragraph(plain(WORDS.noDataInRange), { tone: 'notice' }) : [overviewTable(model)]),
      ...(notes ? [heading(2, WORDS.notes), ...paragraph(plain(notes))] : []),
      ...goals.flatMap((goal, index) => goalSection(model, goal, index + 1)),
      ...(entriesWithoutGoal.length > 0
        ? [heading(2, WORDS.withoutGoal), sessionsTable(entriesWithoutGoal)]
        : []),
    ],
    key: key(model),
  });
}
