import {
  addDays,
  addMonths,
  currentIep,
  entriesWithin,
  goalsOf,
  startOfMonth,
  type CalendarDate,
  type DateRange,
  type Goal,
  type StudentRecord,
} from '@iep/domain';
import type { Control } from 'react-hook-form';

/** The current IEP up to today, widened to take in entries that were dated outside it. */
function wholeIep(record: StudentRecord, today: CalendarDate): DateRange {
  const iep = currentIep(record);
  if (!iep) return { from: today, to: today };
  const end = iep.status === 'archived' && iep.endDate < today ? iep.endDate : today;
  const dates = [
    iep.startDate < end ? iep.startDate : end,
    end,
    ...record.entries.filter(({ iepId }) => iepId === iep.id).map(({ sessionDate }) => sessionDate),
  ].sort();
  return { from: dates[0] ?? end, to: dates.at(-1) ?? end };
}

export const presetRanges = (record: StudentRecord, today: CalendarDate): Record<string, DateRange> => ({
  'Whole IEP': wholeIep(record, today),
  'Last 9 weeks': { from: addDays(today, 1 - 9 * 7), to: today },
  'Last month': { from: addMonths(startOfMonth(today), -1), to: addDays(startOfMonth(today), -1) },
});

/** The goals of each IEP that was in force or has entries in the range; otherwise the current IEP's. */
export function goalsInRange(record: StudentRecord, range: DateRange): Goal[] {
  const recordedOn = new Set(entriesWithin(record.entries, range).map(({ iepId }) => iepId));
  const ieps = record.ieps.filter(({ id, startDate, endDate, status }, index) => {
    // An IEP that was replaced early keeps its printed end date.
    const replacedOn = status === 'archived' ? record.ieps[index + 1]?.startDate : undefined;
    const wasInForce =
      startDate <= range.to && endDate >= range.from && !(replacedOn && replacedOn <= range.from);
    const neverBegan =
      status === 'archived' && record.ieps.slice(0, index).some((earlier) => earlier.status === 'active');
    return recordedOn.has(id) || (wasInForce && !neverBegan);
  });
  const shown = ieps.length > 0 ? ieps : [currentIep(record)];
  return shown.flatMap((iep) => (iep ? goalsOf(record, iep.id) : []));
}

export const reportValues = (record: StudentRecord, today: CalendarDate) => ({
  ...wholeIep(record, today),
  /** What is left out, so that a goal which a wider range brings in starts out included. */
  omittedGoalIds: [] as string[],
  notes: '',
  fullName: '',
  includeEntryNotes: false,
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
