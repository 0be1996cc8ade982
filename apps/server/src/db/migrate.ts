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

/** Applies the missing files of migrations/ in one transaction. Other starting servers wait, then find none. */
export async function migrate(owner: Queries): Promise<void> {
  const known = (await readdir(FOLDER)).filter((name) => name.endsWith('.sql')).sort();
  await owner.transaction().execute(async (queries) => {
    await sql`select pg_advisory_xact_lock(hashtext('iep-tracker migrations'))`.execute(queries);
    const ledger =
      await sql`select from pg_tables where (schemaname, tablename) = ('private', 'migrations')`.execute(
        queries,
      );
    if (ledger.rows.length === 0) await runScript(queries, LEDGER);

    const { rows } = await sql<{ name: string }>`select name from private.migrations`.execute(queries);
    if (rows.some(({ name }) => !known.includes(name))) {
      throw new StartupError('This data was written by a newer IEP Tracker. Update this one to open it.');
    }
    const missing = known.filter((file) => !rows.some(({ name }) => name === file));
    if (missing.length === 0) return;

    const [appRole, linkRole] = [await ensureRole(queries, '_requests'), await ensureRole(queries, '_links')];
    for (const file of missing) {
      const script = await readFile(new URL(file, FOLDER), 'utf8');
      // The same spelling as psql's variables.
      const filled = script
        .replaceAll(':"app_role"', () => appRole.name)
        .replaceAll(":'app_role'", () => appRole.literal)
        .replaceAll(':"link_role"', () => linkRole.name)
        .replaceAll(":'link_role'", () => linkRole.literal);
      await runScript(queries, filled);
      await sql`insert into private.migrations (name) values (${file})`.execute(queries);
    }
  });
}
