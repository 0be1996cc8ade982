import { quote, refuse, type Cell } from '../problems';

/** What one cell says. */
export interface Stated<Value> {
  value: Value;
  cell: Cell;
}

export const TWO_STUDENTS_FIX = 'Correct one, or give each a District ID if these are two students.';

export function contradict(later: Stated<unknown>, earlier: Stated<unknown>, fix: string): never {
  refuse(later.cell, `Row ${earlier.cell.row} has ${quote(earlier.cell.text)} instead. ${fix}`);
}

/** The one thing that some rows say, where the others may be silent. */
export function agreed<Value>(
  statements: (Stated<Value> | null)[],
  fix: string,
  keyOf: (value: Value) => unknown = (value) => value,
): Stated<Value> | null {
  let first: Stated<Value> | null = null;
  for (const stated of statements) {
    first ??= stated;
    if (first && stated && stated.value !== first.value && keyOf(stated.value) !== keyOf(first.value)) {
      contradict(stated, first, fix);
    }
  }
  return first;
}
