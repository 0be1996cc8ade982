import { searchKey, studentName, type Student, type StudentRecord } from '@iep/domain';
import { groupBy } from '../grouping';
import { contentKey, wordingKey } from './likeness';

export interface StudentMatch {
  /** A student that the user owns. Null is a new student. */
  match: string | null;
  /** False when a person should look. */
  isCertain: boolean;
  /** The user's own students that this could be, the match among them. */
  candidates: string[];
  /** Those that this could be on someone else's team, to whom nothing can be imported. */
  elsewhere: string[];
}

const nameKey = ({ student }: StudentRecord) => searchKey(studentName(student));
const idKey = ({ student }: StudentRecord) => student.externalId?.toLowerCase() ?? null;
const idsOf = (records: StudentRecord[]) => records.map(({ student }) => student.id);

const disagree = (a: Student, b: Student) =>
  (['grade', 'school'] as const).some((field) => {
    const [one, other] = [a[field], b[field]];
    return one !== null && other !== null && wordingKey(one) !== wordingKey(other);
  });

/** Each entry with its goal's wording, or for a list of goals, the goals. */
function factsOf({ goals, entries }: StudentRecord, withEntries: boolean): string[] {
  const wordings = new Map(goals.map(({ id, text }) => [id, wordingKey(text)]));
  return withEntries
    ? entries.map((entry) => `${wordings.get(entry.goalId ?? '')}|${contentKey(entry)}`)
    : [...wordings.values()];
}

function holdSameData(found: StudentRecord, stored: StudentRecord): boolean {
  const withEntries = found.entries.length > 0;
  const [facts, known] = [factsOf(found, withEntries), new Set(factsOf(stored, withEntries))];
  const shared = [...new Set(facts)].filter((fact) => known.has(fact)).length;
  return 2 * shared > Math.min(new Set(facts).size, known.size);
}

function matchOne(found: StudentRecord, sameId: StudentRecord[], namesakes: StudentRecord[]): StudentMatch {
  const alike = sameId.length > 0 ? sameId : namesakes.filter((other) => !idKey(found) || !idKey(other));
  const own = alike.filter(({ role }) => role === 'owner');
  const lists = { candidates: idsOf(own), elsewhere: idsOf(alike.filter(({ role }) => role !== 'owner')) };
  const proven = sameId.length > 0 && own.length === 1 ? own : own.filter((one) => holdSameData(found, one));
  const [only] = proven.length === 1 ? proven : [];
  if (only) {
    // A column of row numbers can pass for IDs.
    const isNamedAlike = searchKey(only.student.firstName) === searchKey(found.student.firstName);
    return { match: only.student.id, isCertain: isNamedAlike, ...lists };
  }
  const [namesake] = own.length === 1 ? own : [];
  const match = namesake && !disagree(namesake.student, found.student) ? namesake.student.id : null;
  return { match, isCertain: alike.length === 0, ...lists };
}

/** Proposes, for each student in a file, who in the caseload they are. */
export function matchStudents(found: StudentRecord[], caseload: StudentRecord[]): StudentMatch[] {
  const [byName, byDistrictId] = [groupBy(caseload, nameKey), groupBy(caseload, idKey)];
  const byOwnId = groupBy(caseload, ({ student }) => student.id);
  byDistrictId.delete(null);
  const matches = found.map((record) =>
    matchOne(
      record,
      byOwnId.get(record.student.id) ?? byDistrictId.get(idKey(record)) ?? [],
      byName.get(nameKey(record)) ?? [],
    ),
  );
  // Two students in a file are two children, so they never share a match.
  const claims = groupBy(matches, ({ match }) => match);
  return matches.map((proposal) => {
    if (proposal.match === null) return proposal;
    const isContested = claims
      .get(proposal.match)
      ?.some((rival) => rival !== proposal && (rival.isCertain || !proposal.isCertain));
    return isContested ? { ...proposal, match: null, isCertain: false } : proposal;
  });
}
