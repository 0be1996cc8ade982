import { MEASURES, shownTally, type Attendee, type Lesson, type StudentRecord } from '@iep/domain';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActiveCard } from '@/parts/lesson/ActiveCard';
import { KeyLegend } from '@/parts/lesson/KeyLegend';
import { useActiveRow } from '@/parts/lesson/useActiveRow';
import { useStudentLabel } from '@/parts/student-labels';
import { Row } from '@/ui/layout';
import { space, useLayout } from '@/ui/theme';
import { GroupRow, type GroupRowProps } from './GroupRow';

/** The height of a row with full-size buttons, and of what the header, footer and a banner take. */
const HEIGHTS = { row: 140, around: 284 };

const GROUP_KEYS: [string, string][] = [
  ['↑ ↓', 'Student'],
  ['A', 'Absent'],
  ['G', 'Goal'],
  ['D', 'Details'],
  ['M', '5 minutes'],
  ['T', 'Timer'],
];

const afterPaint = (work: () => void) => requestAnimationFrame(() => setTimeout(work));

interface Seat {
  attendee: Attendee;
  record: StudentRecord;
}

const shownGoal = ({ attendee, record }: Seat) =>
  record.goals.find(({ id }) => id === shownTally(attendee)?.goalId);

interface GroupCardProps extends Omit<GroupRowProps, 'name' | 'hasPlainButtons' | 'isOneLine'> {
  /** Puts two buttons beside the name, where the goal needs no more. */
  tight: boolean;
  active: boolean;
  onUse: (studentId: string) => void;
}

const GroupCard = memo(function GroupCard({ tight, active, onUse, ...row }: GroupCardProps) {
  const { wide } = useLayout();
  const name = useStudentLabel(row.record.student);
  const [tally, goal] = [shownTally(row.attendee), shownGoal(row)];
  if (!tally) return null;
  const kind = tally.measure && MEASURES[tally.measure].kind;
  const hasPlainButtons = kind === 'frequency' || (kind === 'trials' && !goal?.tracksPrompts);
  const isOneLine = tight && hasPlainButtons;
  const isShort = isOneLine || row.attendee.missedReason !== null || !goal || !kind;
  const activate = () => onUse(row.attendee.studentId);
  return (
    <ActiveCard
      label={name}
      active={active}
      onUse={activate}
      // The score comes first, and the mark around the card a frame later.
      onTap={() => afterPaint(activate)}
      style={[styles.card, wide ? styles.half : styles.whole, isShort && styles.shortCard]}
    >
      <GroupRow {...row} name={name} hasPlainButtons={hasPlainButtons} isOneLine={isOneLine} />
    </ActiveCard>
  );
});

interface GroupCardsProps {
  lesson: Lesson;
  seats: Seat[];
  /** It still remembers whose turn it is at the keyboard. */
  hidden: boolean;
  onOpen: (studentId: string) => void;
}

/** A card for each student, and the keys that record for the active one. */
export function GroupCards({ lesson, seats, hidden, onOpen }: GroupCardsProps) {
  const { wide } = useLayout();
  const { height } = useWindowDimensions();
  const [activeId, setActiveId] = useActiveRow(
    seats.map(({ attendee }) => attendee.studentId),
    !hidden,
  );
  if (hidden) return null;
  const active = seats.find(({ attendee }) => attendee.studentId === activeId);
  return (
    <>
      <Row wrap align="stretch">
        {seats.map((seat) => (
          <GroupCard
            key={seat.attendee.studentId}
            {...seat}
            sessionId={lesson.sessionId}
            sessionDate={lesson.sessionDate}
            tight={!wide && seats.length * HEIGHTS.row > height - HEIGHTS.around}
            active={seat === active}
            onUse={setActiveId}
            onOpen={onOpen}
          />
        ))}
      </Row>
      <KeyLegend goal={active && shownGoal(active)} more={GROUP_KEYS} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: space.sm, paddingHorizontal: space.sm },
  half: { width: '49.4%' },
  whole: { width: '100%' },
  shortCard: { paddingVertical: space.xs, paddingBottom: space.xs },
});
