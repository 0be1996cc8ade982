import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/run.js';
import { addStudent, SAM, signUp, teacherOfSam } from '../journeys/steps';
import { expect, test } from './fixtures';

const CLIENT = join(ROOT, 'apps/client');
const LATER_SCREENS = '**/every-screen-*.js';
/** A little above today's size. "The website's first load" in docs/architecture.md says how to get back under. */
const MOST_BYTES = 303_000;

test('the scripts that come with the page stay small', () => {
  const page = readFileSync(join(CLIENT, 'dist/web/index.html'), 'utf8');
  const sizes = [...page.matchAll(/<script src="(.+?)"/g)].map(
    ([, path]) => statSync(join(CLIENT, 'dist/web', `${path}.br`)).size,
  );
  expect(sizes).not.toEqual([]);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MOST_BYTES);
});

test('a route that loads later exports only its screen, which is all that the website reads of it', () => {
  const routes = readdirSync(join(CLIENT, 'src/app'), { recursive: true }).filter(
    (path) => path.endsWith('.tsx') && path !== '_layout.tsx',
  );
  for (const route of routes)
    expect(readFileSync(join(CLIENT, 'src/app', route), 'utf8')).toMatch(
      /^export \{ \w+ as default \} from '.+';\s*$/,
    );
});

test('the other screens follow the caseload, and then open with no network or service worker', async ({
  newPerson,
}) => {
  const teacher = await newPerson({ serviceWorkers: 'block' });
  const { page } = teacher;
  const scripts = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length,
    );
  await teacher.see('Use a password');
  expect(await scripts()).toBe(await page.locator('body script').count());

  const arrival = page.waitForEvent('requestfinished', (request) => request.url().includes('/every-screen-'));
  await signUp(teacher);
  await arrival;
  await addStudent(teacher);
  await teacher.setOnline(false);
  await teacher.press(SAM);
  await teacher.press('Activity');
  await page.goBack();
  await teacher.setOnline(true);

  await page.goto('/no/such/page');
  await teacher.see('Page not found');
});

test('screens that fail to arrive can be asked for again, and a draft is kept', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson: () => newPerson({ serviceWorkers: 'block' }) });
  const { page } = teacher;
  await teacher.press('Record progress');
  await teacher.type('Number correct', '7');

  await page.route(LATER_SCREENS, (route) => route.abort());
  await page.reload();
  await teacher.see('Can’t open this screen yet');
  await page.unroute(LATER_SCREENS);
  await teacher.press('Try again');
  await expect(page.getByLabel('Number correct')).toHaveValue('7');
});
