import { hashOf } from '../../auth/tokens';
import type { Queries } from '../../db/database';
import type { TestServer } from '../../testing/test-server';
import type { Caller } from './school';

/** The statement that gives a transaction this caller's rights, as their requests begin. */
export function becoming({ person, link }: Caller): string {
  if (link) return `select private.begin_link_request('${hashOf(link.secret)}')`;
  if (person) return `select private.begin_request('${hashOf(person.token)}', null)`;
  // A request with no session never gets this far. This is what would stand behind a fault in that check.
  return `select set_config('role', current_user || '_requests', true)`;
}

export async function rolledBack<Result>(server: TestServer, work: (queries: Queries) => Promise<Result>) {
  const queries = await server.database.owner.startTransaction().execute();
  try {
    return await work(queries);
  } finally {
    await queries.rollback().execute();
  }
}

const namesOf = (rows: Record<string, unknown>[]) => rows.map(({ name }) => String(name));

export const tablesAndViews = async (server: TestServer) =>
  namesOf(
    await server.sql`
      select nspname || '.' || relname as name from pg_class c join pg_namespace n on n.oid = relnamespace
      where nspname !~ '^(pg_|information_schema$)' and relkind in ('r', 'p', 'v', 'm', 'f')`,
  );

/** A second function of the same name gets a number, and so a row of its own. */
export const grantedFunctions = async (server: TestServer) =>
  namesOf(
    await server.sql`
      select concat(nspname, '.', proname, nullif(row_number() over (partition by nspname, proname), 1)) as name
      from pg_proc p join pg_namespace n on n.oid = pronamespace
      where nspname !~ '^(pg_|information_schema$)' and exists (
        select from unnest(array['_requests', '_links']) suffix
        where has_function_privilege((current_user || suffix)::name, p.oid, 'execute'))`,
  );
