import { readFileSync } from 'node:fs';
import { describeProblem, readSheet, SheetError } from '../index';

export const sample = (name: string) => readFileSync(new URL(name, import.meta.url), 'utf8');

/** Ids count up from 1, so that two readings can be compared whole. */
export function read(sheet: string | Uint8Array) {
  let made = 0;
  const { records, notices } = readSheet(typeof sheet === 'string' ? Buffer.from(sheet) : sheet, {
    now: new Date('2027-01-06T12:00:00Z'),
    newId: () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`,
  });
  return { records, notices: notices.map(describeProblem) };
}

export const recordsOf = (...lines: string[]) => read(lines.join('\n')).records;

export function refusalOf(...lines: string[]): string {
  try {
    recordsOf(...lines);
  } catch (error) {
    if (error instanceof SheetError) return error.message;
    throw error;
  }
  throw new Error('The sheet was accepted.');
}

/** A sheet of one goal with these scores, on consecutive days from row 2, and the same cells on each row. */
export const scoreSheet = (scores: string[], cells: Record<string, string> = {}) => [
  ['Student', 'Goal', 'Date', 'Score', ...Object.keys(cells)].join('\t'),
  ...scores.map((score, index) =>
    ['Sam K.', 'Reads', `3/${index + 1}/2026`, score, ...Object.values(cells)].join('\t'),
  ),
];
