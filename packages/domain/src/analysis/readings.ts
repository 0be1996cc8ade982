import { isWithin, type CalendarDate, type DateRange } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { definitionOf } from '../measures';
import { countSchoolDays, isSchoolDay } from '../services/school-days';
import { directionSign } from './better-and-worse';
import { mean, sum } from './statistics';

/** One date's scores as one figure, so that a busy day does not count as weeks of evidence. */
export interface Reading {
  date: CalendarDate;
  value: number;
}

/** On the scale of the target: a rule that counts days adds up a day's counts, and wants every answer right. */
function levelOfDay(day: ScoredEntry[], { measure, mastery, direction }: Aim): number {
  const values = day.map(({ value }) => value);
  const { perDay, valueNames } = definitionOf(measure);
  if (mastery.by === 'days' && perDay === 'sum') return sum(values);
  const level = mean(values);
  if (mastery.by !== 'days' || !valueNames) return level;
  return directionSign(direction) > 0 ? Math.floor(level) : Math.ceil(level);
}

type Day = [ScoredEntry, ...ScoredEntry[]];

/** `scores` are in the record's order. */
export function scoresByDay(scores: ScoredEntry[]): Day[] {
  const days: Day[] = [];
  for (const score of scores) {
    const last = days.at(-1);
    if (last?.[0].sessionDate === score.sessionDate) last.push(score);
    else days.push([score]);
  }
  return days;
}

export const readingsOf = (scores: ScoredEntry[], aim: Aim): Reading[] =>
  scoresByDay(scores).map((day) => ({ date: day[0].sessionDate, value: levelOfDay(day, aim) }));

/** The breaks with no teaching. Scores on two dates within one mean summer school, or teaching at home. */
export const breaksObserved = (breaks: DateRange[], readings: Reading[]): DateRange[] =>
  breaks.filter((range) => readings.filter(({ date }) => isWithin(date, range)).length < 2);

/** The school days after one date, up to and including another. */
export const schoolDaysAfter = (from: CalendarDate, to: CalendarDate, breaks: DateRange[]): number =>
  to > from ? countSchoolDays({ from, to }, breaks) - Number(isSchoolDay(from, breaks)) : 0;
