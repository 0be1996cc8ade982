import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addParent } from '../../testing/reports';
import { addStudent } from '../../testing/students';
import { grant } from '../grants';
import { accessOf, checkout, daysUntil, describeShop } from './testing/shop';

describeShop('subscribing through Stripe', ({ server, stripe, aSubscriber }) => {
  const paymentsOf = async (person) => (await person.get('/billing')).body.payments;

  test('keeps the days of trial left, and shows on return before any event has come', async () => {
    const person = await server.signIn();
    await server.lapse(person, -20);
    const offer = await paymentsOf(person);
    expect(offer).toMatchObject({
      prices: { monthly: 699, yearly: 5900 },
      subscription: null,
      hasInvoices: false,
    });
    expect(daysUntil(offer.firstChargeAt)).toBe(20);

    const { url } = (await checkout(person, 'yearly')).body;
    expect(stripe.pages[0]).toMatchObject({
      price: { unit_amount: 5900 },
      trialEnd: Math.ceil(Date.parse(offer.firstChargeAt) / 1000),
      success_url: `${server.url}/subscription`,
    });
    expect(await accessOf(person)).toBe('trial null 20');
    stripe.pay(url);
    expect(await paymentsOf(person)).toMatchObject({ subscription: 'renewing', hasInvoices: true });
    expect(await accessOf(person)).toBe('active yearly 23 renews 20');
  });

  test.each([
    [
      'in the trial’s last hours, after the two days that Stripe insists on',
      -0.2,
      'active monthly 5 renews 2',
    ],
    ['after the trial, at once', 1, 'active monthly 33 renews 30'],
  ])('first charges %s', async (_when, daysAgo, access) => {
    const person = await server.signIn();
    await server.sql`update private.users set trial_ends_at = now() - ${daysAgo}::float * interval '1 day' where id = ${person.id}`;
    stripe.pay((await checkout(person)).body.url);
    await person.get('/billing');
    expect(await accessOf(person)).toBe(access);
  });

  test('takes only cards, since a failed bank debit would leave the subscription active', async () => {
    stripe.heard.length = 0;
    await checkout(await server.signIn());
    expect(decodeURIComponent(stripe.heard.join('\n')).match(/allowed_payment_method_types[^&\n]*/g)).toEqual(
      ['allowed_payment_method_types[0]=card'],
    );
  });

  test('is refused, with the subscription found, when the link is to a customer that Stripe lacks', async () => {
    const person = await aSubscriber();
    await server.sql`update private.stripe_customers set customer_id = 'cus_of_test_keys' where user_id = ${person.id}`;
    expect((await checkout(person)).body.error?.message).toBe('You already have a subscription.');
    expect(await accessOf(person)).toBe('active monthly 33 renews 30');
  });

  test('a double click gets one customer and one page', async () => {
    const person = await server.signIn();
    const replies = await Promise.all([1, 2, 3, 4].map(() => checkout(person)));
    expect(replies.map(({ outcome }) => outcome)).toEqual(Array(4).fill('200'));
    expect(replies.filter(({ body }) => stripe.pay(body.url))).toHaveLength(1);
    expect(stripe.customers.filter(({ email, deleted }) => email === person.email && !deleted)).toHaveLength(
      1,
    );
  });

  test('a second tab closes the first one’s page, and is refused once that is paid', async () => {
    const person = await server.signIn();
    const [first, second] = [await checkout(person), await checkout(person, 'yearly')];
    expect([stripe.pay(first.body.url), stripe.pay(second.body.url)]).toEqual([false, true]);
    expect((await checkout(person)).body.error.message).toBe('You already have a subscription.');
  });

  test.each(['POST /v1/checkout/sessions', 'GET /v1/checkout/sessions'])(
    'paying in one tab while another is at %s leaves no page to pay',
    async (moment) => {
      const person = await server.signIn();
      const { url } = (await checkout(person)).body;
      stripe.beforeAnswering = (call) => call === moment && stripe.pay(url);
      expect((await checkout(person, 'yearly')).outcome).toBe('409 conflict');
      const pages = stripe.pages.filter(({ customer }) => customer === stripe.customerOf(person));
      expect(pages.map(({ status }) => status)).toEqual(['expired', 'complete']);
    },
  );

  test('is refused at another price, for free, under a license and for a family', async () => {
    const [person, licensed, parent] = [await server.signIn(), await server.signIn(), await server.signIn()];
    await grant(server.database.owner, { grantee: licensed.email, endsAt: '2099-01-01' });
    await addParent(await addStudent(person), parent);
    const before = stripe.customers.length;
    const replies = [
      await person.post('/billing/checkout', { plan: 'yearly', cents: 4900 }),
      await person.put(`/billing/purchases/${randomUUID()}`, { plan: 'yearly' }),
      await person.post('/billing/portal', undefined),
      await checkout(licensed),
      await checkout(parent),
    ];
    expect(replies.map(({ body }) => body.error.message)).toEqual(
      [/price has changed/, /are paid for/, /no subscription to manage/, /license covers/, /family/].map(
        (words) => expect.stringMatching(words),
      ),
    );
    expect([stripe.customers.length, await accessOf(person)]).toEqual([before, 'trial null 30']);
  });

  test('the portal is the caller’s own, also under a license that came later', async () => {
    const [person] = [await aSubscriber(), await aSubscriber()];
    await grant(server.database.owner, { grantee: person.email, endsAt: '2099-01-01' });
    expect((await person.post('/billing/portal', undefined)).body.url).toContain(
      `/portal/${person.customer}?`,
    );
    await grant(server.database.owner, { grantee: person.email, endsAt: '2020-01-01' });
    expect(await accessOf(person)).toBe('active monthly 33 renews 30');
  });

  test('Stripe learns an address only at checkout, and nothing of a student', async () => {
    const sam = await addStudent(await server.signIn());
    const heard = () => decodeURIComponent(stripe.heard.join('\n'));
    stripe.heard.length = 0;
    await sam.owner.get('/billing');
    expect(heard()).not.toContain(sam.owner.email);
    await checkout(sam.owner);
    expect(heard()).toContain(sam.owner.email);
    expect(heard()).not.toMatch(new RegExp(`${sam.id}|${sam.owner.id}|\\bSam\\b|telemetry`));
  });

  test('an outage at Stripe is named, and takes nobody’s access', async () => {
    const person = await aSubscriber();
    stripe.isDown = true;
    for (const { outcome, body } of [
      await person.get('/billing'),
      await checkout(person),
      await person.post('/billing/portal', undefined),
    ]) {
      expect(`${outcome} ${body.error.message}`).toMatch(/^503 unavailable Stripe.* can’t be reached/);
    }
    expect(await accessOf(person)).toBe('active monthly 33 renews 30');
  });

  test('one account cannot use up the server’s requests to Stripe', async () => {
    const person = await server.signIn();
    await person.get('/billing');
    await server.sql`update private.rate_limits set used = 60 where key = ${`billing:${person.id}`}`;
    expect((await person.get('/billing')).outcome).toBe('429 rate_limited');
  });
});
