import { addStudent, recordTrials, SAM, teacherOfSam } from '../journeys/steps';
import { expect, test } from './fixtures';

test('the website makes a real PDF of that student alone', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7);
  await teacher.press('Back');
  await addStudent(teacher, 'Zoë', 'Ñ');
  await teacher.press('Reports');
  await teacher.see('Choose a student to report on.');
  await teacher.press(SAM);
  await teacher.press('Generate report');
  const { text } = await teacher.readPdf();
  expect(text).toMatch(/^IEP progress report Sam K\..*Page 1 of/);
  for (const stranger of ['Zoë', 'Caseload', 'Save PDF']) expect(text).not.toContain(stranger);
});

test('a phone can read the report at full size, and its notes last until it is saved', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7, { minutes: 15 });
  await teacher.press('Build a report');
  await teacher.type('Notes for the family', 'A strong start.');
  await teacher.press('Generate report');
  await teacher.press('Large text');
  await expect(teacher.page.getByText('Score: 70% (7 of 10)')).toHaveCSS('font-size', '19px');

  await teacher.page.reload();
  await expect(teacher.input('Notes for the family')).toHaveValue('A strong start.');
  await teacher.press('Generate report');
  expect((await teacher.readPdf()).text).toContain('A strong start.');
  await teacher.see('Report saved');
  await teacher.openApp();
  await teacher.press(SAM);
  await teacher.press('Build a report');
  await expect(teacher.input('Notes for the family')).toHaveValue('');
});
