import { addDays, weekdayOf, type CalendarDate } from '../dates';
import type { SchoolBreak } from '../schemas/record';

const [MONDAY, THURSDAY, SATURDAY, SUNDAY] = [1, 4, 6, 7];

/** The year of the August in which a date's school year began. */
export const schoolYearOf = (date: CalendarDate): number =>
  Number(date.slice(0, 4)) - (date.slice(5) < '08' ? 1 : 0);

/** "2026–27" */
export const formatSchoolYear = (year: number): string => `${year}–${String(year + 1).slice(2)}`;

const firstFrom = (date: CalendarDate, weekday: number) => addDays(date, (weekday - weekdayOf(date) + 7) % 7);

/** A holiday on a weekend is kept on the nearest weekday. */
function observed(date: CalendarDate): CalendarDate {
  const weekday = weekdayOf(date);
  return addDays(date, weekday === SATURDAY ? -1 : weekday === SUNDAY ? 1 : 0);
}

/** A school year's federal holidays, with the Friday after Thanksgiving. */
export function usHolidays(year: number): SchoolBreak[] {
  const off = (name: string, from: CalendarDate, days = 1) => ({ name, from, to: addDays(from, days - 1) });
  const next = year + 1;
  return [
    off('Labor Day', firstFrom(`${year}-09-01`, MONDAY)),
    off('Columbus or Indigenous Peoples’ Day', firstFrom(`${year}-10-08`, MONDAY)),
    off('Veterans Day', observed(`${year}-11-11`)),
    off('Thanksgiving', firstFrom(`${year}-11-22`, THURSDAY), 2),
    off('Christmas Day', observed(`${year}-12-25`)),
    off('New Year’s Day', observed(`${next}-01-01`)),
    off('Martin Luther King Jr. Day', firstFrom(`${next}-01-15`, MONDAY)),
    off('Presidents’ Day', firstFrom(`${next}-02-15`, MONDAY)),
    off('Memorial Day', firstFrom(`${next}-05-25`, MONDAY)),
    off('Juneteenth', observed(`${next}-06-19`)),
    off('Independence Day', observed(`${next}-07-04`)),
  ];
}
