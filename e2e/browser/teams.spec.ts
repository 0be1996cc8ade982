import {
  addStudent,
  invite,
  joinTeamOfSam,
  recordTrials,
  SAM,
  signUp,
  teacherOfSam,
} from '../journeys/steps';
import { expect, test } from './fixtures';

test('one emailed link, opened before signing in, joins several students and names none', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await teacher.press('Back');
  await addStudent(teacher, 'José', 'M');
  await teacher.press(SAM);
  const aide = await newPerson();
  await teacher.press('More');
  await teacher.press('Invite to the team');
  await teacher.type('Email', aide.email);
  await teacher.press('Include more students');
  await teacher.press('Select all');
  await teacher.press('Send invite');
  await teacher.see('Choose a role.');
  await teacher.press('Aide');
  await teacher.press('Send invite');
  await teacher.see('Invite sent');

  const message = await aide.lastEmail();
  expect(message).not.toMatch(/Sam|José/);
  await teacher.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await teacher.press('Copy invite');
  await teacher.see('Copied');
  expect(await teacher.page.evaluate(() => navigator.clipboard.readText())).toBe(message.trim());

  await aide.page.goto(/http\S+/.exec(message)[0]);
  await aide.see(/^You’re invited/);
  await signUp(aide, 'Elena Soto');
  await aide.press('Accept invite');
  await aide.see('2 students');
});

test('an invite fails for another address, and once it is canceled', async ({ newPerson }) => {
  const teacher = await teacherOfSam({ newPerson });
  const [invited, other] = [await newPerson(), await newPerson()];
  const [link] = /http\S+/.exec(await invite(teacher, invited));
  async function isRefused(person) {
    await person.page.goto(link);
    await signUp(person);
    await person.press('Accept invite');
    await expect(person.input('Invite code')).toHaveAttribute('aria-invalid', 'true');
  }
  await isRefused(other);

  await teacher.press(new RegExp(invited.email));
  await teacher.press('Cancel invite');
  await teacher.notSee('Invited');
  await isRefused(invited);
});

test('a teammate’s entry, edit and deletion reach the open student by polling', async ({ newPerson }) => {
  test.slow();
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  await teacher.press('Activity');
  await therapist.press(SAM);
  await recordTrials(therapist, 6);
  await teacher.see('60% (6 of 10)');

  await therapist.press('Activity');
  await therapist.press(/^60%/);
  await therapist.type('Number correct', '9');
  await therapist.press('Save entry');
  await teacher.see('90% (9 of 10)');

  await therapist.press(/^90%/);
  await therapist.press('Delete entry');
  await teacher.see('No entries yet');
});

test('the case manager voids a teammate’s score, and its minutes stay', async ({ newPerson }) => {
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  await therapist.press(SAM);
  await recordTrials(therapist, 6, { minutes: 30 });
  await teacher.press('Activity');
  await teacher.press(/^60%/);
  await teacher.type('Reason', 'Wrong student');
  await teacher.press('Void score');
  await teacher.see('Voided: Wrong student');
  await teacher.see('1 entry · 30 SDI minutes');
  await teacher.press('Goals');
  await teacher.see('No data');

  await teacher.press('Activity');
  await teacher.press(/^60%/);
  await teacher.press('Count it again');
  await teacher.press('Goals');
  await teacher.see('Latest 60%');
});

test('a student is handed over, and the former case manager leaves', async ({ newPerson }) => {
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  await teacher.press('Manage Priya Nair');
  await teacher.press('Make case manager');
  await teacher.press('Ask them to take over');
  await teacher.see(/asked to take over$/);

  await therapist.openApp();
  await therapist.press('Take over');
  await therapist.press(SAM);
  await therapist.see('Add goal');

  await teacher.page.reload();
  await teacher.press('Leave team');
  await teacher.press('Leave');
  await teacher.see('No students yet');
});

test('entries queued by someone who was then revoked need attention, and can be moved', async ({
  newPerson,
}) => {
  const { teacher, therapist } = await joinTeamOfSam({ newPerson });
  await addStudent(therapist, 'Ava', 'R');
  await therapist.press(SAM);
  await therapist.setOnline(false);
  for (const correct of [5, 6, 7]) await recordTrials(therapist, correct, { minutes: 15 });
  await teacher.press('Manage Priya Nair');
  await teacher.press('Remove from team');
  await teacher.press('Remove');
  await teacher.see('Removed Priya Nair');

  await therapist.setOnline(true);
  await therapist.press('3 entries need attention');
  await therapist.see(/You no longer have access/);
  await therapist.press('Discard');
  await therapist.press('Discard for good');
  await therapist.notSee('Discard for good');
  await therapist.press('Move');
  await therapist.press(/^Ava R\./);
  await therapist.press('Save entry');
  await therapist.see('This goal has changed. Choose it again.');
  await therapist.press(/^Goal or objective/);
  await therapist.press(/^No goal/);
  await therapist.press('Save entry');
  await therapist.see('Entry saved');
  await therapist.openApp();
  await therapist.see('1 entry needs attention');
  await therapist.press(/^Ava R\./);
  await therapist.press('Activity');
  await therapist.see('1 entry · 15 SDI minutes');

  await teacher.press('Activity');
  await teacher.see('No entries yet');
});
