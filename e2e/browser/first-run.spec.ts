import { FIRST_RUN } from '../journeys/first-run';
import { addStudent, SAM, signUp } from '../journeys/steps';
import { expect, test } from './fixtures';

for (const [title, journey] of Object.entries(FIRST_RUN))
  test(title, ({ newPerson }) => journey({ newPerson, expect }));

test('More options opens by itself when it holds a value, and can be folded again', async ({ newPerson }) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await addStudent(teacher);
  await teacher.press(SAM);
  await teacher.press('More');
  await teacher.press('Edit student');
  await teacher.press('More options');
  await teacher.type('District ID', '1001');
  await teacher.press('Save student');
  await teacher.see('Saved Sam K.');

  await teacher.press('More');
  await teacher.press('Edit student');
  await expect(teacher.input('District ID')).toHaveValue('1001');
  await teacher.press('More options');
  await teacher.notSee(/^District ID/);
});
