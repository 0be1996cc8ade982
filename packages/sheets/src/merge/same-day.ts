/** A sheet has no ids, so a row that was corrected or filled in since an import looks like a new one. */
import { countOf, formatDate, formatNumber, type Entry } from '@iep/domain';

const MOST_DATES_NAMED = 5;

const dayKey = (goalId: string | null, { sessionDate }: Entry) => `${goalId}|${sessionDate}`;

/** The new rows that share their goal and date with a stored entry that no row matched. */
export function onSameDay<Row extends { entry: Entry; place: Pick<Entry, 'goalId'> }>(
  rows: Row[],
  unmatched: Entry[],
): Set<Row> {
  // What is voided counts for nothing, so it doubles nothing.
  const days = new Set(unmatched.flatMap((entry) => (entry.voidReason ? [] : dayKey(entry.goalId, entry))));
  return new Set(
    rows.filter(({ entry, place }) => !entry.voidReason && days.has(dayKey(place.goalId, entry))),
  );
}

export function sameDayProblem(entries: Entry[]): string {
  const dates = [...new Set(entries.map(({ sessionDate }) => sessionDate))].sort();
  const named = dates.slice(0, MOST_DATES_NAMED).map((date) => formatDate(date));
  if (dates.length > named.length) named.push(`and ${formatNumber(dates.length - named.length)} more`);
  return (
    `Left out ${countOf(entries.length, 'entry', 'entries')}, since a different one is already here for the ` +
    `same goal and day (${named.join('; ')}). For a correction, edit the entry that is here. ` +
    'For an extra one, select the checkbox under this student.'
  );
}
