import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { down, holdNextReply, loseNextReply, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

const isEventBatch = ({ path }) => path.endsWith('/access-events');
const waitingOn = ({ device, userId }) => device.disk.items(`events/${userId}`).size;
const logOf = async (student, kind) =>
  (await student.owner.actions().fetchWholeAccessLog(student.id, { kind })).map(
    ({ role, summary }) => `${role}: ${summary}`,
  );

test('offline events outlast a kill, a sign-out and being revoked, and go only under their author', async () => {
  const { sam } = await school.aTeacher();
  const aide = await school.aDevice(`${randomUUID()}@school.example`);
  await school.addAide(sam, aide);
  aide.device.network = down;
  await aide.app.actions().noteView([sam.id]);
  await aide.app.actions().noteExport('saved', 'csv', [sam.id]);
  expect(aide.app.view().sync.pendingIds.size).toBe(0);
  aide.app.kill();
  const app = await aide.device.launch();
  await app.auth.signOut();
  await school.revoke(sam, aide);

  aide.device.network = working;
  await school.signIn(app, `${randomUUID()}@school.example`);
  await app.refresh();
  expect(waitingOn(aide)).toBe(2);
  await school.signIn(app, aide.email);
  await app.refresh();
  await expect.poll(() => waitingOn(aide)).toBe(0);
  expect(await logOf(sam, 'viewed')).toEqual(['Aide: Opened the record']);
  expect(await logOf(sam, 'exported')).toEqual(['Aide: Saved the goals and entries as CSV']);
});

test('a backlog goes in batches, once each though a reply is lost, and the log is never stored', async () => {
  const teacher = await school.aTeacher();
  const { sam, app, device } = teacher;
  loseNextReply(device, isEventBatch);
  await app.actions().noteExport('printed', 'report', Array(1010).fill(sam.id));
  await expect.poll(() => device.network).toBe(working);
  expect(app.view().sync.state).toBe('online');
  expect(await logOf(sam, 'exported')).toHaveLength(1010);
  expect(waitingOn(teacher)).toBe(0);
  const sizes = device.requests.filter(isEventBatch).map(({ body }) => JSON.parse(body).events.length);
  expect(sizes).toEqual([200, 200, 200, 200, 200, 200, 10]);
  expect(device.disk.everything()).not.toContain('Printed');
});

test('a stuck batch holds back no entry, and a view is noted once an hour', async () => {
  const teacher = await school.aTeacher();
  const { sam, app, device } = teacher;
  const held = holdNextReply(device, isEventBatch);
  await app.actions().noteView([sam.id]);
  await held.answered;
  await app.actions().noteView([sam.id]);
  await sam.record(app, 7);
  await app.refresh();
  expect(await school.scoresOf(sam)).toEqual([7]);
  expect(waitingOn(teacher)).toBe(1);
  held.release();
  device.clockOffset = 61 * 60_000;
  await app.actions().noteView([sam.id]);
  expect(await logOf(sam, 'viewed')).toHaveLength(2);
});

test('with a full disk an export is still logged, and deleting the account leaves no event behind', async () => {
  const teacher = await school.aTeacher();
  const { sam, app, device } = teacher;
  device.disk.isFull = true;
  await app.actions().noteExport('shared', 'service_log', [sam.id]);
  expect(await logOf(sam, 'exported')).toEqual(['Case manager: Shared a service log']);

  device.disk.isFull = false;
  device.network = (request, deliver) => (isEventBatch(request) ? down() : deliver(request));
  await app.actions().noteView([sam.id]);
  expect(waitingOn(teacher)).toBe(1);
  await app.actions().deleteAccount();
  expect(waitingOn(teacher)).toBe(0);
});
