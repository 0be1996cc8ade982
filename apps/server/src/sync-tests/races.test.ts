/** Rare orders of events, of the kinds that the fault simulation tries. */
import { addDays, entryContent } from '@iep/domain';
import { openClient } from '@iep/sync';
import { expect, it } from 'vitest';
import { isEntryWrite } from './testing/networks';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();

async function anAide() {
  const { sam } = await school.aTeacher();
  const aide = await school.aTeacher('Ava', 'cookie');
  await school.addAide(sam, aide);
  return { ...aide, sam };
}

/** Their entry was refused, and a late copy of its request has since created it. */
async function anAideWithLateCopy() {
  const aide = await anAide();
  const { app, device, sam } = aide;
  await school.revoke(sam, aide);
  const id = await sam.record(app, 3);
  await device.settled();
  await school.addAide(sam, aide);
  const { path, ...late } = device.requests.find(isEntryWrite);
  expect((await device.server(path, late)).status).toBe(200);
  return { ...aide, id };
}

it('keeps the fix of a refused entry that a late copy of its request has since created', async () => {
  const { app, device, sam, id } = await anAideWithLateCopy();

  await app.actions().saveEntry(sam.id, id, sam.trials(8, { version: 2 }));
  await device.settled();
  await app.refresh();
  expect(await school.historyOf(id)).toEqual([3, 8]);
});

it('lists such a fix in Needs attention if its author has lost access again', async () => {
  const aide = await anAideWithLateCopy();
  const { app, device, sam, id } = aide;
  await school.revoke(sam, aide);

  await app.actions().saveEntry(sam.id, id, sam.trials(8, { version: 2 }));
  await device.settled();
  expect(app.view().sync.refused).toMatchObject([{ code: 'not_found', entry: { correct: 8 } }]);
});

it('shows an entry that was saved just as its author signed out and in again', async () => {
  const { app, device, sam, email } = await school.aTeacher();
  const earlier = app.actions();
  await app.auth.signOut();
  await school.signIn(app, email);
  await app.refresh();
  await device.settled();
  const id = crypto.randomUUID();
  await earlier.saveEntry(sam.id, id, sam.trials(4));
  expect([...app.session.get().workspace.view.get().sync.pendingIds]).toEqual([id]);
});

it.each(['not yet', 'already'])(
  'does not let a form that began with a discarded edit replace another device’s, %s fetched',
  async (fetched) => {
    const { app, device, sam, email } = await school.aTeacher();
    const id = await sam.record(app, 1);
    await device.settled();
    const laptop = await school.aDevice(email);
    await laptop.app.actions().saveEntry(sam.id, id, sam.trials(8, { version: 2 }));
    await laptop.device.settled();

    if (fetched === 'already') await app.refresh();
    const beganWith = entryContent({ ...sam.trials(4, { version: 2 }), accommodationIds: [] });
    const edit = { studentId: sam.id, entryId: id, input: sam.trials(5, { version: 3 }), beganWith };
    await app.actions().changeEntries([edit]);
    await device.settled();
    expect(app.view().sync.refused).toMatchObject([{ code: 'conflict', entry: { correct: 5 } }]);
    expect(await school.scoresOf(sam)).toEqual([8]);
  },
);

it('does not say that an entry was deleted once its student has been purged', async () => {
  const aide = await anAide();
  const { app, device, sam } = aide;
  const id = await sam.record(app, 3);
  await device.settled();
  await school.revoke(sam, aide);
  await app.refresh();
  await expect(app.actions().deleteEntry(sam.id, id)).rejects.toMatchObject({ code: 'not_found' });
});

it('purges a draft whose student’s record never reached the disk', async () => {
  const { sam } = await school.aTeacher();
  const aide = await school.aTeacher('Ava');
  aide.device.disk.isFull = true;
  await school.addAide(sam, aide);
  aide.device.disk.isFull = false;
  aide.app.workspace().drafts.set('form', 'About Sam', sam.id);
  await aide.device.settled();
  aide.app.kill();
  await school.revoke(sam, aide);

  await (await aide.device.launch()).refresh();
  expect(aide.device.disk.everything()).not.toContain('About Sam');
});

it('stores the caseload again after a sign-out that was cut short in another tab', async () => {
  const { app, device, sam, userId } = await school.aTeacher();
  await device.disk.destroy(`cache/${userId}`);
  await app.refresh();
  const view = (await device.launch()).view();
  expect(view.record(sam.id).status).toBe('ready');
  expect(view.planner).not.toBeNull();
});

it('does not discard a newer refused change than the one that a tab shows', async () => {
  const { app, device, sam } = await school.aTeacher('Sam', 'cookie');
  const tooFar = { sessionDate: addDays(TODAY, 3) };
  const id = await sam.record(app, 3, tooFar);
  await device.settled();
  const frozenTab = await openClient({ ...device.ports(), tabs: { tell() {}, listen: () => () => {} } });
  await app.actions().saveEntry(sam.id, id, sam.trials(8, tooFar));
  await device.settled();

  const { actions, view } = frozenTab.session.get().workspace;
  await actions.discardRefused(id);
  expect(view.get().sync.refused).toMatchObject([{ entry: { correct: 8 } }]);
});

it('turns down a form for an entry that has since been moved to another student', async () => {
  const { app, device, sam } = await school.aTeacher();
  const ava = await school.addStudent(app, 'Ava');
  const id = await ava.record(app, 3);
  await device.settled();
  const saving = app.actions().saveEntry(sam.id, id, sam.trials(8, { version: 2 }));
  await expect(saving).rejects.toThrow('already saved for another student');
});
