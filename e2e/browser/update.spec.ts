import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../apps/server/src/testing/spawn-server';
import { buildServiceWorker } from '../../scripts/build-service-worker.js';
import { ROOT } from '../../scripts/run.js';
import { recordTrials, teacherOfSam } from '../journeys/steps';
import { expect, test as base } from './fixtures';
import { unlockBySignIn } from './lock-steps';

const BUILT_VERSION = JSON.parse(readFileSync(join(ROOT, 'apps/client/app.json'), 'utf8')).expo.version;

/** Turns the website into another build: every script gets a new name, and the old ones are gone. */
function rebuild(folder, from, to) {
  const scripts = join(folder, '_expo/static/js/web');
  for (const name of readdirSync(scripts)) if (name.endsWith('.br')) rmSync(join(scripts, name));
  const names = readdirSync(scripts).map((name) => [
    name,
    name.replace(/[0-9a-f]{32}/, randomBytes(16).toString('hex')),
  ]);
  function rewrite(path, newPath) {
    const text = names.reduce((all, [old, name]) => all.replaceAll(old, name), readFileSync(path, 'utf8'));
    rmSync(path);
    writeFileSync(
      newPath,
      text.replace(`scheme:"iep-tracker",version:"${from}"`, `scheme:"iep-tracker",version:"${to}"`),
    );
  }
  for (const [old, name] of names) rewrite(join(scripts, old), join(scripts, name));
  rewrite(join(folder, 'index.html'), join(folder, 'index.html'));
  buildServiceWorker(folder);
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async site({}, provide) {
    const websiteFolder = mkdtempSync(join(tmpdir(), 'iep-site-'));
    cpSync(join(ROOT, 'apps/client/dist/web'), websiteFolder, { recursive: true });
    const server = await spawnServer({ websiteFolder });
    let version = BUILT_VERSION;
    await provide({ ...server, publish: (next) => rebuild(websiteFolder, version, (version = next)) });
    await server.stop();
    rmSync(websiteFolder, { recursive: true });
  },
});

const scriptOf = (page) => page.locator('script[src*="/entry-"]').getAttribute('src');

/** Waits until the service worker in charge is the one of this page's build. */
const workerCatchesUp = (page) =>
  expect
    .poll(() =>
      page.evaluate(async () => {
        const { installing, waiting, active } = await navigator.serviceWorker.ready;
        const isKept = await caches.match(document.querySelector('script[src*="/entry-"]').src);
        return Boolean(isKept) && !installing && !waiting && active.state === 'activated';
      }),
    )
    .toBe(true);

test('a new build takes over at a reload, and an open tab keeps the files of its own', async ({
  visit,
  site,
}) => {
  const teacher = await teacherOfSam({ newPerson: () => visit(site) });
  const { page } = teacher;
  const builds = () =>
    page.evaluate(async () => (await caches.keys()).filter((name) => name.includes('build')));
  await workerCatchesUp(page);
  const [oldScript, [oldBuild]] = [await scriptOf(page), await builds()];

  site.publish('8.0.0');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  const newScript = await scriptOf(otherTab);
  expect(newScript).not.toBe(oldScript);
  await workerCatchesUp(otherTab);
  await otherTab.close();

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await teacher.press('Build a report');
  await teacher.press('Generate report');
  expect((await teacher.readPdf()).text).toContain('Sam K.');

  await site.kill();
  await teacher.openApp();
  await teacher.see('Sam K.');
  expect(await scriptOf(page)).toBe(newScript);

  await site.restart();
  site.publish('9.0.0');
  await page.reload();
  await workerCatchesUp(page);
  expect(await builds()).not.toContain(oldBuild);
});

test('a required update lands on the new build, and four pending entries sync', async ({ visit, site }) => {
  const teacher = await teacherOfSam({ newPerson: () => visit(site) });
  const { page } = teacher;
  await workerCatchesUp(page);
  const [studentPath] = /\/students\/[^/]+/.exec(page.url());
  const entryWrites = '**/api/students/*/entries/*';
  await page.context().route(entryWrites, (route) => route.abort());
  for (const correct of [1, 2, 3, 4]) await recordTrials(teacher, correct, { minutes: 15 });

  await site.command('app-version', '--latest', '9.0.0', '--minimum', '9.0.0');
  await page.clock.setFixedTime(Date.now() + 25 * 60 * 60 * 1000);
  await page.reload();
  await teacher.see('Update required');
  await teacher.setOnline(false);
  await page.reload();
  await teacher.see('Update required');
  await teacher.setOnline(true);

  site.publish('9.0.0');
  await teacher.press('Update now');
  await unlockBySignIn(teacher);
  await teacher.see(/4 entries waiting$/);
  await page.context().unroute(entryWrites);
  await page.goto(`${studentPath}/activity`);
  await teacher.see('4 entries · 60 SDI minutes');
  await teacher.notSee('Pending');
  const changes = await teacher.api('GET', `${studentPath}/changes`);
  expect(changes.entries).toHaveLength(4);
});
