import { sql } from 'kysely';
import type { Queries } from '../../db/database';

/** Every row of every table, as text. */
type Contents = Record<string, string[]>;

/** A refused guess is still counted against its limit. */
const COUNTERS = ['private.rate_limits'];

/** Reads and puts back the whole database, so that each cell of the matrix starts from the same one. */
export async function databaseContents(owner: Queries) {
  const listed = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname !~ '^(pg_|information_schema$)' order by 1`.execute(owner);
  const tables = listed.rows.map(({ name }) => name);
  const each = (write: (table: string, index: number) => string, between: string) =>
    tables.map(write).join(between);
  const run = (statement: string) => sql.raw(statement).execute(owner);

  // Functions keep their plans, which take far longer to make than to run.
  await run('create schema if not exists matrix');
  await run(`
    create or replace function matrix.contents() returns text language plpgsql as $$ begin
      return (select json_object_agg(name, held) from (
        ${each((table) => `select '${table}' as name, array(select t::text from ${table} t order by 1) as held`, ' union all ')}
      ) tables);
    end $$`);
  // Foreign keys are checked at the end of a statement, so within one the order does not matter.
  await run(`
    create or replace function matrix.restore(contents jsonb) returns void language plpgsql as $$ begin
      ${each((table) => `alter table ${table} disable trigger user;`, ' ')}
      execute $sql$ with ${each((table, index) => `t${index} as (delete from ${table})`, ', ')} select $sql$;
      execute $sql$ with ${each(
        (table, index) => `t${index} as (insert into ${table} overriding system value
          select t.* from jsonb_array_elements_text($1 -> '${table}') line, cast(line as ${table}) t)`,
        ', ',
      )} select $sql$ using contents;
      ${each((table) => `alter table ${table} enable trigger user;`, ' ')}
    end $$`);

  return {
    async read(queries = owner): Promise<Contents> {
      const { rows } = await sql<{ json: string }>`select matrix.contents() as json`.execute(queries);
      return JSON.parse(rows[0].json);
    },
    restore: (contents: Contents) =>
      sql`select matrix.restore(${JSON.stringify(contents)}::text::jsonb)`.execute(owner),
  };
}

export const changedTables = (before: Contents, after: Contents) =>
  Object.keys(before).filter(
    (table) => !COUNTERS.includes(table) && `${before[table]}` !== `${after[table]}`,
  );
