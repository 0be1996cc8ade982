import { coordinates, dots, type Ink, type Position, type Stroke } from './drawing';

/** Corners, for a marker that looks as large as a dot one unit across. */
const OUTLINES = {
  square: [
    [-0.4, -0.4],
    [0.4, -0.4],
    [0.4, 0.4],
    [-0.4, 0.4],
  ],
  triangle: [
    [0, -0.75],
    [0.7, 0.48],
    [-0.7, 0.48],
  ],
} satisfies Record<string, Position[]>;

export interface Marker {
  at: Position;
  hollow: boolean;
}

/** A day's scores often lie on each other. The look back is bounded, so that time grows with the scores alone. */
const LOOK_BACK = 32;

function isRepeat(all: Marker[], index: number): boolean {
  const { at, hollow } = all[index] as Marker;
  for (let before = index - 1; before >= index - LOOK_BACK; before--) {
    const other = before < 0 ? undefined : all[before];
    if (other?.at[0] !== at[0]) return false;
    if (other.at[1] === at[1] && other.hollow === hollow) return true;
  }
  return false;
}

/** Kinds of point differ in shape, so that they can be told apart without color. */
export function markers(
  shape: 'dot' | keyof typeof OUTLINES,
  ink: Ink,
  size: number,
  given: Marker[],
): Stroke[] {
  const all = given.filter((_, index) => !isRepeat(given, index));
  const centers = (hollow: boolean) => all.filter((one) => one.hollow === hollow).map(({ at }) => at);
  if (shape === 'dot')
    return [
      dots(
        ink,
        size,
        all.map(({ at }) => at),
      ),
      dots('surface', size * 0.6, centers(true)),
    ];
  const outline = ([x, y]: Position) =>
    `M${OUTLINES[shape].map(([dx, dy]) => coordinates([x + dx * size, y + dy * size])).join('L')}Z`;
  return [true, false].map((hollow) => ({
    ink,
    width: 1,
    // Pale squares stand apart from solid dots in grayscale, even when both are small.
    fill: hollow ? 'surface' : shape === 'square' ? 'line' : ink,
    path: centers(hollow).map(outline).join(''),
  }));
}
