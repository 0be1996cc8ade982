import { SUGGESTIONS_A_DAY } from '@iep/domain';
import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { rateLimited } from '../http/rate-limited';

const DAY = 24 * 60;

/** The tight limits are by email address or account, because a whole school may share one network address. */
const LIMITS = {
  codesSent: { most: 10, minutes: 60 },
  codeGuesses: { most: 15, minutes: 60 },
  authenticatorGuesses: { most: 10, minutes: 60 },
  authenticatorSetup: { most: 10, minutes: 15 },
  passwordGuesses: { most: 10, minutes: 15 },
  client: { most: 2000, minutes: 15 },
  inviteGuesses: { most: 10, minutes: 60 },
  invitesFromAccount: { most: 50, minutes: DAY },
  invitesFromClient: { most: 500, minutes: DAY },
  invitesToAddress: { most: 20, minutes: DAY },
  billing: { most: 60, minutes: 15 },
  feedback: { most: 20, minutes: DAY },
  suggestions: { most: SUGGESTIONS_A_DAY, minutes: DAY },
};
export type Limit = keyof typeof LIMITS;

/** Counts one use, and refuses it if it is past the limit. The count is shared by all server processes. */
export async function spend(owner: Queries, limit: Limit, subject: string): Promise<void> {
  const { most, minutes } = LIMITS[limit];
  const { rows } = await sql<{ used: number; seconds: number }>`
    insert into private.rate_limits as held (key, used, resets_at)
    values (${`${limit}:${subject}`}, 1, now() + make_interval(mins => ${minutes}))
    on conflict (key) do update set
      used = case when held.resets_at > now() then held.used + 1 else 1 end,
      resets_at = case when held.resets_at > now() then held.resets_at else excluded.resets_at end
    returning used, ceil(extract(epoch from resets_at - now())) as seconds`.execute(owner);
  const over = rows.find(({ used }) => used > most);
  if (!over) return;
  throw minutes === DAY
    ? rateLimited(`The limit is ${most} a day.`, over.seconds, 'hour')
    : rateLimited('Too many tries.', over.seconds, 'minute');
}

/** Takes back one use that was allowed. The refused ones, which are counted past the limit, go with it. */
export async function refund(owner: Queries, limit: Limit, subject: string): Promise<void> {
  await owner
    .updateTable('private.rateLimits')
    .set({ used: sql`greatest(least(used, ${LIMITS[limit].most}) - 1, 0)` })
    .where('key', '=', `${limit}:${subject}`)
    .execute();
}

export async function forgive(owner: Queries, limits: Limit[], subject: string): Promise<void> {
  const keys = limits.map((limit) => `${limit}:${subject}`);
  await owner.deleteFrom('private.rateLimits').where('key', 'in', keys).execute();
}
