import {
  activeIep,
  AREA_LABELS,
  canEditGoals,
  DIRECTION_LABELS,
  formatDate,
  formatMastery,
  goalProgress,
  goalTitle,
  type Progress,
} from '@iep/domain';
import { useMemo } from 'react';
import { GoalBadges } from '@/parts/badges';
import { paths } from '@/parts/paths';
import { ProgressFigures } from '@/parts/ProgressFigures';
import { RecordButton } from '@/parts/RecordButton';
import { joinDetails, useStudentLabel } from '@/parts/student-labels';
import { withGoal, type GoalProps } from '@/parts/withGoal';
import { Button } from '@/ui/Button';
import { GoalChart } from '@/ui/chart/GoalChart';
import { Card, Divider, Row } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { RichText, Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { GoalMenu } from './GoalMenu';
import { InstructionChanges } from './InstructionChanges';
import { ObjectiveCard } from './ObjectiveCard';

function masterySentence({ aim, mastery: { firstMetOn, stillMeeting } }: Progress): string {
  const rule = `Counts as met once the target is reached in ${formatMastery(aim.mastery)}.`;
  if (!firstMetOn) return `${rule} Not met yet. Due ${formatDate(aim.dueDate)}.`;
  return `${rule} First met on ${formatDate(firstMetOn)}, ${stillMeeting ? 'and still meeting it' : 'but not meeting it now'}.`;
}

function GoalDetail({ record, goal }: GoalProps) {
  const { wide } = useLayout();
  const progress = useMemo(() => goalProgress(record, goal), [record, goal]);
  const studentId = record.student.id;
  const archived = activeIep(record)?.id !== goal.iepId;
  const blockedBecause =
    (archived && 'This IEP is archived.') ||
    (goal.status !== 'active' && 'This goal is retired.') ||
    (!goal.measure && 'Choose a measure first.');
  const recordButton = (
    <RecordButton studentId={studentId} goalId={goal.id} blockedBecause={blockedBecause} />
  );
  return (
    <Screen
      title={goalTitle(goal)}
      subtitle={useStudentLabel(record.student)}
      parent={paths.student(studentId)}
      footer={!wide && recordButton}
      actions={
        <>
          {canEditGoals(record, goal.iepId) && (
            <Button
              label="Edit goal"
              icon="edit"
              iconOnly={!wide}
              href={paths.editGoal(studentId, goal.id)}
            />
          )}
          {canEditGoals(record, goal.iepId) && <GoalMenu record={record} goal={goal} />}
          {wide && recordButton}
        </>
      }
    >
      <ScreenBody focusable>
        <Card>
          <RichText markup={goal.text} selectable />
          <Row wrap>
            <GoalBadges progress={progress} archived={archived} />
            <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
              {joinDetails(
                goal.area && AREA_LABELS[goal.area],

                DIRECTION_LABELS[goal.direction],
              )}
            </Text>
          </Row>
          <GoalChart progress={progress} height={wide ? 280 : 200} />
          <ProgressFigures progress={progress} minutes={progress.totalMinutes} />
          <Divider />
          <Text variant="small" color="muted">
            {masterySentence(progress)}
          </Text>
        </Card>
        {goal.instructions !== null && (
          <Card gap="xs">
            <Text variant="label" color="muted" level={2}>
              How to collect data
            </Text>
            <Text>{goal.instructions}</Text>
          </Card>
        )}
        <InstructionChanges record={record} goal={goal} />
        {progress.objectives.map((objective, index) => (
          <ObjectiveCard key={objective.objective.id} progress={objective} number={index + 1} />
        ))}
      </ScreenBody>
    </Screen>
  );
}

export const GoalScreen = withGoal(GoalDetail);
