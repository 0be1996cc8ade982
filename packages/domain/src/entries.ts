import { isWithin, type CalendarDate, type DateRange } from './dates';
import type { Measure } from './measures';
import type { EntryInput } from './schemas/entry-input';
import type { FieldProblem } from './schemas/fields';
import type { Entry } from './schemas/record';
import { formatScore, type Score } from './scores';
import { MISSED_REASON_LABELS, type MissedReason } from './vocabulary';

export type ScoredEntry = Entry & { value: number };

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** By session date, then the time recorded on the device, then id; never by arrival. */
export const compareEntries = (a: Entry, b: Entry): number =>
  compareText(a.sessionDate, b.sessionDate) ||
  compareText(a.recordedAt, b.recordedAt) ||
  compareText(a.id, b.id);

/** An entry without a score, or with a voided one, never counts as zero. */
export const isScored = (entry: Entry): entry is ScoredEntry =>
  entry.value !== null && entry.voidReason === null;

export const entriesWithin = (entries: Entry[], range: DateRange): Entry[] =>
  entries.filter((entry) => isWithin(entry.sessionDate, range));

/** The entries made against the goal itself, or against the one objective. */
export const entriesAgainst = (
  entries: Entry[],
  goalId: string,
  objectiveId: string | null = null,
): Entry[] => entries.filter((entry) => entry.goalId === goalId && entry.objectiveId === objectiveId);

/** "70% (7 of 10)", "Student absent" or "No score". */
export function formatOutcome(
  entry: Score & { measure: Measure | null; missedReason: MissedReason | null },
  unit: string | null,
): string {
  return entry.missedReason
    ? MISSED_REASON_LABELS[entry.missedReason]
    : formatScore({ measure: entry.measure, unit }, entry);
}

/** What a save sends: the entry without what the server adds to it. */
export const inputOf = ({
  id,
  authorId,
  authorRole,
  authorLabel,
  linkId,
  voidReason,
  ...input
}: Entry): EntryInput => input;

export const totalMinutes = (entries: Entry[]): number =>
  entries.reduce((sum, entry) => sum + entry.sdiMinutes, 0);

export const futureDateProblem = (sessionDate: CalendarDate, today: CalendarDate): FieldProblem | null =>
  sessionDate > today ? { field: 'sessionDate', message: 'Choose today or an earlier date.' } : null;

/**
 * What an entry says, as text to compare. A second tap on Save may differ from the first in the fields left out.
 * Steps have an order; accommodations have none.
 */
export const entryContent = ({ version, recordedAt, sessionId, ...content }: EntryInput): string =>
  JSON.stringify(
    { ...content, accommodationIds: [...content.accommodationIds].sort() },
    Object.keys(content).sort(),
  );
