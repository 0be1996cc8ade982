import type { ReportContext } from '@iep/report';
import { useMemo } from 'react';
import { useAccount, useSyncStatus } from '@/data';
import { formatTime, useIsCurrent } from './sync-labels';
import { useToday } from './useToday';

/** Who prepares a document, and when. Without contact with the server it is marked as a draft. */
export function useReportContext(): ReportContext {
  const preparedOn = useToday();
  const preparedBy = useAccount().displayName;
  const { lastSyncedAt } = useSyncStatus();
  const dataTime = lastSyncedAt ? formatTime(lastSyncedAt) : 'an unfinished sync';
  const draftAsOf = useIsCurrent() ? undefined : dataTime;
  return useMemo(() => ({ preparedOn, preparedBy, draftAsOf }), [preparedOn, preparedBy, draftAsOf]);
}
