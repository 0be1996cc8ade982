import { useId } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

export interface FieldName<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
}

/** Ties a control to one value of a form. `focusRef` lets the form move to it when it has the first error. */
export function useField<Value, Values extends FieldValues>({ control, name }: FieldName<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as Value,
    setValue: field.onChange as (value: Value) => void,
    focusRef: field.ref,
    error: fieldState.error?.message,
    messageId: useId(),
  };
}
