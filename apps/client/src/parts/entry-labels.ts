import { formatScore, goalTitle, MISSED_REASON_LABELS, type Entry, type Goal } from '@iep/domain';

type Outcome = Pick<Entry, 'measure' | 'value' | 'correct' | 'attempts' | 'missedReason'>;

/** "70% (7 of 10)", "Student absent" or "No score". */
export const outcomeOf = (entry: Outcome, unit: string | null): string =>
  entry.missedReason
    ? MISSED_REASON_LABELS[entry.missedReason]
    : formatScore({ measure: entry.measure, unit }, entry);

/** "Decoding", "Decoding, objective 2" or "No goal". */
export function subjectOf(entry: Pick<Entry, 'objectiveId'>, goal: Goal | undefined): string {
  if (!goal) return 'No goal';
  const index = goal.objectives.findIndex(({ id }) => id === entry.objectiveId);
  return goalTitle(goal) + (index < 0 ? '' : `, objective ${index + 1}`);
}
