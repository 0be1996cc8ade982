import { canRecord, LARGEST_GROUP } from '@iep/domain';
import { useState, type Ref } from 'react';
import { useCaseload } from '@/data';
import { studentNames } from '@/parts/group-labels';
import { gradeOf, joinDetails, studentLabel } from '@/parts/student-labels';
import { findStudents, StudentSearch } from '@/parts/student-search';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { FieldError } from '@/ui/form/Field';
import { Card, Column, Row } from '@/ui/layout';
import type { TapHandle } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { useToast } from '@/ui/Toast';

const FEW_ENOUGH_TO_SCAN = 6;

interface StudentPickerProps {
  chosen: string[];
  onChange: (studentIds: string[]) => void;
  /** How many are listed before "Show all". Those who are chosen always are. */
  most: number;
  error?: string;
  focusRef?: Ref<TapHandle>;
}

/** The students of one lesson, in the order that they are ticked. */
export function StudentPicker({ chosen, onChange, most, error, focusRef }: StudentPickerProps) {
  const { records } = useCaseload();
  const { wide } = useLayout();
  const toast = useToast();
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  // Ticking must not move a row from under the finger.
  const [chosenAtFirst] = useState(chosen);
  const rank = (id: string) => (chosenAtFirst.includes(id) ? 0 : 1);
  const offered = records.filter(
    (record) => canRecord(record) || [...chosenAtFirst, ...chosen].includes(record.student.id),
  );
  const found = findStudents(offered, query).sort((a, b) => rank(a.student.id) - rank(b.student.id));
  const listed = found.filter(
    ({ student: { id } }, index) => showsAll || index < most || rank(id) === 0 || chosen.includes(id),
  );

  function tick(id: string, checked: boolean) {
    const others = chosen.filter((each) => each !== id);
    if (checked && others.length >= LARGEST_GROUP)
      toast({ message: `A group can have at most ${LARGEST_GROUP} students.`, failed: true });
    else onChange(checked ? [...others, id] : others);
  }

  return (
    <Card ref={focusRef} tabIndex={-1} gap="sm" role="group" aria-label="Students">
      <Column gap="none">
        <Text variant="heading" level={2}>
          Students{chosen.length > 0 && ` (${chosen.length})`}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {studentNames(chosen, records) || `Choose one student, or up to ${LARGEST_GROUP}.`}
        </Text>
      </Column>
      <FieldError message={error} />
      {offered.length > FEW_ENOUGH_TO_SCAN && <StudentSearch query={query} onChange={setQuery} />}
      {found.length === 0 && (
        <Text color="muted" style={{ paddingVertical: space.md }}>
          {offered.length > 0 ? 'No students match.' : 'None of your students has an active IEP.'}
        </Text>
      )}
      <Row wrap gap="none" align="flex-start">
        {listed.map((record) => (
          <Column key={record.student.id} style={{ width: wide ? '50%' : '100%' }}>
            <Checkbox
              label={studentLabel(record.student, records)}
              detail={joinDetails(gradeOf(record.student), !canRecord(record) && 'IEP archived')}
              checked={chosen.includes(record.student.id)}
              onChange={(checked) => tick(record.student.id, checked)}
            />
          </Column>
        ))}
      </Row>
      {listed.length < found.length && (
        <Button kind="plain" label={`Show all ${found.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
