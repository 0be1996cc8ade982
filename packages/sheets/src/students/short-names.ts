import { groupBy } from '@iep/domain';
import type { Findings } from '../findings';
import { quote, rowNumber } from '../problems';
import type { StudentLines } from './students';

const MOST_CANDIDATES = 12;
const SOMEONE_ELSE = 'someone else';

/** Whom each student may be the same as: a short name may be a longer one, and a name with no ID one with an ID. */
function candidatesOf(students: StudentLines[]): Map<StudentLines, StudentLines[]> {
  const byName = groupBy(students, ({ name }) => name.value.key);
  const candidates = new Map<StudentLines, StudentLines[]>();
  for (const long of students) {
    for (const key of long.name.value.shortKeys) {
      for (const short of byName.get(key)?.slice(0, MOST_CANDIDATES) ?? []) {
        if (short.externalId && long.externalId) continue;
        const [unsure, other] = short.externalId ? [long, short] : [short, long];
        const others = candidates.get(unsure) ?? [];
        if (others.length < MOST_CANDIDATES) candidates.set(unsure, [...others, other]);
      }
    }
  }
  return candidates;
}

/** A workbook's list of students says who there is, so a name on another tab that fits just one is that one. */
function isListedAs(unsure: StudentLines, other: StudentLines): boolean {
  const sourcesOf = ({ lines }: StudentLines) => new Set(lines.map(({ source }) => source));
  const [own, others] = [sourcesOf(unsure), sourcesOf(other)];
  const isListed = [...own, ...others].some(({ layout }) => layout === 'roster' || layout === 'goals');
  return isListed && ![...own].some((source) => others.has(source));
}

function sameStudent(unsure: StudentLines, others: StudentLines[], findings: Findings): StudentLines | null {
  const [first = unsure, second] = others;
  const { cell, value } = unsure.name;
  const other = `${quote(first.name.value.written)} in row ${rowNumber(first.name.cell, cell)}`;
  if (!second && isListedAs(unsure, first)) {
    findings.notice(cell, `This was taken to be ${other}.`);
    return first;
  }
  const labels = others.map(({ key, name, externalId }) => [
    key,
    name.value.written + (externalId ? `, ID ${externalId}` : ''),
  ]);
  const answer = findings.askAbout(unsure.key)(cell, {
    topic: 'same student',
    text: `Who is ${quote(value.written)}?`,
    message: `This may be the same student as ${other}. Write the name the same way in both, or write both in full if these are two students.`,
    options: { ...Object.fromEntries(labels), [SOMEONE_ELSE]: 'Another student' },
  });
  return others.find(({ key }) => key === answer) ?? null;
}

/** "Sam K." beside "Sam Kim" may be one child or two, and either guess would put wrong numbers in a report. */
export function withShortNamesJoined(students: StudentLines[], findings: Findings): StudentLines[] {
  const joined = new Map<StudentLines, StudentLines>();
  const leftOut = new Set<StudentLines>();
  const longestFirst = [...candidatesOf(students)].sort(
    ([a], [b]) => b.name.value.key.length - a.name.value.key.length,
  );
  for (const [unsure, candidates] of longestFirst) {
    // A longer name that was joined already has become the other student's.
    const others = [...new Set(candidates.map((candidate) => joined.get(candidate) ?? candidate))];
    const same = findings.attempt(() => sameStudent(unsure, others, findings));
    if (same !== null) leftOut.add(unsure);
    if (!same) continue;
    joined.set(unsure, same);
    same.lines = [...same.lines, ...unsure.lines];
    if (unsure.name.value.shortKeys.includes(same.name.value.key)) same.name = unsure.name;
  }
  return students.filter((student) => !leftOut.has(student));
}
