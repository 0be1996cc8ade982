import * as v from 'valibot';
import { MEASURE_NAMES } from '../measures';
import { MARKS_PATTERN, PROMPT_LEVELS } from '../prompts';
import { scoreProblem } from '../score-problems';
import { MOST_ATTEMPTS, scoreIn } from '../scores';
import { MISSED_REASON_LABELS, namesOf } from '../vocabulary';
import {
  DateField,
  fieldRules,
  Fields,
  Id,
  Instant,
  List,
  NumberField,
  Optional,
  OptionalText,
  RequiredText,
  Version,
  WholeNumber,
  type FieldProblem,
} from './fields';

export const MOST_MINUTES = 480;
const ENTRY_NOTE_LIMIT = 500;

export const Minutes = WholeNumber(0, MOST_MINUTES);
export const EntryNote = OptionalText({ max: ENTRY_NOTE_LIMIT, multiline: true });

export const MOST_STEPS = 40;
const StepNames = (longest: number) =>
  List(
    RequiredText({ max: longest }, 'Name this step.'),
    MOST_STEPS,
    `A task can have at most ${MOST_STEPS} steps.`,
  );
export const GoalSteps = StepNames(120);
/** Longer than a goal's, since a link shows “the student” in place of a short name. */
export const Steps = StepNames(800);
export const PromptLevelField = Optional(v.picklist(PROMPT_LEVELS, 'Choose a prompt level.'));

const Marks = v.pipe(
  v.string('Send the marks as text.'),
  v.maxLength(MOST_ATTEMPTS, `Record at most ${MOST_ATTEMPTS} trials in one entry.`),
  v.regex(MARKS_PATTERN, 'Use -, + or a prompt level from 0 to 6 for each trial.'),
);

const observedMessage = 'Enter from 0.01 to 1,440 minutes.';
const ObservedMinutes = v.pipe(
  NumberField(),
  v.minValue(0.01, observedMessage),
  v.maxValue(1440, observedMessage),
);

const EntryFields = Fields({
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
  marks: Optional(Marks),
  steps: Optional(Steps),
  count: Optional(WholeNumber(0, 100_000)),
  observedMinutes: Optional(ObservedMinutes),
  promptLevel: PromptLevelField,
  sdiMinutes: v.optional(Minutes, 0),
  serviceId: Optional(Id),
  missedMinutes: v.optional(Minutes, 0),
  makesUpId: Optional(Id),
  accommodationIds: v.optional(List(Id, 100, 'Send at most 100.'), []),
  missedReason: Optional(v.picklist(namesOf(MISSED_REASON_LABELS), 'Choose a reason.')),
  note: EntryNote,
});

export function entryProblems(entry: EntryInput): (FieldProblem | null | false)[] {
  const { goalId, measure, missedReason } = entry;
  const hasScore = Object.values(scoreIn(entry)).some((part) => part !== null);
  const needsGoal = hasScore || measure !== null || entry.objectiveId !== null;
  if (goalId === null && needsGoal) return [{ field: 'goalId', message: 'Choose a goal.' }];
  if (goalId !== null && measure === null) return [{ field: 'measure', message: 'Name the goal’s measure.' }];
  if (entry.makesUpId !== null && (entry.serviceId === null || missedReason !== null))
    return [{ field: 'makesUpId', message: 'Only a held session of a service can make one up.' }];
  const hasAccommodations = entry.accommodationIds.length > 0;
  if (missedReason !== null) {
    return [
      hasScore && { field: 'missedReason', message: 'A missed session has no score.' },
      entry.sdiMinutes > 0 && { field: 'sdiMinutes', message: 'A missed session has no minutes.' },
      hasAccommodations && {
        field: 'accommodationIds',
        message: 'A missed session has no accommodations.',
      },
    ];
  }
  if (entry.missedMinutes > 0)
    return [{ field: 'missedMinutes', message: 'Only a missed session has these.' }];
  if (!hasScore && entry.sdiMinutes === 0 && entry.note === null && !hasAccommodations) {
    return goalId === null
      ? [{ field: 'sdiMinutes', message: 'Enter minutes or a note.' }]
      : [{ field: 'value', message: 'Enter a score, minutes or a note.' }];
  }
  return [measure !== null && scoreProblem(measure, entry)];
}

export const EntryInput = v.pipe(EntryFields, fieldRules(entryProblems));
export type EntryInput = v.InferOutput<typeof EntryFields>;

export const VoidInput = Fields({
  reason: RequiredText({ max: 200 }, 'Say why this score should not count.'),
});
export type VoidInput = v.InferOutput<typeof VoidInput>;
