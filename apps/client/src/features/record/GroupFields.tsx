import { shownTally, type Attendee, type StudentRecord } from '@iep/domain';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
        <StudentFields lesson={lesson} {...open} />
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
          <View key={attendee.studentId} style={{ width: wide ? '49.4%' : '100%' }}>
            <GroupRow
              attendee={attendee}
              record={record}
              sessionDate={lesson.sessionDate}
              tight={tight}
              active={attendee.studentId === activeId}
              onUse={setActiveId}
              onOpen={setOpenId}
            />
          </View>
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
      <View style={{ maxWidth: 360 }}>
        <SessionDate date={lesson.sessionDate} />
      </View>
      <OutsideIepNotice lesson={lesson} records={rows.map(({ record }) => record)} />
      <DiscardButton state={state} />
    </>
  );
}
