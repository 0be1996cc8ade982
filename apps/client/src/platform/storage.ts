import type { Storage } from '@iep/sync';
import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { lock } from './tabs';
import { createVaultKeys } from './vault-keys';

const SET_UP = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma fullfsync = on;
  pragma secure_delete = on;
  create table if not exists keys (id text primary key, vault text not null);
  create table if not exists items (
    vault text not null,
    name text not null,
    key_id text not null,
    sealed blob not null,
    primary key (vault, name)
  );`;

const bytesOf = (text: string) => new TextEncoder().encode(text);

/** Each server has a database of its own, so nothing that is stored for one can be read for another. */
async function openDatabaseOf(server: string) {
  const database = await openDatabaseAsync(`${server.replace(/[:/]+/g, '_')}.db`);
  await lock('database', () => database.execAsync(SET_UP));
  return database;
}

/** Whether anyone, or any recording link, has entries here that the server has yet to take. */
export async function holdsUnsentEntries(server: string): Promise<boolean> {
  const database = await openDatabaseOf(server);
  return (await database.getFirstAsync("select 1 from items where vault like 'queue/%' limit 1")) !== null;
}

export async function openStorage(server: string): Promise<Storage> {
  const database = await openDatabaseOf(server);
  const keys = createVaultKeys(database);
  /** Vaults share one connection, where a statement joins whatever transaction is open. */
  const inTurn = (work: () => Promise<unknown>) => lock('database', async () => void (await work()));

  async function seal(vault: string, name: string, text: string) {
    const { id, key } = await keys.forWriting(vault);
    const sealed = await aesEncryptAsync(bytesOf(text), key, { additionalData: bytesOf(`${vault}/${name}`) });
    return [id, await sealed.combined()];
  }

  return {
    async names(vault) {
      const rows = await database.getAllAsync<{ name: string }>(
        'select name from items where vault = ?',
        vault,
      );
      return rows.map(({ name }) => name);
    },

    async read(vault, name) {
      const row = await database.getFirstAsync<{ key_id: string; sealed: Uint8Array }>(
        'select key_id, sealed from items where vault = ? and name = ?',
        [vault, name],
      );
      if (!row) return undefined;
      const bytes = await aesDecryptAsync(
        AESSealedData.fromCombined(row.sealed),
        await keys.byId(row.key_id),
        {
          additionalData: bytesOf(`${vault}/${name}`),
        },
      );
      return new TextDecoder().decode(bytes);
    },

    write: (vault, items) =>
      inTurn(async () => {
        // Sealed outside the transaction, so that a rollback cannot undo the making of a key.
        const rows: { name: string; sealed: (string | Uint8Array)[] | null }[] = [];
        for (const [name, text] of items)
          rows.push({ name, sealed: text === null ? null : await seal(vault, name, text) });
        await database.withTransactionAsync(async () => {
          for (const { name, sealed } of rows) {
            if (sealed)
              await database.runAsync('replace into items values (?, ?, ?, ?)', [vault, name, ...sealed]);
            else await database.runAsync('delete from items where vault = ? and name = ?', [vault, name]);
          }
        });
      }),

    destroy: (vault) =>
      inTurn(() =>
        keys.destroy(vault).finally(() => database.runAsync('delete from items where vault = ?', vault)),
      ),
  };
}
