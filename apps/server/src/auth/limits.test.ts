import { afterAll, beforeAll, expect, test } from 'vitest';
import { anEmail, apiClient, AS_TOKEN } from '../testing/api-client';
import { clusterUrl, describeOnPostgres } from '../testing/engines';
import { createDatabase } from '../testing/postgres-databases';
import { spawnServer } from '../testing/spawn-server';
import { startTestServer } from '../testing/test-server';
import { addAuthenticator, codeFrom, wrongCodeFor } from './testing/authenticators';

const [WRONG, LIMITED] = ['400 wrong_credentials code', '429 rate_limited'];
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describeOnPostgres('two server processes on one Postgres', () => {
  let here, there;
  beforeAll(async () => {
    const env = { DATABASE_URL: await createDatabase(clusterUrl), SECRET_KEY: 'k'.repeat(32) };
    [here, there] = await Promise.all([startTestServer(env), spawnServer({ env })]);
  }, 120_000);
  afterAll(() => Promise.all([here.stop(), there.stop()]));

  /** Takes turns between the two. */
  const post = (turn, path, body) =>
    apiClient((turn % 2 ? there : here).url).post(`/auth/${path}`, body, AS_TOKEN);
  async function atOnce(times, path, bodyOf) {
    const counts = {};
    const replies = await Promise.all(
      Array.from({ length: times }, (_, turn) => post(turn, path, bodyOf(turn))),
    );
    for (const { outcome } of replies) counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
  }
  const newCode = async (email) => (await post(0, 'code', { email })) && here.codeFor(email);

  test('a code works once, and has five tries between them', async () => {
    const email = anEmail();
    const first = await newCode(email);
    expect(await atOnce(6, 'sign-in/code', () => ({ email, code: first }))).toEqual({ 200: 1, [WRONG]: 5 });
    const code = await newCode(email);
    for (let turn = 0; turn < 5; turn++) await post(turn, 'sign-in/code', { email, code: another(code) });
    expect((await post(1, 'sign-in/code', { email, code })).outcome).toBe(WRONG);
  });

  test('they share the limits on codes sent, code guesses and password guesses', async () => {
    const [asker, email] = [anEmail(), anEmail()];
    expect(await atOnce(14, 'code', () => ({ email: asker }))).toEqual({ 200: 10, [LIMITED]: 4 });
    expect(await here.sql`select count(*) from private.codes where identifier like ${`%${asker}`}`).toEqual([
      { count: 1 },
    ]);
    expect(await atOnce(20, 'sign-in/code', () => ({ email, code: '000000' }))).toEqual({
      [WRONG]: 15,
      [LIMITED]: 5,
    });
    expect(await atOnce(14, 'sign-in/password', () => ({ email, password: 'a guess' }))).toEqual({
      '400 wrong_credentials password': 10,
      [LIMITED]: 4,
    });
  });

  test('an authenticator’s code works once, and its guesses are counted together', async () => {
    const person = await here.signIn();
    const { key } = await addAuthenticator(person);
    const challenges = [];
    for (let turn = 0; turn < 5; turn++)
      challenges.push(
        (await post(turn, 'sign-in/code', { email: person.email, code: await newCode(person.email) })).body,
      );
    const guess = (code) => () => ({ ...challenges[4], code });
    const code = codeFrom(key, 1);
    expect(await atOnce(4, 'sign-in/authenticator', (turn) => ({ ...challenges[turn], code }))).toEqual({
      200: 1,
      [WRONG]: 3,
    });
    await here.sql`delete from private.rate_limits`;
    expect(await atOnce(14, 'sign-in/authenticator', guess(wrongCodeFor(key)))).toEqual({
      [WRONG]: 10,
      [LIMITED]: 4,
    });
  });

  test('300 people at one network address sign in while one of them keeps guessing', async () => {
    await here.sql`delete from private.rate_limits`;
    const victim = anEmail();
    const outcomes = [];
    for (let group = 0; group < 6; group++) {
      const arrivals = Array.from({ length: 50 }, async (_, turn) => {
        const email = anEmail();
        return (await post(turn, 'sign-in/code', { email, code: await newCode(email) })).outcome;
      });
      await atOnce(30, 'sign-in/code', () => ({ email: victim, code: '000000' }));
      outcomes.push(...(await Promise.all(arrivals)));
    }
    expect(outcomes).toEqual(Array(300).fill('200'));
    // However long the guessing goes on, only its first 15 tries count against the school.
    expect(await here.sql`select used from private.rate_limits where key like 'client:%'`).toEqual([
      { used: 2 * 300 + 15 },
    ]);
  }, 120_000);

  test('the operator’s commands reach both', async () => {
    const [person, colleague] = [await here.signIn(), await here.signIn()];
    await addAuthenticator(person);
    expect(await there.command('remove-authenticator', person.email)).toContain('without an authenticator');
    expect(await there.command('sign-out', colleague.email)).toBe('Signed out 1 device.\n');
    expect((await colleague.get('/caseload')).outcome).toBe('401 device_signed_out');
    await expect(there.command('sign-out')).rejects.toThrow('either an address or --everyone');
  }, 120_000);
});
