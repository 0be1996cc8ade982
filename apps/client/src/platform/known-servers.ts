import { openDatabaseAsync } from 'expo-sqlite';
import { readServerLink } from './server-address';

async function openList() {
  const database = await openDatabaseAsync('servers.db');
  await database.execAsync('create table if not exists servers (origin text not null unique)');
  return database;
}

export async function chooseServer(server: string): Promise<void> {
  await (await openList()).runAsync('replace into servers values (?)', server);
}

/** The servers that this phone has used, starting with the one in use. */
export async function knownServers(): Promise<string[]> {
  const list = await openList();
  const rows = await list.getAllAsync<{ origin: string }>('select origin from servers order by rowid desc');
  const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;
  if (rows.length > 0 || !builtIn) return rows.map(({ origin }) => origin);
  // Stored, so that a later build with another address cannot move anyone away from their unsent entries.
  const { server } = readServerLink(builtIn);
  await chooseServer(server);
  return [server];
}
