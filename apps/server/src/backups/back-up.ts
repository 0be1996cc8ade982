import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { hasEmbeddedStore } from '../db/embedded/store-path';
import { openEngine } from '../db/open';
import { runTask } from '../operator/run-task';
import type { StoreSettings } from '../settings';
import { backupName, isFolder, newBackupPath, pruneBackups } from './folder';
import { writeBackup } from './write-backup';

function fileAt(typed: string): string {
  const path = resolve(typed);
  if (isFolder(path)) return join(path, backupName('manual'));
  if (existsSync(path)) throw new Error(`${path} already exists. Choose another name.`);
  const folder = /[/\\]$/.test(typed) ? path : dirname(path);
  if (!isFolder(folder)) throw new Error(`There is no folder ${folder}.`);
  return path;
}

/** The operator's own backup. It leaves the store as it is, even one that is waiting for a migration. */
export async function backUp(store: StoreSettings, destination?: string) {
  const { dataDir, databaseUrl } = store;
  if (!databaseUrl && !hasEmbeddedStore(dataDir)) {
    throw new Error(`There is no store in ${dataDir} to back up. Set DATA_DIR or DATABASE_URL.`);
  }
  const file = destination ? fileAt(destination) : await newBackupPath(dataDir, 'manual');
  let made;
  if (databaseUrl) {
    const database = await openEngine(store);
    made = await writeBackup(database.owner, 'postgres', file).finally(database.close);
  } else made = await runTask(store, 'backUpEmbedded', { file }, openEngine);
  if (!destination) await pruneBackups(dataDir);
  return made;
}
