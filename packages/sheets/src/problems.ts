import * as v from 'valibot';
import type { Cell, SheetProblem } from './interpretation';

const LONGEST_QUOTE = 60;

/** A cell's text, short and on one line, with nothing that a terminal would obey. */
export function quote(text: string): string {
  const start = text.slice(0, LONGEST_QUOTE).replace(/\p{Cc}/gu, ' ');
  return `“${start}${text.length > LONGEST_QUOTE ? '…' : ''}”`;
}

/** "2", or "2 of “Goals”" when it is mentioned from another tab. */
export const rowNumber = (cell: Cell, from: Cell): string =>
  cell.tab === from.tab ? String(cell.row) : `${cell.row} of ${quote(cell.tab)}`;

export function describeProblem({ tab, cell, message }: SheetProblem): string {
  if (!cell) return tab ? `Tab ${quote(tab)}: ${message}` : message;
  const value = cell.text ? quote(cell.text) : 'empty';
  const row = tab ? `Tab ${quote(tab)}, row` : 'Row';
  return `${row} ${cell.row}, ${quote(cell.column).slice(1, -1)} (${value}): ${message}`;
}

/** A sheet that cannot be read without guessing. The message lists its problems, one a line. */
export class SheetError extends Error {
  override name = 'SheetError';

  constructor(readonly problems: SheetProblem[]) {
    super(problems.map(describeProblem).join('\n'));
  }
}

/** About a cell, or a whole tab by its name, or with null the whole file. */
export const problemAt = (place: Cell | string | null, message: string): SheetProblem =>
  typeof place === 'string'
    ? { tab: place, cell: null, message }
    : { tab: place?.tab ?? '', cell: place, message };

export function refuse(place: Cell | string | null, message: string): never {
  throw new SheetError([problemAt(place, message)]);
}

/** Holds what was read from a cell to the rule that the app's forms follow. */
export function checked<Schema extends v.GenericSchema>(
  cell: Cell,
  schema: Schema,
  input: unknown = cell.text,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : refuse(cell, result.issues[0].message);
}
