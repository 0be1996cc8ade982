import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import type { Database } from './database';
import { lacksPrivilege } from './errors';
import { migrate } from './migrate';

/** Opens the engine that the settings choose, loading only that one, and brings its schema up to date. */
export async function openDatabase(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  const database = settings.databaseUrl
    ? await (await import('./postgres')).openPostgres(settings.databaseUrl)
    : await (await import('./embedded/open')).openEmbedded(settings.dataDir);
  try {
    await migrate(database.owner);
    return database;
  } catch (error) {
    await database.close();
    if (!lacksPrivilege(error)) throw error;
    throw new StartupError(
      `The user in DATABASE_URL must own the database and have CREATEROLE: ${(error as Error).message}.`,
    );
  }
}
