import { isDate } from '../cells/dates';
import { wordKey } from '../cells/words';
import { columnOf, scoreKindOf, type Column } from '../columns';
import type { Layout, Meaning } from '../interpretation';
import { asideOf } from './asides';
import { holdsScores, type Contents } from './contents';

const PROBE_DETAIL = /error|miscue|words read|total words|passage|level/i;

/** Long enough to be a goal's wording, and not just a label. */
export const readsLikeGoal = (heading: string): boolean => /\S\s+\S+\s+\S/.test(heading);

export const isGoalHeading = (column: Contents): boolean =>
  column.heading !== '' &&
  (!columnOf(column.heading) || scoreKindOf(column.heading) === 'words') &&
  !asideOf(column) &&
  !isDate(column.heading) &&
  (/\bwill\b/i.test(column.heading) || holdsScores(column));

export function guessLayout(columns: (Contents & { meaning?: Meaning })[]): Layout {
  const named = new Set(columns.map(({ heading, meaning }) => meaning ?? columnOf(heading)));
  const has = (...names: Column[]) => names.some((name) => named.has(name));
  if (has('studentKey')) return 'entries';
  if (!has('date') && columns.some(({ heading }) => isDate(heading))) return 'grid';
  const goals = columns.filter(isGoalHeading);
  // WCPM beside another skill is one goal of several.
  const isOneOfGoals = (column: Contents & { meaning?: Meaning }) =>
    !column.meaning &&
    goals.includes(column) &&
    goals.some(({ heading }) => !columnOf(heading) && !PROBE_DETAIL.test(heading));
  const scores = columns.filter(({ heading, meaning }) => (meaning ?? columnOf(heading)) === 'score');
  if (!scores.every(isOneOfGoals)) return 'entries';
  if (has('goal', 'objective', 'goalTitle')) return has('date') ? 'entries' : 'goals';
  // A roster's “Entry date” is the day that the child enrolled.
  const isDated = columns.some(
    ({ heading }) => columnOf(heading) === 'date' && wordKey(heading) !== 'entrydate',
  );
  const hasSessions = has('minutes') || (isDated && (goals.length > 0 || has('attendance')));
  if (!has('date') || (!hasSessions && columns.some((column) => asideOf(column) === 'roster')))
    return 'roster';
  const isForm =
    goals.length > 1 ||
    goals.some(({ heading }) => readsLikeGoal(heading)) ||
    (goals.length > 0 && columns.some(({ heading }) => wordKey(heading) === 'timestamp'));
  return isForm && !has('area') ? 'form' : 'entries';
}
