import type { Send } from '../api/api';
import { ApiError, hasCode } from '../api/error';
import type { Call } from '../api/routes';
import type { Cache } from '../cache/cache';
import type { Refresher } from '../cache/refresh';
import type { Queue } from '../queue/queue';

/** What is already gone counts as removed, as when the reply to a first try was lost. */
export function unlessGone(error: unknown) {
  if (!hasCode(error, 'not_found')) throw error;
}

const isBehind = (error: unknown) => hasCode(error, 'conflict', 'archived', 'forbidden', 'not_found');

const STILL_PENDING = 'Some of this student’s entries haven’t been sent yet. Try again once they are.';

export type Online = ReturnType<typeof createOnline>;

/** What the changes that need a connection share. Each resolves once the device's copy shows its result. */
export function createOnline(
  send: Send,
  cache: Cache,
  refresher: Refresher,
  queue: Queue,
  sendQueue: () => Promise<void>,
) {
  // A change that the server took has succeeded, whatever happens here. The next refresh catches up.
  const show = (studentIds: string[]) => refresher.refreshStudents(studentIds).catch(() => undefined);

  async function attempt<Reply>(studentIds: string[], call: Call<Reply>) {
    try {
      return await send(call);
    } catch (error) {
      if (isBehind(error)) await show(studentIds);
      throw error;
    }
  }

  const attemptRemoval = (studentId: string, call: Call<unknown>) =>
    attempt([studentId], call).catch(unlessGone);

  const sendEntries = (studentId: string) =>
    sendQueue().catch((error: unknown) => {
      if (queue.hasPending(studentId)) throw error;
    });

  function requireSent(studentId: string) {
    if (queue.hasPending(studentId)) throw new ApiError('conflict', STILL_PENDING);
  }

  return {
    show,
    async change<Reply>(studentIds: string[], call: Call<Reply>) {
      const reply = await attempt(studentIds, call);
      await show(studentIds);
      return reply;
    },
    async remove(studentId: string, call: Call<unknown>) {
      await attemptRemoval(studentId, call);
      await show([studentId]);
    },
    /** The whole caseload is checked, since the calendar and reporting periods are also in the record of each student owned. */
    async changePlanner(call: Call<unknown>) {
      const showAll = () => refresher.refreshCaseload().catch(() => undefined);
      await send(call).catch(async (error: unknown) => {
        if (isBehind(error)) await showAll();
        throw error;
      });
      await showAll();
    },
    /** For a call that ends this user's access. The purge needs no further reply. */
    async giveUp(studentId: string, call: Call<unknown>) {
      await attemptRemoval(studentId, call);
      await refresher.purgeStudent(studentId).catch(() => undefined);
    },
    /** Call before a change after which the server might refuse the student's unsent entries. */
    sendEntries,
    requireSent,
    /** The student's record as the server has it now, with everything that this device recorded. */
    async settledCopy(studentId: string) {
      await sendQueue().catch(() => undefined);
      requireSent(studentId);
      await refresher.refreshStudent(studentId);
      const copy = cache.copies.get(studentId);
      if (!copy) throw new ApiError('not_found', 'You no longer have access');
      return copy;
    },
  };
}
