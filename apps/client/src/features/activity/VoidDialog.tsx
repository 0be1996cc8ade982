import { authorName, formatDate, VoidInput, type Entry } from '@iep/domain';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import type { RecordProps } from '@/parts/withRecord';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/form/TextField';
import { Text } from '@/ui/Text';

/** The case manager cannot edit someone else's entry, but can take its score out of the figures. */
export function VoidDialog({ record, entry, onClose }: RecordProps & { entry: Entry; onClose: () => void }) {
  const { voidEntry, unvoidEntry } = useActions();
  const studentId = record.student.id;
  const which = `${authorName(record, entry)}’s score of ${formatDate(entry.sessionDate)}`;
  const state = useSchemaForm({
    schema: VoidInput,
    initial: { reason: '' },
    save: (input) => voidEntry(studentId, entry.id, input).then(onClose),
  });
  if (entry.voidReason !== null) {
    return (
      <ConfirmDialog
        title="Count this score again?"
        message={`${which} will be back in the figures and reports.`}
        confirmLabel="Count it again"
        onConfirm={() => unvoidEntry(studentId, entry.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title="Void this score?" onClose={onClose}>
      <Text>
        {which} will stay in the record with your reason, but count in no figure. Its minutes still count.
      </Text>
      <TextField control={state.control} name="reason" label="Reason" onSubmitEditing={state.submit} />
      <SubmitButton state={state} kind="danger" label="Void score" />
    </Dialog>
  );
}
