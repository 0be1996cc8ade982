import { countOf, formatNumber } from '@iep/domain';
import { Figures } from '@/parts/Figures';
import { Text } from '@/ui/Text';
import type { totalsOf } from './totals';

export function TotalFigures(totals: ReturnType<typeof totalsOf>) {
  const { students, existingStudents, goals, entries, alreadyThere } = totals;
  return (
    <>
      <Figures
        figures={{
          Students: formatNumber(students),
          Goals: formatNumber(goals),
          Entries: formatNumber(entries),
        }}
      />
      {existingStudents > 0 && (
        <Text
          variant="small"
          color="muted"
        >{`Includes additions to ${countOf(existingStudents, 'student')} already on your caseload.`}</Text>
      )}
      {alreadyThere > 0 && (
        <Text variant="small" color="muted">
          {`${countOf(alreadyThere, 'entry is', 'entries are')} already there, and not added again.`}
        </Text>
      )}
    </>
  );
}
