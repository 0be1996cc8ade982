import type { ReportOptions, StudentRecord } from '@iep/domain';
import { buildReport, reportContent, reportFileName, type Content } from '@iep/report';
import { useCallback } from 'react';
import { useAccount, useSyncStatus } from '@/data';
import { formatTime, useIsCurrent } from '@/parts/sync-labels';
import { today } from '@/parts/useToday';
import type { OutputFile } from '@/platform/files';
import { renderPdf } from '@/platform/report-pdf';

export type MadeReport = OutputFile & { content: Content };

/** Makes the PDF on the device. Without contact with the server it is marked as a draft. */
export function useMakeReport(record: StudentRecord) {
  const preparedBy = useAccount().displayName;
  const { lastSyncedAt } = useSyncStatus();
  const dataTime = lastSyncedAt ? formatTime(lastSyncedAt) : 'an unfinished sync';
  const draftAsOf = useIsCurrent() ? undefined : dataTime;
  return useCallback(
    async (options: ReportOptions): Promise<MadeReport> => {
      const model = buildReport(record, options, { preparedOn: today(), preparedBy, draftAsOf });
      const content = reportContent(model);
      return {
        content,
        name: reportFileName(model),
        mimeType: 'application/pdf',
        bytes: await renderPdf(content),
      };
    },
    [record, preparedBy, draftAsOf],
  );
}
