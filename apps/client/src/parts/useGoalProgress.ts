import { activeIep, goalProgress, upTo, type Goal, type GoalProgress, type StudentRecord } from '@iep/domain';
import { useMemo } from 'react';
import { useToday } from './useToday';

/** Where a goal stands today. One that has ended is left as of its last score. */
export function useGoalProgress(record: StudentRecord, goal: Goal): GoalProgress {
  const today = useToday();
  return useMemo(() => {
    const isRunning = goal.status === 'active' && activeIep(record)?.id === goal.iepId;
    return goalProgress(record, goal, isRunning ? upTo(today) : undefined);
  }, [record, goal, today]);
}
