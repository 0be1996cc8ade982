import { MEASURES, parseRichText } from '@iep/domain';
import { aimLineOf, changesOf } from '../chart/chart-data';
import type { ReportModel } from '../model';
import { WORDS } from '../words';
import { heading, paragraph, type Block } from './blocks';

/** Explains only what this report shows, on one page. */
export function reportKey({ goals }: ReportModel): Block[] {
  const { key, measures } = WORDS;
  const parts = goals.flatMap((goal) => [goal, ...goal.objectives]);
  const charted = parts.filter(({ scored }) => scored > 0);
  const points = charted.flatMap((part) => part.points);
  const kinds = new Set(charted.map(({ aim }) => MEASURES[aim.measure ?? 'number'].kind));
  const showsIndependent = points.some(({ independent }) => independent !== null);
  const showsPrompted = points.some(({ prompted }) => prompted);
  const terms = [
    key.sdi,
    goals.length > 0 && key.levels,
    charted.length > 0 && key.mean,
    ...[...kinds].map((kind) => measures.keys[kind]),
    charted.some(({ aim }) => aimLineOf(aim)) && key.aimLine,
    charted.some(({ trend }) => trend) && key.trend,
    charted.some((chart) => changesOf(chart).length > 0) && key.change,
    points.some(({ earlier }) => earlier) && key.earlier,
    (showsIndependent || showsPrompted) && measures.helpKey.levels,
    showsIndependent && measures.helpKey.independent,
    showsPrompted && measures.helpKey.prompted,
    charted.some(({ aim }) => aim.mastery.mostHelp) && measures.helpKey.limit,
    parts.some(({ entries }) => entries.some(({ voided }) => voided)) && key.voided,
  ];
  return [
    heading(2, WORDS.keyHeading),
    ...terms.flatMap((term) => paragraph(parseRichText(term || ''), { leadsIn: true })),
  ];
}
