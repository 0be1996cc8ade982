import { valibotResolver } from '@hookform/resolvers/valibot';
import type { FieldProblem } from '@iep/domain';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type Resolver } from 'react-hook-form';
import * as v from 'valibot';
import { ApiError } from '@/data';
import { messageOf } from '@/ui/Toast';

export interface SchemaFormOptions<Values extends FieldValues, Output> {
  /** The same schema that the server checks. Its fields and the form's have the same names. */
  schema: v.GenericSchema<unknown, Output>;
  initial: Values;
  /** Turns what was typed into what the schema takes. */
  toInput?: (values: Values) => unknown;
  /** A rule that needs more than the form knows, such as today's date. */
  check?: (input: Output) => FieldProblem | null;
  save: (input: Output, values: Values) => Promise<void> | void;
}

export interface SaveFailure {
  message: string;
  conflict: boolean;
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
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const [busy, setBusy] = useState(false);
  // State is too slow to stop the second tap of a double tap.
  const saving = useRef(false);

  function show({ field, message }: FieldProblem, conflict = false) {
    const name = field as Path<Values>;
    const isTyped = field !== '' && typeof form.getValues(name) === 'string';
    if (isTyped) form.setError(name, { message }, { shouldFocus: true });
    else setFailure({ message, conflict });
  }

  async function saveChecked(input: Output) {
    const problem = check?.(input);
    if (problem) return show(problem);
    try {
      await save(input, form.getValues());
    } catch (error) {
      const refusal = error instanceof ApiError ? error : null;
      show({ field: refusal?.field ?? '', message: messageOf(error) }, refusal?.code === 'conflict');
    }
  }

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    setBusy(true);
    setFailure(null);
    await form.handleSubmit(saveChecked)();
    saving.current = false;
    setBusy(false);
  }

  return { form, control: form.control, submit, busy, failure, setFailure };
}
