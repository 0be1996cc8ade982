import type { CalendarDate } from '@iep/domain';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Column, Row } from '../layout';
import { DatePicker } from './DatePicker';
import { Field, type FieldLabels } from './Field';
import { useField, type FieldName } from './useField';

type DateFieldProps<Values extends FieldValues> = FieldName<Values> &
  FieldLabels & { placeholder?: string; latest?: CalendarDate; onChange?: (date: CalendarDate) => void };

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  const { control, name, placeholder, latest, onChange, ...labels } = props;
  const { setValue, ...field } = useField<CalendarDate, Values>({ control, name });
  return (
    <Field {...labels} messageId={field.messageId} error={field.error}>
      <Row gap="none">
        <Column grow>
          <DatePicker
            {...field}
            label={labels.label}
            onChange={(date) => {
              setValue(date);
              onChange?.(date);
            }}
            placeholder={placeholder}
            latest={latest}
          />
        </Column>
        {labels.optional && field.value !== '' && (
          <Button
            label={`Clear ${labels.label.toLowerCase()}`}
            icon="close"
            iconOnly
            kind="plain"
            onPress={() => setValue('')}
          />
        )}
      </Row>
    </Field>
  );
}
