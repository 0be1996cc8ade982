import { daysBetween } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { TOLERANCE } from './better-and-worse';
import type { Forecast } from './forecast';
import { readingsOf } from './readings';
import { trendOf } from './trend';

const RECENT = 6;
/** A share of the distance to the target. */
const LEEWAY = 0.1;

/**
 * The projected level, if the recent scores or their trend line lead there too. The filter keeps some of an
 * old pace, so after a fall that has leveled off it can point to a level that nothing on the chart suggests.
 */
export function supportedProjection(forecast: Forecast, credited: ScoredEntry[], aim: Aim): number | null {
  const { projected, needed, levelNow } = forecast;
  const readings = readingsOf(credited, aim).map(({ date, value }) => ({ sessionDate: date, value }));
  const trend = trendOf(readings, aim);
  const levels = readings.slice(-RECENT).map(({ value }) => value);
  if (trend) levels.push(trend.to.value + (trend.perWeek * daysBetween(trend.to.date, aim.dueDate)) / 7);
  const leeway = LEEWAY * Math.abs(needed - (aim.baseline ?? levelNow)) + TOLERANCE;
  return projected >= Math.min(...levels) - leeway && projected <= Math.max(...levels) + leeway
    ? projected
    : null;
}
