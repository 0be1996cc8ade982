import { expect, it } from 'vitest';
import { holdNextReply, isEntryWrite, isRecordFetch } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();
const scoresIn = (tab, sam) => tab.entries(sam.id).map(({ correct }) => correct);

async function twoTabs() {
  const teacher = await school.aTeacher('Sam', 'cookie');
  return { ...teacher, tabs: [teacher.app, await teacher.device.launch()] };
}

it('shows each tab the other’s entries and drafts, and sends each entry once', async () => {
  const { tabs, device, sam } = await twoTabs();
  device.hasNetwork = false;
  await Promise.all([1, 2, 3, 4].map((correct) => sam.record(tabs[correct % 2], correct)));
  tabs[0].workspace().drafts.set('timer', 5);
  await device.settled();
  expect(tabs.map((tab) => tab.view().sync.pendingIds.size)).toEqual([4, 4]);
  expect(tabs[1].workspace().drafts.get('timer')).toBe(5);

  const counts = new Set();
  for (const tab of tabs) tab.workspace().view.subscribe(() => counts.add(scoresIn(tab, sam).length));
  Object.assign(device, { hasNetwork: true, requests: [] });
  await Promise.all(tabs.map((tab) => tab.refresh()));
  await device.settled();
  expect(device.requests.filter(isEntryWrite)).toHaveLength(4);
  expect(counts).toEqual(new Set([4]));
  expect(tabs.map((tab) => tab.view().sync.pendingIds.size)).toEqual([0, 0]);
});

it('keeps both of two edits made at once from the same version', async () => {
  const { tabs, device, sam } = await twoTabs();
  const id = await sam.record(tabs[0], 7);
  await device.settled();
  await Promise.all(
    tabs.map((tab, index) => tab.actions().saveEntry(sam.id, id, sam.trials(index, { version: 2 }))),
  );
  await device.settled();
  for (const tab of tabs) {
    expect(scoresIn(tab, sam)).toEqual([0]);
    expect(tab.view().sync.refused).toMatchObject([{ code: 'conflict', entry: { correct: 1 } }]);
  }
});

it('signs out every tab, and lets none write a record back', async () => {
  const { tabs, device, sam, email, userId } = await twoTabs();
  const phone = await school.aDevice(email);
  await sam.record(phone.app, 7);
  await phone.device.settled();
  const { answered, release } = holdNextReply(device, isRecordFetch);
  const polling = tabs[1].workspace().pollStudent(sam.id);
  await answered;
  const { drafts } = tabs[1].workspace();
  const signingOut = tabs[0].auth.signOut();
  drafts.set('note', 'Typed before this tab heard');
  release();
  await Promise.all([polling, signingOut]);
  await device.settled();
  expect(tabs[1].session.get().status).toBe('signed-out');
  for (const vault of ['cache', 'drafts', 'queue'])
    expect(await device.disk.names(`${vault}/${userId}`)).toEqual([]);
});

it('never sends a queue under another user’s cookie', async () => {
  const { app, device, sam } = await twoTabs();
  const aide = await school.aTeacher('Ava', 'cookie');
  await school.addAide(sam, aide);
  device.cookie = aide.device.cookie;
  await sam.record(app, 7);
  await device.settled();
  expect([app.view().sync.state, await school.scoresOf(sam)]).toEqual(['expired', []]);
});
