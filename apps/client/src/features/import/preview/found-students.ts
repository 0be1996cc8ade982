import { searchKey, type StudentRecord } from '@iep/domain';
import type { FoundRecord, Interpretation, SheetStudent } from '@iep/sheets';
import type { ImportPlan } from '@iep/sheets/merge';
import { newId } from '@/data';
import type { Readers } from '../source/source';

export const NEW_STUDENT = 'new';

/** A longer list of bare names is a school's or a district's, and not anyone's caseload. */
const LARGEST_CASELOAD = 100;

/** A student in the file. */
export interface FoundStudent extends SheetStudent {
  record: FoundRecord;
  /** Whom on the caseload it could be. */
  candidates: string[];
  /** Whether it could be a student whom someone else manages. */
  mayBeElsewhere: boolean;
  /** A student's id or `NEW_STUDENT`, or null when the user must say. */
  proposedMatch: string | null;
  startsSelected: boolean;
  searchText: string;
  planFor: (match: string, addsSameDay: boolean) => ImportPlan;
}

export function foundStudentsOf(
  reading: Interpretation,
  caseload: StudentRecord[],
  readers: Readers,
): FoundStudent[] {
  const matches = readers.matchStudents(reading.records, caseload);
  const isBare = ({ goals, entries }: StudentRecord) => goals.length === 0 && entries.length === 0;
  const isLongRoster = reading.records.filter(isBare).length > LARGEST_CASELOAD;
  const existing = new Map(caseload.map((record) => [record.student.id, record]));

  return reading.records.flatMap((record, index) => {
    const [written, proposal] = [reading.students[index], matches[index]];
    if (!written || !proposal) return [];
    const { school, externalId } = record.student;
    // Planned on demand and once, so that ticking one of many students does not plan all the rest again.
    let planned: { match: string; addsSameDay: boolean; plan: ImportPlan } | undefined;
    return {
      ...written,
      record,
      candidates: proposal.candidates,
      mayBeElsewhere: proposal.elsewhere.length > 0,
      proposedMatch: proposal.isCertain ? (proposal.match ?? NEW_STUDENT) : null,
      startsSelected: !(isLongRoster && isBare(record)),
      searchText: searchKey([written.writtenName, school, externalId].join(' ')),
      planFor(match: string, addsSameDay: boolean) {
        if (planned?.match !== match || planned.addsSameDay !== addsSameDay) {
          const plan = readers.planImport(record, existing.get(match) ?? null, newId, { addsSameDay });
          planned = { match, addsSameDay, plan };
        }
        return planned.plan;
      },
    };
  });
}

export function searchFoundStudents(foundStudents: FoundStudent[], query: string): FoundStudent[] {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  return foundStudents.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
