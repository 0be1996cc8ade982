/** What a customer's subscriptions at Stripe mean for their access. Times are in seconds, as Stripe's are. */
import type { Payments, PlanName } from '@iep/domain';
import type Stripe from 'stripe';

const DAY = 86_400;
/** A renewal is charged about an hour into the new period, and Stripe repeats an undelivered event for three days. */
const RENEWAL_GRACE = 3 * DAY;
const DAYS_TO_FIX_A_CARD = 7;

export interface Standing {
  subscription: Payments['subscription'];
  /** With a plan, access runs to `until`. Without one, it ends then unless it already has. */
  plan: PlanName | null;
  until: number;
  renewsAt: number | null;
}

function standingOfOne(subscription: Stripe.Subscription, now: number): Standing {
  const { status, items, cancel_at, cancel_at_period_end, ended_at } = subscription;
  const stopped = { plan: null, until: ended_at ?? now, renewsAt: null };
  // The billing period is the item's, and not the subscription's.
  const [item] = items.data;
  if (!item || status === 'canceled' || status === 'incomplete_expired')
    return { ...stopped, subscription: null };

  const plan = item.price.recurring?.interval === 'year' ? 'yearly' : 'monthly';
  const periodEnd = item.current_period_end;
  const endsAt = cancel_at ?? (cancel_at_period_end ? periodEnd : Infinity);
  if (status === 'active' || status === 'trialing') {
    const until = Math.min(endsAt, periodEnd + RENEWAL_GRACE);
    return endsAt > periodEnd
      ? { subscription: 'renewing', plan, until, renewsAt: periodEnd }
      : { subscription: 'ending', plan, until, renewsAt: null };
  }
  if (status === 'past_due') {
    const until = Math.min(endsAt, item.current_period_start + DAYS_TO_FIX_A_CARD * DAY);
    return { subscription: 'unpaid', plan, until, renewsAt: null };
  }
  return { ...stopped, subscription: status === 'paused' ? 'paused' : 'unpaid' };
}

const rankOf = ({ plan, subscription }: Standing) => (plan ? 2 : subscription ? 1 : 0);

/** That of the subscription which gives the most. */
export function standingOf(subscriptions: Stripe.Subscription[], now: number): Standing {
  const [best] = subscriptions
    .map((subscription) => standingOfOne(subscription, now))
    .sort((a, b) => rankOf(b) - rankOf(a) || b.until - a.until);
  return best ?? { subscription: null, plan: null, until: now, renewsAt: null };
}
