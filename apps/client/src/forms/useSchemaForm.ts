import { valibotResolver } from '@hookform/resolvers/valibot';
import type { FieldProblem } from '@iep/domain';
import { useForm, type DefaultValues, type FieldValues, type Path, type Resolver } from 'react-hook-form';
import * as v from 'valibot';
import { ApiError } from '@/data';
import { useTask } from './useTask';

export interface SchemaFormOptions<Values extends FieldValues, Output> {
  /** The same schema that the server checks. Its fields and the form's have the same names. */
  schema: v.GenericSchema<unknown, Output>;
  initial: Values;
  /** Turns what was typed into what the schema takes. */
  toInput?: (values: Values) => unknown;
  /** A rule that needs more than the form knows, such as today's date. */
  check?: (input: Output, values: Values) => FieldProblem | null;
  save: (input: Output, values: Values) => Promise<void> | void;
}

export function useSchemaForm<Values extends FieldValues, Output>(
  options: SchemaFormOptions<Values, Output>,
) {
  const { schema, initial, toInput = (values) => values, check, save } = options;
  const typedSchema = v.pipe(
    v.custom<Values>(() => true),
    v.transform(toInput),
    schema,
  );
  const form = useForm<Values, unknown, Output>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: valibotResolver(typedSchema) as Resolver<Values, unknown, Output>,
  });

  /** False if the form has no such field to show it beside. */
  function showBesideField({ field, message }: FieldProblem): boolean {
    const name = field as Path<Values>;
    const hasField = typeof form.getValues(name) === 'string';
    if (hasField) form.setError(name, { message }, { shouldFocus: true });
    return hasField;
  }

  async function saveChecked(input: Output) {
    const problem = check?.(input, form.getValues());
    if (problem) return showBesideField(problem);
    try {
      await save(input, form.getValues());
    } catch (error) {
      const named = error instanceof ApiError && error.field;
      if (!named || !showBesideField({ field: named, message: error.message })) throw error;
    }
  }

  return { form, control: form.control, ...useTask(() => form.handleSubmit(saveChecked)()) };
}
