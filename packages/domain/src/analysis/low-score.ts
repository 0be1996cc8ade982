import type { DateRange } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { fallsShort } from './better-and-worse';
import { forecastOf } from './forecast';
import { readingsOf, type Reading } from './readings';

const FEWEST_RECENT = 3;
/** This many in a row show a level at the target, even at the scale's end, where an average stays short of it. */
const STEADY_RUN = 5;

/** The one recent score (or day) that fell short, for a student who without it is at the target and not falling. */
export function loneLowScore(credited: ScoredEntry[], aim: Aim, breaks: DateRange[]): Reading | null {
  const { target, mastery } = aim;
  if (target === null) return null;
  const isShort = (value: number, of = target) => fallsShort(aim.direction, value, of);
  const byDays = mastery.by === 'days';
  const all = byDays
    ? readingsOf(credited, aim)
    : credited.map(({ sessionDate, value }) => ({ date: sessionDate, value }));
  const [low, another] = all
    .slice(-Math.max(FEWEST_RECENT, mastery.of))
    .filter(({ value }) => isShort(value));
  if (!low || another) return null;

  const others = credited.filter((score, index) =>
    byDays ? score.sessionDate !== low.date : all[index] !== low,
  );
  const forecast = forecastOf(others, aim, breaks);
  if (!forecast || forecast.verdict === 'falls_short') return null;
  const run = all.filter((each) => each !== low).slice(-STEADY_RUN);
  const isSteady = run.length === STEADY_RUN && !run.some(({ value }) => isShort(value));
  return isSteady || !isShort(forecast.levelNow, forecast.needed) ? low : null;
}
