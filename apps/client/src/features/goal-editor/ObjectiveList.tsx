import { MOST_OBJECTIVES, OBJECTIVE_TEXT_LIMIT } from '@iep/domain';
import { useFieldArray, type UseFormGetValues } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/form/DateField';
import { RichTextField } from '@/ui/form/RichTextField';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { objectiveValues, type GoalControl, type GoalValues } from './goal-values';
import { LevelFields } from './LevelFields';

interface ObjectiveListProps {
  control: GoalControl;
  getValues: UseFormGetValues<GoalValues>;
  /** The objectives that have entries, and so cannot be removed. */
  recordedIds: Set<string | null>;
}

export function ObjectiveList({ control, getValues, recordedIds }: ObjectiveListProps) {
  const { fields, append, insert, move, remove } = useFieldArray({
    control,
    name: 'objectives',
    keyName: 'key',
  });
  const toast = useToast();

  function removeAt(index: number) {
    const removed = getValues(`objectives.${index}`);
    if (recordedIds.has(removed.id))
      return toast({ failed: true, message: 'This objective has entries, so it can’t be removed.' });
    remove(index);
    toast({ message: 'Objective removed', undo: () => insert(index, removed, { shouldFocus: false }) });
  }

  return (
    <>
      {fields.map(({ key }, index) => {
        const name = `objective ${index + 1}`;
        return (
          <Card key={key} gap="md">
            <Row gap="none" style={{ marginVertical: -8, marginRight: -8 }}>
              <Text variant="heading" level={2} style={{ flex: 1 }}>
                Objective {index + 1}
              </Text>
              {index > 0 && (
                <Button
                  kind="plain"
                  iconOnly
                  icon="up"
                  label={`Move ${name} up`}
                  onPress={() => move(index, index - 1)}
                />
              )}
              {index < fields.length - 1 && (
                <Button
                  kind="plain"
                  iconOnly
                  icon="down"
                  label={`Move ${name} down`}
                  onPress={() => move(index, index + 1)}
                />
              )}
              <Button
                kind="plain"
                iconOnly
                icon="delete"
                label={`Remove ${name}`}
                onPress={() => removeAt(index)}
              />
            </Row>
            <RichTextField
              control={control}
              name={`objectives.${index}.text`}
              label={`Text of ${name}`}
              limit={OBJECTIVE_TEXT_LIMIT}
              lines={2}
            />
            <LevelFields control={control} index={index} />
            <DateField
              control={control}
              name={`objectives.${index}.dueDate`}
              label="Due"
              optional
              placeholder="When the goal is due"
            />
          </Card>
        );
      })}
      {fields.length < MOST_OBJECTIVES && (
        <Button
          kind="soft"
          icon="add"
          label="Add objective"
          onPress={() => append(objectiveValues(), { focusName: `objectives.${fields.length}.text` })}
        />
      )}
    </>
  );
}
