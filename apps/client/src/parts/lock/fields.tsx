import { useId } from 'react';
import type { Task } from '@/forms/useTask';
import { Button, type ButtonProps } from '@/ui/Button';
import { describedBy, Field } from '@/ui/form/Field';
import { TextBox, type TextBoxProps } from '@/ui/form/TextBox';
import { Notice } from '@/ui/status';
import type { LockWords } from './words';

interface PinFieldProps extends TextBoxProps {
  label: string;
  hint?: string;
  error?: string;
}

export function PinField({ label, hint, error, ...box }: PinFieldProps) {
  const messageId = useId();
  return (
    <Field label={label} hint={hint} messageId={messageId} error={error}>
      <TextBox
        aria-label={label}
        {...describedBy(messageId, error)}
        invalid={Boolean(error)}
        secureTextEntry
        inputMode="numeric"
        // Browsers ignore "off" on a password, and one that they filled in would unlock for anyone.
        autoComplete="one-time-code"
        {...box}
      />
    </Field>
  );
}

export function LockButton({ task, words, ...button }: ButtonProps & { task: Task; words: LockWords }) {
  return (
    <>
      {task.failure && <Notice tone="danger" message={words.failed} />}
      <Button kind="primary" busy={task.busy} onPress={task.submit} {...button} />
    </>
  );
}
