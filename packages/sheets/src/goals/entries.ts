import {
  EntryInput,
  futureDateProblem,
  scoreProblem,
  type CalendarDate,
  type Entry,
  type Score,
} from '@iep/domain';
import { hasUnread, isEntry, type Line } from '../lines/lines';
import { checked, refuse } from '../problems';
import type { Reading } from '../reading';
import type { Ties } from '../students/services';
import type { StudentLines } from '../students/students';

export interface IepReading extends Reading {
  student: StudentLines;
  tiesOf(line: Line): Ties;
}

type Place = Pick<Entry, 'iepId' | 'goalId' | 'objectiveId' | 'measure'>;

/** A millisecond for each row keeps one day's entries in the sheet's order. */
function noonAndAfter(date: CalendarDate, row: number): string {
  const padded = (number: number, digits: number) => String(Math.floor(number)).padStart(digits, '0');
  return `${date}T12:${padded(row / 60_000, 2)}:${padded((row / 1000) % 60, 2)}.${padded(row % 1000, 3)}Z`;
}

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

function entryOf(line: Line, place: Place, score: Score, reading: IepReading): Entry {
  const { value: sessionDate, cell } =
    line.date ?? refuse(line.cell('date'), 'Write the date of this entry.');
  if (futureDateProblem(sessionDate, reading.today))
    refuse(cell, 'This date has not come yet. Write today or an earlier date.');
  const { id, sessionId, serviceId, makesUpId, accommodationIds } = reading.tiesOf(line);
  const scored = withHelp(score, line, place);
  // Minutes that were filled in ahead of a session that was then missed are those that it would have had.
  const wasPlanned = line.missed && !line.missedMinutes?.value && !line.source.isExport;
  // Spreading these in would take most of the time that a large sheet needs.
  const entry: Entry = {
    id,
    sessionId,
    serviceId,
    makesUpId,
    accommodationIds,
    iepId: place.iepId,
    goalId: place.goalId,
    objectiveId: place.objectiveId,
    measure: place.measure,
    value: scored.value,
    correct: scored.correct,
    attempts: scored.attempts,
    marks: scored.marks,
    steps: scored.steps,
    count: scored.count,
    observedMinutes: scored.observedMinutes,
    promptLevel: scored.promptLevel,
    sessionDate,
    recordedAt: noonAndAfter(sessionDate, (line.score ?? line.missed ?? line.minutes)?.cell.row ?? cell.row),
    sdiMinutes: wasPlanned ? 0 : (line.minutes?.value ?? 0),
    missedReason: line.missed?.value ?? null,
    missedMinutes: (wasPlanned ? line.minutes : line.missedMinutes)?.value ?? 0,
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

const ENTRY_FIELDS = [
  'date',
  'score',
  'incorrect',
  'attendance',
  'observedMinutes',
  'promptLevel',
  'minutes',
  'missedMinutes',
  'note',
  'recordedBy',
  'voidReason',
  'trials',
] satisfies Line['unread'];

export function entriesOf(
  lines: Line[],
  reading: IepReading,
  scoreOf: (line: Line) => { place: Place; score: Score },
): Entry[] {
  return reading.findings.sound(lines, (line) => {
    if (!isEntry(line) || hasUnread(line, ENTRY_FIELDS)) return undefined;
    const { place, score } = scoreOf(line);
    return entryOf(line, place, score, reading);
  });
}
