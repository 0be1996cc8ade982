import { isDate } from '../cells/dates';
import { columnOf } from '../columns';
import type { Cell, Row, Tab } from '../interpretation';

export const MOST_TITLE_ROWS = 50;
const MOST_HEADINGS_TRIED = 200;

const widthOf = (cells: string[]) => cells.filter(Boolean).length;

/** How well a row's cells serve as headings, where 0 is not at all. */
export function headingScore(cells: string[]): number {
  const filled = cells.filter(Boolean).slice(0, MOST_HEADINGS_TRIED);
  const known = filled.filter(columnOf);
  // “Student: | Sam | Grade: | 3” is a title.
  if (known.length < filled.length && known.every((text) => text.endsWith(':'))) return 0;
  const columns = new Set(known.map(columnOf));
  const namesStudent = columns.has('student') || columns.has('firstName');
  if (!namesStudent && (filled.length < 2 || columns.size === 0)) return 0;
  const dates = columns.has('date') ? 0 : filled.filter(isDate).length;
  // Of two rows that name as many columns, the one with less else in it is the better.
  return columns.size + Math.sign(dates) + (known.length + dates) / (filled.length + 1);
}

/** The likeliest row of headings: the widest, if no row has one that is known. */
export function findHeader({ rows }: Tab): Row | undefined {
  const opening = rows.slice(0, MOST_TITLE_ROWS);
  const widths = opening.map(({ cells }) => widthOf(cells));
  const scores = opening.map(({ cells }) => headingScore(cells));
  const best = scores.indexOf(Math.max(...scores));
  const [score = 0, width = 0] = [scores[best], widths[best]];
  // A lone "student" under rows as wide as its own is a value, as in a roster's Role column.
  const isValue = score < 2 && width > 1 && widths.slice(0, best).some((above) => above >= width);
  return opening[score === 0 || isValue ? widths.indexOf(Math.max(...widths)) : best];
}

/** A tab, cut at its headings. */
export interface Table {
  tab: Tab;
  titles: Row[];
  header: Row;
  body: Row[];
}

export const headingAt = (header: Row, position: number): string =>
  header.cells[position] || `column ${position + 1}`;

export const cellAt = ({ tab, header }: Table, row: Row, position: number): Cell => ({
  tab: tab.name,
  row: row.number,
  position,
  column: row === header ? `column ${position + 1}` : headingAt(header, position),
  text: row.cells[position] ?? '',
});
