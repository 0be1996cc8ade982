import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newDataDir } from '../../testing/engines';
import { entryIdsOf, expectOutage, expectSavedInTime, quietLog } from '../../testing/outages';
import { addStudent } from '../../testing/students';
import { startTestServer } from '../../testing/test-server';

/** PGlite reaches its files through these calls. Returns the function that ends the fault. */
function failing(call, code) {
  const real = fs[call];
  const spy = vi.spyOn(fs, call).mockImplementation((descriptor, ...rest) => {
    if (descriptor <= 2) return real(descriptor, ...rest);
    throw Object.assign(new Error(code), { code });
  });
  onTestFinished(() => spy.mockRestore());
  return () => spy.mockRestore();
}

test('the embedded store outlives a full disk and a failing one, with all that it acknowledged', async () => {
  const DATA_DIR = await newDataDir();
  let server = await startTestServer({ DATA_DIR });
  onTestFinished(() => server.stop());
  const sam = await addStudent(await server.signIn());
  const { owner } = sam;
  const saved = [];
  const log = quietLog();

  for (const [call, code, cause] of [
    ['writeSync', 'ENOSPC', /disk is full/],
    ['fsyncSync', 'EIO', /can’t reach its database/],
  ]) {
    saved.push((await sam.addEntry()).id);
    const mend = failing(call, code);
    const entries = [sam.anEntry(), sam.anEntry()];
    // One query, several in a transaction, and one that is no user's.
    const replies = await Promise.all(entries.map(({ path, body }) => owner.put(path, body)));
    replies.push(await owner.put(sam.path, { ...sam.form, version: 2, grade: '4' }));
    replies.push(await server.visitor.post('/auth/code', { email: owner.email }));
    for (const reply of replies) expectOutage(reply, cause);
    if (code === 'ENOSPC') {
      // An attempt to reopen fails too, and is not the last.
      await vi.waitFor(
        async () => {
          expectOutage(await owner.put(entries[0].path, entries[0].body), cause);
          expect(log().match(/The embedded store failed/g).length).toBeGreaterThan(1);
        },
        { timeout: 45_000, interval: 200 },
      );
    }
    mend();
    for (const entry of entries) await expectSavedInTime(entry, owner);
    saved.push(...entries.map(({ id }) => id));
    expect(await entryIdsOf(sam)).toEqual(saved.sort());
  }
  expect(await server.sql`select current_user as name`).toEqual([{ name: 'iep' }]);

  await server.stop();
  server = await startTestServer({ DATA_DIR });
  expect((await server.sql`select id from app.entries order by id`).map(({ id }) => id)).toEqual(saved);
}, 300_000);
