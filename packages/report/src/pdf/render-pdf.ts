// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- reaches the projects that import this one
/// <reference path="./pdfkit-output.d.ts" />
import { parseRichText } from '@iep/domain';
import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import { paragraph, type Block, type Content } from '../content/blocks';
import { WORDS } from '../words';
import { loadFaces, type LoadFont } from './faces';
import { figureStrips } from './figure-strip';
import { footerOf } from './footer';
import { PAGE, type Sheet } from './page';
import { paginate, type Strip } from './paginate';
import { qrStrip } from './qr-strip';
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
    case 'table':
      return tableStrips(sheet, block);
    case 'figure':
      return figureStrips(sheet, block);
    case 'qr':
      return [qrStrip(sheet, block)];
  }
}

/** The same content always gives the same pages. */
export async function renderPdf(content: Content, loadFont: LoadFont): Promise<Uint8Array> {
  const { title, footer, blocks, preparedOn } = content;
  const faces = await loadFaces(JSON.stringify(content), loadFont);
  const key = [...content.key, ...paragraph(parseRichText(faces.incomplete ? WORDS.key.unprintable : ''))];

  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    // No default font, which would be Helvetica and cannot be embedded.
    font: '',
    pdfVersion: '1.7',
    tagged: true,
    lang: WORDS.language,
    displayTitle: true,
    info: {
      Title: title,
      Creator: 'IEP Tracker',
      ...(preparedOn && { CreationDate: new Date(`${preparedOn}T12:00:00Z`) }),
    },
    ...UNTYPED_OPTIONS,
  });
  const bytes = toBytes(doc);
  const sheet = { doc, type: createTypesetter(doc, faces), root: doc.struct('Document') };
  doc.addStructure(sheet.root);

  const layOut = (some: Block[]) => some.flatMap((block) => stripsOf(sheet, block));
  const pages = paginate(layOut(blocks), layOut(key));
  const drawFooter = footerOf(sheet, footer);
  pages.forEach((page, index) => {
    doc.addPage();
    for (const { strip, top } of page) strip.draw(top);
    drawFooter(WORDS.page(index + 1, pages.length));
  });
  doc.end();
  return bytes;
}
