import { pdfText } from '@iep/report/testing';
import { unzipSync } from 'fflate';
import { pressAfterReading } from '../journeys/reviewing';
import { signIn, YEAR } from '../journeys/steps';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';
import { confirmStudent, FLAT, NARRATIVE, RISING, startSpring, teacherWithCaseload } from './review-steps';

test('work is kept across a reload and a sign-out, and a conflict is told', async ({ newPerson, server }) => {
  const { teacher, students, put, planOf } = await teacherWithCaseload(
    { newPerson, server },
    { Ava: RISING, Ben: FLAT },
  );
  const stored = async (name) => (await planOf(name)).reviews[0];
  await startSpring(teacher);
  await teacher.type('Notes for the family', 'A strong spring.');
  await teacher.press('Skip');
  await teacher.type(NARRATIVE, 'Ben needs a new approach.');
  await expect(teacher.page.getByRole('region', { name: 'Preview' })).toContainText('a new approach');
  await teacher.page.reload();
  await expect(teacher.input(NARRATIVE)).toHaveValue('Ben needs a new approach.');
  expect(await stored('Ben')).toBeUndefined();

  await teacher.press('Settings');
  await expect.poll(() => stored('Ben')).toMatchObject({ confirmedDigest: null });
  await teacher.press('Sign out');
  await teacher.press('Sign out');
  await signIn(teacher);
  await startSpring(teacher, 'Continue Spring');
  await expect(teacher.input('Notes for the family')).toHaveValue('A strong spring.');
  await teacher.press('Skip');
  await expect(teacher.input(NARRATIVE)).toHaveValue('Ben needs a new approach.');

  await teacher.type('Notes for the family', 'Typed here.');
  const review = await stored('Ben');
  await put(`${students.Ben.path}/reviews/${review.id}`, {
    ...review,
    version: 2,
    notes: 'Typed elsewhere.',
  });
  await pressAfterReading(teacher, 'Confirm and finish');
  await teacher.see(/^This review was changed somewhere else while you were editing/);
  expect((await stored('Ben')).notes).toBe('Typed elsewhere.');
  await expectAccessible(teacher);
  await teacher.press('Keep mine');
  await teacher.press('Confirm and finish');
  await teacher.see('1 of 2 confirmed · 0 issued');
  expect((await stored('Ben')).notes).toBe('Typed here.');
});

test('data that changes after confirming stops that report until it is confirmed again', async ({
  newPerson,
  server,
}) => {
  const { teacher, students, planOf } = await teacherWithCaseload(
    { newPerson, server },
    { Ava: RISING, Ben: FLAT },
  );
  const statuses = async (name) => (await planOf(name)).reports.map(({ status }) => status);
  await startSpring(teacher);
  await teacher.type(NARRATIVE, 'Ava is at 65%.');
  await confirmStudent(teacher, 1, 2);
  await confirmStudent(teacher, 2, 2);
  await pressAfterReading(teacher, 'Issue all');
  await teacher.see(/any family you have invited, will see it/);

  // The score arrives just as the device checks the record for issuing.
  await teacher.page.route(
    `**/api${students.Ava.path}/changes*`,
    async (route) => {
      await students.Ava.addScore(15, 8);
      await route.continue();
    },
    { times: 1 },
  );
  await teacher.press('Issue 2 reports');
  await teacher.see('Issued 1 of 2 reports.');
  await teacher.see('Ava K.: The data changed after you confirmed. Confirm it again.');
  expect(await statuses('Ava')).toEqual([]);
  await teacher.press('Done');
  await expectAccessible(teacher);

  await teacher.press(/Ava K\..*Data changed/);
  await teacher.see(/^The data changed, and your narrative was left as you typed it/);
  await teacher.see(/^Ava began at 40% and is now at 70%/);
  await teacher.press('Restore the draft for Decoding');
  await confirmStudent(teacher, 1, 2);
  await pressAfterReading(teacher, 'Issue all');
  await teacher.press('Issue 1 report');
  await teacher.press('Done');

  await teacher.press(/Ben K\..*Issued/);
  await teacher.type('Notes for the family', 'A correction.');
  await confirmStudent(teacher, 2, 2);
  await pressAfterReading(teacher, 'Issue all');
  await teacher.see('1 report replaces an earlier one for the same dates.');
  await teacher.press('Issue 1 report');
  await teacher.see('Issued 1 of 1 report.');
  expect([await statuses('Ava'), await statuses('Ben')]).toEqual([['issued'], ['issued', 'superseded']]);
});

test('offline files are drafts, and a lapsed user still gets the confirmed ones', async ({
  newPerson,
  server,
}) => {
  const { teacher } = await teacherWithCaseload({ newPerson, server }, { Ava: RISING, Ben: FLAT });
  async function zippedTexts() {
    await teacher.press('Make a ZIP');
    return Promise.all(Object.values(unzipSync(await teacher.download('Save ZIP'))).map(pdfText));
  }
  await startSpring(teacher);
  await confirmStudent(teacher, 1, 2);
  await confirmStudent(teacher, 2, 2);
  expect(await zippedTexts()).toHaveLength(2);

  await teacher.setOnline(false);
  await teacher.press(/Ben K\..*Confirmed/);
  await teacher.type(NARRATIVE, 'Typed offline.');
  await teacher.see('Your edits are kept on this device. Confirming needs a connection.');
  await teacher.press('Skip');
  await teacher.see(/^Your edits for Ben K\. are on this device only/);
  expect(await zippedTexts()).toEqual([expect.stringMatching(/Draft.*Ava began/)]);

  await server.command('grant', teacher.email, '--until', `${YEAR}-06-30`);
  await teacher.setOnline(true);
  await teacher.openApp();
  await teacher.see(/^Read-only/);
  await teacher.press('Reports');
  await teacher.press(/^Spring/);
  await teacher.press(/Ben K\..*Unsaved edits/);
  await expect(teacher.input(NARRATIVE)).toHaveValue('Typed offline.');
  await teacher.press('Discard unsaved edits');
  await teacher.press('Finish');
  expect(await zippedTexts()).toEqual([
    expect.not.stringContaining('Draft'),
    expect.stringContaining('Ben began'),
  ]);
  await pressAfterReading(teacher, 'Issue all');
  await teacher.see('Subscribe');
});
