/** Who is signed in on this device, and what is left to do for those who signed out. */
import { AccountSchema } from '@iep/domain';
import * as v from 'valibot';
import type { Device, StoredChange } from '../device';
import { wipeDrafts } from '../drafts';
import { wipeWatch } from '../screen-lock/stored';
import { cacheVault, createShelf, DEVICE_VAULT, type ShelfKind } from '../store/shelf';

const SignIn = v.object({
  /** The same from sign-in to sign-out, also when an expired sign-in is renewed. */
  stayId: v.string(),
  /** New with each sign-in. */
  id: v.string(),
  account: AccountSchema,
  /** When the server last confirmed the account, to within an hour. */
  checkedAt: v.number(),
  /** Null on the website, where a cookie stands for it. */
  token: v.nullable(v.string()),
});
export type SignIn = v.InferOutput<typeof SignIn>;

const StoredSession = v.object({
  current: v.nullable(SignIn),
  /** The tokens of sign-ins that the server has yet to end; null for the cookie's. */
  toEnd: v.array(v.nullable(v.string())),
});
type StoredSession = v.InferOutput<typeof StoredSession>;

const SESSIONS: ShelfKind<StoredSession> = { prefix: 'session/', format: 1, schema: StoredSession };
const KEY = 'current';
const NOBODY: StoredSession = { current: null, toEnd: [] };

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Callers hold the store's lock. */
export function createSessionStore(device: Device) {
  const shelf = createShelf(device, DEVICE_VAULT, SESSIONS);
  return {
    /** As last read or written. Needs no lock. */
    held: () => shelf.items.get(KEY)?.current,
    /** A session that was never readable is no session. */
    async read(): Promise<StoredSession> {
      await shelf.reread([KEY]);
      return shelf.items.get(KEY) ?? NOBODY;
    },
    write: (session: StoredSession) => shelf.commit([[KEY, session]]),
    keep: (session: StoredSession) => shelf.keep(KEY, session),
    /** Works with a full disk too, which still lets the item go. What is left to end is then only in memory. */
    signOut: (toEnd: StoredSession['toEnd']) =>
      shelf.commit([[KEY, { current: null, toEnd }]]).catch(async () => {
        await shelf.commit([[KEY, null]]);
        shelf.items.set(KEY, { current: null, toEnd });
      }),
    isAbout: (change: StoredChange) => shelf.keysIn(change).length > 0,
  };
}

/** Removes all that a user leaves behind but their unsent entries. Each step runs even if another fails. */
export async function wipe(device: Device, userId: string) {
  try {
    await device.storage.destroy(cacheVault(userId));
  } finally {
    await wipeDrafts(device, userId)
      .finally(() => wipeWatch(device, userId))
      .finally(() => device.clearSharedFiles());
  }
}
