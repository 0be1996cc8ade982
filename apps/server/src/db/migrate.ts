import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { StartupError } from '../startup-error';
import type { Queries } from './database';

const FOLDER = new URL('../../migrations/', import.meta.url);

/** Runs several statements as one, which is all that a prepared query may hold. */
const runScript = (queries: Queries, script: string) =>
  sql.raw(`do $run$ begin execute $script$${script}$script$; end $run$`).execute(queries);

const LEDGER = `
  create schema private;
  create table private.migrations (name text primary key, applied_at timestamptz not null default now());
  alter table private.migrations enable row level security;`;

/**
 * Roles belong to the whole cluster. Naming ours after the database's owner keeps one owner out of
 * another's data, and lets an owner's databases share them, even when two create one at once.
 */
async function ensureRole(queries: Queries, suffix: string) {
  const { rows } = await sql<{ name: string; literal: string }>`
    select quote_ident(role) as name, quote_literal(role) as literal
    from concat(left(current_user, 50), ${suffix}::text) role`.execute(queries);
  const [{ name, literal }] = rows as [(typeof rows)[0]];
  await runScript(
    queries,
    `do $$ begin
      if not exists (select from pg_roles where rolname = ${literal}) then
        create role ${name} nologin;
        grant ${name} to current_user;
      end if;
    exception when duplicate_object or unique_violation then null;
    end $$`,
  );
  return { name, literal };
}

export const knownMigrations = async () =>
  (await readdir(FOLDER)).filter((name) => name.endsWith('.sql')).sort();

/** Null for a database that has never been used. */
export async function appliedMigrations(queries: Queries): Promise<string[] | null> {
  const ledger =
    await sql`select from pg_tables where (schemaname, tablename) = ('private', 'migrations')`.execute(
      queries,
    );
  if (ledger.rows.length === 0) return null;
  const { rows } = await sql<{ name: string }>`select name from private.migrations`.execute(queries);
  return rows.map(({ name }) => name).sort();
}

/** Other starting servers wait until this transaction ends, however long that takes. */
export async function lockSchema(transaction: Queries): Promise<void> {
  await sql`set local statement_timeout = 0`.execute(transaction);
  await sql`select pg_advisory_xact_lock(hashtext('iep-tracker migrations'))`.execute(transaction);
}

/** Applies those of these files that are missing. */
export async function applyMigrations(transaction: Queries, files: string[]): Promise<void> {
  const applied = await appliedMigrations(transaction);
  if (!applied) await runScript(transaction, LEDGER);
  const missing = files.filter((file) => !applied?.includes(file));
  if (missing.length === 0) return;

  const appRole = await ensureRole(transaction, '_requests');
  const linkRole = await ensureRole(transaction, '_links');
  for (const file of missing) {
    const script = await readFile(new URL(file, FOLDER), 'utf8');
    // The same spelling as psql's variables.
    const filled = script
      .replaceAll(':"app_role"', () => appRole.name)
      .replaceAll(":'app_role'", () => appRole.literal)
      .replaceAll(':"link_role"', () => linkRole.name)
      .replaceAll(":'link_role'", () => linkRole.literal);
    await runScript(transaction, filled);
    await sql`insert into private.migrations (name) values (${file})`.execute(transaction);
  }
}

/** Applies the missing files of migrations/ in one transaction. `beforeUpgrade` runs first if there is data to change. */
export async function migrate(
  owner: Queries,
  beforeUpgrade?: (first: string) => Promise<void>,
): Promise<void> {
  const known = await knownMigrations();
  const applied = await owner.transaction().execute(async (transaction) => {
    await lockSchema(transaction);
    return appliedMigrations(transaction);
  });
  if (applied?.some((name) => !known.includes(name))) {
    throw new StartupError('This data was written by a newer IEP Tracker. Update this one to open it.');
  }
  const first = known.find((name) => !applied?.includes(name));
  if (!first) return;
  if (applied) await beforeUpgrade?.(first);
  await owner.transaction().execute(async (transaction) => {
    await lockSchema(transaction);
    await applyMigrations(transaction, known);
  });
}
