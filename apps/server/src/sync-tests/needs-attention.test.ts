import { addDays } from '@iep/domain';
import { expect, it } from 'vitest';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();
const TOO_FAR = { sessionDate: addDays(TODAY, 3) };
const refused = (app) => app.view().sync.refused;

async function aRevokedAide() {
  const { sam } = await school.aTeacher();
  const aide = await school.aTeacher('Ava');
  await school.addAide(sam, aide);
  aide.device.hasNetwork = false;
  const ids = [];
  for (const correct of [1, 2, 3]) ids.push(await sam.record(aide.app, correct));
  await aide.sam.record(aide.app, 9);
  await aide.device.settled();
  await school.revoke(sam, aide);
  aide.device.hasNetwork = true;
  await aide.app.refresh();
  await aide.device.settled();
  return { ...aide, sam, ava: aide.sam, ids };
}

/** The same entry is edited on two devices, and the laptop's edit arrives first. */
async function aConflict(
  onLaptop = (actions, sam, id) => actions.saveEntry(sam.id, id, sam.trials(8, { version: 2 })),
) {
  const teacher = await school.aTeacher();
  const { app, device, sam, email } = teacher;
  const id = await sam.record(app, 7);
  await device.settled();
  const laptop = await school.aDevice(email);
  await onLaptop(laptop.app.actions(), sam, id);
  await laptop.device.settled();
  device.hasNetwork = false;
  await app.actions().saveEntry(sam.id, id, sam.trials(1, { version: 2 }));
  await app.actions().saveEntry(sam.id, id, sam.trials(2, { version: 3 }));
  device.hasNetwork = true;
  await app.refresh();
  await device.settled();
  return { ...teacher, id };
}

/** Saves as someone does who reads the warning and then saves again. */
async function saveDespite(warning, device, save) {
  await expect(save()).rejects.toMatchObject({ code: 'conflict', message: expect.stringContaining(warning) });
  device.clockOffset += 5000;
  await save();
  await device.settled();
}

it('sets aside a revoked aide’s entries with their labels, and sends those behind them', async () => {
  const { app, device, sam, ava, ids } = await aRevokedAide();
  app.kill();
  const restarted = await device.launch();
  expect(refused(restarted)).toMatchObject(
    ids.map((id) => ({
      entry: { id },
      action: 'save',
      reason: expect.stringContaining('You no longer have access'),
      studentName: 'Sam K.',
      goalTitle: 'Reads 20 words aloud',
    })),
  );
  expect(restarted.view().sync.pendingIds.size).toBe(0);
  expect(restarted.view().caseload.records.map(({ student }) => student.id)).toEqual([ava.id]);
  expect(await school.scoresOf(sam)).toEqual([]);
  expect(await school.scoresOf(ava)).toEqual([9]);
});

it('lets the author move, discard and retry refused entries', async () => {
  const { app, device, sam, ava, ids, email } = await aRevokedAide();
  await app.actions().saveEntry(ava.id, ids[0], ava.trials(1, { version: 2 }));
  await app.actions().discardRefused(ids[1]);
  await school.addAide(sam, { app, email });
  await app.actions().retryRefused(ids[2]);
  await device.settled();
  expect(refused(app)).toEqual([]);
  expect(await school.scoresOf(ava)).toEqual([1, 9]);
  expect(await school.scoresOf(sam)).toEqual([3]);
});

it('names the clock when it is three days fast, counts the entry nowhere, and takes a fix', async () => {
  const { app, device, sam } = await school.aTeacher();
  const id = await sam.record(app, 7, TOO_FAR);
  await device.settled();
  expect(refused(app)).toMatchObject([{ code: 'future_date', reason: expect.stringContaining('clock') }]);
  expect(app.entries(sam.id)).toEqual([]);

  await Promise.all([1, 2].map(() => app.actions().saveEntry(sam.id, id, sam.trials(7, { version: 2 }))));
  await device.settled();
  expect(refused(app)).toEqual([]);
  expect(await school.historyOf(id)).toEqual([7]);
});

it('needs no attention for a fault that was mended or deleted while it waited', async () => {
  const { app, device, sam } = await school.aTeacher();
  device.hasNetwork = false;
  const [mended, deleted] = [await sam.record(app, 7, TOO_FAR), await sam.record(app, 3, TOO_FAR)];
  await app.actions().saveEntry(sam.id, mended, sam.trials(7, { version: 2 }));
  await app.actions().deleteEntry(sam.id, deleted);
  device.hasNetwork = true;
  await app.refresh();
  expect(app.view().sync).toMatchObject({ refused: [], pendingIds: new Set() });
  expect(await school.scoresOf(sam)).toEqual([7]);
});

it('overwrites another device’s edit only when the user saves again after being told', async () => {
  const { app, device, sam, id } = await aConflict();
  expect(refused(app)).toMatchObject([{ code: 'conflict', entry: { correct: 2 } }]);
  expect(app.entries(sam.id)).toMatchObject([{ correct: 8 }]);
  await app.actions().retryRefused(id);
  await device.settled();
  expect(await school.historyOf(id)).toEqual([7, 8]);

  await saveDespite('80% (8 of 10), 15 min', device, () =>
    app.actions().saveEntry(sam.id, id, sam.trials(2, { version: 9 })),
  );
  expect(await school.historyOf(id)).toEqual([7, 8, 2]);
});

it('warns a form that was open before the conflict, and is not passed by a double tap', async () => {
  const { app, device, sam, id } = await aConflict();
  const save = () => app.actions().saveEntry(sam.id, id, sam.trials(3, { version: 4 }));
  await Promise.all([1, 2].map(() => expect(save()).rejects.toThrow('changed on another device')));
  await device.settled();
  expect(await school.historyOf(id)).toEqual([7, 8]);
  expect(refused(app)).toHaveLength(1);
});

it('saves an edit of an entry deleted elsewhere as a new entry, if asked', async () => {
  const { app, device, sam, id } = await aConflict((actions, sam, id) => actions.deleteEntry(sam.id, id));
  await saveDespite('deleted on another device', device, () =>
    app.actions().saveEntry(sam.id, id, sam.trials(2, { version: 3 })),
  );
  expect(refused(app)).toEqual([]);
  expect(await school.scoresOf(sam)).toEqual([2]);
  expect(app.entries(sam.id)[0].id).not.toBe(id);
});

it('counts a stored entry once after its refused edit is moved to another student', async () => {
  const { app, device, sam, id } = await aConflict();
  const ava = await school.addStudent(app, 'Ava');
  await saveDespite('changed on another device', device, () =>
    app.actions().saveEntry(ava.id, id, ava.trials(2, { version: 3 })),
  );
  expect([await school.scoresOf(sam), await school.scoresOf(ava), refused(app)]).toEqual([[], [2], []]);
});
