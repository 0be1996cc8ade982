import type { Lesson } from '@iep/domain';
import * as v from 'valibot';
import { coalesce } from './coalesce';
import type { Device, StoredChange } from './device';
import { createObservable } from './observable';
import { createShelf, type ShelfKind } from './store/shelf';
import type { UserStore } from './store/user-store';

/** Only what purging reads is checked. */
const LessonParts = v.object({
  attendees: v.array(v.object({})),
  taps: v.array(v.object({ place: v.object({}) })),
});

const Draft = v.variant('kind', [
  v.object({ kind: v.literal('lesson'), content: v.custom<Lesson>((lesson) => v.is(LessonParts, lesson)) }),
  v.object({ kind: v.literal('form'), content: v.optional(v.unknown()), studentId: v.optional(v.string()) }),
]);
type Draft = v.InferOutput<typeof Draft>;
const DRAFTS: ShelfKind<Draft> = { prefix: 'draft/', format: 1, schema: Draft };

/**
 * Drafts have a vault and a lock of their own, both with this name, so that a tap never waits for a refresh
 * to be stored. The lock may be taken while holding the store's, and never the other way around.
 */
const draftsOf = (userId: string) => `drafts/${userId}`;
/** An item that goes with the vault. While it is there, no tab has wiped the drafts. It holds the secret for `parting`. */
const IN_USE = 'in-use';

export const isAboutDrafts = ({ vault }: StoredChange) => vault.startsWith(draftsOf(''));

export const wipeDrafts = ({ lock, storage }: Device, userId: string) =>
  lock(draftsOf(userId), () => storage.destroy(draftsOf(userId)));

/** The same draft if it holds nothing about those students, and null if it holds nothing else. */
function without(draft: Draft, isGone: (studentId: string) => boolean): Draft | null {
  const stays = ({ studentId }: { studentId?: string }) => studentId === undefined || !isGone(studentId);
  if (draft.kind === 'form') return stays(draft) ? draft : null;
  const lesson = draft.content;
  if (lesson.attendees.every(stays)) return draft;
  const [attendees, taps] = [lesson.attendees.filter(stays), lesson.taps.filter(({ place }) => stays(place))];
  return attendees.length > 0 ? { ...draft, content: { ...lesson, attendees, taps } } : null;
}

const studentsIn = (draft: Draft) =>
  (draft.kind === 'form' ? [draft] : draft.content.attendees).flatMap(({ studentId }) => studentId ?? []);

export type Drafts = ReturnType<typeof createDrafts>;

/** Unfinished forms and running timers. A draft's content is JSON; its key is stored unencrypted. */
export function createDrafts(store: UserStore, isPurged: (studentId: string) => boolean) {
  const { storage, lock, tabs, parting, newId } = store.device;
  const vault = draftsOf(store.userId);
  const shelf = createShelf(store.device, vault, DRAFTS);
  const unwritten = new Map<string, Draft | null>();
  const changes = createObservable(null);
  let isFailing = false;
  const announce = () => changes.set(null);
  const locked = <Result>(work: () => Promise<Result>) => lock(vault, work);
  const isInUse = async () => (await storage.names(vault)).includes(IN_USE);
  const markInUse = () => storage.write(vault, [[IN_USE, newId() + newId()]]);

  async function write() {
    const written = [...unwritten];
    await shelf.commit(written);
    for (const [key, draft] of written) if (unwritten.get(key) === draft) unwritten.delete(key);
    return true;
  }

  // What fails to be written stays in `unwritten`, for the next change or refresh to try again.
  const flush = coalesce(async () => {
    if (unwritten.size === 0) return;
    await locked(async () => (await isInUse()) && write())
      .then((wasWritten) => wasWritten || store.whileSignedIn(() => locked(() => markInUse().then(write))))
      .then(
        () => noteFailing(false),
        () => noteFailing(true),
      );
  });

  function noteFailing(failed: boolean) {
    if (failed === isFailing) return;
    isFailing = failed;
    announce();
  }

  const find = (key: string) => (unwritten.has(key) ? unwritten.get(key) : shelf.items.get(key));

  function change(key: string, draft: Draft | null) {
    unwritten.set(key, draft && without(draft, isPurged));
    void flush();
    announce();
  }

  const stopListening = tabs.listen((stored) => {
    const keys = shelf.keysIn(stored);
    if (keys.length > 0) void locked(() => shelf.reread(keys)).then(announce, () => undefined);
  });

  let stopWatching: (() => void) | undefined;

  /** A tap in the last moment before a reload has no time to be written. */
  async function carryAcrossReloads() {
    const secret = parting && !stopWatching && (await storage.read(vault, IN_USE));
    if (!secret) return;
    stopWatching = parting.watch(vault, secret, () =>
      unwritten.size > 0 ? JSON.stringify([...unwritten]) : undefined,
    );
    const carried: [string, Draft | null][] = JSON.parse((await parting.take(vault, secret)) ?? '[]');
    for (const [key, draft] of carried) change(key, draft);
  }

  function forget() {
    unwritten.clear();
    shelf.items.clear();
    announce();
  }

  return {
    forScreens: {
      get: <Content>(key: string) => find(key)?.content as Content | undefined,
      set: (key: string, content: unknown, studentId?: string) =>
        change(key, { kind: 'form', content, studentId }),
      /** A student who is purged leaves the lesson, which goes with the last of them. */
      setLesson: (key: string, content: Lesson) => change(key, { kind: 'lesson', content }),
      remove(key: string) {
        if (find(key)) change(key, null);
      },
      keys: () => [...new Set([...shelf.items.keys(), ...unwritten.keys()])].filter(find),
      /** Whether the last change is only in memory, as on a full disk. */
      isFailing: () => isFailing,
      subscribe: changes.subscribe,
    },
    flush,

    studentIds: () =>
      [...shelf.items.values(), ...unwritten.values()].flatMap((draft) => (draft ? studentsIn(draft) : [])),

    /** The caller holds the store's lock, and has seen that the user is signed in. */
    load: () =>
      locked(async () => {
        if (!(await isInUse())) await markInUse().catch(() => undefined);
        await shelf.reread(await shelf.allKeys());
        await carryAcrossReloads().catch(() => undefined);
      }),
    purge: (studentId: string) =>
      locked(async () => {
        await shelf.reread(await shelf.allKeys());
        const removals: [string, null][] = [];
        for (const key of new Set([...shelf.items.keys(), ...unwritten.keys()])) {
          const draft = find(key);
          const rest = draft && without(draft, (id) => id === studentId);
          if (rest !== draft) unwritten.set(key, rest ?? null);
          if (rest === null) removals.push([key, null]);
        }
        announce();
        // Removals go first, since they work on a full disk too.
        await shelf.commit(removals);
        await write().catch(() => undefined);
      }),
    forget,
    close() {
      stopListening();
      stopWatching?.();
      forget();
    },
  };
}
