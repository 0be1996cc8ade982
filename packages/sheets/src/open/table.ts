import Papa from 'papaparse';
import type { Tab } from '../interpretation';
import { headingScore, MOST_TITLE_ROWS } from '../layouts/header';
import { refuse } from '../problems';

const OPENING_LENGTH = 50_000;

export const tidy = (cell: string): string => cell.replace(/[\u200b\u2060\ufeff]/g, '').trim();

function parse(text: string, separator: string) {
  // People type a space before an opening quote, which would otherwise be read as text.
  const quotedCell = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)`, 'gm');
  const isSpaced = / "|" /.test(text);
  return Papa.parse<string[]>(isSpaced ? text.replace(quotedCell, '$1$2') : text, {
    delimiter: separator,
    newline: '\n',
  });
}

/** The separator is the one that reveals the best headings: counting them is misled by titles and notes. */
function separatorOf(opening: string, likeliest: string): string | undefined {
  const separators = [...new Set([likeliest, ',', ';', '\t', '|'])];
  const scores = separators.map((separator) => {
    const rows = parse(opening, separator).data.filter((cells) => cells.some(Boolean));
    return Math.max(0, ...rows.slice(0, MOST_TITLE_ROWS).map((cells) => headingScore(cells.map(tidy))));
  });
  return scores.some(Boolean) ? separators[scores.indexOf(Math.max(...scores))] : undefined;
}

export function readTable(fileText: string, likeliestSeparator: string): Tab {
  // A spreadsheet hides a first line that names the separator.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/^\ufeff?"?sep=."?\n/i, '');
  const separator = separatorOf(text.slice(0, OPENING_LENGTH), likeliestSeparator);
  const { data, errors } = parse(text, separator ?? (text.includes('\t') ? '\t' : likeliestSeparator));
  if (errors[0]) {
    refuse(
      null,
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed where its cell ends. ` +
        'Remove it, or save the file again from a spreadsheet.',
    );
  }
  const rows = data.map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }));
  return {
    name: '',
    hidden: false,
    hasSemicolons: separator === ';',
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
  };
}
