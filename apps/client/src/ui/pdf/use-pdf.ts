import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useState } from 'react';

export type Pdfjs = typeof import('./pdfjs');

interface OpenPdf {
  pdfjs: Pdfjs;
  task: PDFDocumentLoadingTask;
  pages: PDFPageProxy[];
}

/** Null while the first PDF opens. After that, the last one stays until the next is ready. */
export function usePdf(bytes: Uint8Array, loadPdfjs: () => Promise<Pdfjs>): OpenPdf | 'failed' | null {
  const [pdf, setPdf] = useState<OpenPdf | 'failed' | null>(null);

  useEffect(() => {
    let wanted = true;
    async function open() {
      const pdfjs = await loadPdfjs();
      const task = pdfjs.openPdf(bytes);
      const document = await task.promise;
      const numbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
      const pages = await Promise.all(numbers.map((number) => document.getPage(number)));
      if (wanted) setPdf({ pdfjs, task, pages });
      else await task.destroy();
    }
    open().catch(() => wanted && setPdf('failed'));
    return () => {
      wanted = false;
    };
  }, [bytes, loadPdfjs]);

  useEffect(() => {
    if (pdf && pdf !== 'failed') return () => void pdf.task.destroy();
  }, [pdf]);

  return pdf;
}
