import { currentIep, type CalendarDate, type DateRange, type StudentRecord } from '@iep/domain';

/** The current IEP up to today, widened to take in entries that were dated outside it. */
export function wholeIep(record: StudentRecord, today: CalendarDate): DateRange {
  const iep = currentIep(record);
  if (!iep) return { from: today, to: today };
  const end = iep.status === 'archived' && iep.endDate < today ? iep.endDate : today;
  const entries = record.entries.filter(({ iepId }) => iepId === iep.id);
  const dates = [
    iep.startDate < end ? iep.startDate : end,
    end,
    ...[...entries.slice(0, 1), ...entries.slice(-1)].map(({ sessionDate }) => sessionDate),
  ].sort();
  return { from: dates[0] ?? end, to: dates.at(-1) ?? end };
}
