import * as v from 'valibot';
import { coalesce } from './coalesce';
import type { Device, StoredChange } from './device';
import { createShelf, queueVault, type ShelfKind } from './store/shelf';
import type { UserStore } from './store/user-store';

const Draft = v.object({ content: v.optional(v.unknown()), studentId: v.optional(v.string()) });
type Draft = v.InferOutput<typeof Draft>;
const DRAFTS: ShelfKind<Draft> = { prefix: 'draft/', format: 1, schema: Draft };

/** The caller holds the store's lock. */
export async function wipeDrafts(device: Device, userId: string) {
  const shelf = createShelf(device, queueVault(userId), DRAFTS);
  await shelf.commit((await shelf.allKeys()).map((key) => [key, null]));
}

export type Drafts = ReturnType<typeof createDrafts>;

/** Unfinished forms and running timers. A draft's content is JSON; its key is stored unencrypted. */
export function createDrafts(store: UserStore, isPurged: (studentId: string) => boolean) {
  const shelf = createShelf(store.device, queueVault(store.userId), DRAFTS);
  const unwritten = new Map<string, Draft | null>();

  // What fails to be written stays in `unwritten`, for the next change or refresh to try again.
  const flush = coalesce(async () => {
    if (unwritten.size === 0) return;
    await store
      .whileSignedIn(async () => {
        const changes = [...unwritten];
        await shelf.commit(changes);
        for (const [key, draft] of changes) if (unwritten.get(key) === draft) unwritten.delete(key);
      })
      .catch(() => undefined);
  });

  const find = (key: string) => (unwritten.has(key) ? unwritten.get(key) : shelf.items.get(key));

  function change(key: string, draft: Draft | null) {
    unwritten.set(key, draft);
    store.publish();
    void flush();
  }

  return {
    get: <Content>(key: string) => find(key)?.content as Content | undefined,
    set(key: string, content: unknown, studentId?: string) {
      if (studentId === undefined || !isPurged(studentId)) change(key, { content, studentId });
    },
    remove(key: string) {
      if (find(key)) change(key, null);
    },
    flush,

    load: async () => shelf.reread(await shelf.allKeys()),
    takeIn: (stored: StoredChange) => shelf.reread(shelf.keysIn(stored)),
    /** The caller holds the store's lock. */
    async purge(studentId: string) {
      await shelf.reread(await shelf.allKeys());
      const keys = [...shelf.items.keys(), ...unwritten.keys()].filter(
        (key) => find(key)?.studentId === studentId,
      );
      for (const key of keys) unwritten.delete(key);
      await shelf.commit(keys.map((key) => [key, null]));
    },
    forget() {
      unwritten.clear();
      shelf.items.clear();
    },
  };
}
