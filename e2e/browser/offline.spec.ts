import { spawnServer } from '../../apps/server/src/testing/spawn-server';
import { addStudent, recordTrials, SAM, teacherOfSam } from '../journeys/steps';
import { expect, test as base } from './fixtures';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async mortalServer({}, provide) {
    const server = await spawnServer();
    await provide(server);
    await server.stop();
  },
});

const devToolsOf = (page) => page.context().newCDPSession(page);

/** Waits until the website is kept, and empties the browser's own cache, which would hide a missing file. */
async function relyOnServiceWorker({ page }) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await (await devToolsOf(page)).send('Network.clearBrowserCache');
}

const keptUrls = ({ page }) =>
  page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists
      .flat()
      .map(({ url }) => url)
      .join('\n');
  });

const OUTAGES = {
  'with the network off': (teacher) => ({
    begin: () => teacher.setOnline(false),
    end: () => teacher.setOnline(true),
  }),
  'with the server killed': (_teacher, server) => ({ begin: server.kill, end: server.restart }),
};

for (const [how, outageFor] of Object.entries(OUTAGES)) {
  test(`${how}, the site reloads, records, makes a draft report, and then syncs one entry`, async ({
    visit,
    mortalServer,
  }) => {
    const teacher = await teacherOfSam({ newPerson: () => visit(mortalServer) });
    const { page } = teacher;
    const [studentPath] = /\/students\/[^/]+/.exec(page.url());
    const outage = outageFor(teacher, mortalServer);
    await relyOnServiceWorker(teacher);
    await outage.begin();

    await page.reload();
    await teacher.see(/^Offline/);
    await recordTrials(teacher, 7, { minutes: 15 });
    await teacher.press('Activity');
    await teacher.see('Pending');
    await page.goto(`${studentPath}/report`);
    await teacher.press('Generate report');
    const { text } = await teacher.readPdf();
    expect(text).toContain('Draft. Made offline');
    expect(text).toContain('70% (7 of 10) 15');
    await page.goto('/settings');
    await teacher.press('Export everything');
    expect(String(await teacher.download('Export CSV'))).toContain('7 of 10');

    await page.goto(`${studentPath}/activity`);
    await teacher.see('Pending');
    await outage.end();
    await teacher.notSee('Pending');
    const changes = await teacher.api('GET', `${studentPath}/changes`);
    expect(changes.entries).toMatchObject([{ correct: 7, sdiMinutes: 15 }]);
    expect(await keptUrls(teacher)).not.toContain('/api/');
  });
}

test('a large font is fetched ahead only for a caseload that needs it', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await relyOnServiceWorker(teacher);
  expect(await keptUrls(teacher)).not.toMatch(/\/(han|korean|emoji)\./);
  await teacher.openApp();
  await addStudent(teacher, '小明', 'L');
  await expect.poll(() => keptUrls(teacher)).toContain('/han.');
  await relyOnServiceWorker(teacher);
  await teacher.setOnline(false);

  await teacher.openApp();
  await teacher.press(SAM);
  await teacher.press('Build a report');
  await teacher.type(/^Notes for the family/, '小明');
  await teacher.press('Generate report');
  expect((await teacher.readPdf()).text).toContain('小明');
});

test('with the storage full, saving says so and the form stays filled', async ({ newPerson, server }) => {
  const teacher = await teacherOfSam({ newPerson });
  const devTools = await devToolsOf(teacher.page);
  const setQuota = (quota) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, ...quota });
  await teacher.press('Record progress');
  await setQuota({ quotaSize: 1 });
  // The browser goes on for a while with the free space that it last saw.
  const isFull = () =>
    teacher.page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open(crypto.randomUUID());
          opening.onupgradeneeded = () => opening.result.createObjectStore('filler').put('x', 1);
          opening.onsuccess = () => resolve(false);
          opening.onerror = () => resolve(true);
        }),
    );
  await expect.poll(isFull, { timeout: 60_000 }).toBe(true);

  await teacher.type('Number correct', '7');
  await teacher.type('Attempts', '10');
  await teacher.press('Save entry');
  await teacher.see('This device couldn’t store the change. Free up some space, then try again.');
  await teacher.notSee(/^Saved/);
  expect((await teacher.field('Number correct')).value).toBe('7');

  await setQuota({});
  await teacher.press('Save entry');
  await teacher.press('Activity');
  await teacher.see('1 entry · 0 SDI minutes');
});

test('a report that needs a font that was never fetched says so', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await relyOnServiceWorker(teacher);
  await teacher.setOnline(false);
  await teacher.press('Build a report');
  await teacher.type(/^Notes for the family/, '잘했어요');
  await teacher.press('Generate report');
  await teacher.see(/^This report needs a font that isn’t on this device yet/);
});
