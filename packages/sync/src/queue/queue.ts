import { EntryInput, problemOf, type StudentRecord } from '@iep/domain';
import * as v from 'valibot';
import { ApiError } from '../api/error';
import type { StoredChange } from '../device';
import { createShelf, queueVault } from '../store/shelf';
import type { UserStore } from '../store/user-store';
import { planDelete, planSave, type EditContext, type LogChanges } from './edits';
import { afterRefresh, ENTRY_LOGS, isPending, withoutUnsent, type EntryLog } from './log';

const NOT_SAVED = 'This device couldn’t store the change. Free up some space, then try again.';
const UNREADABLE = 'This device can’t read its earlier changes to this entry. Restart the app and try again.';
/** A save that comes sooner after a warning is the second half of a double tap. */
const TIME_TO_READ = 1000;

interface CachedRecords {
  get(studentId: string): StudentRecord | undefined;
  reread(studentId: string): Promise<void>;
}

export type Queue = ReturnType<typeof createQueue>;

export function createQueue(store: UserStore, cached: CachedRecords) {
  const { device, userId } = store;
  const shelf = createShelf(device, queueVault(userId), ENTRY_LOGS);
  const logs: ReadonlyMap<string, EntryLog> = shelf.items;

  function nextOrder() {
    // The time orders writes from different tabs; the queue itself keeps order when the clock goes back.
    let order = device.clock.now();
    for (const { unsent } of logs.values()) order = Math.max(order, (unsent.at(-1)?.order ?? 0) + 1);
    return order;
  }

  const warnings = new Map<string, number>();

  const context: EditContext = {
    userId,
    cachedRecord: cached.get,
    newId: device.newId,
    wasWarnedOf(id, version) {
      const now = device.clock.now();
      const warnedAt = warnings.get(`${id}/${version}`) ?? now;
      warnings.set(`${id}/${version}`, warnedAt);
      return Math.abs(now - warnedAt) >= TIME_TO_READ;
    },
    newWrite: (action, entry) => ({ id: device.newId(), order: nextOrder(), action, entry }),
  };

  async function reread(entryIds: string[]) {
    // Another tab clears a log after storing the record that replaces it, so take that in first.
    const reloaded = new Set<string>();
    await shelf.reread(entryIds, async (entryId) => {
      const studentId = logs.get(entryId)?.studentId;
      if (studentId === undefined || reloaded.has(studentId)) return;
      reloaded.add(studentId);
      await cached.reread(studentId);
    });
  }

  /** Every change starts from what is on disk, so that no tab overwrites another's. */
  const change = (entryId: string, plan: (log: EntryLog | undefined) => LogChanges) =>
    store.locked(async () => {
      await reread([entryId]);
      if (shelf.unreadable.has(entryId)) throw new ApiError('internal', UNREADABLE);
      await shelf
        .commit(plan(logs.get(entryId)))
        .catch(() => Promise.reject(new ApiError('internal', NOT_SAVED)));
    });

  const update = (entryId: string, next: (log: EntryLog) => EntryLog | null) =>
    change(entryId, (log) => {
      const updated = log && next(log);
      return updated === undefined || updated === log ? [] : [[entryId, updated]];
    });

  return {
    logs,
    unreadable: shelf.unreadable,
    update,
    reread,
    load: async () => reread(await shelf.allKeys()),
    takeIn: (stored: StoredChange) => reread(shelf.keysIn(stored)),

    async save(studentId: string, entryId: string, input: EntryInput) {
      const parsed = v.safeParse(EntryInput, input);
      if (!parsed.success) {
        const { message, field } = problemOf(parsed.issues[0]);
        throw new ApiError('invalid', message, field);
      }
      await change(entryId, (log) => planSave(context, { studentId, entryId, log }, parsed.output));
    },
    delete: (studentId: string, entryId: string) =>
      change(entryId, (log) => planDelete(context, { studentId: log?.studentId ?? studentId, entryId, log })),
    retry: (entryId: string) => update(entryId, (log) => (log.refusal ? { ...log, refusal: null } : log)),
    discard: (entryId: string) => update(entryId, (log) => (log.refusal ? withoutUnsent(log) : log)),

    hasPending: (studentId: string) =>
      [...logs.values()].some((log) => log.studentId === studentId && isPending(log)),
    refusedAs: (code: string) => [...logs].filter(([, log]) => log.refusal?.code === code).map(([id]) => id),
    studentsAwaitingRefresh: () =>
      new Set([...logs.values()].filter((log) => log.acknowledged).map((log) => log.studentId)),

    /** Call as a refresh begins. Its result, called once that has landed, clears what it must have shown. */
    beginRefresh(studentId: string) {
      const shown = [...logs.values()].flatMap(
        (log) => (log.studentId === studentId && log.acknowledged) || [],
      );
      return () =>
        store.locked(async () => {
          await reread(shown.map(({ entry }) => entry.id));
          await shelf.commit(
            shown.flatMap((write): LogChanges => {
              const { id } = write.entry;
              const log = shelf.unreadable.has(id) ? undefined : logs.get(id);
              return log ? [[id, afterRefresh(log, write)]] : [];
            }),
          );
        });
    },
  };
}
