import {
  distinguishingLabel,
  gradeLabel,
  remembered,
  searchKey,
  studentName,
  type Student,
  type StudentRecord,
} from '@iep/domain';
import { View } from 'react-native';
import { useFromRecords } from '@/data';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';

const nameKey = remembered((student: Student) => searchKey(studentName(student)));

/** Indexed once, so that labeling a long list does not compare every pair of students. */
const namesakesIn = remembered((records: StudentRecord[]) => {
  const byName = new Map<string, Student[]>();
  for (const { student } of records)
    byName.set(nameKey(student), [...(byName.get(nameKey(student)) ?? []), student]);
  return byName;
});

/** "Sam K.", or "Sam K. (Grade 3)" when the caseload has another Sam K. */
export function studentLabel(student: Student, records: StudentRecord[]): string {
  const distinction = distinguishingLabel(student, namesakesIn(records).get(nameKey(student)) ?? []);
  return studentName(student) + (distinction ? ` (${distinction})` : '');
}

export const useStudentLabel = (student: Student): string =>
  useFromRecords((records) => studentLabel(student, records));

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
