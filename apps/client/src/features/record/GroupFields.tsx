import { type Attendee, type StudentRecord } from '@iep/domain';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScores } from '@/parts/lesson/editing';
import { SessionDate } from '@/parts/lesson/SessionDate';
import type { LessonState } from '@/parts/lesson/useLesson';
import { useStudentLabel } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { DiscardButton } from '@/parts/lesson/DiscardButton';
import { GroupCards } from './GroupCards';
import { OutsideIepNotice } from './OutsideIepNotice';
import { StudentFields } from './StudentFields';

interface GroupFieldsProps {
  state: LessonState;
  recordOf: (attendee: Attendee) => StudentRecord | undefined;
}

function StudentHeading({ record, onClose }: { record: StudentRecord; onClose: () => void }) {
  return (
    <Row>
      <Text variant="subtitle" level={2} style={{ flex: 1 }}>
        {useStudentLabel(record.student)}
      </Text>
      <Button kind="soft" icon="back" label="Whole group" onPress={onClose} />
    </Row>
  );
}

const OpenStudent = ({ attendee, ...props }: ComponentProps<typeof StudentFields>) => (
  <StudentFields {...props} attendee={useScores(props.lesson.sessionId, attendee)} />
);

/** A row for each student, or all of one student's fields. */
export function GroupFields({ state, recordOf }: GroupFieldsProps) {
  const { lesson, problem, setProblem } = state;
  const [openId, setOpenId] = useState<string | null>(null);
  // A fault is shown beside its field, which a row may not have.
  if (problem && (problem.studentId ?? null) !== openId) setOpenId(problem.studentId ?? null);
  const seats = lesson.attendees.flatMap((attendee) => {
    const record = recordOf(attendee);
    return record ? { attendee, record } : [];
  });
  const open = seats.find(({ attendee }) => attendee.studentId === openId);
  function close() {
    setProblem(null);
    setOpenId(null);
  }

  return (
    <>
      <GroupCards lesson={lesson} seats={seats} hidden={open !== undefined} onOpen={setOpenId} />
      {open ? (
        <>
          <StudentHeading record={open.record} onClose={close} />
          <OpenStudent lesson={lesson} {...open} />
        </>
      ) : (
        <>
          <View style={styles.date}>
            <SessionDate date={lesson.sessionDate} />
          </View>
          <OutsideIepNotice lesson={lesson} records={seats.map(({ record }) => record)} />
          <DiscardButton state={state} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { maxWidth: 360 } });
