import { expect, onTestFinished, test, vi } from 'vitest';
import { anEmail, AS_TOKEN } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { deleteExpired } from './expiry';

const WRONG_CODE = '400 wrong_credentials code';
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describeServer('signing in with a code', (server) => {
  const ask = (email, headers?) => server.visitor.post('/auth/code', { email }, headers);
  const redeem = (email, code) => server.visitor.post('/auth/sign-in/code', { email, code }, AS_TOKEN);
  const newCode = async (email) => (await ask(email)) && server.codeFor(email);

  test('creates the account and starts a 30-day trial, once', async () => {
    const email = anEmail();
    const { account } = (await redeem(email, await newCode(email))).body;
    expect(account).toMatchObject({ email, displayName: null, hasPassword: false, entitlement: 'trial' });
    expect((Date.parse(account.trialEndsAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1);
    const again = await redeem(` ${email.toUpperCase()} `, await newCode(email));
    expect(again.body.account).toEqual(account);
  });

  test('answers the same whether or not the address has an account', async () => {
    const [known, unknown] = [(await server.signIn()).email, anEmail()];
    for (const email of [known, unknown]) expect((await ask(email)).body).toEqual({ delivery: 'email' });
    const guess = async (email) => (await redeem(email, another(await server.codeFor(email)))).body;
    expect(await guess(known)).toEqual(await guess(unknown));
  });

  test('a code works once, even when sent several times at once', async () => {
    const email = anEmail();
    const code = await newCode(email);
    const replies = await Promise.all([1, 2, 3, 4].map(() => redeem(email, code)));
    expect(replies.map(({ outcome }) => outcome).sort()).toEqual(['200', WRONG_CODE, WRONG_CODE, WRONG_CODE]);
  });

  test('a code works only for its own address', async () => {
    expect((await redeem(anEmail(), await newCode(anEmail()))).outcome).toBe(WRONG_CODE);
  });

  test('a code is stored hashed, and expires after 10 minutes', async () => {
    const email = anEmail();
    const code = await newCode(email);
    const [stored] = await server.sql`
      select value, extract(epoch from expires_at - created_at) / 60 as minutes
      from private.codes where identifier like ${`%${email}`}`;
    expect(stored.value).not.toContain(code);
    expect(stored.minutes).toBeCloseTo(10, 0);
    await server.sql`update private.codes set expires_at = now() - interval '1 second'`;
    expect((await redeem(email, code)).outcome).toBe(WRONG_CODE);
  });

  test.each([
    [4, '200'],
    [5, WRONG_CODE],
  ])('after %i wrong tries the right code gives %s', async (tries, outcome) => {
    const email = anEmail();
    const code = await newCode(email);
    for (let i = 0; i < tries; i++) expect((await redeem(email, another(code))).outcome).toBe(WRONG_CODE);
    expect((await redeem(email, code)).outcome).toBe(outcome);
  });

  test('limits codes by address until the hour is over, and leaves colleagues alone', async () => {
    const email = anEmail();
    for (let i = 0; i < 10; i++) expect((await ask(email)).outcome).toBe('200');
    const refused = await ask(email);
    expect(refused.outcome).toBe('429 rate_limited');
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(3000);
    expect((await ask(anEmail())).outcome).toBe('200');
    await server.sql`update private.rate_limits set resets_at = now()`;
    expect((await ask(email)).outcome).toBe('200');
  });

  test('asking for new codes buys no more guesses', async () => {
    const email = anEmail();
    await Promise.all(Array.from({ length: 15 }, () => redeem(email, '000000')));
    expect((await redeem(email, await newCode(email))).outcome).toBe('429 rate_limited');
  });

  test('one client has a ceiling, which a forged header does not lift', async () => {
    await ask(anEmail());
    await server.sql`update private.rate_limits set used = 2000 where key like 'client:%'`;
    onTestFinished(() => server.sql`delete from private.rate_limits`);
    expect((await ask(anEmail(), { 'X-Forwarded-For': '192.0.2.1' })).outcome).toBe('429 rate_limited');
  });

  test('a failing mail server gives 503, uses up no tries, and is logged without the address', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const email = anEmail();
    server.inbox.isFailing = true;
    for (let i = 0; i < 11; i++) expect((await ask(email)).outcome).toBe('503 unavailable');
    server.inbox.isFailing = false;
    expect((await redeem(email, await newCode(email))).outcome).toBe('200');
    expect(log.mock.calls.join()).toContain('SMTP_URL');
    expect(log.mock.calls.join()).not.toContain(email);
  });

  test('clearing out expired rows keeps the live ones', async () => {
    const [gone, kept] = [await server.signIn(), await server.signIn()];
    await server.sql`update private.sessions set expires_at = now() - interval '1 second' where user_id = ${gone.id}`;
    await deleteExpired(server.database.owner);
    expect(
      await server.sql`select user_id from private.sessions where user_id in (${gone.id}, ${kept.id})`,
    ).toEqual([{ userId: kept.id }]);
  });
});
