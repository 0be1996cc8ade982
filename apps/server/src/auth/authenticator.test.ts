import { expect, test } from 'vitest';
import { AS_TOKEN, withToken } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { removeAuthenticator } from './operator-tasks';
import { addAuthenticator, codeFrom, wrongCodeFor } from './testing/authenticators';

const [PASSWORD, NEW_PASSWORD] = ['correct horse battery', 'purple crayon box'];
const [WRONG, EXPIRED] = ['400 wrong_credentials code', '400 wrong_credentials'];

describeServer('an authenticator app', (server) => {
  const post = (path, body) => server.visitor.post(`/auth/${path}`, body, AS_TOKEN);
  const withCode = async (path, email, more?) => {
    await post('code', { email });
    return post(path, { email, code: await server.codeFor(email), ...more });
  };
  const challengeFor = async ({ email }) => (await withCode('sign-in/code', email)).body.challenge;
  const finish = (challenge, code) => post('sign-in/authenticator', { challenge, code });
  async function guarded() {
    const person = await server.signIn();
    return { ...person, ...(await addAuthenticator(person)) };
  }

  test('is on only once a code confirms it, in the session that made the key', async () => {
    const person = await server.signIn();
    const { key, uri } = (await person.post('/account/authenticator/key', {})).body;
    expect(uri).toMatch(new RegExp(`^otpauth://totp/IEP%20Tracker:.*secret=${key}`));
    const confirm = async (who, code) => (await who.post('/account/authenticator', { code })).outcome;
    expect(await confirm(person, wrongCodeFor(key))).toBe(WRONG);
    const other = await server.signIn(person.email);
    expect(await confirm(other, codeFrom(key))).toBe('409 conflict');
    expect(await confirm(person, codeFrom(key))).toBe('200');
    expect((await person.get('/account/security')).body.authenticator).toEqual({ recoveryCodesLeft: 10 });
    expect((await other.get('/account')).outcome).toBe('401 signed_out');
  });

  test('guards codes, passwords, resets and changes, and nothing changes before its code', async () => {
    const { email } = await server.signIn();
    const person = withToken(
      server.url,
      (await withCode('password', email, { password: PASSWORD })).body.token,
    );
    const { recoveryCodes } = await addAuthenticator(person);
    const firstSteps = [
      await withCode('sign-in/code', email),
      await withCode('password', email, { password: NEW_PASSWORD }),
      await post('password/change', { email, password: PASSWORD, newPassword: NEW_PASSWORD }),
      await server.visitor.post('/auth/sign-in/password', { email, password: PASSWORD }),
    ];
    for (const { body, headers } of firstSteps) {
      expect([Object.keys(body), headers.has('Set-Cookie')]).toEqual([['challenge'], false]);
      expect((await withToken(server.url, body.challenge).get('/account')).outcome).toBe('401 signed_out');
    }
    expect(
      (await person.get('/account/security')).body.devices.filter(({ hasAccess }) => hasAccess),
    ).toHaveLength(1);

    expect((await finish(firstSteps[1].body.challenge, recoveryCodes[0])).body.account.email).toBe(email);
    expect((await post('sign-in/password', { email, password: NEW_PASSWORD })).outcome).toBe('200');
    expect((await person.get('/account')).outcome).toBe('401 signed_out');
    // This one began with the old password.
    expect((await finish(firstSteps[3].body.challenge, recoveryCodes[1])).outcome).toBe(EXPIRED);
  });

  test('each code and each challenge works once, even when sent several times at once', async () => {
    const person = await guarded();
    for (const code of [codeFrom(person.key, 1), person.recoveryCodes[0].toLowerCase()]) {
      const challenges = [await challengeFor(person), await challengeFor(person), await challengeFor(person)];
      const outcomes = (await Promise.all(challenges.map((each) => finish(each, code)))).map(
        (r) => r.outcome,
      );
      expect([...outcomes].sort()).toEqual(['200', WRONG, WRONG]);
      expect((await finish(challenges[outcomes.indexOf('200')], person.recoveryCodes[1])).outcome).toBe(
        EXPIRED,
      );
    }
    expect((await person.get('/account/security')).body.authenticator).toEqual({ recoveryCodesLeft: 9 });
  });

  test('refuses old and far-off codes, another person’s, and a challenge after 10 minutes', async () => {
    const [person, other] = [await guarded(), await guarded()];
    const challenge = await challengeFor(person);
    await server.sql`update private.authenticators set last_step = 0 where user_id = ${person.id}`;
    for (const code of [
      codeFrom(person.key, -2),
      codeFrom(person.key, 3),
      codeFrom(other.key),
      other.recoveryCodes[0],
    ])
      expect((await finish(challenge, code)).outcome).toBe(WRONG);
    await server.sql`update private.challenges set expires_at = expires_at - interval '10 minutes'`;
    expect((await finish(challenge, codeFrom(person.key))).outcome).toBe(EXPIRED);
  });

  test('new challenges buy no more guesses, and a recovery code still lets the owner in', async () => {
    const person = await guarded();
    const first = await challengeFor(person);
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => finish(first, wrongCodeFor(person.key))),
    );
    expect(guesses.filter(({ outcome }) => outcome === WRONG)).toHaveLength(10);
    const second = await challengeFor(person);
    expect((await finish(second, codeFrom(person.key, 1))).outcome).toBe('429 rate_limited');
    expect((await finish(second, person.recoveryCodes[0])).outcome).toBe('200');
  });

  test('changing it needs a fresh sign-in, and new recovery codes end the old ones', async () => {
    const person = await guarded();
    await server.sql`update private.sessions set created_at = now() - interval '11 minutes' where user_id = ${person.id}`;
    for (const reply of [
      await person.post('/account/authenticator/key', {}),
      await person.post('/account/recovery-codes', {}),
      await person.delete('/account/authenticator'),
    ])
      expect(reply.outcome).toBe('403 stale_sign_in');

    const fresh = withToken(
      server.url,
      (await finish(await challengeFor(person), codeFrom(person.key, 1))).body.token,
    );
    const { recoveryCodes } = (await fresh.post('/account/recovery-codes', {})).body;
    expect((await person.get('/account')).outcome).toBe('401 signed_out');
    const challenge = await challengeFor(person);
    expect((await finish(challenge, person.recoveryCodes[0])).outcome).toBe(WRONG);
    const other = withToken(server.url, (await finish(challenge, recoveryCodes[0])).body.token);

    expect((await fresh.delete('/account/authenticator')).outcome).toBe('204');
    expect((await other.get('/account')).outcome).toBe('401 signed_out');
    expect((await withCode('sign-in/code', person.email)).body.account.id).toBe(person.id);
  });

  test('the operator can remove it', async () => {
    const person = await guarded();
    const remove = (email) => removeAuthenticator(server.database.owner, { email });
    expect([
      await remove(person.email),
      await remove(person.email),
      await remove('nobody@school.example'),
    ]).toEqual([true, false, null]);
    expect((await person.get('/account')).outcome).toBe('401 signed_out');
    expect((await withCode('sign-in/code', person.email)).body.account.id).toBe(person.id);
  });

  test('no secret of it is stored readably, and deleting the account removes the rest', async () => {
    const person = await guarded();
    const challenge = await challengeFor(person);
    const { key: nextKey } = (await person.post('/account/authenticator/key', {})).body;
    for (const secret of [person.key, nextKey, challenge, person.recoveryCodes[0].replaceAll('-', '')])
      expect(await server.tablesHolding(secret)).toEqual([]);
    await finish(challenge, wrongCodeFor(person.key));
    expect(await server.tablesHolding(person.id)).toEqual(
      expect.arrayContaining(
        ['authenticators', 'challenges', 'rate_limits', 'recovery_codes'].map((t) => `private.${t}`),
      ),
    );
    await person.delete('/account');
    // The tombstone that a restore reads.
    expect((await server.tablesHolding(person.id)).filter((name) => name !== 'private.removals')).toEqual([]);
  });
});
