import { expect, it } from 'vitest';
import { TestDevice } from './testing/test-device';

const HOUR = 60 * 60 * 1000;

/** A device on version 1.9.0, where nobody is signed in, and what the operator has set. */
function aDevice(versions) {
  const set = { latest: null, minimum: null, updateUrl: null, ...versions };
  const device = Object.assign(new TestDevice(async () => Response.json(set)), { appVersion: '1.9.0' });
  async function launch() {
    const { updates } = await device.launch();
    await updates.check();
    return { ...updates, kind: () => updates.status.get().kind };
  }
  return { set, device, launch };
}

it.each([
  [{}, 'none'],
  [{ latest: '1.9.0', minimum: '1.9.0' }, 'none'],
  [{ latest: '1.9.0-beta.1' }, 'none'],
  [{ latest: 'soon', minimum: 'two' }, 'none'],
  [{ latest: '1.10.0', minimum: '1.2.0' }, 'optional'],
  [{ minimum: '1.10.0' }, 'required'],
])('compares %j with 1.9.0 as versions', async (versions, kind) => {
  expect((await aDevice(versions).launch()).kind()).toBe(kind);
});

it('asks at most once in 24 hours, across launches and while left open', async () => {
  const { set, device, launch } = aDevice();
  await launch();
  set.latest = '2.0.0';
  device.clockOffset = 23 * HOUR;
  const app = await launch();
  expect([app.kind(), device.requests.length]).toEqual(['none', 1]);
  device.clockOffset = 25 * HOUR;
  await Promise.all([app.check(), app.check()]);
  expect([app.kind(), device.requests.length]).toEqual(['optional', 2]);
});

it('is not blocked by a failed check, and tries again at the next', async () => {
  const { device, launch } = aDevice({ minimum: '2.0.0' });
  const working = device.network;
  device.network = async () => new Response('<h1>Welcome to the school Wi-Fi</h1>');
  const app = await launch();
  expect(app.kind()).toBe('none');
  Object.assign(device, { network: working }).disk.isFull = true;
  await app.check();
  expect(app.kind()).toBe('required');
});

it('enforces the last known minimum offline, and cannot be dismissed', async () => {
  const { device, launch } = aDevice({ latest: '2.0.0', minimum: '2.0.0' });
  await (await launch()).dismiss();
  device.hasNetwork = false;
  expect((await launch()).kind()).toBe('required');
});

it.each([
  ['the next launch', (_app, launch) => launch()],
  ['a request to update', (app) => app.checkNow().then(() => app)],
])('is freed at %s once a mistaken minimum is corrected', async (_when, askAgain) => {
  const { set, launch } = aDevice({ minimum: '20.0.0' });
  const app = await launch();
  set.minimum = '1.0.0';
  expect([app.kind(), (await askAgain(app, launch)).kind()]).toEqual(['required', 'none']);
});

it('keeps a version dismissed, until there is a newer one', async () => {
  const { set, device, launch } = aDevice({ latest: '2.0.0' });
  await (await launch()).dismiss();
  device.clockOffset = 25 * HOUR;
  expect((await launch()).kind()).toBe('none');
  set.latest = '2.0.1';
  device.clockOffset = 50 * HOUR;
  expect((await launch()).kind()).toBe('optional');
});
