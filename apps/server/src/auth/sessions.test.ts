import { ACCOUNT_HEADER } from '@iep/domain';
import { expect, test } from 'vitest';
import { anEmail, apiClient, AS_TOKEN, withToken } from '../testing/api-client';
import { describeServer } from '../testing/engines';

const PASSWORD = 'correct horse battery';
const SIGNED_OUT = '401 signed_out';

describeServer('passwords and sessions', (server) => {
  async function setPassword(email, password = PASSWORD, headers: Record<string, string> = AS_TOKEN) {
    await server.visitor.post('/auth/code', { email });
    return server.visitor.post(
      '/auth/password',
      { email, code: await server.codeFor(email), password },
      headers,
    );
  }
  const tryPassword = (email, password = PASSWORD) =>
    server.visitor.post('/auth/sign-in/password', { email, password }, AS_TOKEN);

  test.each(['dana', "o'brien", 'pt&ot'])(
    '%s@ sets a password with a code, and it then works',
    async (name) => {
      const email = `${name}@school.example`;
      expect((await setPassword(email)).body.account).toMatchObject({ email, hasPassword: true });
      const { body, headers } = await tryPassword(email);
      expect(headers.has('Set-Cookie')).toBe(false);
      expect((await withToken(server.url, body.token).get('/account')).body.email).toBe(email);
    },
  );

  test('a wrong code sets no password, and a short password does not use up the code', async () => {
    const email = anEmail();
    const reset = async (code, password) =>
      (await server.visitor.post('/auth/password', { email, code, password })).outcome;
    expect(await reset('123456', PASSWORD)).toBe('400 wrong_credentials code');
    expect((await tryPassword(email)).outcome).toBe('400 wrong_credentials password');
    await server.visitor.post('/auth/code', { email });
    const code = await server.codeFor(email);
    expect(await reset(code, 'short')).toBe('400 invalid password');
    expect(await reset(code, PASSWORD)).toBe('200');
  });

  test('a wrong password, no password, an unproven address and no account all answer alike', async () => {
    const [known, unproven] = [anEmail(), anEmail()];
    for (const email of [known, unproven]) await setPassword(email);
    await server.sql`update private.users set email_verified = false where email = ${unproven}`;
    const wrong = await tryPassword(known, 'something else');
    expect(wrong.outcome).toBe('400 wrong_credentials password');
    for (const email of [(await server.signIn()).email, unproven, anEmail()]) {
      expect((await tryPassword(email)).body).toEqual(wrong.body);
    }
  });

  test('a reset ends the other sessions and the old password', async () => {
    const email = anEmail();
    const before = (await setPassword(email)).body.token;
    const after = (await setPassword(email, 'another long password')).body.token;
    expect((await withToken(server.url, before).get('/account')).outcome).toBe(SIGNED_OUT);
    expect((await withToken(server.url, after).get('/account')).outcome).toBe('200');
    expect((await tryPassword(email)).outcome).toBe('400 wrong_credentials password');
  });

  test('password guesses are limited, and a code still lets the owner in', async () => {
    const email = anEmail();
    await setPassword(email);
    await Promise.all(Array.from({ length: 10 }, () => tryPassword(email, 'a guess')));
    expect((await tryPassword(email)).outcome).toBe('429 rate_limited');
    await server.signIn(email);
    expect((await tryPassword(email)).outcome).toBe('200');
  });

  test('the website gets a cookie that scripts and other sites cannot use, and signing out ends it', async () => {
    const { body, headers } = await setPassword(anEmail(), PASSWORD, {});
    const cookie = headers.get('Set-Cookie') ?? '';
    expect(body.token).toBeUndefined();
    expect(cookie).toMatch(/HttpOnly.*SameSite=Strict/);
    const browser = apiClient(server.url, {
      Cookie: cookie.split(';')[0],
      [ACCOUNT_HEADER]: body.account.id,
    });
    expect((await browser.get('/account')).body).toEqual(body.account);
    const signedOut = await browser.post('/auth/sign-out', {});
    expect(signedOut.outcome).toBe('204');
    expect(signedOut.headers.get('Set-Cookie')).toContain('Max-Age=0');
    expect((await browser.get('/account')).outcome).toBe(SIGNED_OUT);
    expect((await browser.post('/auth/sign-out', {})).outcome).toBe('204');
  });

  test('a request meant for another account is refused, and cannot sign this one out', async () => {
    const [last, next] = [await server.signIn(), await server.signIn()];
    const meantForLast = { [ACCOUNT_HEADER]: last.id };
    expect((await next.put('/account', { displayName: 'Last' }, meantForLast)).outcome).toBe(SIGNED_OUT);
    expect((await next.post('/auth/sign-out', {}, meantForLast)).outcome).toBe(SIGNED_OUT);
    expect((await next.get('/account', { [ACCOUNT_HEADER]: next.id })).body.displayName).toBeNull();
  });

  test('what the database stores does not work as a token', async () => {
    const { id } = await server.signIn();
    const [{ token }] = await server.sql`select token from private.sessions where user_id = ${id}`;
    expect((await withToken(server.url, token).get('/account')).outcome).toBe(SIGNED_OUT);
  });

  test('a session lasts 30 days from its last use', async () => {
    const person = await server.signIn();
    async function returnAfter(days) {
      await server.sql`
        update private.sessions set expires_at = expires_at - make_interval(days => ${days}),
          updated_at = updated_at - make_interval(days => ${days})
        where user_id = ${person.id}`;
      return (await person.get('/caseload')).outcome;
    }
    expect([await returnAfter(29), await returnAfter(29), await returnAfter(31)]).toEqual([
      '200',
      '200',
      SIGNED_OUT,
    ]);
  });
});
