import { formatNumber } from '@iep/domain';
import { refuse } from './problems';

const MEGABYTE = 1024 * 1024;
export const MOST_BYTES = 20 * MEGABYTE;
export const MOST_UNPACKED_BYTES = 200 * MEGABYTE;
const MOST_ROWS = 200_000;
/** As many as the largest CSV file can hold. */
const MOST_CELLS = MOST_BYTES;

const limitOf = (most: number, excess: string) => (amount: number) => {
  if (amount > most) refuse(null, `The file ${excess}. Split it into smaller files.`);
};

export const checkBytes = limitOf(MOST_BYTES, `is larger than ${MOST_BYTES / MEGABYTE} MB`);
export const checkUnpackedBytes = limitOf(
  MOST_UNPACKED_BYTES,
  `unpacks to more than ${MOST_UNPACKED_BYTES / MEGABYTE} MB`,
);
/** The row of headings is not counted. */
export const checkRows = limitOf(MOST_ROWS + 1, `has more than ${formatNumber(MOST_ROWS)} rows`);
export const checkCells = limitOf(MOST_CELLS, 'has too many columns for its rows');
/** A row of a grid or a form holds many scores, and each costs as much as a row. */
export const checkScores = limitOf(MOST_ROWS, `has more than ${formatNumber(MOST_ROWS)} scores`);
