/** Whether a gain stands out from the noise. Here higher is better, and there are at least three values. */
import { mean, sum, TOLERANCE } from '@iep/domain';

// In standard errors. A baseline is held to more, since it is often taken another way than the scores.
const CLEAR_RISE = 2;
const CLEAR_OF_START = 3;
/** A median of three scores is about as sure as the mean of two. */
const START_WORTH = 2;
const RECENT = 6;

/** The standard deviation of one score, from the steps between neighbors, which slow growth barely affects. */
export function noiseOf(values: number[]): number {
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? value));
  return Math.sqrt(sum(steps.map((step) => step ** 2)) / (2 * steps.length));
}

/** By the slope of a line through the scores in their order. */
export function risesClearly(values: number[], noise: number): boolean {
  const offset = (index: number) => index - (values.length - 1) / 2;
  const rise = sum(values.map((value, index) => offset(index) * value));
  return rise > CLEAR_RISE * noise * Math.sqrt(sum(values.map((_, index) => offset(index) ** 2))) + TOLERANCE;
}

export function endsClearlyAbove(start: number, values: number[], noise: number): boolean {
  const recent = values.slice(-RECENT);
  const error = noise * Math.sqrt(1 / START_WORTH + 1 / recent.length);
  return mean(recent) - start > CLEAR_OF_START * error + TOLERANCE;
}
