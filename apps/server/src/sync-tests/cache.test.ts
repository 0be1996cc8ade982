import { expect, it } from 'vitest';
import {
  down,
  failingWith,
  holdNextReply,
  isCaseloadFetch,
  isRecordFetch,
  only,
  working,
} from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();
const DAY = 24 * 60 * 60 * 1000;
const names = (app) => app.view().caseload.records.map(({ student }) => student.firstName);

it('fetches the whole caseload, four at a time, and then only what changed', async () => {
  const { app, sam, email } = await school.aTeacher();
  for (let count = 0; count < 9; count++) await school.addStudent(app, `Student ${count}`);
  const laptop = await school.aDevice(email, { refresh: false });
  let [underWay, most] = [0, 0];
  laptop.device.network = (request, deliver) => {
    most = Math.max(most, ++underWay);
    return deliver(request).finally(() => underWay--);
  };
  expect(laptop.app.view().caseload.status).toBe('loading');
  await laptop.app.refresh();
  const before = laptop.app.view();
  expect([before.caseload.records.length, most]).toEqual([10, 4]);

  await laptop.app.refresh();
  expect(laptop.app.view().caseload).toBe(before.caseload);

  await sam.record(app, 7);
  await app.refresh();
  laptop.device.requests = [];
  await laptop.app.refresh();
  expect(laptop.device.requests.filter(isRecordFetch)).toMatchObject([
    { path: expect.stringContaining('since=') },
  ]);
  const changed = laptop.app
    .view()
    .caseload.records.filter((record) => !before.caseload.records.includes(record));
  expect(changed).toMatchObject([{ student: { id: sam.id }, entries: [{ correct: 7 }] }]);
});

it('tells a caseload that it never had from an empty one, and shows what it could fetch', async () => {
  const teacher = await school.aTeacher();
  await school.addStudent(teacher.app, 'Ava');
  const { app, device } = await school.aDevice(teacher.email, { refresh: false });
  device.hasNetwork = false;
  await app.refresh();
  expect([app.view().caseload.status, app.view().record(teacher.sam.id).status]).toEqual([
    'unavailable',
    'unavailable',
  ]);

  device.hasNetwork = true;
  device.network = only(({ path }) => path.includes(teacher.sam.id), failingWith(500, 'internal'));
  await app.refresh();
  expect([names(app), app.view().sync.lastSyncedAt]).toEqual([['Ava'], null]);
});

it('does not claim contact at launch, and says offline from the first failed try', async () => {
  const { app, device } = await school.aTeacher();
  app.kill();
  const restarted = await device.launch();
  expect(restarted.view().sync.wasReached).toBe(false);
  const statesAtEachTry = [];
  device.network = () => {
    statesAtEachTry.push(restarted.view().sync.state);
    return down();
  };
  await restarted.refresh();
  expect(statesAtEachTry).toEqual(['online', 'offline', 'offline', 'offline']);
  device.network = working;
  await restarted.refresh();
  expect(restarted.view().sync).toMatchObject({ state: 'online', wasReached: true });
});

it('shows a student opened by a link before the first list arrives', async () => {
  const { sam, email } = await school.aTeacher();
  const { app } = await school.aDevice(email, { refresh: false });
  await app.workspace().pollStudent(sam.id);
  await app.workspace().pollStudent('not an id');
  expect([sam.id, 'not an id'].map((id) => app.view().record(id).status)).toEqual(['ready', 'missing']);
  expect(app.view().caseload.status).toBe('loading');
});

it('neither hides a saved entry nor shows a deleted one while an older reply lands', async () => {
  const { app, device, sam } = await school.aTeacher();
  const old = await sam.record(app, 1);
  await device.settled();
  const { answered, release } = holdNextReply(device, isRecordFetch);
  const polling = app.workspace().pollStudent(sam.id);
  await answered;
  await app.actions().deleteEntry(sam.id, old);
  await sam.record(app, 7);
  const shown = new Set();
  app.workspace().view.subscribe(() => shown.add(String(app.entries(sam.id).map(({ correct }) => correct))));
  await expect.poll(() => app.view().sync.pendingIds.size, { timeout: 20_000 }).toBe(0);
  release();
  await polling;
  await device.settled();
  expect(shown).toEqual(new Set(['7']));
  expect(await device.disk.names(`queue/${app.session.get().account.id}`)).toEqual([]);
});

it('keeps a student who was added while an older list was on its way', async () => {
  const { app, device } = await school.aTeacher();
  const { answered, release } = holdNextReply(device, isCaseloadFetch);
  const refreshing = app.refresh();
  await answered;
  await school.addStudent(app, 'Ava');
  release();
  await refreshing;
  expect(names(app)).toEqual(['Sam', 'Ava']);
});

it.each([
  ['the list', (app) => app.refresh()],
  ['the open student’s poll', (app, sam) => app.workspace().pollStudent(sam.id)],
])('purges a student no longer shared, and drafts about them, through %s', async (_how, contact) => {
  const { sam } = await school.aTeacher('Zebulon');
  const aide = await school.aTeacher();
  const { app, device } = aide;
  await school.addAide(sam, aide);
  const { drafts } = app.workspace();
  drafts.set('note', 'Zebulon was tired', sam.id);
  drafts.set('new student', 'Ava');
  await school.revoke(sam, aide);
  await contact(app, sam);
  drafts.set('note', 'Zebulon, from a form that is still open', sam.id);
  await device.settled();
  expect(app.view().record(sam.id).status).toBe('missing');
  expect([drafts.get('note'), drafts.get('new student')]).toEqual([undefined, 'Ava']);
  expect(device.disk.everything()).not.toContain('Zebulon');
});

it('locks records after 30 days without contact, and keeps the queue', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.hasNetwork = false;
  await sam.record(app, 7);
  const statusAfter = async (days) => {
    device.clockOffset = days * DAY;
    await app.refresh();
    return app.view().record(sam.id).status;
  };
  expect([await statusAfter(29.9), await statusAfter(-31), await statusAfter(30)]).toEqual([
    'ready',
    'locked',
    'locked',
  ]);
  expect((await device.launch()).view().caseload).toEqual({ status: 'locked', records: [] });
  device.hasNetwork = true;
  expect(await statusAfter(30)).toBe('ready');
  expect(await school.scoresOf(sam)).toEqual([7]);
});

it('holds the rival edit of a student by the time it reports the conflict', async () => {
  const { app, sam, email } = await school.aTeacher();
  const laptop = await school.aDevice(email);
  await laptop.app.actions().saveStudent(sam.id, { ...sam.input, version: 2, firstName: 'Samuel' });
  const saving = app.actions().saveStudent(sam.id, { ...sam.input, version: 2, firstName: 'Sammy' });
  await expect(saving).rejects.toMatchObject({ code: 'conflict' });
  expect(names(app)).toEqual(['Samuel']);
});
