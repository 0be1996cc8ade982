import type { Box, Position } from './drawing';

export const grown = ({ left, top, right, bottom }: Box, by: number): Box => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

export const overlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const nearestIn = ({ left, top, right, bottom }: Box, [x, y]: Position): Position => [
  Math.min(Math.max(x, left), right),
  Math.min(Math.max(y, top), bottom),
];

/** Many times quicker than `flat`, which tells with a thousand scores. */
export const pointsOf = (runs: Position[][]): Position[] => ([] as Position[]).concat(...runs);

export const distance = (a: Position, b: Position): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/**
 * Of the points in each column of that width, only the first, highest, lowest and last, in their order. The line
 * through them covers the same pixels, so a line's cost is bounded by its columns. With no width, a column is one x.
 */
export function thinned(run: Position[], columnWidth = 0): Position[] {
  const columnOf = (at: Position) => (columnWidth > 0 ? Math.floor(at[0] / columnWidth) : at[0]);
  const kept: Position[] = [];
  for (let start = 0, end = 0; start < run.length; start = end) {
    const first = run[start] as Position;
    let [highest, lowest] = [start, start];
    for (let at = run[end]; at && (end === start || columnOf(at) === columnOf(first)); at = run[++end]) {
      if (at[1] < (run[highest] as Position)[1]) highest = end;
      if (at[1] > (run[lowest] as Position)[1]) lowest = end;
    }
    for (let index = start; index < end; index++)
      if (index === start || index === highest || index === lowest || index === end - 1)
        kept.push(run[index] as Position);
  }
  return kept;
}

/** A straight piece of a line, from left to right. A lone point is a piece of no length. */
type Piece = [Position, Position];

const piecesOf = (run: Position[]): Piece[] =>
  run.map((end, index): Piece => [run[index - 1] ?? end, end]).slice(run.length > 1 ? 1 : 0);

function crosses(box: Box, piece: Piece): boolean {
  // Most pieces are turned away here, and taking them apart first would cost more than the test.
  if (piece[0][0] > box.right || piece[1][0] < box.left) return false;
  const [[x1, y1], [x2, y2]] = piece;
  const slope = (y2 - y1) / (x2 - x1);
  const from = x1 < box.left ? y1 + slope * (box.left - x1) : y1;
  const to = x2 > box.right ? y1 + slope * (box.right - x1) : y2;
  return Math.max(from, to) >= box.top && Math.min(from, to) <= box.bottom;
}

const BUNDLE = 24;

/** Makes a test of whether a box lies on any of the lines. A thousand scores are ruled out a bundle at a time. */
export function touching(runs: Position[][]): (box: Box) => boolean {
  const bundles: (Box & { points: Position[]; pieces?: Piece[] })[] = [];
  for (const run of runs) {
    for (let start = 0; start < run.length - (start === 0 ? 0 : 1); start += BUNDLE) {
      const points = run.slice(start, start + BUNDLE + 1);
      const [xs, ys] = [points.map((point) => point[0]), points.map((point) => point[1])];
      bundles.push({
        points,
        left: Math.min(...xs),
        right: Math.max(...xs),
        top: Math.min(...ys),
        bottom: Math.max(...ys),
      });
    }
  }
  return (box) => {
    const around = grown(box, 1);
    return bundles.some(
      (bundle) =>
        overlap(bundle, around) &&
        (bundle.pieces ??= piecesOf(bundle.points)).some((piece) => crosses(box, piece)),
    );
  };
}

/** A level line, with gaps where the boxes lie on it. */
export function lineAround(boxes: Box[], y: number, { left, right }: Box): Position[][] {
  const runs: Position[][] = [];
  let x = left;
  for (const box of boxes
    .filter(({ top, bottom }) => top <= y && y <= bottom)
    .sort((a, b) => a.left - b.left)) {
    if (box.left > x)
      runs.push([
        [x, y],
        [box.left, y],
      ]);
    x = Math.max(x, box.right);
  }
  return x < right
    ? [
        ...runs,
        [
          [x, y],
          [right, y],
        ],
      ]
    : runs;
}
