import { signUp, teacherOfSam } from '../../../e2e/journeys/steps';
import { launchApp } from './testing/app';
import { newEmail, otherSchool, subscribeOnWebsite } from './testing/backstage';
import { phone } from './testing/phone';
import { person } from './testing/phone-person';
import { openLink } from './testing/system';

let shop;
beforeAll(async () => (shop = await otherSchool('shop')));
beforeEach(() => void (process.env.EXPO_PUBLIC_SERVER_URL = shop.url));

const shopper = (email) => ({ ...person(email), emailedCode: () => shop.codeFor(email) });

it('offers no purchase where money is taken, and honors one made on the website', async () => {
  const email = newEmail();
  const teacher = shopper(email);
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

it('keeps a subscription in reach of someone who then becomes a parent', async () => {
  const [teacher, parent] = [shopper(newEmail()), shopper(newEmail())];
  const teachersApp = await launchApp();
  await teacherOfSam({ newPerson: async () => teacher });
  await teacher.press('Team');
  await teacher.press('Invite family');
  await teacher.type('Parent’s or guardian’s email', parent.email);
  await teacher.press('Send invite');
  await teacher.see('Invite sent');
  const [invite] = /\/family\/invite\/\w+/.exec(await shop.mailFor(parent.email));
  await teachersApp.unmount();
  phone.erase();

  await launchApp();
  await signUp(parent, 'Jordan Kim');
  await subscribeOnWebsite(parent.email);
  await parent.press('Settings');
  await parent.press(/^Subscription/);
  await parent.see('It renews until you cancel.');
  await openLink(`iep-tracker:/${invite}`);
  await parent.press('Accept invite');
  await parent.see('No reports yet');
  await parent.press('Account');
  await parent.press('Subscription');
  await parent.see('It renews until you cancel.');
});
