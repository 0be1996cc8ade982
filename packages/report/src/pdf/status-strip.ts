import type { ReportStatus } from '@iep/domain';
import { bold, type Status } from '../content/blocks';
import { STATUS_MARK, STATUS_MARK_PATHS } from '../status-marks';
import {
  addTag,
  baselineIn,
  COLORS,
  COLUMN_WIDTH,
  drawArtifact,
  drawTagged,
  PAGE,
  TEXT,
  type Sheet,
} from './page';
import type { Strip } from './paginate';

/** From a mark's left edge to its word. */
export const MARK_ROOM = STATUS_MARK.size + 6;
const PADDING = { x: 9, y: 4 };

/** In the middle of a line of text that starts at `top`. */
export function drawMark({ doc }: Sheet, status: ReportStatus, x: number, top: number): void {
  doc
    .save()
    .translate(x, top + (TEXT.lineHeight - STATUS_MARK.size) / 2)
    .lineCap('round')
    .lineJoin('round')
    .lineWidth(STATUS_MARK.lineWidth)
    .path(STATUS_MARK_PATHS[status])
    .stroke(COLORS.text)
    .restore();
}

export function statusStrip(sheet: Sheet, { status, label }: Status): Strip {
  const tag = addTag(sheet, sheet.root, 'P');
  const around = MARK_ROOM + 2 * PADDING.x;
  const lines = sheet.type.wrap(bold(label), TEXT.size, COLUMN_WIDTH - around);
  const width = around + Math.max(...lines.map((line) => line.width));
  const height = lines.length * TEXT.lineHeight + 2 * PADDING.y;
  return {
    height,
    spaceBefore: 8,
    keepWithNext: true,
    draw(top) {
      const [left, textTop] = [PAGE.left + PADDING.x, top + PADDING.y];
      drawArtifact(sheet, () => {
        sheet.doc
          .lineWidth(1)
          .roundedRect(PAGE.left, top, width, height, 5)
          .fillAndStroke(COLORS.panel, COLORS.muted);
        drawMark(sheet, status, left, textTop);
      });
      drawTagged(sheet, tag, 'P', () =>
        lines.forEach((line, index) =>
          sheet.type.draw(
            line,
            left + MARK_ROOM,
            baselineIn(textTop + index * TEXT.lineHeight, TEXT),
            COLORS.text,
          ),
        ),
      );
    },
  };
}
