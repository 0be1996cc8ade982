import { WORDS } from '../words';
import {
  label,
  lineHeightOf,
  type Box,
  type Ink,
  type Label,
  type Lettering,
  type Position,
} from './drawing';

export interface LevelLine {
  y: number;
  rows: string[];
  ink: Ink;
}

/** Labels the baseline and the target beside the plot, each at its line's height unless they would touch. */
export function levelLabels(levels: LevelLine[], x: number, height: number, lettering: Lettering): Label[] {
  const lineHeight = lineHeightOf(lettering);
  const sorted = [...levels].sort((a, b) => a.y - b.y);
  const blockHeight = (sorted[0]?.rows.length ?? 0) * lineHeight + 2;
  const center = sorted.reduce((total, { y }) => total + y, 0) / sorted.length;

  return sorted.flatMap(({ y, rows, ink }, index) => {
    const [above, below] = [index + 0.5, sorted.length - index - 0.5];
    const packed = center + ((above - below) / 2) * blockHeight;
    const apart = index === 0 ? Math.min(y, packed) : Math.max(y, packed);
    const middle = Math.min(Math.max(apart, above * blockHeight), height - below * blockHeight);
    return rows.map((text, row) =>
      label(lettering, text, [x, middle + (row - (rows.length - 1) / 2) * lineHeight], 'start', ink),
    );
  });
}

const CLEARANCE = 4;

function crosses(box: Box, [x1, y1]: Position, [x2, y2]: Position): boolean {
  const [from, to] = [Math.max(x1, box.left - CLEARANCE), Math.min(x2, box.right + CLEARANCE)];
  if (from > to) return false;
  const ys = x1 === x2 ? [y1, y2] : [from, to].map((x) => y1 + ((y2 - y1) * (x - x1)) / (x2 - x1));
  return Math.max(...ys) >= box.top - CLEARANCE / 2 && Math.min(...ys) <= box.bottom + CLEARANCE / 2;
}

/** How many pieces of these lines, each running left to right, pass through the box. */
const crossings = (box: Box, lines: Position[][]): number =>
  lines.reduce(
    (total, line) => total + line.filter((end, index) => crosses(box, line[index - 1] ?? end, end)).length,
    0,
  );

/** How far along the aim line its label may sit, best first: scores seldom fill the later part. */
const PLACES = [0.7, 0.65, 0.75, 0.6, 0.8, 0.55, 0.5, 0.85, 0.45, 0.4, 0.9, 0.3, 0.2, 0.1];

/** Puts the label against the aim line where the other lines leave it clearest. */
export function aimLabel(
  [[x1, y1], [x2, y2]]: [Position, Position],
  { scores, levels, grid }: Record<'scores' | 'levels' | 'grid', Position[][]>,
  plot: Box,
  lettering: Lettering,
): Label[] {
  const text = WORDS.chart.aimLine;
  const [halfWidth, halfHeight] = [lettering.widthOf(text) / 2, lineHeightOf(lettering) / 2];
  const slope = (y2 - y1) / (x2 - x1);
  // A steep line is labeled at its side, and a gentle one above or below.
  const [aside, off] =
    Math.abs(slope) > 0.6
      ? [halfWidth + halfHeight / Math.abs(slope) + CLEARANCE, 0]
      : [0, halfHeight + halfWidth * Math.abs(slope) + 1];

  return PLACES.flatMap((share) =>
    [1, -1].map((side) => {
      const [x, y] = [x1 + share * (x2 - x1) + side * aside, y1 + share * (y2 - y1) + side * off];
      const inside: Position = [
        Math.min(Math.max(x, plot.left + halfWidth), plot.right - halfWidth),
        Math.min(Math.max(y, plot.top + halfHeight), plot.bottom - halfHeight),
      ];
      const candidate = label(lettering, text, inside, 'middle');
      const pushed = Math.hypot(x - inside[0], y - inside[1]);
      const { box } = candidate;
      const covered = crossings(box, scores) + crossings(box, levels) + crossings(box, grid) / 4;
      // Right after the last score, it would read as the name of the scores' line.
      const misleads = crossings({ ...box, left: box.left - 2 * halfWidth }, scores) > 0;
      return { candidate, cost: covered + Number(misleads) / 2 + pushed / CLEARANCE };
    }),
  )
    .sort((a, b) => a.cost - b.cost)
    .slice(0, 1)
    .map(({ candidate }) => candidate);
}
