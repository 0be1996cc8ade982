import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { QUIET_EXPO, ROOT, runOrExit } from './run.js';

const CLIENT = join(ROOT, 'apps/client');
const [BUILT, UNFINISHED, STAMP] = ['web', 'web-unfinished', 'web.sha256'].map((name) =>
  join(CLIENT, 'dist', name),
);
const NOT_SOURCE = /^(node_modules|dist|test|testing|\..*)$|\.test\.tsx?$/;

function sourceFiles(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    );
}

function sourceHash() {
  const hash = createHash('sha256');
  const files = [
    join(ROOT, 'package-lock.json'),
    ...sourceFiles(CLIENT),
    ...sourceFiles(join(ROOT, 'packages')),
  ];
  for (const file of files.sort()) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

const hash = sourceHash();
if (!existsSync(BUILT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== hash) {
  console.log('Building the website…');
  runOrExit('npx expo export --platform web --output-dir dist/web-unfinished', {
    cwd: CLIENT,
    env: { ...QUIET_EXPO, CI: '1' },
  });
  rmSync(BUILT, { recursive: true, force: true });
  renameSync(UNFINISHED, BUILT);
  writeFileSync(STAMP, hash);
}
