/** What the screens read. Each part keeps its identity until it changes, so that React can skip work. */
import type { Entry, Planner, StudentRecord } from '@iep/domain';
import type { Connection, ConnectionState } from './api/connection';
import type { Cache } from './cache/cache';
import { createPlannerViewer } from './cache/planner';
import { createOverlay } from './queue/overlay';
import { isPending, type EntryLog } from './queue/log';
import type { Queue } from './queue/queue';
import { haveSameItems, reuse } from './reuse';

export type RefusedEntry = EntryLog['labels'] & {
  studentId: string;
  entry: Entry;
  action: 'save' | 'delete';
  code: string;
  reason: string;
};

export interface Caseload {
  status: 'loading' | 'unavailable' | 'locked' | 'ready';
  records: StudentRecord[];
}

export type RecordState =
  { status: 'loading' | 'unavailable' | 'locked' | 'missing' } | { status: 'ready'; record: StudentRecord };

export interface SyncStatus {
  state: ConnectionState;
  /** False from launch until the server first answers. Until then, `online` is only a guess. */
  wasReached: boolean;
  /** The server’s own words for why it can’t be read, or can’t take the entries that wait. */
  trouble: string | null;
  pendingIds: ReadonlySet<string>;
  refused: RefusedEntry[];
  lastSyncedAt: string | null;
  /** Queued entries that this device holds but cannot read, as when its key is lost. */
  unreadableCount: number;
}

export interface View {
  caseload: Caseload;
  /** Null until it is first fetched, and while the records are locked. */
  planner: Planner | null;
  sync: SyncStatus;
  record(studentId: string): RecordState;
}

const LOADING = { status: 'loading' } as const;
const UNAVAILABLE = { status: 'unavailable' } as const;
const LOCKED = { status: 'locked' } as const;
const MISSING = { status: 'missing' } as const;

export const EMPTY_VIEW: View = {
  caseload: { status: 'loading', records: [] },
  planner: null,
  sync: {
    state: 'online',
    wasReached: false,
    trouble: null,
    pendingIds: new Set(),
    refused: [],
    lastSyncedAt: null,
    unreadableCount: 0,
  },
  record: () => LOADING,
};

function refusedEntry({ studentId, labels, unsent: [write], refusal }: EntryLog): RefusedEntry[] {
  return write && refusal
    ? [{ studentId, entry: write.entry, action: write.action, ...refusal, ...labels }]
    : [];
}

export function createViewer(connection: Connection, cache: Cache, queue: Queue) {
  const overlay = createOverlay();
  const viewPlanner = createPlannerViewer();
  let { caseload, sync } = EMPTY_VIEW;
  let lastRefusedLogs: EntryLog[] = [];

  function syncStatus(state: ConnectionState): SyncStatus {
    const pending = [...queue.logs].filter(([, log]) => isPending(log)).map(([id]) => id);
    const samePending =
      pending.length === sync.pendingIds.size && pending.every((id) => sync.pendingIds.has(id));
    const refusedLogs = queue.refusedLogs();
    const refused = haveSameItems(refusedLogs, lastRefusedLogs)
      ? sync.refused
      : refusedLogs.flatMap(refusedEntry);
    lastRefusedLogs = refusedLogs;
    const syncedAt = cache.syncedAt();
    return reuse(sync, {
      state,
      wasReached: connection.wasReached(),
      trouble: (pending.length > 0 ? connection.troubles.write : null) ?? connection.troubles.read,
      pendingIds: samePending ? sync.pendingIds : new Set(pending),
      refused,
      lastSyncedAt: syncedAt === null ? null : new Date(syncedAt).toISOString(),
      unreadableCount: queue.unreadable.size,
    });
  }

  function caseloadStatus(refreshFailed: boolean): Caseload['status'] {
    if (cache.isLocked()) return 'locked';
    if (cache.hasWholeCaseload()) return 'ready';
    if (!refreshFailed) return 'loading';
    // Part of a caseload still lets a teacher record.
    return cache.copies.size > 0 ? 'ready' : 'unavailable';
  }

  return (refreshFailed: boolean): View => {
    const state = connection.state();
    const ready = overlay(cache.copies, queue.logs.values());
    const status = caseloadStatus(refreshFailed);
    const records = status === 'ready' ? [...ready.values()].map(({ record }) => record) : [];
    caseload = reuse(caseload, {
      status,
      records: haveSameItems(records, caseload.records) ? caseload.records : records,
    });
    sync = syncStatus(state);
    function record(studentId: string): RecordState {
      if (status === 'locked') return LOCKED;
      if (cache.missing.has(studentId)) return MISSING;
      return ready.get(studentId) ?? (state === 'online' ? LOADING : UNAVAILABLE);
    }
    const held = status === 'locked' ? undefined : cache.planner();
    const planner = held ? viewPlanner(held, (id) => ready.has(id)) : null;
    return { caseload, planner, sync, record };
  };
}
