import { distinguishingLabel, gradeLabel, studentName, type Student } from '@iep/domain';
import { View } from 'react-native';
import { useCaseload } from '@/data';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';

/** "Sam K.", or "Sam K. (Grade 3)" when the caseload has another Sam K. */
export function useStudentLabel(student: Student): string {
  const { records } = useCaseload();
  const distinction = distinguishingLabel(
    student,
    records.map((record) => record.student),
  );
  return studentName(student) + (distinction ? ` (${distinction})` : '');
}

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
