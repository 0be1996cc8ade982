import { groupBy } from '@iep/domain';
import { isDate } from '../cells/dates';
import { wordKey } from '../cells/words';
import {
  columnOf,
  ENTRY_COLUMNS,
  EXPORT_COLUMNS,
  GOAL_COLUMNS,
  rankOf,
  scoreKindOf,
  STUDENT_COLUMNS,
} from '../columns';
import type { Layout, Meaning } from '../interpretation';
import { isSessionLength } from './asides';
import { looksLikeScore, type Contents } from './contents';
import { isGoalHeading } from './guess';

export const MEANINGS: Record<Layout, Meaning[]> = {
  roster: [...STUDENT_COLUMNS, 'unused'],
  goals: [...STUDENT_COLUMNS, ...GOAL_COLUMNS, 'unused'],
  entries: [...STUDENT_COLUMNS, ...GOAL_COLUMNS, ...ENTRY_COLUMNS, 'unused'],
  grid: [...STUDENT_COLUMNS, ...GOAL_COLUMNS, 'scoresOnDate', 'attempts', 'recordedBy', 'unused'],
  form: [
    ...STUDENT_COLUMNS,
    'scoresOfGoal',
    ...ENTRY_COLUMNS.filter((column) => !['score', 'incorrect', 'missedMinutes'].includes(column)),
    'unused',
  ],
  skip: ['unused'],
};

export const isSpread = (meaning: Meaning): boolean =>
  meaning === 'scoresOnDate' || meaning === 'scoresOfGoal';

/** Any number of columns can mean one of these. */
export const isShared = (meaning: Meaning): boolean => meaning === 'unused' || isSpread(meaning);

export interface MeantColumn extends Contents {
  meaning: Meaning;
  isChosen: boolean;
}

/** Columns vie for a meaning, except that each goal chooses among scores of different kinds. */
export const claimOf = ({ meaning, heading, isChosen }: MeantColumn): string =>
  meaning === 'score' && !isChosen ? `score: ${scoreKindOf(heading)}` : meaning;

/** Anywhere but beside a count of what was correct, these add up or count other things. */
const TOTAL = /^(?:total|totalnumber|numbertotal|totalresponses|totalwords|questions|items|problems)$/;

/** "Score, Total" of 18 and 20, as against a running total or a sum of other columns, which keep changing. */
function isOutOf(scores: Contents, totals: Contents): boolean {
  const [marks, outOf] = [scores.samples.filter(looksLikeScore).map(Number), totals.samples.map(Number)];
  const isSteady = new Set(outOf).size <= Math.ceil(outOf.length / 2);
  const fits = marks.every((mark) => Number.isInteger(mark) && mark <= Math.max(...outOf));
  return (
    wordKey(scores.heading) === 'score' &&
    wordKey(totals.heading) === 'total' &&
    marks.length > 0 &&
    isSteady &&
    fits &&
    marks.some((mark) => !outOf.includes(mark))
  );
}

function meaningOf(column: Contents, layout: Layout, all: Contents[]): Meaning {
  const has = (name: Meaning) => all.some(({ heading }) => columnOf(heading) === name);
  if (column.tellsOfAbsence && !has('studentKey')) return 'attendance';
  if (layout === 'form' && isSessionLength(column.heading) && !has('minutes')) return 'minutes';
  if (layout === 'entries' && TOTAL.test(wordKey(column.heading)) && !has('attempts'))
    return all.some((other) => scoreKindOf(other.heading) === 'count' || isOutOf(other, column))
      ? 'attempts'
      : 'unused';
  // Anywhere but in a roster, this may just number the rows.
  if (wordKey(column.heading) === 'id' && layout !== 'roster') return 'unused';
  if (layout === 'grid' && isDate(column.heading)) return 'scoresOnDate';
  if (layout === 'form' && isGoalHeading(column)) return 'scoresOfGoal';
  return columnOf(column.heading) ?? 'unused';
}

/** "Student" outranks a "Name" beside it, and of a roster's several IDs the one that most rows have is best. */
function keepBest(rivals: MeantColumn[]): void {
  const fullness = ({ meaning, filled }: MeantColumn) =>
    meaning === 'externalId' ? filled : Math.sign(filled);
  const better = (a: MeantColumn, b: MeantColumn) =>
    Number(b.isChosen) - Number(a.isChosen) ||
    (a.isChosen ? 0 : fullness(b) - fullness(a) || rankOf(a.heading) - rankOf(b.heading));
  const [best] = rivals.sort(better);
  for (const worse of rivals.filter((rival) => best && better(best, rival) < 0)) worse.meaning = 'unused';
}

/** What each column is read as. Two with an equal claim both keep it, for the person to settle. */
export function withMeanings(
  contents: Contents[],
  layout: Layout,
  chosen: Record<number, Meaning> = {},
): MeantColumn[] {
  const isExport = layout === 'entries' && contents.some(({ heading }) => columnOf(heading) === 'studentKey');
  const allowed = new Set<Meaning | undefined>([...MEANINGS[layout], ...(isExport ? EXPORT_COLUMNS : [])]);
  const columns = contents.map((column): MeantColumn => {
    const choice = allowed.has(chosen[column.position]) ? chosen[column.position] : undefined;
    const meaning = choice ?? meaningOf(column, layout, contents);
    return { ...column, meaning: allowed.has(meaning) ? meaning : 'unused', isChosen: choice !== undefined };
  });
  const byMeaning = groupBy(columns, ({ meaning }) => meaning);
  for (const [meaning, rivals] of byMeaning) {
    if (isShared(meaning)) continue;
    const contests = rivals.some(({ isChosen }) => isChosen) ? [rivals] : groupBy(rivals, claimOf).values();
    for (const contest of contests) keepBest(contest);
  }

  // With no wording, a title or an area is all that tells one goal's scores from another's.
  const label = [...(byMeaning.get('goalTitle') ?? []), ...(byMeaning.get('area') ?? [])].find(
    ({ meaning, isChosen }) => meaning !== 'unused' && !isChosen,
  );
  if (label && !byMeaning.has('goal')) label.meaning = 'goal';
  return columns;
}
