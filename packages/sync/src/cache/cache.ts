import type { PlannerReply } from '@iep/domain';
import * as v from 'valibot';
import type { StoredChange } from '../device';
import { cacheVault, createShelf, STORE_LOCK, type ShelfKind } from '../store/shelf';
import type { UserStore } from '../store/user-store';
import { COPIES, type Copy } from './copy';
import { PLANNERS } from './planner';

const LOCK_AFTER = 30 * 24 * 60 * 60 * 1000;

const Contact = v.object({
  /** When the server last said who is on the caseload. */
  listedAt: v.number(),
  /** When the device last had all of it. */
  syncedAt: v.nullable(v.number()),
});
type Contact = v.InferOutput<typeof Contact>;
const CONTACTS: ShelfKind<Contact> = { prefix: 'contact/', format: 1, schema: Contact };
const LAST = 'last';

export type Cache = ReturnType<typeof createCache>;

export function createCache(store: UserStore) {
  const { device, userId } = store;
  const records = createShelf(device, cacheVault(userId), COPIES);
  const contacts = createShelf(device, cacheVault(userId), CONTACTS);
  const planners = createShelf(device, cacheVault(userId), PLANNERS);
  let isPlannerSaved = true;
  const unsaved = new Set<string>();
  const missing = new Set<string>();
  const contact = () => contacts.items.get(LAST);

  async function reread(studentIds: string[]) {
    const held = studentIds.filter((id) => records.items.has(id));
    await records.reread(studentIds);
    for (const id of held) if (!records.items.has(id)) missing.add(id);
    for (const id of studentIds) if (records.items.has(id)) missing.delete(id);
  }

  return {
    copies: records.items as ReadonlyMap<string, Copy>,
    /** Students that the server says are not this user's. */
    missing: missing as ReadonlySet<string>,
    studentIds: () => [...new Set([...records.items.keys(), ...records.unreadable])],
    hasEntry: (entryId: string) =>
      [...records.items.values()].some(({ record }) => record.entries.some(({ id }) => id === entryId)),
    isStoredAt: (id: string, cursor: string) => records.items.get(id)?.cursor === cursor && !unsaved.has(id),
    planner: () => planners.items.get(LAST)?.planner,
    isPlannerAt: (cursor: string) => planners.items.get(LAST)?.cursor === cursor && isPlannerSaved,
    syncedAt: () => contact()?.syncedAt ?? null,
    hasWholeCaseload: () =>
      Boolean(contact()?.syncedAt) && [...records.unreadable].every((id) => records.items.has(id)),
    isLocked() {
      const last = contact();
      // Either way, so that turning the clock far back does not keep records open.
      return last ? Math.abs(device.clock.now() - last.listedAt) >= LOCK_AFTER : records.items.size > 0;
    },

    reread,
    async load() {
      await Promise.all([contacts.reread([LAST]), planners.reread([LAST])]);
      await reread(await records.allKeys());
    },
    async takeIn(stored: StoredChange) {
      await reread(records.keysIn(stored));
      await contacts.reread(contacts.keysIn(stored));
      await planners.reread(planners.keysIn(stored));
    },

    /** A sign-out or a change of user that was cut short wipes the disk and leaves the sign-in. */
    noticeWipe: () =>
      device.lock(STORE_LOCK, async () => {
        const stored = { vault: cacheVault(userId), names: await device.storage.names(cacheVault(userId)) };
        const storedIds = new Set(records.keysIn(stored));
        for (const id of records.items.keys()) if (!storedIds.has(id)) unsaved.add(id);
        if (planners.keysIn(stored).length === 0) isPlannerSaved = false;
      }),

    /** Says whether the copy is on disk. */
    save: (id: string, copy: Copy) =>
      store.whileSignedIn(async () => {
        // A link may open a student before the first list has arrived.
        if (!contact()) await contacts.keep(LAST, { listedAt: device.clock.now(), syncedAt: null });
        missing.delete(id);
        if (await records.keep(id, copy)) unsaved.delete(id);
        else unsaved.add(id);
        return !unsaved.has(id);
      }),

    savePlanner: (reply: PlannerReply) =>
      store.whileSignedIn(async () => {
        isPlannerSaved = await planners.keep(LAST, reply);
      }),

    /** `first` removes what else is held about the student, while the record still marks it as due. */
    purge: (id: string, first: () => Promise<void>) =>
      store.whileSignedIn(async () => {
        missing.add(id);
        const isHeld = records.items.delete(id) || records.unreadable.has(id);
        await first();
        if (isHeld) await records.commit([[id, null]]);
      }),

    noteContact: (listedAt: number, isWhole: boolean) =>
      store.whileSignedIn(() =>
        contacts.keep(LAST, { listedAt, syncedAt: isWhole ? listedAt : (contact()?.syncedAt ?? null) }),
      ),
  };
}
