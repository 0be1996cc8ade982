import {
  countOf,
  DIRECTION_LABELS,
  formatValue,
  goalTitle,
  type Goal,
  type StudentRecord,
} from '@iep/domain';

import { GoalBadges } from '@/parts/badges';
import { paths } from '@/parts/paths';
import { ProgressFigures } from '@/parts/ProgressFigures';
import { joinDetails } from '@/parts/student-labels';
import { GoalChart } from '@/ui/chart/GoalChart';
import { useGoalProgress } from '@/parts/useGoalProgress';
import { Sparkline } from '@/ui/chart/Sparkline';
import { Column, Row, useSurfaceStyles } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { RichText, Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';

export function GoalCard({
  record,
  goal,
  archived,
}: {
  record: StudentRecord;
  goal: Goal;
  archived: boolean;
}) {
  const surface = useSurfaceStyles();
  const { wide } = useLayout();
  const progress = useGoalProgress(record, goal);
  const { latest } = progress.summary;
  const details = joinDetails(
    goal.objectives.length > 0 && countOf(goal.objectives.length, 'objective'),
    goal.direction === 'decrease' && DIRECTION_LABELS.decrease,
  );
  const badges = <GoalBadges progress={progress} archived={archived} />;
  // A title taken from the text would only repeat it.
  const wording = (
    <Column grow gap="xs">
      {goal.title !== null && (
        <Text variant={wide ? 'heading' : 'strong'} level={2}>
          {goalTitle(goal)}
        </Text>
      )}
      <RichText
        markup={goal.text}
        variant={goal.title ? 'small' : 'body'}
        color={goal.title ? 'muted' : 'text'}
        numberOfLines={goal.title ? 2 : 4}
      />
    </Column>
  );
  return (
    <Tap
      href={paths.goal(record.student.id, goal.id)}
      style={[surface.card, surface.padded, { gap: space.md, flexGrow: 1 }]}
    >
      <Row gap="md" style={wide && { flexGrow: 1, alignItems: 'flex-start' }}>
        {wording}
        {!wide && latest && <Sparkline progress={progress} width={88} height={44} />}
      </Row>
      <Row wrap>
        {badges}
        {!wide && latest && (
          <Text variant="label">Latest {formatValue({ ...goal, unit: null }, latest.value)}</Text>
        )}
        {details !== '' && (
          <Text variant="small" color="muted">
            {details}
          </Text>
        )}
      </Row>
      {wide && <GoalChart progress={progress} height={180} />}
      {wide && <ProgressFigures progress={progress} />}
    </Tap>
  );
}
