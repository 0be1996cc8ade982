/** Monday is day 1. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ day: index + 1, name, short: name.slice(0, 3) }),
);

/** "Mon, Wed", or "Mon–Thu" for three or more in a row. */
export function formatWeekdays(days: number[]): string {
  const names = WEEKDAYS.filter(({ day }) => days.includes(day)).map(({ short }) => short);
  const isRun = names.length > 2 && Math.max(...days) - Math.min(...days) === names.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
