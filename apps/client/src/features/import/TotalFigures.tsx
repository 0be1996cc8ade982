import { countOf, formatNumber } from '@iep/domain';
import { Figures } from '@/parts/Figures';
import { Text } from '@/ui/Text';
import type { totalsOf } from './totals';

export function TotalFigures({ students, goals, entries, alreadyThere }: ReturnType<typeof totalsOf>) {
  return (
    <>
      <Figures
        figures={{
          Students: formatNumber(students),
          Goals: formatNumber(goals),
          Entries: formatNumber(entries),
        }}
      />
      {alreadyThere > 0 && (
        <Text variant="small" color="muted">
          {`${countOf(alreadyThere, 'entry is', 'entries are')} already there, and not added again.`}
        </Text>
      )}
    </>
  );
}
