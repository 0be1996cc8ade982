import { Button, type ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/status';
import type { Task } from './useTask';

/** A form's primary button, with the reason above it when it has failed. */
export function SubmitButton({ state, ...button }: ButtonProps & { state: Task }) {
  return (
    <>
      {state.failure && <Notice tone="danger" message={state.failure.message} />}
      <Button kind="primary" busy={state.busy} onPress={state.submit} {...button} />
    </>
  );
}
