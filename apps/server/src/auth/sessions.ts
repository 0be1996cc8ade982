import { sql } from 'kysely';
import type { Caller } from '../db/as-user';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { deviceOf } from './device-names';
import { hashOf, newToken } from './tokens';

const IDLE_SESSION_DAYS = 30;

/** Sign-ins and changes of factor take turns, so that none slips past another. */
export const withAccountLock = <Result>(
  owner: Queries,
  userId: string,
  work: (queries: Queries) => Promise<Result>,
): Promise<Result> =>
  owner.transaction().execute(async (queries) => {
    const user = await queries
      .selectFrom('private.users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) throw refusal('sign_in_expired');
    return work(queries);
  });

export interface Arrival {
  userAgent?: string;
  /** The session that the device held until now. */
  replaces?: string;
}

/** Returns the new session's token. */
export async function startSession(
  queries: Queries,
  session: { userId: string; byProvider: boolean },
  { userAgent, replaces }: Arrival,
): Promise<string> {
  const token = newToken();
  if (replaces) await queries.deleteFrom('private.sessions').where('token', '=', replaces).execute();
  await queries
    .insertInto('private.sessions')
    .values({
      ...session,
      ...deviceOf(userAgent),
      token: hashOf(token),
      expiresAt: sql`now() + make_interval(days => ${IDLE_SESSION_DAYS})`,
    })
    .execute();
  return token;
}

export async function signOut(owner: Queries, { tokenHash, accountId }: Caller): Promise<void> {
  const found = await owner
    .selectFrom('private.sessions')
    .select('userId')
    .where('token', '=', tokenHash)
    .executeTakeFirst();
  // A tab left open by the last person must not sign out the one who came after.
  if (found && accountId !== null && accountId !== found.userId) throw refusal('signed_out');
  await owner.deleteFrom('private.sessions').where('token', '=', tokenHash).execute();
}

/** After a change of factor, the other devices must sign in again. They keep what they hold, drafts included. */
export async function endOtherSessions(queries: Queries, userId: string, keptId?: string): Promise<void> {
  // By this a restore tells which side has the newer factors.
  await sql`update private.users set updated_at = now() where id = ${userId}`.execute(queries);
  await queries.deleteFrom('private.challenges').where('userId', '=', userId).execute();
  const live = queries
    .updateTable('private.sessions')
    .set({ state: 'ended' })
    .where((row) => row.and({ userId, state: 'live' }));
  await (keptId ? live.where('id', '!=', keptId) : live).execute();
}

/** Signs devices out. Each row stays for a year, to tell its device to remove the records that it holds. */
export const revokeSessions = (queries: Queries) =>
  queries
    .updateTable('private.sessions')
    .set({ state: 'revoked', expiresAt: sql`now() + interval '1 year'` })
    .returning('id');
