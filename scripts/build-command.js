/** Bundles the `iep-tracker` command, which then starts in a fraction of the time and memory that its source takes. */
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { ROOT } from './run.js';
import { sourceHash } from './source-hash.js';

const SERVER = join(ROOT, 'apps/server');
const DIST = join(SERVER, 'dist');
const HOUR_MS = 3_600_000;

/** Each module still finds migrations and fonts from where its source lies. */
const keepSourceUrls = (folder) => ({
  name: 'keep-source-urls',
  setup: (bundler) =>
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const url = `new URL(${JSON.stringify(relative(folder, path).replaceAll(sep, '/'))}, import.meta.url)`;
      return { loader: 'ts', contents: (await readFile(path, 'utf8')).replaceAll('import.meta.url', url) };
    }),
});

/** The command as the contents of one file, which must be saved at this path. */
export async function bundleCommand(file) {
  const { dependencies } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  const esbuild = await import('esbuild');
  // One file, so that a running server needs nothing more from a folder that an update rewrites.
  const { outputFiles } = await esbuild.build({
    entryPoints: [join(SERVER, 'src/commands/main.ts')],
    absWorkingDir: ROOT,
    outfile: file,
    bundle: true,
    platform: 'node',
    format: 'esm',
    write: false,
    // These read files of their own, so they are installed beside the package.
    external: Object.keys(dependencies),
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
    plugins: [keepSourceUrls(dirname(file))],
  });
  await esbuild.stop();
  return outputFiles[0].contents;
}

/** A recent one may be about to be loaded by a command that started before the source changed. */
function removeOldBundles() {
  for (const path of readdirSync(DIST).map((name) => join(DIST, name)))
    if (Date.now() - statSync(path, { throwIfNoEntry: false })?.mtimeMs > HOUR_MS)
      rmSync(path, { force: true });
}

/** The path of the bundle of today's source, which is made if it is missing. Several may ask at once. */
export async function builtCommand() {
  const file = join(DIST, `${sourceHash(SERVER).slice(0, 16)}.js`);
  if (existsSync(file)) return file;
  const unfinished = `${file}.${process.pid}`;
  mkdirSync(DIST, { recursive: true });
  writeFileSync(unfinished, await bundleCommand(file));
  renameSync(unfinished, file);
  removeOldBundles();
  return file;
}
