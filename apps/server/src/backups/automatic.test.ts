import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { applyMigrations, appliedMigrations, knownMigrations } from '../db/migrate';
import { openDatabase, openEngine } from '../db/open';
import { newDataDir, scratchFolder } from '../testing/engines';
import { keepBackups } from './automatic';
import { readBackupFile } from './file';
import { backupName, listBackups } from './folder';
import { inspect, schemaOf } from './testing/contents';
import { restoreTo } from './testing/stores';

// Each test opens the embedded store several times.
vi.setConfig({ testTimeout: 180_000 });

const grant = sql`insert into private.grants (grantee, ends_at) values ('school.example', now())`;
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000);

async function aStore() {
  const dataDir = await newDataDir();
  const { owner, close } = await openDatabase({ dataDir });
  onTestFinished(close);
  const runBriefly = async (queries = owner) => {
    await keepBackups(queries, { dataDir }).stop();
    return (await listBackups(dataDir)).map(({ reason, madeAt }) => `${reason} ${madeAt.getDate()}`);
  };
  return { dataDir, owner, runBriefly };
}

test('there is one backup for each day on which the server ran, from when it first holds data', async () => {
  const { dataDir, owner, runBriefly } = await aStore();
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'], now: new Date(2027, 2, 1, 9) });
  onTestFinished(() => void vi.useRealTimers());
  expect(await runBriefly()).toEqual([]);
  await grant.execute(owner);
  expect([await runBriefly(), await runBriefly()]).toEqual([['daily 1'], ['daily 1']]);
  vi.setSystemTime(new Date(2027, 2, 2, 8));
  const running = keepBackups(owner, { dataDir });
  await expect.poll(() => listBackups(dataDir), { timeout: 30_000 }).toMatchObject([{}, { isWhole: true }]);
  vi.advanceTimersByTime(17 * 3_600_000);
  await running.stop();
  expect(await runBriefly()).toEqual(['daily 1', 'daily 2', 'daily 3']);
  expect((await stat(join(dataDir, 'backups'))).mode & 0o777).toBe(0o700);
  expect((await sql`select name from pg_cursors where is_holdable`.execute(owner)).rows).toEqual([]);
});

test('backups go after 30 days, but the last one stays while new ones fail', async () => {
  const { dataDir, owner, runBriefly } = await aStore();
  await grant.execute(owner);
  const folder = join(dataDir, 'backups');
  const [last, recent, own] = [
    backupName('daily', daysAgo(40)),
    backupName('replaced', daysAgo(29)),
    'keep.iepbackup',
  ];
  await mkdir(join(folder, backupName('unreadable', daysAgo(31)), 'base'), { recursive: true });
  const unfinished = `${backupName('daily', daysAgo(2))}.1.unfinished`;
  for (const name of [
    last,
    recent,
    own,
    unfinished,
    backupName('before-0007', daysAgo(41)),
    backupName('replaced', daysAgo(31)),
  ]) {
    await writeFile(join(folder, name), '');
  }
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());

  // Policies would now hide rows from the backup.
  await sql`alter table app.entries force row level security`.execute(owner);
  await runBriefly();
  expect(log.mock.calls.join()).toContain('The daily backup failed');
  expect((await readdir(folder)).sort()).toEqual([last, recent, own]);

  await sql`alter table app.entries no force row level security`.execute(owner);
  await runBriefly();
  expect((await readdir(folder)).sort()).toEqual([recent, expect.stringContaining('daily'), own]);
});

test('a migration waits for a backup, which a later version can restore', async () => {
  const dataDir = await scratchFolder();
  const known = await knownMigrations();
  const older = await openEngine({ dataDir });
  await older.owner.transaction().execute((transaction) => applyMigrations(transaction, known.slice(0, -1)));
  await grant.execute(older.owner);
  await older.close();

  await writeFile(join(dataDir, 'backups'), 'in the way');
  await expect(openDatabase({ dataDir })).rejects.toThrow('must be backed up');
  await rm(join(dataDir, 'backups'));
  expect(await inspect({ DATA_DIR: dataDir }, appliedMigrations)).toEqual(known);
  const backups = await listBackups(dataDir);
  expect(backups).toMatchObject([{ reason: `before-${known.at(-1).slice(0, 4)}` }]);
  expect((await readBackupFile(backups[0].path)).migrations).toEqual(known.slice(0, -1));

  const copy = { DATA_DIR: await newDataDir() };
  const schema = await inspect(copy, schemaOf);
  await restoreTo(copy, backups[0].path);
  const restored = await openEngine({ dataDir: copy.DATA_DIR });
  onTestFinished(restored.close);
  expect(await schemaOf(restored.owner)).toEqual(schema);
  expect((await sql`select grantee from private.grants`.execute(restored.owner)).rows).toEqual([
    { grantee: 'school.example' },
  ]);
});
