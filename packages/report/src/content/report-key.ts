import { definitionOf, namesOf, parseRichText, type MeasureKind } from '@iep/domain';
import { aimLineOf, changesOf } from '../chart/chart-data';
import type { ReportModel } from '../model';
import type { Words } from '../words';
import { bold, heading, paragraph, plain, type Block } from './blocks';
import { hasServices } from './service-section';

const statusTerms = ({ goals }: ReportModel, { statusKey }: Words): Block[] =>
  namesOf(statusKey).flatMap((status) => {
    const label = goals.find(({ judgment }) => judgment?.status === status)?.judgment?.label;
    return label ? paragraph([...bold(label), ...plain(` ${statusKey[status]}`)]) : [];
  });

/** Explains only what this report shows, on one page. */
export function reportKey(model: ReportModel, words: Words): Block[] {
  const { goals } = model;
  const { key, measures } = words;
  const measureKeys: Partial<Record<MeasureKind, string>> = measures.keys;
  const parts = goals.flatMap((goal) => [goal, ...goal.objectives]);
  const charted = parts.filter(({ scored }) => scored > 0);
  const points = charted.flatMap((part) => part.points);
  const kinds = new Set(charted.map(({ aim }) => definitionOf(aim.measure).kind));
  const showsIndependent = points.some(({ independent }) => independent !== null);
  const showsPrompted = points.some(({ prompted }) => prompted);
  const terms = [
    key.sdi,
    hasServices(model) && words.services.key,
    goals.length > 0 && key.levels,
    charted.length > 0 && key.mean,
    ...[...kinds].map((kind) => measureKeys[kind]),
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
    heading(2, words.keyHeading),
    ...statusTerms(model, words),
    ...terms.flatMap((term) => paragraph(parseRichText(term || ''))),
  ];
}
