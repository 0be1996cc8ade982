import { isWithin, type CalendarDate, type DateRange } from '../dates';
import { directionSign } from './direction-sign';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { MEASURES } from '../measures';
import { countSchoolDays, isSchoolDay } from '../services/school-days';
import { sum } from './summary';

/** One date's scores as one figure, so that a busy day does not count as weeks of evidence. */
export interface Reading {
  date: CalendarDate;
  value: number;
}

/** On the scale of the target: a rule that counts days adds up a day's counts, and wants every answer right. */
function levelOfDay(values: number[], { measure, mastery, direction }: Aim): number {
  const { perDay, valueNames } = MEASURES[measure ?? 'number'];
  if (mastery.by === 'days' && perDay === 'sum') return sum(values);
  const mean = sum(values) / values.length;
  if (mastery.by !== 'days' || !valueNames) return mean;
  return directionSign(direction) > 0 ? Math.floor(mean) : Math.ceil(mean);
}

export function readingsOf(scores: ScoredEntry[], aim: Aim): Reading[] {
  const days: { date: CalendarDate; values: number[] }[] = [];
  for (const { sessionDate: date, value } of scores) {
    const last = days.at(-1);
    if (last?.date === date) last.values.push(value);
    else days.push({ date, values: [value] });
  }
  return days.map(({ date, values }) => ({ date, value: levelOfDay(values, aim) }));
}

/** The breaks with no teaching. Scores on two dates within one mean summer school, or teaching at home. */
export const breaksObserved = (breaks: DateRange[], readings: Reading[]): DateRange[] =>
  breaks.filter((range) => readings.filter(({ date }) => isWithin(date, range)).length < 2);

/** The school days after one date, up to and including another. */
export const schoolDaysAfter = (from: CalendarDate, to: CalendarDate, breaks: DateRange[]): number =>
  to > from ? countSchoolDays({ from, to }, breaks) - Number(isSchoolDay(from, breaks)) : 0;
