import { parseNumber, type Group } from '@iep/domain';
import { useState } from 'react';
import { useActions, useCaseload } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { groupName } from '@/parts/group-labels';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { useField } from '@/ui/form/useField';
import { Card } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { groupValues, TypedGroup, type GroupValues } from './group-values';
import { MeetingFields } from './MeetingFields';
import { StudentPicker } from './StudentPicker';

const STUDENTS_LISTED = 6;

export function GroupForm({ group }: { group?: Group }) {
  const { records } = useCaseload();
  const { saveGroup, deleteGroup } = useActions();
  const toast = useToast();
  const goBack = useGoBack(paths.today);
  const [deleting, setDeleting] = useState(false);
  const stillSeen = (ids: string[]) => ids.filter((id) => records.some(({ student }) => student.id === id));
  const state = useDraftedForm({
    schema: TypedGroup,
    blank: () => groupValues(group),
    draftKey: `group:${group?.id ?? 'new'}`,
    toInput: (values) => ({
      ...values,
      studentIds: stillSeen(values.studentIds),
      minutes: parseNumber(values.minutes),
    }),
    save: (input, { id }) => saveGroup(id, input),
    onSaved(input) {
      toast({ message: `${group ? 'Saved' : 'Added'} ${groupName(input, records)}` });
      goBack();
    },
  });
  const { control } = state;
  const students = useField<string[], GroupValues>({ control, name: 'studentIds' });

  async function remove(id: string) {
    await deleteGroup(id);
    state.discardDraft();
    toast({ message: 'Group deleted' });
    goBack();
  }

  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      parent={paths.today}
      state={state}
      saveLabel="Save group"
      rivalry={{ isNew: !group, discardMine: state.discardDraft, keepMine: () => state.saveChanges() }}
      actions={
        group && <Button label="Delete group" icon="delete" iconOnly onPress={() => setDeleting(true)} />
      }
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          optional
          hint="Without one, it goes by its students’ names."
          autoCapitalize="sentences"
        />
      </Card>
      <StudentPicker
        chosen={stillSeen(students.value)}
        onChange={students.setValue}
        most={STUDENTS_LISTED}
        error={students.error}
        focusRef={students.focusRef}
      />
      <MeetingFields control={control} />
      {deleting && group && (
        <ConfirmDialog
          danger
          title={`Delete ${groupName(group, records)}?`}
          message="It comes off your schedule. Its students and their entries stay."
          confirmLabel="Delete"
          onConfirm={() => remove(group.id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
