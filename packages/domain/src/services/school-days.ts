import {
  addDays,
  addMonths,
  dayNumber,
  isWithin,
  overlaps,
  startOfMonth,
  weekdayOf,
  type CalendarDate,
  type DateRange,
} from '../dates';

const FRIDAY = 5;

export const isSchoolDay = (date: CalendarDate, breaks: DateRange[]): boolean =>
  weekdayOf(date) <= FRIDAY && !breaks.some((range) => isWithin(date, range));

/** Weekdays from a Monday long ago up to, and not including, this day. */
function weekdaysBefore(day: number): number {
  // Day 0 was a Thursday.
  const sinceMonday = day + 3;
  return 5 * Math.floor(sinceMonday / 7) + Math.min(5, sinceMonday % 7);
}

const weekdaysWithin = (from: number, to: number) =>
  from > to ? 0 : weekdaysBefore(to + 1) - weekdaysBefore(from);

/** Mondays to Fridays outside the breaks, which may overlap. */
export function countSchoolDays({ from, to }: DateRange, breaks: DateRange[]): number {
  const last = dayNumber(to);
  let next = dayNumber(from);
  let count = 0;
  const overlapping = breaks.filter((range) => overlaps(range, { from, to }));
  for (const range of overlapping.sort((a, b) => dayNumber(a.from) - dayNumber(b.from))) {
    count += weekdaysWithin(next, dayNumber(range.from) - 1);
    next = Math.max(next, dayNumber(range.to) + 1);
  }
  return count + weekdaysWithin(next, last);
}

export const monthOf = (date: CalendarDate): DateRange => ({
  from: startOfMonth(date),
  to: addDays(addMonths(startOfMonth(date), 1), -1),
});

/** Monday to Sunday. */
export function weekOf(date: CalendarDate): DateRange {
  const from = addDays(date, 1 - weekdayOf(date));
  return { from, to: addDays(from, 6) };
}

/** The range cut at the end of each week or month. */
export function splitRange(range: DateRange, periodOf: (date: CalendarDate) => DateRange): DateRange[] {
  const parts: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const { to } = periodOf(from);
    parts.push({ from, to: to < range.to ? to : range.to });
    from = addDays(to, 1);
  }
  return parts;
}
