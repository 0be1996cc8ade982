import type { Database } from '../db/database';
import { hasEmbeddedStore } from '../db/embedded/store-path';
import { openDatabase } from '../db/open';
import type { StoreSettings } from '../settings';
import { askServer } from './socket';
import { perform, type InputOf, type ResultOf, type Task, type TaskName } from './tasks';

async function reachStore(store: StoreSettings, task: Task, open: typeof openDatabase) {
  const askHolder = async () => (store.databaseUrl ? null : askServer(store.dataDir, task));
  const answer = await askHolder();
  if (answer) return answer;

  if (!store.databaseUrl && !hasEmbeddedStore(store.dataDir)) {
    console.error(`Starting a new store in ${store.dataDir}. For another, set DATA_DIR or DATABASE_URL.`);
  }
  let database: Database;
  try {
    database = await open(store);
  } catch (error) {
    // A server that was starting holds the store a moment before it listens.
    return (await askHolder()) ?? Promise.reject(error);
  }
  return { result: await perform(database.owner, task).finally(database.close) };
}

/** Runs a task in a store, whether or not a server holds it. */
export const runTask = async <Name extends TaskName>(
  store: StoreSettings,
  name: Name,
  input: InputOf<Name>,
  open = openDatabase,
) => (await reachStore(store, { name, input }, open)).result as ResultOf<Name>;
