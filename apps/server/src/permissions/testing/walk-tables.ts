import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { readMatrix, type Row } from './matrix';
import { becoming } from './plain-sql';
import type { Caller, School } from './school';

export const TABLES = readMatrix('tables.md');

const PROBE = readFileSync(new URL('probe.sql', import.meta.url), 'utf8');

/** What the caller can do to each table. */
export async function walkTables({ server, sam }: School, rows: Row[], caller: Caller) {
  await server.sql`${sql.raw(`do $run$ begin execute $script$${PROBE}$script$; end $run$`)}`;
  const cells: Record<string, unknown> = {};
  for (const { name, subject } of rows) {
    [{ cell: cells[name] }] = await server.sql`
      select matrix.probe(${becoming(caller)}, (current_user || ${caller.link ? '_links' : '_requests'})::name,
        ${subject}::text::regclass, ${sam.id}, ${sam.owner.id}) as cell`;
  }
  return cells;
}
