import type { FieldValues } from 'react-hook-form';

import { describedBy, Field, type FieldLabels } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import { TimeBoxes } from './TimeBoxes';
import { useField, type FieldName } from './useField';

type TextFieldProps<Values extends FieldValues> = FieldName<Values> &
  FieldLabels &
  Omit<TextBoxProps, 'ref'> & {
    /** Takes minutes and seconds. */
    isTime?: boolean;
  };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, optional, isTime, ...box } = props;
  const Box = isTime ? TimeBoxes : TextBox;
  const { value, setValue, focusRef, error, messageId } = useField<string, Values>({ control, name });
  return (
    <Field label={label} hint={hint} optional={optional} messageId={messageId} error={error}>
      <Box
        aria-label={label}
        {...describedBy(messageId, error)}
        ref={focusRef}
        value={value}
        onChangeText={setValue}
        invalid={Boolean(error)}

        {...box}
      />
    </Field>
  );
}
