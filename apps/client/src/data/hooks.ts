import type { Account, Planner, StudentRecord } from '@iep/domain';
import type { Billing, Caseload, Entitlement, RecordState, SyncStatus, Workspace } from '@iep/sync';
import { useSyncExternalStore } from 'react';
import useSWR from 'swr';
import { useViewed } from './access-log';
import { useSignIn } from './session';

const OPEN_STUDENT_INTERVAL = 15_000;

let lastPoll = { key: '', at: 0 };

/** Several screens of one student may be mounted, each with its own timer. One poll serves them all. */
async function pollOnce(workspace: Workspace, studentId: string) {
  const poll = { key: `${workspace.id}/${studentId}`, at: Date.now() };
  if (poll.key === lastPoll.key && Math.abs(poll.at - lastPoll.at) < OPEN_STUDENT_INTERVAL / 2) return;
  lastPoll = poll;
  await workspace.pollStudent(studentId);
}

function useWorkspace<Value>(read: (workspace: Workspace) => Value): Value {
  const { workspace } = useSignIn();
  return useSyncExternalStore(workspace.view.subscribe, () => read(workspace));
}

export const useAccount = (): Account => useSignIn().account;

export const useCaseload = (): Caseload => useWorkspace(({ view }) => view.get().caseload);

/** Draws again only when the text changes, and not with every save. */
export const useFromRecords = (textOf: (records: StudentRecord[]) => string): string =>
  useWorkspace(({ view }) => textOf(view.get().caseload.records));

export const usePlanner = (): Planner | null => useWorkspace(({ view }) => view.get().planner);

/** Also logs the view, and keeps the record fresh for as long as it is mounted. */
export function useRecord(studentId: string): RecordState {
  const { workspace } = useSignIn();
  useSWR(['record', workspace.id, studentId], () => pollOnce(workspace, studentId), {
    refreshInterval: OPEN_STUDENT_INTERVAL,
  });
  const state = useWorkspace(({ view }) => view.get().record(studentId));
  useViewed(state.status === 'ready' ? [studentId] : []);
  return state;
}

export const useSyncStatus = (): SyncStatus => useWorkspace(({ view }) => view.get().sync);

export const useActions = () => useSignIn().workspace.actions;

export const useBilling = (): Billing => useSignIn().workspace.billing;

export const useEntitlement = (): Entitlement => useWorkspace(({ entitlement }) => entitlement());

export const useDrafts = () => useSignIn().workspace.drafts;

export function useDraft<Content>(key: string) {
  const drafts = useDrafts();
  return useSyncExternalStore(drafts.subscribe, () => drafts.get<Content>(key));
}
