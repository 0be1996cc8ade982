import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const NOTICE_FILE = /^(licen[sc]e|copying|notice)/i;
const RULE = `\n\n${'-'.repeat(79)}\n\n`;

const INTRODUCTION = `The command and the website in this folder are built from, or with, the works below.
Each library's source is the npm package of the name and version given.

The command holds fxa-common-password-list and incremental-encoder, unchanged.
Both are under the Mozilla Public License 2.0: https://mozilla.org/MPL/2.0/`;

const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8').trim();

/** Of the development tools, only Workbox ends up in the product, as the service worker. */
const mayBeBundled = ([path, { dev, link }]) =>
  path.includes('node_modules/') &&
  !link &&
  (!dev || path.includes('/workbox-')) &&
  existsSync(join(ROOT, path));

function noticeOf([path, { version, license = 'see its source' }]) {
  const texts = readdirSync(join(ROOT, path), { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
    .map(({ name }) => read(path, name));
  return [`${path.split('node_modules/').at(-1)} ${version} (${license})`, ...texts].join('\n\n');
}

/** Bundling drops the licenses of libraries and fonts, which must travel with their copies. */
export function licenseNotices() {
  const libraries = Object.entries(JSON.parse(read('package-lock.json')).packages).filter(mayBeBundled);
  const fonts = `The fonts\n\n${read('packages/report/fonts/OFL.txt')}`;
  return `${[INTRODUCTION, fonts, ...new Set(libraries.map(noticeOf))].join(RULE)}\n`;
}
