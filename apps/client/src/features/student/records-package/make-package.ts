import type { ReportFileReply } from '@iep/domain';
import { planPackage, type ReportContext } from '@iep/report';
import { fromByteArray } from 'base64-js';
import type { useActions } from '@/data';
import type { BatchControls } from '@/forms/useBatch';
import type { OutputFile } from '@/platform/files';
import { renderPdf, zipFiles } from '@/platform/report-pdf';

interface PackageOrder {
  studentId: string;
  withNote: boolean;
  context: ReportContext;
}

const ENTRIES_CSV = 'Entries.csv';
const CORRECTIONS_CSV = 'Corrections.csv';

/** Made from the server's record, so that it misses nothing that a teammate has recorded. Progress is in percent. */
export async function makePackage(
  { fetchCorrections, fetchReport }: ReturnType<typeof useActions>,
  { studentId, withNote, context }: PackageOrder,
  { signal, onProgress }: BatchControls,
): Promise<{ file: OutputFile; count: number; isImportable: boolean }> {
  const [fetched, { caseloadCsv }, sheets] = await Promise.all([
    fetchCorrections(studentId),
    import('@iep/sheets/export'),
    import('@iep/sheets/package'),
  ]);
  const { corrections } = fetched;
  const record = sheets.shareableRecord(fetched.record, { withNote });
  const dataFiles = [
    { name: ENTRIES_CSV, holds: 'Every goal and entry, for a spreadsheet.' },
    { name: CORRECTIONS_CSV, holds: 'The corrections, for a spreadsheet.' },
    { name: sheets.RECORDS_JSON, holds: 'All of the above, for importing into another IEP Tracker account.' },
  ];
  const { name, documents, issued } = planPackage(record, corrections, dataFiles, context);

  const pdfs: { name: string; bytes: Uint8Array }[] = [];
  /** Pauses, so that the bar moves and Cancel is heard. */
  async function step() {
    onProgress(Math.round((100 * (pdfs.length + 1)) / (documents.length + issued.length + 2)));
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error('Canceled.');
  }
  for (const document of documents) {
    await step();
    pdfs.push({ name: document.name, bytes: await renderPdf(document.content()) });
  }
  const reportFiles: ReportFileReply[] = [];
  for (const report of issued) {
    await step();
    const { fileName, pdf, model } = await fetchReport(studentId, report.id);
    pdfs.push({ name: report.name, bytes: pdf });
    reportFiles.push({ id: report.id, fileName, pdf: fromByteArray(pdf), model });
  }
  await step();

  const encoded = (name: string, text: string) => ({ name, bytes: new TextEncoder().encode(text) });
  const json = encoded(
    sheets.RECORDS_JSON,
    sheets.recordsJson(record, { corrections, reportFiles }, new Date()),
  );
  // The JSON goes first, so that a download that was cut short is still known for a package.
  const files = [
    json,
    ...pdfs,
    encoded(ENTRIES_CSV, caseloadCsv([record])),
    encoded(CORRECTIONS_CSV, sheets.correctionsCsv(corrections)),
  ];
  const bytes = await zipFiles(files);
  return {
    file: { name, mimeType: 'application/zip', bytes },
    count: files.length,
    isImportable: Math.max(bytes.length, json.bytes.length) <= sheets.MOST_RECORDS_BYTES,
  };
}
