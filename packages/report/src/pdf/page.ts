import type { Ink } from '../chart/drawing';
import type { Words } from '../words';
import type { Typesetter } from './typesetter';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, left: 54, right: 558, top: 50, bottom: 728, footer: 758 };
export const COLUMN_WIDTH = PAGE.right - PAGE.left;

export const TEXT = { size: 14, lineHeight: 19 };
export const SMALL_TEXT = { size: 12, lineHeight: 16 };

export const COLORS = {
  text: '#16232a',
  muted: '#4f5f66',
  line: '#d3dad9',
  accent: '#0b6b6b',
  surface: '#ffffff',
  panel: '#eef4f3',
} satisfies Record<Ink | 'panel', string>;

/** Where text sits in a line of the given height. */
export const baselineIn = (top: number, { size, lineHeight }: typeof TEXT): number =>
  top + lineHeight / 2 + size * 0.36;

export type Tag = PDFKit.PDFStructureElement;

/** What each kind of block draws with. */
export interface Sheet {
  doc: PDFKit.PDFDocument;
  type: Typesetter;
  root: Tag;
  /** Where its sections are bookmarked. */
  outline: PDFKit.PDFOutline;
  words: Words;
}

/** Adds an element to the structure that a screen reader follows. */
export function addTag({ doc }: Sheet, parent: Tag, name: string, options: object = {}): Tag {
  const tag = doc.struct(name, options);
  parent.add(tag);
  return tag;
}

export function drawTagged({ doc }: Sheet, tag: Tag, name: string, draw: () => void): void {
  tag.add(doc.markStructureContent(name));
  draw();
  doc.endMarkedContent();
}

/** For what a screen reader skips: rules, shading, and whatever repeats from page to page. */
export function drawArtifact({ doc }: Sheet, draw: () => void): void {
  doc.markContent('Artifact');
  draw();
  doc.endMarkedContent();
}

export function drawBand(
  sheet: Sheet,
  top: number,
  height: number,
  color: string,
  width = COLUMN_WIDTH,
): void {
  drawArtifact(sheet, () => sheet.doc.rect(PAGE.left, top, width, height).fill(color));
}
