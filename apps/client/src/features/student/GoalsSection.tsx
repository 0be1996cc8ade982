import {
  canEditGoals,
  canEditStudent,
  currentIep,
  formatDate,
  formatDateRange,
  goalsOf,
  iepRange,
  type Iep,
} from '@iep/domain';
import { View } from 'react-native';
import { useActions } from '@/data';
import { awaitsGoal } from '@/parts/first-steps';
import { NextStep } from '@/parts/NextStep';
import { paths } from '@/parts/paths';
import { usePaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Card, Row } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';
import { EmptyState, Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { useAttempt } from '@/ui/Toast';
import { GoalCard } from './GoalCard';

function GoalGrid({ record, iep }: RecordProps & { iep: Iep }) {
  const { twoPanes, wide } = useLayout();
  const goals = goalsOf(record, iep.id);
  const cell = { flexBasis: twoPanes ? '45%' : '100%', flexGrow: 1, flexShrink: 1 } as const;
  return (
    <Row wrap gap={wide ? 'lg' : 'md'} align="stretch">
      {goals.map((goal) => (
        <View key={goal.id} style={cell}>
          <GoalCard record={record} goal={goal} archived={iep.status === 'archived'} />
        </View>
      ))}
      {twoPanes && goals.length % 2 === 1 && <View style={cell} />}
    </Row>
  );
}

function Goals({ record }: RecordProps) {
  const today = useToday();
  const { wide } = useLayout();
  const { setIepStatus } = useActions();
  const attempt = useAttempt();
  const paid = usePaywall();
  const iep = currentIep(record);
  if (!iep) return null;
  const { student } = record;
  const canAdd = canEditGoals(record, iep.id);
  const addButton = canAdd && (
    <Button
      kind={awaitsGoal(record) ? 'primary' : 'soft'}
      icon="add"
      label="Add goal"
      href={paths.newGoal(student.id)}
    />
  );
  return (
    <ScreenBody>
      {iep.status === 'active' && iep.endDate < today && (
        <Notice tone="caution" message={`This IEP ended on ${formatDate(iep.endDate)}.`}>
          {canAdd && <Button label="Start next IEP" href={paths.nextIep(student.id)} />}
        </Notice>
      )}
      {goalsOf(record, iep.id).length === 0 ? (
        <EmptyState
          icon="goal"
          title="No goals yet"
          message={
            canAdd
              ? 'Type or paste a goal from the IEP, and choose how it is measured.'
              : 'Only the case manager can add goals, on an active IEP.'
          }
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <GoalGrid record={record} iep={iep} />
          {addButton && <View style={wide && { alignSelf: 'flex-start' }}>{addButton}</View>}
        </>
      )}
      <NextStep when={(step) => step.kind === 'report' && step.record.student.id === student.id} />
      {student.note !== null && (
        <Card gap="xs">
          <Text variant="label" color="muted">
            Your private note
          </Text>
          <Text>{student.note}</Text>
        </Card>
      )}
      {record.ieps
        .filter(({ id }) => id !== iep.id)
        .reverse()
        .map((earlier) => (
          <Disclosure key={earlier.id} label={`Archived IEP: ${formatDateRange(iepRange(earlier))}`}>
            <GoalGrid record={record} iep={earlier} />
            {canEditStudent(record) &&
              (iep.status === 'archived' ? (
                <Button
                  label="Unarchive this IEP"
                  onPress={paid(() =>
                    attempt(setIepStatus(student.id, earlier.id, 'active'), 'IEP is active again'),
                  )}
                />
              ) : (
                <Text variant="small" color="muted">
                  To go back to this IEP, archive the current one first.
                </Text>
              ))}
          </Disclosure>
        ))}
    </ScreenBody>
  );
}

export const GoalsSection = withRecord(Goals);
