/** A tab or a row that says who came, whose Y and N would otherwise pass for a goal's scores. */
import { columnOf } from '../columns';
import type { Table } from './header';
import type { MeantColumn } from './meanings';

const LONGEST_LABEL = 60;

/** The heading under which its marks would stand in a list, since Y under “Absent” means the opposite. */
export function attendanceHeading(label: string): string | undefined {
  if (label.length > LONGEST_LABEL || /\b(?:goals?|objectives?|will)\b|%/i.test(label)) return undefined;
  if (/\battendance\b/i.test(label)) return 'Attendance';
  if (/\babsences\b/i.test(label)) return 'Absent';
  return columnOf(label) === 'attendance' ? label : undefined;
}

/** Any number but 0 or 1 is a score, such as the days attended in a week. */
export const areAttendanceMarks = (texts: string[]): boolean =>
  texts.every((text) => /^[01]$/.test(text) || !/\d/.test(text));

/** For a tab whose name or title says so, and that names no goal or aim. */
export function attendanceOfTab({ tab, titles }: Table, columns: MeantColumn[]): string | undefined {
  const labels = [tab.name, ...titles.map(({ cells }) => cells.filter(Boolean).join(' '))];
  const hasGoal =
    labels.some((label) => /\b(?:goal|target):/i.test(label)) ||
    columns.some(({ meaning }) => ['goal', 'target', 'measure', 'scoresOfGoal'].includes(meaning));
  const scores = columns.filter(({ meaning }) => meaning === 'score' || meaning === 'scoresOnDate');
  if (hasGoal || !scores.every(({ samples, isChosen }) => !isChosen && areAttendanceMarks(samples)))
    return undefined;
  return labels.map(attendanceHeading).find(Boolean);
}
