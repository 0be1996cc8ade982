import { shownTally, type Attendee, type StudentRecord } from '@iep/domain';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScores } from '@/parts/lesson/editing';
import { KeyLegend } from '@/parts/lesson/KeyLegend';
import { SessionDate } from '@/parts/lesson/SessionDate';
import { useActiveRow } from '@/parts/lesson/useActiveRow';
import type { LessonState } from '@/parts/lesson/useLesson';
import { useStudentLabel } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { DiscardButton } from '@/parts/lesson/DiscardButton';
import { GroupRow } from './GroupRow';
import { OutsideIepNotice } from './OutsideIepNotice';
import { StudentFields } from './StudentFields';

/** The height of a row with full-size buttons, and of what the header, footer and a banner take. */
const HEIGHTS = { row: 140, around: 284 };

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
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const [openId, setOpenId] = useState<string | null>(null);
  // A fault is shown beside its field, which a row may not have.
  if (problem && (problem.studentId ?? null) !== openId) setOpenId(problem.studentId ?? null);
  const rows = lesson.attendees.flatMap((attendee) => {
    const record = recordOf(attendee);
    return record ? { attendee, record } : [];
  });
  const open = rows.find(({ attendee }) => attendee.studentId === openId);
  const [activeId, setActiveId] = useActiveRow(
    rows.map(({ attendee }) => attendee.studentId),
    !open,
  );

  if (open) {
    const close = () => {
      setProblem(null);
      setOpenId(null);
    };
    return (
      <>
        <StudentHeading record={open.record} onClose={close} />
        <OpenStudent lesson={lesson} {...open} />
      </>
    );
  }

  const tight = !wide && rows.length * HEIGHTS.row > height - HEIGHTS.around;
  const active = rows.find(({ attendee }) => attendee.studentId === activeId);
  const activeGoal = active?.record.goals.find(({ id }) => id === shownTally(active.attendee)?.goalId);
  return (
    <>
      <Row wrap align="stretch">
        {rows.map(({ attendee, record }) => (
          <GroupRow
            key={attendee.studentId}
            attendee={attendee}
            record={record}
            sessionId={lesson.sessionId}
            sessionDate={lesson.sessionDate}
            tight={tight}
            active={attendee.studentId === activeId}
            onUse={setActiveId}
            onOpen={setOpenId}
          />
        ))}
      </Row>
      <KeyLegend
        goal={activeGoal}
        more={[
          ['↑ ↓', 'Student'],
          ['A', 'Absent'],
          ['G', 'Goal'],
          ['D', 'Details'],
          ['M', '5 minutes'],
          ['T', 'Timer'],
        ]}
      />
      <View style={styles.date}>
        <SessionDate date={lesson.sessionDate} />
      </View>
      <OutsideIepNotice lesson={lesson} records={rows.map(({ record }) => record)} />
      <DiscardButton state={state} />
    </>
  );
}

const styles = StyleSheet.create({ date: { maxWidth: 360 } });
