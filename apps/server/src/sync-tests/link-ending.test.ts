import { expect, it } from 'vitest';
import { aLink, DAY, visit } from './testing/links';
import { losingReplies, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();
const ENDED = { status: 'ended', view: null, recorder: null };

it('purges a revoked link in every tab, and lists what waited until it is discarded', async () => {
  const { link, browser, secret, entry, revoke, refresh, sam } = await aLink(school);
  const otherTab = await visit(browser, secret);
  const [stored, waiting] = [entry(1), entry(2)];
  browser.network = losingReplies;
  await link().saveEntries([stored, waiting]);
  link().draft.set('Half a note');
  await browser.settled();
  await revoke();
  browser.network = working;
  await refresh();
  otherTab.link().draft.set('Half a note');
  await browser.settled();

  browser.hasNetwork = false;
  const reloaded = await visit(browser, secret);
  for (const state of [link(), otherTab.link(), reloaded.link()]) {
    const refused = [{ entryId: waiting.entryId, goalTitle: 'Reads 20 words aloud', entry: waiting.input }];
    expect(state).toMatchObject({ ...ENDED, pendingCount: 0, refused });
    expect(state.draft.get()).toBeUndefined();
  }
  expect(await school.scoresOf(sam)).toEqual([1]);
  await expect(link().saveEntries([entry(3)])).rejects.toMatchObject({ code: 'link_ended' });
  await link().discard(waiting.entryId);
  expect(browser.disk.everything()).not.toMatch(/Reads|S\. K\.|Okafor|Half a note/);
});

it('ends as soon as a save finds it revoked, on a full disk too', async () => {
  const { link, browser, entry, revoke } = await aLink(school);
  await revoke();
  await link().saveEntries([entry(7)]);
  browser.disk.isFull = true;
  await browser.settled();
  expect(link()).toMatchObject({ ...ENDED, pendingCount: 1 });
  expect(browser.disk.everything()).not.toContain('expiresAt');
});

it('ends offline at its expiry, and still delivers what was recorded in time', async () => {
  const { app, link, browser, secret, entry, sam, linkId } = await aLink(school);
  browser.hasNetwork = false;
  await link().saveEntries([entry(7)]);
  link().draft.set('Half a note');
  await browser.settled();
  app.kill();
  browser.clockOffset = 3 * DAY;
  await school.expireLink(linkId);

  const reloaded = await browser.launch();
  const state = reloaded.links.stateOf(secret);
  const views = new Set();
  state.subscribe(() => views.add(state.get().view ?? null));
  await reloaded.refresh();
  expect([state.get().status, state.get().pendingCount, views]).toEqual(['ended', 1, new Set([null])]);
  expect(browser.disk.everything()).not.toMatch(/expiresAt|Half a note/);

  browser.hasNetwork = true;
  await reloaded.refresh();
  expect(state.get()).toMatchObject({ ...ENDED, pendingCount: 0, refused: [] });
  expect(await school.scoresOf(sam)).toEqual([7]);
});

it('takes the server’s word over a clock that runs ahead', async () => {
  const { browser, secret } = await aLink(school);
  browser.clockOffset = 3 * DAY;
  expect((await visit(browser, secret)).link()).toMatchObject({ status: 'ready', recorder: 'Ms. Okafor' });
});

it('pauses while its owner has lapsed, and then sends what was refused for that', async () => {
  const { link, browser, entry, teacher, refresh, sam } = await aLink(school);
  await school.endTrial(teacher.email, 10);
  await link().saveEntries([entry(7)]);
  await browser.settled();
  expect(link()).toMatchObject({ status: 'paused', refused: [{ entry: { correct: 7 } }] });
  await school.endTrial(teacher.email, -10);
  await refresh();
  expect(link()).toMatchObject({ status: 'ready', pendingCount: 0, refused: [] });
  expect(await school.scoresOf(sam)).toEqual([7]);
});
