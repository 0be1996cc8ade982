import { afterAll, beforeAll, expect, test } from 'vitest';
import { anEmail, AS_TOKEN, withToken } from '../testing/api-client';
import { newDataDir } from '../testing/engines';
import { startTestServer } from '../testing/test-server';
import { isWeak } from './weak-passwords';

const PASSWORD = 'correct horse battery';

let server;
beforeAll(async () => (server = await startTestServer({ DATA_DIR: await newDataDir() })));
afterAll(() => server.stop());

const post = (path, body) => server.visitor.post(`/auth/${path}`, body, AS_TOKEN);
const newCode = async (email) => (await post('code', { email })) && server.codeFor(email);

test.each([
  ...['1234567890', 'qwertyuiop', 'Basketball', 'password1234', 'P@ssw0rd123', 'aaaaaaaaaaaaaaaa'],
  ...[
    'IEPTracker2027',
    'teacher12345',
    'specialeducation',
    'dana.rivera1',
    'Lakeview2027',
    'dana.rivera@lakeview.org',
  ],
])('%s is too weak', async (password) =>
  expect(await isWeak(password, 'dana.rivera@lakeview.org')).toBe(true),
);

test.each(['purple crayon box', '83920174658291', 'mi gato come papas', '紫色的蜡笔盒子在桌子上面'])(
  '%s will do, whatever it is made of',
  async (password) => expect(await isWeak(password, 'dana.rivera@lakeview.org')).toBe(false),
);

test('a weak password keeps the code, and a long one is checked to its last character', async () => {
  const email = anEmail();
  const code = await newCode(email);
  const password = `${PASSWORD} staple `.padEnd(127, 'x') + 'Z';
  expect((await post('password', { email, code, password: 'password123' })).outcome).toBe(
    '400 invalid password',
  );
  expect((await post('password', { email, code, password })).outcome).toBe('200');
  for (const nearly of [password.slice(0, -1), password.toLowerCase()])
    expect((await post('sign-in/password', { email, password: nearly })).outcome).toBe(
      '400 wrong_credentials password',
    );
  expect((await post('sign-in/password', { email, password })).outcome).toBe('200');
});

test('a change needs the current password and a strong new one, and ends the other sessions', async () => {
  const email = anEmail();
  const { token } = (await post('password', { email, code: await newCode(email), password: PASSWORD })).body;
  const change = async (password, newPassword) =>
    (await post('password/change', { email, password, newPassword })).outcome;
  expect(await change('a guess', 'purple crayon box')).toBe('400 wrong_credentials password');
  expect(await change(PASSWORD, 'iloveyou123')).toBe('400 invalid newPassword');
  expect(await change(PASSWORD, 'purple crayon box')).toBe('200');
  expect((await withToken(server.url, token).get('/account')).outcome).toBe('401 signed_out');
  expect(await change(PASSWORD, 'green marker cap')).toBe('400 wrong_credentials password');
});
