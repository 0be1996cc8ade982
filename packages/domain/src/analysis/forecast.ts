/** Puts a goal in the terms of `project`, and its answer back in the goal's. */
import type { DateRange } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { definitionOf } from '../measures';
import { directionSign, TOLERANCE } from './better-and-worse';
import { project, type Observation } from './projection';
import { breaksObserved, readingsOf, schoolDaysAfter, type Reading } from './readings';
import { median } from './statistics';

export interface Forecast {
  /** These three are within the measure's range. For yes or no, they are the share of Yes. */
  levelNow: number;
  projected: number;
  needed: number;
  verdict: 'falls_short' | 'too_close' | 'too_noisy' | 'reaches_target';
}

const FEWEST_DATES = 3;
/** A baseline of No means less than half of the time. Taken as zero, it would make any Yes look like growth. */
const SELDOM = 0.25;
/** Shares of the distance to the target. The first keeps a student who is right on the aim line on track. */
const CLOSE_ENOUGH = 0.03;
const CLOSE_TO_SCALE_END = 0.1;
const FAR_SHORT = 0.2;
/** In standard deviations: an outcome further off than this has less than a 1 in 4 chance. */
const UNLIKELY = 0.675;

function observationsOf(readings: Reading[], aim: Aim, allBreaks: DateRange[]): Observation[] {
  const breaks = breaksObserved(allBreaks, readings);
  const length = Math.max(1, schoolDaysAfter(aim.startDate, aim.dueDate, breaks));
  let [previous, days] = [aim.startDate, 0];
  return readings.map(({ date, value }) => {
    const afterChange = aim.instructionChanges.some(
      (change) => change.date > previous && change.date <= date,
    );
    days += schoolDaysAfter(previous, date, breaks);
    if (date > previous) previous = date;
    return { time: days / length, value: directionSign(aim.direction) * value, afterChange };
  });
}

/** The smallest difference that a score can show: one trial, one count, one point of a rubric. */
function stepOf(scores: ScoredEntry[], { measure }: Aim): number {
  const { hasTrials, wholeScores } = definitionOf(measure);
  return hasTrials ? 100 / median(scores.map(({ attempts }) => attempts ?? 100)) : Number(wholeScores);
}

/** Null with no target, or with scores on fewer than three dates. */
export function forecastOf(scores: ScoredEntry[], aim: Aim, breaks: DateRange[]): Forecast | null {
  const { baseline, target, mastery } = aim;
  const readings = readingsOf(scores, aim);
  if (target === null || readings.length < FEWEST_DATES) return null;

  const { min, max, valueNames } = definitionOf(aim.measure);
  const sign = directionSign(aim.direction);
  const best = sign > 0 ? max : min;
  // "Yes in 4 of the last 5" asks for Yes 80% of the time.
  const needed = valueNames && target === best ? best - sign * (1 - mastery.n / mastery.of) : target;

  const start = baseline !== null && valueNames && baseline !== target ? baseline + sign * SELDOM : baseline;
  const { levelNow, levelWhenDue, doubt, noise, distance } = project({
    observations: observationsOf(readings, aim, breaks),
    baseline: start === null ? null : sign * start,
    target: sign * needed,
    // A coin toss, since a short run of No is no sign of steadiness; or else the error of rounding to a step.
    leastNoise: valueNames ? 0.5 : stepOf(scores, aim) / Math.sqrt(12),
  });

  // Scores cannot pass 100% or 0, so their average stays short of it even when most of them are there.
  const atScaleEnd = needed === best ? Math.min(noise / 2, CLOSE_TO_SCALE_END * (distance || Infinity)) : 0;
  const gap = sign * needed - levelWhenDue;
  const isThere = gap <= Math.max(CLOSE_ENOUGH * distance, atScaleEnd) + TOLERANCE;
  const isUnlikely = gap - atScaleEnd > UNLIKELY * doubt;

  const mayEndFarShort =
    gap + UNLIKELY * doubt > (distance > 0 ? FAR_SHORT * distance + atScaleEnd : 2 * noise);
  const [ifThere, ifShort] = [
    mayEndFarShort ? 'too_noisy' : 'reaches_target',
    isUnlikely ? 'falls_short' : 'too_close',
  ] as const;
  const inRange = (level: number) => Math.min(max, Math.max(min, sign * level));
  return {
    levelNow: inRange(levelNow),
    projected: inRange(levelWhenDue),
    needed,
    verdict: isThere ? ifThere : ifShort,
  };
}
