import type { Journeys } from './person';
import { joinTeamOfSam, recordTrials, SAM } from './steps';

export const teams: Journeys = {
  async 'check 7: an invited therapist sees the student and records, but cannot edit the goal'(world) {
    const { teacher, therapist } = await joinTeamOfSam(world);
    await therapist.press(SAM);
    await recordTrials(therapist, 6, { minutes: 30 });
    await therapist.notSee('Add goal');
    await therapist.press(/^Reads 20 words/);
    await therapist.see(/^Counts as met/);
    world.expect(await therapist.stateOf('Edit goal')).toBe('absent');
    await therapist.press('Back');
    await therapist.press('Activity');
    await therapist.see('60% (6 of 10)');
    await therapist.notSee('Pending');

    await teacher.openApp();
    await teacher.press(SAM);
    await teacher.press('Activity');
    await teacher.see('60% (6 of 10)');
    await teacher.see(/Priya Nair$/);
    await teacher.press('Goals');
    await teacher.press(/^Reads 20 words/);
    await teacher.see(/^Counts as met/);
    world.expect(await teacher.stateOf('Edit goal')).toBe('enabled');
  },

  async 'check 8: a revoked member’s next refresh no longer lists the student'(world) {
    const { teacher, therapist } = await joinTeamOfSam(world);
    await teacher.openApp();
    await teacher.press(SAM);
    await teacher.press('Team');
    await teacher.press('Manage Priya Nair');
    await teacher.press('Remove from team');
    await teacher.press('Remove');
    await teacher.see('Removed Priya Nair');

    await therapist.openApp();
    await therapist.see('No students yet');
    await therapist.notSee('Sam K.');
  },
};
