import { totalMinutes } from '@iep/domain';
import { expect, it } from 'vitest';
import { failingWith, isEntryWrite, losingReplies, only, signInPage, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();
const pending = (app) => [...app.view().sync.pendingIds];

it('stores three entries once each, after a lost reply and an expired sign-in', async () => {
  const { app, device, sam, email } = await school.aTeacher();
  device.hasNetwork = false;
  const ids = [await sam.record(app, 5), await sam.record(app, 6), await sam.record(app, 7)];
  await device.settled();
  Object.assign(device, { hasNetwork: true, network: losingReplies });
  await app.refresh();
  expect(await school.scoresOf(sam)).toEqual([5]);

  device.network = working;
  await school.expireSignIns(email);
  await app.refresh();
  expect(app.view().sync).toMatchObject({ state: 'expired', refused: [] });
  expect(pending(app)).toEqual(ids);
  expect(app.entries(sam.id)).toHaveLength(3);

  await school.signIn(app, email);
  await device.settled();
  expect(await school.scoresOf(sam)).toEqual([5, 6, 7]);
  expect(app.view().sync.state).toBe('online');
  expect(pending(app)).toEqual([]);
});

it('makes one entry of five saves at once, each sent five times at once', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.network = only(isEntryWrite, async (request, deliver) => {
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => deliver(request)));
    return replies.find(({ ok }) => !ok) ?? replies[0];
  });
  const id = crypto.randomUUID();
  await Promise.all([1, 2, 3, 4, 5].map(() => app.actions().saveEntry(sam.id, id, sam.trials(7))));
  await device.settled();
  expect(await school.historyOf(id)).toEqual([7]);
  expect(totalMinutes(app.entries(sam.id))).toBe(15);
  expect(app.view().sync).toMatchObject({ refused: [], pendingIds: new Set() });
});

it.each([
  ['as an edit', 2],
  ['from a form that still takes it for new', 1],
])('keeps both versions when an unacknowledged entry is corrected %s', async (_how, version) => {
  const { app, device, sam } = await school.aTeacher();
  device.network = losingReplies;
  const id = await sam.record(app, 7);
  await device.settled();
  await app.actions().saveEntry(sam.id, id, sam.trials(8, { version }));
  await device.settled();
  expect(app.entries(sam.id)).toMatchObject([{ correct: 8, version: 2 }]);

  device.network = working;
  await app.refresh();
  expect(await school.historyOf(id)).toEqual([7, 8]);
  expect(app.entries(sam.id)).toMatchObject([{ correct: 8, version: 2 }]);
});

it('sends what was saved just before the app was killed, in order, though the clock went back', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.hasNetwork = false;
  const ids = [];
  for (const correct of [1, 2, 3, 4]) {
    ids.push(await sam.record(app, correct));
    device.clockOffset -= 60_000;
  }
  app.kill();
  Object.assign(device, { hasNetwork: true, requests: [] });
  const restarted = await device.launch();
  expect(restarted.entries(sam.id)).toHaveLength(4);
  await restarted.refresh();
  expect(device.requests.filter(isEntryWrite).map(({ path }) => path.split('/').at(-1))).toEqual(ids);
  expect(await school.scoresOf(sam)).toEqual([1, 2, 3, 4]);
});

it('says that three are waiting when a Wi-Fi sign-in page takes over after two', async () => {
  const { app, device, sam } = await school.aTeacher();
  let writes = 0;
  device.network = (request, deliver) =>
    (writes += Number(isEntryWrite(request))) > 2 ? signInPage() : deliver(request);
  for (const correct of [1, 2, 3, 4, 5]) await sam.record(app, correct);
  await app.refresh();
  expect(pending(app)).toHaveLength(3);
  expect(app.view().sync).toMatchObject({ state: 'offline', refused: [] });
  expect(app.entries(sam.id)).toHaveLength(5);
});

it.each([
  [429, 'rate_limited'],
  [500, 'internal'],
  [503, 'unavailable'],
])('keeps an entry waiting through any number of %i answers', async (status, code) => {
  const { app, device, sam } = await school.aTeacher();
  device.network = only(isEntryWrite, failingWith(status, code));
  const id = await sam.record(app, 7);
  for (let round = 0; round < 10; round++) await app.refresh();
  expect(pending(app)).toEqual([id]);
  device.network = working;
  await app.refresh();
  expect(await school.scoresOf(sam)).toEqual([7]);
});

it('never brings back a deleted entry when its first request arrives late', async () => {
  const { app, device, sam } = await school.aTeacher();
  const id = await sam.record(app, 7);
  await app.actions().deleteEntry(sam.id, id);
  await expect(app.actions().saveEntry(sam.id, id, sam.trials(7))).rejects.toThrow('was deleted');
  await device.settled();
  const { path, ...first } = device.requests.find(isEntryWrite);
  await device.server(path, first);
  await app.refresh();
  expect(app.entries(sam.id)).toEqual([]);
  expect(await school.scoresOf(sam)).toEqual([]);
});

it('refuses an invalid entry at once, naming the field', async () => {
  const { app, sam } = await school.aTeacher();
  await expect(sam.record(app, 11)).rejects.toMatchObject({ code: 'invalid', field: 'correct' });
  expect(pending(app)).toEqual([]);
});
