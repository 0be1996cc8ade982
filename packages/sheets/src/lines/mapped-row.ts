import type { Column } from '../columns';
import type { Cell, Layout, Tab } from '../interpretation';

/** One of the scores that a row of a grid or a form holds, with the heading that gives its date or its goal. */
export type Part = Partial<Record<'date' | 'goal' | 'score' | 'minutes' | 'attendance', Cell>>;

/** A row of any layout, with its cells found by what they mean. Each cell keeps its true place. */
export interface MappedRow {
  /** Those that a column or a title gives. */
  columns: Column[];
  cell(column: Column): Cell;
  /** Each cell that could be the score, on a tab with several such columns. */
  scores?: Cell[];
  parts: Part[];
  /** False for a row that was refused whole. It stays, so that the rows below do not continue the one above. */
  isSound: boolean;
}

/** The tab that a line came from. */
export interface Source {
  tab: Tab;
  layout: Layout;
  /** Whether the workbook has no other tab. */
  isAlone: boolean;
  /** Whether the app wrote it, in which case each row says all that it means. */
  isExport: boolean;
}

/** The first cell of each different text in a column, or in the headings that stand for it. */
export function distinctCells(rows: MappedRow[], column: Column): Cell[] {
  const cells = new Map<string, Cell>();
  const add = (cell: Cell | undefined) => cell && !cells.has(cell.text) && cells.set(cell.text, cell);
  for (const row of rows) {
    if (row.columns.includes(column)) add(row.cell(column));
    if (column === 'date' || column === 'score') for (const part of row.parts) add(part[column]);
  }
  return [...cells.values()];
}
