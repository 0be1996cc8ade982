import type { ReportOptions, StudentRecord } from '@iep/domain';
import { buildReport, reportFileName } from '@iep/report';
import { useCallback } from 'react';
import { useAccount, useSyncStatus } from '@/data';
import { formatTime } from '@/parts/sync-labels';
import { today } from '@/parts/useToday';
import type { OutputFile } from '@/platform/files';
import { makeReportPdf } from '@/platform/report-pdf';

/** Makes the PDF on the device. Without contact with the server it is marked as a draft. */
export function useMakeReport(record: StudentRecord) {
  const preparedBy = useAccount().displayName;
  const { state, wasReached, lastSyncedAt } = useSyncStatus();
  const dataTime = lastSyncedAt ? formatTime(lastSyncedAt) : 'an unfinished sync';
  const draftAsOf = state === 'online' && wasReached ? undefined : dataTime;
  return useCallback(
    async (options: ReportOptions): Promise<OutputFile> => {
      const model = buildReport(record, options, { preparedOn: today(), preparedBy, draftAsOf });
      return { name: reportFileName(model), mimeType: 'application/pdf', bytes: await makeReportPdf(model) };
    },
    [record, preparedBy, draftAsOf],
  );
}
