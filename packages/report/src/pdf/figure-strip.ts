import { describeChart } from '../chart/describe-chart';
import { layOutChart } from '../chart/lay-out-chart';
import { paragraph, plain, type Figure } from '../content/blocks';
import { addTag, COLORS, COLUMN_WIDTH, drawTagged, PAGE, type Sheet } from './page';
import type { Strip } from './paginate';
import { paragraphStrips } from './text-strips';

const FONT_SIZE = 12;

export function figureStrips(sheet: Sheet, { chart, height }: Figure): Strip[] {
  const { doc, type } = sheet;
  const linesOf = (text: string) => type.wrap(plain(text), FONT_SIZE, Infinity);
  const drawing = layOutChart(chart, {
    width: COLUMN_WIDTH,
    height,
    fontSize: FONT_SIZE,
    widthOf: (text) => linesOf(text)[0]?.width ?? 0,
  });
  const tag = addTag(sheet, sheet.root, 'Figure', { alt: describeChart(chart), placement: 'Block' });

  function draw(top: number) {
    doc.save().translate(PAGE.left, top).lineCap('round').lineJoin('round');
    for (const { path, ink, width, dash, fill } of drawing.strokes) {
      if (dash) doc.dash(dash[0], { space: dash[1] });
      doc.lineWidth(width).strokeColor(COLORS[ink]);
      if (fill) doc.fillColor(COLORS[fill]).path(path).fillAndStroke();
      else doc.path(path).stroke();
      doc.undash();
    }
    doc.restore();
    for (const { text, box, y, ink } of drawing.labels) {
      for (const line of linesOf(text)) type.draw(line, PAGE.left + box.left, top + y, COLORS[ink]);
    }
  }
  const notes = paragraph(plain(drawing.notes.join('\n')), { tone: 'muted' });
  return [
    {
      height: drawing.height,
      spaceBefore: 12,
      keepWithNext: notes.length > 0,
      draw: (top) => drawTagged(sheet, tag, 'Figure', () => draw(top)),
    },
    ...notes.flatMap((note) => paragraphStrips(sheet, note)),
  ];
}
