import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { isEntryWrite, isRecordFetch, loseNextReply } from './testing/networks';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();
const idOf = ({ path }) => path.split('/').at(-1);

async function aGroup() {
  const teacher = await school.aTeacher();
  const students = [teacher.sam, await school.addStudent(teacher.app, 'Ava')];
  const changes = [1, 2, 3].flatMap((correct) =>
    students.map(({ id, trials }) => ({ studentId: id, entryId: randomUUID(), input: trials(correct) })),
  );
  return { ...teacher, students, changes };
}

it('stores a group’s session in one write, sends it in order, and fetches each student once', async () => {
  const { app, device, students, changes } = await aGroup();
  device.hasNetwork = false;
  device.disk.writes = 0;
  await app.actions().changeEntries(changes);
  expect([device.disk.writes, app.view().sync.pendingIds.size]).toEqual([1, 6]);
  await device.settled();
  app.kill();

  Object.assign(device, { hasNetwork: true, requests: [] });
  const restarted = await device.launch();
  await restarted.actions().changeEntries(changes);
  await device.settled();
  expect(device.requests.filter(isEntryWrite).map(idOf)).toEqual(changes.map(({ entryId }) => entryId));
  expect(device.requests.filter(isRecordFetch)).toHaveLength(2);
  for (const student of students) expect(await school.scoresOf(student)).toEqual([1, 2, 3]);
});

it('saves a session once, though a reply is lost and it is saved again', async () => {
  const { app, device, sam, changes } = await aGroup();
  loseNextReply(device, isEntryWrite);
  await Promise.all([1, 2].map(() => app.actions().changeEntries(changes)));
  await device.settled();
  await app.actions().changeEntries(changes);
  await device.settled();
  expect(app.entries(sam.id).map(({ version }) => version)).toEqual([1, 1, 1]);
  expect(app.view().sync).toMatchObject({ pendingIds: new Set(), refused: [] });
});

it.each([
  ['one entry is invalid', ({ changes }) => (changes[5].input.sdiMinutes = 999), 'invalid'],
  ['one entry is another student’s', ({ changes }) => (changes[5].entryId = changes[0].entryId), 'conflict'],
  ['the disk is full', ({ device }) => (device.disk.isFull = true), 'internal'],
])('saves none of a session when %s', async (_when, spoil, code) => {
  const group = await aGroup();
  spoil(group);
  await expect(group.app.actions().changeEntries(group.changes)).rejects.toMatchObject({ code });
  expect(await group.device.disk.names(`queue/${group.userId}`)).toEqual([]);
  expect(group.app.entries(group.sam.id)).toEqual([]);
});

it('edits, deletes and adds in one change, harmlessly when repeated', async () => {
  const { app, device, sam } = await school.aTeacher();
  const [edited, deleted] = [await sam.record(app, 1), await sam.record(app, 2)];
  const changes = [
    { studentId: sam.id, entryId: edited, input: sam.trials(5, { version: 2 }) },
    { studentId: sam.id, entryId: deleted, input: null },
    { studentId: sam.id, entryId: randomUUID(), input: sam.trials(6) },
  ];
  for (let time = 0; time < 2; time++) {
    await Promise.all([1, 2].map(() => app.actions().changeEntries(changes)));
    await device.settled();
  }
  expect([await school.scoresOf(sam), await school.historyOf(edited)]).toEqual([
    [5, 6],
    [1, 5],
  ]);
  expect(app.view().sync.refused).toEqual([]);
});

it('sends a missed session before its make-up, and both before their service can be deleted', async () => {
  const { app, device, sam } = await school.aTeacher();
  const { id: studentId, iepId } = sam;
  const [serviceId, missedId] = [randomUUID(), randomUUID()];
  const terms = [{ from: TODAY, minutes: 30, times: 2, per: 'week' }];
  await app.actions().saveService(studentId, serviceId, { version: 1, iepId, name: 'Speech', terms });
  const { sessionId, recordedAt } = sam.trials(0);
  const missed = { version: 1, iepId, sessionId, recordedAt, sessionDate: TODAY, serviceId };
  device.hasNetwork = false;
  await app.actions().changeEntries([
    { studentId, entryId: missedId, input: { ...missed, missedReason: 'student_absent', missedMinutes: 30 } },
    { studentId, entryId: randomUUID(), input: sam.trials(7, { serviceId, makesUpId: missedId }) },
  ]);
  await device.settled();
  device.hasNetwork = true;
  await expect(app.actions().deleteService(studentId, serviceId)).rejects.toMatchObject({ code: 'conflict' });
  expect(app.view().sync).toMatchObject({ pendingIds: new Set(), refused: [] });
  expect(app.entries(studentId).map(({ makesUpId }) => makesUpId)).toContain(missedId);
});

it('sees a change to an entry’s accommodations, and none in their order', async () => {
  const { app, device, sam } = await school.aTeacher();
  const ids = [randomUUID(), randomUUID()];
  for (const id of ids)
    await app.actions().saveAccommodation(sam.id, id, { version: 1, iepId: sam.iepId, text: `Break ${id}` });
  const entryId = await sam.record(app, 7, { accommodationIds: ids });
  const versionAfter = async (accommodationIds) => {
    await app.actions().saveEntry(sam.id, entryId, sam.trials(7, { accommodationIds }));
    await device.settled();
    return app.entries(sam.id)[0].version;
  };
  expect([await versionAfter([ids[1], ids[0]]), await versionAfter([ids[0]])]).toEqual([1, 2]);
  await app.actions().deleteAccommodation(sam.id, ids[1]);
  expect(app.view().record(sam.id).record.accommodations).toMatchObject([{ id: ids[0] }]);
});

it('writes a tap while the store is busy, without rebuilding the view', async () => {
  const { app, device } = await school.aTeacher();
  await device.settled();
  const view = app.view();
  let release;
  const busy = device.ports().lock('store', () => new Promise((resolve) => (release = resolve)));
  app.workspace().drafts.set('lesson', 'Seven of ten');
  await vi.waitFor(() => expect(device.disk.everything()).toContain('Seven of ten'));
  release();
  await busy;
  expect(app.view()).toBe(view);
});

it('takes a purged student out of a group’s draft, and keeps the others’ taps', async () => {
  const { app, device, students } = await aGroup();
  const [sam, ava] = students.map(({ id }) => id);
  const lesson = (minutes, ...ids) => ({
    minutes,
    attendees: ids.map((studentId) => ({ studentId, tallies: [{ marks: '+-+' }] })),
    taps: [{ place: {} }, ...ids.map((studentId) => ({ place: { studentId } }))],
  });
  const { drafts } = app.workspace();
  drafts.setLesson('lesson', lesson(15, sam, ava));
  await app.actions().deleteStudent(sam);
  expect(device.disk.everything()).not.toContain(sam);
  expect(drafts.get('lesson')).toEqual(lesson(15, ava));
  drafts.setLesson('lesson', lesson(20, sam, ava));
  await device.settled();
  app.kill();

  const restarted = await device.launch();
  expect(restarted.workspace().drafts.get('lesson')).toEqual(lesson(20, ava));
  await restarted.actions().deleteStudent(ava);
  expect(restarted.workspace().drafts.get('lesson')).toBeUndefined();
});
