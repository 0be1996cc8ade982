import { readFileSync } from 'node:fs';
import { describeProblem, interpret, SheetError, type Choices, type Workbook } from '../index';
import { readTable } from '../open/table';
import { decodeText } from '../open/text';
import { withoutAsking } from '../read-sheet';

export const sample = (name: string) => readFileSync(new URL(name, import.meta.url), 'utf8');

/** Ids count up from 1, so that two readings can be compared whole. */
export function interpreted(workbook: Workbook, choices: Choices = {}) {
  let made = 0;
  return interpret(workbook, choices, {
    now: new Date('2027-01-06T12:00:00Z'),
    newId: () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`,
  });
}

/** Tabs by name, each as lines of CSV. */
export const workbookOf = (tabs: Record<string, string[]>): Workbook => ({
  tabs: Object.entries(tabs).map(([name, lines]) => ({ ...readTable(lines.join('\n'), ','), name })),
});

export const previewOf = (lines: string[], choices?: Choices) =>
  interpreted(workbookOf({ '': lines }), choices);

/** Gives these answers, each to the first question that is still open. */
export function answered(workbook: Workbook, ...values: string[]) {
  const answers: Record<string, string> = {};
  for (const value of values) {
    const open = interpreted(workbook, { answers }).questions.find(({ answer }) => answer === null);
    if (!open) throw new Error(`No question is left for “${value}”.`);
    answers[open.id] = value;
  }
  return interpreted(workbook, { answers });
}

/** As the command line reads a text file. */
export function read(sheet: string | Uint8Array) {
  const text = typeof sheet === 'string' ? sheet : decodeText(sheet);
  const { records, notices } = withoutAsking(previewOf([text]));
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
