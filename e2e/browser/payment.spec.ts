import { spawnShop } from '../../apps/server/src/billing/stripe/testing/spawn-shop';
import { signUp } from '../journeys/steps';
import { expect, test as base } from './fixtures';

const test = base.extend({
  shop: [
    async ({ faults }, provide) => {
      const shop = await spawnShop();
      await provide(shop);
      await shop.stop();
      // Stripe's pages are the one other host that the browser may visit.
      faults.splice(0, Infinity, ...faults.filter((fault) => !fault.startsWith(shop.stripe.url)));
    },
    { timeout: 120_000 },
  ],
});

test('subscribes at Checkout and cancels in the portal, with no event from Stripe', async ({
  shop,
  visit,
}) => {
  const { stripe } = shop;
  const teacher = await visit(shop);
  await signUp(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Subscription/);
  await teacher.see(/^\$59 a year/);
  await teacher.press(/^Monthly/);
  await teacher.see(/pay nothing today\. From .* you pay \$6\.99 a month/);

  stripe.isDown = true;
  await teacher.press('Subscribe');
  await teacher.see(/^Stripe, which handles payments, can’t be reached/);
  stripe.isDown = false;
  await teacher.press('Subscribe');
  await teacher.see('699 cents');
  await teacher.press('Pay');
  await teacher.see(/^Monthly plan, next payment on/);
  await teacher.see('Subscribed');
  expect(await teacher.stateOf('Subscribe')).toBe('absent');

  await teacher.press('Manage subscription');
  await teacher.press('Cancel plan');
  await teacher.see('Canceled');
  await teacher.see(/^Monthly plan until/);
});
