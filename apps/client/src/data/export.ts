import { localDateOf, sum, type Account, type StudentRecord } from '@iep/domain';
import type { OutputFile } from '@/platform/files';
import { nextTurn } from '@/platform/next-turn';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

async function bytesOf(texts: Iterable<string>): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const text of texts) {
    parts.push(new TextEncoder().encode(text));
    await nextTurn();
  }
  const bytes = new Uint8Array(sum(parts.map(({ length }) => length)));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

/** Made from the device's copy, so it works offline and after a lapse. */
export async function exportCaseload(
  format: keyof typeof MIME_TYPES,
  records: StudentRecord[],
  account: Account,
): Promise<OutputFile> {
  const { caseloadCsvParts, caseloadJson } = await import('@iep/sheets/export');
  const now = new Date();
  const parts = format === 'csv' ? caseloadCsvParts(records) : [caseloadJson(records, account, now)];
  return {
    name: `IEP Tracker export ${localDateOf(now)}.${format}`,
    mimeType: MIME_TYPES[format],
    bytes: await bytesOf(parts),
  };
}
