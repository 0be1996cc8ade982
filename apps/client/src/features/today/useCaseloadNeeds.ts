import { compareNeeds, needsOf, type CalendarDate, type Need, type StudentRecord } from '@iep/domain';
import { useEffect, useState } from 'react';
import { useAccount, useCaseload } from '@/data';
import { findStudents } from '@/parts/student-search';

const SLICE_MILLISECONDS = 12;

export interface StudentNeed {
  key: string;
  record: StudentRecord;
  need: Need;
}

/** A record is replaced whenever it changes, so a save works out one student's needs and not everyone's. */
const known = new WeakMap<StudentRecord, { today: CalendarDate; needs: StudentNeed[] }>();

function studentNeeds(record: StudentRecord, userId: string, today: CalendarDate): StudentNeed[] {
  const cached = known.get(record);
  if (cached?.today === today) return cached.needs;
  const needs = needsOf(record, userId, today).map((need, index) => ({
    key: `${record.student.id}/${index}`,
    record,
    need,
  }));
  known.set(record, { today, needs });
  return needs;
}

/** Null at first. A large caseload is gone through in slices, so that Start answers meanwhile. */
export function useCaseloadNeeds(today: CalendarDate): StudentNeed[] | null {
  const { records } = useCaseload();
  const userId = useAccount().id;
  const [needs, setNeeds] = useState<StudentNeed[] | null>(null);
  useEffect(() => {
    const waiting = findStudents(records, '');
    const found: StudentNeed[] = [];
    let timeout = setTimeout(workOneSlice);
    function workOneSlice() {
      const until = performance.now() + SLICE_MILLISECONDS;
      for (let record = waiting.shift(); record; record = waiting.shift()) {
        found.push(...studentNeeds(record, userId, today));
        if (performance.now() < until) continue;
        timeout = setTimeout(workOneSlice);
        return;
      }
      setNeeds(found.sort((a, b) => compareNeeds(a.need, b.need)));
    }
    return () => clearTimeout(timeout);
  }, [records, userId, today]);
  return needs;
}

/** The first few of each kind, so that a pile of one kind cannot hide another. */
export const firstOfEachKind = (sorted: StudentNeed[], most: number): StudentNeed[] =>
  sorted.filter(({ need }, index) => sorted[index - most]?.need.kind !== need.kind);
