import { cp, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, inject } from 'vitest';
import { createDatabase } from './postgres-databases';
import { startTestServer, type TestServer } from './test-server';

export const scratchFolder = () => mkdtemp(join(inject('scratch'), 'folder-'));

/** A data folder that holds an empty, migrated store. */
export async function newDataDir(): Promise<string> {
  const folder = await scratchFolder();
  await cp(join(inject('scratch'), 'template'), folder, { recursive: true });
  return folder;
}

/** Empty where Postgres is missing, and its suites are skipped. */
export const clusterUrl = inject('clusterUrl') ?? '';
export const describeOnPostgres = describe.skipIf(!clusterUrl);

type NewStore = () => Promise<Record<string, string>>;

/** Declares the same suite for each engine. `newStore` gives the settings of an empty store. */
export function describeEngines(name: string, suite: (newStore: NewStore) => void): void {
  describe(`${name} (embedded)`, () => suite(async () => ({ DATA_DIR: await newDataDir() })));
  describeOnPostgres(`${name} (Postgres)`, () =>
    suite(async () => ({ DATABASE_URL: await createDatabase(clusterUrl) })),
  );
}

/** Declares a suite with a running server on each engine. Its tests share it, and keep apart by user. */
export function describeServer(
  name: string,
  suite: (server: TestServer) => void,
  moreSettings?: NewStore,
): void {
  describeEngines(name, (newStore) => {
    const server = {} as TestServer;
    beforeAll(async () =>
      Object.assign(server, await startTestServer({ ...(await newStore()), ...(await moreSettings?.()) })),
    );
    afterAll(() => server.stop());
    suite(server);
  });
}
