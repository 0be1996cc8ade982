import fs from 'node:fs';
import { chmod, mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newDataDir, scratchFolder } from '../../testing/engines';
import { addStudent } from '../../testing/students';
import { startTestServer } from '../../testing/test-server';
import { openEmbedded } from './open';

test('an entry’s commit is synced to the write-ahead log on disk', async () => {
  const DATA_DIR = await newDataDir();
  const server = await startTestServer({ DATA_DIR });
  onTestFinished(server.stop);
  const sam = await addStudent(await server.signIn());
  const { fsyncSync } = fs;
  const synced: number[] = [];
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  onTestFinished(() => spy.mockRestore());

  await sam.addEntry();
  const log = join(DATA_DIR, 'postgres/pg_wal');
  const logFiles = (await readdir(log)).map((name) => fs.statSync(join(log, name)).ino);
  expect(synced.filter((file) => logFiles.includes(file))).not.toEqual([]);
});

test('a first start that was killed halfway is begun again, in a folder for its owner alone', async () => {
  const dataDir = await scratchFolder();
  await chmod(dataDir, 0o755);
  await mkdir(join(dataDir, 'postgres.new'));
  await writeFile(join(dataDir, 'postgres.new/PG_VERSION'), '');
  await (await openEmbedded(dataDir)).close();
  expect(await readdir(dataDir)).toEqual(['postgres']);
  expect((await stat(join(dataDir, 'postgres'))).mode & 0o777).toBe(0o700);
  expect((await stat(dataDir)).mode & 0o777).toBe(0o755);
});

test('a store of another Postgres major version is refused and left alone', async () => {
  const dataDir = await newDataDir();
  await writeFile(join(dataDir, 'postgres/PG_VERSION'), '14\n');
  await expect(openEmbedded(dataDir)).rejects.toThrow('written by Postgres 14');
  expect(await readdir(dataDir)).toEqual(['postgres']);
});

test('a DATA_DIR that is a file, or holds something else, is named', async () => {
  const dataDir = await scratchFolder();
  await writeFile(join(dataDir, 'postgres'), '');
  for (const wrong of [dataDir, join(dataDir, 'postgres')]) {
    await expect(openEmbedded(wrong)).rejects.toThrow('DATA_DIR');
  }
});

test('the store is vacuumed, analyzed and checkpointed as time passes', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const database = await openEmbedded(await newDataDir());
  onTestFinished(database.close);
  const state = async () =>
    (
      await sql`
        select vacuum_count, analyze_count, (pg_control_checkpoint()).checkpoint_lsn::text as checkpoint
        from pg_stat_user_tables where relname = 'entries'`.execute(database.owner)
    ).rows[0];
  const { checkpoint } = await state();
  vi.advanceTimersByTime(15 * 60_000);
  await expect
    .poll(state, { timeout: 30_000 })
    .toEqual({ vacuumCount: 1, analyzeCount: 1, checkpoint: expect.not.stringMatching(checkpoint) });
});
