/** What a device keeps about one user's lock. */
import * as v from 'valibot';
import type { Device, StoredChange } from '../device';
import { createShelf, type ShelfKind } from '../store/shelf';
import { DEFAULT_IDLE_MINUTES, IDLE_CHOICES, LOCKED, unlocked, Watch } from './rules';

/** Outlasts a sign-out, and goes with the account. */
const Setup = v.object({
  idleMinutes: v.picklist(IDLE_CHOICES),
  pin: v.nullable(v.object({ salt: v.string(), hash: v.string() })),
  wrongTries: v.number(),
  /** Whether the phone has had a passcode ever since the sign-in. Whoever finds one with none could set their own. */
  hasPasscode: v.boolean(),
  isOfferDismissed: v.boolean(),
});
export type Setup = v.InferOutput<typeof Setup>;

const FIRST_SETUP: Setup = {
  idleMinutes: DEFAULT_IDLE_MINUTES,
  pin: null,
  wrongTries: 0,
  hasPasscode: false,
  isOfferDismissed: false,
};

const SETUPS: ShelfKind<Setup> = { prefix: 'setup/', format: 1, schema: Setup };
const WATCHES: ShelfKind<Watch> = { prefix: 'watch/', format: 1, schema: Watch };
const KEY = 'current';

/** The name of a vault and of its lock, which may be taken while holding the store's, and never the other way around. */
const vaultOf = (userId: string) => `lock/${userId}`;

export const isAboutScreenLock = ({ vault }: StoredChange) => vault.startsWith(vaultOf(''));

export type LockStore = ReturnType<typeof createLockStore>;

export function createLockStore(device: Device, userId: string) {
  const vault = vaultOf(userId);
  const setups = createShelf(device, vault, SETUPS);
  const watches = createShelf(device, vault, WATCHES);
  const setup = () => setups.items.get(KEY) ?? FIRST_SETUP;
  const removeWatch = () => watches.commit([[KEY, null]]);
  return {
    setup,
    watch: () => watches.items.get(KEY) ?? LOCKED,
    /** Runs `work` on what the disk holds now, with no other tab in between. Every write belongs in here. */
    afresh: <Result>(work: () => Promise<Result>) =>
      device.lock(vault, async () => {
        await Promise.all([setups.reread([KEY]), watches.reread([KEY])]);
        return work();
      }),
    changeSetup: (change: Partial<Setup>) => setups.commit([[KEY, { ...setup(), ...change }]]),
    /** A full disk can't store a lock, but still lets the watch go, which a reload takes for one. */
    async keepWatch(watch: Watch) {
      if ((await watches.keep(KEY, watch)) || watch.stage === 'awake') return;
      await removeWatch();
      watches.items.set(KEY, watch);
    },
    removeWatch,
    isAbout: (change: StoredChange) => change.vault === vault,
  };
}

/** Call it only when the server has just checked who this is. It also gives the PIN its tries back. */
export async function unlockBySignIn(device: Device, userId: string) {
  const store = createLockStore(device, userId);
  const hasPasscode = (await device.passcode?.isSet()) ?? false;
  await store.afresh(async () => {
    await store.changeSetup({ wrongTries: 0, hasPasscode });
    await store.keepWatch(unlocked(device.newId(), device.clock.now(), true));
  });
}

export function wipeWatch(device: Device, userId: string) {
  const store = createLockStore(device, userId);
  return store.afresh(store.removeWatch);
}

export const forgetScreenLock = ({ lock, storage }: Device, userId: string) =>
  lock(vaultOf(userId), () => storage.destroy(vaultOf(userId)));
