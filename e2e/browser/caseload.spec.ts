import { addStudent, signUp } from '../journeys/steps';
import { expect, LAPTOP, test } from './fixtures';

test('the student form keeps what was typed through errors, a lost connection and a reload', async ({
  newPerson,
}) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await teacher.press('Add student');
  await teacher.type('First name', 'José');
  await teacher.type('Last initial', 'Martínez');
  await teacher.press('Save student');
  await expect(teacher.input('Last initial')).toHaveAccessibleDescription(/only the first letter/);
  await expect(teacher.input('Last initial')).toBeFocused();
  await teacher.see('Choose a grade.');

  await teacher.type('Last initial', 'm.');
  await teacher.press('K');
  await teacher.chooseDate('IEP starts', '2026-09-08');
  await teacher.see('Sep 7, 2027');
  await teacher.page.context().setOffline(true);
  await teacher.press('Save student');
  await teacher.see(/^Can’t reach/);
  await teacher.page.context().setOffline(false);
  await teacher.page.reload();
  await expect(teacher.input('First name')).toHaveValue('José');
  await teacher.press('Save student');
  await teacher.see('José M.');
});

test('search ignores accents, and two students of one name are told apart', async ({ newPerson }) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await addStudent(teacher, 'José', 'M');
  await addStudent(teacher);
  await teacher.press('Add student');
  await teacher.type('First name', 'Sam');
  await teacher.type('Last initial', 'K');
  await teacher.see(/^You already have a student called Sam K\./);
  await teacher.press('5');
  await teacher.press('Save student');
  await teacher.see('Sam K. (Grade 3)');

  await teacher.type('Search students', 'jose');
  await teacher.see('1 student');
  await teacher.type('Search students', '');
  await teacher.press('Add goal for Sam K. (Grade 5)');
  await teacher.see('Save goal');
  await teacher.see('Sam K. (Grade 5)');
});

test('on a laptop the sidebar, the Back button and the keyboard work', async ({ newPerson }) => {
  const teacher = await newPerson({ viewport: LAPTOP });
  const { page } = teacher;
  await signUp(teacher);
  await addStudent(teacher);
  await page.keyboard.press('/');
  await expect(teacher.input('Search students')).toBeFocused();

  await teacher.press(/^Sam K\./);
  await teacher.press('Record progress');
  await teacher.type('SDI minutes', '20');
  await page.keyboard.press('ControlOrMeta+Enter');
  await teacher.see('Saved entry for Sam K.');
  await teacher.press('Build a report');
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Total SDI minutes');
  await page.goBack();
  await teacher.see('Add goal');
  await teacher.press('Settings');
  await teacher.see('Sign out');
  await teacher.press('Caseload');
  await teacher.see('1 student');
});
