import * as v from 'valibot';
import { MEASURE_NAMES, MOST_ATTEMPTS, scoreProblem } from '../measures';
import { MISSED_REASON_LABELS, namesOf } from '../vocabulary';
import {
  DateField,
  fieldRules,
  Fields,
  Id,
  Instant,
  NumberField,
  Optional,
  OptionalText,
  Version,
  WholeNumber,
} from './fields';

export const MOST_MINUTES = 480;
export const ENTRY_NOTE_LIMIT = 500;

export const Minutes = WholeNumber(0, MOST_MINUTES);
export const EntryNote = OptionalText({ max: ENTRY_NOTE_LIMIT, multiline: true });

export const EntryInput = v.pipe(
  Fields({
    version: Version,
    iepId: Id,
    sessionId: Id,
    goalId: Optional(Id),
    objectiveId: Optional(Id),
    measure: Optional(v.picklist(MEASURE_NAMES, 'This is not a measure.')),
    sessionDate: DateField,
    recordedAt: Instant,
    correct: Optional(WholeNumber(0, MOST_ATTEMPTS)),
    attempts: Optional(WholeNumber(0, MOST_ATTEMPTS)),
    value: Optional(NumberField()),
    sdiMinutes: v.optional(Minutes, 0),
    missedReason: Optional(v.picklist(namesOf(MISSED_REASON_LABELS), 'Choose a reason.')),
    note: EntryNote,
  }),
  fieldRules((entry) => {
    const { goalId, measure, missedReason } = entry;
    const hasScore = entry.value !== null || entry.correct !== null || entry.attempts !== null;
    const needsGoal = hasScore || measure !== null || entry.objectiveId !== null;
    if (goalId === null && needsGoal) return [{ field: 'goalId', message: 'Choose a goal.' }];
    if (goalId !== null && measure === null)
      return [{ field: 'measure', message: 'Name the goal’s measure.' }];
    if (missedReason !== null) {
      return [
        hasScore && { field: 'missedReason', message: 'A missed session has no score.' },
        entry.sdiMinutes > 0 && { field: 'sdiMinutes', message: 'A missed session has no minutes.' },
      ];
    }
    if (!hasScore && entry.sdiMinutes === 0 && entry.note === null) {
      return goalId === null
        ? [{ field: 'sdiMinutes', message: 'Enter minutes or a note.' }]
        : [{ field: 'value', message: 'Enter a score, minutes or a note.' }];
    }
    return [measure !== null && scoreProblem(measure, entry)];
  }),
);
export type EntryInput = v.InferOutput<typeof EntryInput>;
