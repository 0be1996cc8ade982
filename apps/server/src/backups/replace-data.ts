import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { appliedMigrations, applyMigrations, knownMigrations, lockSchema } from '../db/migrate';
import { holdsData, SCHEMAS, settleFormats, tablesOf } from './catalog';
import type { Header } from './file';
import { isSameStore, reapplyLaterChanges, type LaterChanges } from './later/reapply';
import { loadBackup } from './load';

export interface Backup {
  file: string;
  header: Header;
  /** True for a stopped store that is being moved, after which nothing has happened. */
  isLatest: boolean;
}

/** What became of the deletions and revocations that followed the backup. */
export type Later = LaterChanges | { unknownBecause: string } | null;

/** An embedded store has its lock instead, and finds nobody here. */
export async function requireNoServer(queries: Queries): Promise<void> {
  await sql`select pg_stat_clear_snapshot()`.execute(queries);
  const { rows } = await sql`select from pg_stat_activity
    where datname = current_database() and application_name = 'iep-tracker' and pid <> pg_backend_pid()`.execute(
    queries,
  );
  if (rows.length > 0) {
    throw new Error(
      'A server is using the database at DATABASE_URL. Stop every server first. Nothing was changed.',
    );
  }
}

/** Undoes the work if it fails, and returns its error. The transaction goes on. */
async function attempt<Result>(transaction: Queries, work: () => Promise<Result>): Promise<Result | Error> {
  await sql`savepoint attempt`.execute(transaction);
  return work().catch(async (error: Error) => {
    await sql`rollback to savepoint attempt`.execute(transaction);
    return error;
  });
}

async function moveAside(transaction: Queries): Promise<void> {
  const names = (await tablesOf(transaction)).map(({ name }) => name);
  await sql`lock table ${sql.raw(names.join(', '))}`.execute(transaction);
  await requireNoServer(transaction);
  // A migration that fails may be the reason for this restore. The old tables may then still serve as they are.
  await attempt(transaction, async () => applyMigrations(transaction, await knownMigrations()));
  for (const schema of SCHEMAS) {
    await sql`alter schema ${sql.id(schema)} rename to ${sql.id(`replaced_${schema}`)}`.execute(transaction);
  }
}

async function catchUp(transaction: Queries, hadData: boolean, isLatest: boolean): Promise<Later> {
  const unknown = (unknownBecause: string) => (isLatest ? null : { unknownBecause });
  if (!hadData) return unknown('there is no newer data here to learn them from');
  const later = await attempt(transaction, async () =>
    (await isSameStore(transaction))
      ? reapplyLaterChanges(transaction)
      : unknown('the data that was here belongs to another store'),
  );
  return later instanceof Error
    ? { unknownBecause: `the data that was here could not be read (${later.message})` }
    : later;
}

/** Puts the backup in place of whatever the database holds, in one transaction. */
export const replaceData = (owner: Queries, { file, header, isLatest }: Backup) =>
  owner.transaction().execute(async (transaction) => {
    await settleFormats(transaction);
    await lockSchema(transaction);
    const hadData = await holdsData(transaction);
    if (await appliedMigrations(transaction)) await moveAside(transaction);
    await loadBackup(transaction, file, header);

    const later = await catchUp(transaction, hadData, isLatest);
    if (later && 'unknownBecause' in later) {
      // A revoked one stays, since it tells its device to remove what it holds.
      await sql`delete from private.sessions where state <> 'revoked'`.execute(transaction);
      await sql`delete from private.challenges`.execute(transaction);
    }
    await sql`delete from private.codes`.execute(transaction);
    for (const schema of SCHEMAS)
      await sql`drop schema if exists ${sql.id(`replaced_${schema}`)} cascade`.execute(transaction);

    const { rows } = await sql<{ students: number; entries: number }>`
      select (select count(*) from app.students) as students,
        (select count(*) from app.entries where deleted_at is null) as entries`.execute(transaction);
    const [held] = rows as [(typeof rows)[0]];
    return { ...held, madeAt: header.madeAt, later };
  });
