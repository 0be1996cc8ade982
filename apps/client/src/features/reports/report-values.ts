import {
  addDays,
  addMonths,
  currentIep,
  goalsOf,
  startOfMonth,
  type CalendarDate,
  type DateRange,
  type Goal,
  type StudentRecord,
} from '@iep/domain';
import { coveredGoals } from '@iep/report';
import type { Control } from 'react-hook-form';
import { lastLanguage } from '@/parts/report-choices';
import { wholeIep } from '@/parts/whole-iep';

export const presetRanges = (record: StudentRecord, today: CalendarDate): Record<string, DateRange> => ({
  'Whole IEP': wholeIep(record, today),
  'Last 9 weeks': { from: addDays(today, 1 - 9 * 7), to: today },
  'Last month': { from: addMonths(startOfMonth(today), -1), to: addDays(startOfMonth(today), -1) },
});

/** The goals of each IEP that was in force or has entries in the range; otherwise the current IEP's. */
export function goalsInRange(record: StudentRecord, range: DateRange): Goal[] {
  const [covered, iep] = [coveredGoals(record, range), currentIep(record)];
  return covered.length > 0 || !iep ? covered : goalsOf(record, iep.id);
}

export const reportValues = (record: StudentRecord, today: CalendarDate) => ({
  ...wholeIep(record, today),
  /** What is left out, so that a goal which a wider range brings in starts out included. */
  omittedGoalIds: [] as string[],
  notes: '',
  fullName: '',
  includeEntryNotes: false,
  includeBreakEvidence: false,
  language: lastLanguage(record),
});

export const notesKey = (studentId: string) => `report-notes:${studentId}`;

export type ReportValues = ReturnType<typeof reportValues>;
export type ReportControl = Control<ReportValues, unknown, unknown>;

export const toReportOptions = (record: StudentRecord, values: ReportValues) => ({
  ...values,
  goalIds: goalsInRange(record, values)
    .map(({ id }) => id)
    .filter((id) => !values.omittedGoalIds.includes(id)),
});
