import { wordKey } from '../cells/words';
import { STUDENT_COLUMNS, type Column } from '../columns';
import type { Cell, Row } from '../interpretation';
import type { Table } from './header';
import { isShared, type MeantColumn } from './meanings';
import { labeledIn, studentInTitle, type Given } from './titles';

/** Rows under one set of titles and headings. A tab may have one for each student, goal or month. */
export interface Block {
  given: Given;
  header: Row;
  rows: Row[];
}

export function blocksOf(table: Table, columns: MeantColumn[], student: Cell | undefined): Block[] {
  const tab = table.tab.name;
  const named = columns.filter(({ meaning, heading }) => heading && !isShared(meaning));
  const meanings = new Set(columns.map(({ meaning }) => meaning));
  const notesAt = columns.find(({ meaning }) => meaning === 'note')?.position;

  /** A title speaks only of the student or the goal that no column names. */
  const isOpen = (column: Column) =>
    !meanings.has(column) &&
    (STUDENT_COLUMNS.includes(column)
      ? student !== undefined
      : !meanings.has('goal') && !meanings.has('scoresOfGoal'));
  const factsIn = (row: Row): Given =>
    Object.fromEntries(Object.entries(labeledIn(tab, row)).filter(([column]) => isOpen(column as Column)));

  const repeats = ({ cells }: Row, { position, heading }: MeantColumn) =>
    cells[position]?.length === heading.length && wordKey(cells[position]) === wordKey(heading);
  const repeatsHeader = (row: Row) =>
    named.every((column) => !row.cells[column.position] || repeats(row, column)) &&
    named.some((column) => repeats(row, column));
  const leadsHeader = (index: number) => table.body.slice(index + 1, index + 4).some(repeatsHeader);

  function titleIn(row: Row, index: number): Given {
    const position = row.cells.findIndex(Boolean);

    if (position === notesAt) return {};
    const facts = /^\D[^:]*:/.test(row.cells[position] ?? '') ? factsIn(row) : {};
    const isAlone = student && Object.keys(facts).length === 0 && row.cells.filter(Boolean).length === 1;
    const next = isAlone && leadsHeader(index) && studentInTitle(tab, row);
    return next ? { student: next } : facts;
  }

  const given = Object.assign({}, ...table.titles.map(factsIn), student && { student }) as Given;
  let block: Block = { given, header: table.header, rows: [] };
  const blocks = [block];
  table.body.forEach((row, index) => {
    if (repeatsHeader(row)) return blocks.push((block = { ...block, header: row, rows: [] }));
    const facts = titleIn(row, index);
    if (Object.keys(facts).length === 0) return block.rows.push(row);
    // What was said of one student, or of one goal, is not said of the next.
    const kept = Object.entries(facts.student ? {} : block.given).filter(
      ([column]) => !facts.goal || STUDENT_COLUMNS.includes(column as Column),
    );
    return blocks.push((block = { ...block, given: { ...Object.fromEntries(kept), ...facts }, rows: [] }));
  });
  return blocks;
}
