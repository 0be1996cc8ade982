import { orderShownBy } from '../cells/dates';
import type { Column } from '../columns';
import type { Findings } from '../findings';
import type { Cell, DateOrder, TabReading } from '../interpretation';
import { quote, refuse } from '../problems';
import { distinctCells, type MappedRow } from './mapped-row';

const DATE_COLUMNS: Column[] = ['date', 'iepStart', 'iepEnd', 'goalStart', 'dueDate', 'serviceEnd'];

/** The cell that proves a column's order, as 31/3/2026 does. A column that proves both cannot be trusted. */
function proofIn(dates: { cell: Cell; order: DateOrder | 'either' }[]) {
  const proofs = dates.flatMap(({ cell, order }) => (order === 'either' ? [] : { cell, order }));
  const [proof] = proofs;
  const against = proofs.find(({ order }) => order !== proof?.order);
  if (proof && against) {
    const other = `row ${proof.cell.row} (${quote(proof.cell.text)}) is ${proof.order}`;
    refuse(against.cell, `This date is ${against.order}, but ${other}. Write all dates like 2027-03-31.`);
  }
  return proof;
}

/** A column whose dates could be either way round follows the tab's other dates. */
export function dateOrdersOf(rows: MappedRow[], chosen: DateOrder | undefined, findings: Findings) {
  const columns = DATE_COLUMNS.map((column) =>
    distinctCells(rows, column).flatMap((cell) => {
      const order = orderShownBy(cell.text);
      return order ? { cell, order } : [];
    }),
  );
  const proofs = columns.map((dates) => (chosen ? undefined : proofIn(dates)));
  const proof = proofs.find(Boolean);
  const order = chosen ?? proof?.order ?? 'month first';
  const dayFirst = proofs.find((each) => each?.order === 'day first');
  if (dayFirst) findings.notice(dayFirst.cell.tab, 'Dates were read day first.');

  const unproved = chosen ? 'You chose this.' : 'No date here shows otherwise.';
  const reason = proof ? `Row ${proof.cell.row} has ${quote(proof.cell.text)}.` : unproved;
  const shown: TabReading['dates'] = columns.some((dates) => dates.length > 0) ? { order, reason } : null;
  return { shown, orders: new Map(DATE_COLUMNS.map((column, at) => [column, proofs[at]?.order ?? order])) };
}
