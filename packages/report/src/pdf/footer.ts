import { shortenToFit } from '../chart/drawing';
import { plain } from '../content/blocks';
import { COLORS, COLUMN_WIDTH, PAGE, SMALL_TEXT, type Sheet } from './page';

const ROOM_FOR_PAGE_NUMBER = 110;

/** Returns what draws the foot of each page. */
export function footerOf({ doc, type }: Sheet, text: string): (pageNumber: string) => void {
  const linesOf = (words: string) => type.wrap(plain(words), SMALL_TEXT.size, Infinity);
  const widthOf = (words: string) => linesOf(words)[0]?.width ?? 0;
  const lines = linesOf(shortenToFit(text, COLUMN_WIDTH - ROOM_FOR_PAGE_NUMBER, widthOf));
  return (pageNumber) => {
    doc.markContent('Artifact', { type: 'Pagination' });
    for (const line of lines) type.draw(line, PAGE.left, PAGE.footer, COLORS.muted);
    for (const line of linesOf(pageNumber))
      type.draw(line, PAGE.right - line.width, PAGE.footer, COLORS.muted);
    doc.endMarkedContent();
  };
}
