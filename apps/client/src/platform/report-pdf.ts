import type { ReportModel } from '@iep/report';
import { loadFont } from './report-fonts';

/** The PDF library is large, so it is loaded when the first report is made. */
export async function makeReportPdf(model: ReportModel): Promise<Uint8Array> {
  const { renderReport } = await import('@iep/report/pdf');
  return renderReport(model, loadFont);
}
