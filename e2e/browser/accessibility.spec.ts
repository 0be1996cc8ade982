import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/run.js';
import { signIn } from '../journeys/steps';
import { audit } from './access-audit';
import { FAMILY_SCREENS, REACHED_IN_STEPS, STAFF_SCREENS } from './access-screens';
import { idsOfSam, signInToDemo } from './demo-steps';
import { expect, LAPTOP, test } from './fixtures';
import { createLink } from './planning-steps';

const SCREENS = { ...STAFF_SCREENS, ...FAMILY_SCREENS, ...REACHED_IN_STEPS };
const PARTS = 6;

test.use({ viewport: LAPTOP });
test.slow();

async function auditRoute(person, route) {
  const [title, shows] = SCREENS[route];
  await audit(person, route, shows);
  await expect.soft(person.page, route).toHaveTitle(`${title} · IEP Tracker`);
}

function addressOf(route, ids) {
  const [, , query = ''] = SCREENS[route];
  const path = route.replace(/\(\w+\)\//, '').replace(/\/?index$/, '');
  return `/${path}${query}`.replace(/\[(\w+)]/g, (_, name) => ids[name]);
}

async function tour(person, routes, ids) {
  for (const route of routes) {
    await test.step(route, async () => {
      await person.page.goto(addressOf(route, ids));
      await auditRoute(person, route);
    });
  }
}

/** Presses each control in turn, and audits what the last one brings up. */
async function auditAfter(person, controls, shows) {
  for (const control of controls) await person.press(control);
  await audit(person, controls.join(', '), shows);
}

test('every route has a visit', () => {
  const routes = readdirSync(join(ROOT, 'apps/client/src/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/\.tsx$/, ''));
  expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());
});

for (let part = 0; part < PARTS; part++) {
  test(`the school's screens, part ${part + 1}`, async ({ visit, demoServer }) => {
    const teacher = await signInToDemo(await visit(demoServer));
    const routes = Object.keys(STAFF_SCREENS).filter((_, index) => index % PARTS === part);
    await tour(teacher, routes, await idsOfSam(teacher));
  });
}

test('the family’s screens, in Spanish too, and the lock', async ({ visit, demoServer }) => {
  const ids = await idsOfSam(await signInToDemo(await visit(demoServer)));
  const parent = await signInToDemo(await visit(demoServer), 'jordan.kim');
  const { page } = parent;
  await tour(parent, Object.keys(FAMILY_SCREENS), ids);

  await page.goto('/family/account');
  await auditAfter(parent, ['Español', 'Eliminar la cuenta'], /para siempre/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect(page).toHaveTitle('Cuenta · IEP Tracker');
  await auditAfter(parent, ['Cerrar', 'Bloquear ahora'], 'Bloqueado');
  await expect(page).toHaveTitle('Bloqueado · IEP Tracker');
  await parent.press('English');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('the screens without an account, and an empty one', async ({ newPerson }) => {
  const person = await newPerson();
  await auditAfter(person, ['Use a password', 'Sign in'], 'Enter a password.');
  await expect(person.page).toHaveTitle('Sign in · IEP Tracker');
  for (const [address, shows] of Object.entries({
    '/family': 'Your child’s progress reports',
    '/link': 'Part of this link is missing',
  })) {
    await person.page.goto(address);
    await audit(person, address, shows);
  }
  await person.openApp();
  await signIn(person);
  await audit(person, 'welcome', 'Your name');
  await person.type('Your name', 'Dana Rivera');
  await auditAfter(person, ['Continue'], 'Add student');
  await auditAfter(person, ['Add student', 'Save student'], 'Choose a grade.');
});

test('a recording link, a finished report and a toast', async ({ visit, demoServer }) => {
  const teacher = await signInToDemo(await visit(demoServer));
  const ids = await idsOfSam(teacher);
  await teacher.page.goto(`/students/${ids.studentId}`);
  const address = await createLink(teacher, { label: 'Room 12', goals: ['Reading fluency'] });
  await auditAfter(teacher, ['Preview the link for Room 12'], 'What the link shows');
  for (const control of ['Close', 'Build a report', 'Generate report']) await teacher.press(control);
  await auditRoute(teacher, 'students/[studentId]/report/pdf');

  await teacher.page.goto(`/students/${ids.studentId}/goals/${ids.goalId}/edit`);
  for (const control of ['Add objective', 'Remove objective 3']) await teacher.press(control);
  await teacher.control('Undo').focus();
  await audit(teacher, 'a toast', 'Objective removed');

  const aide = await visit(demoServer);
  await aide.page.goto(address);
  await audit(aide, 'a link’s first screen', 'Record for S. K.');
  await aide.type('Your name', 'Ms. Lee');
  await aide.press('Continue');
  await auditRoute(aide, 'link');
});

test('menus, lists and dialogs', async ({ visit, demoServer }) => {
  const teacher = await signInToDemo(await visit(demoServer));
  const { studentId, from, to } = await idsOfSam(teacher);
  const student = `/students/${studentId}`;
  await teacher.page.goto(student);
  await auditAfter(teacher, ['More'], 'Archive IEP');
  await auditAfter(teacher, ['Delete student'], /^Make a records package/);
  await auditAfter(teacher, ['Close', 'Record progress', /^Goal or objective/], 'No goal');
  await auditAfter(teacher, ['Two-syllable words'], 'Attendance');
  await teacher.page.goto(`${student}/goals/new`);
  await auditAfter(teacher, ['Browse the goal bank'], /templates to individualize/);
  await auditAfter(teacher, ['Close', /^Trials/, 'More options', 'Save goal'], 'Collecting data');
  await teacher.page.goto(`${student}/minutes?from=${from}&to=${to}`);
  await auditAfter(teacher, ['By week or month'], 'Extended time');
  await teacher.page.goto(`${student}/links/new`);
  await auditAfter(teacher, ['Create link'], 'Choose at least one goal.');
  await teacher.type('Who it is for', 'Room 14');
  await auditAfter(teacher, ['Reading fluency', 'Create link'], 'Link ready');
  await teacher.page.goto('/groups/new');
  await auditAfter(teacher, ['Monday', 'Save group'], 'Choose a time.');
  await teacher.page.goto('/settings');
  await auditAfter(teacher, [/^Set a PIN/], 'New PIN again');
});
