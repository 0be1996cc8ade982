import { addStudent, recordTrials, SAM, signInAgain, teacherOfSam } from '../journeys/steps';
import { expectAccessible } from './axe';
import { browserPerson } from './browser-person';
import { deskOf, inviteFamily, joinAsParent } from './family-steps';
import { expect, test } from './fixtures';
import { enterPin, PIN, setPin } from './lock-steps';
import { MIDDAY_ZONE } from './midday-zone';

test.use({ timezoneId: MIDDAY_ZONE });

const MINUTE = 60_000;

/** Leaves a teacher with a PIN at the caseload. `pass` moves her clock on. */
async function teacherWithPin(newPerson) {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.page.evaluate(() => navigator.serviceWorker.ready);
  let now = Date.now() + MINUTE;
  await teacher.setClock(now);
  await teacher.openApp();
  await setPin(teacher);
  return { ...teacher, pass: (minutes) => teacher.setClock((now += minutes * MINUTE)) };
}

/** The whole document: hidden parts, labels, the title and what would be printed. */
async function expectLocked({ page, see }, title = 'Locked') {
  await see(title);
  expect(await page.content()).not.toMatch(/Sam\b|Reads|Tired/);
}

test('the idle website locks, nothing gets past it, and a PIN brings everything back offline', async ({
  newPerson,
  server,
}) => {
  const teacher = await teacherWithPin(newPerson);
  const { page } = teacher;
  await teacher.press(SAM);
  await page.waitForURL(/students/);
  const studentUrl = page.url();
  await teacher.setOnline(false);
  await recordTrials(teacher, 7);
  await page.waitForURL(studentUrl);
  await teacher.press('Add goal');
  await teacher.type('Goal', 'Tired readers rest');
  await teacher.pass(15);
  await expectLocked(teacher);
  await expectAccessible(teacher);
  await enterPin(teacher);
  await expect(teacher.input('Goal')).toHaveValue('Tired readers rest');

  await teacher.pass(15);
  await expectLocked(teacher);
  await page.goBack();
  await expectLocked(teacher);
  const second = browserPerson(await page.context().newPage(), server);
  await second.page.goto(`${studentUrl}/activity`);
  await expectLocked(second);
  await page.goto(`${studentUrl}/goals/new`);
  await expectLocked(teacher);

  const desk = await deskOf(server, teacher);
  await teacher.setOnline(true);
  await expect.poll(async () => (await desk.read('Sam')).entries).toHaveLength(1);
  await expectLocked(teacher);
  await enterPin(second);
  await second.see('70% (7 of 10)');
  await expect(teacher.input('Goal')).toHaveValue('Tired readers rest');

  await page.goto('/settings');
  await teacher.press(/^Name/);
  await teacher.type('Your name', 'Tired Dana');
  await teacher.pass(15);
  await expectLocked(teacher);
  await page.keyboard.press('Escape');
  await expectAccessible(teacher);
  await enterPin(teacher);
  await expect(teacher.input('Your name')).toHaveValue('Tired Dana');
  await teacher.press('Close');
  await teacher.press('Lock now');
  await expectLocked(second);
  expect((await second.page.goto('/api/caseload')).status()).toBe(401);
});

test('five wrong tries turn a PIN off until a sign-in, and changing the lock takes proof', async ({
  newPerson,
}) => {
  const teacher = await teacherWithPin(newPerson);
  await teacher.pass(15);
  await enterPin(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Lock when idle/);
  await teacher.press(/^60 min/);
  await teacher.see('Confirm that it’s you');
  expect(await teacher.stateOf('Save')).toBe('absent');
  await teacher.type('PIN', PIN);
  await teacher.press('Continue');
  await teacher.press('Save');
  await teacher.see('After 60 minutes');
  await teacher.press(/^Change PIN/);
  await teacher.type('New PIN', '123456');
  await teacher.press('Save PIN');
  await teacher.see(/^That is too easy to guess/);
  await teacher.press('Close');

  await teacher.press('Lock now');
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(teacher, '482916');
    await teacher.see(`That isn’t your PIN. ${left} left.`);
    if (left === '3 tries') await teacher.page.reload();
  }
  await enterPin(teacher, '482916');
  await teacher.see(/^Too many wrong tries/);
  await signInAgain(teacher);
  await teacher.press('Lock now');
  await enterPin(teacher);
  await teacher.see('After 60 minutes');
});

test('a running lesson never locks, and opens nothing else', async ({ newPerson }) => {
  const teacher = await teacherWithPin(newPerson);
  const { page } = teacher;
  await addStudent(teacher, 'Ava');
  await teacher.press(SAM);
  await teacher.press('Record progress');
  await expect(page.getByText('Recording as Dana Rivera')).toBeInViewport({ ratio: 1 });
  await teacher.press('Correct');
  await teacher.pass(40);
  await teacher.press('Incorrect');
  expect(await page.content()).not.toContain('Ava');
  await page.reload();
  await teacher.see('1 of 2 · 50%');
  await teacher.press('Back');
  await expectLocked(teacher);
  await teacher.press('Back to the running lesson');
  await teacher.press('Correct');
  await teacher.setOnline(false);
  await teacher.press('Save entry');
  await teacher.see('Your lesson was saved.');
  await expectLocked(teacher);
  expect(await teacher.stateOf('Back to the running lesson')).toBe('absent');

  await enterPin(teacher);
  await teacher.press('Record progress');
  await teacher.press('Correct');
  await teacher.press('Start timer');
  await teacher.pass(481);
  await expectLocked(teacher);
  await teacher.input('PIN').blur();
  await page.keyboard.press('x');
  await enterPin(teacher);
  await teacher.see('1 of 1 · 100%');

  await teacher.press('Not you?');
  await teacher.see(/^1 entry has not reached the server/);
  await teacher.pass(481);
  await expectLocked(teacher);
  await teacher.press('Not you?');
  await teacher.see(/^1 entry has not reached the server, and will wait on this device until Dana Rivera/);
  await teacher.press('Sign out');
  await teacher.see('Email me a code');
});

test('a parent’s space locks too, in their language', async ({ newPerson }) => {
  const [teacher, parent] = [await teacherOfSam({ newPerson }), await newPerson()];
  await joinAsParent(parent, await inviteFamily(teacher, parent));
  await parent.press('Español');
  await parent.setClock(Date.now() + 16 * MINUTE);
  await expectLocked(parent, 'Bloqueado');
  await parent.press('English');
  await signInAgain(parent);
  await parent.see('Sam K.');
});
