import { describe, expect, it } from 'vitest';
import { holdNextReply, isRecordFetch } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

/** The status that the server gives to the credentials in the device's last request for the caseload. */
function probeOf(device) {
  const { path, headers } = device.requests.findLast(({ path }) => path.endsWith('/caseload'));
  return async () => (await device.server(path, { headers: { ...headers, 'If-None-Match': '' } })).status;
}

describe.each(['token', 'cookie'])('with a %s', (sessionKind) => {
  it('wipes records, drafts and files, and keeps unsent entries for their author alone', async () => {
    const other = await school.aTeacher('Ava');
    const { app, device, sam, email, userId } = await school.aTeacher('Sam', sessionKind);
    device.hasNetwork = false;
    const id = await sam.record(app, 7);
    app.workspace().drafts.set('note', 'Half a sentence', sam.id);
    await app.auth.signOut();
    await device.settled();
    expect(await device.disk.names(`cache/${userId}`)).toEqual([]);
    expect(await device.disk.names(`queue/${userId}`)).toEqual([`entry/${id}`]);
    expect(device.sharedFilesCleared).toBe(1);

    device.hasNetwork = true;
    await school.signIn(app, other.email);
    await app.refresh();
    expect(app.view().sync).toMatchObject({ state: 'online', pendingIds: new Set(), refused: [] });
    expect(await school.scoresOf(sam)).toEqual([]);

    await app.auth.signOut();
    await school.signIn(app, email);
    await app.refresh();
    expect(await school.scoresOf(sam)).toEqual([7]);
  });

  it('holds a sign-out made offline through a restart, and then tells the server', async () => {
    const { app, device } = await school.aTeacher('Sam', sessionKind);
    const probe = probeOf(device);
    device.hasNetwork = false;
    await app.auth.signOut();
    await device.settled();
    app.kill();
    device.hasNetwork = true;
    const restarted = await device.launch();
    expect([restarted.session.get().status, await probe()]).toEqual(['signed-out', 200]);
    await restarted.refresh();
    expect([restarted.session.get().status, await probe()]).toEqual(['signed-out', 401]);
  });

  it('ends the old sign-in and not the new one when the same person comes back', async () => {
    const { app, device, email } = await school.aTeacher('Sam', sessionKind);
    const probe = probeOf(device);
    device.hasNetwork = false;
    await app.auth.signOut();
    await device.settled();
    device.hasNetwork = true;
    await school.signIn(app, email);
    await app.refresh();
    await app.refresh();
    expect([app.view().sync.state, await probe()]).toEqual(['online', 401]);
  });

  it.each([
    ['signing out', (app) => app.auth.signOut()],
    ['an expired sign-in', (_app, email) => school.expireSignIns(email)],
  ])('shows the next user nothing from a late reply after %s', async (_how, leave) => {
    const next = await school.aTeacher('Ava');
    const first = await school.aTeacher('Zebulon');
    const { app, device } = await school.aDevice(first.email, { sessionKind, refresh: false });
    const { answered, release } = holdNextReply(device, isRecordFetch);
    const refreshing = app.refresh();
    await answered;
    const left = app.workspace();
    await leave(app, first.email);
    await school.signIn(app, next.email);
    left.drafts.set('note', 'Zebulon, from a form that is closing');
    release();
    await Promise.all([refreshing, app.refresh()]);
    await device.settled();
    expect(app.view().caseload.records).toMatchObject([{ student: { firstName: 'Ava' } }]);
    expect(left.view.get().caseload.records).toEqual([]);
    expect(device.disk.everything()).not.toContain('Zebulon');
  });
});

it('signs out with a full disk', async () => {
  const { app, device } = await school.aTeacher();
  const probe = probeOf(device);
  device.disk.isFull = true;
  await app.auth.signOut();
  await device.settled();
  expect([(await device.launch()).session.get().status, await probe()]).toEqual(['signed-out', 401]);
});

it('asks for a sign-in when the stored one cannot be read, and then sends the queue', async () => {
  const { app, device, sam, email } = await school.aTeacher();
  device.hasNetwork = false;
  await sam.record(app, 7);
  app.kill();
  device.disk.damage('device');
  device.hasNetwork = true;
  const restarted = await device.launch();
  expect(restarted.session.get().status).toBe('signed-out');
  await school.signIn(restarted, email);
  await restarted.refresh();
  expect(await school.scoresOf(sam)).toEqual([7]);
});

it('keeps a new name when an older copy of the account arrives after it', async () => {
  const { app, device } = await school.aTeacher();
  const { answered, release } = holdNextReply(device, ({ path }) => path.endsWith('/account'));
  const refreshing = app.refresh();
  await answered;
  await app.actions().saveProfile({ displayName: 'Dana Rivera' });
  release();
  await refreshing;
  expect(app.session.get().account.displayName).toBe('Dana Rivera');
});
