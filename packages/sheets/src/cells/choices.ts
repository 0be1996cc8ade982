import {
  AREA_LABELS,
  GOAL_STATUS_LABELS,
  GRADES,
  LARGEST_RUBRIC,
  MasteryInput,
  MEASURES,
  readGoalWording,
  rubricMeasure,
  type Area,
  type Direction,
  type GoalStatus,
  type Grade,
  type MasteryRule,
  type Measure,
} from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';
import { spelledAs } from './words';

const namedGrade = spelledAs({
  PK: 'PK, Pre-K, Pre-kindergarten, Preschool, PS, PK3, PK4, TK, Transitional kindergarten',
  K: 'K, KG, KN, Kinder, Kindergarten, 0, 00',
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  5: 'fifth',
  6: 'sixth',
  7: 'seventh',
  8: 'eighth',
  9: 'ninth',
  10: 'tenth',
  11: 'eleventh',
  12: 'twelfth',
  UG: 'UG, Ungraded',
} satisfies Record<Grade, string>);

export function readGrade(cell: Cell): Grade {
  const text = cell.text.replace(/^gr(?:ade|\.)?|grade$/i, '').trim();
  const number = /^0?(\d{1,2})(?:st|nd|rd|th|[.,]0+)?$/i.exec(text)?.[1];
  const grade = GRADES.find((each) => each === number) ?? (namedGrade(text) as Grade | undefined);
  return grade ?? refuse(cell, 'Write PK, K, a number from 1 to 12, or Ungraded.');
}

const namedMeasure = spelledAs({
  trials: 'trials, trial',
  percent: 'percent, percentage, %, percent correct, accuracy',
  frequency: 'frequency, count, tally',
  number: 'number, numeric',
  rating_1_4: 'rating, rubric',
  yes_no: 'yes_no, yes or no, y/n',
  duration: 'duration',
  latency: 'latency',
  rate: 'rate, rate per minute, per minute',
  hourly_rate: 'hourly rate, rate per hour, per hour',
  interval:
    'interval, intervals, interval recording, time sampling, momentary time sampling, partial interval, whole interval',
  task_analysis: 'task analysis, steps',
} satisfies Partial<Record<Measure, string>>);

/** A rubric's label has its size, which the app shows elsewhere. */
export function measureLabel(measure: Measure): string {
  const { kind, label, min, max } = MEASURES[measure];
  return kind === 'rating' ? `${label} ${min} to ${max}` : label;
}

function rubricIn(cell: Cell): Measure | undefined {
  const size = cell.text.replace(/rating|rubric|scale|[()_]/gi, ' ').trim();
  const [, lowest, highest] = /^(\d+) ?(?:to|[-–]| ) ?(\d+)$/i.exec(size) ?? [];
  if (!highest) return undefined;
  if (Number(lowest) > 1 || Number(highest) < 2 || Number(highest) > LARGEST_RUBRIC)
    refuse(cell, `A rubric starts at 0 or 1, and ends at 2 to ${LARGEST_RUBRIC}.`);
  return rubricMeasure(Number(lowest) === 0 ? 0 : 1, Number(highest));
}

export const readMeasure = (cell: Cell): Measure =>
  namedMeasure(cell.text) ??
  rubricIn(cell) ??
  refuse(
    cell,
    'Write trials, percent, frequency, number, yes/no, duration, latency, rate per minute, rate per hour, ' +
      'intervals, task analysis, or a rating like “rating 1 to 5”.',
  );

const namedDirection = spelledAs<Direction>({
  increase: 'increase, increasing, up, higher, higher is better',
  decrease: 'decrease, decreasing, down, lower, lower is better, reduce',
});

export const readDirection = (cell: Cell): Direction =>
  namedDirection(cell.text) ?? refuse(cell, 'Write increase or decrease.');

const namedArea = spelledAs(AREA_LABELS);

/** Districts have their own names for areas, so one that is not known is no fault. */
export const readArea = ({ text }: Cell): Area | null => namedArea(text) ?? readGoalWording(text).area;

const namedStatus = spelledAs(GOAL_STATUS_LABELS);

export const readStatus = (cell: Cell): GoalStatus =>
  namedStatus(cell.text) ?? refuse(cell, `Write one of: ${Object.values(GOAL_STATUS_LABELS).join(', ')}.`);

const MASTERY =
  /^(\d+) ?(?:(?:\/|(?:out )?of(?: the last)?) ?(\d+)(?: consecutive)?|consecutive|in a row)(?: (days?)| (?:sessions?|probes?|trials?|entries))?$/i;

export function readMastery(cell: Cell, typed = cell.text): MasteryRule {
  const [, n, of = n, days] = MASTERY.exec(typed.replace(/\s+/g, ' ').replace(/^'/, '')) ?? [];
  if (!n) refuse(cell, 'Write a rule like “4 of 5” or “3 of 3 days”.');
  return checked(cell, MasteryInput, { n: Number(n), of: Number(of), by: days ? 'days' : 'entries' });
}
