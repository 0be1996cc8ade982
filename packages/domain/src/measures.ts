import { countOf, formatNumber } from './text/numbers';
import { namesOf } from './vocabulary';

/** What was observed. `correct` and `attempts` are set for trials alone; a null value is "no score". */
export interface Score {
  value: number | null;
  correct: number | null;
  attempts: number | null;
}

export const NO_SCORE: Score = { value: null, correct: null, attempts: null };

export const MOST_ATTEMPTS = 1000;
const LARGEST_VALUE = 1_000_000;

export interface MeasureDefinition {
  label: string;
  example: string;
  min: number;
  max: number;
  /** Whether `min` to `max` is the measure's own scale, which a chart shows whole. */
  bounded: boolean;
  wholeScores: boolean;
  /** Words for the only values that it takes, indexed by value. */
  valueNames?: string[];
  /** Whether a score is a count of correct attempts. */
  hasTrials?: true;
  hasUnit?: true;
  /** Whether higher is better unless the goal's numbers say otherwise. */
  risesByNature?: true;
  /** How one day's scores become one figure when a mastery rule counts days. Trials are pooled. */
  perDay: 'mean' | 'sum';
  format(value: number, unit: string | null, mostDecimals?: number): string;
  meanDecimals: number;
}

const percentage = {
  min: 0,
  max: 100,
  bounded: true,
  perDay: 'mean',
  format: (value, _unit, decimals) => `${formatNumber(value, decimals)}%`,
  meanDecimals: 1,
} satisfies Partial<MeasureDefinition>;

const definitions = {
  trials: {
    ...percentage,
    label: 'Trials',
    example: '7 correct of 10',
    wholeScores: true,
    hasTrials: true,
    risesByNature: true,
  },
  percent: { ...percentage, label: 'Percent', example: '85% on a quiz', wholeScores: false },
  frequency: {
    label: 'Count',
    example: '3 times in a lesson',
    min: 0,
    max: LARGEST_VALUE,
    bounded: false,
    wholeScores: true,
    perDay: 'sum',
    format: (value, _unit, decimals) => {
      const count = formatNumber(value, decimals);
      return `${count} ${count === '1' ? 'time' : 'times'}`;
    },
    meanDecimals: 1,
  },
  number: {
    label: 'Number',
    example: '52 words per minute',
    min: 0,
    max: LARGEST_VALUE,
    bounded: false,
    wholeScores: false,
    hasUnit: true,
    perDay: 'mean',
    format: (value, unit, decimals) => `${formatNumber(value, decimals)}${unit ? ` ${unit}` : ''}`,
    meanDecimals: 2,
  },
  rating_1_4: {
    label: 'Rating',
    example: '1 to 4 on a rubric',
    risesByNature: true,
    min: 1,
    max: 4,
    bounded: true,
    wholeScores: true,
    perDay: 'mean',
    format: (value, _unit, decimals) => `${formatNumber(value, decimals)} of 4`,
    meanDecimals: 1,
  },
  yes_no: {
    label: 'Yes or no',
    example: 'Did it or did not',
    min: 0,
    max: 1,
    bounded: true,
    wholeScores: true,
    valueNames: ['No', 'Yes'],
    perDay: 'mean',
    format: (value) => (value === 1 ? 'Yes' : 'No'),
    meanDecimals: 2,
  },
} satisfies Record<string, MeasureDefinition>;

export type Measure = keyof typeof definitions;
export const MEASURES: Record<Measure, MeasureDefinition> = definitions;
export const MEASURE_NAMES = namesOf(MEASURES);

/** How a goal's values are read. An imported goal may not have a measure yet. */
export interface Scale {
  measure: Measure | null;
  unit: string | null;
}

/** Rounds half up in whole numbers, where floating point would turn 23 of 40 into 57. */
export const trialsPercent = (correct: number, attempts: number): number =>
  Math.floor((200 * correct + attempts) / (2 * attempts));

export const trialsScore = (correct: number, attempts: number): Score => ({
  value: trialsPercent(correct, attempts),
  correct,
  attempts,
});

/** Why a baseline or target does not fit the measure, or null if it does. */
export function levelProblem(measure: Measure, level: number): string | null {
  const { min, max, valueNames } = MEASURES[measure];
  if (valueNames) return valueNames[level] ? null : `Choose ${valueNames.join(' or ')}.`;
  return level >= min && level <= max ? null : `Enter a number from ${min} to ${formatNumber(max)}.`;
}

export interface ScoreProblem {
  field: keyof Score;
  message: string;
}

function trialsProblem({ value, correct, attempts }: Score): ScoreProblem | null {
  if (correct === null) return { field: 'correct', message: 'Enter how many were correct.' };
  if (attempts === null || attempts < 1) return { field: 'attempts', message: 'Enter at least 1 attempt.' };
  if (correct > attempts) {
    return { field: 'correct', message: `Correct can’t be more than the ${countOf(attempts, 'attempt')}.` };
  }
  const percent = trialsPercent(correct, attempts);
  return value === percent ? null : { field: 'value', message: `${correct} of ${attempts} is ${percent}%.` };
}

export function scoreProblem(measure: Measure, score: Score): ScoreProblem | null {
  const { value, correct, attempts } = score;
  const hasCounts = correct !== null || attempts !== null;
  if (MEASURES[measure].hasTrials) return hasCounts || value !== null ? trialsProblem(score) : null;
  if (hasCounts) return { field: 'correct', message: 'Only a trials goal takes correct and attempts.' };
  if (value === null) return null;
  const isFraction = MEASURES[measure].wholeScores && !Number.isInteger(value);
  const message = levelProblem(measure, value) ?? (isFraction ? 'Enter a whole number.' : null);
  return message ? { field: 'value', message } : null;
}

/** A score, baseline or target, as entered: "70%", "52 wcpm", "Yes". */
export const formatValue = ({ measure, unit }: Scale, value: number): string =>
  MEASURES[measure ?? 'number'].format(value, unit);

/** "70% (7 of 10)" for trials; otherwise the value alone. */
export function formatScore(scale: Scale, { value, correct, attempts }: Score): string {
  if (value === null) return 'No score';
  return formatValue(scale, value) + (attempts === null ? '' : ` (${correct} of ${attempts})`);
}

/** The mean of `scored` scores, rounded for reading. Yes/no reads "3 of 4". */
export function formatMean({ measure, unit }: Scale, mean: number, scored: number): string {
  const { valueNames, format, meanDecimals } = MEASURES[measure ?? 'number'];
  return valueNames ? `${Math.round(mean * scored)} of ${scored}` : format(mean, unit, meanDecimals);
}
