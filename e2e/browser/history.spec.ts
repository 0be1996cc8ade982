import { addStudent } from '../../apps/server/src/testing/students';
import { invite } from '../../apps/server/src/testing/teams';
import { SAM, signUp } from '../journeys/steps';
import { expectAccessible } from './axe';
import { deskOf } from './family-steps';
import { expect, LAPTOP, test } from './fixtures';

test('the owner reads and exports what an aide did, offline too', async ({ newPerson, server }) => {
  const [teacher, aide] = [await newPerson(), await newPerson()];
  await signUp(teacher);
  await signUp(aide, 'Lee Park');
  const [desk, aidesDesk] = [await deskOf(server, teacher), await deskOf(server, aide)];
  const [sam, classmate] = [await addStudent(desk), await addStudent(desk)];
  await classmate.edit({ firstName: 'Zelda' });
  await (await invite([sam, classmate], aide.email, 'aide')).acceptAs(aidesDesk);
  for (let count = 0; count < 50; count++) await sam.addEntry();
  const entry = await sam.addEntry(aidesDesk);
  await entry.send(aidesDesk, { version: 2, correct: 8, value: 80, note: '=Miscounted' });

  await aide.page.goto('/settings');
  await aide.press('Export everything');
  await aide.download('Export CSV');
  await aide.openApp();
  await aide.see(SAM);
  await aide.setOnline(false);
  await aide.page.getByText(SAM, { exact: true }).click();
  await aide.press('Team');
  await aide.see(/^The case manager can see who opens/);
  await aide.setOnline(true);
  const summariesOf = async ({ path }) =>
    (await desk.get(`${path}/access-log?person=${aidesDesk.id}`)).body.events.map(({ summary }) => summary);
  await expect.poll(() => summariesOf(sam)).toContain('Opened the record');
  expect(await summariesOf(classmate)).toContain('Saved the goals and entries as CSV');
  expect(await summariesOf(classmate)).not.toContain('Opened the record');

  await teacher.page.goto(sam.path);
  await teacher.press('More');
  await teacher.setOnline(false);
  await teacher.press('History');
  await teacher.see('Connect to see the history');
  await teacher.setOnline(true);
  await teacher.see('Score: from 70% (7 of 10) to 80% (8 of 10)');
  await expectAccessible(teacher);

  const csv = String(await teacher.download('Export CSV'));
  expect(csv).toContain("Note,,'=Miscounted");
  expect(csv.match(/Added entry of Mar 10, 2025[^\n]*Score/g)).toHaveLength(51);
  expect(csv).toContain('Lee Park,Aide,Shared,Joined the team');

  await teacher.page.setViewportSize(LAPTOP);
  await teacher.press('Person: Everyone');
  await teacher.press(/^Lee Park/);
  await teacher.see('Joined the team');
  await teacher.notSee('Case manager');
  await teacher.press('Kind: Everything');
  await teacher.press('Exported');
  await teacher.see('Saved the goals and entries as CSV');
  await teacher.notSee('Joined the team');
});
