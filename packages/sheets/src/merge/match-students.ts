import { GRADES, groupBy, searchKey, studentName, type Student, type StudentRecord } from '@iep/domain';
import { areTelling, contentKey, wordingKey } from './likeness';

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

/** Many children have one or two of the same stock goals. */
const FEWEST_TELLING_GOALS = 3;
const ROW_NUMBER = /^\d{1,3}$/;

const differ = (one: string | null, other: string | null) =>
  Boolean(one && other && wordingKey(one) !== wordingKey(other));

function yearsApart({ grade: one }: Student, { grade: other }: Student): number {
  if (!one || !other || one === other) return 0;
  return [one, other].includes('UG') ? Infinity : Math.abs(GRADES.indexOf(one) - GRADES.indexOf(other));
}

const disagree = (a: Student, b: Student) =>
  (['firstName', 'lastInitial', 'school'] as const).some((field) => differ(a[field], b[field])) ||
  yearsApart(a, b) > 1;

/** The goals' wordings, and each entry's score by its goal's wording and its content. */
function factsOf({ goals, entries }: StudentRecord) {
  const wordings = new Map(goals.map(({ id, text }) => [id, wordingKey(text)]));
  return {
    goals: new Set(wordings.values()),
    scores: new Map(
      entries.map((entry) => [`${wordings.get(entry.goalId ?? '')}|${contentKey(entry)}`, entry.value]),
    ),
  };
}

function holdSameData(found: StudentRecord, stored: StudentRecord): boolean {
  const [facts, known] = [factsOf(found), factsOf(stored)];
  const goals = [...facts.goals].filter((goal) => known.goals.has(goal)).length;
  const scores = [...facts.scores].filter(([key]) => known.scores.has(key)).map(([, value]) => value);
  // The same file again. However little it holds, it puts nothing in the wrong record.
  if (goals + scores.length > 0 && goals === facts.goals.size && scores.length === facts.scores.size) {
    if (yearsApart(found.student, stored.student) === 0) return true;
  }
  return facts.scores.size > 0
    ? areTelling(scores) && 2 * scores.length > Math.min(facts.scores.size, known.scores.size)
    : goals >= FEWEST_TELLING_GOALS && 2 * goals > Math.max(facts.goals.size, known.goals.size);
}

/** A column of row numbers can pass for IDs, so one of those needs the very same grade. */
const isProvenById = (found: Student, stored: Student) =>
  found.id === stored.id || !ROW_NUMBER.test(found.externalId ?? '') || yearsApart(found, stored) === 0;

function matchOne(found: StudentRecord, sameId: StudentRecord[], namesakes: StudentRecord[]): StudentMatch {
  const agrees = ({ student }: StudentRecord) => !disagree(student, found.student);
  const unnumbered = namesakes.filter((other) => !idKey(found) || !idKey(other));
  const alike = sameId.some(agrees) ? sameId : [...new Set([...sameId, ...unnumbered])];
  const own = alike.filter(({ role }) => role === 'owner');
  const lists = { candidates: idsOf(own), elsewhere: idsOf(alike.filter(({ role }) => role !== 'owner')) };
  const agreeing = own.filter(agrees);
  const byId = agreeing.filter((one) => sameId.includes(one) && isProvenById(found.student, one.student));
  const [proven, another] = byId.length === 1 ? byId : agreeing.filter((one) => holdSameData(found, one));
  if (proven && !another) return { match: proven.student.id, isCertain: true, ...lists };
  const [likely] = own.length === 1 ? agreeing : [];
  return { match: likely?.student.id ?? null, isCertain: alike.length === 0, ...lists };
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
