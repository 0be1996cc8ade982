import { remembered, searchKey, studentName, type Student, type StudentRecord } from '@iep/domain';
import { useRef } from 'react';
import { TextBox, type TextBoxHandle } from '@/ui/form/TextBox';
import { Icon } from '@/ui/Icon';
import { EmptyState } from '@/ui/status';
import { useShortcut } from '@/ui/useShortcut';

const alphabet = new Intl.Collator('en-US');

const searchTextOf = remembered((student: Student) =>
  searchKey([studentName(student), student.school, student.externalId].join(' ')),
);

export const byName = remembered((records: StudentRecord[]) =>
  [...records].sort(
    (a, b) =>
      alphabet.compare(studentName(a.student), studentName(b.student)) ||
      alphabet.compare(a.student.createdAt, b.student.createdAt),
  ),
);

/** The students that match every word of the query, by name. */
export function findStudents(records: StudentRecord[], query: string): StudentRecord[] {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  return byName(records).filter(({ student }) => words.every((word) => searchTextOf(student).includes(word)));
}

export const NoStudentsMatch = () => (
  <EmptyState
    icon="search"
    title="No students match"
    message="Check the spelling, or search by school or district ID."
  />
);

export function StudentSearch({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  const box = useRef<TextBoxHandle>(null);
  useShortcut('/', () => box.current?.focus());
  return (
    <TextBox
      ref={box}
      aria-label="Search students"
      placeholder="Search students"
      inputMode="search"
      autoCorrect={false}
      before={<Icon name="search" color="muted" />}
      value={query}
      onChangeText={onChange}
    />
  );
}
