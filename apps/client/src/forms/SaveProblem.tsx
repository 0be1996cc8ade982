import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/status';
import type { Failure } from './useTask';

/** How to settle a save that met another version. */
export interface Rivalry {
  /** Whether the form adds something, so that the other version can only be an earlier save of its own. */
  isNew: boolean;
  keepMine: () => void;
  discardMine: () => void;
}

const RIVALS = {
  edited: {
    message: 'This was changed somewhere else while you were editing. Your draft is still here.',
    discard: 'Use the other',
    keep: 'Save mine',
  },
  added: {
    message: 'An earlier try at saving this form did go through.',
    discard: 'Discard this',
    keep: 'Add as another',
  },
};

export function SaveProblem({ failure, rivalry }: { failure: Failure; rivalry?: Rivalry }) {
  if (failure.code !== 'conflict' || !rivalry) {
    return (
      <Notice tone="danger" message={failure.message}>
        {failure.code === 'lapsed' && <Button label="See plans" href={paths.subscription} />}
      </Notice>
    );
  }
  const { message, discard, keep } = RIVALS[rivalry.isNew ? 'added' : 'edited'];
  return (
    <Notice tone="danger" message={message}>
      <Row wrap>
        <Button label={discard} onPress={rivalry.discardMine} />
        <Button label={keep} onPress={rivalry.keepMine} />
      </Row>
    </Notice>
  );
}

function firstMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(firstMessage).find(Boolean);
}

/** Phones move the focus only to text boxes, so an error on any other control could stay out of view. */
export function FirstFieldError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values, unknown, unknown>;
}) {
  const message = firstMessage(useFormState({ control }).errors);
  return message && <Notice tone="danger" message={`Not saved. ${message}`} />;
}
