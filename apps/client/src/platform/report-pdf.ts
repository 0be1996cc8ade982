import type { Content } from '@iep/report';
import { loadFont } from './report-fonts';

/** The PDF library is large, so it is loaded when the first document is made. */
export async function renderPdf(content: Content): Promise<Uint8Array> {
  const pdf = await import('@iep/report/pdf');
  return pdf.renderPdf(content, loadFont);
}
