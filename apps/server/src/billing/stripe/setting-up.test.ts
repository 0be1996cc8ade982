import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { at, backupOf, restoreTo, serving, withDataDir } from '../../backups/testing/stores';
import { readSettings } from '../../settings';
import { clusterUrl, describeEngines, describeOnPostgres } from '../../testing/engines';
import { createDatabase } from '../../testing/postgres-databases';
import { accessOf, checkout, shopAt } from './testing/shop';
import { startStripeStandIn } from './testing/stand-in';

// Each test starts a server several times.
vi.setConfig({ testTimeout: 180_000 });

let stripe;
beforeAll(async () => void (stripe = await startStripeStandIn()));
afterAll(() => stripe.stop());

describe('Stripe’s settings', () => {
  test('that are missing are named', () => {
    expect(() => readSettings({ ...stripe.env, STRIPE_WEBHOOK_SECRET: '', STRIPE_YEARLY_PRICE: '' })).toThrow(
      'also set STRIPE_WEBHOOK_SECRET, STRIPE_YEARLY_PRICE.',
    );
  });

  test.each([
    ['STRIPE_SECRET_KEY', 'pk_test_hunter2'],
    ['STRIPE_WEBHOOK_SECRET', 'we_hunter2'],
    ['STRIPE_MONTHLY_PRICE', 'prod_hunter2'],
    ['STRIPE_API_URL', 'http://hunter2.example'],
  ])('name a wrong %s without repeating it', (name, value) => {
    expect(() => readSettings({ ...stripe.env, [name]: value })).toThrow(
      new RegExp(`^${name} must(?!.*hunter2)`),
    );
  });
});

describeEngines('turning Stripe on', (newStore) => {
  test('cuts free time to 30 days, which subscribing keeps, and never cuts paid time', async () => {
    const store = await newStore();
    const person = await serving(store, async (server) => {
      const person = await server.signIn();
      for (const plan of ['yearly', 'yearly'])
        await person.put(`/billing/purchases/${randomUUID()}`, { plan });
      await server.lapse(person, 100);
      return person;
    });
    const customer = await serving({ ...store, ...stripe.env }, async (server) => {
      const me = at(server, person);
      expect(await accessOf(me)).toBe('active yearly 30');
      stripe.pay((await checkout(me)).body.url);
      stripe.cancelNow(stripe.customerOf(me));
      await shopAt(server, stripe).deliverAll();
      expect(await accessOf(me)).toBe('active yearly 30');
      stripe.pay((await checkout(me)).body.url);
      await shopAt(server, stripe).deliverAll();
      expect(await accessOf(me)).toBe('active monthly 33 renews 30');
      return stripe.customerOf(me);
    });
    await serving({ ...store, ...stripe.env }, async (server) => {
      const me = at(server, person);
      expect(await accessOf(me)).toBe('active monthly 33 renews 30');
      stripe.cancelNow(customer);
      await shopAt(server, stripe).deliverAll();
      expect(await accessOf(me)).toBe('active monthly 30');
    });
  });
});

describeOnPostgres('a server with Stripe', () => {
  const newStore = async () => withDataDir({ DATABASE_URL: await createDatabase(clusterUrl), ...stripe.env });

  test.each([
    ['key', { STRIPE_SECRET_KEY: 'sk_test_revoked' }],
    ['price', { STRIPE_MONTHLY_PRICE: 'price_unknown' }],
    ['interval', { STRIPE_MONTHLY_PRICE: 'price_yearly' }],
  ])('starts with a wrong %s, and sells nothing', async (_what, wrong) => {
    await serving({ ...(await newStore()), ...wrong }, async (server) => {
      const person = await server.signIn();
      for (const { body } of [await person.get('/billing'), await checkout(person)])
        expect(body.error.message).toMatch(/^Payments are not set up correctly/);
    });
  });

  test('keeps Stripe’s latest word through a restore', async () => {
    const store = await newStore();
    const { file, person } = await serving(store, async (server) => {
      const { aSubscriber, deliverAll } = shopAt(server, stripe);
      const person = await aSubscriber();
      const file = await backupOf(store);
      stripe.startPeriod(person.customer, 'active', -30);
      await deliverAll();
      return { file, person };
    });
    await restoreTo(store, file, true);
    await serving(store, async (server) =>
      expect(await accessOf(at(server, person))).toBe('active monthly 63 renews 60'),
    );
  });

  test('learns of a renewal whose event never came', async () => {
    const store = await newStore();
    const person = await serving(store, async (server) => {
      const { aSubscriber, deliverAll } = shopAt(server, stripe);
      const person = await aSubscriber();
      stripe.startPeriod(person.customer, 'active', 35);
      await deliverAll();
      expect(await accessOf(person)).toMatch(/^lapsed/);
      return person;
    });
    stripe.startPeriod(person.customer, 'active', 5);
    await serving(store, (server) =>
      expect
        .poll(() => accessOf(at(server, person)), { timeout: 60_000 })
        .toBe('active monthly 28 renews 25'),
    );
  });

  test('finds subscriptions again that are newer than the only backup, to honor or to stop', async () => {
    const [lost, store] = [await newStore(), await newStore()];
    const { file, stayer, leaver } = await serving(lost, async (server) => {
      const { aSubscriber } = shopAt(server, stripe);
      return { file: await backupOf(lost), stayer: await aSubscriber(), leaver: await aSubscriber() };
    });
    await restoreTo(store, file);
    await serving(store, async (server) => {
      const [back, leaving] = [await server.signIn(stayer.email), await server.signIn(leaver.email)];
      expect((await checkout(back)).body.error.message).toBe('You already have a subscription.');
      expect(await accessOf(back)).toBe('active monthly 33 renews 30');
      await leaving.delete('/account');
      expect(stripe.liveOf(leaver.customer)).toEqual([]);
    });
  });
});
