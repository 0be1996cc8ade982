import { isRefusal } from '../api/error';

import type { UserStore } from '../store/user-store';
import { afterRefusal, type EntryLog, type Write } from './log';
import type { Logbook } from './logbook';

/**
 * Sends unsent writes in order, one tab at a time. Rejects, leaving the rest queued, when the server is out
 * of reach or the sign-in has expired. Resolves with the students for whom something was refused.
 */
export function drain<Answer>(
  store: UserStore,
  queue: Logbook,
  afterAcknowledgment: (log: EntryLog, sent: Write, answer: Answer) => EntryLog | null,
  send: (studentId: string, write: Write) => Promise<Answer>,
): Promise<Set<string>> {
  // A full disk cannot record answers. Remembering them for this pass lets the other writes go out.
  const acknowledged = new Set<string>();
  const refused = new Set<string>();
  const refusedStudents = new Set<string>();

  function nextWrite() {
    let next: { studentId: string; write: Write } | undefined;
    for (const [entryId, { studentId, unsent, refusal }] of queue.logs) {
      const write = unsent.find(({ id }) => !acknowledged.has(id));
      if (!write || refusal || refused.has(write.id) || queue.unreadable.has(entryId)) continue;
      if (!next || write.order < next.write.order) next = { studentId, write };
    }
    return next;
  }

  async function deliver(studentId: string, write: Write): Promise<(log: EntryLog) => EntryLog | null> {
    try {
      const answer = await send(studentId, write);
      acknowledged.add(write.id);
      return (log) => afterAcknowledgment(log, write, answer);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refused.add(write.id);
      refusedStudents.add(studentId);
      return (log) => afterRefusal(log, write, { code: error.code, reason: error.message });
    }
  }

  return store.device.lock(`drain/${store.userId}`, async () => {
    for (let next = nextWrite(); next; next = nextWrite()) {
      const { studentId, write } = next;
      // Another tab may have sent it while this one waited for its turn.
      await store.locked(() => queue.reread([write.entry.id]));
      if (nextWrite()?.write !== write) continue;
      const recordAnswer = await deliver(studentId, write);
      await queue.update(write.entry.id, recordAnswer).catch(() => undefined);
    }
    return refusedStudents;
  });
}
