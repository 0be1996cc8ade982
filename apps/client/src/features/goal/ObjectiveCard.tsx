import {
  formatDate,
  GOAL_STATUS_LABELS,
  outlookReason,
  type GoalProgress,
  type StudentRecord,
} from '@iep/domain';
import { OutlookBadge } from '@/parts/badges';
import { ProgressFigures } from '@/parts/ProgressFigures';
import { joinDetails } from '@/parts/student-labels';
import { GoalChart } from '@/ui/chart/GoalChart';
import { Card, Column, Row } from '@/ui/layout';
import { RichText, Text } from '@/ui/Text';

interface ObjectiveCardProps {
  record: StudentRecord;
  progress: GoalProgress['objectives'][number];
  number: number;
  /** Whether its goal is still being worked on. */
  isRunning: boolean;
}

export function ObjectiveCard({ record, progress, number, isRunning }: ObjectiveCardProps) {
  const { objective, summary, outlook } = progress;
  const isJudged = isRunning && objective.status === 'active' && objective.target !== null;
  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="label" color="muted" level={2}>
          {joinDetails(
            `Objective ${number}`,
            objective.dueDate && `due ${formatDate(objective.dueDate)}`,
            objective.status !== 'active' && GOAL_STATUS_LABELS[objective.status],
          )}
        </Text>
        <RichText markup={objective.text} />
      </Column>
      {(isJudged || outlook === 'met' || outlook === 'no_data') && (
        <Row wrap>
          <OutlookBadge outlook={outlook} />
          {outlook !== 'no_data' && (
            <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
              {outlookReason(progress)}
            </Text>
          )}
        </Row>
      )}
      {summary.latest && <GoalChart progress={progress} record={record} height={170} />}
      {(summary.count > 0 || objective.target !== null) && (
        <ProgressFigures progress={progress} minutes={summary.count > 0 ? summary.sdiMinutes : undefined} />
      )}
    </Card>
  );
}
