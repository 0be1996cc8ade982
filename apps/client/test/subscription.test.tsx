import { signUp } from '../../../e2e/journeys/steps';
import { launchApp } from './testing/app';
import { newEmail, otherSchool, subscribeOnWebsite } from './testing/backstage';
import { person } from './testing/phone-person';

let shop;
beforeAll(async () => (shop = await otherSchool('shop')));

it('offers no purchase where money is taken, and honors one made on the website', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = shop.url;
  const email = newEmail();
  const teacher = { ...person(email), emailedCode: () => shop.codeFor(email) };
  await launchApp();
  await signUp(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Subscription/);
  await teacher.press('Restore a subscription');
  await teacher.see(/^No current subscription/);
  await teacher.notSee(/^Subscribe$|\$|website|Stripe/);

  await subscribeOnWebsite(email);
  await teacher.press('Restore a subscription');
  await teacher.see('Subscription restored');
  await teacher.press(/^Subscription/);
  await teacher.see(/^Monthly plan, next payment on/);
  await teacher.see('It renews until you cancel.');
  expect(await teacher.stateOf('Manage subscription')).toBe('absent');
});
