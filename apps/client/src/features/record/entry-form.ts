import { EntryInput, futureDateProblem, type FieldProblem, type Goal } from '@iep/domain';
import { today } from '@/parts/useToday';
import { toEntryInput, type EntryValues } from './entry-values';

/** A draft can outlive the goal that it was started for. */
function subjectProblem({ goalId, objectiveId, measure }: EntryInput, goals: Goal[]): FieldProblem | null {
  const goal = goals.find(({ id }) => id === goalId);
  const fits =
    goal?.measure === measure &&
    (objectiveId === null || goal.objectives.some(({ id }) => id === objectiveId));
  return goalId === null || fits
    ? null
    : { field: 'goalId', message: 'This goal has changed. Choose it again.' };
}

/** The rules that recording and editing share. */
export const entryFormRules = (goals: Goal[]) => ({
  schema: EntryInput,
  toInput: toEntryInput,
  check: (input: EntryInput, { minutesQuestion }: EntryValues) =>
    subjectProblem(input, goals) ??
    futureDateProblem(input.sessionDate, today()) ??
    (minutesQuestion && !input.missedReason ? { field: 'sdiMinutes', message: minutesQuestion } : null),
});
