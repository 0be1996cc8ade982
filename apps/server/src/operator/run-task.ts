import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { readStoreSettings } from '../settings';
import { askServer } from './socket';
import { perform, type InputOf, type ResultOf, type Task, type TaskName } from './tasks';

async function reachStore(task: Task): Promise<{ result: unknown }> {
  const store = readStoreSettings(process.env);
  const askHolder = async () => (store.databaseUrl ? null : askServer(store.dataDir, task));
  const answer = await askHolder();
  if (answer) return answer;

  if (!store.databaseUrl && !existsSync(join(store.dataDir, 'postgres'))) {
    console.error(`Starting a new store in ${store.dataDir}. For another, set DATA_DIR or DATABASE_URL.`);
  }
  let database: Database;
  try {
    database = await openDatabase(store);
  } catch (error) {
    // A server that was starting holds the store a moment before it listens.
    return (await askHolder()) ?? Promise.reject(error);
  }
  return { result: await perform(database.owner, task).finally(database.close) };
}

/** Runs a task in the store that the environment names, whether or not a server holds it. */
export const runTask = async <Name extends TaskName>(name: Name, input: InputOf<Name>) =>
  (await reachStore({ name, input })).result as ResultOf<Name>;
