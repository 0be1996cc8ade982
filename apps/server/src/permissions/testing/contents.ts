import { sql } from 'kysely';
import type { Queries } from '../../db/database';

/** Every row of every table, as text. */
type Contents = Record<string, string[]>;

/** A refused guess is still counted against its limit, and mail goes out in the background. */
const UNWATCHED = ['private.rate_limits', 'private.report_notices'];

const differing = (before: Contents, after: Contents) =>
  Object.keys(before).filter((table) => `${before[table]}` !== `${after[table]}`);

export const changedTables = (before: Contents, after: Contents) =>
  differing(before, after).filter((table) => !UNWATCHED.includes(table));

// Foreign keys are checked at the end of a statement, so within one the order of the tables does not matter.
const RESTORE = `
  create function matrix.restore(contents jsonb, changed jsonb) returns void language plpgsql as $$
  declare
    -- Emptying a table empties those that refer to it.
    tables regclass[] := array(
      with recursive emptied (id) as (
        select jsonb_array_elements_text(changed)::regclass::oid
        union select conrelid from pg_constraint join emptied on confrelid = id)
      select id from emptied);
  begin
    execute (select string_agg(format('alter table %s disable trigger user', t), ';') from unnest(tables) t);
    execute (select 'with ' || string_agg(format('t%s as (delete from %s)', t::oid, t), ',') || 'select' from unnest(tables) t);
    execute (
      select 'with ' || string_agg(format('t%s as (insert into %s overriding system value
        select t.* from jsonb_array_elements_text($1 -> %2$L) line, cast(line as %2$s) t)', t::oid, t), ',') || 'select'
      from unnest(tables) t) using contents;
    execute (select string_agg(format('alter table %s enable trigger user', t), ';') from unnest(tables) t);
  end $$`;

/** Reads and puts back the whole database, so that each cell of the matrix starts from the same one. */
export async function databaseContents(owner: Queries) {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname !~ '^(pg_|information_schema$)' order by 1`.execute(owner);
  const everyTable = tables
    .map(({ name }) => `select '${name}' as name, array(select t::text from ${name} t order by 1) as held`)
    .join(' union all ');
  // A function keeps its plan, which takes far longer to make than to run.
  const reading = `
    create function matrix.contents() returns text language plpgsql as $$
    begin
      return (select json_object_agg(name, held) from (${everyTable}) tables);
    end $$`;
  for (const statement of ['create schema matrix', reading, RESTORE]) await sql.raw(statement).execute(owner);

  async function read(queries = owner): Promise<Contents> {
    const { rows } = await sql<{ json: string }>`select matrix.contents() as json`.execute(queries);
    return JSON.parse(rows[0].json);
  }

  async function restore(contents: Contents, present?: Contents): Promise<void> {
    const changed = differing(contents, present ?? (await read()));
    if (changed.length === 0) return;
    await sql`select matrix.restore(${JSON.stringify(contents)}::text::jsonb, ${JSON.stringify(changed)}::text::jsonb)`.execute(
      owner,
    );
  }

  return { read, restore };
}
