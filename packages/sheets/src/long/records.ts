import { compareEntries, iepRange, isWithin, type Iep, type StudentRecord } from '@iep/domain';
import { wordKey } from '../cells/words';
import type { Group } from '../grouping';
import { readEach, refuse } from '../problems';
import type { Table } from '../table';
import type { Reading } from './entries';
import { withGoals } from './goal-names';
import { goalsAndEntriesOf } from './goals';
import { gradeOf } from './grades';
import { iepsOf, type IepLines } from './ieps';
import { isEntry, linesOf } from './lines';
import { servicePlanOf } from './services';
import { sheetOf } from './sheet';
import { agreed, TWO_STUDENTS_FIX } from './stated';
import { fullestName, studentsOf, type NamedLine } from './students';

function yearOf({ lines, ...dates }: IepLines, isLatest: boolean, reading: Reading) {
  const iep: Iep = {
    id: reading.newId(),
    ...dates,
    status: isLatest ? 'active' : 'archived',
    archivedAt: isLatest ? null : reading.now,
  };
  const outside = lines.find(
    (line) => line.date && isEntry(line) && !isWithin(line.date.value, iepRange(iep)),
  );
  if (outside)
    reading.notices.push({ cell: outside.cell('date'), message: 'This date is outside the IEP’s dates.' });
  const { tiesOf, ...plan } = servicePlanOf(lines, iep.id, reading.newId);
  return { iep, ...plan, ...goalsAndEntriesOf(lines, iep.id, { ...reading, tiesOf }) };
}

function recordOf(lines: Group<NamedLine>, hasGoalColumn: boolean, reading: Reading): StudentRecord {
  const { firstName, lastInitial } = fullestName(lines).value;
  const ieps = iepsOf(withGoals(lines, hasGoalColumn), reading.today);
  const schools = ieps.map((iep) =>
    agreed(
      iep.lines.map((line) => line.school),
      TWO_STUDENTS_FIX,
      wordKey,
    ),
  );
  const grade = gradeOf(ieps);
  const years = readEach(ieps, (iep) => yearOf(iep, iep === ieps.at(-1), reading));
  return {
    student: {
      id: reading.newId(),
      firstName,
      lastInitial,
      grade,
      school: schools.filter(Boolean).at(-1)?.value ?? null,
      externalId: lines[0].externalId?.value ?? null,
      note: null,
      version: 1,
      createdAt: reading.now,
    },
    role: 'owner',
    invites: [],
    handoverTo: null,
    members: [],
    ieps: years.map(({ iep }) => iep),
    goals: years.flatMap(({ goals }) => goals),
    services: years.flatMap(({ services }) => services),
    accommodations: years.flatMap(({ accommodations }) => accommodations),
    breaks: lines.flatMap((line) => line.breaks?.value ?? []),
    links: [],
    reporting: { periods: [], statusLabels: {} },
    comments: [],
    reviews: [],
    reports: [],
    family: [],
    entries: years.flatMap(({ entries }) => entries).sort(compareEntries),
  };
}

/** Reads the layout with one row an entry. */
export function readLongLayout(table: Table, reading: Reading): StudentRecord[] {
  const sheet = sheetOf(table.rows, reading.notices);
  const students = studentsOf(linesOf(sheet, table.separator));
  if (students.length === 0)
    refuse(null, 'The sheet has headings but no students. Add a row for each entry.');
  return readEach(students, (lines) => recordOf(lines, sheet.has('goal'), reading));
}
