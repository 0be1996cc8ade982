import { addTrialsGoal, recordTrials, teacherOfSam } from '../journeys/steps';
import { expect, test } from './fixtures';
import { createLink, revokeLink } from './planning-steps';

test('a link is used, offline too, and then revoked', async ({ newPerson, server }) => {
  const teacher = await teacherOfSam({ newPerson });
  await recordTrials(teacher, 9);
  await teacher.press(/^Reads 20 words/);
  await teacher.press('Edit goal');
  await teacher.press('More options');
  await teacher.type('Short title', 'Sam’s reading');
  await teacher.type('Instructions', 'Sit beside Sam K. and count each word.');
  await teacher.press('Save goal');
  await teacher.see('Goal saved');
  await teacher.press('Back');
  const address = await createLink(teacher);

  const aide = await newPerson();
  const traffic = [];
  aide.page.on('response', async (reply) => {
    if (reply.url().includes('/api/')) traffic.push(reply.url(), await reply.text().catch(() => ''));
  });
  await aide.page.goto(address);
  await aide.see('Record for S. K.');
  await aide.type('Your name', 'Ms. Lee');
  await aide.press('Continue');
  await aide.see('The student’s reading');
  await aide.see('Sit beside the student and count each word.');
  for (const tap of ['Correct', 'Incorrect', 'Save']) await aide.press(tap);
  await aide.see('Saved 1 entry. Thank you.');
  await aide.see('Recording as Ms. Lee');

  await aide.page.evaluate(() => navigator.serviceWorker.ready);
  await aide.setOnline(false);
  await aide.press('Correct');
  await aide.page.reload();
  await aide.see('1 of 1 · 100%');
  await aide.press('Save');
  await aide.see(/^1 entry is waiting/);
  await aide.setOnline(true);
  await aide.notSee(/waiting|Sending/);

  await teacher.page.reload();
  await teacher.press('Activity');
  for (const shown of ['3 entries · 0 SDI minutes', '50% (1 of 2)', /Ms\. Lee \(by link\)/])
    await teacher.see(shown);

  await aide.setOnline(false);
  for (const tap of ['Incorrect', 'Save', 'Correct', 'Correct']) await aide.press(tap);
  await revokeLink(teacher);
  await aide.setOnline(true);
  await aide.see('This link no longer works');
  await aide.page.reload();
  await aide.see(/^Not sent: .*0% \(0 of 1\)/);
  await aide.see(/^Not sent: .*100% \(2 of 2\)/);
  await aide.notSee(/S\. K\.|Sit beside/);
  await teacher.press('Activity');
  await teacher.see('3 entries · 0 SDI minutes');

  const secret = new URL(address).hash.slice(1);
  expect(Buffer.from(secret, 'base64url').length).toBeGreaterThanOrEqual(16);
  expect(traffic.join()).toContain('The student’s reading');
  expect(traffic.join()).not.toMatch(/Sam\b|"value"/);
  expect(traffic.join() + server.output()).not.toContain(secret);
});

test('on a phone a link lists its goals, opens one that stops a save, and shows what was saved', async ({
  newPerson,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  await addTrialsGoal(teacher, 'Ties both shoes');
  await teacher.see('Ties both shoes');
  const aide = await newPerson({ viewport: { width: 360, height: 640 } });
  await aide.page.goto(await createLink(teacher, { goals: ['Reads 20 words aloud', 'Ties both shoes'] }));
  await aide.type('Your name', 'Ms. Lee');
  await aide.press('Continue');
  await aide.see('Tap to record');
  expect(await aide.stateOf('Correct')).toBe('absent');

  await aide.press(/^Ties both shoes/);
  await aide.type('Number correct', '12');
  await aide.type('Attempts', '10');
  await aide.press('Ties both shoes');
  await aide.see('Started · not saved yet');
  await aide.press('Save');
  await expect(aide.page.getByRole('alert')).toBeInViewport();
  await aide.type('Number correct', '7');
  await aide.press('Save');
  await aide.see('70% (7 of 10)');
  await aide.page.reload();
  await aide.see('Tap to record');
  await aide.notSee('70% (7 of 10)');
});
