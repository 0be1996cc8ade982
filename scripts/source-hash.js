import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE = /^(node_modules|dist|test|testing|fixtures|\..*)$|\.test\.tsx?$/;

function sourceFiles(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    );
}

/** Changes whenever a build of this app would. */
export function sourceHash(appFolder) {
  const hash = createHash('sha256');
  const folders = [join(ROOT, 'scripts'), appFolder, join(ROOT, 'packages')];
  const files = [join(ROOT, 'package-lock.json'), ...folders.flatMap(sourceFiles)];
  for (const file of files.sort()) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}
