import { definitionOf, type Aim, type BreakEvidence, type BreakLevel } from '@iep/domain';
import type { ReportModel } from '../model';
import type { Words } from '../words';
import { heading, joined, paragraph, plain, type Block, type Cell, type Row } from './blocks';

function levelCell(level: BreakLevel | null, aim: Aim, { format, noScore, wereAnswer }: Words): Cell {
  if (!level) return { text: noScore, muted: true };
  const text = format.mean({ ...aim, unit: null }, level.value, level.dates.length);
  if (!definitionOf(aim.measure).valueNames) return { text, bold: true };
  return { text: `${Math.round(100 * level.value)}%`, bold: true, detail: wereAnswer(format.value(aim, 1)) };
}

function breakRow(evidence: BreakEvidence, aim: Aim, words: Words): Row {
  const { before, after, outcome, recovery, caveat, datesDuring } = evidence;
  const { breaks: say, format } = words;
  return {
    cells: [
      { text: evidence.break.name, detail: format.dateRange(evidence.break) },
      levelCell(before, aim, words),
      levelCell(after, aim, words),
      { text: say.outcomes[outcome] },
    ],
    note: joined(' ', [
      recovery &&
        (recovery.date
          ? say.recovered(format.longDate(recovery.date), recovery.schoolDays)
          : say.notRecovered(recovery.schoolDays)),
      caveat && say.caveats[caveat],
      datesDuring > 0 && say.during(datesDuring),
    ]),
  };
}

/** Each goal's level before and after each long break, when that was chosen. */
export function breakSection({ goals }: ReportModel, words: Words): Block[] {
  if (goals.every(({ breaks }) => breaks === null)) return [];
  const say = words.breaks;
  const tables = goals.flatMap(({ title, aim, breaks }, index): Block[] => {
    if (!breaks?.length) return [];
    const about = [aim.unit && words.inUnit(aim.unit), aim.direction === 'decrease' && words.lowerIsBetter];
    return [
      heading(3, `${index + 1}. ${title}`),
      ...paragraph(plain(joined(' · ', about)), { tone: 'muted', leadsIn: true }),
      {
        kind: 'table',
        look: 'ruled',
        rowHeaders: true,
        columns: [
          { caption: say.break, share: 3 },
          { caption: say.before, share: 1, alignRight: true },
          { caption: say.after, share: 1, alignRight: true },
          { caption: say.result, share: 2 },
        ],
        rows: breaks.map((evidence) => breakRow(evidence, aim, words)),
      },
    ];
  });
  const opening = paragraph(plain(tables.length > 0 ? say.about : say.none), { leadsIn: tables.length > 0 });
  return [heading(2, say.heading), ...opening, ...tables];
}
