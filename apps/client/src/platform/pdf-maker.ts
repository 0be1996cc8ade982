import type { Content } from '@iep/report';
import { nextTurn } from './next-turn';
import { loadFont } from './report-fonts';

export interface Printing {
  onProgress?: (done: number, total: number) => void;
  signal?: AbortSignal;
}

/** The PDF library is large, so it is loaded when the first document is made. */
export async function renderPdf(content: Content): Promise<Uint8Array> {
  const pdf = await import('@iep/report/pdf');
  return pdf.renderPdf(content, loadFont);
}

/** One PDF of them all. Once `signal` is aborted it rejects with an `AbortError`. */
export async function renderPrintable(
  contents: Content[],
  { onProgress, signal }: Printing = {},
): Promise<Uint8Array> {
  const pdf = await import('@iep/report/pdf');
  return pdf.renderPrintable(contents, loadFont, {
    signal,
    onProgress(done, total) {
      onProgress?.(done, total);
      // Lets the screen show the progress, and take a press of Cancel.
      return nextTurn();
    },
  });
}
