/** Checkout pages, of which a customer has at most one that can be paid. */
import type { Account } from '@iep/domain';
import type Stripe from 'stripe';
import { CURRENCY } from './prices';

const HOUR_MS = 3_600_000;
const PAGE_LIFE_MS = HOUR_MS;
/** Checkout takes no trial that ends within 48 hours, so a shorter one is made longer rather than lost. */
const SHORTEST_TRIAL_MS = 48 * HOUR_MS + PAGE_LIFE_MS;

const inSeconds = (ms: number) => Math.ceil(ms / 1000);

/** When the time that the account already has runs out. Null if it has none. */
export const firstChargeOf = ({ entitlement, entitledUntil }: Account): Date | null =>
  entitlement === 'lapsed'
    ? null
    : new Date(Math.max(Date.parse(entitledUntil), Date.now() + SHORTEST_TRIAL_MS));

interface Order {
  customer: string;
  price: string;
  firstCharge: Date | null;
  returnUrl: string;
}

/** Newest first. */
export const openPagesOf = async (stripe: Stripe, customer: string) =>
  (await stripe.checkout.sessions.list({ customer, status: 'open', limit: 100 })).data;

export async function closePages(stripe: Stripe, pages: Stripe.Checkout.Session[]): Promise<void> {
  for (const { id } of pages) {
    await stripe.checkout.sessions.expire(id).catch(async (error: unknown) => {
      // It may just have been paid, or closed by another request.
      if ((await stripe.checkout.sessions.retrieve(id)).status === 'open') throw error;
    });
  }
}

/** Opens a page, then closes all but the newest. Requests that race agree on which that is, and get the same one. */
export async function openOnlyPage(stripe: Stripe, { customer, price, firstCharge, returnUrl }: Order) {
  await stripe.checkout.sessions.create({
    mode: 'subscription',
    customer,
    line_items: [{ price, quantity: 1 }],
    metadata: { price },
    // A subscription stays active when its first bank debit fails, days later.
    allowed_payment_method_types: ['card'],
    // Otherwise Stripe may show a price in the visitor's own currency.
    currency: CURRENCY,
    adaptive_pricing: { enabled: false },
    subscription_data: firstCharge ? { trial_end: inSeconds(firstCharge.getTime()) } : undefined,
    expires_at: inSeconds(Date.now() + PAGE_LIFE_MS),
    success_url: returnUrl,
    cancel_url: returnUrl,
  });
  const [newest, ...older] = await openPagesOf(stripe, customer);
  await closePages(stripe, older);
  return newest;
}
