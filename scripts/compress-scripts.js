import { readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

/** The best takes seconds a megabyte, so it is spent only on what a visitor waits for. */
const [BEST, QUICK] = [11, 7];

/** Writes a Brotli copy beside each script of an exported website, for the server to send as it is. */
export async function compressScripts(folder) {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const scripts = join(folder, '_expo/static/js/web');
  await Promise.all(
    readdirSync(scripts).map(async (name) => {
      const params = { [constants.BROTLI_PARAM_QUALITY]: page.includes(name) ? BEST : QUICK };
      const compressed = await promisify(brotliCompress)(await readFile(join(scripts, name)), { params });
      await writeFile(join(scripts, `${name}.br`), compressed);
    }),
  );
}
