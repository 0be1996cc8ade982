import {
  addDays,
  addMonths,
  dayNumber,
  daysBetween,
  startOfMonth,
  type CalendarDate,
  type DateRange,
} from '@iep/domain';
import type { Words } from '../words';
import { label, lineHeightOf, type Box, type Label, type Lettering } from './drawing';
import { linearScale } from './scale';

export function dateScale({ from, to }: DateRange, left: number, right: number) {
  const scale = linearScale([dayNumber(from), dayNumber(to)], [left, right]);
  return (date: CalendarDate): number => scale(dayNumber(date));
}

const DAY_STEPS = [1, 2, 7, 14, 28];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];
const FEWEST_DAYS_FOR_MONTHS = 75;

function tickDates({ from, to }: DateRange, step: number, byMonth: boolean): CalendarDate[] {
  const advance = byMonth ? addMonths : addDays;
  const first = byMonth && from !== startOfMonth(from) ? addMonths(startOfMonth(from), 1) : from;
  const dates = [];
  for (let date = first; date <= to; date = advance(date, step)) dates.push(date);
  return dates;
}

/** As many ticks as fit under the plot, with the year on a second line wherever it changes. */
export function dateAxis(range: DateRange, plot: Box, width: number, lettering: Lettering, words: Words) {
  const days = daysBetween(range.from, range.to);
  const byMonth = days >= FEWEST_DAYS_FOR_MONTHS;
  const format = byMonth ? words.format.month : words.format.monthDay;
  const labelWidth = lettering.widthOf(byMonth ? '2000' : 'May 30');
  const daysPerLabel = (days * (labelWidth + lettering.fontSize * 0.4)) / (plot.right - plot.left);
  const step = (byMonth ? MONTH_STEPS : DAY_STEPS).find((size) => size * (byMonth ? 28 : 1) >= daysPerLabel);

  const x = dateScale(range, plot.left, plot.right);
  const dates = (step ? tickDates(range, step, byMonth) : [range.from]).filter(
    (date) => x(date) >= labelWidth / 2 && x(date) <= width - labelWidth / 2,
  );
  const labels = dates.flatMap((date, index): Label[] => {
    const year = date.slice(0, 4);
    return [format(date), ...(dates[index - 1]?.startsWith(year) ? [] : [year])].map((text, row) =>
      label(lettering, text, [x(date), plot.bottom + (row + 1) * lineHeightOf(lettering)], 'middle'),
    );
  });
  return { ticks: dates.map(x), labels };
}
