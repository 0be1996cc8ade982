import { studentName } from '@iep/domain';
import type { Choices, FoundRecord, Interpretation, Workbook } from '@iep/sheets';
import { newId } from '@/data';
import type { PickedFile } from '@/platform/pick-file';

export type Readers = typeof import('./readers');

/** An opened file, or pasted cells. It lives in memory only, for as long as the screen is open. */
export interface Source {
  /** For this device alone, because a file's name often holds a surname. */
  name: string;
  /** What the server lists the import as. */
  label: string;
  content: { workbook: Workbook } | { records: FoundRecord[] };
  readers: Readers;
}

const MEGABYTE = 1024 * 1024;

const loadReaders = (): Promise<Readers> =>
  import('./readers').catch(() => {
    throw new Error('The importer could not be loaded. Check your connection, and try again.');
  });

export async function openFile(file: PickedFile): Promise<Source> {
  try {
    const readers = await loadReaders();
    const limit = /\.(zip|json)$/i.test(file.name) ? readers.MOST_RECORDS_BYTES : readers.MOST_BYTES;
    if (file.size > limit) {
      throw new Error(`The file is larger than ${limit / MEGABYTE} MB. Split it into smaller files.`);
    }
    const bytes = await file.read();
    const records = await readers.readRecordsFile(bytes);
    const opened = { name: file.name, readers };
    return records
      ? { ...opened, label: 'Records from IEP Tracker', content: { records } }
      : { ...opened, label: 'Spreadsheet', content: { workbook: await readers.openSheets(bytes) } };
  } finally {
    file.release();
  }
}

export async function openPasted(cells: string): Promise<Source> {
  const readers = await loadReaders();
  const content = { workbook: await readers.openSheets(cells) };
  return { name: 'Pasted cells', label: 'Pasted cells', content, readers };
}

export function readingOf({ content, readers }: Source, choices: Choices): Interpretation {
  if ('workbook' in content) return readers.interpret(content.workbook, choices, { now: new Date(), newId });
  const { records } = content;
  const students = records.map(({ student }) => ({
    key: student.id,
    writtenName: studentName(student),
    proposed: {},
  }));
  return { tabs: [], questions: [], problems: [], problemCount: 0, notices: [], records, students };
}

/** Reading holds the screen still, so the screen first gets a moment to say so. */
export const afterPaint = () => new Promise((resolve) => setTimeout(resolve, 50));
