import { compareNeeds, needsOf, type CalendarDate, type Need, type StudentRecord } from '@iep/domain';
import { findStudents } from '@/parts/student-search';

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

export const caseloadNeeds = (records: StudentRecord[], userId: string, today: CalendarDate): StudentNeed[] =>
  findStudents(records, '')
    .flatMap((record) => studentNeeds(record, userId, today))
    .sort((a, b) => compareNeeds(a.need, b.need));

/** The first few of each kind, so that a pile of one kind cannot hide another. */
export const firstOfEachKind = (sorted: StudentNeed[], most: number): StudentNeed[] =>
  sorted.filter(({ need }, index) => sorted[index - most]?.need.kind !== need.kind);
