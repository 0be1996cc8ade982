import { dayNumber, type CalendarDate } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { mean, sum } from './statistics';

export interface Trend {
  perWeek: number;
  /** The fitted line on the first and last dates with a score. It may leave the measure's range. */
  from: { date: CalendarDate; value: number };
  to: { date: CalendarDate; value: number };
}

type Dated = Pick<ScoredEntry, 'sessionDate' | 'value'>;

/** The scores from the day of the last change of instruction on. */
export function sinceLastChange<Score extends Dated>(scores: Score[], { instructionChanges }: Aim): Score[] {
  const since = instructionChanges.at(-1)?.date ?? '';
  return scores.filter(({ sessionDate }) => sessionDate >= since);
}

/** Least squares over real dates, since the last change of instruction. Null with fewer than three dates. */
export function trendOf(scores: Dated[], aim: Aim): Trend | null {
  const phase = sinceLastChange(scores, aim);
  const points = phase.map(({ sessionDate, value }) => ({ day: dayNumber(sessionDate), value }));
  const [first, last] = [phase[0], phase.at(-1)];
  if (!first || !last || new Set(points.map(({ day }) => day)).size < 3) return null;

  const meanDay = mean(points.map(({ day }) => day));
  const meanValue = mean(points.map(({ value }) => value));
  const spread = sum(points.map(({ day }) => (day - meanDay) ** 2));
  const perDay = sum(points.map(({ day, value }) => (day - meanDay) * (value - meanValue))) / spread;
  const fitted = (date: CalendarDate) => ({ date, value: meanValue + perDay * (dayNumber(date) - meanDay) });
  return { perWeek: perDay * 7, from: fitted(first.sessionDate), to: fitted(last.sessionDate) };
}
