/** What the stand-in for Stripe holds, and what can happen there. Fields and event names are the SDK's. */
import { randomUUID } from 'node:crypto';
import type Stripe from 'stripe';

export const DAY = 86_400;
export const now = () => Math.floor(Date.now() / 1000);
export const newId = (prefix: string) => `${prefix}_${randomUUID().replaceAll('-', '')}`;

type Price = Pick<Stripe.Price, 'id' | 'currency' | 'unit_amount'> & {
  recurring: Pick<Stripe.Price.Recurring, 'interval' | 'interval_count' | 'usage_type'>;
};
type Item = Pick<Stripe.SubscriptionItem, 'current_period_start' | 'current_period_end'> & { price: Price };
type Subscription = Pick<
  Stripe.Subscription,
  'id' | 'object' | 'customer' | 'status' | 'cancel_at' | 'cancel_at_period_end' | 'ended_at'
> & { items: { data: [Item] } };
type Customer = Pick<Stripe.Customer, 'id' | 'object' | 'email' | 'metadata'> & { deleted?: true };
export type Page = Pick<
  Stripe.Checkout.Session,
  'id' | 'object' | 'status' | 'url' | 'metadata' | 'success_url' | 'cancel_url'
> & { customer: string; price: Price; trialEnd?: number };

const aPrice = (id: string, unit_amount: number, interval: 'month' | 'year'): Price => ({
  ...{ id, unit_amount, currency: 'usd' },
  recurring: { interval, interval_count: 1, usage_type: 'licensed' },
});

export const PRICES = {
  monthly: aPrice('price_monthly', 699, 'month'),
  yearly: aPrice('price_yearly', 5900, 'year'),
};

const periodFrom = (start: number, price: Price): Item => ({
  price,
  current_period_start: start,
  current_period_end: start + (price.recurring.interval === 'year' ? 365 : 30) * DAY,
});

export function newLedger() {
  // Newest first, as Stripe lists them.
  const [customers, pages, subscriptions]: [Customer[], Page[], Subscription[]] = [[], [], []];
  const events: string[] = [];
  const announce = (type: Stripe.Event.Type, object: object) =>
    void events.push(JSON.stringify({ id: newId('evt'), object: 'event', type, data: { object } }, null, 2));

  const liveOf = (customer: string) =>
    subscriptions.filter((each) => each.customer === customer && each.status !== 'canceled');

  function change(customer: string, changesTo: (item: Item) => Partial<Subscription>) {
    for (const subscription of liveOf(customer)) {
      const { status } = Object.assign(subscription, changesTo(subscription.items.data[0]));
      announce(`customer.subscription.${status === 'canceled' ? 'deleted' : 'updated'}`, subscription);
    }
  }
  const cancelNow = (customer: string) => change(customer, () => ({ status: 'canceled', ended_at: now() }));
  const startPeriod = (
    customer: string,
    status: Stripe.Subscription.Status,
    daysAgo: number,
    price?: Price,
  ) =>
    change(customer, (item) => ({
      status,
      items: { data: [periodFrom(now() - daysAgo * DAY, price ?? item.price)] },
    }));

  return {
    ...{ customers, pages, subscriptions, events, announce, liveOf, cancelNow, startPeriod },
    /** False if the page can no longer be paid. */
    pay(url: string): boolean {
      const page = pages.find((each) => each.url === url && each.status === 'open');
      if (!page) return false;
      Object.assign(page, { status: 'complete', url: null });
      const item = periodFrom(now(), page.price);
      const subscription: Subscription = {
        ...{ id: newId('sub'), object: 'subscription', customer: page.customer },
        ...{ cancel_at: null, cancel_at_period_end: false, ended_at: null },
        status: page.trialEnd ? 'trialing' : 'active',
        items: { data: [{ ...item, current_period_end: page.trialEnd ?? item.current_period_end }] },
      };
      subscriptions.unshift(subscription);
      announce('customer.subscription.created', subscription);
      announce('checkout.session.completed', page);
      return true;
    },
    /** Stripe says this in either field, depending on the subscription's billing mode. */
    cancelAtPeriodEnd: (customer: string, field: 'cancel_at' | 'cancel_at_period_end' = 'cancel_at') =>
      change(customer, (item) => ({ [field]: field === 'cancel_at' ? item.current_period_end : true })),
    keep: (customer: string) => change(customer, () => ({ cancel_at: null, cancel_at_period_end: false })),
    deleteCustomer(id: string) {
      cancelNow(id);
      const customer = Object.assign(customers.find((each) => each.id === id) ?? {}, { deleted: true });
      announce('customer.deleted', customer);
    },
  };
}

export type Ledger = ReturnType<typeof newLedger>;
