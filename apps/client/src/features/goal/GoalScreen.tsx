import {
  activeIep,
  AREA_LABELS,
  canEditGoals,
  DIRECTION_LABELS,
  goalsOf,
  goalTitle,
  outlookReason,
} from '@iep/domain';

import { GoalBadges } from '@/parts/badges';
import { paths } from '@/parts/paths';
import { ProgressFigures } from '@/parts/ProgressFigures';
import { RecordButton } from '@/parts/RecordButton';
import { joinDetails, useStudentLabel } from '@/parts/student-labels';
import { useGoalProgress } from '@/parts/useGoalProgress';
import { withGoal, type GoalProps } from '@/parts/withGoal';
import { Button } from '@/ui/Button';
import { GoalChart } from '@/ui/chart/GoalChart';
import { Card, Divider, Row } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { RichText, Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { BreaksCard, IndependenceCard, StepsCard } from './EvidenceCards';
import { GoalMenu } from './GoalMenu';
import { InstructionChanges } from './InstructionChanges';
import { ObjectiveCard } from './ObjectiveCard';
import { MasteryLine, OutlookDetails } from './OutlookDetails';

function GoalDetail({ record, goal }: GoalProps) {
  const { wide } = useLayout();
  const progress = useGoalProgress(record, goal);
  const studentId = record.student.id;
  const archived = activeIep(record)?.id !== goal.iepId;
  const isRunning = !archived && goal.status === 'active';
  const isJudged = isRunning && progress.scores.length > 0;
  const blockedBecause =
    (archived && 'This IEP is archived.') ||
    (goal.status !== 'active' && `This goal is ${goal.status}.`) ||
    (!goal.measure && 'Choose a measure first.');
  // On a phone, a title taken from the text would crowd the header to repeat what is right below it.
  const title =
    wide || goal.title
      ? goalTitle(goal)
      : `Goal ${goalsOf(record, goal.iepId).findIndex(({ id }) => id === goal.id) + 1}`;
  const recordButton = (
    <RecordButton studentId={studentId} goalId={goal.id} blockedBecause={blockedBecause} />
  );
  return (
    <Screen
      title={title}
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
          {isJudged && <Text>{outlookReason(progress)}</Text>}
          <GoalChart progress={progress} record={record} height={wide ? 280 : 200} />
          <ProgressFigures progress={progress} minutes={progress.totalMinutes} />
          <Divider />
          <MasteryLine progress={progress} />
          {isJudged && <OutlookDetails progress={progress} />}
        </Card>
        <IndependenceCard progress={progress} />
        <StepsCard progress={progress} />
        {goal.instructions !== null && (
          <Card gap="xs">
            <Text variant="label" color="muted" level={2}>
              How to collect data
            </Text>
            <Text>{goal.instructions}</Text>
          </Card>
        )}

        {progress.objectives.map((objective, index) => (
          <ObjectiveCard
            key={objective.objective.id}
            record={record}
            progress={objective}
            number={index + 1}
            isRunning={isRunning}
          />
        ))}
        <InstructionChanges record={record} goal={goal} />
        <BreaksCard record={record} goal={goal} />
      </ScreenBody>
    </Screen>
  );
}

export const GoalScreen = withGoal(GoalDetail);
