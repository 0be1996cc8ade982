import {
  addDays,
  DateField,
  daysBetween,
  fieldRules,
  Fields,
  weekdayOf,
  type CalendarDate,
  type DateRange,
  type ReportingPeriod,
} from '@iep/domain';
import * as v from 'valibot';

const FRIDAY = 5;
const TERMS: Partial<Record<number, string>> = { 2: 'Semester', 3: 'Trimester', 4: 'Quarter' };

export const TERM_OPTIONS = [4, 3, 2].map((count) => ({ value: String(count), label: `${TERMS[count]}s` }));

export const termName = (count: number, index: number) => `${TERMS[count]} ${index + 1}`;

export const SchoolYearForm = v.pipe(
  Fields({ from: DateField, ends: v.array(DateField) }),
  fieldRules(({ from, ends }) =>
    ends.map(
      (end, index) =>
        end <= (ends[index - 1] ?? from) && {
          field: `ends.${index}`,
          message: 'Choose a date after the one before.',
        },
    ),
  ),
);

/** A first guess at where the terms end: equal lengths, each to the nearest Friday. */
export function evenEnds({ from, to }: DateRange, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_, index) => {
    if (index === count - 1) return to;
    const end = addDays(from, Math.round((daysBetween(from, to) * (index + 1)) / count));
    return addDays(end, ((FRIDAY - weekdayOf(end) + 10) % 7) - 3);
  });
}

/** Each starts the day after the last one ends, so that no entry falls between two. */
export const periodsOf = ({ from, ends }: v.InferOutput<typeof SchoolYearForm>): ReportingPeriod[] =>
  ends.map((to, index) => {
    const before = ends[index - 1];
    return { name: termName(ends.length, index), from: before ? addDays(before, 1) : from, to };
  });
