/** Where a table's text goes: its columns, and each cell's lines. */
import { sum } from '@iep/domain';
import type { Cell, Table } from '../content/blocks';
import { columnWidths } from './column-widths';
import { COLORS, COLUMN_WIDTH, PAGE, SMALL_TEXT, TEXT } from './page';
import { MARK_ROOM } from './status-strip';
import type { Line, Typesetter } from './typesetter';

export interface PlacedLine {
  line: Line;
  x: number;
  color: string;
  /** Drawn to the left of the line. */
  mark?: Cell['mark'];
}

const indentOf = (cell: Cell | undefined) => (cell?.mark ? MARK_ROOM : 0);

const GAP = 14;
const NOTE_INDENT = 14;

export function tableGrid(type: Typesetter, { columns, rows }: Table, inset: number) {
  const wrap = (text: string | undefined, bold: boolean, size: number, width: number): Line[] =>
    text ? type.wrap([{ text, bold, italic: false }], size, width) : [];

  // Most cells repeat, and setting text is the slow part of a long table.
  const known = new Map<string, Omit<PlacedLine, 'x'>[]>();
  function linesOf({ text, bold = false, muted, detail }: Cell, size: number, width: number) {
    const setAt = (room: number) => [
      ...wrap(text, bold, size, room).map((line) => ({ line, color: muted ? COLORS.muted : COLORS.text })),
      ...wrap(detail, false, size, room).map((line) => ({ line, color: COLORS.muted })),
    ];
    const key = `${size} ${bold} ${muted} ${text}\0${detail}`;
    const whole = known.get(key) ?? setAt(Infinity);
    known.set(key, whole);
    return whole.every(({ line }) => line.width <= width + 0.01) ? whole : setAt(width);
  }
  const neededFor = (cell: Cell | undefined, size: number) =>
    cell
      ? linesOf(cell, size, Infinity).reduce((widest, { line }) => Math.max(widest, line.width), 0) +
        indentOf(cell)
      : 0;

  const captions = columns.map(({ caption = '' }) => ({ text: caption, muted: true }));
  // Text that follows figures needs more air, or the two read as one.
  const gaps = columns.map(({ alignRight }, index) =>
    index === 0 ? 0 : columns[index - 1]?.alignRight && !alignRight ? GAP * 1.75 : GAP,
  );
  const widths = columnWidths(
    columns.map(({ share }, index) => ({
      share,
      needed: rows.reduce(
        (widest, { cells }) => Math.max(widest, neededFor(cells[index], TEXT.size)),
        neededFor(captions[index], SMALL_TEXT.size),
      ),
    })),
    COLUMN_WIDTH - 2 * inset - sum(gaps),
  );
  const places = widths.map((width, index) => ({
    left: PAGE.left + inset + sum(widths.slice(0, index)) + sum(gaps.slice(0, index + 1)),
    width,
    alignRight: columns[index]?.alignRight,
  }));

  const place = (cells: Cell[], size: number): PlacedLine[][] =>
    places.map(({ left, width, alignRight }, index) => {
      const cell = cells[index] ?? { text: '' };
      return linesOf(cell, size, width - indentOf(cell)).map(({ line, color }, row) => ({
        line,
        color,
        x: alignRight ? left + width - line.width : left + indentOf(cell),
        mark: row === 0 ? cell.mark : undefined,
      }));
    });
  const noteIndent = inset || NOTE_INDENT;
  return {
    captions: place(captions, SMALL_TEXT.size),
    cells: (cells: Cell[]) => place(cells, TEXT.size),
    note: (text: string): PlacedLine[] =>
      wrap(text, false, TEXT.size, COLUMN_WIDTH - noteIndent - inset).map((line) => ({
        line,
        color: COLORS.muted,
        x: PAGE.left + noteIndent,
      })),
  };
}
