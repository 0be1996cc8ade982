import { EntryInput, futureDateProblem, type CalendarDate, type Entry, type Score } from '@iep/domain';
import { checked, refuse, type SheetProblem } from '../problems';
import type { Line } from './lines';

/** What every part of one reading of a sheet shares. */
export interface Reading {
  today: CalendarDate;
  now: string;
  newId(): string;
  notices: SheetProblem[];
}

type Place = Pick<Entry, 'iepId' | 'goalId' | 'objectiveId' | 'measure'>;

export function entryOf(line: Line, place: Place, score: Score, reading: Reading): Entry {
  const { value: sessionDate, cell } =
    line.date ?? refuse(line.cell('date'), 'Write the date of this entry.');
  if (futureDateProblem(sessionDate, reading.today))
    refuse(cell, 'This date has not come yet. Write today or an earlier date.');
  const entry: Entry = {
    id: reading.newId(),
    ...place,
    sessionId: reading.newId(),
    sessionDate,
    // A millisecond for each row keeps one day's entries in the sheet's order.
    recordedAt: new Date(Date.parse(`${sessionDate}T12:00:00Z`) + cell.row).toISOString(),
    ...score,
    sdiMinutes: line.minutes?.value ?? 0,
    missedReason: line.missed?.value ?? null,
    note: line.note?.value ?? null,
    authorId: null,
    authorRole: 'owner',
    authorLabel: line.recordedBy?.value ?? null,
    voidReason: line.voidReason?.value ?? null,
    version: 1,
  };
  // Each cell has passed its own rule. A missed session alone has rules across cells.
  if (line.missed)
    checked(line.cell('minutes'), EntryInput, { ...entry, goalId: null, objectiveId: null, measure: null });
  return entry;
}
