import type { ReactNode } from 'react';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { SubmitButton } from './SubmitButton';
import { useTask } from './useTask';

interface ConfirmDialogProps {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  danger?: boolean;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks first, then stays open until the work is done or has failed. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const task = useTask(() => onConfirm().then(onClose));
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <SubmitButton state={task} label={confirmLabel} kind={danger ? 'danger' : 'primary'} />
    </Dialog>
  );
}
