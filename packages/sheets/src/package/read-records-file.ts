import { Unzip, UnzipInflate } from 'fflate';
import { refuse, SheetError } from '../problems';
import { FORMAT_MARK, readRecordsJson, refuseDamaged, type FoundRecord } from './json';

/** More than a sheet's 20 MB, since a package holds every issued PDF and a caseload's JSON is wordy. */
const MOST_MEGABYTES = 200;
export const MOST_RECORDS_BYTES = MOST_MEGABYTES * 1024 * 1024;

export const RECORDS_JSON = 'records.json';

/** Deflate swells at most a thousandfold, so the limit is never passed by more than 16 MB. */
const STEP_BYTES = 16 * 1024;

// Node, browsers and Expo all have it.
declare const TextDecoder: new (
  encoding: string,
  options: { fatal: boolean },
) => {
  decode(bytes: Uint8Array): string;
};

const refuseLarge = (how: string) =>
  refuse(null, `This records file ${how} ${MOST_MEGABYTES} MB. Export fewer students at a time.`);

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseDamaged('it was cut short, or saved in another encoding than UTF-8');
  }
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((size, { length }) => size + length, 0));
  chunks.reduce((at, chunk) => (whole.set(chunk, at), at + chunk.length), 0);
  return whole;
}

/** Unpacks nothing else, and counts what comes out, since the sizes that a ZIP states may be false. */
function jsonFilesIn(zip: Uint8Array): Uint8Array[] {
  const files: { chunks: Uint8Array[]; isWhole: boolean }[] = [];
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    if (entry.name.split(/[\\/]/).at(-1)?.toLowerCase() !== RECORDS_JSON) return;
    const file = { chunks: [] as Uint8Array[], isWhole: false };
    files.push(file);
    entry.ondata = (error, chunk, final) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MOST_RECORDS_BYTES) refuseLarge('unpacks to more than');
      file.chunks.push(chunk);
      file.isWhole = final;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  try {
    for (let at = 0; at < zip.length; at += STEP_BYTES) {
      unzip.push(zip.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= zip.length);
    }
  } catch (error) {
    if (error instanceof SheetError) throw error;
    // A broken workbook is for the sheet reader to explain.
    if (files.length === 0) return [];
    refuseDamaged('its ZIP was cut short, changed or given a password');
  }
  if (files.some(({ isWhole }) => !isWhole)) refuseDamaged('its ZIP was cut short');
  return files.map(({ chunks }) => joinChunks(chunks));
}

/**
 * Reads a records package, its JSON alone, or the JSON export in Settings. Null for any other file.
 * Rejects with a `SheetError` if it is one of these but damaged, too large or from a newer version.
 */
export async function readRecordsFile(bytes: Uint8Array): Promise<FoundRecord[] | null> {
  const opening = String.fromCharCode(...bytes.subarray(0, 1024));
  const isZip = opening.startsWith('PK\x03\x04');
  if (!isZip && !/^(?:\xef\xbb\xbf)?\s*\{\s*"/.test(opening)) return null;
  if (bytes.length > MOST_RECORDS_BYTES) {
    return opening.includes(RECORDS_JSON) || FORMAT_MARK.test(opening) ? refuseLarge('is larger than') : null;
  }
  const texts = (isZip ? jsonFilesIn(bytes) : [bytes]).map(textOf).filter((text) => FORMAT_MARK.test(text));
  return texts.length > 0 ? texts.flatMap(readRecordsJson) : null;
}
