import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openDatabase } from '../db/open';
import { findPostgres, startCluster } from './postgres-cluster';
import { createDatabase, createOwner, TEMPLATE } from './postgres-databases';

declare module 'vitest' {
  interface ProvidedContext {
    /** Holds a migrated embedded store in `template`, and everything that tests write. */
    scratch: string;
    clusterUrl: string | null;
  }
}

const HOW_TO_ENABLE =
  'Postgres was not found. Install version 15 or later, or set POSTGRES_BIN to the folder that holds initdb.';

async function startPostgres() {
  const bin = findPostgres();
  if (!bin) {
    if (!['', '0', 'false'].includes(process.env.CI ?? '')) throw new Error(HOW_TO_ENABLE);
    console.warn(`Skipping the server tests on real Postgres. ${HOW_TO_ENABLE}`);
    return null;
  }
  const cluster = await startCluster(bin);
  try {
    await createOwner(cluster.url, 'school');
    const databaseUrl = await createDatabase(cluster.url, { name: TEMPLATE, template: 'template0' });
    await (await openDatabase({ databaseUrl, dataDir: '' })).close();
    return cluster;
  } catch (error) {
    await cluster.stop();
    throw error;
  }
}

/** Migrates one store on each engine, which every test file then copies. */
export default async function setUp(project: TestProject) {
  const cluster = await startPostgres();
  const scratch = await mkdtemp(join(tmpdir(), 'iep-tests-'));
  const tearDown = async () => {
    await cluster?.stop();
    await rm(scratch, { recursive: true, force: true });
  };
  try {
    await (await openDatabase({ dataDir: join(scratch, 'template') })).close();
  } catch (error) {
    await tearDown();
    throw error;
  }
  project.provide('scratch', scratch);
  project.provide('clusterUrl', cluster?.url ?? null);
  return tearDown;
}
