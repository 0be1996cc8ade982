import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** A store is built as a draft, is renamed once it is whole, and then takes the place of any other. */
export const storePaths = (dataDir: string) => ({
  draft: join(dataDir, 'postgres.new'),
  whole: join(dataDir, 'postgres.whole'),
  folder: join(dataDir, 'postgres'),
});

export function hasEmbeddedStore(dataDir: string): boolean {
  const { folder, whole } = storePaths(dataDir);
  return existsSync(folder) || existsSync(whole);
}
