import { localDateOf, type Account, type StudentRecord } from '@iep/domain';
import type { OutputFile } from '@/platform/files';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

/** Made from the device's copy, so it works offline and after a lapse. */
export async function exportCaseload(
  format: keyof typeof MIME_TYPES,
  records: StudentRecord[],
  account: Account,
): Promise<OutputFile> {
  const { caseloadCsv, caseloadJson } = await import('@iep/sheets/export');
  const now = new Date();
  const text = format === 'csv' ? caseloadCsv(records) : caseloadJson(records, account, now);
  return {
    name: `IEP Tracker export ${localDateOf(now)}.${format}`,
    mimeType: MIME_TYPES[format],
    bytes: new TextEncoder().encode(text),
  };
}
