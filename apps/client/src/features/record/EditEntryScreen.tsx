import { activeIep, canChangeEntry, type Entry, type Iep } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId, useAccount, useActions, useSyncStatus } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { useGoBack } from '@/ui/useLeaving';
import { useAttempt, useToast } from '@/ui/Toast';
import { entryFormRules } from './entry-form';
import { entryValues, recordableGoals } from './entry-values';
import { EntryFields } from './EntryFields';

interface EditProps extends RecordProps {
  entry: Entry;
  iep: Iep;
  refused: boolean;
}

function EditEntryForm({ record, entry, iep, refused }: EditProps) {
  const { saveEntry, deleteEntry } = useActions();
  const toast = useToast();
  const attempt = useAttempt();
  const studentId = record.student.id;
  const parent = refused ? paths.attention : paths.activity(studentId);
  const goBack = useGoBack(parent);
  const recordable = recordableGoals(record, iep.id);
  const goals = record.goals.filter(
    (goal) => recordable.includes(goal) || (goal.id === entry.goalId && goal.iepId === iep.id),
  );

  const state = useDraftedForm({
    ...entryFormRules(goals),
    blank: () => entryValues({ ...entry, iepId: iep.id }),
    draftKey: `entry:${entry.id}:${studentId}`,
    studentId,
    save: (input) => saveEntry(studentId, entry.id, input),
    onSaved() {
      toast({ message: 'Entry saved' });
      goBack();
    },
  });

  async function remove() {
    await deleteEntry(studentId, entry.id);
    state.discardDraft();
    // A deleted entry never comes back, so Undo records the same thing anew.
    toast({
      message: 'Entry deleted',
      undo: () => saveEntry(studentId, newId(), { ...entry, version: 1 }),
    });
    goBack();
  }

  return (
    <FormScreen
      title={useStudentLabel(record.student)}
      subtitle="Edit entry"
      parent={parent}
      state={state}
      saveLabel="Save entry"
      savesOffline
      actions={
        !refused && (
          <Button
            kind="danger"
            icon="delete"
            label="Delete"
            aria-label="Delete entry"
            onPress={() => attempt(remove())}
          />
        )
      }
    >
      <EntryFields form={state.form} iep={iep} goals={goals} />
    </FormScreen>
  );
}

function EditEntry({ record }: RecordProps) {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const userId = useAccount().id;
  const { state, pendingIds, refused } = useSyncStatus();
  // Held from the start, so that the form stays put while it is being saved or deleted.
  const [refusedEntry] = useState(() => refused.find(({ entry }) => entry.id === entryId)?.entry);
  const [entry] = useState(() => refusedEntry ?? record.entries.find(({ id }) => id === entryId));
  const [isOutOfReach] = useState(state !== 'online' && !pendingIds.has(entryId) && !refusedEntry);
  const iep = activeIep(record);
  if (!entry)
    return (
      <DeadEnd
        parent={paths.activity(record.student.id)}
        title="Entry not found"
        message="This entry has been deleted."
      />
    );
  if (!iep || !(refusedEntry ?? canChangeEntry(record, entry, userId))) {
    return <DeadEnd title="Read-only" message="You can change only your own entries, on an active IEP." />;
  }
  if (isOutOfReach)
    return (
      <DeadEnd
        title="Needs a connection"
        message="This entry has been sent, so it can be changed only while you are online."
      />
    );
  return <EditEntryForm record={record} entry={entry} iep={iep} refused={refusedEntry !== undefined} />;
}

export const EditEntryScreen = behindPaywall(withRecord(EditEntry));
