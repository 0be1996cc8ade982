import { formatDate, formatOutcome, progressSoFar, type StudentRecord } from '@iep/domain';
import { memo } from 'react';
import { subjectOf } from '@/parts/entry-labels';
import { ProgressFigures } from '@/parts/ProgressFigures';
import { GoalChart } from '@/ui/chart/GoalChart';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

const RECENT_ENTRIES = 4;

interface GoalSoFarProps {
  record: StudentRecord;
  goalId?: string | null;
  objectiveId: string | null;
}

/** The chosen goal's chart and last entries, beside the form where there is room. */
export const GoalSoFar = memo(function GoalSoFar({ record, goalId, objectiveId }: GoalSoFarProps) {
  const goal = record.goals.find(({ id }) => id === goalId);
  const whole = goal && progressSoFar(record, goal, null);
  if (!whole) return null;
  const progress = whole.objectives.find(({ objective }) => objective.id === objectiveId) ?? whole;
  const recent = progress.entries.slice(-RECENT_ENTRIES).reverse();
  return (
    <Card title={`${subjectOf({ objectiveId }, goal)} so far`}>
      <GoalChart progress={progress} height={220} />
      <ProgressFigures progress={progress} />
      {recent.length > 0 && <Divider />}
      <Column gap="sm">
        {recent.map((entry) => (
          <Row key={entry.id} gap="lg">
            <Text color="muted" style={{ width: 108 }}>
              {formatDate(entry.sessionDate)}
            </Text>
            <Text style={{ flex: 1 }}>
              {entry.voidReason === null ? formatOutcome(entry, whole.goal.unit) : 'Voided'}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
});
