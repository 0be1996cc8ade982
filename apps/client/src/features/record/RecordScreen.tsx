import { activeIep, formatOutcome, type Iep } from '@iep/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId, useAccount, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { useGoBack } from '@/ui/useLeaving';
import { useToast } from '@/ui/Toast';
import { entryFormRules } from './entry-form';
import { entryValues, hasData, recordableGoals, suggestedSubject } from './entry-values';
import { EntryFields } from './EntryFields';
import { GoalSoFar } from './GoalSoFar';
import { OldDraftDialog } from './OldDraftDialog';
import { useMinutesTimer } from './useMinutesTimer';
import { useTodayUntilUsed } from './useTodayUntilUsed';

function RecordForm({ record, iep }: RecordProps & { iep: Iep }) {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const { saveEntry, deleteEntry } = useActions();
  const userId = useAccount().id;
  const toast = useToast();
  const studentId = record.student.id;
  const name = useStudentLabel(record.student);
  const goBack = useGoBack(paths.student(studentId));
  const goals = recordableGoals(record, iep.id);
  const inFront = useIsFocused();
  const [entryId] = useState(newId);

  const state = useDraftedForm({
    ...entryFormRules(goals),
    blank: () => entryValues({ iepId: iep.id, ...suggestedSubject(record, iep.id, userId, goalId) }),
    draftKey: `new-entry:${iep.id}`,
    studentId,
    // The app may have been killed between saving the entry and removing its draft.
    isWorthKeeping: (values) =>
      hasData(values) && !record.entries.some(({ sessionId }) => sessionId === values.sessionId),
    save: (input) => saveEntry(studentId, entryId, input),
    onSaved(input) {
      const unit = goals.find(({ id }) => id === input.goalId)?.unit ?? null;
      const outcome = input.value === null ? 'entry' : formatOutcome(input, unit);
      toast({ message: `Saved ${outcome} for ${name}`, undo: () => deleteEntry(studentId, entryId) });
      goBack();
    },
  });
  const { form } = state;
  const timer = useMinutesTimer(iep.id, form);
  useTodayUntilUsed(form);

  return (
    <FormScreen
      title={name}
      subtitle="Record progress"
      parent={paths.student(studentId)}
      state={state}
      saveLabel="Save entry"
      savesOffline
      beforeSave={timer.stop}
      aside={<GoalSoFar record={record} control={form.control} />}
    >
      <EntryFields form={form} iep={iep} goals={goals} timer={timer} />
      {inFront && state.restored && (
        <OldDraftDialog
          draft={state.restored}
          goals={goals}
          askedGoalId={goalId}
          onDiscard={state.discardDraft}
        />
      )}
    </FormScreen>
  );
}

function RecordProgress({ record }: RecordProps) {
  const iep = activeIep(record);
  return iep ? (
    <RecordForm key={iep.id} record={record} iep={iep} />
  ) : (
    <DeadEnd title="Read-only" message="This IEP is archived, so nothing can be recorded on it." />
  );
}

export const RecordScreen = behindPaywall(withRecord(RecordProgress));
