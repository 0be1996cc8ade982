/** DATA_DIR/backups. A backup's name says when and why it was made. */
import { existsSync, statSync } from 'node:fs';
import { chmod, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { UNFINISHED } from './file';

const DAY_MS = 86_400_000;
const KEPT_DAYS = 30;

/** `replaced` is the data that a restore replaced, and `unreadable` a store's folder that it set aside. */
type Reason = 'daily' | 'manual' | `before-${string}` | 'replaced' | 'unreadable';

const NAMED = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-(daily|manual|before-\d+|replaced|unreadable)\b/;

export const isFolder = (path: string) => existsSync(path) && statSync(path).isDirectory();

export const backupName = (reason: Reason, at = new Date()) =>
  `${at.toISOString().replaceAll(':', '')}-${reason}${reason === 'unreadable' ? '' : '.iepbackup'}`;

export async function newBackupPath(dataDir: string, reason: Reason): Promise<string> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await chmod(folder, 0o700);
  return join(folder, backupName(reason));
}

/** Oldest first. Files that someone has given other names are theirs to keep. */
export async function listBackups(dataDir: string) {
  const folder = join(dataDir, 'backups');
  const names = existsSync(folder) ? await readdir(folder) : [];
  return names.sort().flatMap((name) => {
    const [, hour, minute, second, reason] = NAMED.exec(name) ?? [];
    const madeAt = new Date(`${hour}:${minute}:${second}`);
    return reason ? [{ path: join(folder, name), madeAt, reason, isWhole: !name.endsWith(UNFINISHED) }] : [];
  });
}

/** Removes what is past its time. The newest backup stays until there is a newer one, however long that takes. */
export async function pruneBackups(dataDir: string): Promise<void> {
  const now = Date.now();
  const backups = await listBackups(dataDir);
  const newest = backups
    .filter(({ isWhole, reason, madeAt }) => isWhole && !/replaced|unreadable/.test(reason) && +madeAt <= now)
    .at(-1);
  for (const { path, madeAt, isWhole } of backups) {
    const isPast = now - +madeAt > (isWhole ? KEPT_DAYS : 1) * DAY_MS;
    if (isPast && path !== newest?.path) await rm(path, { recursive: true, force: true });
  }
}
