import { describeChart } from '../chart/describe-chart';
import { layOutChart } from '../chart/lay-out-chart';
import { plain, type Figure } from '../content/blocks';
import { addTag, COLORS, COLUMN_WIDTH, drawTagged, PAGE, type Sheet } from './page';
import type { Strip } from './paginate';

const FONT_SIZE = 12;

export function figureStrip(sheet: Sheet, { chart, height }: Figure): Strip {
  const { doc, type } = sheet;
  const linesOf = (text: string) => type.wrap(plain(text), FONT_SIZE, Infinity);
  const { strokes, labels } = layOutChart(chart, {
    width: COLUMN_WIDTH,
    height,
    fontSize: FONT_SIZE,
    widthOf: (text) => linesOf(text)[0]?.width ?? 0,
  });
  const tag = addTag(sheet, sheet.root, 'Figure', { alt: describeChart(chart), placement: 'Block' });

  function draw(top: number) {
    doc.save().translate(PAGE.left, top).lineCap('round').lineJoin('round');
    for (const { path, ink, width, dash } of strokes) {
      if (dash) doc.dash(dash[0], { space: dash[1] });
      doc.path(path).lineWidth(width).stroke(COLORS[ink]).undash();
    }
    doc.restore();
    for (const { text, box, y, ink } of labels) {
      for (const line of linesOf(text)) type.draw(line, PAGE.left + box.left, top + y, COLORS[ink]);
    }
  }
  return { height, spaceBefore: 12, draw: (top) => drawTagged(sheet, tag, 'Figure', () => draw(top)) };
}
