import { canEditStudent, countOf, formatDateRange, iepRange, studentName } from '@iep/domain';
import { useCaseload } from '@/data';
import { gradeOf, joinDetails, studentLabel } from '@/parts/student-labels';
import { findStudents } from '@/parts/student-search';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { LabeledSelect } from '@/ui/form/Select';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { addsSomething } from '../totals';
import { NEW_STUDENT, type FoundStudent } from './found-students';
import { FoundGoal } from './FoundGoal';
import type { Selection } from './useSelection';

interface FoundStudentProps {
  foundStudent: FoundStudent;
  selection: Selection;
}

function MatchBadge({ foundStudent, selection }: FoundStudentProps) {
  const { records } = useCaseload();
  const match = selection.matchOf(foundStudent);
  if (!selection.isSelected(foundStudent)) return <Badge tone="neutral" icon="noData" label="Skipped" />;
  if (!match) return <Badge tone="caution" icon="unclear" label="Confirm who this is" />;
  const existing = records.find(({ student }) => student.id === match);
  if (!existing)
    return <Badge tone="accent" icon="add" label={`New, as ${studentName(foundStudent.record.student)}`} />;
  const name = studentLabel(existing.student, records);
  const plan = selection.planOf(foundStudent);
  return plan && addsSomething(plan) ? (
    <Badge tone="good" icon="link" label={`Adds to ${name}`} />
  ) : (
    <Badge tone="neutral" icon="check" label={`Nothing new for ${name}`} />
  );
}

function SameDayChoice({ foundStudent, selection }: FoundStudentProps) {
  const count = selection.isSelected(foundStudent) && selection.planOf(foundStudent)?.sameDay;
  if (!count) return null;
  return (
    <Column style={{ paddingLeft: space.xxl }}>
      <Checkbox
        small
        label={`Also add ${countOf(count, 'entry', 'entries')} for ${foundStudent.writtenName}`}
        detail="A different one is already here for the same goal and day. Both will count."
        checked={selection.addsSameDay(foundStudent)}
        onChange={(checked) => selection.setAddsSameDay(foundStudent, checked)}
      />
    </Column>
  );
}

function FoundStudentDetails({ foundStudent, selection }: FoundStudentProps) {
  const { records } = useCaseload();
  const { record, proposed } = foundStudent;
  const others = findStudents(records, '')
    .filter(canEditStudent)
    .map(({ student }) => ({
      value: student.id,
      label: studentLabel(student, records),
      detail: joinDetails(gradeOf(student), student.school),
    }));
  return (
    <Column style={{ padding: space.lg, paddingTop: 0 }}>
      <LabeledSelect
        label="Import as"
        options={[{ value: NEW_STUDENT, label: 'A new student' }, ...others]}
        value={selection.matchOf(foundStudent) ?? ''}
        onChange={(match) => selection.setMatch(foundStudent, match)}
      />
      {record.ieps.map((iep) => (
        <Column key={iep.id} gap="md">
          <Text variant="small" color="muted">
            {joinDetails(`IEP ${formatDateRange(iepRange(iep))}`, iep.datesAssumed && 'dates assumed')}
          </Text>
          {record.goals
            .filter(({ iepId }) => iepId === iep.id)
            .map((goal) => (
              <FoundGoal
                key={goal.id}
                goal={goal}
                entries={record.entries}
                proposed={proposed[goal.id] ?? []}
              />
            ))}
        </Column>
      ))}
    </Column>
  );
}

export function FoundStudentRow({
  isOpen,
  onToggle,
  ...props
}: FoundStudentProps & { isOpen: boolean; onToggle: () => void }) {
  const { foundStudent, selection } = props;
  const { student, goals, entries } = foundStudent.record;
  return (
    <>
      <Row
        style={{
          paddingLeft: space.lg,
          paddingRight: space.sm,
          paddingTop: space.xs,
          paddingBottom: space.md,
        }}
      >
        <Column grow gap="none">
          <Checkbox
            label={foundStudent.writtenName}
            detail={joinDetails(
              gradeOf(student),
              student.school,
              goals.length > 0 && countOf(goals.length, 'goal'),
              entries.length > 0 && countOf(entries.length, 'entry', 'entries'),
            )}
            checked={selection.isSelected(foundStudent)}
            onChange={(checked) => selection.select([foundStudent], checked)}
          />
          <Row style={{ paddingLeft: space.xxl }}>
            <MatchBadge {...props} />
          </Row>
          <SameDayChoice {...props} />
        </Column>
        <Button
          kind="plain"
          iconOnly
          icon={isOpen ? 'collapse' : 'expand'}
          label={`Details of ${foundStudent.writtenName}`}
          aria-expanded={isOpen}
          onPress={onToggle}
        />
      </Row>
      {isOpen && <FoundStudentDetails {...props} />}
    </>
  );
}
