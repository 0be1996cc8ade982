/** Where a student began and is now, in figures that a parent can find among the entries. */
import {
  creditedScore,
  directionSign,
  definitionOf,
  median,
  TOLERANCE,
  type Aim,
  type CalendarDate,
  type Progress,
} from '@iep/domain';
import { endsClearlyAbove, noiseOf, risesClearly } from './gain';

export type CurrentLevel =
  | { basis: 'latest' | 'scores' | 'days'; value: number }
  /** Yes or no: how many of the last scores were the answer that the goal wants. */
  | { basis: 'answers'; value: number; count: number; of: number };

const RECENT_ANSWERS = 5;
/** Of the distance to the target. A smaller rise is the ordinary wobble of flat scores. */
const LEAST_GAIN = 0.05;
/** The noise of a yes-or-no score, since a run of No is no sign of steadiness. */
const COIN_TOSS = 0.5;

const isYesOrNo = ({ measure }: Aim) => definitionOf(measure).valueNames !== undefined;

/** A rule that counts days adds up each day's counts, so its target is no match for one entry. */
function dailyTotals({ aim, scores }: Progress): number[] | null {
  if (aim.mastery.by !== 'days' || definitionOf(aim.measure).perDay !== 'sum') return null;
  const totals = new Map<string, number>();
  for (const { sessionDate, value } of scores)
    totals.set(sessionDate, (totals.get(sessionDate) ?? 0) + value);
  return totals.size >= 3 && totals.size < scores.length ? [...totals.values()] : null;
}

const valuesOf = (progress: Progress) => dailyTotals(progress) ?? progress.scores.map(({ value }) => value);

export function currentLevel(progress: Progress): CurrentLevel | null {
  const { aim, scores, recentLevel } = progress;
  const latest = scores.at(-1);
  if (!latest) return null;
  if (isYesOrNo(aim) && scores.length > 1) {
    const wanted = Number(aim.direction === 'increase');
    const recent = scores.slice(-RECENT_ANSWERS);
    const count = recent.filter(({ value }) => value === wanted).length;
    return { basis: 'answers', value: wanted, count, of: recent.length };
  }
  const totals = dailyTotals(progress);
  if (totals) return { basis: 'days', value: median(totals.slice(-3)) };
  return recentLevel === null
    ? { basis: 'latest', value: latest.value }
    : { basis: 'scores', value: recentLevel };
}

/** The date of the first of the three scores, or daily totals, behind a median. */
export function medianSince({ scores }: Progress, { basis }: CurrentLevel): CalendarDate | undefined {
  const dates = scores.map(({ sessionDate }) => sessionDate);
  return (basis === 'days' ? [...new Set(dates)] : dates).at(-3);
}

/** Whether the current level rests on a score that counts for nothing, having had too much help as a whole. */
export const isOverHelped = ({ aim, scores }: Progress, level: CurrentLevel): boolean =>
  scores
    .slice(level.basis === 'answers' ? -level.of : level.basis === 'latest' ? -1 : -3)
    .some((score) => !creditedScore(score, aim));

/** The current level without the trials that had more help than the goal allows. Null if that changes nothing. */
export function creditedLevel({ aim, scores, recentLevel }: Progress): number | null {
  const recent = scores.slice(recentLevel === null ? -1 : -3);
  const credited = recent.flatMap((score) => creditedScore(score, aim)?.value ?? []);
  if (credited.length === 0 || credited.length < recent.length) return null;
  return median(credited) === median(recent.map(({ value }) => value)) ? null : median(credited);
}

/** The baseline or, with none, the first score. Null when that is also the latest. */
export const startingLevel = (progress: Progress): number | null =>
  progress.aim.baseline ?? (progress.scores.length > 1 ? (valuesOf(progress)[0] ?? null) : null);

/** Whether the goal is to keep a level that the student already had. */
export const isHolding = ({ baseline, target, direction }: Aim): boolean =>
  baseline !== null && target !== null && directionSign(direction) * (baseline - target) >= 0;

/** What counts toward the target. */
const creditedValues = (progress: Progress): number[] =>
  valuesOf({
    ...progress,
    scores: progress.scores.flatMap((score) => creditedScore(score, progress.aim) ?? []),
  });

/** The last scores and the outlook's steadier estimate have to be better than the start, and by more than chance. */
export function hasGained(progress: Progress): boolean {
  const { aim, outlookBasis } = progress;
  const sign = directionSign(aim.direction);
  const values = creditedValues(progress).map((value) => sign * value);
  if (values.length < 3) return false;
  if (isYesOrNo(aim)) return risesClearly(values, COIN_TOSS);
  const start = aim.baseline === null ? median(values.slice(0, 3)) : sign * aim.baseline;
  const recent = median(values.slice(-3));
  const level = outlookBasis.levelNow === null ? recent : sign * outlookBasis.levelNow;
  const least = LEAST_GAIN * Math.abs(aim.target === null ? 0 : sign * aim.target - start) + TOLERANCE;
  const noise = noiseOf(values);
  return (
    recent > start &&
    level - start > least &&
    (risesClearly(values, noise) || endsClearlyAbove(start, values, noise))
  );
}
