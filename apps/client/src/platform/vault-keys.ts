import { AESEncryptionKey } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { SQLiteDatabase } from 'expo-sqlite';
import { newId } from './ids';

// Keys stay out of backups, so a copy of the database is of no use on another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Each vault's keys, kept in the system's secure store under ids that only the database knows. A key that
 * cannot be read is never replaced, as it may be readable tomorrow: new items get a new key beside it.
 */
export function createVaultKeys(database: SQLiteDatabase) {
  const loaded = new Map<string, AESEncryptionKey>();

  const idsOf = (vault: string) =>
    database.getAllAsync<{ id: string }>('select id from keys where vault = ? order by rowid desc', vault);

  async function byId(id: string): Promise<AESEncryptionKey> {
    let key = loaded.get(id);
    if (!key) {
      const encoded = await SecureStore.getItemAsync(id, OPTIONS);
      if (encoded === null) throw new Error('The key to this item is gone.');
      key = await AESEncryptionKey.import(encoded, 'hex');
      loaded.set(id, key);
    }
    return key;
  }

  return {
    byId,
    async forWriting(vault: string) {
      const [newest] = await idsOf(vault);
      const held = newest && (await byId(newest.id).catch(() => undefined));
      if (newest && held) return { id: newest.id, key: held };
      const [id, key] = [newId(), await AESEncryptionKey.generate()];
      await SecureStore.setItemAsync(id, await key.encoded('hex'), OPTIONS);
      await database.runAsync('insert into keys (id, vault) values (?, ?)', id, vault);
      return { id, key };
    },
    async destroy(vault: string) {
      for (const { id } of await idsOf(vault)) {
        loaded.delete(id);
        await SecureStore.deleteItemAsync(id, OPTIONS);
      }
      await database.runAsync('delete from keys where vault = ?', vault);
    },
  };
}
