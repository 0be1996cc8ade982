import { goalTitle, type Entry, type Goal } from '@iep/domain';

/** "Decoding", "Decoding, objective 2" or "No goal". */
export function subjectOf(entry: Pick<Entry, 'objectiveId'>, goal: Goal | undefined): string {
  if (!goal) return 'No goal';
  const index = goal.objectives.findIndex(({ id }) => id === entry.objectiveId);
  return goalTitle(goal) + (index < 0 ? '' : `, objective ${index + 1}`);
}
