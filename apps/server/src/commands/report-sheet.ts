import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { getSystemErrorMap } from 'node:util';
import type { StudentRecord } from '@iep/domain';
import { describeProblem, MOST_BYTES, readSheet, SheetError } from '@iep/sheets';

const MOST_NOTICES = 20;

/** "no such file or directory", without the code and the system call around it. */
export function fileFailure(action: string, error: unknown): Error {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return new Error(`Could not ${action}: ${getSystemErrorMap().get(errno)?.[1] ?? message}.`);
}

export async function recordsIn(path: string): Promise<StudentRecord[]> {
  // One byte past the limit is enough for the reader to refuse a file of any size.
  const bytes = await buffer(createReadStream(path, { end: MOST_BYTES })).catch((error: unknown) => {
    throw fileFailure(`read ${path}`, error);
  });
  try {
    const { records, notices } = await readSheet(bytes, { now: new Date(), newId: randomUUID });
    for (const notice of notices.slice(0, MOST_NOTICES)) console.error(`Note: ${describeProblem(notice)}`);
    if (notices.length > MOST_NOTICES)
      console.error(`There are ${notices.length - MOST_NOTICES} more notes.`);
    return records;
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    throw new Error(`Could not use ${path}.\n${error.message}`, { cause: error });
  }
}
