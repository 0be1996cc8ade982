import { formatNumber } from '@iep/domain';
import { refuse } from './problems';

const MOST_MEGABYTES = 20;
export const MOST_BYTES = MOST_MEGABYTES * 1024 * 1024;
const MOST_ROWS = 200_000;

const [LINE_FEED, CARRIAGE_RETURN] = [10, 13];

function countOfByte(bytes: Uint8Array, byte: number): number {
  let count = 0;
  for (let at = bytes.indexOf(byte); at >= 0; at = bytes.indexOf(byte, at + 1)) count++;
  return count;
}

/** Looks at the bytes alone, so that a refusal does not wait for them to be decoded. */
export function checkSize(bytes: Uint8Array): void {
  if (bytes.length > MOST_BYTES) {
    refuse(null, `The file is larger than ${MOST_MEGABYTES} MB. Split it into smaller files.`);
  }
  const lines = Math.max(countOfByte(bytes, LINE_FEED), countOfByte(bytes, CARRIAGE_RETURN));
  if (lines - 1 > MOST_ROWS) {
    refuse(null, `The file has more than ${formatNumber(MOST_ROWS)} rows. Split it into smaller files.`);
  }
}
