import {
  distinguishingLabel,
  gradeLabel,
  searchKey,
  studentName,
  type Student,
  type StudentRecord,
} from '@iep/domain';
import { View } from 'react-native';
import { useCaseload } from '@/data';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';

const namesakesByCaseload = new WeakMap<StudentRecord[], Map<string, Student[]>>();
const nameKey = (student: Student) => searchKey(studentName(student));

/** Indexed once, so that labeling a long list does not compare every pair of students. */
function namesakesOf(student: Student, records: StudentRecord[]): Student[] {
  let byName = namesakesByCaseload.get(records);
  if (!byName) {
    byName = new Map();
    for (const { student: each } of records)
      byName.set(nameKey(each), [...(byName.get(nameKey(each)) ?? []), each]);
    namesakesByCaseload.set(records, byName);
  }
  return byName.get(nameKey(student)) ?? [];
}

/** "Sam K.", or "Sam K. (Grade 3)" when the caseload has another Sam K. */
export function studentLabel(student: Student, records: StudentRecord[]): string {
  const distinction = distinguishingLabel(student, namesakesOf(student, records));
  return studentName(student) + (distinction ? ` (${distinction})` : '');
}

export const useStudentLabel = (student: Student): string => studentLabel(student, useCaseload().records);

export const gradeOf = ({ grade }: Student): string => (grade ? gradeLabel(grade) : 'Grade needs setup');

export const joinDetails = (...details: (string | null | undefined | false)[]): string =>
  details.filter(Boolean).join(' · ');

export function Avatar({ initials }: { initials: string }) {
  const backgroundColor = useColors().accentSoft;
  return (
    <View
      aria-hidden
      style={{
        width: 40,
        height: 40,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Text variant="label" color="accent" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const letters = name.split(' ').map(([first]) => first);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
