import type { QrCode } from '../content/blocks';
import { qrPath } from '../qr-path';
import { addTag, COLUMN_WIDTH, drawTagged, PAGE, type Sheet } from './page';
import type { Strip } from './paginate';

const SIDE = 192;

export function qrStrip(sheet: Sheet, { text, description }: QrCode): Strip {
  const { size, path } = qrPath(text);
  const tag = addTag(sheet, sheet.root, 'Figure', { alt: description, placement: 'Block' });
  const left = PAGE.left + (COLUMN_WIDTH - SIDE) / 2;
  return {
    height: SIDE,
    spaceBefore: 8,
    draw: (top) =>
      drawTagged(sheet, tag, 'Figure', () =>
        sheet.doc
          .save()
          .translate(left, top)
          .scale(SIDE / size)
          .path(path)
          .fill('black')
          .restore(),
      ),
  };
}
