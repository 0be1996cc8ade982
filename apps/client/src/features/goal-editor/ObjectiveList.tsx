import { GOAL_STATUS_LABELS, MOST_OBJECTIVES, OBJECTIVE_TEXT_LIMIT, type Student } from '@iep/domain';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { optionsOf } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { RichTextField } from '@/ui/form/RichTextField';
import { SelectField } from '@/ui/form/Select';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { objectiveValues, type GoalFormApi } from './goal-values';
import { LevelFields } from './LevelFields';
import { Suggestions, type Suggestion } from './Suggestions';

interface ObjectiveListProps {
  form: GoalFormApi;
  student: Student;
  /** The objectives that have entries, and so are retired, never removed. */
  recordedIds: Set<string | null>;
}

export function ObjectiveList({ form, student, recordedIds }: ObjectiveListProps) {
  const { control, getValues } = form;
  const { fields, append, insert, move, remove } = useFieldArray({
    control,
    name: 'objectives',
    keyName: 'key',
  });
  const toast = useToast();

  const hasRoom = fields.length < MOST_OBJECTIVES;
  const addSuggestion = (suggestion: Suggestion) =>
    append(objectiveValues({ ...suggestion, source: 'ai' }), { shouldFocus: false });

  function removeAt(index: number) {
    const removed = getValues(`objectives.${index}`);

    remove(index);
    toast({ message: 'Objective removed', undo: () => insert(index, removed, { shouldFocus: false }) });
  }

  return (
    <>
      {fields.map(({ key, id, status }, index) => {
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
              {!recordedIds.has(id) && (
                <Button
                  kind="plain"
                  iconOnly
                  icon="delete"
                  label={`Remove ${name}`}
                  onPress={() => removeAt(index)}
                />
              )}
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
            {(recordedIds.has(id) || status !== 'active') && (
              <SelectField
                control={control}
                name={`objectives.${index}.status`}
                label="Status"
                hint="An objective with entries can be discontinued, but not removed."
                options={optionsOf(GOAL_STATUS_LABELS)}
              />
            )}
          </Card>
        );
      })}
      {hasRoom && (
        <Button
          kind="soft"
          icon="add"
          label="Add objective"
          onPress={() => append(objectiveValues(), { focusName: `objectives.${fields.length}.text` })}
        />
      )}
      <Suggestions form={form} student={student} onAdd={hasRoom ? addSuggestion : undefined} />
    </>
  );
}
