import { countOf, searchKey } from '@iep/domain';
import * as v from 'valibot';
import { useActions } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { ExportButtons } from '@/parts/ExportButtons';
import { useStudentLabel } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/form/TextField';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useGoHome } from '@/ui/useLeaving';

interface DeleteStudentProps extends RecordProps {
  onPackage: () => void;
  onClose: () => void;
}

export function DeleteStudentDialog({ record, onPackage, onClose }: DeleteStudentProps) {
  const { student, goals, entries } = record;
  const goHome = useGoHome();
  const toast = useToast();
  const { deleteStudent } = useActions();
  const isTheName = (typed: string) => searchKey(typed.trim()) === searchKey(student.firstName);
  const state = useSchemaForm({
    schema: v.object({
      name: v.pipe(v.string(), v.check(isTheName, `Type ${student.firstName} to confirm.`)),
    }),
    initial: { name: '' },
    async save() {
      await deleteStudent(student.id);
      toast({ message: 'Student deleted' });
      goHome();
    },
  });
  return (
    <Dialog title={`Delete ${useStudentLabel(student)}?`} onClose={onClose}>
      <Text>
        This removes {countOf(goals.length, 'goal')} and {countOf(entries.length, 'entry', 'entries')} for the
        whole team, for good. To keep them, archive the IEP instead, or export a copy first.
      </Text>
      <Button label="Make a records package" icon="save" onPress={onPackage} />
      <ExportButtons records={[record]} />
      <TextField
        control={state.control}
        name="name"
        label="Student’s first name"
        hint={`Type ${student.firstName} to confirm.`}
        autoCorrect={false}
      />
      <SubmitButton state={state} kind="danger" label="Delete for good" />
    </Dialog>
  );
}
