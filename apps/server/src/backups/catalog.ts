/** Backups take their list of tables from Postgres, so a new table needs no code here. */
import { sql } from 'kysely';
import type { Queries } from '../db/database';

export interface Table {
  /** With its schema, quoted where it must be. */
  name: string;
  columns: string[];
  /** Whether one row can be megabytes long. */
  holdsFiles: boolean;
}

export const SCHEMAS = ['app', 'private'];
export const IN_SCHEMAS = sql`(${sql.join(SCHEMAS.map((schema) => sql.lit(schema)))})`;

/** In the order they were made. The ledger of migrations is not among them, since migrating fills it. */
export async function tablesOf(queries: Queries): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select format('%I.%I', nspname, relname) as name, array_agg(quote_ident(attname) order by attnum) as columns,
      bool_or(atttypid = 'bytea'::regtype) as holds_files
    from pg_class c join pg_namespace n on n.oid = relnamespace join pg_attribute on attrelid = c.oid
    where nspname in ${IN_SCHEMAS} and relkind = 'r' and attnum > 0 and not attisdropped
      and (nspname, relname) <> ('private', 'migrations')
    group by c.oid, nspname, relname order by c.oid`.execute(queries);
  return rows;
}

/** What a server writes before anyone has an account. */
const NOT_DATA = ['private.store', 'private.codes', 'private.rate_limits'];

export async function holdsData(queries: Queries): Promise<boolean> {
  for (const { name } of await tablesOf(queries)) {
    if (NOT_DATA.includes(name)) continue;
    if ((await sql`select from ${sql.raw(name)} limit 1`.execute(queries)).rows.length > 0) return true;
  }
  return false;
}

/** Makes a transaction write and read rows as text in one way, and fail if a policy would hide any. */
export const settleFormats = (transaction: Queries) =>
  sql`select set_config(name, value, true) from (values
    ('datestyle', 'ISO'), ('intervalstyle', 'postgres'), ('timezone', 'UTC'), ('extra_float_digits', '3'),
    ('bytea_output', 'hex'), ('row_security', 'off'), ('statement_timeout', '0'),
    ('idle_in_transaction_session_timeout', '0')) wanted (name, value)`.execute(transaction);
