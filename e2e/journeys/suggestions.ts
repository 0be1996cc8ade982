import type { Journeys } from './person';
import { teacherOfSam } from './steps';
import { storedRecord } from './stored';

const SUGGEST = 'Suggest objectives (beta)';

export const suggestions: Journeys = {
  async 'check 6: a suggestion becomes an objective from “ai”, and none come offline'(world) {
    const teacher = await teacherOfSam(world);
    await teacher.press('Add goal');
    await teacher.press(/^Percent/);
    await teacher.type('Baseline', '30');
    await teacher.type('Target', '90');
    await teacher.type('Goal', 'Decodes CVC words a');
    await teacher.notSee(SUGGEST);
    await teacher.type('Goal', 'Sam will decode CVC words with 90% accuracy');

    await teacher.setOnline(false);
    await teacher.press(SUGGEST);
    await teacher.see('Suggestions unavailable, try later.');
    await teacher.press('Close');

    await teacher.setOnline(true);
    await teacher.notSee('Offline');
    await teacher.press(SUGGEST);
    await teacher.press('Add suggestion 3');
    await teacher.see('Added');
    await teacher.press('Done');
    await teacher.press('Save goal');
    await teacher.see('1 objective');

    const { plan } = await storedRecord(world, teacher);
    world
      .expect(plan.goals[1].objectives)
      .toMatchObject([{ source: 'ai', text: world.expect.stringMatching(/Sam will/) }]);
  },
};
