import type { Queries } from '../db/database';
import { deleteAuthenticator, hasAuthenticator } from './authenticator';
import { endOtherSessions, revokeSessions, withAccountLock } from './sessions';

const userWith = async (owner: Queries, email: string) =>
  (await owner.selectFrom('private.users').select('id').where('email', '=', email).executeTakeFirst())?.id;

/** Null if the address has no account, and otherwise whether it had an authenticator. */
export async function removeAuthenticator(owner: Queries, { email }: { email: string }) {
  const userId = await userWith(owner, email);
  if (!userId) return null;
  return withAccountLock(owner, userId, async (queries) => {
    if (!(await hasAuthenticator(queries, userId))) return false;
    await deleteAuthenticator(queries, userId);
    await endOtherSessions(queries, userId);
    return true;
  });
}

/** How many devices were signed out, or null if the address has no account. No address means everyone. */
export async function signOutDevices(owner: Queries, { email }: { email?: string }) {
  const userId = email && (await userWith(owner, email));
  if (email && !userId) return null;
  const [challenges, sessions] = [
    owner.deleteFrom('private.challenges'),
    revokeSessions(owner).where('state', '!=', 'revoked'),
  ];
  await (userId ? challenges.where('userId', '=', userId) : challenges).execute();
  return (await (userId ? sessions.where('userId', '=', userId) : sessions).execute()).length;
}
