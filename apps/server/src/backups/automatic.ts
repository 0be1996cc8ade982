import { rm } from 'node:fs/promises';
import type { Queries } from '../db/database';
import { logFailure } from '../log';
import type { StoreSettings } from '../settings';
import { StartupError } from '../startup-error';
import { holdsData } from './catalog';
import { listBackups, newBackupPath, pruneBackups } from './folder';
import { writeBackup } from './write-backup';

const CHECK_MS = 15 * 60_000;

const madeToday = async (dataDir: string, wanted: string) =>
  (await listBackups(dataDir)).filter(
    ({ reason, isWhole, madeAt }) =>
      reason === wanted && isWhole && madeAt.toDateString() === new Date().toDateString(),
  );

/** By the calendar and not by the hours since the last, so that a server that runs only mornings misses none. */
async function backUpIfDue(owner: Queries, dataDir: string): Promise<void> {
  if ((await madeToday(dataDir, 'daily')).length > 0 || !(await holdsData(owner))) return;
  await writeBackup(owner, 'embedded', await newBackupPath(dataDir, 'daily'));
}

/** Backs up the embedded store each day. On either engine, removes old backups from DATA_DIR. */
export function keepBackups(owner: Queries, { dataDir, databaseUrl }: StoreSettings) {
  const prune = () => pruneBackups(dataDir).catch((error) => logFailure('Removing old backups', error));
  async function check() {
    if (!databaseUrl)
      await backUpIfDue(owner, dataDir).catch((error) => logFailure('The daily backup', error));
    await prune();
  }
  let checked = check();
  const timer = setInterval(() => (checked = checked.then(check)), CHECK_MS);
  return {
    async stop() {
      clearInterval(timer);
      await checked;
    },
  };
}

export async function backUpBeforeMigration(
  owner: Queries,
  dataDir: string,
  migration: string,
): Promise<void> {
  const reason = `before-${migration.replace(/\D.*/, '')}` as const;
  try {
    const earlier = await madeToday(dataDir, reason);
    await writeBackup(owner, 'embedded', await newBackupPath(dataDir, reason));
    // Or a server that is restarted over and over on a failing migration would fill the disk.
    for (const { path } of earlier) await rm(path);
  } catch (error) {
    throw new StartupError(
      `The data must be backed up before this version can update it, and that failed: ` +
        `${(error as Error).message}. Nothing was changed.`,
    );
  }
}
