import { sql, type RawBuilder } from 'kysely';
import type { Database, Queries } from './database';

/** Who a request says it is. The database decides whether that is true. */
export interface Caller {
  tokenHash: string;
  /** The account that the request is meant for, if it names one. */
  accountId: string | null;
}

/** Either one query, whose `result` column is returned, or several steps in a transaction. */
export type Work<Result> = RawBuilder<{ result: Result }> | ((queries: Queries) => Promise<Result>);

/**
 * The only way from a request to a student's data: checks the session, then works as that user under the
 * policies. One query shares a single round trip with the check.
 */
export async function asUser<Result>(
  database: Database,
  caller: Caller,
  work: Work<Result>,
): Promise<Result> {
  const { owner } = database;
  const begin = sql`select private.begin_request(${caller.tokenHash}, ${caller.accountId})`;
  if (typeof work === 'function') {
    return owner.transaction().execute(async (queries) => {
      await begin.execute(queries);
      return work(queries);
    });
  }
  const [row] = await database.batch(begin.compile(owner), work.compile(owner));
  return row?.result as Result;
}
