import type { CompiledQuery, DatabaseConnection } from 'kysely';
import { PostgresJSDialect } from 'kysely-postgres-js';
import postgres from 'postgres';
import { StartupError } from '../startup-error';
import { PARSERS, queriesOn, type Database } from './database';
import { outageOf } from './errors';
import { standbyWatch } from './standby-watch';

const OLDEST_VERSION = 15;
const STATEMENT_MS = 30_000;
/** Postgres's own limit covers neither a commit's wait for the standby, nor a host that has gone silent. */
const ANSWER_SECONDS = STATEMENT_MS / 1000 + 5;
const RECONNECT_MS = 2000;

const types = Object.fromEntries(
  Object.entries(PARSERS).map(([oid, parse]) => [
    `oid${oid}`,
    { to: Number(oid), from: [Number(oid)], parse, serialize: String },
  ]),
);

type PoolOptions = Pick<postgres.Options<never>, 'onnotice' | 'query_timeout'>;

const newPool = (url: string, options: PoolOptions): postgres.Sql =>
  postgres(url, {
    types,
    connect_timeout: 10,
    queue_timeout: 15,
    // Queries fail until the next attempt to connect, and the default wait grows with each failure.
    backoff: 0.25,
    ...options,
    connection: {
      application_name: process.env.PGAPPNAME ?? 'iep-tracker',
      DateStyle: 'ISO',
      client_min_messages: 'warning',
      statement_timeout: STATEMENT_MS,
      // A server that hangs or is cut off must not keep a student's record locked.
      idle_in_transaction_session_timeout: STATEMENT_MS,
    },
  });

async function connect(url: string, options: PoolOptions) {
  let pool: postgres.Sql | undefined;
  try {
    pool = newPool(url, options);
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
  const { onNotice, confirmed } = standbyWatch();
  const options: PoolOptions = { onnotice: onNotice };
  let pool = await connect(url, options);
  let reconnectAt = 0;

  function reconnect(): void {
    void pool.end({ timeout: STATEMENT_MS / 1000 });
    pool = newPool(url, options);
  }

  /** A connection that found the database read-only stays so, even once its address leads to the primary. */
  function leaveStandby(error: unknown): void {
    if (outageOf(error) !== 'database_read_only' || performance.now() < reconnectAt) return;
    reconnectAt = performance.now() + RECONNECT_MS;
    reconnect();
  }

  // The dialect takes a pool once, and asks it only for connections.
  const current = async () => ({ reserve: () => pool.reserve(), end: () => pool.end() }) as postgres.Sql;
  async function onReserveConnection(connection: DatabaseConnection) {
    const execute = connection.executeQuery.bind(connection);
    connection.executeQuery = (query) => confirmed(() => execute(query));
  }
  const prepared = ({ sql, parameters }: CompiledQuery) =>
    pool.unsafe(sql, parameters as postgres.ParameterOrJSON<never>[], { prepare: true, simple: false });
  return {
    owner: queriesOn(new PostgresJSDialect({ postgres: current, onReserveConnection }), (event) => {
      if (event.level === 'error') leaveStandby(event.error);
    }),
    async batch<Row>(first: CompiledQuery, second: CompiledQuery<Row>) {
      try {
        const [, rows] = await confirmed(() => pool.batch([prepared(first), prepared(second)]));
        return rows as unknown as Row[];
      } catch (error) {
        leaveStandby(error);
        throw error;
      }
    },
    limitQueries(seconds = ANSWER_SECONDS) {
      options.query_timeout = seconds;
      reconnect();
    },
    close: () => pool.end({ timeout: 5 }),
  };
}
