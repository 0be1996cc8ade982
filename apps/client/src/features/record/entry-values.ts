import {
  goalsOf,
  MEASURES,
  NO_SCORE,
  parseNumber,
  trialsPercent,
  type Entry,
  type Goal,
  type Measure,
  type MissedReason,
  type Score,
  type StudentRecord,
} from '@iep/domain';
import type { Control, UseFormReturn } from 'react-hook-form';
import { newId } from '@/data';
import { asTyped, orNull, toLevel } from '@/forms/typed-values';
import { today } from '@/parts/useToday';

export const recordableGoals = (record: StudentRecord, iepId: string): Goal[] =>
  goalsOf(record, iepId).filter((goal) => goal.status === 'active' && goal.measure !== null);

/** The goal that was asked for, or else what this person recorded last, or else the first goal. */
export function suggestedSubject(record: StudentRecord, iepId: string, userId: string, askedGoalId?: string) {
  const goals = recordableGoals(record, iepId);
  const isRecordable = (goalId: string | null) => goals.some(({ id }) => id === goalId);
  const last = record.entries
    .filter((entry) => entry.authorId === userId && isRecordable(entry.goalId))
    .reduce<Entry | undefined>(
      (latest, entry) => (latest && latest.recordedAt > entry.recordedAt ? latest : entry),
      undefined,
    );
  const asked = goals.find(({ id }) => id === askedGoalId);
  const goal = asked ?? goals.find(({ id }) => id === last?.goalId) ?? goals[0];
  const objective = asked
    ? undefined
    : goal?.objectives.find(({ id, status }) => id === last?.objectiveId && status === 'active');
  return { goalId: goal?.id ?? null, objectiveId: objective?.id ?? null, measure: goal?.measure ?? null };
}

export const entryValues = (entry: Partial<Entry> & Pick<Entry, 'iepId'>) => ({
  version: (entry.version ?? 0) + 1,
  iepId: entry.iepId,
  sessionId: entry.sessionId ?? newId(),
  recordedAt: asTyped(entry.recordedAt),
  goalId: asTyped(entry.goalId),
  objectiveId: asTyped(entry.objectiveId),
  measure: (entry.measure ?? '') as Measure | '',
  sessionDate: entry.sessionDate ?? today(),
  openedOn: today(),
  correct: asTyped(entry.correct),
  attempts: asTyped(entry.attempts),
  /** The taps behind a trials score, `+` for correct and `-` for incorrect, so that they can be undone. */
  taps: '',
  value: asTyped(entry.value),
  sdiMinutes: entry.sdiMinutes ? String(entry.sdiMinutes) : '',
  /** A running timer makes the form worth keeping, so that its minutes go to the goal that it was started for. */
  isTimed: false,
  /** Asked when a timer could not be trusted. It holds the save back until the minutes are set. */
  minutesQuestion: '',
  missedReason: asTyped(entry.missedReason),
  note: asTyped(entry.note),
});

export type EntryValues = ReturnType<typeof entryValues>;
export type EntryControl = Control<EntryValues, unknown, unknown>;
export type EntryFormApi = Pick<UseFormReturn<EntryValues>, 'getValues' | 'setValue' | 'clearErrors'> & {
  control: EntryControl;
};

export const hasData = (values: EntryValues): boolean =>
  [
    values.correct,
    values.attempts,
    values.value,
    values.sdiMinutes,
    values.missedReason,
    values.note,
    values.isTimed,
    values.minutesQuestion,
  ].some(Boolean);

function scoreOf({ measure, ...typed }: EntryValues): Score {
  if (measure === '') return NO_SCORE;
  if (!MEASURES[measure].hasTrials) return { ...NO_SCORE, value: toLevel(typed.value) };
  const [correct, attempts] = [parseNumber(typed.correct), parseNumber(typed.attempts)];
  const isComplete = correct !== null && Number.isFinite(correct) && attempts !== null && attempts > 0;
  return { correct, attempts, value: isComplete ? trialsPercent(correct, attempts) : null };
}

/** A missed session hides the score and the minutes, which stay in the form in case it was a slip. */
export const toEntryInput = (values: EntryValues) => ({
  ...values,
  ...(values.missedReason ? NO_SCORE : scoreOf(values)),
  sdiMinutes: values.missedReason ? 0 : (parseNumber(values.sdiMinutes) ?? 0),
  recordedAt: values.recordedAt || new Date().toISOString(),
  goalId: orNull(values.goalId),
  objectiveId: orNull(values.objectiveId),
  measure: values.measure || null,
  missedReason: orNull(values.missedReason) as MissedReason | null,
});

/** Adds to a whole number in the form, as a stepper does. */
export function step(
  form: EntryFormApi,
  name: 'correct' | 'attempts' | 'value' | 'sdiMinutes',
  by: number,
): void {
  form.setValue(name, String(Math.max(0, (parseNumber(form.getValues(name)) || 0) + by)));
  if (name === 'sdiMinutes') form.setValue('minutesQuestion', '');
  form.clearErrors([name, 'value']);
}
