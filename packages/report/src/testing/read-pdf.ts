/** Reads a PDF back as a viewer does, for tests. */
import { getDocument, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface PdfRun {
  text: string;
  /** Such as `NotoSans-BoldItalic`. */
  font: string;
  bold: boolean;
  italic: boolean;
  size: number;
  page: number;
  /** In points from the page's top left corner; `y` is the baseline. */
  x: number;
  y: number;
  width: number;
}

export interface PdfTag {
  role?: string;
  alt?: string;
  children?: PdfTag[];
}

async function readPages<Result>(
  bytes: Uint8Array,
  read: (page: PDFPageProxy, pdf: PDFDocumentProxy) => Promise<Result>,
) {
  // pdf.js takes over the array that it is given, and refuses a Buffer.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  try {
    const results: Result[] = [];
    for (let number = 1; number <= pdf.numPages; number++)
      results.push(await read(await pdf.getPage(number), pdf));
    return results;
  } finally {
    await pdf.destroy();
  }
}

async function itemsOf(page: PDFPageProxy) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items.filter((item) => 'str' in item).filter(({ str }) => str.trim() !== '');
}

/** Each page's text in reading order, with one space between lines and between cells. */
export const pdfPageTexts = (bytes: Uint8Array): Promise<string[]> =>
  readPages(bytes, async (page) => {
    const items = await itemsOf(page);
    const pieces = items.map(({ str, transform: [, , , , x, y] }, index) => {
      const before = items[index - 1];
      const touches =
        before && before.transform[5] === y && Math.abs(before.transform[4] + before.width - x) < 1;
      return touches ? str : ` ${str}`;
    });
    return pieces.join('').replace(/\s+/g, ' ').trim();
  });

export const pdfText = async (bytes: Uint8Array): Promise<string> => (await pdfPageTexts(bytes)).join('\n');

/** Each stretch of text with its font and place. */
export async function pdfRuns(bytes: Uint8Array): Promise<PdfRun[]> {
  const pages = await readPages(bytes, async (page) => {
    // Fonts are named only once the page's drawing has been read.
    await page.getOperatorList();
    return (await itemsOf(page)).map(({ str, fontName, transform: [size, , , , x, y], width }) => {
      const font: string = page.commonObjs.get(fontName).name.replace(/^.*\+/, '');
      const [bold, italic] = [font.includes('Bold'), font.includes('Italic')];
      const place = { page: page.pageNumber, x, y: (page.view[3] ?? 0) - y, width };
      return { text: str.trim(), font, bold, italic, size, ...place };
    });
  });
  return pages.flat();
}

/** Each page's part of the structure that a screen reader follows. */
export const pdfTags = (bytes: Uint8Array): Promise<PdfTag[]> =>
  readPages(bytes, async (page) => (await page.getStructTree()) as PdfTag);

/** pdf.js draws with a canvas of its own under Node, and gives it no type. */
interface Surface {
  canvas: Parameters<PDFPageProxy['render']>[0]['canvas'];
  context: { getImageData(x: number, y: number, width: number, height: number): PdfPicture };
}

export interface PdfPicture {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** Each page as RGBA pixels, 108 to the inch. */
export const pdfPictures = (bytes: Uint8Array): Promise<PdfPicture[]> =>
  readPages(bytes, async (page, pdf) => {
    const viewport = page.getViewport({ scale: 1.5 });
    const factory = pdf.canvasFactory as { create(width: number, height: number): Surface };
    const { canvas, context } = factory.create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    return context.getImageData(0, 0, viewport.width, viewport.height);
  });

export async function pdfLanguage(bytes: Uint8Array): Promise<string | undefined> {
  const [metadata] = await readPages(bytes, (_, pdf) => pdf.getMetadata());
  return (metadata?.info as { Language?: string }).Language;
}
