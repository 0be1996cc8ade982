import { addStudent, addTrialsGoal, signUp } from '../journeys/steps';
import { expect, LAPTOP, test } from './fixtures';
import { enterPin, setPin, unlockBySignIn } from './lock-steps';
import { MIDDAY_ZONE } from './midday-zone';
import { createGroup } from './planning-steps';

test.use({ timezoneId: MIDDAY_ZONE });

/** Leaves a teacher on Today, with a group whose students each have a trials goal. */
async function teacherOfGroup(newPerson, names, options) {
  const teacher = await newPerson(options);
  await signUp(teacher);
  for (const name of names) {
    await addStudent(teacher, name, 'K');
    await teacher.press(new RegExp(`${name} K\\..*Grade 3`));
    await addTrialsGoal(teacher);
    await teacher.press('Back');
  }
  await createGroup(teacher, { name: 'Reading group', students: names.map((name) => `${name} K.`) });
  const row = (name) => teacher.page.getByRole('group', { name: `${name} K.` });
  async function entriesOnServer() {
    const get = (path) => teacher.api('GET', `/${path}`);
    const records = await Promise.all(
      (await get('caseload')).students.map(({ id }) => get(`students/${id}/changes`)),
    );
    return Object.fromEntries(records.map(({ plan, entries }) => [plan.student.firstName, entries]));
  }
  return {
    ...teacher,
    row,
    entriesOnServer,
    tap: (name, button) => row(name).getByRole('button', { name: button, exact: true }).click({ delay: 20 }),
  };
}

test('a group lesson that a reload interrupts while offline loses no tap, and is sent once', async ({
  newPerson,
}) => {
  const teacher = await teacherOfGroup(newPerson, ['Ava', 'Linh', 'Sam']);
  await teacher.page.evaluate(() => navigator.serviceWorker.ready);
  const start = Date.now() - 20 * 60_000;
  await teacher.setClock(start);
  await unlockBySignIn(teacher);
  await setPin(teacher);
  await teacher.setOnline(false);
  await teacher.press('Start Reading group');
  await teacher.press('Start timer');
  await teacher.tap('Linh', 'Mark absent');
  for (const [name, button] of [
    ['Ava', 'Correct'],
    ['Sam', 'Incorrect'],
    ['Ava', 'Correct'],
    ['Sam', 'Incorrect'],
  ])
    await teacher.tap(name, button);
  await teacher.see('0 of 2 · 0%');

  await teacher.page.reload();
  await expect(teacher.row('Ava')).toContainText('2 of 2');
  await expect(teacher.row('Linh')).toContainText('Mark present');
  await teacher.press('Undo last tap');
  await expect(teacher.row('Sam')).toContainText('0 of 1');
  await teacher.tap('Sam', 'Correct');
  await teacher.setClock(start + 20 * 60_000);

  // As after the app was killed: it opens at the caseload, and points to the lesson.
  await teacher.openApp();
  await enterPin(teacher);
  await teacher.press('Timing Ava K. and 2 others · 20:00');
  await teacher.press('Save for everyone');
  await teacher.see('Saved 3 entries for Reading group');
  await teacher.page.waitForURL('/');
  await teacher.page.reload();
  await teacher.see(/3 entries/);

  await teacher.setOnline(true);
  await expect.poll(teacher.entriesOnServer).toMatchObject({
    Ava: [{ marks: '++', value: 100, sdiMinutes: 20 }],
    Linh: [{ missedReason: 'student_absent', value: null, sdiMinutes: 0, missedMinutes: 20 }],
    Sam: [{ marks: '-+', value: 50, sdiMinutes: 20 }],
  });
  await teacher.notSee(/^Timing|^Not saved/);
});

test('on a laptop a whole lesson is recorded from the keyboard', async ({ newPerson }) => {
  const teacher = await teacherOfGroup(newPerson, ['Ava', 'Linh', 'Sam'], { viewport: LAPTOP });
  await teacher.control('Start Reading group').press('Enter');
  await teacher.row('Ava').waitFor();
  for (const key of [
    'c',
    'c',
    'x',
    'ArrowDown',
    'a',
    'ArrowDown',
    'x',
    'z',
    'c',
    'm',
    'm',
    'm',
    'Control+Enter',
  ])
    await teacher.page.keyboard.press(key);
  await expect.poll(teacher.entriesOnServer).toMatchObject({
    Ava: [{ marks: '++-', sdiMinutes: 15 }],
    Linh: [{ missedReason: 'student_absent' }],
    Sam: [{ marks: '+', sdiMinutes: 15 }],
  });
});

test('each touch counts once, a drag counts for nothing, and the keys follow the last touch', async ({
  newPerson,
}) => {
  const teacher = await teacherOfGroup(newPerson, ['Ava', 'Sam'], { viewport: LAPTOP, hasTouch: true });
  const { page, row } = teacher;
  const button = (name, label) => row(name).getByRole('button', { name: label, exact: true });
  await teacher.press('Start Reading group');
  await button('Ava', 'Correct').tap();
  await button('Sam', 'Incorrect').tap();
  await button('Sam', 'Incorrect').tap();
  await expect(row('Sam')).toHaveAttribute('aria-current', 'true');
  await page.keyboard.press('c');
  await expect(row('Sam')).toContainText('1 of 3');

  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await button('Ava', 'Correct').boundingBox();
  await touch('touchStart', { x: x + 20, y: y + 10 });
  await touch('touchMove', { x: x + 20, y: y + 60 });
  await touch('touchEnd');

  // A touch takes the keys back from a text box.
  await teacher.type('SDI minutes', '10');
  await button('Ava', 'Incorrect').tap();
  await expect(row('Ava')).toHaveAttribute('aria-current', 'true');
  await page.keyboard.press('c');
  await button('Sam', 'Correct').press('Enter');
  await teacher.press('Save for everyone');
  await expect
    .poll(teacher.entriesOnServer)
    .toMatchObject({ Ava: [{ marks: '+-+', sdiMinutes: 10 }], Sam: [{ marks: '--++' }] });
});

test('undoing a save brings the lesson back, and one student can have minutes of their own', async ({
  newPerson,
}) => {
  const teacher = await teacherOfGroup(newPerson, ['Ava', 'Sam']);
  await teacher.press('Start Reading group');
  await teacher.press('Add 15 minutes');
  await teacher.tap('Ava', 'Correct');
  await teacher.press('Save for everyone');
  await teacher.press('Undo');
  await teacher.press('Not saved yet: Ava K. and 1 other');
  await teacher.press('More for Sam K.');
  await teacher.type('Minutes present', 'ten');
  await teacher.press('Whole group');
  await teacher.press('Save for everyone');
  await expect(teacher.input('Minutes present')).toBeFocused();
  await teacher.type('Minutes present', '10');
  await teacher.press('Save for everyone');
  await expect
    .poll(teacher.entriesOnServer)
    .toMatchObject({ Ava: [{ marks: '+', sdiMinutes: 15 }], Sam: [{ value: null, sdiMinutes: 10 }] });
});

test('a running timer is shown in the minutes, outlasts a failed save, and gives way to typed minutes', async ({
  newPerson,
}) => {
  const teacher = await teacherOfGroup(newPerson, ['Ava', 'Sam']);
  const start = Date.now() - 30 * 60_000;
  await teacher.setClock(start);
  await unlockBySignIn(teacher);
  await teacher.press('Start Reading group');
  await teacher.press('Start timer');
  await teacher.chooseDate('Session date', '2099-01-01');
  await teacher.press('Save for everyone');
  await teacher.see('Choose today or an earlier date.');
  await teacher.chooseDate('Session date', new Date(start).toLocaleDateString('sv'));
  await teacher.setClock(start + 30 * 60_000);
  await expect(teacher.input('SDI minutes')).toHaveValue('30');
  await teacher.type('SDI minutes', '25');
  await teacher.press('Save for everyone');
  await expect
    .poll(teacher.entriesOnServer)
    .toMatchObject({ Ava: [{ sdiMinutes: 25 }], Sam: [{ sdiMinutes: 25 }] });
});

test('a lesson can still be saved after its group was deleted', async ({ newPerson }) => {
  const teacher = await teacherOfGroup(newPerson, ['Ava', 'Sam']);
  await teacher.press('Start Reading group');
  await teacher.tap('Ava', 'Correct');
  await teacher.api('DELETE', `/groups/${teacher.page.url().split('/').at(-2)}`);
  await teacher.openApp();
  await teacher.press('Not saved yet: Ava K. and 1 other');
  await teacher.see('Group lesson');
  await teacher.press('Save for everyone');
  await expect.poll(teacher.entriesOnServer).toMatchObject({ Ava: [{ marks: '+' }], Sam: [] });
});
