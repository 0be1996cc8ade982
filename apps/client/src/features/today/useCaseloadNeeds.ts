import {
  compareNeeds,
  needsOf,
  remembered,
  type CalendarDate,
  type Need,
  type StudentRecord,
} from '@iep/domain';
import { useCallback, useMemo } from 'react';
import { useAccount, useCaseload } from '@/data';
import { useSliced } from '@/parts/slices';
import { byName } from '@/parts/student-search';

export interface StudentNeed {
  key: string;
  record: StudentRecord;
  need: Need;
}

export const studentNeeds = remembered(
  (record: StudentRecord, userId: string, today: CalendarDate): StudentNeed[] =>
    needsOf(record, userId, today).map((need, index) => ({
      key: `${record.student.id}/${index}`,
      record,
      need,
    })),
);

/** Null while a large caseload is first gone through, so that Start answers meanwhile. */
export function useCaseloadNeeds(today: CalendarDate): StudentNeed[] | null {
  const userId = useAccount().id;
  const found = useSliced(
    byName(useCaseload().records),
    useCallback((record: StudentRecord) => studentNeeds(record, userId, today), [userId, today]),
  );
  return useMemo(() => found && found.flat().sort((a, b) => compareNeeds(a.need, b.need)), [found]);
}

/** The first few of each kind, so that a pile of one kind cannot hide another. */
export const firstOfEachKind = (sorted: StudentNeed[], most: number): StudentNeed[] =>
  sorted.filter(({ need }, index) => sorted[index - most]?.need.kind !== need.kind);
