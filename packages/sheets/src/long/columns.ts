import { namesOf } from '@iep/domain';
import { spelledAs, wordKey } from '../cells/words';
import { groupBy } from '../grouping';
import { refuse } from '../problems';
import type { TableRow } from '../table';

/** Read only beside a Student key, since people's own sheets use some of these headings for other things. */
const EXPORT_HEADINGS = {
  studentKey: 'Student key',
  iepKey: 'IEP key',
  goalKey: 'Goal key',
  objectiveKey: 'Objective key',
  serviceKey: 'Service key',
  sessionKey: 'Session key',
  missedKey: 'Missed key',
  goalTitle: 'Goal title',
  area: 'Area',
  status: 'Status',
  goalStart: 'Goal start',
  dueDate: 'Due date',
  voidReason: 'Void reason',
  steps: 'Steps',
  intervals: 'Intervals',
  instructionChanges: 'Instruction changes',
  trials: 'Trial by trial',
  service: 'Service',
  schedule: 'Service schedule',
  serviceEnd: 'Service end',
  accommodations: 'Accommodations',
  breaks: 'School breaks',
  // These two are for people. They follow from Trial by trial and from Missed key, which are read instead.
  independent: 'Independent',
  makesUp: 'Makes up',
};

/** Each column's headings. The first is the one that messages and the docs use. */
const HEADINGS = {
  student: 'Student, Student name, Name, Full name, Child, Pupil',
  firstName: 'First name, First, Student first name',
  surname: 'Last name, Last, Surname, Last initial, Student last name',
  externalId: 'District ID, Student ID, Student number, External ID',
  grade: 'Grade, Grade level',
  school: 'School',
  iepStart: 'IEP start, IEP start date, Start date',
  iepEnd: 'IEP end, IEP end date, End date',
  goal: 'Goal, Goal text, IEP goal, Annual goal',
  objective: 'Objective, Objective text, Benchmark',
  measure: 'Measure, Measurement, Measurement type, Measure type',
  unit: 'Unit, Units',
  direction: 'Direction',
  baseline: 'Baseline',
  target: 'Target',
  mastery: 'Mastery, Mastery rule, Mastery criteria, Mastery criterion',
  mostHelp: 'Most help, Most help allowed, Help allowed, Allowed help',
  date: 'Date, Session date, Entry date',
  score: 'Score, Scores, Result, Value, Correct',
  attempts: 'Attempts, Out of, Trials',
  observedMinutes: 'Observed minutes, Minutes observed, Observation minutes',
  promptLevel: 'Prompt level, Prompting level, Level of prompting, Level of help, Help given',
  minutes: 'Minutes, SDI minutes, Service minutes, Mins, Min',
  missedMinutes: 'Missed minutes, Minutes missed',
  note: 'Note, Notes, Comment, Comments',
  recordedBy: 'Recorded by, Provider, Staff',
  ...EXPORT_HEADINGS,
};
export type Column = keyof typeof HEADINGS;

const columnSpelled = spelledAs(HEADINGS);

/** Form builders and people add hints, as in "Date (MM/DD/YYYY)". One that changes the unit is no hint. */
const columnOf = (heading: string) =>
  columnSpelled(heading.replace(/\((?:[mdy/.-]+|optional|required|mins?)\)$/i, ''));

export const headingOf = (column: Column): string => HEADINGS[column].split(',')[0] ?? column;

export function scoreHeadings(cells: string[]): number {
  const columns = new Set(cells.map(columnOf).filter(Boolean));
  return columns.has('student') || columns.has('firstName') ? columns.size : 0;
}

export interface Header extends TableRow {
  positions: Partial<Record<Column, number>>;
}

const MOST_TITLE_ROWS = 50;

const widthOf = ({ cells }: TableRow) => cells.filter(Boolean).length;

export function findHeader(rows: TableRow[]): Header {
  const scores = rows.slice(0, MOST_TITLE_ROWS).map(({ cells }) => scoreHeadings(cells));
  const best = Math.max(0, ...scores);
  const titles = rows.slice(0, scores.indexOf(best));
  const row = rows[titles.length];
  // A lone "student" under rows as wide as its own is a value, as in a roster's Role column.
  const isValue =
    best === 1 && row && widthOf(row) > 1 && titles.some((title) => widthOf(title) >= widthOf(row));
  if (!row || best === 0 || isValue) {
    refuse(null, 'No column is headed “Student”. Give the sheet a row of headings, and save it as CSV.');
  }

  const found = groupBy(row.cells.entries(), ([, heading]) => columnOf(heading));
  const positions: Header['positions'] = {};
  for (const column of namesOf(HEADINGS)) {
    if (column in EXPORT_HEADINGS && !found.has('studentKey')) continue;
    const candidates = found.get(column) ?? [];
    // "Student" outranks a "Name" beside it, which may be the teacher's.
    const exact = candidates.filter(([, heading]) => wordKey(heading) === wordKey(headingOf(column)));
    const [first, second] = exact.length > 0 ? exact : candidates;
    if (first && second) {
      const cell = { row: row.number, column: `column ${second[0] + 1}`, text: second[1] };
      refuse(
        cell,
        `Column ${first[0] + 1} is already the ${headingOf(column)} column. Rename or remove one.`,
      );
    }
    if (first) positions[column] = first[0];
  }
  return { ...row, positions };
}
