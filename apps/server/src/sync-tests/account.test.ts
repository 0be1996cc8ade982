import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { failingWith, loseNextReply } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

describe.each(['token', 'cookie'])('deleting an account with a %s', (sessionKind) => {
  it('asks for a fresh sign-in, which keeps the workspace, and then leaves nothing behind', async () => {
    const { app, device, sam, email, userId } = await school.aTeacher('Zebulon', sessionKind);
    const workspace = app.workspace();
    await sam.record(app, 7, { sessionDate: '2099-01-01' });
    workspace.drafts.set('note', 'Half a sentence');
    await school.ageSignIns(email);
    await expect(app.actions().deleteAccount()).rejects.toMatchObject({ code: 'stale_sign_in' });
    expect(app.view().sync).toMatchObject({ state: 'online', refused: [{ code: 'future_date' }] });

    await school.signIn(app, email);
    expect(app.workspace()).toBe(workspace);
    await app.actions().deleteAccount();
    await device.settled();
    expect(app.session.get().status).toBe('signed-out');
    expect(device.disk.everything()).not.toMatch(new RegExp(`Zebulon|Half a sentence|${email}|${userId}`));
  });

  it('succeeds when the reply is lost, and first sends entries on other people’s students', async () => {
    const { sam } = await school.aTeacher();
    const aide = await school.aTeacher('Ava', sessionKind);
    await school.addAide(sam, aide);
    aide.device.hasNetwork = false;
    await sam.record(aide.app, 7);
    await aide.device.settled();
    aide.device.hasNetwork = true;
    loseNextReply(aide.device, ({ method }) => method === 'DELETE');
    await aide.app.actions().deleteAccount();
    expect([aide.app.session.get().status, await school.scoresOf(sam)]).toEqual(['signed-out', [7]]);
  });
});

it('does not take an expired sign-in for a deleted account', async () => {
  const { app, email } = await school.aTeacher();
  await school.expireSignIns(email);
  await expect(app.actions().deleteAccount()).rejects.toMatchObject({ code: 'signed_out' });
  expect(app.view().caseload.records).toHaveLength(1);
});

it('stores feedback once when its reply is lost', async () => {
  const { app, device } = await school.aTeacher();
  loseNextReply(device, ({ path }) => path.includes('/feedback/'));
  await app
    .actions()
    .sendFeedback(randomUUID(), { category: 'idea', message: 'Larger buttons', appVersion: '1.0.0' });
  expect((await school.operator('feedback')).match(/Larger buttons/g)).toHaveLength(1);
});

describe('suggestions', () => {
  const request = {
    goal_text: 'Will decode CVC words with 80% accuracy',
    measure: 'trials',
    baseline: 40,
    target: 80,
  };

  it('come from the server', async () => {
    const { app } = await school.aTeacher();
    expect((await app.actions().suggestObjectives(request)).at(-1)).toMatchObject({ target: 80 });
  });

  it.each([
    ['a fault', () => failingWith(503, 'unavailable'), 'unavailable'],
    [
      'a timeout',
      (device) => () => new Promise(() => setImmediate(() => device.timeOutRequests())),
      'unreachable',
    ],
  ])('are asked for once, and %s does not make the app say “offline”', async (_what, network, code) => {
    const { app, device } = await school.aTeacher();
    Object.assign(device, { requests: [], network: network(device) });
    const asking = app.actions().suggestObjectives(request);
    await expect(asking).rejects.toMatchObject({ code });
    expect([device.requests.length, app.view().sync.state]).toEqual([1, 'online']);
  });

  it('fail without a request when the app is offline', async () => {
    const { app, device } = await school.aTeacher();
    device.hasNetwork = false;
    await app.refresh();
    device.requests = [];
    await expect(app.actions().suggestObjectives(request)).rejects.toMatchObject({ code: 'unreachable' });
    expect(device.requests).toEqual([]);
  });
});
