import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { signIn } from '../testing/api-client';
import { describeEngines, newDataDir } from '../testing/engines';
import { spawnServer } from '../testing/spawn-server';
import { addStudent } from '../testing/students';
import { backUp } from './back-up';
import { listBackups } from './folder';
import { everyRow, inspect } from './testing/contents';
import { backupOf, restoreTo, serving, withDataDir } from './testing/stores';

// Each test opens the embedded store several times.
vi.setConfig({ testTimeout: 180_000 });

const COMMAND = fileURLToPath(new URL('../../../../bin/iep-tracker.js', import.meta.url));
const entriesIn = async (store) => (await inspect(store, everyRow))['app.entries'].length;

/** A store with two entries, and a backup from when it had one. */
const anOlderBackup = (store) =>
  serving(store, async (server) => {
    const sam = await addStudent(await server.signIn());
    await sam.addEntry();
    return backupOf(store).finally(() => sam.addEntry());
  });

describeEngines('the commands', (newStore) => {
  test('a backup made during writes is of one moment', async () => {
    const store = await withDataDir(await newStore());
    const file = await serving(store, async (server) => {
      const sam = await addStudent(await server.signIn());
      await sam.addEntry();
      let isDone = false;
      const write = async () => {
        while (!isDone) await sam.addEntry();
      };
      const [made] = await Promise.all([backupOf(store).finally(() => (isDone = true)), write(), write()]);
      return made;
    });
    await restoreTo(store, file, true);
    const rows = await inspect(store, everyRow);
    const revisions = (table) => rows[table].map((row) => JSON.parse(row).revision);
    expect(revisions('app.revisions')).toEqual([Math.max(...revisions('app.entries'))]);
  });

  test('a restore that is killed leaves all the old data or all the new', async () => {
    const store = await withDataDir(await newStore());
    const file = await anOlderBackup(store);
    const before = await inspect(store, everyRow);
    const env = { ...process.env, DATABASE_URL: '', ...store };
    const child = spawn(process.execPath, [COMMAND, 'restore', file, '--replace'], { env, stdio: 'ignore' });
    const exited = once(child, 'exit');
    // Its transaction begins as soon as the old data has been kept.
    await expect
      .poll(() => listBackups(store.DATA_DIR), { timeout: 90_000, interval: 5 })
      .toMatchObject([{ isWhole: true }]);
    setTimeout(() => child.kill('SIGKILL'), 150);
    const [, signal] = await exited;
    await utimes(join(store.DATA_DIR, 'server.lock'), 0, 0).catch(() => {});
    const after = await inspect(store, everyRow);
    if (signal && after['app.entries'].length !== 1) expect(after).toEqual(before);
    else expect(after['app.entries']).toHaveLength(1);
    await restoreTo(store, file, true);
    expect(await entriesIn(store)).toBe(1);
  });
});

test('the real server backs itself up as it starts, and `backup` never overwrites or makes a store', async () => {
  const DATA_DIR = await newDataDir();
  await serving({ DATA_DIR }, (server) => server.signIn());
  const server = await spawnServer({ env: { DATA_DIR } });
  onTestFinished(server.stop);
  await addStudent(await signIn(server));
  expect(await server.command('backup')).toMatch(
    /^Backed up 2 accounts and 1 student to .*manual\.iepbackup\n$/,
  );
  const backups = await listBackups(DATA_DIR);
  expect(backups).toMatchObject([{ reason: 'daily' }, { reason: 'manual' }]);

  await expect(backUp({ dataDir: DATA_DIR }, backups[0].path)).rejects.toThrow('already exists');
  await expect(backUp({ dataDir: DATA_DIR }, join(DATA_DIR, 'no/file'))).rejects.toThrow('no folder');
  const mistyped = join(DATA_DIR, 'mistyped');
  await expect(backUp({ dataDir: mistyped })).rejects.toThrow('no store');
  expect(existsSync(mistyped)).toBe(false);
});

test('a store that cannot be read is set aside, and the operator is told what is unknown', async () => {
  const store = { DATA_DIR: await newDataDir() };
  const file = await anOlderBackup(store);
  await writeFile(join(store.DATA_DIR, 'postgres/global/pg_control'), 'damaged');
  await expect(restoreTo(store, file)).rejects.toThrow(/cannot be read.*--replace/);
  expect(await restoreTo(store, file, true)).toMatch(
    /could NOT be reapplied: the store that was here cannot be read.*Ask case managers/s,
  );
  const [aside] = await listBackups(store.DATA_DIR);
  expect(await readdir(aside.path)).toContain('PG_VERSION');
  expect(await entriesIn(store)).toBe(1);
});

test('a kill between the renames that replace a store leaves one or the other', async () => {
  const store = { DATA_DIR: await newDataDir() };
  await anOlderBackup(store);
  const [folder, whole] = [join(store.DATA_DIR, 'postgres'), join(store.DATA_DIR, 'postgres.whole')];
  await mkdir(whole);
  expect([await entriesIn(store), existsSync(whole)]).toEqual([2, false]);
  await rename(folder, whole);
  expect([await entriesIn(store), existsSync(whole)]).toEqual([2, false]);
});
