import { concatBytes } from '@noble/hashes/utils.js';
import { Unzip, UnzipInflate } from 'fflate';
import { checkUnpackedBytes } from '../limits';

/** Each step can unpack to a thousand times this before the total is looked at again. */
const STEP_BYTES = 8 * 1024;

/** The wanted files by name. The sizes that a ZIP declares may be false, so bytes are counted as they come. */
export function unzipWanted(
  zip: Uint8Array,
  isWanted: (name: string) => boolean,
): Record<string, Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    if (!isWanted(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      checkUnpackedBytes((unpacked += chunk.length));
      chunks.push(chunk);
      if (isLast) files[file.name] = concatBytes(...chunks.splice(0));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += STEP_BYTES)
    unzip.push(zip.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= zip.length);
  return files;
}
