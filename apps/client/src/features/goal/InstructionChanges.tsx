import { canEditGoals, formatDate, GoalInput, InstructionChangeInput, type Goal } from '@iep/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { useActions } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { usePaywall } from '@/parts/subscription';
import { today } from '@/parts/useToday';
import type { GoalProps } from '@/parts/withGoal';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/Toast';

type Change = Goal['instructionChanges'][number];

function NewChange({ onSave, onClose }: { onSave: (change: Change) => Promise<void>; onClose: () => void }) {
  const state = useSchemaForm({
    schema: InstructionChangeInput,
    initial: { date: today(), label: '' },
    check: ({ date }) =>
      date > today() ? { field: 'date', message: 'Choose today or an earlier date.' } : null,
    save: (change) => onSave(change).then(onClose),
  });
  return (
    <Dialog title="Note a change of instruction" onClose={onClose}>
      <TextField
        control={state.control}
        name="label"
        label="What changed"
        placeholder="Small group began"
        hint="It labels a line on the chart, in reports too."
        onSubmitEditing={state.submit}
      />
      <DateField
        control={state.control}
        name="date"
        label="First day"
        latest={today()}
        hint="The trend starts over from this day."
      />
      <SubmitButton state={state} label="Add to the chart" />
    </Dialog>
  );
}

export function InstructionChanges({ record, goal }: GoalProps) {
  const { saveGoal } = useActions();
  const attempt = useAttempt();
  const paid = usePaywall();
  const [isAdding, setAdding] = useState(false);
  const changes = goal.instructionChanges;
  const canEdit = canEditGoals(record, goal.iepId) && goal.status === 'active' && goal.target !== null;
  if (!canEdit && changes.length === 0) return null;
  const save = async (instructionChanges: Change[]) =>
    saveGoal(
      record.student.id,
      goal.id,
      v.parse(GoalInput, { ...goal, instructionChanges, version: goal.version + 1 }),
    );

  return (
    <Card gap="xs">
      <Text variant="label" color="muted" level={2}>
        Changes of instruction
      </Text>
      {changes.map((change, index) => (
        <Row key={index}>
          <Column grow gap="none">
            <Text>{change.label}</Text>
            <Text variant="small" color="muted">
              {formatDate(change.date)}
            </Text>
          </Column>
          {canEdit && (
            <Button
              iconOnly
              icon="delete"
              kind="plain"
              label={`Remove ${change.label}`}
              onPress={paid(
                () => void attempt(save(changes.filter((other) => other !== change)), 'Change removed'),
              )}
            />
          )}
        </Row>
      ))}
      {canEdit && (
        <Button
          kind="plain"
          icon="add"
          label="Note a change"
          onPress={paid(() => setAdding(true))}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {isAdding && (
        <NewChange onSave={(change) => save([...changes, change])} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
}
