import { dayNumber, type CalendarDate } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { sum } from './summary';

export interface Trend {
  perWeek: number;
  /** The fitted line on the first and last dates with a score. It may leave the measure's range. */
  from: { date: CalendarDate; value: number };
  to: { date: CalendarDate; value: number };
}

export interface Point {
  day: number;
  value: number;
}

interface Line {
  slopePerDay: number;
  valueOn(day: number): number;
  standardErrorOn(day: number): number;
}

export const pointsOf = (scores: ScoredEntry[]): Point[] =>
  scores.map(({ sessionDate, value }) => ({ day: dayNumber(sessionDate), value }));

/** Least squares over real dates. Null with fewer than three different dates. */
export function fitLine(points: Point[]): Line | null {
  if (new Set(points.map(({ day }) => day)).size < 3) return null;
  const meanDay = sum(points.map(({ day }) => day)) / points.length;
  const meanValue = sum(points.map(({ value }) => value)) / points.length;
  const spread = sum(points.map(({ day }) => (day - meanDay) ** 2));
  const slopePerDay = sum(points.map(({ day, value }) => (day - meanDay) * (value - meanValue))) / spread;
  const valueOn = (day: number) => meanValue + slopePerDay * (day - meanDay);
  const variance = sum(points.map(({ day, value }) => (value - valueOn(day)) ** 2)) / (points.length - 2);
  return {
    slopePerDay,
    valueOn,
    standardErrorOn: (day) => Math.sqrt(variance * (1 / points.length + (day - meanDay) ** 2 / spread)),
  };
}

/** The line through the scores from the day of the last change of instruction on. */
export function trendOf(scores: ScoredEntry[], { instructionChanges }: Aim): Trend | null {
  const since = instructionChanges.at(-1)?.date ?? '';
  const phase = scores.filter(({ sessionDate }) => sessionDate >= since);
  const [line, first, last] = [fitLine(pointsOf(phase)), phase[0], phase.at(-1)];
  if (!line || !first || !last) return null;
  const fitted = ({ sessionDate: date }: ScoredEntry) => ({ date, value: line.valueOn(dayNumber(date)) });
  return { perWeek: line.slopePerDay * 7, from: fitted(first), to: fitted(last) };
}
