import {
  activeIep,
  blankAttendee,
  blankLesson,
  blankTally,
  countOf,
  formatOutcome,
  hasLessonData,
  sessionSizes,
  suggestedSubject,
  type Attendee,
  type Lesson,
  type LessonEntry,
  type StudentRecord,
} from '@iep/domain';
import type { Href } from 'expo-router';
import { use, useMemo, useRef } from 'react';
import { newId, useAccount, useActions } from '@/data';
import { newLessonKey, useLessonStore } from '@/parts/lesson/kept-lessons';
import { useLesson } from '@/parts/lesson/useLesson';
import { useLessonSave } from '@/parts/lesson/useLessonSave';
import { LessonSavedContext, useOpenLesson } from '@/parts/lock/open-lesson';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { settingOf } from './setting';

interface NewLessonOptions {
  /** The screen's own address, under which the lesson is kept. */
  path: string;
  parent: Href;
  name: string;
  /** Who is meant to be there. */
  records: StudentRecord[];
  /** Finds a student who was tallied and has since left the group. */
  caseload: StudentRecord[];
  askedGoalId?: string;
  /** The entry of a missed session. */
  makesUpId?: string;
  drawsScoresApart?: boolean;
}

/** Deleted entries never come back, so a lesson that is reopened is saved as new ones. */
const withNewIds = (lesson: Lesson): Lesson => ({
  ...lesson,
  sessionId: newId(),
  taps: [],
  attendees: lesson.attendees.map((attendee) => ({
    ...attendee,
    tallies: attendee.tallies.map((tally) => ({ ...tally, entryId: newId() })),
  })),
});

function savedMessage([first, ...others]: LessonEntry[], records: StudentRecord[]): string {
  if (!first || others.length > 0) return countOf(others.length + 1, 'entry', 'entries');
  if (first.input.missedReason !== null) return 'a missed session';
  const goal = records.flatMap(({ goals }) => goals).find(({ id }) => id === first.input.goalId);
  return first.input.value === null ? 'entry' : formatOutcome(first.input, goal?.unit ?? null);
}

export function useNewLesson(options: NewLessonOptions) {
  const { path, parent, name, records, caseload, askedGoalId, makesUpId, drawsScoresApart } = options;
  const { changeEntries } = useActions();
  const userId = useAccount().id;
  const toast = useToast();
  const goBack = useGoBack(parent);
  const store = useLessonStore(newLessonKey(path));
  const recordOf = ({ studentId }: Attendee) => caseload.find(({ student }) => student.id === studentId);

  const sizes = useMemo(() => sessionSizes(records), [records]);
  const starts = useMemo(
    () =>
      records.flatMap((record) => {
        const iep = activeIep(record);
        const missed = record.entries.find(({ id, iepId }) => id === makesUpId && iepId === iep?.id);
        return iep
          ? {
              studentId: record.student.id,
              iepId: iep.id,
              missed,
              subject: suggestedSubject(record, iep.id, userId, { askedGoalId, sizes }),
            }
          : [];
      }),
    [records, userId, askedGoalId, makesUpId, sizes],
  );
  const arrival = ({ studentId, iepId, subject, missed }: (typeof starts)[number]): Attendee => ({
    ...blankAttendee(studentId, iepId, [blankTally(0, newId(), subject)]),
    ...(missed && { serviceId: missed.serviceId, makesUpId: missed.id }),
  });
  const savingSession = useRef<string>(undefined);

  const state = useLesson({
    store,
    drawsScoresApart,
    blank: (today) => blankLesson(newId(), today, starts.map(arrival)),
    resume(kept) {
      // The app may have been killed between saving the entries and removing their draft.
      if (sizes.has(kept.sessionId) && kept.sessionId !== savingSession.current) return undefined;
      const isExpected = ({ studentId, iepId }: Attendee) =>
        starts.some((start) => start.studentId === studentId && start.iepId === iepId);
      const staying = kept.attendees.filter(
        (each) => recordOf(each) && (isExpected(each) || hasLessonData(kept)),
      );
      const joining = starts.filter(({ studentId }) => !staying.some((each) => each.studentId === studentId));
      return { ...kept, attendees: [...staying, ...joining.map(arrival)] };
    },
  });

  useOpenLesson(path, hasLessonData(state.lesson));
  const noteSaved = use(LessonSavedContext);

  const saving = useLessonSave(state, {
    emptyMessage: 'Enter a score, minutes or a note.',
    settingOf(attendee, lesson) {
      const record = recordOf(attendee);
      return record
        ? settingOf(record, attendee, lesson, userId)
        : { goals: [], serviceId: null, usualMinutes: 0 };
    },
    save(entries, lesson) {
      savingSession.current = lesson.sessionId;
      return changeEntries(entries);
    },
    onSaved(entries, lesson) {
      async function reopen() {
        await changeEntries(entries.map((entry) => ({ ...entry, input: null })));
        if (!store.get()) store.set(withNewIds(lesson));
      }
      toast({ message: `Saved ${savedMessage(entries, records)} for ${name}`, undo: reopen });
      noteSaved();
      goBack();
    },
  });
  return { state, saving, recordOf };
}
