import { localDateOf, localTimeOf } from '@iep/domain';
import type { ReportContext } from '@iep/report';
import { useMemo } from 'react';
import { useAccount, useSyncStatus } from '@/data';
import { useIsCurrent } from './sync-labels';
import { useToday } from './useToday';

/** Who prepares a document, and when. Without contact with the server it is marked as a draft. */
export function useReportContext(): ReportContext {
  const preparedOn = useToday();
  const preparedBy = useAccount().displayName;
  const { lastSyncedAt } = useSyncStatus();
  const staleSince = useIsCurrent() ? undefined : lastSyncedAt;
  return useMemo(() => {
    if (staleSince === undefined) return { preparedOn, preparedBy };
    const at = staleSince && new Date(staleSince);
    return {
      preparedOn,
      preparedBy,
      draftAsOf: at ? { date: localDateOf(at), time: localTimeOf(at) } : 'unknown',
    };
  }, [preparedOn, preparedBy, staleSince]);
}
