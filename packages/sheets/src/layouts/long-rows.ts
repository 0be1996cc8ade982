import { unguardText } from '../cells/guarded-text';
import { missedReasonOf } from '../cells/marks';
import type { Findings } from '../findings';
import type { Cell, Row } from '../interpretation';
import { columnOf, headingOf, type Column } from '../long/columns';
import type { LongRow, Part } from '../long/long-row';
import { blocksOf } from './blocks';
import { cellAt, type Table } from './header';
import { isShared, isSpread, type MeantColumn } from './meanings';
import { rowChecker } from './row-checks';

/** A cell merged over several rows is still only one of these. */
const COUNTED_ONCE: Column[] = ['score', 'minutes', 'missedMinutes', 'note'];

/** Turns the rows of any layout into those of the layout with one row an entry. */
export function longRowsOf(
  table: Table,
  columns: MeantColumn[],
  student: Cell | undefined,
  findings: Findings,
): LongRow[] {
  const positions = new Map(
    columns.flatMap(({ meaning, position }) =>
      isShared(meaning) ? [] : [[meaning as Column, position] as const],
    ),
  );
  const scoresAt = columns.filter(({ meaning }) => meaning === 'score').map(({ position }) => position);
  const isExport = positions.has('studentKey');
  const spread = new Map(
    columns.filter(({ meaning }) => isSpread(meaning)).map(({ position, meaning }) => [position, meaning]),
  );
  const isData = rowChecker(table, positions.get('student') ?? positions.get('firstName'), findings);

  function partsOf(row: Row, header: Row, isFirst: boolean): Part[] {
    const under = { ...table, header };
    const isMinutes = columnOf(row.cells[positions.get('goal') ?? -1] ?? '') === 'minutes';
    const places = student && isFirst ? spread.keys() : row.cells.keys();
    return [...places].flatMap((position): Part | [] => {
      const meaning = spread.get(position);
      if (!meaning) return [];
      const isFilled = row.cells[position] && !row.merged?.includes(position);
      // A tab about one student has that student's goals, even those with no scores yet.
      if (!isFilled && !(student && isFirst && meaning === 'scoresOfGoal')) return [];
      const [heading, score] = [cellAt(under, header, position), cellAt(under, row, position)];
      if (meaning === 'scoresOfGoal') return isFilled ? { goal: heading, score } : { goal: heading };
      if (!isMinutes) return { date: heading, score };
      return missedReasonOf(score.text) ? [] : { date: heading, minutes: score };
    });
  }

  return blocksOf(table, columns, student).flatMap(({ given, header, rows }) => {
    const present = [...positions.keys(), ...(Object.keys(given) as Column[])];
    return rows.flatMap((row, index): LongRow | [] => {
      const isSound = findings.attempt(() => isData(row));
      if (isSound === false) return [];
      const parts = spread.size > 0 ? partsOf(row, header, index === 0) : [];
      function cell(column: Column): Cell {
        const position = positions.get(column);
        if (position === undefined) {
          const lacking = {
            tab: table.tab.name,
            row: row.number,
            position: null,
            column: headingOf(column),
            text: '',
          };
          return given[column] ?? lacking;
        }
        const found = cellAt(table, row, position);
        if (row.merged?.includes(position) && COUNTED_ONCE.includes(column)) found.text = '';
        else if (isExport) found.text = unguardText(found.text);
        return found;
      }
      const scores =
        scoresAt.length > 1
          ? scoresAt.filter((at) => !row.merged?.includes(at)).map((at) => cellAt(table, row, at))
          : undefined;
      return { columns: present, cell, scores, parts, isSound: isSound === true };
    });
  });
}
