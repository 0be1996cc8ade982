import { act, waitFor } from '@testing-library/react-native';
import { auth, newId } from '@/data';
import { addSam, launch, sevenOfTen, signIn, visitLink } from './testing/data-layer';
import { newEmail } from './testing/backstage';
import { phone } from './testing/phone';

const NOTE = 'Señora Núñez helped 🙂';

async function aTeacher() {
  const [email, samId] = [newEmail(), newId()];
  const app = await launch(samId);
  await signIn(app, email);
  return { app, email, samId, record: await addSam(app, samId) };
}

it('keeps an entry made offline through a restart, and sends it on reconnecting', async () => {
  const { app, email, samId, record } = await aTeacher();
  await act(async () => {
    phone.setConnected(false);
    app.drafts.set('timer', 5, samId);
    await record(app, NOTE);
  });
  await app.quit();

  const restarted = await launch(samId);
  expect(restarted.student.record.entries).toMatchObject([{ value: 70, note: NOTE }]);
  expect([restarted.sync.pendingIds.size, restarted.timer]).toEqual([1, 5]);
  await waitFor(() => expect(restarted.sync.state).toBe('offline'));
  for (const secret of ['Reads aloud', 'helped', email]) expect(phone.storedText()).not.toContain(secret);

  await act(async () => phone.setConnected(true));
  await waitFor(() => expect(restarted.sync).toMatchObject({ state: 'online', pendingIds: new Set() }));
  await restarted.quit();

  phone.reinstall();
  const reinstalled = await launch(samId);
  expect(reinstalled.session.status).toBe('signed-out');
  await signIn(reinstalled, email);
  expect(reinstalled.student.record.entries).toMatchObject([{ value: 70, note: NOTE }]);
});

it('destroys the cache and its key at sign-out, and keeps the queue’s', async () => {
  const { app, record } = await aTeacher();
  await act(async () => {
    phone.setConnected(false);
    await record(app);
  });
  const vaults = (table) =>
    phone.query(`select distinct vault from ${table} order by 1`).map(([name]) => name.split('/')[0]);
  expect([vaults('keys'), phone.keychain.items.size]).toEqual([
    ['cache', 'device', 'drafts', 'events', 'lock', 'queue'],
    6,
  ]);
  await act(auth.signOut);
  expect(app.session.status).toBe('signed-out');
  // Unsent views and the lock's settings wait for their author too.
  expect([vaults('keys'), phone.keychain.items.size]).toEqual([['device', 'events', 'lock', 'queue'], 4]);
  expect(vaults('items').filter((name) => name !== 'events')).toEqual(['device', 'lock', 'queue']);
});

it('asks for a sign-in when its keys cannot be read, and loses no entry', async () => {
  const { app, email, samId, record } = await aTeacher();
  await act(async () => {
    phone.setConnected(false);
    await record(app);
  });
  await app.quit();

  phone.keychain.unreadable = new Set(phone.keychain.items.keys());
  phone.setConnected(true);
  const restarted = await launch(samId);
  expect(restarted.session.status).toBe('signed-out');
  await signIn(restarted, email);
  await act(() => record(restarted));
  expect(restarted.sync.unreadableCount).toBe(1);

  phone.keychain.unreadable.clear();
  await act(restarted.actions.refresh);
  expect(restarted.student.record.entries).toHaveLength(2);
  expect(restarted.sync).toMatchObject({ unreadableCount: 0, pendingIds: new Set() });
});

it('records by link with nobody signed in, offline through a restart', async () => {
  const { app, email, samId } = await aTeacher();
  const [{ id: goalId, iepId }] = app.student.record.goals;
  const { secret } = await act(() =>
    app.actions.createLink(samId, newId(), { iepId, label: 'Room 12', goalIds: [goalId], days: 7 }),
  );
  await app.quit();
  phone.reinstall();

  const visit = await visitLink(secret);
  await act(async () => {
    await visit.link.setRecorder('Ms. Okafor');
    phone.setConnected(false);
    visit.link.draft.set('Half a note');
    await visit.link.saveEntries([{ entryId: newId(), input: sevenOfTen(iepId, goalId) }]);
  });
  await visit.quit();

  const again = await visitLink(secret);
  expect([again.link.pendingCount, again.link.draft.get()]).toEqual([1, 'Half a note']);
  for (const text of [secret, 'Okafor', 'Reads aloud', 'Half a note'])
    expect(phone.storedText()).not.toContain(text);
  await act(async () => phone.setConnected(true));
  await waitFor(() => expect(again.link).toMatchObject({ pendingCount: 0, refused: [] }));
  await again.quit();

  const owner = await launch(samId);
  await signIn(owner, email);
  expect(owner.student.record.entries).toMatchObject([{ value: 70, authorLabel: 'Ms. Okafor' }]);
});

it('says so when the disk is full, and holds every entry that it called saved', async () => {
  const { app, samId, record } = await aTeacher();
  let saved = 0;
  await act(async () => {
    phone.setConnected(false);
    phone.fillDisk();
    const filling = (async () => {
      for (; saved < 100; saved++) await record(app, NOTE);
    })();
    await expect(filling).rejects.toThrow('Free up some space');
  });
  await app.quit();
  expect((await launch(samId)).student.record.entries).toHaveLength(saved);
});
