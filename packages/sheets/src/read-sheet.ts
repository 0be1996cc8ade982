import { localDateOf, type StudentRecord } from '@iep/domain';
import { checkSize } from './limits';
import { scoreHeadings } from './long/columns';
import { readLongLayout } from './long/records';
import type { SheetProblem } from './problems';
import { readTable } from './table';
import { decodeText } from './text';

export interface SheetContents {
  /** In the sheet's order. */
  records: StudentRecord[];
  /** What was assumed or left out, for the person to check. */
  notices: SheetProblem[];
}

/** Throws a `SheetError` for a sheet that cannot be read without guessing. */
export function readSheet(bytes: Uint8Array, { now, newId }: { now: Date; newId(): string }): SheetContents {
  checkSize(bytes);
  const notices: SheetProblem[] = [];
  const reading = { today: localDateOf(now), now: now.toISOString(), newId, notices };
  return { records: readLongLayout(readTable(decodeText(bytes), scoreHeadings), reading), notices };
}
