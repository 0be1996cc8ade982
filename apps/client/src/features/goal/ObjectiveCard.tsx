import { formatDate, GOAL_STATUS_LABELS, type GoalProgress } from '@iep/domain';
import { OutlookBadge } from '@/parts/badges';
import { ProgressFigures } from '@/parts/ProgressFigures';
import { joinDetails } from '@/parts/student-labels';
import { Sparkline } from '@/ui/chart/Sparkline';
import { Card, Column, Row } from '@/ui/layout';
import { RichText, Text } from '@/ui/Text';

export function ObjectiveCard({
  progress,
  number,
}: {
  progress: GoalProgress['objectives'][number];
  number: number;
}) {
  const { objective, summary, outlook } = progress;
  return (
    <Card gap="md">
      <Row gap="md">
        <Column grow gap="xs">
          <Text variant="label" color="muted" level={2}>
            {joinDetails(
              `Objective ${number}`,
              objective.dueDate && `due ${formatDate(objective.dueDate)}`,
              objective.status !== 'active' && GOAL_STATUS_LABELS[objective.status],
            )}
          </Text>
          <RichText markup={objective.text} />
        </Column>
        {summary.latest && <Sparkline progress={progress} width={88} height={44} />}
      </Row>
      {(outlook === 'met' || outlook === 'no_data') && (
        <Row>
          <OutlookBadge outlook={outlook} />
        </Row>
      )}
      {(summary.count > 0 || objective.target !== null) && (
        <ProgressFigures progress={progress} minutes={summary.count > 0 ? summary.sdiMinutes : undefined} />
      )}
    </Card>
  );
}
