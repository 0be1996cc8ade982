import { countOf } from '@iep/domain';
import { spelledAs, wordKey } from '../cells/words';
import type { Findings } from '../findings';
import type { Row } from '../interpretation';
import { refuse } from '../problems';
import { cellAt, type Table } from './header';
import type { MeantColumn } from './meanings';

const kindOf = spelledAs({
  role: 'Role, Roles, User role, User type, Person type',
  type: 'Type',
  status: 'Status, Enrollment status, Enroll status, Student status',
  adultId: 'Teacher ID, Teacher number, Staff ID, Employee ID, Parent ID, Guardian ID',
  userId: 'sourcedId, SIS ID',
});

const isStudentRole = (text: string) => /^(?:student|pupil|learner)s?$/.test(wordKey(text));
const hasLeft = (text: string) =>
  /^(?:tobedeleted|deleted|inactive|withdraw|transferred|graduated|exited)/.test(wordKey(text));

/** A roster's rows without its teachers, its parents and the students who have left. */
export function studentRows(table: Table, columns: MeantColumn[], findings: Findings): Row[] {
  const find = (kind: ReturnType<typeof kindOf>) => columns.find(({ heading }) => kindOf(heading) === kind);
  const textIn = (row: Row, column?: MeantColumn) => (column && row.cells[column.position]) ?? '';
  let rows = table.body;
  function keep(isKept: (row: Row) => boolean, others: string): void {
    const kept = rows.filter(isKept);
    if (kept.length < rows.length)
      findings.notice(table.tab.name, `Left out ${countOf(rows.length - kept.length, 'row')} of ${others}.`);
    rows = kept;
  }

  const role = find('role') ?? (find('type')?.samples.some(isStudentRole) ? find('type') : undefined);
  const grade = columns.find(({ meaning }) => meaning === 'grade');
  const saysStudents =
    grade?.filled === rows.length || columns.some(({ heading }) => wordKey(heading).startsWith('student'));
  const [adultId, userId, status] = [find('adultId'), find('userId'), find('status')];
  if (role) keep((row) => isStudentRole(textIn(row, role)), 'people who are not students');
  else if (adultId && !saysStudents) {
    refuse(cellAt(table, table.header, adultId.position), 'This lists adults. Choose the file of students.');
  } else if (userId && !saysStudents) {
    // Newer OneRoster and School Data Sync files keep roles in a file of their own.
    const who = findings.askAbout(`tab ${table.tab.name}`)<string>(
      cellAt(table, table.header, userId.position),
      {
        topic: 'roles',
        text: 'This list does not say who is a student. Who is?',
        message:
          'This list does not say who is a student. Add a Role column, with “student” beside each one.',
        options: {
          everyone: 'Everyone on it',
          ...(grade?.filled ? { graded: 'Those who have a grade' } : {}),
        },
      },
    );
    if (who !== 'everyone') keep((row) => textIn(row, grade) !== '', 'people with no grade');
  }
  if (status) keep((row) => !hasLeft(textIn(row, status)), 'students who have left');
  return rows;
}
