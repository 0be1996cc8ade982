import { zipSync, type ZipOptions } from 'fflate';
import { fileNamer } from './file-name';

/** A PDF is stored as it is, since it is already compressed. */
export function zipFiles(files: { name: string; bytes: Uint8Array }[]): Uint8Array {
  const freeName = fileNamer();
  const levelOf = (name: string): ZipOptions => ({ level: name.endsWith('.pdf') ? 0 : 3 });
  return zipSync(
    Object.fromEntries(files.map(({ name, bytes }) => [freeName(name), [bytes, levelOf(name)]])),
  );
}
