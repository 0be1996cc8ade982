import { sql } from 'kysely';

const CURSOR = /^([\w-]{1,64})\.(\d{1,15})$/;

/** A record's cursor as two arguments, its scope and its revision. Both are null if it is unreadable. */
export function cursorArguments(cursor = '') {
  const [, scope = null, revision = null] = CURSOR.exec(cursor) ?? [];
  return sql`${scope}, ${revision}::text::bigint`;
}
