import { useState } from 'react';
import { useActions } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ProgressBar } from '@/ui/ProgressBar';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';

export function UndoDialog({
  importId,
  onClose,
}: {
  importId: string;
  onClose: (isUndone: boolean) => void;
}) {
  const { undoImport } = useActions();
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const [kept, setKept] = useState<string[] | null>(null);
  const undo = useTask(async () => {
    const outcome = await undoImport(importId, { onProgress: (done, total) => setProgress({ done, total }) });
    setKept(outcome.kept);
  });
  const close = () => {
    if (!undo.busy) onClose(kept !== null);
  };
  return (
    <Dialog title={kept ? 'Import undone' : 'Undo this import?'} onClose={close}>
      {kept ? (
        <>
          <Text role="status">
            {kept.length > 0
              ? 'What it added is gone, except for this:'
              : 'Everything that it added is gone.'}
          </Text>
          {kept.map((reason, index) => (
            <Notice key={index} message={reason} />
          ))}
          <Button kind="primary" guarded label="Done" onPress={close} />
        </>
      ) : (
        <>
          <Text>
            This removes the students, goals and entries that it added. Whatever has been recorded since
            stays, with the goal and student that it belongs to. You can import the file again.
          </Text>
          {undo.busy && <ProgressBar label="Undoing" {...progress} />}
          <SubmitButton state={undo} kind="danger" guarded label="Undo import" />
        </>
      )}
    </Dialog>
  );
}
