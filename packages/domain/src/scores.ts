import { formatValue, MEASURES, type Measure, type Scale } from './measures';
import { INCORRECT, levelOfMark, PROMPT_LABELS, type PromptLevel } from './prompts';
import { formatNumber } from './text/numbers';
import { roundHalfUp } from './text/rounding';

/** What was observed. A null value is "no score", and then the rest is null too. */
export interface Score {
  value: number | null;
  /** For trials, intervals and steps. `correct` includes what was done with help. */
  correct: number | null;
  attempts: number | null;
  /** Each of those in order, when they were tapped: see `MARKS_PATTERN`. */
  marks: string | null;
  /** The step behind each mark, named as it was that day. */
  steps: string[] | null;
  /** For rates. */
  count: number | null;
  observedMinutes: number | null;
  /** The most help given, when it was noted for the entry as a whole and not by trial. */
  promptLevel: PromptLevel | null;
}

export const NO_SCORE: Score = {
  value: null,
  correct: null,
  attempts: null,
  marks: null,
  steps: null,
  count: null,
  observedMinutes: null,
  promptLevel: null,
};

export const MOST_ATTEMPTS = 1000;

/** The score alone, out of an entry or anything else that holds one. */
export function scoreIn(holder: Score): Score {
  const { value, correct, attempts, marks, steps, count, observedMinutes, promptLevel } = holder;
  return { value, correct, attempts, marks, steps, count, observedMinutes, promptLevel };
}

/** Rounds half up in whole numbers, where floating point would turn 23 of 40 into 57. */
export const trialsPercent = (correct: number, attempts: number): number =>
  Math.floor((200 * correct + attempts) / (2 * attempts));

export const trialsScore = (correct: number, attempts: number): Score => ({
  ...NO_SCORE,
  value: trialsPercent(correct, attempts),
  correct,
  attempts,
});

export const markedScore = (marks: string): Score => ({
  ...trialsScore(marks.replaceAll(INCORRECT, '').length, marks.length),
  marks,
});

/** Keeps two decimals, or two digits of a small rate, which must not turn into zero. */
export function rateScore(measure: Measure, count: number, observedMinutes: number): Score {
  const rate = (count * (MEASURES[measure].perMinutes ?? 1)) / observedMinutes;
  const value = roundHalfUp(rate, rate > 0 && rate < 1 ? 1 - Math.floor(Math.log10(rate)) : 2);
  return { ...NO_SCORE, value, count, observedMinutes };
}

export const hasLevelsByTrial = ({ marks }: Pick<Score, 'marks'>): boolean =>
  marks !== null && /\d/.test(marks);

/**
 * Whether a score tells how many of its trials were independent. One with none correct has no level to show,
 * and leaving it out would overstate independence wherever its neighbors have levels.
 */
export const showsIndependence = (score: Score, amongLevels: boolean): boolean =>
  hasLevelsByTrial(score) || (amongLevels && score.correct === 0 && score.promptLevel === null);

/** How many trials were correct with no prompt, or null if help was not noted by trial. */
export const independentTrials = (score: Score, amongLevels = false): number | null =>
  showsIndependence(score, amongLevels)
    ? [...(score.marks ?? '')].filter((mark) => mark === '+' || levelOfMark(mark) === 'independent').length
    : null;

/** "70% (7 of 10)", "18 per hour (6 in 20 min)", or the value alone. */
export function formatScore(scale: Scale, score: Score): string {
  const { value, correct, attempts, count, observedMinutes } = score;
  if (value === null) return 'No score';
  const shown = formatValue(scale, value);
  if (attempts !== null) return `${shown} (${correct} of ${attempts})`;
  return observedMinutes === null ? shown : `${shown} (${count} in ${formatNumber(observedMinutes)} min)`;
}

/** "4 of 10 independent", "Verbal prompt", or null when no help was noted. */
export function formatHelp(score: Score): string | null {
  const independent = independentTrials(score);
  if (independent !== null) return `${independent} of ${score.attempts} independent`;
  const level = score.promptLevel;
  return level && PROMPT_LABELS[level] + (level === 'independent' ? '' : ' prompt');
}
