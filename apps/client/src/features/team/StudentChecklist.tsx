import type { Student, StudentRecord } from '@iep/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { gradeOf, useStudentLabel } from '@/parts/student-labels';
import { findStudents } from '@/parts/student-search';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { FieldError } from '@/ui/form/Field';
import { useField, type FieldName } from '@/ui/form/useField';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

function StudentCheckbox({
  student,
  ...box
}: {
  student: Student;
  checked: boolean;
  onChange: (checked: boolean) => void;
}) {
  return <Checkbox label={useStudentLabel(student)} detail={gradeOf(student)} {...box} />;
}

export function StudentChecklist<Values extends FieldValues>({
  records,
  ...name
}: FieldName<Values> & { records: StudentRecord[] }) {
  const { value: chosen, setValue, error } = useField<string[], Values>(name);
  const [chosenAtFirst] = useState(chosen);
  const rank = ({ id }: Student) => (chosenAtFirst.includes(id) ? 0 : 1);
  const students = findStudents(records, '')
    .map(({ student }) => student)
    .sort((a, b) => rank(a) - rank(b));
  const allChosen = students.every(({ id }) => chosen.includes(id));
  return (
    <Card gap="xs">
      <Row>
        <Text variant="heading" level={2} style={{ flex: 1 }}>
          Students ({chosen.length})
        </Text>
        {students.length > 1 && (
          <Button
            kind="plain"
            label={allChosen ? 'Select none' : 'Select all'}
            onPress={() => setValue(allChosen ? [] : students.map(({ id }) => id))}
          />
        )}
      </Row>
      <FieldError message={error} />
      <Column gap="none">
        {students.map((student) => (
          <StudentCheckbox
            key={student.id}
            student={student}
            checked={chosen.includes(student.id)}
            onChange={(checked) =>
              setValue(checked ? [...chosen, student.id] : chosen.filter((id) => id !== student.id))
            }
          />
        ))}
      </Column>
    </Card>
  );
}
