import { dayNumber } from '../dates';
import type { ScoredEntry } from '../entries';
import { sum } from './summary';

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

export function slopePerWeek(scores: ScoredEntry[]): number | null {
  const line = fitLine(pointsOf(scores));
  return line && line.slopePerDay * 7;
}
