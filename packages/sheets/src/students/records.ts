import { compareEntries, iepRange, isWithin, type Iep, type StudentRecord } from '@iep/domain';
import { wordKey } from '../cells/words';
import { withFullWording, withGoals } from '../goals/goal-names';
import { goalsAndEntriesOf } from '../goals/goals';
import type { SheetStudent } from '../interpretation';
import { hasUnread, isEntry, type Line } from '../lines/lines';
import { withParts } from '../lines/parts';
import { withoutRepeats } from '../lines/repeats';
import { agreed, TWO_STUDENTS_FIX } from '../lines/stated';
import type { Reading } from '../reading';
import { gradeOf } from './grades';
import { iepsOf, type IepLines } from './ieps';
import { servicePlanOf } from './services';
import type { StudentLines } from './students';
import { shortenNameIn } from './surnames';

/** Nothing of a student's can be placed without these. */
const PLAN = [
  'iepStart',
  'iepEnd',
  'service',
  'schedule',
  'serviceEnd',
  'accommodations',
  'breaks',
] satisfies Line['unread'];

function yearOf({ lines, ...dates }: IepLines, isLatest: boolean, student: StudentLines, reading: Reading) {
  const iep: Iep = {
    id: reading.newId(),
    ...dates,
    status: isLatest ? 'active' : 'archived',
    archivedAt: isLatest ? null : reading.now,
  };
  const outside = lines.find(
    (line) => line.date && isEntry(line) && !isWithin(line.date.value, iepRange(iep)),
  );
  if (outside) reading.findings.notice(outside.cell('date'), 'This date is outside the IEP’s dates.');
  const { tiesOf, ...plan } = servicePlanOf(lines, iep.id, reading.newId);
  return { iep, ...plan, ...goalsAndEntriesOf(lines, iep, { ...reading, student, tiesOf }) };
}

export function recordOf(
  student: StudentLines,
  reading: Reading,
): (SheetStudent & { record: StudentRecord }) | undefined {
  const {
    key,
    name: { value: name },
    externalId,
  } = student;
  if (student.lines.some((line) => hasUnread(line, PLAN))) return undefined;
  const written = withFullWording(withParts(withGoals(student.lines, name, reading.findings)));
  const lines = withoutRepeats(written, reading.findings.askAbout('workbook'));
  const ieps = iepsOf(lines, reading.today);
  const schools = ieps.map((iep) =>
    agreed(
      iep.lines.map((line) => line.school),
      TWO_STUDENTS_FIX,
      wordKey,
    ),
  );
  const grade = gradeOf(ieps);
  const years = ieps.map((iep) => yearOf(iep, iep === ieps.at(-1), student, reading));
  const record: StudentRecord = {
    student: {
      id: reading.newId(),
      firstName: name.firstName,
      lastInitial: name.lastInitial,
      grade,
      school: schools.filter(Boolean).at(-1)?.value ?? null,
      externalId,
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
  shortenNameIn(record, name);
  return {
    key,
    writtenName: name.written,
    proposed: Object.fromEntries(years.flatMap(({ proposed }) => proposed)),
    record,
  };
}
