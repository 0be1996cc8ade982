import { ACCOUNT_HEADER } from '@iep/domain';
import { expect, test } from 'vitest';
import { deviceOf } from '../auth/device-names';
import { deleteExpired } from '../auth/expiry';
import { signOutDevices } from '../auth/operator-tasks';
import { apiClient } from '../testing/api-client';
import { describeServer } from '../testing/engines';

const WINDOWS_CHROME =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';
const REVOKED = '401 device_signed_out';

test.each([
  [WINDOWS_CHROME, 'Chrome on Windows', 'computer'],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1',
    'Safari on iOS',
    'phone',
  ],
  ['IEP-Tracker/0.1.0 (iPad)', 'The app on iPad', 'tablet'],
  ['Call 555-0100 for help/1.0 (x)', 'Unknown device', 'computer'],
  [undefined, 'Unknown device', 'computer'],
])('%s is shown as %s', (userAgent, deviceName, deviceKind) =>
  expect(deviceOf(userAgent)).toEqual({ deviceName, deviceKind }),
);

describeServer('signed-in devices', (server) => {
  const devicesOf = async (person) => (await person.get('/account/security')).body.devices;
  const reach = async (person) => (await person.get('/caseload')).outcome;
  async function browserOf({ id, email }, headers?) {
    await server.visitor.post('/auth/code', { email });
    const body = { email, code: await server.codeFor(email) };
    const reply = await server.visitor.post('/auth/sign-in/code', body, {
      'User-Agent': WINDOWS_CHROME,
      ...headers,
    });
    const Cookie = reply.headers.get('Set-Cookie').split(';')[0];
    return { ...apiClient(server.url, { Cookie, [ACCOUNT_HEADER]: id }), Cookie };
  }

  test('lists only your own, and signs out the one chosen', async () => {
    const [phone, stranger] = [await server.signIn(), await server.signIn()];
    const laptop = await browserOf(phone);
    const [own, other, ...rest] = await devicesOf(phone);
    expect([own, other, rest]).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, name: 'Chrome on Windows', hasAccess: true },
      [],
    ]);
    expect((await stranger.delete(`/account/devices/${other.id}`)).outcome).toBe('404 not_found');
    expect((await phone.delete(`/account/devices/${own.id}`)).outcome).toBe('404 not_found');
    expect(await reach(laptop)).toBe('200');
    for (let tries = 0; tries < 2; tries++)
      expect((await phone.delete(`/account/devices/${other.id}`)).outcome).toBe('204');
    await deleteExpired(server.database.owner);
    expect([await reach(laptop), await reach(phone), await devicesOf(phone)]).toEqual([
      REVOKED,
      '200',
      [own],
    ]);
  });

  test('signing out all others needs a fresh sign-in', async () => {
    const [old, stranger] = [await server.signIn(), await server.signIn()];
    await server.sql`update private.sessions set created_at = now() - interval '11 minutes' where user_id = ${old.id}`;
    const [fresh, third] = [await server.signIn(old.email), await server.signIn(old.email)];
    for (const path of ['/account/devices', `/account/devices/${(await devicesOf(fresh))[0].id}`])
      expect((await old.delete(path)).outcome).toBe('403 stale_sign_in');
    expect((await fresh.delete('/account/devices')).outcome).toBe('204');
    expect(await Promise.all([old, third, fresh, stranger].map(reach))).toEqual([
      REVOKED,
      REVOKED,
      '200',
      '200',
    ]);
  });

  test('signing in again gives a new token and ends the one that it replaces', async () => {
    const person = await server.signIn();
    const before = await browserOf(person);
    const after = await browserOf(person, { Cookie: before.Cookie });
    expect([await reach(before), await reach(after)]).toEqual(['401 signed_out', '200']);
    expect(await devicesOf(after)).toHaveLength(2);
  });

  test('a session ends after 90 days of steady use, and its device can still be told to wipe', async () => {
    const old = await server.signIn();
    const begun = (days) =>
      server.sql`update private.sessions set created_at = now() - make_interval(days => ${days}) where user_id = ${old.id}`;
    expect((await begun(89)) && (await reach(old))).toBe('200');
    expect((await begun(90)) && (await reach(old))).toBe('401 signed_out');
    const fresh = await server.signIn(old.email);
    expect((await devicesOf(fresh)).map(({ hasAccess }) => hasAccess)).toEqual([true, false]);
    await fresh.delete('/account/devices');
    expect(await reach(old)).toBe(REVOKED);
  });

  test('a poll writes nothing to its session', async () => {
    const person = await server.signIn();
    const version = () => server.sql`select xmin::text from private.sessions where user_id = ${person.id}`;
    const before = await version();
    await reach(person);
    expect(await version()).toEqual(before);
  });

  test('the operator signs out one account, or everyone', async () => {
    const [one, another] = [await server.signIn(), await server.signIn()];
    const signOut = (email?) => signOutDevices(server.database.owner, { email });
    expect([await signOut('nobody@school.example'), await signOut(one.email)]).toEqual([null, 1]);
    expect([await reach(one), await reach(another)]).toEqual([REVOKED, '200']);
    await signOut();
    expect(await reach(another)).toBe(REVOKED);
  });
});
