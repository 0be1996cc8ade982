import type { Row, Table } from '../content/blocks';
import {
  addTag,
  baselineIn,
  COLORS,
  drawArtifact,
  drawBand,
  drawTagged,
  SMALL_TEXT,
  TEXT,
  type Sheet,
  type Tag,
} from './page';
import type { Strip } from './paginate';
import { drawMark, MARK_ROOM } from './status-strip';
import { tableGrid, type PlacedLine } from './table-grid';

const LOOKS = {
  ruled: { spaceBefore: 10, inset: 0, above: 2, below: 2, aboveCaptions: 0, belowCaptions: 3 },
  plain: { spaceBefore: 10, inset: 0, above: 0, below: 1, aboveCaptions: 0, belowCaptions: 0 },
  panel: { spaceBefore: 8, inset: 10, above: 0, below: 7, aboveCaptions: 7, belowCaptions: 0 },
};

/** A row with more lines than this may go on to the next page. */
const MOST_UNBROKEN_LINES = 8;

interface TaggedCell {
  name: 'TH' | 'TD';
  tag: Tag;
  lines: PlacedLine[];
}

const lineCount = (cells: PlacedLine[][]) => Math.max(1, ...cells.map((lines) => lines.length));

export function tableStrips(sheet: Sheet, table: Table): Strip[] {
  const { look, rows, columns } = table;
  const spacing = LOOKS[look];
  const grid = tableGrid(sheet.type, table, spacing.inset);
  const tableTag = addTag(sheet, sheet.root, 'Table');

  const drawLines = (lines: PlacedLine[], top: number, style = TEXT) =>
    lines.forEach(({ line, x, color, mark }, index) => {
      const lineTop = top + index * style.lineHeight;
      if (mark) drawMark(sheet, mark, x - MARK_ROOM, lineTop);
      sheet.type.draw(line, x, baselineIn(lineTop, style), color);
    });

  function tagRow(cells: PlacedLine[][], scopeOf: (index: number) => 'Row' | 'Column' | null): TaggedCell[] {
    const rowTag = addTag(sheet, tableTag, 'TR');
    return cells.map((lines, index) => {
      const scope = scopeOf(index);
      const name = scope ? 'TH' : 'TD';
      return { name, lines, tag: addTag(sheet, rowTag, name, { scope }) };
    });
  }

  const captionsHeight =
    spacing.aboveCaptions + lineCount(grid.captions) * SMALL_TEXT.lineHeight + spacing.belowCaptions;

  function captionStrip(): Strip {
    const cells = tagRow(grid.captions, () => 'Column');
    return {
      height: captionsHeight,
      keepWithNext: true,
      draw(top) {
        // The shading runs on under the row below, so that no seam shows between them.
        if (look === 'panel') drawBand(sheet, top, captionsHeight + 1, COLORS.panel);
        else drawBand(sheet, top + captionsHeight - 0.75, 0.75, COLORS.muted);
        for (const { tag, name, lines } of cells) {
          drawTagged(sheet, tag, name, () => drawLines(lines, top + spacing.aboveCaptions, SMALL_TEXT));
        }
      },
    };
  }

  const repeatedHeader: Strip = {
    height: captionsHeight,
    draw(top) {
      drawBand(sheet, top + captionsHeight - 0.75, 0.75, COLORS.muted);
      drawArtifact(sheet, () => grid.captions.forEach((lines) => drawLines(lines, top, SMALL_TEXT)));
    },
  };

  function slices(cells: TaggedCell[], endsRow: boolean): Strip[] {
    const count = lineCount(cells.map(({ lines }) => lines));
    return Array.from({ length: Math.ceil(count / MOST_UNBROKEN_LINES) }, (_, index) => {
      const from = index * MOST_UNBROKEN_LINES;
      const to = Math.min(from + MOST_UNBROKEN_LINES, count);
      const isLast = endsRow && to === count;
      const above = from === 0 ? spacing.above : 0;
      const height = above + (to - from) * TEXT.lineHeight + (isLast ? spacing.below : 0);
      return {
        height,
        repeatedHeader: look === 'ruled' ? repeatedHeader : undefined,
        keepWithNext: !endsRow,
        draw(top) {
          if (look === 'panel') drawBand(sheet, top, height, COLORS.panel);
          if (look === 'ruled' && isLast) drawBand(sheet, top + height - 0.5, 0.5, COLORS.line);
          for (const { tag, name, lines } of cells) {
            if (lines.length <= from) continue;
            drawTagged(sheet, tag, name, () => drawLines(lines.slice(from, to), top + above));
          }
        },
      };
    });
  }

  function rowStrips({ cells, note }: Row): Strip[] {
    const tagged = tagRow(grid.cells(cells), (index) => (table.rowHeaders && index === 0 ? 'Row' : null));
    if (!note) return slices(tagged, true);
    const noteCells = tagRow([grid.note(note)], () => null);
    for (const { tag } of noteCells) spanColumns(tag, columns.length);
    return [...slices(tagged, false), ...slices(noteCells, true)];
  }

  const header = columns.some(({ caption }) => caption) ? [captionStrip()] : [];
  const body = rows.flatMap((row, index) => {
    const strips = rowStrips(row);
    // Neither the first row nor the last is left alone on a page.
    const isKept = index < rows.length - 1 && (index === 0 || index === rows.length - 2);
    return isKept ? strips.map((strip) => ({ ...strip, keepWithNext: true })) : strips;
  });
  return [...header, ...body].map((strip, index, all) => ({
    ...strip,
    spaceBefore: index === 0 ? spacing.spaceBefore : 0,
    boundToNext: look === 'panel' && (index < all.length - 1 || table.continues),
  }));
}

/** pdfkit has no option for this attribute. */
function spanColumns(cell: Tag, count: number): void {
  const { dictionary } = cell as Tag & { dictionary: { data: Record<string, unknown> } };
  dictionary.data.A = { O: 'Table', ColSpan: count };
}
