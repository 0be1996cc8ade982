// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- reaches the projects that import this one
/// <reference path="./pdfkit-output.d.ts" />
import { parseRichText } from '@iep/domain';
import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import { paragraph, type Block, type Content } from '../content/blocks';
import { wordsIn } from '../words';
import { loadFaces, type LoadFont } from './faces';
import { figureStrips } from './figure-strip';
import { footerOf } from './footer';
import { PAGE, type Sheet } from './page';
import { paginate, type Strip } from './paginate';
import { qrStrip } from './qr-strip';
import { statusStrip } from './status-strip';
import { tableStrips } from './table-strips';
import { headingStrips, paragraphStrips } from './text-strips';
import { createTypesetter } from './typesetter';

export type { FontName, LoadFont } from './faces';

/** Newer than pdfkit's published types. */
const UNTYPED_OPTIONS: object = { subset: 'PDF/UA', objectStreams: true };

function stripsOf(sheet: Sheet, block: Block): Strip[] {
  switch (block.kind) {
    case 'heading':
      return headingStrips(sheet, block);
    case 'paragraph':
      return paragraphStrips(sheet, block);
    case 'status':
      return [statusStrip(sheet, block)];
    case 'table':
      return tableStrips(sheet, block);
    case 'figure':
      return figureStrips(sheet, block);
    case 'qr':
      return [qrStrip(sheet, block)];
  }
}

function openDocument({ title, language, preparedOn }: Pick<Content, 'title' | 'language' | 'preparedOn'>) {
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    // No default font, which would be Helvetica and cannot be embedded.
    font: '',
    pdfVersion: '1.7',
    tagged: true,
    lang: wordsIn(language).language,
    displayTitle: true,
    info: {
      Title: title,
      Creator: 'IEP Tracker',
      ...(preparedOn && { CreationDate: new Date(`${preparedOn}T12:00:00Z`) }),
    },
    ...UNTYPED_OPTIONS,
  });
  const bytes = toBytes(doc);
  const root = doc.struct('Document');
  doc.addStructure(root);
  return { doc, root, bytes };
}

/** Draws from the current page on, and returns how many pages that took. */
async function drawContent(
  place: Pick<Sheet, 'doc' | 'root' | 'outline'>,
  content: Content,
  loadFont: LoadFont,
): Promise<number> {
  const words = wordsIn(content.language);
  const faces = await loadFaces(JSON.stringify(content), loadFont);
  const key = [...content.key, ...paragraph(parseRichText(faces.incomplete ? words.key.unprintable : ''))];
  const sheet = { ...place, words, type: createTypesetter(place.doc, faces) };
  const layOut = (some: Block[]) => some.flatMap((block) => stripsOf(sheet, block));
  const pages = paginate(layOut(content.blocks), layOut(key));
  const drawFooter = footerOf(sheet, content.footer);
  pages.forEach((page, index) => {
    if (index > 0) sheet.doc.addPage();
    for (const { strip, top } of page) strip.draw(top);
    drawFooter(words.page(index + 1, pages.length));
  });
  return pages.length;
}

/** The same content always gives the same pages. */
export async function renderPdf(content: Content, loadFont: LoadFont): Promise<Uint8Array> {
  const { doc, root, bytes } = openDocument(content);
  doc.addPage();
  await drawContent({ doc, root, outline: doc.outline }, content, loadFont);
  doc.end();
  return bytes;
}

export interface PrintableOptions {
  /** Awaited after each report, which lets a screen redraw. */
  onProgress?: (done: number, total: number) => void | Promise<void>;
  signal?: { readonly aborted: boolean };
}

/** Several reports as one file. Each starts on an odd page, so that no sheet holds two children's. */
export async function renderPrintable(
  contents: Content[],
  loadFont: LoadFont,
  { onProgress, signal }: PrintableOptions = {},
): Promise<Uint8Array> {
  const [first] = contents;
  if (!first) throw new Error('There are no reports to print.');
  const { doc, root, bytes } = openDocument({ ...first, title: wordsIn(first.language).printableTitle });
  for (const [index, content] of contents.entries()) {
    if (signal?.aborted) throw Object.assign(new Error('Printing was canceled.'), { name: 'AbortError' });
    const part = doc.struct('Part', { title: content.title, lang: wordsIn(content.language).language });
    root.add(part);
    doc.addPage();
    const pages = await drawContent(
      { doc, root: part, outline: doc.outline.addItem(content.title) },
      content,
      loadFont,
    );
    part.end();
    if (pages % 2 === 1 && index < contents.length - 1) doc.addPage();
    await onProgress?.(index + 1, contents.length);
  }
  doc.end();
  return bytes;
}
