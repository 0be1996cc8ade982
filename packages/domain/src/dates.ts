/** A day on the calendar as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const MS_PER_DAY = 86_400_000;

let last = { date: '', day: NaN };

/** Entries come in date order, so most calls ask for the date of the one before. */
export function dayNumber(date: CalendarDate): number {
  if (date !== last.date) last = { date, day: Date.parse(date) / MS_PER_DAY };
  return last.day;
}

export const utcDateOf = (instant: Date): CalendarDate => instant.toISOString().slice(0, 10);

const dateOfDayNumber = (day: number): CalendarDate => utcDateOf(new Date(day * MS_PER_DAY));

/** The date that a wall clock on this device shows at that instant. */
export const localDateOf = (instant: Date): CalendarDate =>
  utcDateOf(new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())));

/** Noon, because some zones skip midnight when daylight saving starts. */
export const localNoonOf = (date: CalendarDate): Date => new Date(`${date}T12:00:00`);

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const day = dayNumber(text);
  // Date.parse rolls February 30 over into March.
  return !Number.isNaN(day) && dateOfDayNumber(day) === text;
}

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number => dayNumber(to) - dayNumber(from);

/** Moves by whole months, stopping at the month's last day: January 31 plus one is February 28. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const start = new Date(date);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return utcDateOf(new Date(Date.UTC(year, month, Math.min(start.getUTCDate(), lastDay))));
}

export const startOfMonth = (date: CalendarDate): CalendarDate => `${date.slice(0, 8)}01`;

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay() || 7;

export const earliest = (first: CalendarDate, ...others: (CalendarDate | undefined)[]): CalendarDate =>
  others.reduce<CalendarDate>((soonest, date) => (date && date < soonest ? date : soonest), first);

export const isWithin = (date: CalendarDate, { from, to }: DateRange): boolean => date >= from && date <= to;

export const overlaps = (a: DateRange, b: DateRange): boolean => a.from <= b.to && b.from <= a.to;

function dateFormat(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) => {
    format ??= new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
    return format.format(Date.parse(date));
  };
}

/** Mar 1, 2027 */
export const formatDate = dateFormat({ month: 'short', day: 'numeric', year: 'numeric' });
/** Mar 1 */
export const formatMonthDay = dateFormat({ month: 'short', day: 'numeric' });
/** Mar */
export const formatMonth = dateFormat({ month: 'short' });
/** Monday */
export const formatWeekday = dateFormat({ weekday: 'long' });

/** The date that this device's clock showed at an ISO instant. */
export const formatDateOfInstant = (instant: string): string => formatDate(localDateOf(new Date(instant)));

let clock: Intl.DateTimeFormat | undefined;

/** "Mar 1, 2027, 2:30 PM", by this device's clock. */
export function formatInstant(instant: string): string {
  clock ??= new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });
  return `${formatDateOfInstant(instant)}, ${clock.format(new Date(instant))}`;
}

export const formatDateRange = ({ from, to }: DateRange): string =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

/** The shortest name for a past date that leaves no doubt: "yesterday", "Monday", "Dec 15". */
export function formatRecentDate(date: CalendarDate, today: CalendarDate): string {
  const age = daysBetween(date, today);
  if (age === 0) return 'today';
  if (age === 1) return 'yesterday';
  if (age > 1 && age < 7) return formatWeekday(date);
  return Math.abs(age) < 300 ? formatMonthDay(date) : formatDate(date);
}
