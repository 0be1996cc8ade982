import type { Journeys, Person } from './person';
import { teacherOfSam } from './steps';

/** From the student's page, and back to it. `setUp` finishes the form after the measure is chosen. */
export async function addGoal(teacher: Person, title: string, measure: RegExp, setUp: () => Promise<void>) {
  await teacher.press('Add goal');
  await teacher.type('Goal', title);
  await teacher.press('Time, rate, intervals or steps');
  await teacher.press(measure);
  await setUp();
  await teacher.press('Save goal');
  await teacher.notSee('Save goal');
}

export async function recordGoal(teacher: Person, title: string) {
  await teacher.press('Record progress');
  await teacher.press(/^Goal or objective/);
  await teacher.press(title);
}

export const LESSONS: Journeys = {
  async 'one sitting takes several goals, and its minutes stay whole when a score goes'(world) {
    const teacher = await teacherOfSam(world);
    await addGoal(teacher, 'Calls out', /^Count/, () => teacher.type('Target', '0'));
    await addGoal(teacher, 'Packs up', /^Yes or no/, () => teacher.press('Yes'));
    await teacher.press('Record progress');
    await teacher.press('Correct');
    for (const [goal, tap] of [
      ['Calls out', 'Add 1'],
      ['Packs up', 'Yes'],
    ]) {
      await teacher.press('Add another goal');
      await teacher.press(goal);
      await teacher.press(tap);
    }
    await teacher.type('SDI minutes', '20');
    await teacher.press('Save 3 goals');
    await teacher.press('Activity');
    for (const shown of ['3 entries · 20 SDI minutes', '7 min', '6 min']) await teacher.see(shown);

    await teacher.press(/^1 time/);
    await teacher.press('Delete entry');
    await teacher.press('Remove only this score');
    await teacher.see('No score');
    await teacher.see('3 entries · 20 SDI minutes');

    await teacher.press(/^No score/);
    await teacher.press('Remove Calls out');
    await teacher.press('Save entry');
    await teacher.see('2 entries · 20 SDI minutes');
    await teacher.see('10 min');
  },

  async 'a task analysis is marked step by step, with the help that each took'({ newPerson, expect }) {
    const teacher = await teacherOfSam({ newPerson });
    await addGoal(teacher, 'Washes hands', /^Task analysis/, async () => {
      await teacher.type('Steps', '1. Wet hands\n2. Use soap\n\n3. Rinse\n4. Dry');
      await teacher.type('Target', '100');
      await teacher.press('More options');
      await teacher.press(/^Record prompt levels/);
    });
    await recordGoal(teacher, 'Washes hands');
    await teacher.press('Independent');
    await teacher.see('Step 2 of 4: Use soap');
    await teacher.press('Verbal');
    await teacher.press('Save entry');
    await teacher.see('Mark every step. 2 are left.');
    await teacher.press('Mark the rest as not done');
    await teacher.press('Save entry');
    await teacher.see('Saved 50% (2 of 4) for Sam K.');

    await teacher.press('Build a report');
    await teacher.press('Generate report');
    const { text } = await teacher.readPdf();
    expect(text).toContain('1 of 4 independent');
    expect(text).toContain('Use soap');
  },
};
