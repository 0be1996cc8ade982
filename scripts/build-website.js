import { cpSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildServiceWorker } from './build-service-worker.js';
import { compressScripts } from './compress-scripts.js';
import { QUIET_EXPO, ROOT, runOrExit } from './run.js';
import { sourceHash } from './source-hash.js';

const CLIENT = join(ROOT, 'apps/client');
const [BUILT, UNFINISHED, STAMP] = ['web', 'web-unfinished', 'web.sha256'].map((name) =>
  join(CLIENT, 'dist', name),
);

/** For open tabs that no service worker looks after. The list in sw.js keeps this to one build back. */
function keepLastBuildsScripts() {
  if (!existsSync(join(BUILT, 'sw.js'))) return;
  const listed = readFileSync(join(BUILT, 'sw.js'), 'utf8');
  cpSync(join(BUILT, '_expo'), join(UNFINISHED, '_expo'), {
    recursive: true,
    force: false,
    filter: (path) => listed.includes(basename(path)),
  });
}

const hash = sourceHash(CLIENT);
if (!existsSync(BUILT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== hash) {
  console.log('Building the website…');
  runOrExit('npx expo export --platform web --output-dir dist/web-unfinished', {
    cwd: CLIENT,
    env: { ...QUIET_EXPO, CI: '1' },
  });
  buildServiceWorker(UNFINISHED);
  await compressScripts(UNFINISHED);
  keepLastBuildsScripts();
  rmSync(BUILT, { recursive: true, force: true });
  renameSync(UNFINISHED, BUILT);
  writeFileSync(STAMP, hash);
}
