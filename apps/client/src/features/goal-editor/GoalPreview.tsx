import { formatMastery, goalProgress, goalTitle, type StudentRecord } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { GoalChart } from '@/ui/chart/GoalChart';
import { Card } from '@/ui/layout';
import { RichText, Text } from '@/ui/Text';
import { previewOf, type GoalControl, type GoalValues } from './goal-values';

/** The goal as it will read and chart, beside the form where there is room. */
export function GoalPreview({ record, control }: { record: StudentRecord; control: GoalControl }) {
  const goal = previewOf(useWatch({ control }) as GoalValues);
  if (!goal) {
    return (
      <Card title="Preview" gap="xs">
        <Text color="muted">Write the goal, choose a measure and set a target to see its aim line.</Text>
      </Card>
    );
  }
  return (
    <Card title={goal.title === null ? 'Preview' : goalTitle(goal)}>
      <RichText markup={goal.text} />
      <GoalChart progress={goalProgress(record, goal)} height={220} />
      <Text variant="small" color="muted">
        Counts as met once the target is reached in {formatMastery(goal.mastery)}.
      </Text>
    </Card>
  );
}
