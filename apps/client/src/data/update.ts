import { createObservable, NO_UPDATE, type UpdateStatus } from '@iep/sync';
import { useSyncExternalStore } from 'react';
import { canInstallUpdate, installUpdate } from '@/platform/install-update';
import { useAppState } from './session';

interface Update extends Pick<UpdateStatus, 'kind' | 'latest'> {
  canUpdate: boolean;
  /** While the app is blocked this first asks the server again, also when `canUpdate` is false. */
  update(): Promise<void>;
  dismiss(): void;
}

const WHILE_STARTING = createObservable(NO_UPDATE);

export function useUpdate(): Update {
  const updates = useAppState().client?.updates;
  const status = updates?.status ?? WHILE_STARTING;
  const { kind, latest, updateUrl } = useSyncExternalStore(status.subscribe, status.get);
  return {
    kind,
    latest,
    canUpdate: canInstallUpdate(updateUrl),
    async update() {
      if (kind === 'required') await updates?.checkNow();
      const isFreed = kind === 'required' && status.get().kind !== 'required';
      if (!isFreed) await installUpdate(status.get().updateUrl);
    },
    dismiss: () => void updates?.dismiss(),
  };
}
