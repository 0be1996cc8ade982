import type { Journeys, Person } from './person';
import { recordTrials, SAM, signUp } from './steps';

const GOAL = 'Given 20 words, Sam will read them with 80% accuracy in 4 of 5 sessions.';

/** The whole of the simple path, in 9 taps and 3 fields. A step added here is one that every new user takes. */
async function reachFirstEntry(teacher: Person) {
  await teacher.press('Add student');
  await teacher.type('First name', 'Sam');
  await teacher.type('Last initial', 'K');
  await teacher.notSee(/^District ID/);
  await teacher.press('3');
  await teacher.press('Save student');

  await teacher.see('Next: add a goal');
  await teacher.press('Add goal for Sam K.');
  await teacher.type('Goal', GOAL);
  await teacher.notSee('When it counts as met');
  await teacher.press('Use what the wording says');
  await teacher.see('When it counts as met');
  await teacher.press('Save goal');

  await teacher.see('Next: record progress');
  await teacher.press('Record for Sam K.');
  await teacher.press('Correct');
  await teacher.press('Save entry');
}

export const FIRST_RUN = {
  async 'an empty account leads to a student, a goal, an entry and its report'({ newPerson, expect }) {
    const teacher = await newPerson();
    await signUp(teacher);
    await teacher.see('No students yet');
    await teacher.notSee('Set a PIN');
    await reachFirstEntry(teacher);

    await teacher.press(/Next: see the report/);
    await teacher.press('Generate report');
    expect((await teacher.readPdf()).text).toContain('100% (1 of 1)');

    await teacher.openApp();
    await teacher.press(SAM);
    await teacher.see('Next: see the report');
    for (const correct of [6, 7, 8]) await recordTrials(teacher, correct);
    await teacher.notSee(/^Next: /);
  },
} satisfies Journeys;
