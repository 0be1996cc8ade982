import { groupBy } from '@iep/domain';
import { isDate } from '../cells/dates';
import { meaningLabel } from '../columns';
import type { Findings } from '../findings';
import type { Layout } from '../interpretation';
import { quote, refuse } from '../problems';
import { holdsScores, looksLikeScore } from './contents';
import { readsLikeGoal } from './guess';
import { cellAt, headingAt, type Table } from './header';
import { claimOf, isShared, type MeantColumn } from './meanings';

const MOST_NAMED = 8;
const OCCASION = /^(?:week|wk|day|session|trial|probe|quarter|q|score) ?#?\d|^\d{1,2}[/.-]\d/i;

function checkRivals(table: Table, columns: MeantColumn[]): void {
  for (const [first, second] of groupBy(columns, claimOf).values()) {
    const { meaning } = first;
    if (!second || isShared(meaning)) continue;
    refuse(
      cellAt(table, table.header, second.position),
      `Column ${first.position + 1} is already the ${meaningLabel(meaning)} column. Rename or remove one.`,
    );
  }
}

/** Scores under a heading that says too little would otherwise pass for a sheet with no data. */
function checkUnread(table: Table, column: MeantColumn, lacksScores: boolean): void {
  const isOccasion = OCCASION.test(column.heading) || isDate(column.heading);
  if (!(lacksScores || isOccasion) || !column.samples.some(looksLikeScore)) return;
  refuse(
    cellAt(table, table.header, column.position),
    'This column seems to hold scores. Head it “Score” beside a “Date” column, head it with its date, or remove it.',
  );
}

function listOf({ header }: Table, columns: MeantColumn[]): string {
  const named = columns.slice(0, MOST_NAMED).map(({ position }) => quote(headingAt(header, position)));
  const more = columns.length > MOST_NAMED ? ` and ${columns.length - MOST_NAMED} more` : '';
  return columns.length === 1 ? `column ${named.join()} was` : `columns ${named.join(', ')}${more} were`;
}

/** Refuses a tab whose columns conflict, and says what became of those that the person did not settle. */
export function checkColumns(table: Table, layout: Layout, columns: MeantColumn[], findings: Findings): void {
  checkRivals(table, columns);
  const guessed = columns.filter(({ isChosen, filled }) => !isChosen && filled > 0);
  const unused = guessed.filter(({ meaning }) => meaning === 'unused');
  const lacksScores = layout === 'entries' && !columns.some(({ meaning }) => meaning === 'score');
  for (const column of unused) {
    const isStray = layout === 'grid' && column.heading === '' && holdsScores(column);
    findings.attempt(() => checkUnread(table, column, lacksScores || isStray));
  }
  if (unused.length > 0) findings.notice(table.tab.name, `The ${listOf(table, unused)} not used.`);

  const scores = guessed.filter(({ meaning }) => meaning === 'score');
  if (scores.length > 1)
    findings.notice(
      table.tab.name,
      `The ${listOf(table, scores)} read as scores. Each goal takes the one that fits it.`,
    );

  const terse = guessed.filter(
    ({ meaning, heading }) => meaning === 'scoresOfGoal' && !readsLikeGoal(heading),
  );
  if (terse.length > 0)
    findings.notice(table.tab.name, `The ${listOf(table, terse)} read as a goal’s scores.`);
}
