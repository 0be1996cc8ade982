import type { Payments } from '@iep/domain';
import { sql } from 'kysely';
import type Stripe from 'stripe';
import type { Queries } from '../../db/database';
import { nullIfMissing } from './client';
import { isCustomer } from './customers';
import { standingOf } from './standing';

export type Held = Pick<Payments, 'subscription' | 'hasInvoices'>;

export const NOTHING_HELD: Held = { subscription: null, hasInvoices: false };

/**
 * Copies what Stripe now says of a customer. Nothing else writes a paid-through time, so it makes no difference
 * how often, or in what order, events prompt it. No lock is held while Stripe answers.
 */
export async function refreshCustomer(stripe: Stripe, owner: Queries, customer: string): Promise<Held> {
  const asked = await owner
    .updateTable('private.stripeCustomers')
    .set({ lastAsked: sql`last_asked + 1` })
    .where('customerId', '=', customer)
    .returning(['userId', 'lastAsked'])
    .executeTakeFirst();
  if (!asked) return NOTHING_HELD;

  const [exists, list] = await Promise.all([
    isCustomer(stripe, customer),
    stripe.subscriptions.list({ customer, status: 'all', limit: 100 }).catch(nullIfMissing),
  ]);
  const subscriptions = list?.data ?? [];
  const { subscription, plan, until, renewsAt } = standingOf(subscriptions, Math.floor(Date.now() / 1000));
  await sql`select private.record_stripe_answer(
    ${asked.userId}, ${asked.lastAsked}, ${plan}, to_timestamp(${until}), to_timestamp(${renewsAt}))`.execute(
    owner,
  );
  return { subscription, hasInvoices: exists && subscriptions.length > 0 };
}
