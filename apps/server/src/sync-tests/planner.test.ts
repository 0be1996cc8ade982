import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { failingWith, loseNextReply, only, working } from './testing/networks';
import { openSchool, TODAY } from './testing/school';

const school = openSchool();
const isPlannerFetch = ({ path }) => path.endsWith('/planner');
const groupsIn = (app) => app.view().planner.groups;

async function aTeacherWithGroup() {
  const teacher = await school.aTeacher();
  const groupId = randomUUID();
  const group = { version: 1, name: 'Red Robins', studentIds: [teacher.sam.id] };
  await teacher.app.actions().saveGroup(groupId, group);
  return { ...teacher, groupId, group };
}

it('shows a group in every tab and after an offline restart, locks it, and wipes it', async () => {
  const { app, device, groupId, group } = await aTeacherWithGroup();
  const tab = await device.launch();
  await app.actions().saveGroup(groupId, { ...group, version: 2, minutes: 20 });
  await device.settled();
  device.hasNetwork = false;
  for (const each of [app, tab, await device.launch()])
    expect(groupsIn(each)).toMatchObject([{ id: groupId, name: 'Red Robins', minutes: 20 }]);

  device.clockOffset = 31 * 24 * 60 * 60 * 1000;
  await app.refresh();
  expect(app.view().planner).toBeNull();
  await app.auth.signOut();
  expect(device.disk.everything()).not.toContain('Red Robins');
});

it('fetches the planner only when it has changed, and keeps its identity', async () => {
  const { app, device, sam } = await aTeacherWithGroup();
  const { planner } = app.view();
  device.requests = [];
  await sam.record(app, 7);
  await app.refresh();
  expect(device.requests.filter(isPlannerFetch)).toEqual([]);
  expect(app.view().planner).toBe(planner);
});

it('shows the other device’s group after a conflict, and deletes it though a reply is lost', async () => {
  const { app, device, email, groupId, group } = await aTeacherWithGroup();
  const laptop = await school.aDevice(email);
  await laptop.app.actions().saveGroup(groupId, { ...group, version: 2, name: 'Blue Jays' });
  const saving = app.actions().saveGroup(groupId, { ...group, version: 2, name: 'Owls' });
  await expect(saving).rejects.toMatchObject({ code: 'conflict' });
  expect(groupsIn(app)).toMatchObject([{ name: 'Blue Jays' }]);

  loseNextReply(device, ({ method }) => method === 'DELETE');
  await app.actions().deleteGroup(groupId);
  expect(groupsIn(app)).toEqual([]);
});

it('leaves a purged student out of a group before the planner is fetched again', async () => {
  const { app, sam } = await aTeacherWithGroup();
  await app.actions().deleteStudent(sam.id);
  expect(groupsIn(app)).toMatchObject([{ studentIds: [] }]);
});

it('shows a saved calendar in the planner and in the owner’s records', async () => {
  const { app, sam } = await school.aTeacher();
  const breaks = [{ name: 'Snow day', from: TODAY, to: TODAY }];
  await app.actions().saveCalendar({ version: 1, breaks });
  expect(app.view().planner.calendar).toEqual({ version: 1, breaks });
  expect(app.view().record(sam.id).record.breaks).toEqual(breaks);
});

it.each([
  [
    'the server fails to send',
    (device) => (device.network = only(isPlannerFetch, failingWith(500, 'internal'))),
  ],
  ['a full disk fails to store', (device) => (device.disk.isFull = true)],
])('shows the records, and later stores a planner that %s', async (_what, spoil) => {
  const { email } = await aTeacherWithGroup();
  const { app, device } = await school.aDevice(email, { refresh: false });
  spoil(device);
  await app.refresh();
  expect(app.view().caseload.records).toHaveLength(1);
  device.network = working;
  device.disk.isFull = false;
  await app.refresh();
  expect(groupsIn(await device.launch())).toHaveLength(1);
});
