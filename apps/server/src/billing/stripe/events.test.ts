import fc from 'fast-check';
import { expect, test } from 'vitest';
import { now, PRICES } from './testing/ledger';
import { accessOf, checkout, describeShop } from './testing/shop';
import { signatureOf } from './testing/stand-in';

describeShop('Stripe’s events', ({ server, stripe, aSubscriber, deliver, deliverAll }) => {
  test('need a fresh signature over their exact bytes', async () => {
    const person = await aSubscriber();
    stripe.cancelNow(person.customer);
    const [event] = stripe.events;
    const outcomes = [
      (await person.post('/webhooks/stripe', event)).outcome,
      await deliver(event, 'nonsense'),
      await deliver(event, signatureOf(event, { secret: 'whsec_other' })),
      await deliver(event, signatureOf(event, { at: now() - 310 })),
      await deliver(JSON.stringify(JSON.parse(event)), signatureOf(event)),
    ];
    expect(outcomes).toEqual(Array(5).fill('403 forbidden'));
    expect(await accessOf(person)).toBe('active monthly 33 renews 30');
  });

  test('may be long and in any script, up to a limit', async () => {
    const person = await aSubscriber();
    stripe.cancelNow(person.customer);
    const padded = (length) => JSON.stringify({ ...JSON.parse(stripe.events[0]), note: 'é'.repeat(length) });
    expect([await deliver(padded(300_000)), await deliver(padded(100_000))]).toEqual([
      '413 too_large',
      '204',
    ]);
    expect(await accessOf(person)).toBe('lapsed monthly 0');
  });

  test('about someone else’s customer, or none, are acknowledged without a call to Stripe', async () => {
    stripe.announce('invoice.paid', { object: 'invoice', customer: 'cus_unknown' });
    stripe.announce('product.created', { object: 'product', id: 'prod_1' });
    stripe.heard.length = 0;
    await deliverAll();
    expect(stripe.heard).toEqual([]);
  });

  test('are refused while Stripe cannot be asked, so that they come again', async () => {
    const person = await aSubscriber();
    stripe.cancelNow(person.customer);
    stripe.isDown = true;
    expect(await deliver(stripe.events[0])).toBe('503 unavailable');
    stripe.isDown = false;
    await deliverAll();
    expect(await accessOf(person)).toBe('lapsed monthly 0');
  });

  test('a slow answer from Stripe does not replace a later one', async () => {
    const person = await aSubscriber();
    stripe.keep(person.customer);
    stripe.beforeAnswering = async (call) => {
      if (call !== 'GET /v1/subscriptions') return;
      stripe.beforeAnswering = undefined;
      stripe.cancelNow(person.customer);
      await deliverAll();
    };
    await deliverAll();
    expect(await accessOf(person)).toBe('lapsed monthly 0');
  });

  /** Each does something at Stripe, and says what the subscription is then. */
  const CHANGES = {
    renew: (id, state) => (stripe.startPeriod(id, 'active', 0), { ...state, isPaid: true }),
    fail: (id, state) => (stripe.startPeriod(id, 'past_due', 0), { ...state, isPaid: false }),
    cancelLater: (id, state) => (
      stripe.cancelAtPeriodEnd(id, 'cancel_at_period_end'),
      { ...state, ends: true }
    ),
    keep: (id, state) => (stripe.keep(id), { ...state, ends: false }),
    goYearly: (id, state) => (
      stripe.startPeriod(id, 'active', 0, PRICES.yearly),
      { ...state, isPaid: true, plan: 'yearly', days: 365 }
    ),
    cancelNow: (id, state) => (stripe.cancelNow(id), { ...state, isOver: true }),
  };
  const NEW = { plan: 'monthly', days: 30, isPaid: true, ends: false, isOver: false };

  function accessFor({ plan, days, isPaid, ends, isOver }) {
    if (isOver) return /^lapsed \w+ 0$/;
    if (!isPaid) return `active ${plan} 7`;
    return ends ? `active ${plan} ${days}` : `active ${plan} ${days + 3} renews ${days}`;
  }

  test('leave the right access, however they are shuffled, repeated and overlapped', async () => {
    const steps = fc.array(
      fc.record({
        change: fc.constantFrom(...Object.keys(CHANGES)),
        early: fc.array(fc.nat(), { maxLength: 3 }),
      }),
      { minLength: 1, maxLength: 7 },
    );
    const property = fc.asyncProperty(steps, fc.infiniteStream(fc.nat()), async (history, dice) => {
      const person = await aSubscriber();
      const [sending, unsent] = [[], new Set<string>()];
      let state = NEW;
      for (const { change, early } of history) {
        const known = stripe.events.length;
        if (state.isOver) state = (stripe.pay((await checkout(person)).body.url), NEW);
        else state = CHANGES[change](person.customer, state);
        for (const event of stripe.events.slice(known)) unsent.add(event);
        for (const event of early.map((pick) => stripe.events[pick % stripe.events.length])) {
          unsent.delete(event);
          sending.push(deliver(event));
        }
        // Waiting for the first lets the others overlap the next change.
        await sending.at(-early.length);
      }
      const late = [...unsent].map((event) => ({ event, turn: dice.next().value }));
      for (const { event } of late.sort((a, b) => a.turn - b.turn)) sending.push(deliver(event));
      expect(new Set(await Promise.all(sending))).toEqual(new Set(['204']));
      stripe.events.length = 0;
      expect(await accessOf(person)).toMatch(accessFor(state));
      expect(await server.sql`select from private.purchases where user_id = ${person.id}`).toHaveLength(1);
    });
    await fc.assert(property, { seed: 25, numRuns: 20 });
  }, 120_000);
});
