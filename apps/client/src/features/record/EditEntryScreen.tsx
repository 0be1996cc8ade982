import {
  activeIep,
  afterTyping,
  canChangeEntry,
  countOf,
  lessonOf,
  totalMinutes,
  type Entry,
  type Iep,
  type Lesson,
} from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAccount, useActions, useSyncStatus } from '@/data';
import { DeadEnd } from '@/parts/DeadEnd';
import { useLessonStore } from '@/parts/lesson/kept-lessons';
import { useLesson } from '@/parts/lesson/useLesson';
import { useLessonSave } from '@/parts/lesson/useLessonSave';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { DeleteEntryButton } from './DeleteEntryButton';
import { LessonScreen } from './LessonScreen';
import { settingOf } from './setting';
import { StudentFields } from './StudentFields';

interface EditProps extends RecordProps {
  entry: Entry;
  session: [Entry, ...Entry[]];
  iep: Iep;
  refused: boolean;
}

/** Entries saved together are edited together, so that their date, service and minutes stay one session's. */
function EditSession({ record, entry, session, iep, refused }: EditProps) {
  const { changeEntries } = useActions();
  const userId = useAccount().id;
  const toast = useToast();
  const name = useStudentLabel(record.student);
  const studentId = record.student.id;
  const parent = refused ? paths.attention : paths.activity(studentId);
  const goBack = useGoBack(parent);

  /** A refused entry may be moving to another IEP or student, where its own references mean nothing. */
  function placed(each: Entry): Entry {
    const accommodationIds = each.accommodationIds.filter((id) =>
      record.accommodations.some((listed) => listed.id === id && listed.iepId === iep.id),
    );
    return { ...each, accommodationIds, iepId: iep.id };
  }
  const [first, ...rest] = session;
  const lockedMinutes = totalMinutes(
    record.entries.filter(
      ({ sessionId, voidReason }) => sessionId === entry.sessionId && voidReason !== null,
    ),
  );
  function blank(day: string): Lesson {
    const saved = lessonOf(studentId, [placed(first), ...rest.map(placed)], day);
    if (
      record.services.some(({ id, iepId }) => id === first.serviceId && iepId === iep.id) ||
      !first.serviceId
    )
      return saved;
    return afterTyping(saved, { studentId }, { serviceId: undefined, makesUpId: null });
  }
  const contentOf = ({ sessionDate, minutes, attendees }: Lesson) =>
    JSON.stringify([sessionDate, minutes, attendees.map(({ shown, ...attendee }) => attendee)]);
  const state = useLesson({
    store: useLessonStore(`entry:${first.id}:${studentId}`),
    blank,
    isWorthKeeping: (kept) => contentOf(kept) !== contentOf(blank(kept.openedOn)),
  });
  const saving = useLessonSave(state, {
    emptyMessage: 'Enter a score, minutes or a note.',
    settingOf: (attendee, lesson) => settingOf(record, attendee, lesson, userId),
    async save(entries, { edits, sessionDate, attendees }) {
      if (
        lockedMinutes > 0 &&
        (sessionDate !== first.sessionDate || attendees.some(({ missedReason }) => missedReason))
      )
        throw new Error(
          'The date and attendance can’t change while a score of this session is voided. Ask the case manager to count it again first.',
        );
      // Only what this draft began with: another device may have added to the session since.
      const removed = edits.filter((id) => !entries.some(({ entryId }) => entryId === id));
      return changeEntries([...entries, ...removed.map((id) => ({ studentId, entryId: id, input: null }))]);
    },
    onSaved() {
      toast({ message: 'Entry saved' });
      goBack();
    },
  });
  const { lesson, editor, isRestored } = state;
  const discard = () => editor.replace(undefined);
  function leave() {
    discard();
    goBack();
  }

  return (
    <LessonScreen
      isEdit
      title={name}
      subtitle={session.length > 1 ? 'Edit session' : 'Edit entry'}
      parent={parent}
      state={state}
      saving={saving}
      saveLabel="Save entry"
      actions={
        !refused && <DeleteEntryButton record={record} entry={entry} session={session} onDone={leave} />
      }
    >
      {lockedMinutes > 0 && (
        <Notice
          tone="caution"
          message={`This session has ${countOf(lockedMinutes, 'more minute')} on a voided entry. They still count, and can’t be changed or deleted here.`}
        />
      )}
      {isRestored && (
        <Notice tone="accent" message="This is the draft you had not saved yet.">
          <Button kind="plain" label="Discard draft" onPress={discard} />
        </Notice>
      )}
      {lesson.attendees.map((attendee) => (
        <StudentFields key={attendee.studentId} lesson={lesson} attendee={attendee} record={record} />
      ))}
    </LessonScreen>
  );
}

function EditEntry({ record }: RecordProps) {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const userId = useAccount().id;
  const { state, pendingIds, refused } = useSyncStatus();
  // Held from the start, so that the form stays put while it is being saved or deleted.
  const [refusedEntry] = useState(() => refused.find(({ entry }) => entry.id === entryId)?.entry);
  const [entry] = useState(() => refusedEntry ?? record.entries.find(({ id }) => id === entryId));
  const [[first, ...rest]] = useState(() =>
    refusedEntry
      ? [refusedEntry]
      : record.entries.filter(
          (each) => each.sessionId === entry?.sessionId && canChangeEntry(record, each, userId),
        ),
  );
  const [isOutOfReach] = useState(state !== 'online' && !pendingIds.has(entryId) && !refusedEntry);
  const iep = activeIep(record);
  if (!entry) {
    return (
      <DeadEnd
        parent={paths.activity(record.student.id)}
        title="Entry not found"
        message="This entry has been deleted."
      />
    );
  }
  if (!iep || !first || !(refusedEntry ?? canChangeEntry(record, entry, userId))) {
    return <DeadEnd title="Read-only" message="You can change only your own entries, on an active IEP." />;
  }
  if (isOutOfReach) {
    return (
      <DeadEnd
        title="Needs a connection"
        message="This entry has been sent, so it can be changed only while you are online."
      />
    );
  }
  return (
    <EditSession
      record={record}
      entry={entry}
      session={[first, ...rest]}
      iep={iep}
      refused={refusedEntry !== undefined}
    />
  );
}

export const EditEntryScreen = behindPaywall(withRecord(EditEntry));
