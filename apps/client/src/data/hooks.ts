import type { Account } from '@iep/domain';
import type { Caseload, RecordState, SyncStatus, Workspace } from '@iep/sync';
import { useSyncExternalStore } from 'react';
import useSWR from 'swr';
import { useSignIn } from './session';

const OPEN_STUDENT_INTERVAL = 15_000;

function useWorkspace<Value>(read: (workspace: Workspace) => Value): Value {
  const { workspace } = useSignIn();
  return useSyncExternalStore(workspace.view.subscribe, () => read(workspace));
}

export const useAccount = (): Account => useSignIn().account;

export const useCaseload = (): Caseload => useWorkspace(({ view }) => view.get().caseload);

/** Also keeps the record fresh for as long as it is mounted. */
export function useRecord(studentId: string): RecordState {
  const { workspace } = useSignIn();
  useSWR(['record', workspace.id, studentId], () => workspace.pollStudent(studentId), {
    refreshInterval: OPEN_STUDENT_INTERVAL,
  });
  return useWorkspace(({ view }) => view.get().record(studentId));
}

export const useSyncStatus = (): SyncStatus => useWorkspace(({ view }) => view.get().sync);

export const useActions = () => useSignIn().workspace.actions;

export const useDrafts = () => useSignIn().workspace.drafts;

export const useDraft = <Content>(key: string) => useWorkspace(({ drafts }) => drafts.get<Content>(key));
