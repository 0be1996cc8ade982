import { expect, it } from 'vitest';
import { aLink, visit } from './testing/links';
import { failingWith, isEntryWrite, losingReplies, signInPage, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

it('records offline through a reload, under the name at each save, and keeps nothing once sent', async () => {
  const { app, link, browser, secret, entry, teacher, sam, linkId } = await aLink(school);
  browser.hasNetwork = false;
  await link().saveEntries([entry(1, { note: 'After recess' }), entry(2)]);
  await link().setRecorder(' Mr. Diaz ');
  await link().saveEntries([entry(3)]);
  await browser.settled();
  const before = link();
  before.draft.set({ marks: '++-' });
  await browser.settled();
  expect(link()).toBe(before);
  app.kill();

  const reloaded = await visit(browser, secret);
  expect(reloaded.link()).toMatchObject({ status: 'ready', view: { initials: 'S. K.' }, isOnline: false });
  expect(reloaded.link()).toMatchObject({ recorder: 'Mr. Diaz', pendingCount: 3 });
  expect(reloaded.link().draft.get()).toEqual({ marks: '++-' });
  browser.hasNetwork = true;
  await reloaded.refresh();
  expect(reloaded.link()).toMatchObject({ isOnline: true, pendingCount: 0, refused: [] });
  expect(browser.disk.everything()).not.toContain('After recess');

  await teacher.app.refresh();
  const stored = teacher.app.entries(sam.id).map((each) => [each.correct, each.authorLabel, each.linkId]);
  expect(stored.sort()).toEqual([
    [1, 'Ms. Okafor', linkId],
    [2, 'Ms. Okafor', linkId],
    [3, 'Mr. Diaz', linkId],
  ]);
});

it('sends nothing of whoever is signed in, outlasts their sign-out, and names nothing by its secret', async () => {
  const other = await school.aTeacher('Ava', 'cookie');
  const { link, browser, secret, entry, refresh } = await aLink(school, other.device);
  await link().saveEntries([entry(7)]);
  await other.app.auth.signOut();
  await refresh();
  expect(link()).toMatchObject({ status: 'ready', recorder: 'Ms. Okafor', pendingCount: 0 });

  const calls = browser.requests.filter(({ path }) => path.startsWith('/api/link'));
  const headers = new Set(calls.flatMap((call) => Object.keys(call.headers)));
  expect(headers).toEqual(new Set(['X-Link', 'Content-Type']));
  const names = [...browser.disk.vaults].map(([vault, items]) => [vault, ...items.keys()]);
  expect(JSON.stringify([names, calls.map(({ path }) => path)])).not.toContain(secret);
});

it.each([
  ['lost replies', losingReplies],
  ['a Wi-Fi sign-in page', signInPage],
  ['a rate limit', failingWith(429, 'rate_limited')],
  ['a server fault', failingWith(500, 'internal')],
])('keeps an entry pending through %s, and stores it once', async (_fault, network) => {
  const { link, browser, entry, refresh, sam } = await aLink(school);
  browser.network = network;
  const seven = entry(7);
  await Promise.all([link().saveEntries([seven]), link().saveEntries([seven])]);
  await refresh();
  expect(link()).toMatchObject({ status: 'ready', pendingCount: 1, refused: [] });
  await expect(link().saveEntries([{ ...entry(8), entryId: seven.entryId }])).rejects.toThrow(
    'already saved',
  );
  browser.network = working;
  await refresh();
  expect([link().pendingCount, await school.scoresOf(sam)]).toEqual([0, [7]]);
});

it('shows each tab the other’s entries, and sends each once', async () => {
  const first = await aLink(school);
  const { browser, entry } = first;
  const tabs = [first, await visit(browser, first.secret)];
  browser.hasNetwork = false;
  await Promise.all(tabs.map(({ link }, index) => link().saveEntries([entry(index)])));
  await browser.settled();
  expect(tabs.map(({ link }) => link().pendingCount)).toEqual([2, 2]);
  Object.assign(browser, { hasNetwork: true, requests: [] });
  await Promise.all(tabs.map((tab) => tab.refresh()));
  expect(browser.requests.filter(isEntryWrite)).toHaveLength(2);
  expect(tabs.map(({ link }) => link().pendingCount)).toEqual([0, 0]);
});

it('sends what waits under a link from any page of the app', async () => {
  const { app, link, browser, entry, sam } = await aLink(school);
  browser.hasNetwork = false;
  await link().saveEntries([entry(7)]);
  await browser.settled();
  app.kill();
  browser.hasNetwork = true;
  await (await browser.launch()).refresh();
  expect(await school.scoresOf(sam)).toEqual([7]);
});

it('saves nothing of a batch with minutes in it, or on a full disk', async () => {
  const { link, browser, entry } = await aLink(school);
  browser.hasNetwork = false;
  await expect(link().saveEntries([entry(1), entry(2, { sdiMinutes: 5 })])).rejects.toThrow('only a score');
  browser.disk.isFull = true;
  await expect(link().saveEntries([entry(1), entry(2)])).rejects.toThrow('Free up some space');
  expect(link().pendingCount).toBe(0);
});

it('says why it cannot be opened, and opens once it can', async () => {
  const { secret, entry } = await aLink(school);
  const browser = school.aBrowser();
  expect((await visit(browser, '')).link().message).toContain('incomplete');
  browser.disk.isFull = true;
  const { link, refresh } = await visit(browser, secret);
  expect(link().message).toContain('Free up some space');
  browser.disk.isFull = browser.hasNetwork = false;
  await refresh();
  expect(link()).toEqual({ status: 'unreachable' });
  browser.hasNetwork = true;
  await refresh();
  await expect(link().saveEntries([entry(7)])).rejects.toThrow('Enter your name');
});
