import {
  EntryInput,
  futureDateProblem,
  scoreProblem,
  type CalendarDate,
  type Entry,
  type Score,
} from '@iep/domain';
import { checked, refuse, type SheetProblem } from '../problems';
import type { Line } from './lines';
import type { Ties } from './services';

/** What every part of one reading of a sheet shares. */
export interface Reading {
  today: CalendarDate;
  now: string;
  newId: () => string;
  notices: SheetProblem[];
}

export interface IepReading extends Reading {
  tiesOf(line: Line): Ties;
}

type Place = Pick<Entry, 'iepId' | 'goalId' | 'objectiveId' | 'measure'>;

/** A prompt level beside no score describes nothing that is counted. */
function withHelp(score: Score, { trials, promptLevel }: Line, { measure }: Place): Score {
  const whole = {
    ...score,
    ...trials?.value,
    promptLevel: score.value === null ? null : (promptLevel?.value ?? null),
  };
  const problem = trials && scoreProblem(measure ?? 'number', whole);
  return problem ? refuse(trials.cell, problem.message) : whole;
}

export function entryOf(line: Line, place: Place, score: Score, reading: IepReading): Entry {
  const { value: sessionDate, cell } =
    line.date ?? refuse(line.cell('date'), 'Write the date of this entry.');
  if (futureDateProblem(sessionDate, reading.today))
    refuse(cell, 'This date has not come yet. Write today or an earlier date.');
  const entry: Entry = {
    ...reading.tiesOf(line),
    ...place,
    sessionDate,
    // A millisecond for each row keeps one day's entries in the sheet's order.
    recordedAt: new Date(Date.parse(`${sessionDate}T12:00:00Z`) + cell.row).toISOString(),
    ...withHelp(score, line, place),
    sdiMinutes: line.minutes?.value ?? 0,
    missedReason: line.missed?.value ?? null,
    missedMinutes: line.missedMinutes?.value ?? 0,
    note: line.note?.value ?? null,
    authorId: null,
    authorRole: 'owner',
    authorLabel: line.recordedBy?.value ?? null,
    linkId: null,
    voidReason: line.voidReason?.value ?? null,
    version: 1,
  };
  if (line.missedMinutes?.value && !line.missed)
    refuse(line.missedMinutes.cell, 'Only a missed session has these. Write why it was missed under Score.');
  // Each cell has passed its own rule. A missed session alone has rules across cells.
  if (line.missed)
    checked(line.cell('minutes'), EntryInput, { ...entry, goalId: null, objectiveId: null, measure: null });
  return entry;
}
