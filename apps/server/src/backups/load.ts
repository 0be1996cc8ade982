import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { applyMigrations, knownMigrations } from '../db/migrate';
import { IN_SCHEMAS, tablesOf, type Table } from './catalog';
import { cannotRestore, readBackupFile, type Header } from './file';

const MISFIT = 'does not fit the tables that its migrations make, so someone has changed those tables';

const runAll = async (transaction: Queries, statements: string[]) => {
  for (const statement of statements) await sql.raw(statement).execute(transaction);
};

/** Checking a foreign key once for a whole table is many times quicker, and lets rows come in any order. */
async function withoutForeignKeys(transaction: Queries, work: () => Promise<void>) {
  const { rows } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(c.oid)) as add
    from pg_constraint c join pg_namespace n on n.oid = connamespace
    where contype = 'f' and nspname in ${IN_SCHEMAS} order by c.oid`.execute(transaction);
  await runAll(
    transaction,
    rows.map(({ drop }) => drop),
  );
  await work();
  await runAll(
    transaction,
    rows.map(({ add }) => add),
  );
}

async function loadRows(transaction: Queries, file: string, tables: Table[]) {
  const awaited = new Map(tables.map((table) => [table.name, table]));
  let current: Table | undefined;
  await readBackupFile(file, async (part) => {
    if (!Array.isArray(part)) {
      current = awaited.get(part.table);
      awaited.delete(part.table);
      if (current?.columns.join() !== part.columns.join())
        throw cannotRestore(file, `${MISFIT} (${part.table})`);
      return;
    }
    if (!current) throw cannotRestore(file, MISFIT);
    const table = sql.raw(current.name);
    await sql`insert into ${table} overriding system value
      select * from unnest(${part}::text[]::${table}[])`.execute(transaction);
  });
  if (awaited.size > 0) throw cannotRestore(file, `${MISFIT} (${[...awaited.keys()].join(', ')})`);
}

/**
 * Builds the backup's schema by running its migrations, so roles, rights and policies never come from a file.
 * Then it loads the rows, and runs the later migrations on them.
 */
export async function loadBackup(transaction: Queries, file: string, header: Header): Promise<void> {
  await applyMigrations(transaction, header.migrations);
  const tables = await tablesOf(transaction);
  const names = tables.map(({ name }) => name);

  await runAll(
    transaction,
    names.map((name) => `alter table ${name} disable trigger user`),
  );
  await withoutForeignKeys(transaction, async () => {
    await runAll(
      transaction,
      names.map((name) => `delete from ${name}`),
    );
    await loadRows(transaction, file, tables);
    await runAll(
      transaction,
      names.map((name) => `analyze ${name}`),
    );
  });
  await runAll(
    transaction,
    names.map((name) => `alter table ${name} enable trigger user`),
  );
  for (const [name, last] of header.sequences) {
    await sql`select setval(${name}::text::regclass, ${last}::text::bigint)`.execute(transaction);
  }

  await applyMigrations(transaction, await knownMigrations());
  await sql`update private.store set epoch = default`.execute(transaction);
}
