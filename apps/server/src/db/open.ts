import { backUpBeforeMigration } from '../backups/automatic';
import type { StoreSettings } from '../settings';
import { StartupError } from '../startup-error';
import type { Database } from './database';
import { lacksPrivilege } from './errors';
import { migrate } from './migrate';

/** Opens the engine that the settings choose, loading only that one, and leaves its schema as it is. */
export const openEngine = async ({ databaseUrl, dataDir }: StoreSettings): Promise<Database> =>
  databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded/open')).openEmbedded(dataDir);

export const explainRights = (error: unknown) =>
  lacksPrivilege(error)
    ? new StartupError(
        `The user in DATABASE_URL must own the database and have CREATEROLE: ${(error as Error).message}.`,
      )
    : error;

/** Opens the store and brings its schema up to date. */
export async function openDatabase(settings: StoreSettings): Promise<Database> {
  const database = await openEngine(settings);
  const backUp = (migration: string) => backUpBeforeMigration(database.owner, settings.dataDir, migration);
  try {
    await migrate(database.owner, settings.databaseUrl ? undefined : backUp);
    return database;
  } catch (error) {
    await database.close();
    throw explainRights(error);
  }
}
