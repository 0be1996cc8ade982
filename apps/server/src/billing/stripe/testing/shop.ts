import type { PlanName } from '@iep/domain';
import { afterAll, beforeEach, expect } from 'vitest';
import type { Person } from '../../../testing/api-client';
import { describeServer } from '../../../testing/engines';
import type { TestServer } from '../../../testing/test-server';
import { PRICES } from './ledger';
import { signatureOf, startStripeStandIn, type StripeStandIn } from './stand-in';

export const daysUntil = (instant: string) => Math.round((Date.parse(instant) - Date.now()) / 86_400_000) + 0;

export const checkout = (person: Person, plan: PlanName = 'monthly') =>
  person.post('/billing/checkout', { plan, cents: PRICES[plan].unit_amount });

/** As "active monthly 33 renews 30", in days from now. Stripe is not asked. */
export async function accessOf(person: Person): Promise<string> {
  const { entitlement, plan, entitledUntil, renewsAt } = (await person.get('/account')).body;
  return `${entitlement} ${plan} ${daysUntil(entitledUntil)}${renewsAt ? ` renews ${daysUntil(renewsAt)}` : ''}`;
}

export function shopAt(server: TestServer, stripe: StripeStandIn) {
  const deliver = async (event: string, signature = signatureOf(event)) =>
    (await server.visitor.post('/webhooks/stripe', event, { 'Stripe-Signature': signature })).outcome;
  async function deliverAll() {
    for (const event of stripe.events.splice(0)) expect(await deliver(event)).toBe('204');
  }
  /** Someone whose trial is long over, and who has just paid for a month. */
  async function aSubscriber() {
    const person = await server.signIn();
    await server.lapse(person, 100);
    stripe.pay((await checkout(person)).body.url);
    await deliverAll();
    return { ...person, customer: stripe.customerOf(person) };
  }
  return { deliver, deliverAll, aSubscriber };
}

type Suite = (shop: { server: TestServer; stripe: StripeStandIn } & ReturnType<typeof shopAt>) => void;

/** Declares a suite on each engine, whose server takes payment through the stand-in. */
export function describeShop(name: string, suite: Suite): void {
  const stripe = {} as StripeStandIn;
  let running: StripeStandIn;
  // The stand-in starts with the suite, after the tests that name it are declared.
  const current = new Proxy(stripe, {
    get: (_, key) => Reflect.get(running, key),
    set: (_, key, value) => Reflect.set(running, key, value),
  });
  describeServer(
    name,
    (server) => {
      beforeEach(() => {
        Object.assign(running, { isDown: false, beforeAnswering: undefined }).events.length = 0;
      });
      afterAll(() => running.stop());
      suite({ server, stripe: current, ...shopAt(server, current) });
    },
    async () => (running = await startStripeStandIn()).env,
  );
}
