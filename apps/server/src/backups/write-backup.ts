import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { IN_SCHEMAS, settleFormats, tablesOf } from './catalog';
import { writeBackupFile, type Part } from './file';

const ROWS_AT_ONCE = 1000;

export type Engine = 'embedded' | 'postgres';

/** Opens a cursor on each table. A held one outlives the transaction, as a copy in a temporary file. */
async function openSnapshot(transaction: Queries, isHeld: boolean) {
  await settleFormats(transaction);
  const migrations = await appliedMigrations(transaction);
  if (!migrations) throw new Error('There is nothing to back up: this database has never been used.');
  const madeAt = new Date().toISOString();
  const cursors = [];
  for (const table of await tablesOf(transaction)) {
    const cursor = sql.id(`backup_${randomUUID().replaceAll('-', '')}`);
    // A held row becomes text only as it is fetched, so that requests wait for no more than the copy.
    const [hold, row] = isHeld ? [sql`with hold`, sql`whole`] : [sql``, sql`whole::text`];
    await sql`declare ${cursor} no scroll cursor ${hold} for
      select ${row} as row from ${sql.raw(table.name)} whole`.execute(transaction);
    cursors.push({ ...table, cursor });
  }
  const sequences = await sql<{ name: string; last: string }>`
    select format('%I.%I', schemaname, sequencename) as name, last_value::text as last
    from pg_sequences where schemaname in ${IN_SCHEMAS} and last_value is not null`.execute(transaction);
  const header = {
    madeAt,
    migrations,
    sequences: sequences.rows.map(({ name, last }): [string, string] => [name, last]),
  };
  return { header, cursors };
}

type Snapshot = Awaited<ReturnType<typeof openSnapshot>>;

async function writeSnapshot(queries: Queries, { header, cursors }: Snapshot, file: string) {
  const counts: Record<string, number> = {};
  async function* parts(): AsyncIterable<Part> {
    for (const { name, columns, holdsFiles, cursor } of cursors) {
      yield { table: name, columns };
      const batch = holdsFiles ? 1 : ROWS_AT_ONCE;
      for (let fetched = batch; fetched === batch; await nextTurn()) {
        const { rows } = await sql<{ row: string }>`fetch ${sql.lit(batch)} from ${cursor}`.execute(queries);
        fetched = rows.length;
        counts[name] = (counts[name] ?? 0) + fetched;
        if (fetched > 0) yield rows.map(({ row }) => row);
      }
    }
  }
  await writeBackupFile(file, header, parts());
  return { file, accounts: counts['private.users'] ?? 0, students: counts['app.students'] ?? 0 };
}

/** Writes every table as of one moment, while requests go on. */
export async function writeBackup(owner: Queries, engine: Engine, file: string) {
  if (engine === 'postgres') {
    return owner
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (transaction) =>
        writeSnapshot(transaction, await openSnapshot(transaction, false), file),
      );
  }
  // There is one connection, so an open transaction would hold up every request.
  const snapshot = await owner.transaction().execute((transaction) => openSnapshot(transaction, true));
  try {
    return await writeSnapshot(owner, snapshot, file);
  } finally {
    for (const { cursor } of snapshot.cursors) await sql`close ${cursor}`.execute(owner);
  }
}

/** A task, since only the server that holds the embedded store can read it. */
export const backUpEmbedded = (owner: Queries, { file }: { file: string }) =>
  writeBackup(owner, 'embedded', file);
