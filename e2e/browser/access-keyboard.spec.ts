import { pdfText } from '@iep/report/testing';
import { addStudent, addTrialsGoal, SAM, signUp, teacherOfSam } from '../journeys/steps';
import { ZOOMED } from './access-audit';
import { expect, LAPTOP, test } from './fixtures';
import { byKeyboard } from './keyboard-person';

const MINUTE = 60_000;
const heading = ({ page }) => page.getByRole('heading', { level: 1 });

for (const [size, viewport] of Object.entries({ 'on a laptop': LAPTOP, 'at 200% zoom': ZOOMED })) {
  test(`the main job is done by keyboard alone ${size}`, async ({ newPerson, faults }) => {
    const teacher = await byKeyboard(await newPerson({ viewport, locale: 'en-US' }), faults);
    await signUp(teacher);
    await addStudent(teacher);
    await teacher.press(SAM);
    await addTrialsGoal(teacher);
    await teacher.press('Record progress');
    for (const mark of ['Correct', 'Correct', 'Correct', 'Incorrect']) await teacher.press(mark);
    await teacher.press('Save entry');
    await teacher.see(/^Saved 75%/);
    await teacher.press('Build a report');
    await teacher.press('Generate report');
    expect(await pdfText(await teacher.download('Save PDF'))).toContain('75% (3 of 4)');
  });
}

test('the focus follows screens and dialogs', async ({ newPerson, faults }) => {
  const teacher = await byKeyboard(
    await teacherOfSam({ newPerson: () => newPerson({ viewport: LAPTOP }) }),
    faults,
  );
  const { page, control } = teacher;
  const { keyboard } = page;

  await teacher.press('More');
  await expect(control('Close')).toBeFocused();
  await keyboard.press('Shift+Tab');
  await expect(control('Delete student')).toBeFocused();
  await keyboard.press('Tab');
  await expect(control('Close')).toBeFocused();
  await teacher.press('Archive IEP');
  await expect(page.getByRole('dialog', { name: 'Archive IEP?' })).toBeVisible();
  await keyboard.press('Escape');
  await expect(control('More')).toBeFocused();

  await teacher.press('Build a report');
  await expect(heading(teacher)).toBeFocused();
  await teacher.press('Back');
  await expect(control('Build a report')).toBeFocused();

  await teacher.press('Settings');
  await expect(heading(teacher)).toHaveText('Settings');
  await expect(heading(teacher)).toBeFocused();
  await teacher.press('Skip to content');
  await expect(page.locator('main :focus')).toHaveText('Settings');
  await teacher.press(/^Name/);
  await expect(teacher.input('Your name')).toBeFocused();
  await keyboard.press('Escape');
  await expect(control(/^Name/)).toBeFocused();
});

test('nothing hurries a keyboard: Undo waits, single keys turn off, and the lock warns', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson: () => newPerson({ viewport: LAPTOP }) });
  const { page } = teacher;
  const { keyboard } = page;
  await page.clock.install();
  await page.reload();

  await teacher.press('Record progress');
  await teacher.see('Save entry');
  for (const key of ['c', 'ControlOrMeta+Enter']) await keyboard.press(key);
  const toast = page.getByRole('status').filter({ hasText: 'Saved 100%' });
  await expect(toast).toBeVisible();
  await teacher.see('Add goal');
  await page.clock.fastForward(9000);
  await expect(toast).toBeVisible();
  await keyboard.press('ControlOrMeta+z');
  await teacher.see('Not saved yet: Sam K.');

  await teacher.press('Settings');
  await teacher.press(/^Single-key shortcuts/);
  await page.reload();
  await teacher.press('Not saved yet: Sam K.');
  await teacher.see('1 of 1 · 100%');
  await keyboard.press('c');
  await teacher.press('Incorrect');
  await teacher.see('1 of 2 · 50%');

  await teacher.press('Caseload');
  await page.clock.fastForward(14 * MINUTE + 1000);
  await teacher.see(/^This locks within a minute/);
  await keyboard.press('Shift');
  await teacher.notSee(/^This locks within a minute/);
  await page.clock.fastForward(2 * MINUTE);
  await teacher.press(SAM);
  await teacher.see('Add goal');

  await teacher.press('More');
  await page.clock.fastForward(14 * MINUTE + 1000);
  await expect(page.getByRole('dialog').getByText(/^This locks within a minute/)).toBeVisible();
  await expect(page.getByText(/^This locks within a minute/)).toHaveCount(1);
});

test('sign-in takes a pasted or filled-in password and code', async ({ newPerson }) => {
  const person = await newPerson();
  async function expectFillable(label, purpose) {
    await expect(person.input(label)).toHaveAttribute('autocomplete', purpose);
    await person.input(label).press('ControlOrMeta+v');
    await expect(person.input(label)).toHaveValue('123456');
  }
  await person.type('Email', '123456');
  for (const key of ['ControlOrMeta+a', 'ControlOrMeta+x']) await person.input('Email').press(key);
  await expectFillable('Email', 'email');
  await person.press('Use a password');
  await expectFillable('Password', 'current-password');
  await person.type('Email', person.email);
  for (const control of ['Sign in with a code', 'Email me a code']) await person.press(control);
  await expectFillable('Code', 'one-time-code');
});

test('with forced colors, buttons keep an edge and a choice shows', async ({ newPerson }) => {
  const teacher = await newPerson({ forcedColors: 'active' });
  await signUp(teacher);
  for (const control of ['Add student', '3']) await teacher.press(control);
  await expect(teacher.control('Save student')).toHaveCSS('border-top-width', '1px');
  await expect(teacher.control('3')).toHaveCSS('border-top-width', '3px');
  await expect(teacher.control('4')).toHaveCSS('border-top-width', '1px');
});
