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

/** One query shares a single round trip with `begin`. */
async function after<Result>(database: Database, begin: RawBuilder<unknown>, work: Work<Result>) {
  const { owner } = database;
  if (typeof work === 'function') {
    return owner.transaction().execute(async (queries) => {
      await begin.execute(queries);
      return work(queries);
    });
  }
  const [row] = await database.batch(begin.compile(owner), work.compile(owner));
  return row?.result as Result;
}

/** What a server that requires authenticators does about staff who have none: refuse, or note it in their account. */
type WithoutAuthenticator = 'refuse' | 'note' | null;

/** The only way from a user's request to a student's data: checks the session, then works under the policies. */
export const asUser = <Result>(
  database: Database,
  { tokenHash, accountId }: Caller,
  work: Work<Result>,
  withoutAuthenticator: WithoutAuthenticator = null,
): Promise<Result> =>
  after(
    database,
    sql`select private.begin_request(${tokenHash}, ${accountId}, ${withoutAuthenticator})`,
    work,
  );

/** Works as a recording link, a role that can reach no table and call only the link's own functions. */
export const asLink = <Result>(database: Database, secretHash: string, work: Work<Result>): Promise<Result> =>
  after(database, sql`select private.begin_link_request(${secretHash})`, work);
