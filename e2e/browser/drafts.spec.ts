import { addStudent, SAM, signUp, teacherOfSam } from '../journeys/steps';
import { browserPerson } from './browser-person';
import { expect, test } from './fixtures';
import { unlockBySignIn } from './lock-steps';

const DAY = 86_400_000;
const shown = (time) => new Date(time).toLocaleDateString('en-US', { dateStyle: 'medium' });

async function addCountGoal(teacher, text) {
  await teacher.press('Add goal');
  await teacher.type('Goal', text);
  await teacher.press(/^Count/);
  await teacher.type('Target', '0');
  await teacher.press('Save goal');
}

test('one draft that is open in two tabs is saved once', async ({ newPerson, server }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Record progress');
  await teacher.press('Correct');
  const otherTab = browserPerson(await teacher.page.context().newPage(), server);
  await otherTab.page.goto(teacher.page.url());
  await otherTab.press('Incorrect');
  await teacher.see('1 of 2 · 50%');
  await otherTab.press('Save entry');
  await expect(teacher.input('Attempts')).toHaveValue('');
  await teacher.press('Back');
  await teacher.press('Activity');
  await teacher.see('1 entry · 0 SDI minutes');
});

test('a timer keeps its goal, and a draft for another goal or day asks first', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addCountGoal(teacher, 'Calls out');
  await teacher.press(/^Calls out/);
  await teacher.press('Record progress');
  await teacher.press('Start timer');
  await teacher.press('Back');
  await teacher.press(/^Timing Sam K\./);
  await teacher.press('Add 1');
  await teacher.press('Stop timer');

  await teacher.openApp();
  await teacher.press(SAM);
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Record progress');
  await teacher.see('Calls out · 1 time');
  await teacher.press('Discard it and start a new one');
  await teacher.press('Correct');

  await teacher.setClock(Date.now() + DAY);
  await unlockBySignIn(teacher);
  await teacher.see('You have an unsaved session');
  await teacher.see('Reads 20 words aloud · 1 of 1 · 100%');
});

test('a blank form left open overnight records under the new day', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.setClock(Date.now() - DAY);
  await unlockBySignIn(teacher);
  await teacher.press('Record progress');
  await teacher.see(shown(Date.now() - DAY));
  await teacher.setClock(Date.now());
  await unlockBySignIn(teacher);
  await teacher.press('Correct');
  await teacher.see(shown(Date.now()));
});

test('a form whose reply was lost never renames the student that it added', async ({ newPerson }) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await teacher.page.route(/\/api\/students\/[^/]+$/, (route) => route.fetch().then(() => route.abort()));
  await teacher.press('Add student');
  await teacher.type('First name', 'Sam');
  await teacher.type('Last initial', 'K');
  await teacher.press('3');
  await teacher.press('Save student');
  await teacher.see(/^Can’t reach/);
  await teacher.page.unrouteAll();

  await teacher.type('First name', 'Lee');
  await teacher.press('Save student');
  await teacher.press('Add as another');
  await teacher.see('Lee K.');
  await teacher.see('Sam K.');
});

test('a slow save does not close a later screen', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await teacher.page.route(/\/goals\//, (route) => held.then(() => route.continue()));
  await addCountGoal(teacher, 'Calls out');
  await teacher.press('Back');
  await teacher.press('Record progress');
  await teacher.press('Correct');
  release();
  await teacher.see('Goal saved');
  await teacher.press('Correct');
  await teacher.see('2 of 2 · 100%');
});

test('saving over a newer version keeps what this form did not change', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Edit goal');
  await teacher.press('More options');
  await teacher.type('Short title', 'Decoding');
  await teacher.press('Back');
  await teacher.press('More');
  await teacher.press('Mark as mastered');
  await teacher.see('Mark as mastered?');
  await teacher.press('Mark as mastered');
  await teacher.see('Mastered');

  await teacher.press('Edit goal');
  await teacher.press('Save goal');
  await teacher.press('Save mine');
  await teacher.see('Decoding');
  await teacher.see('Mastered');
});

test('the second half of a double tap does not count a trial on the next screen', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Record progress');
  const { y, height } = await teacher.control('Correct').boundingBox();
  await teacher.press('Back');
  await teacher.press('Back');
  await addStudent(teacher, 'Ava', 'R');
  const record = await teacher.control('Record for Sam K.').boundingBox();
  const spot = [record.x + 20, (Math.max(y, record.y) + Math.min(y + height, record.y + record.height)) / 2];
  // Frozen, so that a busy machine cannot turn the double tap into two taps.
  await teacher.page.evaluate(
    () =>
      (performance.now = (
        (now) => () =>
          now
      )(performance.now())),
  );
  await teacher.page.mouse.click(...spot);
  await teacher.see('Correct');
  expect(await teacher.page.evaluate((at) => document.elementFromPoint(...at).textContent, spot)).toBe(
    'Correct',
  );
  await teacher.page.mouse.click(...spot);
  await teacher.press('Incorrect');
  await teacher.see('0 of 1 · 0%');
});
