import type { Aim } from '@iep/domain';
import type { Words } from '../words';
import { label, lineHeightOf, PENS, type Box, type Label, type Lettering, type Pen } from './drawing';
import { formatLevel } from './value-axis';

interface LevelLine {
  value: number;
  pen: Pen;
  rows: string[];
}

/** The target and the baseline, where they are set. `stacked` puts each name above its value. */
export function levelsOf(aim: Aim, stacked: boolean, words: Words): LevelLine[] {
  return (['target', 'baseline'] as const).flatMap((name) => {
    const value = aim[name];
    if (value === null) return [];
    const rows = [words[name], formatLevel(aim, value, words)];
    return { value, pen: PENS[name], rows: stacked ? rows : [rows.join(' ')] };
  });
}

/** Labels them in the room beside the plot, each at its line's height unless they would touch. */
export function levelLabels(
  levels: (LevelLine & { y: number })[],
  room: Omit<Box, 'right'>,
  lettering: Lettering,
): Label[] {
  const lineHeight = lineHeightOf(lettering);
  const sorted = [...levels].sort((a, b) => a.y - b.y);
  const blockHeight = (sorted[0]?.rows.length ?? 0) * lineHeight + 2;
  const center = sorted.reduce((total, { y }) => total + y, 0) / sorted.length;

  return sorted.flatMap(({ y, rows, pen }, index) => {
    const [above, below] = [index + 0.5, sorted.length - index - 0.5];
    const packed = center + ((above - below) / 2) * blockHeight;
    const apart = index === 0 ? Math.min(y, packed) : Math.max(y, packed);
    const middle = Math.min(
      Math.max(apart, room.top + above * blockHeight),
      room.bottom - below * blockHeight,
    );
    return rows.map((text, row) =>
      label(
        lettering,
        text,
        [room.left, middle + (row - (rows.length - 1) / 2) * lineHeight],
        'start',
        pen.ink,
      ),
    );
  });
}
