import { expect, it } from 'vitest';
import { isRecordFetch, only, signInPage, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

it('says so when the disk is full, and shows no entry that it does not hold', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.disk.isFull = true;
  await expect(sam.record(app, 7)).rejects.toThrow('Free up some space');
  expect(app.entries(sam.id)).toEqual([]);
});

it('still sends its queue and shows new records when the disk has filled', async () => {
  const { app, device, sam, email } = await school.aTeacher();
  device.hasNetwork = false;
  for (const correct of [1, 2]) await sam.record(app, correct);
  await school.addStudent((await school.aDevice(email)).app, 'Ava');
  device.disk.isFull = device.hasNetwork = true;
  await app.refresh();
  expect(await school.scoresOf(sam)).toEqual([1, 2]);
  expect(app.view().caseload.records).toHaveLength(2);

  device.disk.isFull = false;
  await app.refresh();
  await device.settled();
  app.kill();
  const restarted = await device.launch();
  expect(restarted.view().caseload.records).toHaveLength(2);
  expect([restarted.entries(sam.id).length, restarted.view().sync.pendingIds.size]).toEqual([2, 0]);
});

it('shows an acknowledged entry after a restart, until the record that has it is on disk', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.network = only(isRecordFetch, signInPage);
  await sam.record(app, 7);
  await device.settled();
  device.network = working;
  device.disk.isFull = true;
  await app.refresh();
  app.kill();
  const restarted = await device.launch();
  expect([restarted.entries(sam.id).length, restarted.view().sync.pendingIds.size]).toEqual([1, 0]);
});

it.each([
  ['damaged', (disk, vault) => disk.damage(vault)],
  [
    'in another format',
    (disk, vault) =>
      disk
        .items(vault)
        .forEach((text, name, items) => items.set(name, text.replace('"format":1', '"format":0'))),
  ],
])('fetches again a cache that is %s', async (_how, spoil) => {
  const { app, device, sam, userId } = await school.aTeacher();
  app.kill();
  spoil(device.disk, `cache/${userId}`);
  const restarted = await device.launch();
  expect(restarted.view().caseload.status).toBe('loading');
  await restarted.refresh();
  expect(restarted.view().caseload).toMatchObject({
    status: 'ready',
    records: [{ student: { id: sam.id } }],
  });
});

it('keeps and counts a queued entry that it cannot read, and sends it once it can', async () => {
  const { app, device, sam, userId, email } = await school.aTeacher();
  device.hasNetwork = false;
  const id = await sam.record(app, 1);
  await device.settled();
  app.kill();
  const mend = device.disk.damage(`queue/${userId}`);
  device.hasNetwork = true;
  const restarted = await device.launch();
  await expect(restarted.actions().saveEntry(sam.id, id, sam.trials(5))).rejects.toThrow('can’t read');
  await sam.record(restarted, 2);
  await restarted.refresh();
  await restarted.auth.signOut();
  await school.signIn(restarted, email);
  expect([restarted.view().sync.unreadableCount, await school.scoresOf(sam)]).toEqual([1, [2]]);
  expect(await device.disk.names(`queue/${userId}`)).toContain(`entry/${id}`);

  mend();
  await restarted.refresh();
  expect([restarted.view().sync.unreadableCount, await school.scoresOf(sam)]).toEqual([0, [1, 2]]);
});

it('keeps drafts through a restart, an expired sign-in and a spell of full disk', async () => {
  const { app, device, sam, email } = await school.aTeacher();
  const { drafts } = app.workspace();
  drafts.set('abandoned', 1);
  await device.settled();
  device.disk.isFull = true;
  drafts.set('timer', { startedAt: 5 }, sam.id);
  drafts.remove('abandoned');
  expect(drafts.get('timer')).toEqual({ startedAt: 5 });
  await device.settled();
  device.disk.isFull = false;
  await school.expireSignIns(email);
  await app.refresh();
  app.kill();

  const restarted = await device.launch();
  await school.signIn(restarted, email);
  expect(['timer', 'abandoned'].map(restarted.workspace().drafts.get)).toEqual([{ startedAt: 5 }, undefined]);
});

it('stores a new entry without reading or rewriting any record', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.hasNetwork = false;
  for (let count = 0; count < 50; count++) await sam.record(app, 5);
  await device.settled();
  Object.assign(device.disk, { reads: 0, bytesWritten: 0 });
  await sam.record(app, 7);
  await device.settled();
  expect(device.disk.reads).toBeLessThan(4);
  expect(device.disk.bytesWritten).toBeLessThan(1100);
});
