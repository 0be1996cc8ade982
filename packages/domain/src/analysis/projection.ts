/**
 * Follows a student's level and pace from score to score, and carries them on to the due date.
 * Here higher is better, and time runs from 0 at the goal's start to 1 when it is due.
 */
import { afterSeeing, later, OUTLYING, type Belief } from './belief';
import { mean, median } from './statistics';

export interface Observation {
  time: number;
  value: number;
  /** Whether instruction changed since the observation before. */
  afterChange: boolean;
}

export interface Course {
  observations: Observation[];
  baseline: number | null;
  target: number;
  /** The least noise to believe in, however neatly the scores line up. */
  leastNoise: number;
}

export interface Projection {
  levelNow: number;
  levelWhenDue: number;
  /** The standard deviation of `levelWhenDue`. */
  doubt: number;
  /** The standard deviation of one score around the student's level. */
  noise: number;
  /** From the starting level to the target. Zero for a goal of keeping a level. */
  distance: number;
}

// These three are shares of the distance to the target, over the goal's whole length.
const FIRST_GUESS_OF_PACE = 0.5;
const PACE_SPREAD = 1;
const LEAST_NOISE = 0.02;
/** A median of three scores is about as sure as the mean of two. */
const BASELINE_WORTH = 2;
// A CUSUM chart, in standard deviations. Three outliers in a row set it off, as does a longer run of small misses.
const RUN_SLACK = 0.5;
const RUN_ALARM = 6;
const SD_PER_MEDIAN_ERROR = 1.4826;

/** From how far each score lies off the line between its neighbors, which growth, bends and jumps barely affect. */
function noiseOf(observations: Observation[], least: number): number {
  const errors = observations.flatMap(({ time, value }, index) => {
    const [before, after] = [observations[index - 1], observations[index + 1]];
    if (!before || !after) return [];
    const along = after.time > before.time ? (time - before.time) / (after.time - before.time) : 0.5;
    const between = before.value + along * (after.value - before.value);
    return Math.abs(value - between) / Math.sqrt(1 + along ** 2 + (1 - along) ** 2);
  });
  const cap = 3 * Math.max(least, SD_PER_MEDIAN_ERROR * median(errors));
  return Math.max(least, Math.sqrt(mean(errors.map((error) => Math.min(error, cap) ** 2))));
}

/** A change of instruction, or a run of scores on one side of what was expected, reopens the level and the pace. */
function follow(start: Belief, observations: Observation[], noise: number, scale: number): Belief {
  let [belief, now, high, low, lastSurprise] = [start, 0, 0, 0, 0];
  const reopen = (jump: number) => {
    belief.levelVariance += jump ** 2;
    belief.paceVariance += (PACE_SPREAD * scale) ** 2;
    high = low = 0;
  };
  for (const { time, value, afterChange } of observations) {
    if (afterChange) reopen(noise);
    belief = later(belief, time - now, scale);
    const surprise = value - belief.level;
    const size = Math.min(OUTLYING, Math.abs(surprise) / Math.sqrt(belief.levelVariance + noise ** 2));
    high = Math.max(0, high + Math.sign(surprise) * size - RUN_SLACK);
    low = Math.max(0, low - Math.sign(surprise) * size - RUN_SLACK);
    // Growth that has stalled or collapsed must show itself again.
    if (low >= RUN_ALARM) belief.pace = Math.min(0, belief.pace);
    // The smaller of two surprises, so that an outlier that ends a run is not taken for the new level.
    if (Math.max(high, low) >= RUN_ALARM) reopen(Math.min(Math.abs(surprise), Math.abs(lastSurprise)));
    [belief, now, lastSurprise] = [afterSeeing(belief, value, noise), time, surprise];
  }
  return belief;
}

const medianOf = (observations: Observation[], part: 'time' | 'value') =>
  median(observations.map((observation) => observation[part]));

/** Needs three observations. */
export function project({ observations, baseline, target, leastNoise }: Course): Projection {
  const [first, last] = [observations.slice(0, 3), observations.slice(-3)];
  const start = baseline ?? medianOf(first, 'value');
  const distance = Math.max(0, target - start);
  // A goal of keeping a level has no distance to measure by, so the scores' own movement stands in.
  const span = Math.max(Math.abs(target - start), Math.abs(medianOf(last, 'value') - start), 1e-6);
  const noise = noiseOf(observations, Math.max(leastNoise, LEAST_NOISE * span));
  const scale = Math.max(span, 2 * noise);

  const belief: Belief = {
    level: start,
    pace: FIRST_GUESS_OF_PACE * distance,
    levelVariance: baseline === null ? (3 * scale) ** 2 : noise ** 2 / BASELINE_WORTH,
    paceVariance: (PACE_SPREAD * scale) ** 2,
    covariance: 0,
  };
  // A baseline that the first scores contradict is stale, and the jump from it is not growth.
  const expected = later(belief, medianOf(first, 'time'), scale);
  const jump = medianOf(first, 'value') - expected.level;
  const isStale = jump ** 2 > OUTLYING ** 2 * (expected.levelVariance + noise ** 2 / BASELINE_WORTH);
  if (isStale) belief.levelVariance += jump ** 2;

  const now = follow(belief, observations, noise, scale);
  const due = later(now, Math.max(0, 1 - (observations.at(-1)?.time ?? 0)), scale);
  return {
    levelNow: now.level,
    levelWhenDue: due.level,
    doubt: Math.sqrt(due.levelVariance),
    noise,
    distance,
  };
}
