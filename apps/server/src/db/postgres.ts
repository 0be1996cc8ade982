import type { CompiledQuery } from 'kysely';
import { PostgresJSDialect } from 'kysely-postgres-js';
import postgres from 'postgres';
import { StartupError } from '../startup-error';
import { PARSERS, queriesOn, type Database } from './database';

const OLDEST_VERSION = 15;

const types = Object.fromEntries(
  Object.entries(PARSERS).map(([oid, parse]) => [
    `oid${oid}`,
    { to: Number(oid), from: [Number(oid)], parse, serialize: String },
  ]),
);

async function connect(url: string) {
  let pool: postgres.Sql | undefined;
  try {
    pool = postgres(url, {
      types,
      connect_timeout: 10,
      queue_timeout: 15,
      // Queries fail until the next attempt to connect, and the default wait grows with each failure.
      backoff: 0.25,
      onnotice: () => {},
      connection: { application_name: 'iep-tracker', DateStyle: 'ISO' },
    });
    const [server] = await pool`select current_setting('server_version_num')::integer / 10000 as version`;
    if (server?.version < OLDEST_VERSION) throw new Error(`Postgres ${OLDEST_VERSION} or later is needed`);
    return pool;
  } catch (error) {
    await pool?.end({ timeout: 0 });
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Could not use the database at DATABASE_URL: ${message || code}.`);
  }
}

export async function openPostgres(url: string): Promise<Database> {
  const pool = await connect(url);
  const prepared = ({ sql, parameters }: CompiledQuery) =>
    pool.unsafe(sql, parameters as postgres.ParameterOrJSON<never>[], { prepare: true, simple: false });
  return {
    owner: queriesOn(new PostgresJSDialect({ postgres: pool })),
    async batch<Row>(first: CompiledQuery, second: CompiledQuery<Row>) {
      const [, rows] = await pool.batch([prepared(first), prepared(second)]);
      return rows as unknown as Row[];
    },
    close: () => pool.end({ timeout: 5 }),
  };
}
