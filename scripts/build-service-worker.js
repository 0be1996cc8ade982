import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './run.js';

/** Most caseloads never need a font above this size, so it is fetched only for those that do. */
const LARGE_FONT_BYTES = 500_000;
const NOT_PART_OF_THE_APP = ['/sw.js', '/metadata.json'];
/** The spreadsheet readers are large, and importing needs a connection anyway. */
const ONLINE_ONLY = /\/(?:text|xlsx)-[0-9a-f]+\.js$/;

const sha256 = (content, encoding) => createHash('sha256').update(content).digest(encoding);

/** Writes sw.js into an exported website, with the list of its files. */
export function buildServiceWorker(folder) {
  const all = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
    .map((path) => ({ url: `/${relative(folder, path).replaceAll(sep, '/')}`, bytes: readFileSync(path) }))
    .filter(({ url }) => !NOT_PART_OF_THE_APP.includes(url));
  const largeFonts = all
    .filter(({ url, bytes }) => url.endsWith('.ttf') && bytes.length > LARGE_FONT_BYTES)
    .map(({ url }) => url);
  // Each build has a cache of its own, so files need no revision. The hash refuses another build's page.
  const files = all
    .filter(({ url }) => !largeFonts.includes(url) && !ONLINE_ONLY.test(url))
    .map(({ url, bytes }) => ({ url, revision: null, integrity: `sha256-${sha256(bytes, 'base64')}` }));
  const id = sha256(JSON.stringify(files), 'hex').slice(0, 16);

  buildSync({
    entryPoints: [join(ROOT, 'scripts/service-worker.js')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ id, files, largeFonts }), 'process.env.NODE_ENV': '"production"' },
  });
}
