import type { Journeys } from './person';
import { recordTrials, SAM, teacherOfSam, YEAR } from './steps';
import { storedRecord } from './stored';

export const overTime: Journeys = {
  async 'check 9: an archived IEP moves under the toggle, and cannot be recorded on'(world) {
    const teacher = await teacherOfSam(world);
    await teacher.press('More');
    await teacher.press('Archive IEP');
    await teacher.see('Archive IEP?');
    await teacher.press('Archive IEP');
    await teacher.see('IEP archived');
    await teacher.press('Back');
    await teacher.see('No active IEPs');
    await teacher.notSee('Sam K.');

    await teacher.press('Show archived');
    await teacher.press(SAM);
    await teacher.see('This IEP is archived.');
    world.expect(await teacher.stateOf('Record progress')).toBe('disabled');
  },

  async 'check 10: a lapsed user meets the paywall, and can still make reports'(world) {
    const teacher = await teacherOfSam(world);
    await recordTrials(teacher, 7, { minutes: 15 });
    await teacher.press('Activity');
    await teacher.see('70% (7 of 10)');
    await teacher.notSee('Pending');
    await world.operator('grant', teacher.email, '--until', `${YEAR}-06-30`);

    await teacher.openApp();
    await teacher.see(/^Read-only/);
    await teacher.press('Add student');
    await teacher.see('Subscribe');
    await teacher.notSee('First name');

    await teacher.press('Back');
    await teacher.press(SAM);
    await teacher.press('Build a report');
    await teacher.press('Generate report');
    world.expect((await teacher.readPdf()).text).toContain('70% (7 of 10)');
  },

  async 'check 11: an entry made offline is pending, then syncs once'(world) {
    const teacher = await teacherOfSam(world);
    await teacher.setOnline(false);
    await recordTrials(teacher, 7, { minutes: 15 });
    await teacher.press('Activity');
    await teacher.see('Pending');
    await teacher.see('Offline · 1 entry waiting');
    world.expect((await storedRecord(world, teacher)).entries).toEqual([]);

    await teacher.setOnline(true);
    await teacher.notSee('Pending');
    await teacher.see('1 entry · 15 SDI minutes');
    world.expect((await storedRecord(world, teacher)).entries).toMatchObject([{ value: 70, sdiMinutes: 15 }]);
  },

  async 'check 12: a minimum version above the installed one blocks the app at launch'({
    newPerson,
    operator,
    platform,
  }) {
    const setVersion = (version) =>
      operator('app-version', '--platform', platform, '--latest', version, '--minimum', version);
    await setVersion('99.0.0');
    try {
      const teacher = await newPerson();
      await teacher.see('Update required');
      await teacher.notSee('Email me a code');
      await teacher.notSee('Not now');
    } finally {
      await setVersion('0.0.0');
    }
  },
};
