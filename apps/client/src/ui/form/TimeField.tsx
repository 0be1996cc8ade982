import type { FieldValues } from 'react-hook-form';
import { Field, type FieldLabels } from './Field';
import { TimePicker } from './TimePicker';
import { useField, type FieldName } from './useField';

export function TimeField<Values extends FieldValues>(props: FieldName<Values> & FieldLabels) {
  const { control, name, ...labels } = props;
  const { setValue, ...field } = useField<string, Values>({ control, name });
  return (
    <Field {...labels} messageId={field.messageId} error={field.error}>
      <TimePicker {...field} label={labels.label} onChange={setValue} />
    </Field>
  );
}
