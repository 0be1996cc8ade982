import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { openSchool } from './testing/school';

const school = openSchool();
const MINUTE = 60_000;
const PIN = '482915';
const WRONG = '482916';

/** A teacher with a PIN, in a browser whose tabs are opened with `openTab`. */
async function aTeacher() {
  const device = school.aBrowser();
  const ports = device.ports.bind(device);
  const hashPin = async (pin, salt) => createHash('sha256').update(salt).update(pin).digest('hex');
  device.ports = () => ({ ...ports(), hashPin });
  async function openTab() {
    const app = await device.launch();
    const lock = () => app.workspace().screenLock;
    return { app, lock, status: () => lock().status.get(), stage: () => lock().status.get().stage };
  }
  async function pass(minutes, ...tabs) {
    device.clockOffset += minutes * MINUTE;
    for (const tab of tabs) tab.lock().check();
    await device.settled();
  }
  const [tab, email] = [await openTab(), `${crypto.randomUUID()}@school.example`];
  await school.signIn(tab.app, email);
  await tab.lock().setPin(PIN);
  return { device, email, tab, openTab, pass };
}

it('keeps every tab awake with activity in one, and locks and unlocks them together', async () => {
  const { device, tab, openTab, pass } = await aTeacher();
  const other = await openTab();
  await pass(14, tab, other);
  other.lock().noteActivity();
  await device.settled();
  await pass(14, tab, other);
  expect([tab.stage(), other.stage()]).toEqual(['awake', 'awake']);
  await pass(1, tab);
  expect([tab.stage(), other.stage()]).toEqual(['idle', 'idle']);

  expect(await other.lock().enterPin(PIN)).toBe(true);
  await device.settled();
  expect([tab.stage(), other.stage()]).toEqual(['awake', 'awake']);
  await tab.lock().lockNow();
  await device.settled();
  expect([other.stage(), (await openTab()).stage()]).toEqual(['locked', 'locked']);
});

it('counts time while closed or asleep, and is not undone by a touch or by setting the clock back', async () => {
  const { device, tab, openTab, pass } = await aTeacher();
  await pass(16);
  expect((await openTab()).stage()).toBe('idle');
  tab.lock().noteActivity();
  expect(tab.stage()).toBe('idle');
  await device.settled();
  await pass(-15);
  expect((await openTab()).stage()).toBe('idle');

  await tab.lock().enterPin(PIN);
  await pass(10, tab);
  await pass(-9, tab);
  await pass(9, tab);
  expect([tab.stage(), (await openTab()).stage()]).toEqual(['locked', 'locked']);
});

it('allows five tries between all tabs, and gives them back at a sign-in that keeps drafts and the queue', async () => {
  const { device, email, tab, openTab } = await aTeacher();
  const sam = await school.addStudent(tab.app, 'Sam');
  device.hasNetwork = false;
  await sam.record(tab.app, 7);
  tab.app.workspace().drafts.set('note', 'Half a sentence');
  await tab.lock().lockNow();
  const tabs = await Promise.all([1, 2, 3, 4, 5, 6].map(openTab));
  const tries = tabs.map(({ lock }, index) => lock().enterPin(index < 5 ? WRONG : PIN));
  expect(await Promise.all(tries)).not.toContain(true);
  expect((await openTab()).status()).toMatchObject({ stage: 'locked', triesLeft: 0 });

  device.hasNetwork = true;
  await tab.app.refresh();
  expect([await school.scoresOf(sam), tab.stage()]).toEqual([[7], 'locked']);
  await school.signIn(tab.app, email);
  await device.settled();
  for (const each of [tab, tabs[0]]) expect(each.status()).toMatchObject({ stage: 'awake', triesLeft: 5 });
  expect(tab.app.workspace().drafts.get('note')).toBe('Half a sentence');
});

it('changes the PIN or lengthens the time only on fresh proof, which unlocking is not', async () => {
  const { tab, pass } = await aTeacher();
  await pass(16, tab);
  await tab.lock().enterPin(PIN);
  await expect(tab.lock().setPin('905526')).rejects.toMatchObject({ code: 'forbidden' });
  await expect(tab.lock().setIdleMinutes(60)).rejects.toMatchObject({ code: 'forbidden' });
  await tab.lock().setIdleMinutes(5);

  await tab.lock().enterPin(PIN);
  await expect(tab.lock().setPin('123456')).rejects.toMatchObject({ code: 'invalid' });
  await tab.lock().setPin('905526');
  await tab.lock().setIdleMinutes(60);
  await pass(59, tab);
  expect(tab.stage()).toBe('awake');
  await pass(1, tab);
  expect([await tab.lock().enterPin(PIN), await tab.lock().enterPin('905526')]).toEqual([false, true]);
});

it('leaves open only the lessons that were open before the lock, and only for 480 minutes', async () => {
  const { tab, pass } = await aTeacher();
  await tab.lock().setLessonOpen('/first', true);
  await pass(20, tab);
  await tab.lock().setLessonOpen('/second', true);
  expect(tab.status()).toMatchObject({ stage: 'idle', openLessons: ['/first'] });
  await pass(461, tab);
  expect(tab.status()).toMatchObject({ stage: 'locked', openLessons: [] });
});

it('stays locked with a full disk or a damaged one, and takes no try that it cannot count', async () => {
  const { device, tab, openTab } = await aTeacher();
  device.disk.isFull = true;
  await tab.lock().lockNow();
  const reloaded = await openTab();
  await expect(reloaded.lock().enterPin(PIN)).rejects.toThrow('Free up some space');
  expect(reloaded.stage()).toBe('locked');

  device.disk.isFull = false;
  expect(await reloaded.lock().enterPin(PIN)).toBe(true);
  device.disk.damage(`lock/${tab.app.session.get().account.id}`);
  expect((await openTab()).status()).toMatchObject({ stage: 'locked', isKeySet: false });
});

it('keeps a PIN for its own user through a sign-out, and removes it with the account', async () => {
  const { device, email, tab } = await aTeacher();
  const vault = `lock/${tab.app.session.get().account.id}`;
  expect(device.disk.everything()).not.toContain(`"${PIN}"`);
  await tab.app.auth.signOut();
  await school.signIn(tab.app, `other-${email}`);
  expect([tab.status().isKeySet, await tab.lock().enterPin(PIN)]).toEqual([false, false]);
  await school.signIn(tab.app, email);
  expect(await tab.lock().enterPin(PIN)).toBe(true);
  await tab.app.actions().deleteAccount();
  await device.settled();
  expect(await device.disk.names(vault)).toEqual([]);
});
