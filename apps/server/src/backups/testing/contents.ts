import { sql } from 'kysely';
import type { Queries } from '../../db/database';
import { openDatabase } from '../../db/open';
import { readStoreSettings } from '../../settings';

/** Every row of every table as sorted text, read without the code that makes backups. */
export const everyRow = (owner: Queries) =>
  owner.transaction().execute(async (queries) => {
    await sql`set local timezone = 'UTC'`.execute(queries);
    const tables = await sql<{ name: string }>`
      select schemaname || '.' || tablename as name from pg_tables where schemaname in ('app', 'private')`.execute(
      queries,
    );
    const rows: Record<string, string[]> = {};
    for (const { name } of tables.rows) {
      const held = await sql<{ row: string }>`
        select (to_jsonb(held) - 'epoch' - 'applied_at')::text as row from ${sql.raw(name)} held`.execute(
        queries,
      );
      rows[name] = held.rows.map(({ row }) => row).sort();
    }
    return rows;
  });

/** The schema as sorted lines: tables, rights, constraints, triggers, policies and functions. */
export async function schemaOf(owner: Queries): Promise<string[]> {
  const { rows } = await sql<{ line: string }>`
    with spaces as (select oid, nspname, nspacl from pg_namespace where nspname !~ '^(pg_|information_schema$|public$)'),
    relations as (select oid as id, * from pg_class where relnamespace in (select oid from spaces)),
    lines (line) as (
      select concat_ws(' ', 'schema', nspname, nspacl) from spaces
      union all select concat_ws(' ', 'relation', id::regclass, relkind, relrowsecurity, relacl, reloptions,
        pg_get_viewdef(id), pg_get_indexdef(id)) from relations
      union all select concat_ws(' ', 'column', attrelid::regclass, attnum, attname, format_type(atttypid, atttypmod),
        attnotnull, attidentity, attacl, pg_get_expr(adbin, adrelid))
        from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
        where attnum > 0 and attrelid in (select id from relations)
      union all select concat_ws(' ', 'constraint', conrelid::regclass, conname, pg_get_constraintdef(oid))
        from pg_constraint where connamespace in (select oid from spaces)
      union all select concat_ws(' ', 'trigger', tgenabled, pg_get_triggerdef(oid)) from pg_trigger where not tgisinternal
      union all select concat_ws(' ', 'policy', schemaname, tablename, policyname, permissive, roles, cmd, qual, with_check)
        from pg_policies
      union all select concat_ws(' ', 'function', proacl, pg_get_functiondef(oid))
        from pg_proc where pronamespace in (select oid from spaces))
    select line from lines`.execute(owner);
  return rows.map(({ line }) => line).sort();
}

/** Looks into a store that no server holds. */
export async function inspect<Found>(env: Record<string, string>, look: (owner: Queries) => Promise<Found>) {
  const database = await openDatabase(readStoreSettings(env));
  return look(database.owner).finally(database.close);
}
