import { TRIAL_DAYS } from '@iep/domain';
import { sql } from 'kysely';
import type { Queries } from '../../db/database';

/** Before Stripe was on, anyone could give themselves years. They keep as long as a trial lasts, to subscribe in. */
export async function limitFreeTime(owner: Queries): Promise<void> {
  const limit = sql`now() + make_interval(days => ${TRIAL_DAYS})`;
  await sql`
    update private.purchases p set starts_at = least(starts_at, ${limit}), ends_at = ${limit}
    where ends_at > ${limit}
      and not exists (select from private.stripe_customers where (user_id, purchase_id) = (p.user_id, p.id))`.execute(
    owner,
  );
}
