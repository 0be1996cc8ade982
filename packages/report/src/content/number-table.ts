import { formatNumber } from '@iep/domain';
import type { Row, Table } from './blocks';

/** A name, then figures. A null figure does not apply, which is not the same as 0. */
export const numberRow = (
  name: string,
  figures: (number | null)[],
  { bold, note }: { bold?: boolean; note?: string } = {},
): Row => ({
  note,
  cells: [name, ...figures.map((figure) => (figure === null ? '' : formatNumber(figure)))].map((text) => ({
    text,
    bold,
  })),
});

export const numberTable = (name: string, captions: string[], rows: Row[]): Table => ({
  kind: 'table',
  look: 'ruled',
  rowHeaders: true,
  columns: [
    { caption: name, share: 3 },
    ...captions.map((caption) => ({ caption, share: 1, alignRight: true })),
  ],
  rows,
});
