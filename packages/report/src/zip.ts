import { zipSync } from 'fflate';
import { fileNamer } from './file-name';

/** Stored as they are, since a PDF is already compressed. */
export function zipFiles(files: { name: string; bytes: Uint8Array }[]): Uint8Array {
  const freeName = fileNamer();
  return zipSync(Object.fromEntries(files.map(({ name, bytes }) => [freeName(name), bytes])), { level: 0 });
}
