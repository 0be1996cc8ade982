import { formatSeconds } from './text/durations';
import { formatNumber } from './text/numbers';
import { namesOf } from './vocabulary';

const LARGEST_VALUE = 1_000_000;
const SECONDS_IN_A_DAY = 86_400;
export const LARGEST_RUBRIC = 30;
export const LONGEST_UNIT = 40;
/** The most entries, or days, that "3 of the last 4" may look back over. */
export const LONGEST_MASTERY_RULE = 30;

/** Measures of one kind share a control. They differ only in size, as rubrics do. */
export type MeasureKind =
  | 'trials'
  | 'percent'
  | 'frequency'
  | 'number'
  | 'rating'
  | 'yes_no'
  | 'duration'
  | 'latency'
  | 'rate'
  | 'interval'
  | 'task_analysis';

export interface MeasureDefinition {
  kind: MeasureKind;
  label: string;
  example: string;
  min: number;
  max: number;
  /** Whether `min` to `max` is the measure's own scale, which a chart shows whole. */
  bounded: boolean;
  wholeScores: boolean;
  /** Words for the only values that it takes, indexed by value. */
  valueNames?: string[];
  /** Whether a score is `correct` out of `attempts`: trials, intervals or steps. */
  hasTrials?: true;
  /** A rate is a count for this many observed minutes. */
  perMinutes?: 1 | 60;
  inSeconds?: true;
  hasUnit?: true;
  /** Whether higher is better unless the goal's numbers say otherwise. */
  risesByNature?: true;
  /** How one day's scores become one figure when a mastery rule counts days. Trials and rates are pooled. */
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

const fraction = { ...percentage, wholeScores: true, hasTrials: true } as const;

const time = {
  min: 0,
  max: SECONDS_IN_A_DAY,
  bounded: false,
  wholeScores: false,
  inSeconds: true,
  format: (value, _unit, decimals) => formatSeconds(value, decimals),
  meanDecimals: 1,
} satisfies Partial<MeasureDefinition>;

const rate = (per: 'minute' | 'hour'): MeasureDefinition => ({
  kind: 'rate',
  label: `Rate per ${per}`,
  example: '6 times in 20 minutes',
  min: 0,
  max: LARGEST_VALUE,
  bounded: false,
  wholeScores: false,
  perMinutes: per === 'hour' ? 60 : 1,
  perDay: 'mean',
  format: (value, _unit, decimals) => `${formatNumber(value, decimals)} per ${per}`,
  meanDecimals: 2,
});

const rating = (min: number, max: number): MeasureDefinition => ({
  kind: 'rating',
  label: 'Rating',
  example: `${min} to ${max} on a rubric`,
  risesByNature: true,
  min,
  max,
  bounded: true,
  wholeScores: true,
  perDay: 'mean',
  format: (value, _unit, decimals) => `${formatNumber(value, decimals)} of ${max}`,
  meanDecimals: 1,
});

const definitions = {
  trials: { ...fraction, kind: 'trials', label: 'Trials', example: '7 correct of 10', risesByNature: true },
  percent: { ...percentage, kind: 'percent', label: 'Percent', example: '85% on a quiz', wholeScores: false },
  frequency: {
    kind: 'frequency',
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
    kind: 'number',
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
  rating_1_4: rating(1, 4),
  yes_no: {
    kind: 'yes_no',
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
  duration: { ...time, kind: 'duration', label: 'Duration', example: 'How long it lasted', perDay: 'sum' },
  latency: { ...time, kind: 'latency', label: 'Latency', example: 'How long until it began', perDay: 'mean' },
  rate: rate('minute'),
  hourly_rate: rate('hour'),
  interval: { ...fraction, kind: 'interval', label: 'Intervals', example: 'On task in 16 of 20 intervals' },
  task_analysis: {
    ...fraction,
    kind: 'task_analysis',
    label: 'Task analysis',
    example: '5 of 7 named steps',
    risesByNature: true,
  },
} satisfies Record<string, MeasureDefinition>;

type Digit = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;
type Rubric = `rating_${0 | 1}_${Exclude<Digit, 0 | 1> | `${1 | 2}${Digit}` | typeof LARGEST_RUBRIC}`;
export type Measure = keyof typeof definitions | Rubric;

/** A rubric's size is part of its measure's name, so it is locked with the measure and travels with each entry. */
export const rubricMeasure = (lowest: 0 | 1, highest: number): Measure =>
  `rating_${lowest}_${highest}` as Rubric;

const rubrics = ([0, 1] as const).flatMap((lowest) =>
  Array.from({ length: LARGEST_RUBRIC - 1 }, (_, index) => [
    rubricMeasure(lowest, index + 2),
    rating(lowest, index + 2),
  ]),
);

export const MEASURES: Record<Measure, MeasureDefinition> = {
  ...definitions,
  ...Object.fromEntries(rubrics),
};
export const MEASURE_NAMES = namesOf(MEASURES);

/** An imported goal that has no measure yet is read as a plain number. */
export const definitionOf = (measure: Measure | null): MeasureDefinition => MEASURES[measure ?? 'number'];

/** How a goal's values are read. */
export interface Scale {
  measure: Measure | null;
  unit: string | null;
}

/** Why a baseline or target does not fit the measure, or null if it does. */
export function levelProblem(measure: Measure, level: number): string | null {
  const { min, max, valueNames, inSeconds } = MEASURES[measure];
  if (valueNames) return valueNames[level] ? null : `Choose ${valueNames.join(' or ')}.`;
  if (level >= min && level <= max) return null;
  return inSeconds
    ? 'Enter a time of up to 24 hours.'
    : `Enter a number from ${min} to ${formatNumber(max)}.`;
}

/** A score, baseline or target, as entered: "70%", "52 wcpm", "Yes". */
export const formatValue = ({ measure, unit }: Scale, value: number): string =>
  definitionOf(measure).format(value, unit);

/** The mean of `scored` scores, rounded for reading. Yes/no reads "3 of 4". */
export function formatMean({ measure, unit }: Scale, mean: number, scored: number): string {
  const { valueNames, format, meanDecimals } = definitionOf(measure);
  return valueNames ? `${Math.round(mean * scored)} of ${scored}` : format(mean, unit, meanDecimals);
}
