import { activeIep, progressSoFar, type Goal, type GoalProgress, type StudentRecord } from '@iep/domain';
import { useToday } from './useToday';

/** Where a goal stands today. One that has ended is left as of its last score. */
export function useGoalProgress(record: StudentRecord, goal: Goal): GoalProgress {
  const today = useToday();
  const isRunning = goal.status === 'active' && activeIep(record)?.id === goal.iepId;
  return progressSoFar(record, goal, isRunning ? today : null);
}
