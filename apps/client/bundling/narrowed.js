/** Metro keeps a file whole, and these libraries are one file each. esbuild drops the exports that nothing names. */
const { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

const CLIENT = join(__dirname, '..');
const PACKAGES = join(CLIENT, '../../packages');
const FOLDER = join(CLIENT, '.expo/narrowed');

const NARROWED = Object.fromEntries(
  ['valibot', 'react-hook-form'].map((library) => [library, join(FOLDER, `${library}.js`)]),
);

function possibleImporters() {
  const sources = [CLIENT, ...readdirSync(PACKAGES).map((name) => join(PACKAGES, name))]
    .flatMap((folder) =>
      readdirSync(join(folder, 'src'), { recursive: true }).map((path) => join(folder, 'src', path)),
    )
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path));
  const resolvers = ['@hookform/resolvers', '@hookform/resolvers/valibot'].map((name) =>
    require.resolve(name),
  );
  return [...sources, ...resolvers].map((path) => readFileSync(path, 'utf8'));
}

const bundle = (contents) =>
  buildSync({
    stdin: { contents, resolveDir: CLIENT },
    outfile: 'bundle.js',
    bundle: true,
    format: 'esm',
    external: ['react'],
    write: false,
    metafile: true,
  });

/** A name is kept if it follows a dot or is imported anywhere in a file that mentions the library. */
function namesUsed(library, importers) {
  const texts = importers.filter((text) => text.includes(library));
  const uses = texts.flatMap((text) => text.match(/\.\w+|(?:import|export)\s*\{[^}]*\}/g) ?? []);
  const words = new Set(uses.join(' ').match(/\w+/g));
  return bundle(`export * from '${library}'`).metafile.outputs['bundle.js'].exports.filter((name) =>
    words.has(name),
  );
}

function writeNarrowedLibraries() {
  const importers = possibleImporters();
  mkdirSync(FOLDER, { recursive: true });
  for (const [library, file] of Object.entries(NARROWED)) {
    const { outputFiles } = bundle(`export { ${namesUsed(library, importers).join()} } from '${library}'`);
    // Another build may be reading it.
    writeFileSync(`${file}.${process.pid}`, outputFiles[0].text);
    renameSync(`${file}.${process.pid}`, file);
  }
}

module.exports = { NARROWED, writeNarrowedLibraries };
