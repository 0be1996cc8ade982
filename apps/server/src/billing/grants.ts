import { sql } from 'kysely';
import type { Queries } from '../db/database';

/** Replaces the trial and any earlier grant to this address or domain. Counts the accounts that it names. */
export async function grant(owner: Queries, input: { grantee: string; endsAt: string }) {
  await owner.insertInto('private.grants').values(input).execute();
  return owner
    .selectFrom('private.users')
    .select(sql<number>`count(*)`.as('accounts'))
    .where(sql<boolean>`${input.grantee} in (email, split_part(email, '@', 2))`)
    .executeTakeFirstOrThrow();
}
