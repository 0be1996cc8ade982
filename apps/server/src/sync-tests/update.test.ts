import { expect, it } from 'vitest';
import { openSchool } from './testing/school';

const school = openSchool();

it.each([
  ['once the update has installed', '2.0.0', 'none'],
  ['while the app is still blocked', '1.0.0', 'required'],
])('sends four entries that were pending at a required update, %s', async (_when, appVersion, kind) => {
  const { app, device, sam } = await school.aTeacher();
  await school.operator('app-version', '--latest', '2.0.0', '--minimum', '2.0.0');
  await app.updates.check();
  expect(app.updates.status.get()).toMatchObject({ kind: 'required', latest: '2.0.0' });
  device.hasNetwork = false;
  for (const correct of [1, 2, 3, 4]) await sam.record(app, correct);
  await device.settled();
  app.kill();

  Object.assign(device, { appVersion, hasNetwork: true });
  const restarted = await device.launch();
  expect([restarted.updates.status.get().kind, restarted.view().sync.pendingIds.size]).toEqual([kind, 4]);
  await restarted.refresh();
  expect(await school.scoresOf(sam)).toEqual([1, 2, 3, 4]);
});
