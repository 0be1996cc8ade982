import { ApiError, type Storage } from '@iep/sync';
import { openDB, type DBSchema, type IDBPDatabase, type StoreNames } from 'idb';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

interface Schema extends DBSchema {
  keys: { key: string; value: CryptoKey };
  items: { key: [vault: string, name: string]; value: Sealed };
}

// Browsers offer encryption and locks only to https pages and to localhost.
const INSECURE =
  'IEP Tracker encrypts the records that it keeps in your browser, which only works at a secure address. ' +
  'Open it at an address that starts with https://, or use the phone app.';

const bytesOf = (text: string) => new TextEncoder().encode(text);
const wholeVault = (vault: string) => IDBKeyRange.bound([vault], [vault, []]);
const cipher = (vault: string, name: string, iv: Sealed['iv']) => ({
  name: 'AES-GCM',
  iv,
  additionalData: bytesOf(`${vault}/${name}`),
});

let connection: Promise<IDBPDatabase<Schema>> | undefined;

/** Connects again after a browser has dropped the connection, as it does when site data is cleared. */
const connect = () =>
  (connection ??= openDB<Schema>('iep-tracker', 1, {
    upgrade(database) {
      database.createObjectStore('keys');
      database.createObjectStore('items');
    },
    terminated: () => (connection = undefined),
  }).catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));

const begin = <Name extends StoreNames<Schema>>(database: IDBPDatabase<Schema>, ...stores: Name[]) =>
  database.transaction(stores, 'readwrite', { durability: 'strict' });

// Keys are read each time, because another tab may have destroyed and remade the vault.
async function keyForWriting(vault: string): Promise<CryptoKey> {
  const database = await connect();
  const held = await database.get('keys', vault);
  if (held) return held;
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const transaction = begin(database, 'keys');
  await Promise.all([transaction.objectStore('keys').put(key, vault), transaction.done]);
  // Not awaited: some browsers ask the user, and storage works whatever the answer.
  navigator.storage.persist().catch(() => undefined);
  return key;
}

async function seal(key: CryptoKey, vault: string, name: string, text: string): Promise<Sealed> {
  const iv = crypto.getRandomValues(new Uint8Array(12));
  return { iv, data: await crypto.subtle.encrypt(cipher(vault, name, iv), key, bytesOf(text)) };
}

const storage: Storage = {
  async names(vault) {
    const database = await connect();
    return (await database.getAllKeys('items', wholeVault(vault))).map(([, name]) => name);
  },

  async read(vault, name) {
    const database = await connect();
    const [key, sealed] = await Promise.all([
      database.get('keys', vault),
      database.get('items', [vault, name]),
    ]);
    if (!sealed) return undefined;
    if (!key) throw new Error('The key to this item is gone.');
    return new TextDecoder().decode(
      await crypto.subtle.decrypt(cipher(vault, name, sealed.iv), key, sealed.data),
    );
  },

  async write(vault, items) {
    // Sealed first, since a transaction ends as soon as it waits for anything else.
    let key: Promise<CryptoKey> | undefined;
    const rows = await Promise.all(
      items.map(async ([name, text]) => ({
        name,
        sealed: text === null ? null : await seal(await (key ??= keyForWriting(vault)), vault, name, text),
      })),
    );
    const transaction = begin(await connect(), 'items');
    const store = transaction.objectStore('items');
    const requests = rows.map(({ name, sealed }) =>
      sealed ? store.put(sealed, [vault, name]) : store.delete([vault, name]),
    );
    // From here the browser finishes the write by itself, even if the page is reloaded.
    transaction.commit();
    await Promise.all([...requests, transaction.done]);
  },

  async destroy(vault) {
    const transaction = begin(await connect(), 'keys', 'items');
    await Promise.all([
      transaction.objectStore('keys').delete(vault),
      transaction.objectStore('items').delete(wholeVault(vault)),
      transaction.done,
    ]);
  },
};

export async function openStorage(): Promise<Storage> {
  if (!isSecureContext) throw new ApiError('unavailable', INSECURE);
  await connect();
  return storage;
}
