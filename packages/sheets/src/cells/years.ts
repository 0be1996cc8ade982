import { schoolYearOf, type CalendarDate } from '@iep/domain';
import type { Ask } from '../findings';
import type { Cell } from '../interpretation';

const AUGUST = 8;

/** The year of a date in this month that was written without one. */
export type YearOf = (cell: Cell, month: number) => number;

export function yearAsker(today: CalendarDate, ask: Ask): YearOf {
  const thisYear = Number(today.slice(0, 4));
  const lastFall = schoolYearOf(today);
  const options = Object.fromEntries([
    ...[lastFall, lastFall - 1].map((fall) => [`from ${fall}`, `August ${fall} to July ${fall + 1}`]),
    ...[thisYear, thisYear - 1, thisYear - 2].map((year) => [`in ${year}`, `All in ${year}`]),
  ]);
  return (cell, month) => {
    const [kind, year] = ask<string>(cell, {
      topic: 'year',
      text: 'Some dates have no year. When are they from?',
      message: 'Write this date with its year, like 2027-03-31.',
      options,
    }).split(' ');
    return Number(year) + Number(kind === 'from' && month < AUGUST);
  };
}
