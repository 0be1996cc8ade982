import { looksLikeDate } from '../cells/dates';
import { unguardText } from '../cells/guarded-text';
import { meansNothing } from '../cells/words';
import { quote, readEach, refuse, type Cell, type SheetProblem } from '../problems';
import type { TableRow } from '../table';
import { findHeader, headingOf, type Column, type Header } from './columns';

/** The rows below the headings, with their cells found by column. */
export interface Sheet {
  rows: TableRow[];
  /** Whether the app wrote it, in which case each row says all that it means. */
  isExport: boolean;
  has(column: Column): boolean;
  cell(row: TableRow, column: Column): Cell;
  notices: SheetProblem[];
}

function unusedColumns(header: Header, rows: TableRow[]) {
  const used = new Set(Object.values(header.positions));
  const unused = new Map<number, { heading: string; hasScores: boolean }>();
  for (const { cells } of rows) {
    cells.forEach((text, position) => {
      if (used.has(position) || meansNothing(text) || unused.get(position)?.hasScores) return;
      const heading = header.cells[position] || `column ${position + 1}`;
      const isScore = /^(?:\d|[+-]+$|(?:y|n|yes|no)$)/i.test(text) && !looksLikeDate(text);
      unused.set(position, { heading, hasScores: isScore });
    });
  }
  return [...unused.values()];
}

function checkWidth({ number, cells }: TableRow, header: Header): void {
  const stray = cells.findIndex((text, position) => position >= header.cells.length && text !== '');
  if (stray < 0) return;
  refuse(
    { row: number, column: `column ${stray + 1}`, text: cells[stray] ?? '' },
    'This row has more cells than there are headings. Put quotation marks around text that holds a separator.',
  );
}

const NAME_LIKE = /^(?:\p{L}[\p{L}\p{M}.,'’-]*(?:\s+|$)){1,4}$/u;

/** A footer such as "Printed on 3/1/2027" sits alone in the first column, where it would pass for a student. */
function checkFooters(rows: TableRow[], namePosition: number, column: string): void {
  const alone = rows.filter(({ cells }) =>
    cells.every((text, position) => !text || position === namePosition),
  );
  if (alone.length === rows.length) return;
  readEach(alone, ({ number, cells }) => {
    const cell = { row: number, column, text: cells[namePosition] ?? '' };
    if (!NAME_LIKE.test(cell.text))
      refuse(cell, 'Remove this row, or add a grade or a goal if it is a student.');
  });
}

export function sheetOf(table: TableRow[], notices: SheetProblem[]): Sheet {
  const header = findHeader(table);
  const { positions } = header;
  const namePosition = positions.student ?? positions.firstName ?? 0;
  const nameHeading = header.cells[namePosition] ?? '';
  const repeatsHeader = ({ cells }: TableRow) =>
    cells[namePosition] === nameHeading && cells.every((text, at) => !text || text === header.cells[at]);
  const rows = table.filter((row) => row.number > header.number && !repeatsHeader(row));
  readEach(rows, (row) => checkWidth(row, header));
  checkFooters(rows, namePosition, nameHeading);

  const unused = unusedColumns(header, rows);
  // Another layout would otherwise pass for a sheet of students with no data.
  const unread = unused.find(
    ({ heading, hasScores }) => hasScores && (positions.score === undefined || looksLikeDate(heading)),
  );
  if (unread) {
    refuse(
      null,
      `Row ${header.number}: the column ${quote(unread.heading)} seems to hold scores, which are read only ` +
        'from a column headed “Score”. Lay the sheet out with one row an entry, under Student, Goal, Date ' +
        'and Score, or remove that column.',
    );
  }
  for (const { heading } of unused)
    notices.push({ cell: null, message: `The column ${quote(heading)} was not used.` });

  const isExport = positions.studentKey !== undefined;
  return {
    rows,
    isExport,
    has: (column) => positions[column] !== undefined,
    cell(row, column) {
      const position = positions[column];
      if (position === undefined) return { row: row.number, column: headingOf(column), text: '' };
      const text = row.cells[position] ?? '';
      return {
        row: row.number,
        column: header.cells[position] ?? '',
        text: isExport ? unguardText(text) : text,
      };
    },
    notices,
  };
}
