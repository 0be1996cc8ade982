import { Button, type ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/status';
import type { SaveFailure } from './useSchemaForm';

interface SubmitButtonProps extends ButtonProps {
  state: { submit: () => void; busy: boolean; failure: SaveFailure | null };
}

/** A form's primary button, with the reason above it when a save has failed. */
export function SubmitButton({ state, ...button }: SubmitButtonProps) {
  return (
    <>
      {state.failure && <Notice tone="danger" message={state.failure.message} />}
      <Button kind="primary" busy={state.busy} onPress={state.submit} {...button} />
    </>
  );
}
