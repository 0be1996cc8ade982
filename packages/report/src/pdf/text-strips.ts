import { shortenToFit } from '../chart/drawing';
import { bold, type Heading, type Paragraph } from '../content/blocks';

import {
  addTag,
  drawArtifact,
  baselineIn,
  COLORS,
  COLUMN_WIDTH,
  drawBand,
  drawTagged,
  PAGE,
  TEXT,
  type Sheet,
} from './page';
import type { Strip } from './paginate';

const HEADINGS = {
  1: { size: 28, lineHeight: 36, spaceBefore: 0, color: COLORS.text },
  2: { size: 18, lineHeight: 24, spaceBefore: 22, color: COLORS.text },
  3: { size: 15, lineHeight: 20, spaceBefore: 20, color: COLORS.accent },
};

function runningTitleOf(sheet: Sheet, heading: string): Strip {
  const linesOf = (text: string) => sheet.type.wrap(bold(sheet.words.continued(text)), TEXT.size, Infinity);
  return {
    height: TEXT.lineHeight + 6,
    draw: (top) =>
      drawArtifact(sheet, () => {
        const shown = shortenToFit(heading, COLUMN_WIDTH, (text) => linesOf(text)[0]?.width ?? 0);
        for (const line of linesOf(shown))
          sheet.type.draw(line, PAGE.left, baselineIn(top, TEXT), COLORS.muted);
      }),
  };
}

export function headingStrips(sheet: Sheet, { level, text }: Heading): Strip[] {
  const style = HEADINGS[level];
  const name = `H${level}`;
  const tag = addTag(sheet, sheet.root, name);
  const rule: Strip = {
    height: 9,
    opensSection: true,
    draw: (top) => drawBand(sheet, top, 1.25, COLORS.accent),
  };
  const lines = sheet.type.wrap(bold(text), style.size, COLUMN_WIDTH).map((line, index): Strip => ({
    height: style.lineHeight,
    draw(top) {
      if (index === 0 && level === 2) sheet.outline.addItem(text);
      drawTagged(sheet, tag, name, () =>
        sheet.type.draw(line, PAGE.left, baselineIn(top, style), style.color),
      );
    },
  }));
  return [...(level === 2 ? [rule] : []), ...lines].map((strip, index) => ({
    ...strip,
    spaceBefore: index === 0 ? style.spaceBefore : 0,
    keepWithNext: true,
    runningTitle: runningTitleOf(sheet, text),
  }));
}

/** A paragraph of up to this many lines stays on one page. */
const SHORT_PARAGRAPH = 6;
const NOTICE = { indent: 12, bar: 3 };

export function paragraphStrips(sheet: Sheet, { spans, tone, leadsIn }: Paragraph): Strip[] {
  const tag = addTag(sheet, sheet.root, 'P');
  const indent = tone === 'notice' ? NOTICE.indent : 0;
  const color = COLORS[tone === 'notice' ? 'text' : (tone ?? 'text')];
  const lines = sheet.type.wrap(spans, TEXT.size, COLUMN_WIDTH - indent, 'auto');
  return lines.map((line, index) => ({
    height: TEXT.lineHeight,
    spaceBefore: index === 0 && tone !== 'muted' ? 8 : 0,
    // In a longer one, neither the first line nor the last is left alone.
    keepWithNext:
      index === lines.length - 1
        ? leadsIn
        : lines.length <= SHORT_PARAGRAPH || index === 0 || index === lines.length - 2,
    draw(top) {
      if (tone === 'notice') drawBand(sheet, top, TEXT.lineHeight, COLORS.accent, NOTICE.bar);
      const x = line.rightToLeft ? PAGE.right - line.width : PAGE.left + indent;
      drawTagged(sheet, tag, 'P', () => sheet.type.draw(line, x, baselineIn(top, TEXT), color));
    },
  }));
}
