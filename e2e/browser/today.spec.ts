import { pdfText } from '@iep/report/testing';
import { addStudent, SAM, teacherOfSam, YEAR } from '../journeys/steps';
import { signInToDemo } from './demo-steps';
import { expect, LAPTOP, test } from './fixtures';
import { createGroup, revokeLink, studentBox } from './planning-steps';

const EVERY_DAY = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

async function teacherOfTwo(newPerson) {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Back');
  await addStudent(teacher, 'Ava', 'R');
  return teacher;
}

test('today’s sessions are in time order, and recording one marks it alone', async ({ newPerson }) => {
  const teacher = await teacherOfTwo(newPerson);
  await createGroup(teacher, {
    name: 'Reading',
    students: ['Sam K.', 'Ava R.'],
    days: EVERY_DAY,
    time: '13:30',
    minutes: '20',
  });
  await createGroup(teacher, { students: ['Ava R.'] });
  await createGroup(teacher, { students: ['Sam K.'], days: EVERY_DAY, time: '09:15' });
  const starts = teacher.page.getByRole('link', { name: /^Start / });
  expect(await starts.evaluateAll((links) => links.map((link) => link.ariaLabel))).toEqual([
    'Start Sam K.',
    'Start Reading',
    'Start Ava R.',
  ]);
  await teacher.see('1:30 PM · 20 min');
  await teacher.see('No set time');

  await teacher.press('Start Reading');
  await teacher.press('Add 15 minutes');
  await teacher.press(/^Save/);
  await teacher.see('Recorded');
  await expect(teacher.page.getByRole('link', { name: /, recorded$/ })).toHaveAccessibleName(/^Edit Reading/);
});

test('the group form names what is missing, keeps a draft, takes two times and deletes', async ({
  newPerson,
}) => {
  const teacher = await teacherOfTwo(newPerson);
  await teacher.press('Today');
  await teacher.press('New group');
  await teacher.press('Monday');
  await teacher.press('Save group');
  await teacher.see('Choose at least one student.');
  expect((await teacher.field('Start time')).message).toBe('Choose a time.');

  await teacher.press(studentBox('Ava R.'));
  await teacher.press('Wednesday');
  await teacher.type('Start time', '09:15');
  await teacher.press('Add another time');
  await teacher.type('Start time 2', '14:00');
  await teacher.press('Back');
  await teacher.press('New group');
  await teacher.see('This is the draft you had not saved yet.');
  await teacher.press('Save group');
  await teacher.see('Choose at least one day.');
  await teacher.press('Friday');
  await teacher.press('Save group');
  await teacher.see('Added Ava R.');
  await teacher.page.waitForURL('/today');

  await teacher.page.reload();
  await teacher.press(/^Edit Ava R\./);
  const ticked = (label) =>
    teacher.page.getByRole('group', { name: label }).getByRole('checkbox', { checked: true });
  await expect(ticked('Days 1')).toHaveText(['Mon', 'Wed']);
  await expect(ticked('Days 2')).toHaveText(['Fri']);
  expect((await teacher.field('Start time 2')).value).toBe('14:00');
  await teacher.press('Delete group');
  await teacher.press('Delete');
  await teacher.see('Put your week here');
});

test('a group that was changed elsewhere keeps both changes once the conflict is settled', async ({
  newPerson,
}) => {
  const teacher = await teacherOfTwo(newPerson);
  await createGroup(teacher, { name: 'Reading', students: ['Sam K.'] });
  await teacher.press(/^Edit Reading/);
  await teacher.type('Name', 'Phonics');
  const { groups } = (await teacher.api('GET', '/planner')).planner;
  await teacher.api('PUT', `/groups/${groups[0].id}`, { ...groups[0], minutes: 25, version: 2 });
  await teacher.press('Save group');
  await teacher.press('Save mine');
  await teacher.see('Saved Phonics');
  await teacher.see('No set time · 25 min');
});

test('offline, saved groups are listed and students can be picked for one lesson', async ({ newPerson }) => {
  const teacher = await teacherOfTwo(newPerson);
  await createGroup(teacher, { name: 'Reading', students: ['Sam K.'] });
  await teacher.setOnline(false);
  expect(await teacher.stateOf('Start Reading')).toBe('enabled');
  await teacher.press('Pick students');
  expect(await teacher.stateOf('Choose a student to start')).toBe('disabled');
  await teacher.press(studentBox('Sam K.'));
  await teacher.press(studentBox('Ava R.'));
  await teacher.press('Start with 2 students');
  await teacher.press('Add 15 minutes');
  await teacher.press(/^Save/);
  await teacher.press('Caseload');
  await teacher.see('2 students · 2 entries pending');
});

test('short minutes lead to the Minutes view, which shows the same figure', async ({ visit, demoServer }) => {
  const teacher = await signInToDemo(await visit(demoServer, { viewport: LAPTOP }));
  await teacher.press('Today');
  const row = teacher.page.getByRole('link', { name: /minutes short on/ }).first();
  const [, minutes] = /is (\d+) minutes short/.exec(await row.textContent());
  await row.click();
  await expect(teacher.page.getByText(/not delivered/i).first()).toBeVisible();
  await expect(teacher.page.getByRole('main')).toContainText(
    new RegExp(`Not delivered\\D*${minutes}(?!\\d)`),
    { useInnerText: true },
  );
});

test('a link is previewed without the name, shown once, and revoked even when lapsed', async ({
  newPerson,
  server,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Add goal');
  await teacher.type('Goal', 'Sam raises a hand');
  await teacher.press(/^Trials/);
  await teacher.type('Baseline', '10');
  await teacher.type('Target', '90');
  await teacher.press('Save goal');
  await teacher.press('Team');
  await teacher.press('New recording link');
  await teacher.press('Create link');
  await teacher.see('Say who the link is for.');
  await teacher.see('Choose at least one goal.');
  await teacher.type('Who it is for', 'Room 12');
  await teacher.press('Sam raises a hand');
  const preview = teacher.page.getByTestId('link-preview');
  await expect(preview).toContainText(/^S\. K\..*raises a hand/);
  await expect(preview).not.toContainText(/Sam|Reads/);
  const previewed = await preview.textContent();

  await teacher.press('Create link');
  const address = await teacher.page.getByTestId('link-address').textContent();
  const [, secret] = address.split('#');
  expect(teacher.page.url()).not.toContain(secret);
  // A browser without a PDF viewer downloads what it is asked to print.
  await teacher.page.evaluate(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }));
  const sheet = await pdfText(await teacher.download('Print'));
  expect(sheet.replace(/\s/g, '')).toContain(address);
  expect(sheet).not.toMatch(/\bSam\b|Room 12/);
  await teacher.page.reload();
  expect((await teacher.field('Who it is for')).value).toBe('');
  await teacher.press('Back');
  await teacher.see('No entries received');
  await teacher.press('Preview the link for Room 12');
  await expect(preview).toHaveText(previewed);

  const open = () => fetch(`${server.url}/api/link`, { headers: { 'X-Link': secret } });
  expect((await open()).status).toBe(200);
  await server.command('grant', teacher.email, '--until', `${YEAR}-06-30`);
  await teacher.openApp();
  await teacher.see(/^Read-only/);
  await teacher.press(SAM);
  await revokeLink(teacher, 'Room 12');
  await teacher.notSee('Room 12');
  expect((await open()).status).toBe(401);
});
