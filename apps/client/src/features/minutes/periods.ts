import {
  activeIep,
  addDays,
  earliest,
  monthOf,
  ReportOptions,
  startOfMonth,
  weekOf,
  type CalendarDate,
  type DateRange,
  type StudentRecord,
} from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import * as v from 'valibot';
import { useToday } from '@/parts/useToday';
import { wholeIep } from '@/parts/whole-iep';

export const presetPeriods = (record: StudentRecord, today: CalendarDate) => ({
  'This week': { from: weekOf(today).from, to: today },
  'This month': { from: startOfMonth(today), to: today },
  'Last month': monthOf(addDays(startOfMonth(today), -1)),
  'Whole IEP': wholeIep(record, today),
});

/** A period's dates follow a report's rules. */
export const checkPeriod = (dates: Partial<DateRange>) =>
  v.safeParse(ReportOptions, { ...dates, goalIds: [] });

/** The dates in the address. Nothing is counted after today, so a period that is under way ends there. */
export function usePeriod(record: StudentRecord): DateRange {
  const today = useToday();
  const address = useLocalSearchParams<{ from?: string; to?: string }>();
  const checked = checkPeriod({ from: address.from, to: address.to });
  const { from, to } = checked.success
    ? checked.output
    : presetPeriods(record, today)[activeIep(record) ? 'This month' : 'Whole IEP'];
  return useMemo(() => ({ from, to: from > today ? to : earliest(to, today) }), [from, to, today]);
}
