import { PLANS, type Payments, type PlanName } from '@iep/domain';
import type Stripe from 'stripe';
import { refusal } from '../../http/refusals';
import { logEvent } from '../../log';
import { nullIfMissing } from './client';
import type { StripeSettings } from './settings';

export const CURRENCY = 'usd';

/** Reads the amounts from Stripe, where a price's amount can never change, and so reads them once. */
export function priceList(stripe: Stripe, ids: StripeSettings['prices']) {
  async function centsOf(plan: PlanName): Promise<number> {
    const { interval } = PLANS[plan];
    const price = await stripe.prices.retrieve(ids[plan]).catch(nullIfMissing);
    const isPlain =
      price?.currency === CURRENCY &&
      price.recurring?.interval === interval &&
      price.recurring.interval_count === 1 &&
      price.recurring.usage_type === 'licensed';
    if (isPlain && price.unit_amount !== null) return price.unit_amount;
    const message = `STRIPE_${plan.toUpperCase()}_PRICE must be a flat price in US dollars, charged every ${interval}, in the account of STRIPE_SECRET_KEY.`;
    logEvent('stripe_failed', () => ({ message }), 'error');
    throw refusal('stripe_refused');
  }

  let known: Payments['prices'] | undefined;
  return async () => {
    if (known) return known;
    const [monthly, yearly] = await Promise.all([centsOf('monthly'), centsOf('yearly')]);
    return (known = { monthly, yearly });
  };
}
