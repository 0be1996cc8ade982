import type { LockStatus, ScreenLock } from '@iep/sync';
import { useSyncExternalStore } from 'react';
import { useSignIn } from './session';

export const useScreenLock = (): ScreenLock => useSignIn().workspace.screenLock;

export function useLockStatus(): LockStatus {
  const { status } = useScreenLock();
  return useSyncExternalStore(status.subscribe, status.get);
}
