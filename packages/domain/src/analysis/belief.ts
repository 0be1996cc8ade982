/** The two steps of a Kalman filter whose state is a level and a pace (a local linear trend). */

// How far each may wander over the goal's whole length, as shares of the distance to the target.
const PACE_DRIFT = 0.4;
const LEVEL_DRIFT = 0.1;
/** A score further than this many standard deviations from what was expected pulls no harder. */
export const OUTLYING = 2.5;

/** What is believed about a student, with its variances and covariance. */
export interface Belief {
  level: number;
  pace: number;
  levelVariance: number;
  paceVariance: number;
  covariance: number;
}

export function later(belief: Belief, time: number, scale: number): Belief {
  const { level, pace, levelVariance, paceVariance, covariance } = belief;
  const drift = (PACE_DRIFT * scale) ** 2 * time;
  const wander = (LEVEL_DRIFT * scale) ** 2 * time;
  return {
    level: level + pace * time,
    pace,
    levelVariance: levelVariance + 2 * time * covariance + time ** 2 * (paceVariance + drift / 3) + wander,
    covariance: covariance + time * (paceVariance + drift / 2),
    paceVariance: paceVariance + drift,
  };
}

export function afterSeeing(belief: Belief, value: number, noise: number): Belief {
  const { level, pace, levelVariance, paceVariance, covariance } = belief;
  const surprise = value - level;
  const expected = levelVariance + noise ** 2;
  // Huber's weight.
  const variance = expected * Math.max(1, Math.abs(surprise) / (OUTLYING * Math.sqrt(expected)));
  return {
    level: level + (levelVariance * surprise) / variance,
    pace: pace + (covariance * surprise) / variance,
    levelVariance: levelVariance - levelVariance ** 2 / variance,
    covariance: covariance - (levelVariance * covariance) / variance,
    paceVariance: paceVariance - covariance ** 2 / variance,
  };
}
