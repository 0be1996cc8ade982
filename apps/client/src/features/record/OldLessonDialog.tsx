import {
  formatDate,
  hasTallyData,
  isCalendarDate,
  studentName,
  type Attendee,
  type Lesson,
  type StudentRecord,
} from '@iep/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { subjectOf } from '@/parts/entry-labels';
import { useScores } from '@/parts/lesson/editing';
import { runningScore } from '@/parts/lesson/ScoreSummary';
import type { LessonState } from '@/parts/lesson/useLesson';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface OldLessonDialogProps {
  state: LessonState;
  recordOf: (attendee: Attendee) => StudentRecord | undefined;
  /** Whether the screen was opened for a goal or a make-up that the kept lesson is not about. */
  isForAnother?: boolean;
}

function Scores({
  lesson,
  attendee,
  record,
}: {
  lesson: Lesson;
  attendee: Attendee;
  record?: StudentRecord;
}) {
  const who = record && lesson.attendees.length > 1 && studentName(record.student);
  return useScores(lesson.sessionId, attendee)
    .tallies.filter(hasTallyData)
    .map((tally) => {
      const goal = record?.goals.find(({ id }) => id === tally.goalId);
      return (
        <Text key={tally.key}>
          {joinDetails(who, subjectOf(tally, goal), runningScore(tally, goal?.unit ?? null))}
        </Text>
      );
    });
}

/** Asks before new taps are added to a lesson from another day, or for something else than was asked. */
export function OldLessonDialog({
  state: { lesson, editor, isRestored },
  recordOf,
  isForAnother,
}: OldLessonDialogProps) {
  const today = useToday();
  const [wasForAnother] = useState(isRestored && isForAnother);
  const [answeredOn, setAnsweredOn] = useState<string>();
  const inFront = useIsFocused();
  const asks = lesson.openedOn !== today || (wasForAnother && isRestored);
  if (!inFront || !asks || answeredOn === today) return null;

  const close = () => setAnsweredOn(today);
  return (
    <Dialog title="You have an unsaved session" onClose={close}>
      <Column gap="xs">
        <Text variant="strong">
          {joinDetails(
            isCalendarDate(lesson.sessionDate) && formatDate(lesson.sessionDate),
            lesson.minutes && `${lesson.minutes} min`,
          )}
        </Text>
        {lesson.attendees.map((attendee) => (
          <Scores key={attendee.studentId} lesson={lesson} attendee={attendee} record={recordOf(attendee)} />
        ))}
      </Column>
      <Button kind="primary" label="Finish that one first" onPress={close} />
      <Button label="Discard it and start a new one" onPress={() => editor.replace(undefined)} />
    </Dialog>
  );
}
