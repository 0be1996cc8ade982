import { EntryInput, inputOf, type StudentRecord } from '@iep/domain';
import type { Send } from '../api/api';
import { routes } from '../api/routes';
import type { UserStore } from '../store/user-store';
import { drain } from './drain';
import { planDelete, planSave, type EditContext } from './edits';
import { afterAcknowledgment, afterRefresh, afterUnread, isPending } from './log';
import { checked, createLogbook, type Step } from './logbook';

/** A save that comes sooner after a warning is the second half of a double tap. */
const TIME_TO_READ = 1000;

interface CachedRecords {
  get(studentId: string): StudentRecord | undefined;
  hasEntry(entryId: string): boolean;
  reread(studentId: string): Promise<void>;
}

export interface EntryChange {
  studentId: string;
  entryId: string;
  /** Null deletes the entry. */
  input: EntryInput | null;
  /** For an edit, the `entryContent` of what its form first showed. */
  beganWith?: string;
}

export type Queue = ReturnType<typeof createQueue>;

/** A signed-in user's entries, from the save until the device's copy of the record shows them. */
export function createQueue(store: UserStore, cached: CachedRecords) {
  const { device, userId } = store;
  const logbook = createLogbook(store, cached.reread);
  const { logs } = logbook;
  const warnings = new Map<string, number>();

  const context: Omit<EditContext, 'newWrite'> = {
    userId,
    cachedRecord: cached.get,
    isCached: cached.hasEntry,
    newId: device.newId,
    wasWarnedOf(id, version) {
      const now = device.clock.now();
      const warnedAt = warnings.get(`${id}/${version}`) ?? now;
      warnings.set(`${id}/${version}`, warnedAt);
      return Math.abs(now - warnedAt) >= TIME_TO_READ;
    },
  };

  function stepFor({ studentId, entryId, input, beganWith }: EntryChange): Step {
    const entry = input === null ? null : checked(EntryInput, input);
    return {
      entryId,
      plan: (log, newWrite) =>
        entry
          ? planSave({ ...context, newWrite }, { studentId, entryId, log }, entry, beganWith)
          : planDelete({ ...context, newWrite }, { studentId: log?.studentId ?? studentId, entryId, log }),
    };
  }

  return {
    ...logbook,
    changeEntries: async (changes: EntryChange[]) => logbook.change(changes.map(stepFor)),
    drain: (send: Send) =>
      drain<{ id: string; unread?: true }>(
        store,
        logbook,
        (log, sent, reply) =>
          reply.unread ? afterUnread(log, sent, device.newId()) : afterAcknowledgment(log, sent),
        (studentId, { action, entry }) =>
          action === 'save'
            ? send(routes.saveEntry(studentId, entry.id, inputOf(entry)))
            : send(routes.deleteEntry(studentId, entry.id)),
      ),

    hasPending: (studentId: string) =>
      [...logs.values()].some((log) => log.studentId === studentId && isPending(log)),
    studentsAwaitingRefresh: () =>
      new Set([...logs.values()].filter((log) => log.acknowledged).map((log) => log.studentId)),

    /** Call as a refresh begins. Its result, called once that has landed, clears what it must have shown. */
    beginRefresh(studentId: string) {
      const steps = [...logs.values()]
        .flatMap((log) => (log.studentId === studentId && log.acknowledged) || [])
        .map((write): Step => ({
          entryId: write.entry.id,
          plan(log) {
            if (!log || log.acknowledged?.id !== write.id) return [];
            return [[write.entry.id, afterRefresh(log)]];
          },
        }));
      return () => logbook.change(steps.filter(({ entryId }) => !logbook.unreadable.has(entryId)));
    },
  };
}
