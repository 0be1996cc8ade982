import { countOf } from '@iep/domain';
import { useSyncStatus } from '@/data';
import type { IconName } from '@/ui/Icon';
import { joinDetails } from './student-labels';

export const formatTime = (instant: string): string =>
  new Date(instant).toLocaleString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

/** Whether the device's copy is known to be the whole of what the server has. */
export function useIsCurrent(): boolean {
  const { state, wasReached, lastSyncedAt } = useSyncStatus();
  return state === 'online' && wasReached && lastSyncedAt !== null;
}

/** Says "Up to date" only when the server was reached and nothing is left on this device alone. */
export function useSyncSummary(): { label: string; icon: IconName } {
  const { state, pendingIds, refused, unreadableCount } = useSyncStatus();
  const isCurrent = useIsCurrent();
  const waiting = pendingIds.size > 0 && `${countOf(pendingIds.size, 'entry', 'entries')} waiting`;
  const stuck = refused.length + unreadableCount;
  if (state === 'expired') return { label: joinDetails('Sign in again to sync', waiting), icon: 'alert' };
  if (state === 'offline') return { label: joinDetails('Offline', waiting), icon: 'offline' };
  if (waiting) return { label: waiting, icon: 'pending' };
  if (stuck > 0) return { label: `${countOf(stuck, 'entry', 'entries')} not sent`, icon: 'alert' };
  return isCurrent ? { label: 'Up to date', icon: 'synced' } : { label: 'Syncing', icon: 'pending' };
}
