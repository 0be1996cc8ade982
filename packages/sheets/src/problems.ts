import * as v from 'valibot';

export interface Cell {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  /** The heading, as the sheet spells it. */
  column: string;
  text: string;
}

export interface SheetProblem {
  /** Null when the file as a whole is at fault. */
  cell: Cell | null;
  message: string;
}

const MOST_PROBLEMS = 10;
const LONGEST_QUOTE = 60;

/** A cell's text, short and on one line, with nothing that a terminal would obey. */
export function quote(text: string): string {
  const start = text.slice(0, LONGEST_QUOTE).replace(/\p{Cc}/gu, ' ');
  return `“${start}${text.length > LONGEST_QUOTE ? '…' : ''}”`;
}

export function describeProblem({ cell, message }: SheetProblem): string {
  if (!cell) return message;
  const value = cell.text ? quote(cell.text) : 'empty';
  return `Row ${cell.row}, ${quote(cell.column).slice(1, -1)} (${value}): ${message}`;
}

/** A sheet that cannot be read without guessing. The message lists its first problems, one a line. */
export class SheetError extends Error {
  override name = 'SheetError';

  constructor(readonly problems: SheetProblem[]) {
    super(problems.map(describeProblem).join('\n'));
  }
}

export function refuse(cell: Cell | null, message: string): never {
  throw new SheetError([{ cell, message }]);
}

/** Like `map`, but goes on after a refusal, so that several problems can be fixed in one go. */
export function readEach<Item, Result>(items: Iterable<Item>, read: (item: Item) => Result): Result[] {
  const results: Result[] = [];
  const problems: SheetProblem[] = [];
  for (const item of items) {
    try {
      results.push(read(item));
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      if (problems.push(...error.problems) >= MOST_PROBLEMS) break;
    }
  }
  if (problems.length > 0) throw new SheetError(problems.slice(0, MOST_PROBLEMS));
  return results;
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
