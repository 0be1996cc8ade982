import { addGoal, LESSONS, recordGoal } from '../journeys/lessons';
import { teacherOfSam } from '../journeys/steps';
import { expect, test } from './fixtures';
import { unlockBySignIn } from './lock-steps';
import { MIDDAY_ZONE } from './midday-zone';

test.use({ timezoneId: MIDDAY_ZONE });

for (const [title, journey] of Object.entries(LESSONS))
  test(title, ({ newPerson }) => journey({ newPerson, expect }));

async function levels(teacher, baseline, target, box = '') {
  await teacher.type(`Baseline${box}`, baseline);
  await teacher.type(`Target${box}`, target);
}

test('a stopwatch adds up a duration, times a latency and a rate, and survives a reload', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await addGoal(teacher, 'Stays seated', /^Duration/, () => levels(teacher, '2', '10', ', minutes'));
  await addGoal(teacher, 'Begins work', /^Latency/, () => levels(teacher, '40', '10', ', seconds'));
  await addGoal(teacher, 'Interrupts', /^Rate/, async () => {
    await teacher.press('Rate per hour');
    await levels(teacher, '20', '4');
  });
  let now = Date.now();
  // Also waits, or Start and Stop would be a double tap.
  const pass = (seconds) =>
    teacher.setClock((now += 1000 * seconds)).then(() => teacher.page.waitForTimeout(400));
  await pass(0);

  await recordGoal(teacher, 'Stays seated');
  await teacher.press('Start stopwatch');
  await pass(90);
  await teacher.press('Stop stopwatch');
  await pass(600);
  await teacher.press('Resume stopwatch');
  await teacher.page.reload();
  await pass(60);
  await teacher.press('Save entry');
  await teacher.see('Saved 2 min 30 sec for Sam K.');

  await recordGoal(teacher, 'Begins work');
  await teacher.press('Start stopwatch');
  await pass(4.5);
  await teacher.press('Stop stopwatch');
  await teacher.press('Save entry');
  await teacher.see('Saved 4.5 sec for Sam K.');

  await recordGoal(teacher, 'Interrupts');
  for (let count = 0; count < 3; count++) await teacher.press('Add 1');
  await teacher.press('Save entry');
  await teacher.see('Enter how many minutes you watched.');
  await teacher.press('Start stopwatch');
  await pass(20 * 60);
  await teacher.press('Save entry');
  await teacher.see('Your lesson was saved.');
  await unlockBySignIn(teacher);
  await teacher.press('Activity');
  await teacher.see('9 per hour (3 in 20 min)');
  await teacher.press('Goals');

  await teacher.press('Build a report');
  await teacher.press('Generate report');
  const { text } = await teacher.readPdf();
  for (const shown of ['2 min 30 sec', '10 min', '4.5 sec', '9 per hour']) expect(text).toContain(shown);
});

test('each interval ends with a cue, which stays lit until it is answered', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addGoal(teacher, 'On task', /^Intervals/, async () => {
    await teacher.type('Intervals', '3');
    await levels(teacher, '30', '80');
  });
  const start = Date.now();
  await teacher.setClock(start);
  await recordGoal(teacher, 'On task');
  await teacher.press('Start the cues');
  await teacher.page.evaluate(() => {
    window.cues = 0;
    navigator.vibrate = () => ++window.cues;
  });
  const cues = () => teacher.page.evaluate(() => window.cues);

  await teacher.setClock(start + 29_000);
  await teacher.see('Next cue in 0:01 · 3 left');
  expect(await cues()).toBe(0);
  await teacher.setClock(start + 30_000);
  await teacher.see('Is it happening right now?');
  await expect.poll(cues).toBe(1);
  await teacher.press('Yes');
  await teacher.see('Watching');
  await teacher.setClock(start + 90_000);
  await teacher.see('2 intervals to answer');
  await teacher.press('No');
  await teacher.press('Yes');
  await teacher.see('Every interval is answered.');
  await teacher.press('Save entry');
  await teacher.see('Saved 67% (2 of 3) for Sam K.');
});

test('a rubric has any size, and a number is tapped on a keypad', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await addGoal(teacher, 'Writes a paragraph', /^Rating/, async () => {
    for (const [select, choice] of [
      [/^Lowest rating/, '0'],
      [/^Highest rating/, '6'],
    ]) {
      await teacher.press(select);
      await teacher.press(choice);
    }
    await teacher.type('Target', '5');
  });
  await addGoal(teacher, 'Quiz', /^Percent/, () => levels(teacher, '40', '80'));
  await recordGoal(teacher, 'Writes a paragraph');
  await teacher.press('0');
  await teacher.press('Save entry');
  await teacher.see('Saved 0 of 6 for Sam K.');
  await recordGoal(teacher, 'Quiz');
  for (const key of ['8', '7', 'Erase', '5', 'Decimal point', '5']) await teacher.press(key);
  await teacher.press('Save entry');
  await teacher.see('Saved 85.5% for Sam K.');
});

test('a goal is met only with the help that it allows', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Edit goal');
  await teacher.press('More options');
  await teacher.type('Target reached in', '1');
  await teacher.type('Of the last', '1');
  await teacher.press(/^Most help allowed/);
  await teacher.press('Gesture');
  await teacher.press('Save goal');
  for (const [tap, outcome] of [
    ['Model', /Not met yet/],
    ['Gesture', /still meeting it/],
  ]) {
    await teacher.press('Record progress');
    await teacher.press(tap);
    await teacher.press('Save entry');
    await teacher.see('Saved 100% (1 of 1) for Sam K.');
    await teacher.see(outcome);
  }
});
