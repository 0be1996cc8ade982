import { joinTeamOfSam, recordTrials, SAM, signUp, teacherOfSam, YEAR } from '../journeys/steps';
import { expect, test } from './fixtures';

test('every change opens the paywall while lapsed, export works, and subscribing leads back', async ({
  newPerson,
  server,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 7, { minutes: 15 });
  await teacher.press('Activity');
  await teacher.see('70% (7 of 10)');
  await teacher.notSee('Pending');
  await server.command('grant', teacher.email, '--until', `${YEAR}-06-30`);
  await teacher.openApp();
  await teacher.see(/^Read-only/);

  await teacher.press('Settings');
  await teacher.press('Export everything');
  expect(String(await teacher.download('Export CSV'))).toContain('7 of 10');
  expect(String(await teacher.download('Export JSON'))).toContain('Reads **20** words *aloud*');
  await teacher.press('Close');

  await teacher.press('Caseload');
  await teacher.press(SAM);
  const fromMenu = [
    'Edit student',
    'Invite to the team',
    'Start next IEP',
    'Archive IEP',
    'Delete student',
  ].map((item) => ['More', item]);
  for (const presses of [['Record progress'], ['Add goal'], ...fromMenu, ['Activity', /^70%/]]) {
    for (const name of presses) await teacher.press(name);
    await teacher.see('Subscribe');
    await teacher.press('Back');
  }

  await teacher.press('Record progress');
  await teacher.see(/takes no payment/);
  await teacher.press('Restore a subscription');
  await teacher.see(/^No current subscription/);
  await teacher.press(/^Monthly/);
  await teacher.press('Subscribe');
  await recordTrials(teacher, 8);
});

test('the paywall shows the trial’s days, and restore finds a school’s license', async ({
  newPerson,
  server,
}) => {
  const domain = `${crypto.randomUUID()}.example`;
  const teacher = await newPerson({ email: `dana@${domain}` });
  await signUp(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Subscription/);
  await teacher.see('Free trial: 30 days left');
  await server.command('grant', domain, '--until', `${YEAR + 3}-06-30`);
  await teacher.press('Restore a subscription');
  await teacher.see(/^School license until/);
});

test('feedback reaches the operator, without a student’s name', async ({ newPerson, server }) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Back');
  await teacher.press('Settings');
  await teacher.press('Help and feedback');
  await teacher.press('Can I record without Wi-Fi?');
  await teacher.see(/^Yes\. Your caseload/);
  await teacher.press('An idea');
  await teacher.type('Message', 'A bigger chart for Sam would help');
  await teacher.press('Send feedback');
  await teacher.see('Also open it as an email');
  expect(await server.command('feedback')).toContain('A bigger chart for the student would help');
});

test('deleting an account takes a fresh code, and its entries stay under the role', async ({ newPerson }) => {
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  await therapist.press(SAM);
  await recordTrials(therapist, 6);
  await therapist.press('Back');
  await therapist.press('Settings');
  await therapist.press('Delete account');
  await therapist.press('Delete my account');
  await therapist.press('Email me a code');
  await therapist.type('Code', await therapist.emailedCode());
  await therapist.press('Continue');
  await therapist.press('Delete for good');
  await therapist.see('Your account has been deleted.');
  await therapist.page.reload();
  await therapist.see('Use a password');
  await therapist.notSee('Your account has been deleted.');

  await teacher.press('Activity');
  await teacher.see(/· Speech therapist$/);
  await teacher.notSee(/Priya/);
});
