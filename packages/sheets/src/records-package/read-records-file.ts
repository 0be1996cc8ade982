import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { FoundRecord } from '../interpretation';
import { checkUnpackedBytes, MOST_UNPACKED_BYTES } from '../limits';
import { isZip } from '../open/file-kinds';
import { unzipWanted } from '../open/unzip';
import { SheetError } from '../problems';
import { FORMAT_MARK, readRecordsJson, refuseDamaged } from './json';

/** More than a sheet's 20 MB, since a package holds every issued PDF and a caseload's JSON is wordy. */
export const MOST_RECORDS_BYTES = MOST_UNPACKED_BYTES;

export const RECORDS_JSON = 'records.json';

const opensLikeJson = (bytes: Uint8Array) =>
  /^\s*\{\s*"/.test(new TextDecoder().decode(bytes.subarray(0, 1024)));

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseDamaged('it was cut short, or saved in another encoding than UTF-8');
  }
}

/** In any folder, since a package may have been unzipped and zipped again. */
function jsonFilesIn(zip: Uint8Array): Uint8Array[] {
  let begun = 0;
  try {
    const files = unzipWanted(zip, (name) => {
      const isWanted = name.split(/[\\/]/).at(-1)?.toLowerCase() === RECORDS_JSON;
      if (isWanted) begun++;
      return isWanted;
    });
    if (Object.keys(files).length === begun) return Object.values(files);
  } catch (error) {
    if (error instanceof SheetError) throw error;
  }
  // A broken workbook is for the sheet reader to explain.
  return begun > 0 ? refuseDamaged('its ZIP was cut short, changed or given a password') : [];
}

/**
 * Reads a records package, its JSON alone, or the JSON export in Settings. Null for any other file.
 * Rejects with a `SheetError` if it is one of these but damaged, too large or from a newer version.
 */
export async function readRecordsFile(bytes: Uint8Array): Promise<FoundRecord[] | null> {
  if (!isZip(bytes) && !opensLikeJson(bytes)) return null;
  checkUnpackedBytes(bytes.length);
  const texts = (isZip(bytes) ? jsonFilesIn(bytes) : [bytes])
    .map(textOf)
    .filter((text) => FORMAT_MARK.test(text));
  return texts.length > 0 ? texts.flatMap(readRecordsJson) : null;
}
