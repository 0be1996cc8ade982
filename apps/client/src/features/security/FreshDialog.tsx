import { useState, type ReactNode } from 'react';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { ProveAddress } from '@/parts/account/ProveAddress';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';

interface FreshStepsProps<Result> {
  /** What will happen. */
  message: string;
  confirmLabel: string;
  danger?: boolean;
  onConfirm: () => Promise<Result>;
  onClose: () => void;
  /** Shows the result. Without it, the dialog closes when the work is done. */
  children?: (result: Result) => ReactNode;
}

/** Asks first, and has the person sign in again if the server wants that. */
export function FreshSteps<Result>(props: FreshStepsProps<Result>) {
  const { message, confirmLabel, danger, onConfirm, onClose, children } = props;
  const [done, setDone] = useState<{ result: Result } | null>(null);
  const task = useTask(() => onConfirm().then((result) => (children ? setDone({ result }) : onClose())));
  if (done) return children?.(done.result);
  if (task.failure?.code === 'stale_sign_in')
    return <ProveAddress submitLabel={confirmLabel} onSignedIn={task.submit} />;
  return (
    <>
      <Text>{message}</Text>
      <SubmitButton state={task} label={confirmLabel} kind={danger ? 'danger' : 'primary'} />
    </>
  );
}

export function FreshDialog<Result>({ title, ...steps }: FreshStepsProps<Result> & { title: string }) {
  return (
    <Dialog title={title} onClose={steps.onClose}>
      <FreshSteps {...steps} />
    </Dialog>
  );
}
