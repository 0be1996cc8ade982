import type { Cell } from '../interpretation';
import { quote, refuse, rowNumber } from '../problems';

/** What one cell says. */
export interface Stated<Value> {
  value: Value;
  cell: Cell;
}

export const TWO_STUDENTS_FIX = 'Correct one, or give each a District ID if these are two students.';

export const ONE_GOAL_FIX = 'Correct one, or word the goals differently if they are two.';

export function contradict(later: Stated<unknown>, earlier: Stated<unknown>, fix: string): never {
  refuse(
    later.cell,
    `Row ${rowNumber(earlier.cell, later.cell)} has ${quote(earlier.cell.text)} instead. ${fix}`,
  );
}

/** The one thing that some rows say, where the others may be silent. */
export function agreed<Value>(
  statements: (Stated<Value> | undefined)[],
  fix: string,
  keyOf: (value: Value) => unknown = (value) => value,
): Stated<Value> | null {
  let first: Stated<Value> | null = null;
  for (const stated of statements) {
    first ??= stated ?? null;
    if (first && stated && stated.value !== first.value && keyOf(stated.value) !== keyOf(first.value)) {
      contradict(stated, first, fix);
    }
  }
  return first;
}

/** What a goal's rows agree on. */
export const said = <Row, Value>(
  lines: Row[],
  read: (line: Row) => Stated<Value> | undefined,
): Value | null => agreed(lines.map(read), ONE_GOAL_FIX, JSON.stringify)?.value ?? null;
