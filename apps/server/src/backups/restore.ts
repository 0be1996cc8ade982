import { existsSync, realpathSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Database } from '../db/database';
import { lockDataDir, openFolder } from '../db/embedded/open';
import { createStore, storeFolder } from '../db/embedded/store-folder';
import { hasEmbeddedStore } from '../db/embedded/store-path';
import { knownMigrations } from '../db/migrate';
import { explainRights, openEngine } from '../db/open';
import { isServerListening } from '../operator/socket';
import type { StoreSettings } from '../settings';
import { holdsData } from './catalog';
import { cannotRestore, NEWER, readBackupFile } from './file';
import { isFolder, newBackupPath } from './folder';
import { replaceData, requireNoServer, type Backup } from './replace-data';
import { writeBackup, type Engine } from './write-backup';

/** `keptIn` is where the replaced data went. */
export type Restored = Awaited<ReturnType<typeof replaceData>> & { keptIn?: string };

const notAsked = (what: string) =>
  new Error(`${what}. To replace it, and keep a copy for 30 days, add --replace. Nothing was changed.`);

async function requireStopped(dataDir: string): Promise<void> {
  if (await isServerListening(dataDir)) {
    throw new Error(`A server is using ${dataDir}. Stop it first. Nothing was changed.`);
  }
}

/** Backs up the data that is about to be replaced, if there is any. */
async function keepData({ owner }: Database, engine: Engine, dataDir: string) {
  return (await writeBackup(owner, engine, await newBackupPath(dataDir, 'replaced'))).file;
}

async function intoPostgres(store: StoreSettings, backup: Backup, replace: boolean): Promise<Restored> {
  const database = await openEngine(store);
  try {
    await requireNoServer(database.owner);
    const hasData = await holdsData(database.owner);
    if (hasData && !replace) throw notAsked('The database at DATABASE_URL already holds data');
    const keptIn = hasData ? await keepData(database, 'postgres', store.dataDir) : undefined;
    return { ...(await replaceData(database.owner, backup)), keptIn };
  } catch (error) {
    throw explainRights(error);
  } finally {
    await database.close();
  }
}

/** A failure to write the copy, as on a full disk, says nothing about the store. */
const isAboutTheCopy = (error: unknown) =>
  error instanceof Error && ('syscall' in error || ('code' in error && /^53/.test(String(error.code))));

/** Null if the store cannot be read to its end. */
async function intoReadableStore(
  dataDir: string,
  backup: Backup,
  replace: boolean,
): Promise<Restored | null> {
  const unreadable = (error: unknown) => (isAboutTheCopy(error) ? Promise.reject(error) : null);
  const database = await storeFolder(dataDir).then(openFolder).catch(unreadable);
  if (!database) return null;
  try {
    const hasData = await holdsData(database.owner).catch(unreadable);
    if (hasData && !replace) throw notAsked(`${dataDir} already holds data`);
    const keptIn = hasData ? await keepData(database, 'embedded', dataDir).catch(unreadable) : undefined;
    if (hasData === null || keptIn === null) return null;
    return { ...(await replaceData(database.owner, backup)), keptIn };
  } finally {
    await database.close().catch(() => {});
  }
}

async function intoEmbedded(dataDir: string, backup: Backup, replace: boolean): Promise<Restored> {
  await requireStopped(dataDir);
  const unlock = await lockDataDir(dataDir);
  try {
    const hasStore = hasEmbeddedStore(dataDir);
    const restored = hasStore && (await intoReadableStore(dataDir, backup, replace));
    if (restored) return restored;
    if (hasStore && !replace) throw notAsked(`${dataDir} holds a store that cannot be read`);

    const keptIn = hasStore ? await newBackupPath(dataDir, 'unreadable') : undefined;
    const filled = await createStore(dataDir, keptIn, async (draft) => {
      const database = await openFolder(draft);
      return replaceData(database.owner, backup).finally(database.close);
    });
    const isUnknown = hasStore && filled.later;
    return {
      ...filled,
      keptIn,
      ...(isUnknown && { later: { unknownBecause: 'the store that was here cannot be read' } }),
    };
  } finally {
    await unlock();
  }
}

async function fromFile(store: StoreSettings, file: string, replace: boolean, isLatest = false) {
  const header = await readBackupFile(file);
  const known = await knownMigrations();
  if (header.migrations.some((name) => !known.includes(name))) throw cannotRestore(file, NEWER);
  const backup = { file, header, isLatest };
  return store.databaseUrl
    ? intoPostgres(store, backup, replace)
    : intoEmbedded(store.dataDir, backup, replace);
}

/** Holds the folder's lock throughout, so that nothing can be saved there and missed. */
async function fromDataDir(store: StoreSettings, dataDir: string, replace: boolean) {
  if (!hasEmbeddedStore(dataDir))
    throw cannotRestore(dataDir, 'is a folder with no store in it. Name a backup file or a DATA_DIR');
  if (
    !store.databaseUrl &&
    existsSync(store.dataDir) &&
    realpathSync(store.dataDir) === realpathSync(dataDir)
  ) {
    throw cannotRestore(
      dataDir,
      `is DATA_DIR itself. Name a file in ${join(dataDir, 'backups')}, or set DATABASE_URL`,
    );
  }
  await requireStopped(dataDir);
  const database = await openEngine({ dataDir });
  try {
    const { file } = await writeBackup(database.owner, 'embedded', await newBackupPath(dataDir, 'manual'));
    return await fromFile(store, file, replace, true).finally(() => rm(file));
  } finally {
    await database.close();
  }
}

/** `source` is a backup file, or the DATA_DIR of a stopped server. */
export function restore(store: StoreSettings, source: string, { replace = false } = {}): Promise<Restored> {
  const path = resolve(source);
  return isFolder(path) ? fromDataDir(store, path, replace) : fromFile(store, path, replace);
}
