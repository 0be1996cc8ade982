import type { Goal } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { DeadEnd } from './DeadEnd';
import { paths } from './paths';
import { withRecord, type RecordProps } from './withRecord';

export interface GoalProps extends RecordProps {
  goal: Goal;
}

export function withGoal(GoalScreen: ComponentType<GoalProps>) {
  return withRecord(function WithGoal({ record }) {
    const { goalId } = useLocalSearchParams<{ goalId: string }>();
    const goal = record.goals.find(({ id }) => id === goalId);
    if (!goal)
      return (
        <DeadEnd
          parent={paths.student(record.student.id)}
          title="Goal not found"
          message="This goal is no longer on the student’s IEP."
        />
      );
    return <GoalScreen key={goal.id} record={record} goal={goal} />;
  });
}
