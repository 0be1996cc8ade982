/** Fills dist/ with what an installed package runs. It then needs no source, bundler or workspace. */
import { cpSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleCommand } from './build-command.js';
import { licenseNotices } from './license-notices.js';
import { ROOT, runOrExit } from './run.js';

const DIST = join(ROOT, 'dist');
const COMMAND = join(DIST, 'iep-tracker.js');

/** A checkout also keeps the scripts of the build before, which have no compressed copy. */
const isOfThisBuild = (path) => !/_expo.*\.js$/.test(path) || existsSync(`${path}.br`);

runOrExit('node scripts/build-website.js');
rmSync(DIST, { recursive: true, force: true });
mkdirSync(DIST);
cpSync(join(ROOT, 'apps/client/dist/web'), join(DIST, 'website'), { recursive: true, filter: isOfThisBuild });
writeFileSync(COMMAND, await bundleCommand(COMMAND));
writeFileSync(join(DIST, 'THIRD-PARTY-LICENSES.txt'), licenseNotices());
