import { Fragment } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/form/Field';
import { TextField } from '@/ui/form/TextField';
import { TimeField } from '@/ui/form/TimeField';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { blankTime, type GroupValues } from './group-values';
import { WeekdaysField } from './WeekdaysField';

const NARROW = { width: 168 };

export function MeetingFields({ control }: { control: Control<GroupValues, unknown, unknown> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'meetings' });
  const { meetings: problem } = useFormState({ control }).errors;
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading" level={2}>
          Schedule
        </Text>
        <Text variant="small" color="muted">
          Optional. Today lists it on the days that you choose.
        </Text>
      </Column>
      {fields.map(({ id }, index) => {
        const numbered = (label: string) => (fields.length > 1 ? `${label} ${index + 1}` : label);
        return (
          <Fragment key={id}>
            <WeekdaysField control={control} name={`meetings.${index}.weekdays`} label={numbered('Days')} />
            <Row align="flex-start" style={{ justifyContent: 'space-between' }}>
              <Column style={NARROW}>
                <TimeField control={control} name={`meetings.${index}.time`} label={numbered('Start time')} />
              </Column>
              <Button
                kind="plain"
                label={fields.length > 1 ? 'Remove' : 'Clear'}
                aria-label={fields.length > 1 ? `Remove time ${index + 1}` : 'Clear the schedule'}
                onPress={() => {
                  remove(index);
                  if (fields.length === 1) append(blankTime(), { shouldFocus: false });
                }}
                style={{ marginTop: space.xl }}
              />
            </Row>
            {index < fields.length - 1 && <Divider />}
          </Fragment>
        );
      })}
      <FieldError message={(problem?.root ?? problem)?.message} />
      <Button
        kind="soft"
        icon="add"
        label="Add another time"
        onPress={() => append(blankTime(), { focusName: `meetings.${fields.length}.weekdays` })}
        style={{ alignSelf: 'flex-start' }}
      />
      <Divider />
      <Column style={{ maxWidth: 240 }}>
        <TextField
          control={control}
          name="minutes"
          label="Usual length"
          optional
          inputMode="numeric"
          suffix="minutes"
        />
      </Column>
    </Card>
  );
}
