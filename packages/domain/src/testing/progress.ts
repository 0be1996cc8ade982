import { goalProgress } from '../analysis/progress';
import { addDays, type DateRange } from '../dates';
import type { Entry, Goal } from '../schemas/record';
import { aGoal, anEntry, aRecord } from './builders';

/** The progress of a goal with one entry a week from September 15, 2025. A number is an entry's value. */
export function weeklyProgress(fields: Partial<Goal>, weeks: (number | Partial<Entry>)[], range?: DateRange) {
  const goal = aGoal({ measure: 'number', ...fields });
  const entries = weeks.map((week, index) =>
    anEntry(goal, addDays('2025-09-15', 7 * index), typeof week === 'number' ? { value: week } : week),
  );
  return goalProgress(aRecord({ goals: [goal], entries }), goal, range);
}
