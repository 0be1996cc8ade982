import Papa from 'papaparse';
import { refuse } from './problems';

export interface TableRow {
  /** As a spreadsheet numbers it: a cell with line breaks is still in one row. */
  number: number;
  cells: string[];
}

export interface Table {
  separator: string;
  /** Without the empty ones. */
  rows: TableRow[];
}

/** How well a row's cells serve as headings, where 0 is not at all. */
export type HeadingScore = (cells: string[]) => number;

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 50_000;

const tidy = (cell: string) => cell.replace(/[\u200b\u2060\ufeff]/g, '').trim();

function parse(text: string, separator: string) {
  // People type a space before an opening quote, which would otherwise be read as text.
  const quotedCell = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)`, 'gm');
  return Papa.parse<string[]>(text.replace(quotedCell, '$1$2'), { delimiter: separator, newline: '\n' });
}

/** The separator is the one that reveals the best headings: counting them is misled by titles and notes. */
export function readTable(fileText: string, scoreHeadings: HeadingScore): Table {
  // A spreadsheet hides a first line that names the separator.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
  const scores = SEPARATORS.map((separator) =>
    parse(text.slice(0, OPENING_LENGTH), separator).data.reduce(
      (best, cells) => Math.max(best, scoreHeadings(cells)),
      0,
    ),
  );
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';

  const { data, errors } = parse(text, separator);
  if (errors[0] && scores.some(Boolean)) {
    refuse(
      null,
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed where its cell ends. ` +
        'Remove it, or save the file again from a spreadsheet.',
    );
  }
  const rows = data.map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }));
  return { separator, rows: rows.filter(({ cells }) => cells.some(Boolean)) };
}
