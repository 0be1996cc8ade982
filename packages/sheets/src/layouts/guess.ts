import { isDate } from '../cells/dates';
import { spelledAs, wordKey } from '../cells/words';
import type { Layout, Meaning } from '../interpretation';
import { columnOf, type Column } from '../long/columns';
import { holdsScores, type Contents } from './contents';

/** Headings that hold numbers or yes and no, and are neither goals nor scores. */
const asideOf = spelledAs({
  roster:
    'DOB, Date of birth, Birth date, Birthday, Gender, Sex, Address, Student address, Zip, Phone, Homeroom, Enrollment status',
  other:
    'Room, Period, Age, Year, Week, Day, Time, Session, Session number, Group, Total, Average, Mean, Present, Attendance, Email, Email address',
});

/** Long enough to be a goal's wording, and not just a label. */
export const readsLikeGoal = (heading: string): boolean => /\S\s+\S+\s+\S/.test(heading);

export const isGoalHeading = (column: Contents): boolean =>
  column.heading !== '' &&
  !columnOf(column.heading) &&
  !asideOf(column.heading) &&
  !isDate(column.heading) &&
  (/\bwill\b/i.test(column.heading) || holdsScores(column));

export function guessLayout(columns: (Contents & { meaning?: Meaning })[]): Layout {
  const named = new Set(columns.map(({ heading, meaning }) => meaning ?? columnOf(heading)));
  const has = (...names: Column[]) => names.some((name) => named.has(name));
  if (has('studentKey')) return 'entries';
  if (!has('date') && columns.some(({ heading }) => isDate(heading))) return 'grid';
  if (has('score')) return 'entries';
  if (has('goal', 'objective', 'goalTitle')) return has('date') ? 'entries' : 'goals';
  // A roster's “Entry date” is the day that the child enrolled.
  if (!has('date') || (!has('minutes') && columns.some(({ heading }) => asideOf(heading) === 'roster')))
    return 'roster';
  const goals = columns.filter(isGoalHeading);
  const isForm =
    goals.length > 1 ||
    goals.some(({ heading }) => readsLikeGoal(heading)) ||
    (goals.length > 0 && columns.some(({ heading }) => wordKey(heading) === 'timestamp'));
  return isForm && !has('area') ? 'form' : 'entries';
}
