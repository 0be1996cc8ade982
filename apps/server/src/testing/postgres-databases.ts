import { randomBytes } from 'node:crypto';
import postgres from 'postgres';

export const TEMPLATE = 'migrated';

/** Runs a statement as the test cluster's superuser. */
export async function administer(clusterUrl: string, statement: string): Promise<void> {
  const admin = postgres(clusterUrl, { max: 1 });
  await admin.unsafe(statement).finally(() => admin.end());
}

/** A login with no more rights than the manual asks for. */
export const createOwner = (clusterUrl: string, name: string, rights = 'createrole') =>
  administer(clusterUrl, `create role "${name}" login ${rights} password '${new URL(clusterUrl).password}'`);

export async function createDatabase(
  clusterUrl: string,
  { name = `test_${randomBytes(6).toString('hex')}`, owner = 'school', template = TEMPLATE } = {},
): Promise<string> {
  await administer(clusterUrl, `create database ${name} owner "${owner}" template ${template}`);
  return Object.assign(new URL(clusterUrl), { username: owner, pathname: name }).href;
}
