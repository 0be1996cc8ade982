import {
  authorName,
  canChangeEntry,
  canVoidEntry,
  countOf,
  formatDate,
  formatHelp,
  formatOutcome,
  type Entry,
  type StudentRecord,
} from '@iep/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/data';
import { subjectOf } from '@/parts/entry-labels';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Cell } from '@/ui/table';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, useColors, useLayout } from '@/ui/theme';

export const ACTIVITY_COLUMNS = {
  date: { caption: 'Date', size: { width: 108 } },
  goal: { caption: 'Goal', size: { flex: 5 } },
  score: { caption: 'Score', size: { flex: 3 } },
  minutes: { caption: 'SDI', size: { width: 68 } },
  author: { caption: 'Recorded by', size: { flex: 2 } },
  edit: { caption: '', size: { width: 20 } },
};

const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.lg,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  outlineOffset: -2,
} as const;

export const EntryRow = memo(function EntryRow({
  record,
  entry,
  pending,
  onVoid,
}: {
  record: StudentRecord;
  entry: Entry;
  pending: boolean;
  onVoid: (entry: Entry) => void;
}) {
  const { twoPanes: asTable } = useLayout();
  const { surface } = useColors();
  const userId = useAccount().id;
  const editable = canChangeEntry(record, entry, userId);
  const voidable = canVoidEntry(record, entry, userId);
  const goal = record.goals.find(({ id }) => id === entry.goalId);
  const [date, subject, author] = [
    formatDate(entry.sessionDate),
    entry.missedReason === null ? subjectOf(entry, goal) : 'Missed session',
    authorName(record, entry),
  ];
  const minutes = entry.sdiMinutes > 0 ? `${entry.sdiMinutes} min` : '';
  const voided = entry.voidReason !== null;
  const scored = entry.value !== null && !voided;
  const outcome = (
    <Text
      variant={scored ? 'strong' : 'body'}
      color={scored ? 'text' : 'muted'}
      style={[{ flexShrink: 1 }, voided && { textDecorationLine: 'line-through' }]}
    >
      {formatOutcome(entry, goal?.unit ?? null)}
    </Text>
  );
  const context = joinDetails(
    scored && formatHelp(entry),
    record.services.find(({ id }) => id === entry.serviceId)?.name,
    entry.missedMinutes > 0 && `${entry.missedMinutes} min missed`,
    entry.makesUpId !== null && 'Make-up',
    entry.accommodationIds.length > 0 && countOf(entry.accommodationIds.length, 'accommodation'),
  );
  const remarks = (
    <>
      {context !== '' && (
        <Text variant="small" color="muted">
          {context}
        </Text>
      )}
      {entry.note !== null && (
        <Text variant="small" color="muted" style={{ fontStyle: 'italic' }}>
          {entry.note}
        </Text>
      )}
      {(pending || voided) && (
        <Row wrap style={{ marginTop: space.xs }}>
          {pending && <Badge icon="pending" tone="caution" label="Pending" />}
          {voided && <Badge icon="close" tone="neutral" label={`Voided: ${entry.voidReason}`} />}
        </Row>
      )}
    </>
  );
  const cells = (
    <>
      {asTable ? (
        <>
          <Cell column={ACTIVITY_COLUMNS.date}>{date}</Cell>
          <Cell column={ACTIVITY_COLUMNS.goal}>
            <Text>{subject}</Text>
            {remarks}
          </Cell>
          <Cell column={ACTIVITY_COLUMNS.score}>{outcome}</Cell>
          <Cell column={ACTIVITY_COLUMNS.minutes}>{minutes}</Cell>
          <Cell column={ACTIVITY_COLUMNS.author}>{author}</Cell>
        </>
      ) : (
        <Column grow gap="none">
          <Row style={{ justifyContent: 'space-between' }}>
            {outcome}
            <Text color="muted">{minutes}</Text>
          </Row>
          <Text variant="small">{subject}</Text>
          <Text variant="small" color="muted">
            {joinDetails(date, author)}
          </Text>
          {remarks}
        </Column>
      )}
      <Cell column={ACTIVITY_COLUMNS.edit}>
        {(editable || voidable) && <Icon name={editable ? 'edit' : 'more'} color="muted" size={18} />}
      </Cell>
    </>
  );
  if (!editable && !voidable) return <View style={ROW}>{cells}</View>;
  return (
    <Tap
      {...(editable
        ? { href: paths.entry(record.student.id, entry.id), accessibilityHint: 'Edit or delete this entry' }
        : { onPress: () => onVoid(entry), accessibilityHint: 'Void this score, or count it again' })}
      style={[ROW, { backgroundColor: surface }]}
    >
      {cells}
    </Tap>
  );
});
