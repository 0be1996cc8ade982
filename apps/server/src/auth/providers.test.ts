import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { anEmail, AS_TOKEN, withToken } from '../testing/api-client';
import { newDataDir } from '../testing/engines';
import { startTestServer } from '../testing/test-server';
import { loadKeys } from './keys';
import { createProviders } from './providers';
import { addAuthenticator, codeFrom } from './testing/authenticators';
import { startOpenIdProvider } from './testing/openid-provider';

const REFUSED = '400 wrong_credentials';
const VOUCHED = { google: { email_verified: true, hd: 'school.example' }, microsoft: { xms_edov: true } };

let server, siteUrl, log;
const at = {};
beforeAll(async () => {
  for (const name of ['google', 'microsoft']) at[name] = await startOpenIdProvider(name);
  server = await startTestServer({ DATA_DIR: await newDataDir(), ...at.google.env, ...at.microsoft.env });
  siteUrl = server.url.replace('127.0.0.1', 'localhost');
  for (const provider of Object.values(at)) provider.register(siteUrl);
  log = vi.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => vi.useRealTimers());
afterAll(() => Promise.all([server.stop(), at.google.stop(), at.microsoft.stop(), log.mockRestore()]));

const someone = (provider, claims?) => ({
  sub: randomUUID(),
  email: anEmail(),
  ...VOUCHED[provider],
  ...claims,
});

async function begin(provider, person, { headers = AS_TOKEN, choice, alter = (url) => url } = {}) {
  at[provider].person = person;
  const { url, attempt } = (await server.visitor.post('/auth/provider', { provider }, headers)).body;
  const back = await at[provider].visit(alter(url), choice);
  return { url, back, attempt, answer: back.split('#')[1] };
}
const finish = ({ attempt, answer }) =>
  server.visitor.post('/auth/sign-in/provider', { attempt, answer }, AS_TOKEN);
const signIn = async (provider, person, options?) => finish(await begin(provider, person, options));

test.each(['google', 'microsoft'])(
  '%s makes an account, which is then known by subject alone',
  async (provider) => {
    const person = someone(provider);
    const { account, token } = (await signIn(provider, person)).body;
    expect(account).toMatchObject({ email: person.email, entitlement: 'trial' });
    expect((await withToken(server.url, token).get('/caseload')).outcome).toBe('200');
    const colleague = await server.signIn();
    expect((await signIn(provider, { ...person, email: colleague.email })).body.account.id).toBe(account.id);
  },
);

test('asks with PKCE, state and nonce, and hands back only a one-time code', async () => {
  const person = someone('google');
  const [inApp, onWeb] = [await begin('google', person), await begin('google', person, { headers: {} })];
  expect(Object.fromEntries(new URL(inApp.url).searchParams)).toMatchObject({
    ...{
      response_type: 'code',
      scope: 'openid email',
      code_challenge_method: 'S256',
      prompt: 'select_account',
    },
    ...{ state: expect.stringMatching(/.{40}/), nonce: expect.stringMatching(/.{40}/) },
  });
  expect([inApp.back.split('#')[0], onWeb.back.split('#')[0]]).toEqual(['iep-tracker://sign-in', '/sign-in']);
  expect([...new URLSearchParams(inApp.answer).keys()].sort()).toEqual(['code', 'iss', 'provider', 'state']);
  expect([(await finish(inApp)).outcome, (await finish(inApp)).outcome]).toEqual(['200', REFUSED]);
});

test('an answer is useless to any app but the one that began it', async () => {
  const [mine, theirs] = [await begin('google', someone('google')), await begin('google', someone('google'))];
  const withTheirCode = new URLSearchParams(mine.answer);
  withTheirCode.set('code', new URLSearchParams(theirs.answer).get('code'));
  for (const mixed of [
    { ...mine, answer: theirs.answer },
    { ...mine, answer: String(withTheirCode) },
    { ...mine, attempt: 'made up' },
    { ...mine, answer: mine.answer.replace('provider=google', 'provider=microsoft') },
    { ...mine, answer: mine.answer.replace(/iss=[^&]+/, `iss=${at.microsoft.issuer}`) },
  ])
    expect((await finish(mixed)).outcome).toBe(REFUSED);
});

test('refuses a canceled sign-in, another nonce, and an attempt after 10 minutes', async () => {
  const person = someone('google');
  expect((await signIn('google', person, { choice: 'cancel' })).outcome).toBe(REFUSED);
  expect((await signIn('google', person, { alter: (url) => url.replace('nonce=', 'nonce=x') })).outcome).toBe(
    REFUSED,
  );
  const late = await begin('google', person);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 601_000 });
  expect((await finish(late)).body.error.message).toMatch(/expired/);
  expect(await server.tablesHolding(person.email)).toEqual([]);
  expect(log.mock.calls.join()).not.toContain(person.email);
});

test.each([
  ['google', { email_verified: false }],
  ['google', { email_verified: 'true' }],
  ['google', { hd: undefined }],
  ['microsoft', { xms_edov: undefined, email_verified: true }],
  ['microsoft', { xms_edov: false }],
  ['microsoft', { email: undefined }],
])('%s with %o opens nobody’s account', async (provider, claims) => {
  const { email } = await server.signIn();
  const { body } = await signIn(provider, someone(provider, { email, ...claims }));
  expect(body.error.message).toMatch(/could not be confirmed/);
});

test('an address that is vouched for joins its account, to one subject at each provider', async () => {
  const { id, email } = await server.signIn(`${randomUUID()}@gmail.com`);
  const person = someone('google', { email: email.toUpperCase(), hd: undefined });
  expect((await signIn('google', person)).body.account.id).toBe(id);
  expect((await signIn('google', someone('google', { email }))).outcome).toBe(REFUSED);
  expect((await signIn('microsoft', someone('microsoft', { sub: person.sub }))).body.account.id).not.toBe(id);
});

test('an authenticator guards it, and it is never fresh enough to change one', async () => {
  const owner = await server.signIn();
  const { key } = await addAuthenticator(owner);
  const person = someone('google', { email: owner.email });
  const { body } = await signIn('google', person);
  expect(Object.keys(body)).toEqual(['challenge']);
  expect(await server.sql`select 1 as one from private.credentials where user_id = ${owner.id}`).toEqual([]);
  const { token } = (
    await server.visitor.post('/auth/sign-in/authenticator', { ...body, code: codeFrom(key, 1) }, AS_TOKEN)
  ).body;
  for (const path of ['/account/authenticator', '/account/devices', '/account'])
    expect((await withToken(server.url, token).delete(path)).outcome).toBe('403 stale_sign_in');
  expect(await server.tablesHolding(person.sub)).toEqual(['private.credentials']);
  await owner.delete('/account');
  expect(await server.tablesHolding(person.sub)).toEqual([]);
});

/** As in a server that has just started with these settings, and has fetched nothing yet. */
const providersWith = async (env) =>
  createProviders(readSettings(env), await loadKeys(server.database.owner));

test('refuses a token whose signature is not the provider’s', async () => {
  const answered = await begin('google', someone('google'));
  at.google.isForging = true;
  onTestFinished(() => void (at.google.isForging = false));
  await expect((await providersWith(at.google.env)).identify(answered)).rejects.toThrow('not completed');
});

test('refuses a provider that names another issuer, and one that is not set up', async () => {
  const renamed = await providersWith({
    ...at.google.env,
    GOOGLE_ISSUER: at.google.issuer.replace('127.0.0.1', 'localhost'),
  });
  await expect(renamed.start('google', siteUrl, 'web')).rejects.toThrow('can’t be reached');
  await expect(renamed.start('microsoft', siteUrl, 'web')).rejects.toThrow('does not sign in that way');
  expect((await server.visitor.get('/auth/providers')).body).toEqual({ providers: ['google', 'microsoft'] });
});

test.each([
  [{ GOOGLE_CLIENT_ID: 'id' }, 'Set both GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET'],
  [{ MICROSOFT_CLIENT_SECRET: 'secret' }, 'Set both MICROSOFT_CLIENT_ID'],
  [{ GOOGLE_ISSUER: 'http://accounts.example' }, 'GOOGLE_ISSUER must look like https://'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY must be at least 32'],
])('the settings %o are refused', (env, message) => expect(() => readSettings(env)).toThrow(message));
