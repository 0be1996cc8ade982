import type { Send } from '../api/api';
import { hasCode } from '../api/error';
import { routes } from '../api/routes';
import type { Drafts } from '../drafts';
import type { Queue } from '../queue/queue';
import type { UserStore } from '../store/user-store';
import type { Cache } from './cache';
import { applyChanges } from './copy';

const REQUESTS_AT_ONCE = 4;

export type Refresher = ReturnType<typeof createRefresher>;

export function createRefresher(store: UserStore, send: Send, cache: Cache, queue: Queue, drafts: Drafts) {
  const { device, userId } = store;
  const purge = (id: string) => cache.purge(id, () => drafts.purge(id));

  /**
   * Cursors cannot be compared, so each student has one update under way at a time, across tabs, and a
   * reply can never overtake a later one. `update` says whether its outcome is on disk.
   */
  const inTurn = (id: string, update: () => Promise<boolean>) =>
    device.lock(`record/${userId}/${id}`, async () => {
      const clearShownWrites = queue.beginRefresh(id);
      // If that fails, they are cleared by the next refresh.
      if (await update()) await clearShownWrites().catch(() => undefined);
    });

  const refreshStudent = (id: string) =>
    inTurn(id, async () => {
      const held = cache.copies.get(id);
      try {
        const copy = applyChanges(held, await send(routes.changes(id, held?.cursor)));
        return cache.isStoredAt(id, copy.cursor) || (await cache.save(id, copy));
      } catch (error) {
        if (!hasCode(error, 'not_found', 'invalid')) throw error;
        await purge(id);
        return true;
      }
    });

  const purgeStudent = (id: string) => inTurn(id, () => purge(id).then(() => true));

  async function refreshStudents(ids: Iterable<string>) {
    const waiting = [...new Set(ids)];
    const failures: unknown[] = [];
    async function work() {
      for (let id = waiting.shift(); id !== undefined; id = waiting.shift()) {
        await refreshStudent(id).catch((error: unknown) => {
          failures.push(error);
          // A fault in one student's record must not keep back the rest.
          if (!hasCode(error, 'internal')) waiting.length = 0;
        });
      }
    }
    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
    if (failures.length > 0) throw failures[0];
  }

  const refreshPlanner = (cursor: string) =>
    device.lock(`planner/${userId}`, async () => {
      if (!cache.isPlannerAt(cursor)) await cache.savePlanner(await send(routes.planner()));
    });

  async function refreshCaseload() {
    // A student who arrives while the list is on its way may be newer than the list.
    const heldBefore = [...new Set([...cache.studentIds(), ...drafts.studentIds()])];
    const askedAt = device.clock.now();
    const { students, plannerCursor } = await send(routes.caseload());
    const listed = new Set(students.map(({ id }) => id));
    for (const id of heldBefore.filter((held) => !listed.has(held))) await purgeStudent(id);
    await cache.noticeWipe();
    const stale = students.filter(({ id, cursor }) => !cache.isStoredAt(id, cursor)).map(({ id }) => id);
    if (stale.length > 0) await cache.noteContact(askedAt, false);
    await refreshStudents([...stale, ...queue.studentsAwaitingRefresh()]).finally(() =>
      // The records do not depend on it, and the next refresh tries again.
      refreshPlanner(plannerCursor).catch(() => undefined),
    );
    await cache.noteContact(askedAt, true);
  }

  return { refreshStudent, refreshStudents, refreshCaseload, purgeStudent };
}
