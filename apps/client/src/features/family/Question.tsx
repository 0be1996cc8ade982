import { useId, useRef, useState } from 'react';
import * as v from 'valibot';
import { ApiError } from '@/data';
import { useTask } from '@/forms/useTask';
import { describedBy, Field } from '@/ui/form/Field';
import { TextBox, type TextBoxHandle, type TextBoxProps } from '@/ui/form/TextBox';
import { TaskButton } from './TaskButton';

const NOT_THE_ANSWER = ['unreachable', 'unavailable', 'internal', 'rate_limited'];

interface QuestionProps<Input> extends TextBoxProps {
  label: string;
  hint?: string;
  /** Shown when the schema or the server refuses the answer. */
  refusal: string;
  submitLabel: string;
  schema: v.GenericSchema<unknown, Input>;
  toInput: (typed: string) => unknown;
  send: (input: Input) => Promise<unknown>;
}

/** A form of one field, whose every word is the caller's, so that it can be in either language. */
export function Question<Input>(props: QuestionProps<Input>) {
  const { label, hint, refusal, submitLabel, schema, toInput, send, defaultValue = '', ...box } = props;
  const [typed, setTyped] = useState(defaultValue);
  const [refused, setRefused] = useState<string | null>(null);
  const input = useRef<TextBoxHandle>(null);
  const messageId = useId();
  function refuse() {
    setRefused(typed);
    input.current?.focus();
  }
  const task = useTask(async () => {
    const checked = v.safeParse(schema, toInput(typed));
    if (!checked.success) return refuse();
    await send(checked.output).catch((error: unknown) => {
      if (!(error instanceof ApiError) || NOT_THE_ANSWER.includes(error.code)) throw error;
      refuse();
    });
  });
  const error = refused === typed ? refusal : undefined;
  return (
    <>
      <Field label={label} hint={hint} messageId={messageId} error={error}>
        <TextBox
          ref={input}
          aria-label={label}
          {...describedBy(messageId, error)}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          invalid={Boolean(error)}
          onSubmitEditing={task.submit}
          {...box}
        />
      </Field>
      <TaskButton task={task} label={submitLabel} />
    </>
  );
}
