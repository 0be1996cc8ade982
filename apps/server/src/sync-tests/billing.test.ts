import { expect, it } from 'vitest';
import { losingReplies, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();
const DAY = 24 * 60 * 60 * 1000;
const entitlementOf = (app) => app.workspace().entitlement();
const daysLeft = (app) => (Date.parse(app.session.get().account.entitledUntil) - Date.now()) / DAY;

it('knows of a lapse by the time that it reports the refusal', async () => {
  const { app, sam, email } = await school.aTeacher();
  await school.endTrial(email, 1);
  expect(entitlementOf(app)).toBe('trial');
  await expect(
    app.actions().saveStudent(sam.id, { ...sam.input, version: 2, grade: '4' }),
  ).rejects.toMatchObject({ code: 'lapsed' });
  expect(entitlementOf(app)).toBe('lapsed');
});

it.each([
  ['a purchase', ({ app }) => app.workspace().billing.purchase('monthly')],
  [
    'a license',
    ({ app, email }) => school.operator('grant', email, '--until', '2099-01-01').then(app.refresh),
  ],
])('sends entries that were refused for a lapse again after %s, and no others', async (_what, entitle) => {
  const teacher = await school.aTeacher();
  const { app, device, sam, email } = teacher;
  await sam.record(app, 1, { sessionDate: '2099-01-01' });
  await device.settled();
  await school.endTrial(email, 10);
  await sam.record(app, 7);
  await device.settled();
  expect((await app.workspace().billing.restore()).account.entitlement).toBe('lapsed');
  expect(app.view().sync.refused.map(({ code }) => code)).toEqual(['future_date', 'lapsed']);

  await entitle(teacher);
  await device.settled();
  expect([entitlementOf(app), await school.scoresOf(sam)]).toEqual(['active', [7]]);
  expect(app.view().sync.refused.map(({ code }) => code)).toEqual(['future_date']);
});

it('buys one month when a purchase whose reply was lost is tried again, even on a full disk', async () => {
  const { app, device, email } = await school.aTeacher();
  await school.endTrial(email, 1);
  device.network = losingReplies;
  await expect(app.workspace().billing.purchase('monthly')).rejects.toMatchObject({ code: 'unreachable' });
  Object.assign(device, { network: working }).disk.isFull = true;
  await app.workspace().billing.purchase('monthly');
  expect(entitlementOf(app)).toBe('active');
  expect(daysLeft(app)).toBeLessThan(32);
});

it('trusts the last answer for 7 days, through a restart, and still queues entries after that', async () => {
  const { app, device, sam } = await school.aTeacher();
  app.kill();
  Object.assign(device, { hasNetwork: false, clockOffset: 6.9 * DAY });
  const restarted = await device.launch();
  expect(entitlementOf(restarted)).toBe('trial');
  device.clockOffset = 7.1 * DAY;
  expect(entitlementOf(restarted)).toBe('unknown');
  await sam.record(restarted, 7);

  device.hasNetwork = true;
  await restarted.refresh();
  expect([entitlementOf(restarted), await school.scoresOf(sam)]).toEqual(['trial', [7]]);
});

it('does not know past the entitlement’s end, until the server answers', async () => {
  const { app, device, email } = await school.aTeacher();
  await school.endTrial(email, -1);
  await app.refresh();
  device.clockOffset = 2 * DAY;
  expect(entitlementOf(app)).toBe('unknown');
  // Only this device's clock is past the end.
  await app.refresh();
  expect(entitlementOf(app)).toBe('trial');
});
