import { recordTrials, teacherOfSam } from '../journeys/steps';
import { expect, test } from './fixtures';

const USE = 'Use what the wording says';
const GOAL = 'Given 20 CVC words, Sam will read them, improving from 40% to 80% accuracy in 4 of 5 sessions.';

const topOf = (locator) => locator.evaluate((element) => element.getBoundingClientRect().top);
/** How far the measures are below the goal's text, however the page is scrolled. */
const gapOf = async (teacher) =>
  (await topOf(teacher.control(/^Trials/))) - (await topOf(teacher.input('Goal')));

async function newGoal(newPerson) {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Add goal');
  return teacher;
}

test('a pasted goal gets a proposal, which fills in the form only when asked, and can be undone', async ({
  newPerson,
}) => {
  const teacher = await newGoal(newPerson);
  await teacher.type('Goal', GOAL);
  await teacher.see('Trials · 40% to 80% · 4 of 5 entries · Reading');
  await expect(teacher.input('Target')).toHaveValue('');

  await teacher.press(USE);
  await expect(teacher.input('Baseline')).toHaveValue('40');
  await teacher.notSee('From the wording');
  await teacher.press('Undo');
  await expect(teacher.input('Target')).toHaveValue('');

  await teacher.type('Goal', 'Sam will stay seated for 10 minutes on 3 consecutive days.');
  await teacher.press(USE);
  await teacher.press('Save goal');
  await teacher.press(/^Sam will stay seated|^Stay seated/);
  await teacher.see(/3 of the last 3 days with a score/);
  await teacher.see(/10 min/);
});

test('neither the note of missing parts nor a form that comes to agree moves the fields', async ({
  newPerson,
}) => {
  const teacher = await newGoal(newPerson);
  await teacher.type('Goal', 'Sam will match in 8 of 10 trials.');
  await teacher.see('Trials · Target 80%');
  const gap = await gapOf(teacher);
  await teacher.see('Consider adding a condition and a time frame');
  await teacher.press(/^Trials/);
  await teacher.type('Target', '80');
  await teacher.notSee('From the wording');
  expect(await gapOf(teacher)).toBeCloseTo(gap, 0);

  await teacher.press(/^Consider adding/);
  await teacher.see(/^Say by when/);
  await teacher.press('Save goal');
  await teacher.see('Goal saved');
});

test('a goal with entries is offered nothing in another measure', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7);
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Edit goal');
  await teacher.type('Goal', 'Sam will read 90 words correct per minute in 4 of 5 sessions.');
  await teacher.see('4 of 5 entries · Reading');
  await teacher.press(USE);
  await expect(teacher.control(/^Trials/)).toBeChecked();
  await expect(teacher.input('Target')).toHaveValue('80');
});

test('the goal bank opens offline, and a template comes with the name and its objectives', async ({
  newPerson,
}) => {
  const teacher = await newGoal(newPerson);
  await teacher.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await teacher.setOnline(false);
  await teacher.press('Browse the goal bank');
  await teacher.see(/templates to individualize/);
  await teacher.press(/^Gross motor/);
  await teacher.see('Catching');
  await teacher.type('Search the goal bank', 'reading fluency');
  await teacher.press(/^Oral reading fluency/);
  await teacher.press('Add its 4 objectives');
  await teacher.press('Start from this goal');

  await expect(teacher.input('Goal')).toHaveValue(/Sam will read aloud smoothly at 90 words correct/);
  await expect(teacher.input('Unit')).toHaveValue('words correct per minute');
  await expect(teacher.input('Text of objective 1')).toHaveValue(/Sam will/);
  await expect(teacher.input('Target of objective 4')).toHaveValue('90');
  await teacher.setOnline(true);
  await teacher.press('Save goal');
  await teacher.see('Goal saved');
});
