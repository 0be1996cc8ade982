import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { newDataDir } from '../testing/engines';
import { startTestServer } from '../testing/test-server';
import { appLinks } from './app-links';

const PRINT = Array(32).fill('AB').join(':');
const APPS = {
  IOS_APP_ID: 'ABCDE12345.org.school.iep',
  ANDROID_APP_ID: 'org.school.iep',
  ANDROID_CERT_SHA256: `${PRINT}, ${PRINT.replaceAll('AB', 'cd')}`,
};

test('the named apps may open invites', async () => {
  const server = await startTestServer({ DATA_DIR: await newDataDir(), ...APPS });
  const [apple, android] = await Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map(async (name) => {
      const reply = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
      expect(reply.headers.get('Content-Type')).toContain('application/json');
      return reply.json();
    }),
  ).finally(server.stop);
  expect(apple.applinks.details).toEqual([
    { appIDs: [APPS.IOS_APP_ID], components: expect.arrayContaining([{ '/': '/invite/*' }]) },
  ]);
  expect(android[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'org.school.iep',
    sha256_cert_fingerprints: [PRINT, PRINT.replaceAll('AB', 'CD')],
  });
});

test.each(['/apple-app-site-association', '/assetlinks.json'])(
  '%s is 404 with no app named',
  async (path) => {
    expect((await appLinks(readSettings({}).appLinks).request(path)).status).toBe(404);
  },
);

test.each([
  [{ IOS_APP_ID: 'org.school.iep' }, 'IOS_APP_ID must look like'],
  [{ ...APPS, ANDROID_CERT_SHA256: 'AB:CD' }, 'ANDROID_CERT_SHA256 must be'],
  [{ ANDROID_APP_ID: 'org.school.iep' }, 'ANDROID_APP_ID and ANDROID_CERT_SHA256 must both be set'],
])('%j is named at start', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
