import {
  canChangeEntry,
  countOf,
  inputOf,
  NO_SCORE,
  totalMinutes,
  type Entry,
  type StudentRecord,
} from '@iep/domain';
import { useState } from 'react';
import { newId, useAccount, useActions } from '@/data';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { useAttempt, useToast } from '@/ui/Toast';

interface DeleteEntryButtonProps {
  record: StudentRecord;
  /** The one that was opened, and all of its session. */
  entry: Entry;
  session: Entry[];
  onDone: () => void;
}

/** Removing a score leaves the session's minutes whole, unless the whole session is deleted. */
export function DeleteEntryButton({ record, entry, session, onDone }: DeleteEntryButtonProps) {
  const { changeEntries } = useActions();
  const toast = useToast();
  const userId = useAccount().id;
  const studentId = record.student.id;
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const minutes = totalMinutes(session);
  const makeUps = record.entries.filter(({ makesUpId }) => makesUpId === entry.id);
  const canUndo = makeUps.every((each) => canChangeEntry(record, each, userId));

  async function apply(message: string, changes: [Entry, Entry | null][]) {
    setAsking(false);
    const write = (saved: Entry) => ({ studentId, entryId: saved.id, input: inputOf(saved) });
    await changeEntries(
      changes.map(([{ id }, after]) => (after ? write(after) : { studentId, entryId: id, input: null })),
    );
    // A deleted entry never comes back, so Undo records the same thing anew.
    const restored = changes.map(([before, after]) =>
      after ? { ...before, version: after.version + 1 } : { ...before, id: newId(), version: 1 },
    );
    const reattached = makeUps.map((each) => ({
      ...each,
      makesUpId: restored[0]?.id ?? null,
      version: each.version + 1,
    }));
    toast({
      message,
      undo: canUndo ? () => changeEntries([...restored, ...reattached].map(write)) : undefined,
    });
    onDone();
  }
  const deleteSession = () =>
    attempt(
      apply(
        session.length > 1 ? 'Session deleted' : 'Entry deleted',
        session.map((each) => [each, null]),
      ),
    );
  const holdsMore = entry.sdiMinutes > 0 || entry.accommodationIds.length > 0 || entry.note !== null;
  const removeScore = () =>
    attempt(
      apply('Score removed', [
        [entry, holdsMore ? { ...entry, ...NO_SCORE, version: entry.version + 1 } : null],
      ]),
    );

  const hasChoice = !canUndo || session.length > 1 || (entry.value !== null && holdsMore);
  return (
    <>
      <Button
        kind="danger"
        icon="delete"
        iconOnly
        label="Delete entry"
        onPress={hasChoice ? () => setAsking(true) : deleteSession}
      />
      {isAsking && (
        <Dialog title="Delete what?" onClose={() => setAsking(false)}>
          <Text>
            {canUndo
              ? `This session has ${countOf(session.length, 'entry', 'entries')} and ${countOf(minutes, 'minute')}. If it took place, keep its minutes.`
              : 'Someone else made this session up. Their minutes will count as an ordinary session, and this can’t be undone.'}
          </Text>
          {entry.value !== null && (
            <Button kind="primary" label="Remove only this score" onPress={removeScore} />
          )}
          <Button kind="danger" label="Delete the whole session" onPress={deleteSession} />
        </Dialog>
      )}
    </>
  );
}
