import { reportContent, reportFileName, type Content, type ReportModel } from '@iep/report';
import type { OutputFile } from '@/platform/files';
import { renderPdf } from '@/platform/report-pdf';

export type ReportFile = OutputFile & { content: Content };

/** Makes the PDF on the device. */
export async function reportFile(model: ReportModel): Promise<ReportFile> {
  const content = reportContent(model);
  return {
    content,
    name: reportFileName(model),
    mimeType: 'application/pdf',
    bytes: await renderPdf(content),
  };
}
