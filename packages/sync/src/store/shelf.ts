import * as v from 'valibot';
import type { Device, StoredChange } from '../device';

/** Held for every read or write that memory must agree with. Never held during a request. */
export const STORE_LOCK = 'store';

export const DEVICE_VAULT = 'device';
export const cacheVault = (userId: string) => `cache/${userId}`;
export const queueVault = (userId: string) => `queue/${userId}`;

export interface ShelfKind<Value> {
  /** The start of its items' names. */
  prefix: string;
  /** Raised when the stored shape changes. Items in another format count as unreadable. */
  format: number;
  schema: v.GenericSchema<unknown, Value>;
  /** The stored shape, where it differs from the value. `schema` turns it back. */
  pack?(value: Value): unknown;
}

const Envelope = v.object({ format: v.number(), stamp: v.string(), value: v.unknown() });
const READS_AT_ONCE = 16;

/** One kind of item in a vault, mirrored in memory. Callers hold `STORE_LOCK`. */
export function createShelf<Value>({ storage, tabs, newId }: Device, vault: string, kind: ShelfKind<Value>) {
  const { prefix, format, schema, pack } = kind;
  const items = new Map<string, Value>();
  const unreadable = new Set<string>();
  // Each write has its own stamp, so that rereading an unchanged item keeps its identity.
  const stamps = new Map<string, string>();

  const keysAmong = (names: string[]) =>
    names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));

  function forget(key: string) {
    items.delete(key);
    stamps.delete(key);
    unreadable.delete(key);
  }

  /** Reads an item, and returns the step that puts it in memory, or null if memory is current. */
  async function read(key: string): Promise<(() => void) | null> {
    try {
      const text = await storage.read(vault, prefix + key);
      if (text === undefined) return stamps.has(key) || unreadable.has(key) ? () => forget(key) : null;
      const stored = v.parse(Envelope, JSON.parse(text));
      if (stored.stamp === stamps.get(key) && !unreadable.has(key)) return null;
      if (stored.format !== format) return () => unreadable.add(key);
      const value = v.parse(schema, stored.value);
      return () => {
        items.set(key, value);
        stamps.set(key, stored.stamp);
        unreadable.delete(key);
      };
    } catch {
      return () => unreadable.add(key);
    }
  }

  /** `prepare` runs before memory takes in each item that another tab changed. */
  async function reread(keys: string[], prepare?: (key: string) => Promise<void>) {
    for (let start = 0; start < keys.length; start += READS_AT_ONCE) {
      const batch = keys.slice(start, start + READS_AT_ONCE);
      const results = await Promise.all(batch.map(async (key) => ({ key, takeIn: await read(key) })));
      for (const { key, takeIn } of results) {
        if (takeIn) await prepare?.(key);
        takeIn?.();
      }
    }
  }

  /** Writes to disk, and only then to memory. Null removes an item. */
  async function commit(changes: [key: string, value: Value | null][]) {
    if (changes.length === 0) return;
    const stamp = newId();
    const textOf = (value: Value) => JSON.stringify({ format, stamp, value: pack ? pack(value) : value });
    await storage.write(
      vault,
      changes.map(([key, value]) => [prefix + key, value === null ? null : textOf(value)]),
    );
    for (const [key, value] of changes) {
      forget(key);
      if (value === null) continue;
      items.set(key, value);
      stamps.set(key, stamp);
    }
    tabs.tell({ vault, names: changes.map(([key]) => prefix + key) });
  }

  return {
    items,
    unreadable: unreadable as ReadonlySet<string>,
    reread,
    /** The keys on disk, and those in memory that may have left it. */
    allKeys: async () => [...new Set([...keysAmong(await storage.names(vault)), ...stamps.keys()])],
    keysIn: (change: StoredChange) => (change.vault === vault ? keysAmong(change.names) : []),
    commit,
    /** For what the server can say again: with a full disk it is held in memory. Says whether it was stored. */
    keep: (key: string, value: Value) =>
      commit([[key, value]]).then(
        () => true,
        () => {
          items.set(key, value);
          return false;
        },
      ),
  };
}
