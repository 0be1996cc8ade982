import { expect, onTestFinished, test } from 'vitest';
import { refusal } from '../../http/refusals';
import { addParent } from '../../testing/reports';
import { addStudent } from '../../testing/students';
import { PRICES } from './testing/ledger';
import { watchOverdue } from './overdue';
import { accessOf, checkout, describeShop } from './testing/shop';

describeShop('a subscription at Stripe', ({ server, stripe, aSubscriber, deliverAll }) => {
  const stateOf = async (person) => (await person.get('/billing')).body.payments.subscription;
  const period = (status, daysAgo, price?) => (id) => stripe.startPeriod(id, status, daysAgo, price);

  test.each([
    ['is an hour past its period', period('active', 30.04), 'active monthly 3 renews 0', 'renewing'],
    ['changes plan', period('active', 0, PRICES.yearly), 'active yearly 368 renews 365', 'renewing'],
    ['failed to renew today', period('past_due', 0), 'active monthly 7', 'unpaid'],
    ['failed to renew 8 days ago', period('past_due', 8), 'lapsed monthly -1', 'unpaid'],
    ['is given up as unpaid', period('unpaid', 0), 'lapsed monthly 0', 'unpaid'],
    ['is paused', period('paused', 0), 'lapsed monthly 0', 'paused'],
    ['is canceled for a date', (id) => stripe.cancelAtPeriodEnd(id), 'active monthly 30', 'ending'],
    [
      'is canceled for its period’s end',
      (id) => stripe.cancelAtPeriodEnd(id, 'cancel_at_period_end'),
      'active monthly 30',
      'ending',
    ],
    ['is canceled at once', (id) => stripe.cancelNow(id), 'lapsed monthly 0', null],
    ['loses its customer', (id) => stripe.deleteCustomer(id), 'lapsed monthly 0', null],
  ])('that %s', async (_what, happen, access, state) => {
    const person = await aSubscriber();
    happen(person.customer);
    await deliverAll();
    expect([await accessOf(person), await stateOf(person)]).toEqual([access, state]);
  });

  test('decides whether a teacher can save, and paying late brings that back', async () => {
    const person = await aSubscriber();
    const sam = await addStudent(person);
    const outcomes = [];
    for (const status of ['past_due', 'active'] as const) {
      stripe.startPeriod(person.customer, status, 20);
      await deliverAll();
      outcomes.push(await sam.anEntry().send(person));
    }
    expect(outcomes).toEqual(['402 lapsed', '200']);
  });

  test('that Stripe cancels after weeks of failed payments gains no days by it', async () => {
    const person = await aSubscriber();
    stripe.startPeriod(person.customer, 'past_due', 21);
    await deliverAll();
    stripe.cancelNow(person.customer);
    await deliverAll();
    expect(await accessOf(person)).toBe('lapsed monthly -14');
  });

  test('that is canceled during the trial leaves the trial', async () => {
    const person = await server.signIn();
    stripe.pay((await checkout(person)).body.url);
    await deliverAll();
    stripe.cancelNow(stripe.customerOf(person));
    await deliverAll();
    expect(await accessOf(person)).toBe('trial null 30');
  });

  test.each(['cancelNow', 'deleteCustomer'])('can be bought again after %s', async (end) => {
    const person = await aSubscriber();
    stripe[end](person.customer);
    stripe.pay((await checkout(person, 'yearly')).body.url);
    await deliverAll();
    expect(await accessOf(person)).toBe('active yearly 368 renews 365');
  });

  test('ends with its account, which stays while that cannot be confirmed', async () => {
    const person = await aSubscriber();
    stripe.isDown = true;
    expect((await person.delete('/account')).body.error.message).toMatch(/^Your account was not deleted/);
    stripe.isDown = false;
    expect(stripe.liveOf(person.customer)).toHaveLength(1);
    expect((await person.delete('/account')).outcome).toBe('200');
    await deliverAll();
    expect([stripe.liveOf(person.customer), await server.tablesHolding(person.customer)]).toEqual([[], []]);
  });

  test('can be managed, and ends with its account, after its owner becomes a parent', async () => {
    const person = await aSubscriber();
    await addParent(await addStudent(await server.signIn()), person);
    expect((await person.get('/account')).body.family).toBe('only');
    expect(await stateOf(person)).toBe('renewing');
    expect((await person.post('/billing/portal', undefined)).body.url).toContain(person.customer);
    expect([(await person.delete('/account')).outcome, stripe.liveOf(person.customer)]).toEqual(['200', []]);
  });

  test('that was never begun does not keep an account while Stripe is down', async () => {
    const person = await server.signIn();
    stripe.isDown = true;
    expect((await person.delete('/account')).outcome).toBe('200');
  });

  test('is checked at its renewal although asking about another fails', async () => {
    const [failing, other] = [await aSubscriber(), await aSubscriber()];
    stripe.startPeriod(failing.customer, 'active', 32);
    stripe.startPeriod(other.customer, 'active', 31);
    await deliverAll();
    const asked = [];
    const watch = watchOverdue(server.database.owner, async (customer) => {
      asked.push(customer);
      if (customer === failing.customer) throw refusal('stripe_refused');
    });
    onTestFinished(watch.stop);
    await expect.poll(() => asked, { timeout: 20_000 }).toContain(other.customer);
    expect(asked).toContain(failing.customer);
  });

  test('cannot be started from a page that was open when the account was deleted', async () => {
    const person = await server.signIn();
    const { url } = (await checkout(person)).body;
    expect([(await person.delete('/account')).outcome, stripe.pay(url)]).toEqual(['200', false]);
  });

  test('is left alone when deleting the account is refused for an old sign-in', async () => {
    const person = await aSubscriber();
    await server.sql`update private.sessions set created_at = now() - interval '1 day' where user_id = ${person.id}`;
    expect((await person.delete('/account')).outcome).toBe('403 stale_sign_in');
    expect(stripe.liveOf(person.customer)).toHaveLength(1);
  });
});
