import type { DateRange, Review, StudentRecord } from '@iep/domain';
import { buildReviewedReport, reportContent, type ReportContext } from '@iep/report';
import { reportFile } from '@/parts/report-file';
import type { OutputFile } from '@/platform/files';
import { renderPrintable, zipFiles } from '@/platform/report-pdf';
import { messageOf } from '@/ui/Toast';
import type { BatchControls } from '@/forms/useBatch';

export interface ConfirmedReport {
  name: string;
  record: StudentRecord;
  review: Review;
}

export interface FileOrder {
  range: DateRange;
  reports: ConfirmedReport[];
  context: ReportContext;
}

const fileName = ({ range, context }: FileOrder, extension: string) =>
  `${context.draftAsOf ? 'Draft progress' : 'Progress'} reports ${range.from} to ${range.to}.${extension}`;

/** Pauses before each student, so that the bar moves and Cancel is heard. */
async function forEachStudent<Made>(
  reports: ConfirmedReport[],
  signal: AbortSignal,
  make: (report: ConfirmedReport, place: number) => Made | Promise<Made>,
): Promise<Made[]> {
  const made: Made[] = [];
  for (const report of reports) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error('Canceled.');
    try {
      made.push(await make(report, made.length));
    } catch (error) {
      throw new Error(`${report.name}: ${messageOf(error)}`, { cause: error });
    }
  }
  return made;
}

export async function makeZip(order: FileOrder, { signal, onProgress }: BatchControls): Promise<OutputFile> {
  const files = await forEachStudent(order.reports, signal, ({ record, review }, place) => {
    onProgress(place);
    return reportFile(buildReviewedReport(record, review, order.context));
  });
  return { name: fileName(order, 'zip'), mimeType: 'application/zip', bytes: await zipFiles(files) };
}

export async function makePrintable(order: FileOrder, controls: BatchControls): Promise<OutputFile> {
  const contents = await forEachStudent(order.reports, controls.signal, ({ record, review }) =>
    reportContent(buildReviewedReport(record, review, order.context)),
  );
  const bytes = await renderPrintable(contents, controls);
  return { name: fileName(order, 'pdf'), mimeType: 'application/pdf', bytes };
}
