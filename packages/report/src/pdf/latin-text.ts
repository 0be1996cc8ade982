/**
 * Text in the Latin faces, which is nearly all of a report. They neither kern nor join letters, so a width is a
 * sum, and a line is drawn without pdfkit's shaping, which took most of a report's time.
 */
import type { Face } from './faces';

/** What pdfkit keeps of the selected font, and of a page's fonts. Its types have neither. */
interface Embedding {
  _font: { id: string; ref(): unknown; encode(text: string): [hex: string[]] };
  page: { fonts: Record<string, unknown> };
}

export const isLatin = ({ name }: Face): boolean => name.startsWith('latin');

const rounded = (value: number) => Math.round(value * 1e6) / 1e6;

export function latinWriter(doc: PDFKit.PDFDocument, { font }: Face) {
  const embedding = doc as unknown as Embedding;
  const { unitsPerEm } = font;
  const advances: number[] = [];
  const glyphs: string[] = [];
  const fills = new Map<string, string>();
  let embedded: Embedding['_font'] | undefined;

  function fillOf(color: string): string {
    const fill =
      fills.get(color) ??
      [1, 3, 5].map((at) => rounded(parseInt(color.slice(at, at + 2), 16) / 255)).join(' ');
    fills.set(color, fill);
    return fill;
  }

  return {
    widthOf(text: string, size: number): number {
      let total = 0;
      for (let at = 0; at < text.length; at++) {
        const code = text.charCodeAt(at);
        total += advances[code] ??= font.glyphForCodePoint(code).advanceWidth;
      }
      return total * (size / unitsPerEm);
    },

    /** `color` is `#rrggbb`. */
    draw(text: string, size: number, x: number, baseline: number, color: string): void {
      if (!embedded) {
        doc.font(font as unknown as string);
        embedded = embedding._font;
      }
      embedding.page.fonts[embedded.id] ??= embedded.ref();
      let hex = '';
      for (let at = 0; at < text.length; at++)
        hex += glyphs[text.charCodeAt(at)] ??= embedded.encode(text.charAt(at))[0].join('');
      // pdfkit measures a page from its top, so the text's own matrix turns it upright.
      const place = `1 0 0 -1 ${rounded(x)} ${rounded(baseline)} Tm`;
      doc.addContent(`${fillOf(color)} rg BT ${place} /${embedded.id} ${size} Tf <${hex}> Tj ET`);
    },
  };
}
