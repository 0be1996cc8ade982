import { getDocument, TextLayer, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loading the worker's code sets `globalThis.pdfjsWorker`, so pdf.js needs no second file or thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** iOS refuses a canvas that is any larger than about this. */
const MOST_PIXELS = 16_000_000;

/** pdf.js takes over the array that it is given, so it gets a copy. Reports embed all their fonts. */
export const openPdf = (bytes: Uint8Array) =>
  getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    useWasm: false,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  });

export async function drawPage(page: PDFPageProxy, width: number, signal: AbortSignal) {
  const natural = page.getViewport({ scale: 1 });
  const largest = Math.sqrt(MOST_PIXELS / (natural.width * natural.height));
  const viewport = page.getViewport({ scale: Math.min((width * devicePixelRatio) / natural.width, largest) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  const task = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  await task.promise;
  return canvas;
}

/** Invisible text over the picture, to select, search and read aloud. It scales with its page. */
export async function layOutText(page: PDFPageProxy) {
  const container = document.createElement('div');
  const textContentSource = await page.getTextContent();
  // A report's language need not be that of the screen around it.
  container.lang = textContentSource.lang ?? '';
  await new TextLayer({ textContentSource, container, viewport: page.getViewport({ scale: 1 }) }).render();
  container.className = 'pdf-text';
  return container;
}
