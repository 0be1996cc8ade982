import { formatDate, formatOutcome, isCalendarDate, type Goal } from '@iep/domain';
import { useState } from 'react';
import { subjectOf } from '@/parts/entry-labels';
import { joinDetails } from '@/parts/student-labels';
import { today } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { toEntryInput, type EntryValues } from './entry-values';

interface OldDraftDialogProps {
  draft: EntryValues;
  goals: Goal[];
  askedGoalId?: string;
  onDiscard: () => void;
}

/** Asks before new taps are added to a draft from another day, or for another goal than the one asked for. */
export function OldDraftDialog({ draft, goals, askedGoalId, onDiscard }: OldDraftDialogProps) {
  const [open, setOpen] = useState(
    draft.openedOn !== today() || (askedGoalId ?? draft.goalId) !== draft.goalId,
  );
  if (!open) return null;
  const goal = goals.find(({ id }) => id === draft.goalId);
  const entry = toEntryInput(draft);
  const close = () => setOpen(false);
  return (
    <Dialog title="You have an unsaved entry" onClose={close}>
      <Text>
        {joinDetails(
          subjectOf(entry, goal),
          isCalendarDate(entry.sessionDate) && formatDate(entry.sessionDate),
          !Number.isNaN(entry.value) && formatOutcome(entry, goal?.unit ?? null),
          entry.sdiMinutes > 0 && `${entry.sdiMinutes} min`,
        )}
      </Text>
      <Button kind="primary" label="Finish that entry first" onPress={close} />
      <Button label="Discard it and start a new one" onPress={onDiscard} />
    </Dialog>
  );
}
