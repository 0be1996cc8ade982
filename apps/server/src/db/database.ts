import { CamelCasePlugin, Kysely, type CompiledQuery, type Dialect, type Logger } from 'kysely';
import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

/** One Postgres, embedded or not. */
export interface Database {
  /** Runs as the owner of the tables, past every policy. Requests use `asUser` instead. */
  owner: Queries;
  /** Runs two statements as one transaction in one round trip, and returns the second one's rows. */
  batch<Row>(first: CompiledQuery, second: CompiledQuery<Row>): Promise<Row[]>;
  /** From now on, gives up on a query that is not answered in time. Migrations and backups may take any time. */
  limitQueries?(seconds?: number): void;
  close(): Promise<void>;
}

export const queriesOn = (dialect: Dialect, log?: Logger): Queries =>
  new Kysely({ dialect, log, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });

const [INT8, DATE, NUMERIC] = [20, 1082, 1700];

/** Both engines read these types alike. A date stays text, so that no time zone can move it. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
};
