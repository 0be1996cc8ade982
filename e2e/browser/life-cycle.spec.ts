import { recordTrials, teacherOfSam, YEAR } from '../journeys/steps';
import { expect, test } from './fixtures';

async function confirmFromMenu(person, action) {
  await person.press('More');
  await person.press(action);
  await person.see(/\?$/);
  await person.press(action);
  await person.notSee(/\?$/);
}

test('the next IEP carries a goal from its latest score, and a report spans both', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 6, { minutes: 15, date: `${YEAR}-03-01` });
  await teacher.press('More');
  await teacher.press('Start next IEP');
  await expect(teacher.input('New baseline of Reads 20 words aloud')).toHaveValue('60');
  await teacher.press('Start next IEP');
  await teacher.see(/^Archived IEP: Jan 15/);
  await recordTrials(teacher, 8, { minutes: 30 });

  await teacher.press('Build a report');
  await teacher.chooseDate('From', `${YEAR}-01-15`);
  await teacher.press('Generate report');
  const { text } = await teacher.readPdf();
  for (const part of ['60% (6 of 10)', '80% (8 of 10)', 'Total SDI minutes 45']) expect(text).toContain(part);
});

test('an archived IEP can be unarchived', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await confirmFromMenu(teacher, 'Archive IEP');
  await teacher.notSee('Add goal');
  await confirmFromMenu(teacher, 'Unarchive IEP');
  await recordTrials(teacher, 7);
});

test('a goal with entries is retired, and one without can be deleted', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7);
  await teacher.press(/^Reads 20 words/);
  await teacher.press('More');
  await teacher.see('Discontinue');
  await teacher.notSee('Delete goal');
  await teacher.press('Close');
  await confirmFromMenu(teacher, 'Mark as mastered');
  await teacher.see('This goal is mastered.');
  await confirmFromMenu(teacher, 'Make active again');

  await teacher.press('Back');
  await teacher.press('Activity');
  await teacher.press(/^70%/);
  await teacher.press('Delete entry');
  await teacher.press('Goals');
  await teacher.press(/^Reads 20 words/);
  await confirmFromMenu(teacher, 'Delete goal');
  await teacher.see('No goals yet');
});

test('deleting a student takes their first name, and offers an export', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('More');
  await teacher.press('Delete student');
  await teacher.see('Export CSV');
  await teacher.type('Student’s first name', 'Sa');
  await teacher.press('Delete for good');
  await expect(teacher.input('Student’s first name')).toHaveAttribute('aria-invalid', 'true');
  await teacher.type('Student’s first name', 'Sam');
  await teacher.press('Delete for good');
  await teacher.see('No students yet');
});

test('suggestions are asked for without the student’s name', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Add goal');
  await teacher.type('Goal', '**Sam K.** will solve two-step word problems with 80% accuracy');
  await teacher.press('Suggest objectives (beta)');
  await teacher.see('Choose how this goal is measured.');
  await teacher.press(/^Percent/);
  const [request] = await Promise.all([
    teacher.page.waitForRequest(/suggest-objectives/),
    teacher.press('Suggest objectives (beta)'),
  ]);
  expect(request.postData()).toContain('word problems');
  expect(request.postData()).not.toContain('Sam');
  await teacher.see(/Sam will/);
});
