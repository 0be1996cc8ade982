import { unguardText } from '../cells/guarded-text';
import { missedReasonOf } from '../cells/marks';
import { withoutExponent } from '../cells/numbers';
import { columnOf, headingOf, type Column } from '../columns';
import type { Findings } from '../findings';
import type { Cell, Row } from '../interpretation';
import type { MappedRow, Part } from '../lines/mapped-row';
import { areAttendanceMarks, attendanceHeading, attendanceOfTab } from './attendance';
import { blocksOf } from './blocks';
import { cellAt, type Table } from './header';
import { isShared, isSpread, type MeantColumn } from './meanings';
import { rowChecker } from './row-checks';
import type { Given } from './titles';

/** A cell merged over several rows is still only one of these. */
const COUNTED_ONCE: Column[] = ['score', 'minutes', 'missedMinutes', 'note'];

const NUMERIC = new Set<Column>([
  'grade',
  'baseline',
  'target',
  'score',
  'attempts',
  'incorrect',
  'observedMinutes',
  'minutes',
  'missedMinutes',
]);

function numberAt(table: Table, row: Row, position: number): Cell {
  const cell = cellAt(table, row, position);
  cell.text = withoutExponent(cell.text);
  return cell;
}

/** Turns the rows of any layout into those of the layout with one row an entry. */
export function mappedRowsOf(
  table: Table,
  columns: MeantColumn[],
  student: Cell | undefined,
  findings: Findings,
): MappedRow[] {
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

  const tabAttendance = attendanceOfTab(table, columns);

  /** In a grid, a row whose goal is “Attendance” is none, unless it has an aim. */
  function attendanceOf({ cells }: Row): string | undefined {
    const [goal = '', ...aims] = (['goal', 'target', 'measure'] as const).map(
      (column) => cells[positions.get(column) ?? -1],
    );
    const heading =
      tabAttendance ??
      (columnOf(goal) === 'attendance' && !aims.some(Boolean) ? attendanceHeading(goal) : undefined);
    return heading && areAttendanceMarks(cells.filter((_, position) => spread.has(position)))
      ? heading
      : undefined;
  }

  function partsOf(row: Row, header: Row, isFirst: boolean, attendance?: string): Part[] {
    const under = { ...table, header };
    const isMinutes = columnOf(row.cells[positions.get('goal') ?? -1] ?? '') === 'minutes';
    const places = student && isFirst ? spread.keys() : row.cells.keys();
    return [...places].flatMap((position): Part | [] => {
      const meaning = spread.get(position);
      if (!meaning) return [];
      const isFilled = row.cells[position] && !row.merged?.includes(position);
      // A tab about one student has that student's goals, even those with no scores yet.
      if (!isFilled && !(student && isFirst && meaning === 'scoresOfGoal')) return [];
      const [heading, score] = [cellAt(under, header, position), numberAt(under, row, position)];
      if (meaning === 'scoresOfGoal') return isFilled ? { goal: heading, score } : { goal: heading };
      if (attendance) return { date: heading, attendance: { ...score, column: attendance } };
      if (!isMinutes) return { date: heading, score };
      return missedReasonOf(score.text) ? [] : { date: heading, minutes: score };
    });
  }

  const cellFinder =
    (row: Row, given: Given) =>
    (column: Column): Cell => {
      const position = positions.get(column);
      if (position === undefined)
        return (
          given[column] ?? {
            tab: table.tab.name,
            row: row.number,
            position: null,
            column: headingOf(column),
            text: '',
          }
        );
      const found = (NUMERIC.has(column) ? numberAt : cellAt)(table, row, position);
      if (row.merged?.includes(position) && COUNTED_ONCE.includes(column)) found.text = '';
      else if (isExport) found.text = unguardText(found.text);
      return found;
    };

  return blocksOf(table, columns, student).flatMap(({ given, header, rows }) => {
    const present = [...positions.keys(), ...(Object.keys(given) as Column[])];
    return rows.flatMap((row, index): MappedRow | [] => {
      const isSound = findings.attempt(() => isData(row));
      if (isSound === false) return [];
      const attendance = spread.size > 0 ? attendanceOf(row) : undefined;
      const parts = spread.size > 0 ? partsOf(row, header, index === 0, attendance) : [];
      const cell = cellFinder(row, given);
      const scores =
        scoresAt.length > 1
          ? scoresAt.filter((at) => !row.merged?.includes(at)).map((at) => numberAt(table, row, at))
          : undefined;
      const read = attendance ? present.filter((column) => column !== 'goal') : present;
      return { columns: read, cell, scores, parts, isSound: isSound === true };
    });
  });
}
