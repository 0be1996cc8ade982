import type { Findings } from '../findings';
import type { Row } from '../interpretation';
import { refuse } from '../problems';
import { isSummary } from './contents';
import { cellAt, type Table } from './header';

const NAME_LIKE = /^[\p{L}\p{M}.,'’-]+(?:\s+[\p{L}\p{M}.,'’-]+){0,3}$/u;

/** Says whether a row holds data, and refuses one whose cells cannot be trusted to be under their headings. */
export function rowChecker(table: Table, nameAt: number | undefined, findings: Findings) {
  const { tab, header, body } = table;
  const holdsOnlyName = ({ cells }: Row) => cells.every((text, position) => !text || position === nameAt);
  const isListOfNames = body.every(holdsOnlyName);
  // Only in a text file can a separator push cells out of place.
  const width = tab.name === '' && header.cells.length > 0 ? header.cells.length : Infinity;

  return (row: Row): boolean => {
    const { cells } = row;
    const stray = cells.length > width ? cells.findIndex((text, at) => at >= width && text !== '') : -1;
    if (stray >= 0) {
      refuse(
        cellAt(table, row, stray),
        'This row has more cells than there are headings. Put quotation marks around text that holds a separator.',
      );
    }
    const first = cells.findIndex(Boolean);
    if (isSummary(row)) {
      findings.notice(cellAt(table, row, first), 'This row sums up others, and was left out.');
      return false;
    }
    // A footer such as "Printed on 3/1/2027" sits alone in the first column, where it would pass for a student.
    if (!isListOfNames && holdsOnlyName(row) && !NAME_LIKE.test(cells[first] ?? ''))
      refuse(cellAt(table, row, first), 'Remove this row, or add a grade or a goal if it is a student.');
    return true;
  };
}
