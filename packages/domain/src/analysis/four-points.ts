import { daysBetween } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { MEASURES } from '../measures';
import { fallsShort } from './better-and-worse';
import { sinceLastChange } from './trend';

/** "Above" is the good side of the aim line, which is the lower side where lower is better. */
export const FOUR_POINT_LABELS = {
  above: 'The last four scores are all on the aim line or better',
  below: 'The last four scores all fall short of the aim line',
  mixed: 'The last four scores are on both sides of the aim line',
  not_enough: 'Needs an aim line and four scores since any change of instruction',
  not_for_yes_no: 'Does not apply to yes-or-no scores',
};
export type FourPoints = keyof typeof FOUR_POINT_LABELS;

/** The classroom rule, as a team would read it off the chart: stored scores, and calendar days. */
export function fourPointsOf(scores: ScoredEntry[], aim: Aim): FourPoints {
  const { measure, baseline, target, startDate, dueDate, direction } = aim;
  if (measure && MEASURES[measure].valueNames) return 'not_for_yes_no';
  const last = sinceLastChange(scores.slice(-4), aim).filter(({ sessionDate }) => sessionDate >= startDate);
  if (baseline === null || target === null || last.length < 4) return 'not_enough';
  const short = last.filter(({ sessionDate, value }) => {
    const along =
      sessionDate >= dueDate ? 1 : daysBetween(startDate, sessionDate) / daysBetween(startDate, dueDate);
    return fallsShort(direction, value, baseline + along * (target - baseline));
  }).length;
  return short === 0 ? 'above' : short === last.length ? 'below' : 'mixed';
}
