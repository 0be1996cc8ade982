import { AuthenticatorCode, AuthenticatorKeyReply, Fields, RecoveryCodesReply } from '@iep/domain';
import {
  deleteAuthenticator,
  hasAuthenticator,
  newAuthenticator,
  replaceRecoveryCodes,
  stepOf,
} from '../auth/authenticator';
import type { Keys } from '../auth/keys';
import { forgive, spend } from '../auth/rate-limits';
import { endOtherSessions, withAccountLock } from '../auth/sessions';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { route } from '../http/route';
import { ACCOUNT } from './account-query';
import { FRESH_SIGN_IN, THIS_SIGN_IN, type ThisSignIn } from './this-sign-in';

export function authenticatorRoutes(owner: Queries, keys: Keys, isRequired = false) {
  const holdKey = (queries: Queries, id: string, newAuthenticator: string | null) =>
    queries.updateTable('private.sessions').set({ newAuthenticator }).where('id', '=', id).execute();

  /** `work` is given the key that this session is setting up, if any. */
  const changeFactor = <Result>(
    { userId, sessionId }: ThisSignIn,
    work: (queries: Queries, newKey: string | null) => Promise<Result>,
  ) =>
    withAccountLock(owner, userId, async (queries) => {
      const session = await queries
        .selectFrom('private.sessions')
        .select('newAuthenticator')
        .where((row) => row.and({ id: sessionId, state: 'live' }))
        .executeTakeFirst();
      // Another device changed a factor first.
      if (!session) throw refusal('signed_out');
      const result = await work(queries, session.newAuthenticator);
      await endOtherSessions(queries, userId, sessionId);
      return result;
    });

  return [
    route({
      method: 'post',
      path: '/api/account/authenticator/key',
      summary: 'Make a key for an authenticator app, just after signing in',
      body: Fields({}),
      reply: AuthenticatorKeyReply,
      beforeAuthenticator: true,
      async handle({ asUser }) {
        const { sessionId } = await asUser(FRESH_SIGN_IN);
        const { sealed, ...shown } = await newAuthenticator(keys, (await asUser(ACCOUNT)).email);
        await holdKey(owner, sessionId, sealed);
        return shown;
      },
    }),
    route({
      method: 'post',
      path: '/api/account/authenticator',
      summary: 'Turn on the key that this session made, with a code from it',
      body: AuthenticatorCode,
      reply: RecoveryCodesReply,
      beforeAuthenticator: true,
      async handle({ asUser, body }) {
        const signIn = await asUser(THIS_SIGN_IN);
        const { userId, sessionId } = signIn;
        await spend(owner, 'authenticatorSetup', userId);
        const recoveryCodes = await changeFactor(signIn, async (queries, secret) => {
          if (!secret) throw refusal('no_authenticator_key');
          const lastStep = await stepOf(keys, secret, body.code);
          await holdKey(queries, sessionId, null);
          await deleteAuthenticator(queries, userId);
          await queries.insertInto('private.authenticators').values({ userId, secret, lastStep }).execute();
          return replaceRecoveryCodes(queries, userId);
        });
        await forgive(owner, ['authenticatorSetup'], userId);
        return { recoveryCodes };
      },
    }),
    route({
      method: 'delete',
      path: '/api/account/authenticator',
      summary: 'Turn off your authenticator, just after signing in',
      empty: 'Turned off.',
      async handle({ asUser }) {
        if (isRequired) throw refusal('authenticator_stays');
        const signIn = await asUser(FRESH_SIGN_IN);
        if (await hasAuthenticator(owner, signIn.userId))
          await changeFactor(signIn, (queries) => deleteAuthenticator(queries, signIn.userId));
        return null;
      },
    }),
    route({
      method: 'post',
      path: '/api/account/recovery-codes',
      summary: 'Replace your recovery codes, just after signing in',
      body: Fields({}),
      reply: RecoveryCodesReply,
      async handle({ asUser }) {
        const signIn = await asUser(FRESH_SIGN_IN);
        return changeFactor(signIn, async (queries) => {
          if (!(await hasAuthenticator(queries, signIn.userId))) throw refusal('no_authenticator');
          return { recoveryCodes: await replaceRecoveryCodes(queries, signIn.userId) };
        });
      },
    }),
  ];
}
