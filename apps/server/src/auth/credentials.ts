import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';

/** Who someone is at Google or Microsoft. Unlike an address, it is never given to another person. */
export interface Identity {
  issuer: string;
  subject: string;
}

const PASSWORD = 'credential';

const credentialOf = (queries: Queries, match: { providerId: string; userId?: string; accountId?: string }) =>
  queries
    .selectFrom('private.credentials')
    .select(['userId', 'accountId', 'password'])
    .where((row) => row.and(match))
    .executeTakeFirst();

export const passwordHashOf = async (queries: Queries, userId: string) =>
  (await credentialOf(queries, { providerId: PASSWORD, userId }))?.password;

export async function storePassword(queries: Queries, userId: string, password: string): Promise<void> {
  await queries
    .insertInto('private.credentials')
    .values({ userId, providerId: PASSWORD, accountId: userId, password })
    .onConflict((held) =>
      held.columns(['providerId', 'accountId']).doUpdateSet({ password, updatedAt: sql`now()` }),
    )
    .execute();
}

export const userWithIdentity = async (queries: Queries, { issuer, subject }: Identity) =>
  (await credentialOf(queries, { providerId: issuer, accountId: subject }))?.userId;

export async function linkIdentity(queries: Queries, userId: string, { issuer, subject }: Identity) {
  const linked = await credentialOf(queries, { providerId: issuer, userId });
  // The provider has given this address to someone else.
  if (linked && linked.accountId !== subject) throw refusal('other_identity');
  if (linked) return;
  await queries
    .insertInto('private.credentials')
    .values({ userId, providerId: issuer, accountId: subject })
    .execute();
}
