import { join } from 'node:path';
import { readStoreSettings } from '../../settings';
import { apiClient, withToken, type Person } from '../../testing/api-client';
import { scratchFolder } from '../../testing/engines';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { backUp } from '../back-up';
import { describeRestore } from '../describe-restore';
import { restore } from '../restore';

type Env = Record<string, string>;

/** Gives a store on Postgres a DATA_DIR too, which is where a restore keeps what it replaces. */
export const withDataDir = async (store: Env) => ({ DATA_DIR: await scratchFolder(), ...store });

export const backupOf = async (store: Env) =>
  (await backUp(readStoreSettings(store), join(await scratchFolder(), 'copy.iepbackup'))).file;

/** Returns what the command would print. */
export const restoreTo = async (store: Env, source: string, replace = false) =>
  describeRestore(await restore(readStoreSettings(store), source, { replace }));

export async function serving<Result>(store: Env, work: (server: TestServer) => Promise<Result>) {
  const server = await startTestServer(store);
  return work(server).finally(server.stop);
}

/** A person's earlier sign-in, or nobody's, at a server that has since moved. */
export const at = (server: TestServer, person?: Person) =>
  person ? { ...person, ...withToken(server.url, person.token) } : apiClient(server.url);
