import {
  canRecord,
  currentIep,
  formatDate,
  formatRecentDate,
  studentName,
  type CalendarDate,
  type StudentRecord,
} from '@iep/domain';
import { memo } from 'react';
import { awaitsGoal } from '@/parts/first-steps';
import { paths } from '@/parts/paths';
import { Avatar, gradeOf, initialsOf, joinDetails, useStudentLabel } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { themedStyles } from '@/ui/styles';
import { Cell } from '@/ui/table';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { StandingBadges } from './StandingBadges';

export const CASELOAD_COLUMNS = {
  student: { caption: 'Student', size: { flex: 4 } },
  goals: { caption: 'Goals', size: { flex: 4 } },
  lastEntry: { caption: 'Last entry', size: { width: 112 } },
  iepEnds: { caption: 'IEP ends', size: { width: 112 } },
  record: { caption: '', size: { width: 100 } },
};

const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const StudentRow = memo(function StudentRow({
  record,
  today,
  amongArchived,
  isNext,
}: {
  record: StudentRecord;
  today: CalendarDate;
  amongArchived: boolean;
  /** Whether a new user's next step is with this student. */
  isNext: boolean;
}) {
  const styles = useStyles();
  const { twoPanes: asTable, wide } = useLayout();
  const { student, entries } = record;
  const name = useStudentLabel(student);
  const lastDate = entries.at(-1)?.sessionDate;
  const lastEntry = lastDate && formatRecentDate(lastDate, today);
  const iep = currentIep(record);
  const action = awaitsGoal(record)
    ? { label: 'Add goal', href: paths.newGoal(student.id) }
    : { label: 'Record', href: paths.record(student.id) };
  const badges =
    amongArchived && canRecord(record) ? (
      <Row>
        <Badge icon="archive" tone="neutral" label="Earlier IEP archived" />
      </Row>
    ) : (
      <StandingBadges record={record} today={today} brief={!wide} />
    );
  const identity = (detail: string) => (
    <Row gap="md" grow={!asTable}>
      <Avatar initials={initialsOf(studentName(student))} />
      <Column grow gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
        {!asTable && <Column style={{ marginTop: space.xs }}>{badges}</Column>}
      </Column>
    </Row>
  );
  return (
    <Row gap="none">
      <Tap href={paths.student(student.id)} style={[styles.link, asTable && styles.tableLink]}>
        {asTable ? (
          <>
            <Cell column={CASELOAD_COLUMNS.student}>
              {identity(joinDetails(gradeOf(student), student.school))}
            </Cell>
            <Cell column={CASELOAD_COLUMNS.goals}>{badges}</Cell>
            <Cell column={CASELOAD_COLUMNS.lastEntry}>{lastEntry ? capitalized(lastEntry) : 'None yet'}</Cell>
            <Cell column={CASELOAD_COLUMNS.iepEnds}>{iep && formatDate(iep.endDate)}</Cell>
            <Cell column={CASELOAD_COLUMNS.record} />
          </>
        ) : (
          identity(joinDetails(gradeOf(student), lastEntry ? `last entry ${lastEntry}` : 'no entries yet'))
        )}
      </Tap>
      <Column style={asTable ? styles.tableAction : styles.action}>
        {canRecord(record) && (
          <Button
            {...action}
            kind={isNext ? 'primary' : 'soft'}
            aria-label={`${action.label} for ${name}`}
            style={styles.record}
          />
        )}
      </Column>
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingRight: space.sm,
    outlineOffset: -2,
  },
  tableLink: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingRight: space.lg,
    backgroundColor: colors.surface,
  },
  action: { marginRight: space.md },
  // Over the link's last cell, since one link may not hold another.
  tableAction: { ...CASELOAD_COLUMNS.record.size, position: 'absolute', right: space.lg },
  record: { paddingHorizontal: space.md },
}));
