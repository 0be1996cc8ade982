import { problemOf, type Entry } from '@iep/domain';
import * as v from 'valibot';
import { ApiError } from '../api/error';
import type { StoredChange } from '../device';
import { createShelf, queueVault } from '../store/shelf';
import type { UserStore } from '../store/user-store';
import { ENTRY_LOGS, withoutUnsent, type EntryLog, type LogChanges, type Write } from './log';

const NOT_SAVED = 'This device couldn’t store the change. Free up some space, then try again.';
const UNREADABLE = 'This device can’t read its earlier changes to this entry. Restart the app and try again.';

export function checked<Input>(schema: v.GenericSchema<unknown, Input>, input: unknown): Input {
  const parsed = v.safeParse(schema, input);
  if (parsed.success) return parsed.output;
  const { message, field } = problemOf(parsed.issues[0]);
  throw new ApiError('invalid', message, field);
}

export type NewWrite = (action: Write['action'], entry: Entry) => Write;

export interface Step {
  entryId: string;
  plan(log: EntryLog | undefined, newWrite: NewWrite): LogChanges;
}

export type Logbook = ReturnType<typeof createLogbook>;

/** The entry logs of one user or one link. `rereadRecord` takes in the record that a log is shown over. */
export function createLogbook(store: UserStore, rereadRecord?: (studentId: string) => Promise<void>) {
  const { device, userId } = store;
  const shelf = createShelf(device, queueVault(userId), ENTRY_LOGS);
  const logs: ReadonlyMap<string, EntryLog> = shelf.items;

  function nextOrder() {
    // The time orders writes from different tabs; the queue itself keeps order when the clock goes back.
    let order = device.clock.now();
    for (const { unsent } of logs.values()) order = Math.max(order, (unsent.at(-1)?.order ?? 0) + 1);
    return order;
  }

  async function reread(entryIds: string[]) {
    // Another tab clears a log after storing the record that replaces it, so take that in first.
    const reloaded = new Set<string>();
    await shelf.reread(entryIds, async (entryId) => {
      const studentId = logs.get(entryId)?.studentId;
      if (studentId === undefined || reloaded.has(studentId)) return;
      reloaded.add(studentId);
      await rereadRecord?.(studentId);
    });
  }

  /** One commit for all the steps. It starts from what is on disk, so that no tab overwrites another's. */
  const change = (steps: Step[]) =>
    store.locked(async () => {
      await reread(steps.map(({ entryId }) => entryId));
      let order = nextOrder();
      const newWrite: NewWrite = (action, entry) => ({ id: device.newId(), order: order++, action, entry });
      const planned = new Map<string, EntryLog | null>();
      for (const { entryId, plan } of steps) {
        if (shelf.unreadable.has(entryId)) throw new ApiError('internal', UNREADABLE);
        const log = planned.has(entryId) ? planned.get(entryId) : logs.get(entryId);
        for (const [id, next] of plan(log ?? undefined, newWrite)) planned.set(id, next);
      }
      await shelf.commit([...planned]).catch(() => Promise.reject(new ApiError('internal', NOT_SAVED)));
    });

  function update(entryId: string, next: (log: EntryLog) => EntryLog | null) {
    function plan(log: EntryLog | undefined): LogChanges {
      const updated = log && next(log);
      return updated === undefined || updated === log ? [] : [[entryId, updated]];
    }
    return change([{ entryId, plan }]);
  }

  return {
    logs,
    unreadable: shelf.unreadable,
    change,
    update,
    reread,
    load: async () => reread(await shelf.allKeys()),
    takeIn: (stored: StoredChange) => reread(shelf.keysIn(stored)),
    retry: (entryId: string) => update(entryId, (log) => (log.refusal ? { ...log, refusal: null } : log)),
    discard(entryId: string) {
      // Another tab may have put a newer change in place of the one that this tab shows.
      const shown = logs.get(entryId)?.unsent.at(-1)?.id;
      return update(entryId, (log) =>
        log.refusal && log.unsent[0]?.id === shown ? withoutUnsent(log) : log,
      );
    },
    refusedAs: (code: string) => [...logs].filter(([, log]) => log.refusal?.code === code).map(([id]) => id),
    /** Oldest first. */
    refusedLogs: () =>
      [...logs.values()]
        .filter((log) => log.refusal)
        .sort((a, b) => (a.unsent[0]?.order ?? 0) - (b.unsent[0]?.order ?? 0)),
  };
}
