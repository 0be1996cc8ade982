/** A chart as plain strokes and labels, which the screen and the PDF each draw as they are. */

/** Named as in the app's theme. */
export type Ink = 'text' | 'muted' | 'line' | 'accent' | 'surface';

export type Position = [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Pen {
  ink: Ink;
  width: number;
  dash?: [on: number, off: number];
}

/** An SVG path, stroked with round ends and corners. */
export interface Stroke extends Pen {
  path: string;
  fill?: Ink;
}

export interface Label {
  text: string;
  ink: Ink;
  anchor: 'start' | 'middle' | 'end';
  x: number;
  /** Of the text's baseline. */
  y: number;
  box: Box;
}

export interface Drawing {
  height: number;
  strokes: Stroke[];
  labels: Label[];
  /** What did not fit in the chart, to be set as text under it. */
  notes: string[];
  /** Where each of the chart's points is. */
  points: Position[];
}

export interface Lettering {
  fontSize: number;
  widthOf(text: string): number;
}

/** Each line has its own weight and dash, so that none depends on color. */
export const PENS = {
  grid: { ink: 'line', width: 0.75 },
  axis: { ink: 'muted', width: 0.75 },
  target: { ink: 'text', width: 1 },
  baseline: { ink: 'muted', width: 1.25, dash: [0.1, 3.5] },
  aim: { ink: 'muted', width: 1.25, dash: [5, 5] },
  scores: { ink: 'accent', width: 1.5 },
  independent: { ink: 'text', width: 0.9, dash: [1.5, 2.5] },
  trend: { ink: 'text', width: 2 },
  change: { ink: 'text', width: 0.9, dash: [2, 3] },
  leader: { ink: 'muted', width: 0.6 },
} satisfies Record<string, Pen>;

/** `toFixed` would take a third of the time that a crowded chart needs. */
function toTenths(value: number): string {
  const tenths = Math.round(10 * Math.abs(value));
  return `${value < 0 ? '-' : ''}${Math.floor(tenths / 10)}.${tenths % 10}`;
}

export const coordinates = (at: Position) => `${toTenths(at[0])},${toTenths(at[1])}`;

export const lines = (pen: Pen, ...runs: Position[][]): Stroke => ({
  ...pen,
  path: runs.map((run) => (run.length > 0 ? `M${run.map(coordinates).join('L')}` : '')).join(''),
});

/** A very short line with round ends is a dot, so a thousand dots are still one path. */
export const dots = (ink: Ink, diameter: number, centers: Position[]): Stroke => ({
  ink,
  width: diameter,
  path: centers.map((center) => `M${coordinates(center)}h0.01`).join(''),
});

export const visible = (strokes: Stroke[]): Stroke[] => strokes.filter(({ path }) => path !== '');

export const lineHeightOf = ({ fontSize }: Lettering): number => fontSize * 1.25;

export function label(
  lettering: Lettering,
  text: string,
  [x, middle]: Position,
  anchor: Label['anchor'],
  ink: Ink = 'muted',
): Label {
  const [width, halfHeight] = [lettering.widthOf(text), lineHeightOf(lettering) / 2];
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  const box = { left, right: left + width, top: middle - halfHeight, bottom: middle + halfHeight };
  return { text, ink, anchor, x, y: middle + lettering.fontSize * 0.35, box };
}

export function shortenToFit(text: string, room: number, widthOf: Lettering['widthOf']): string {
  if (widthOf(text) <= room) return text;
  const characters = [...text];
  const shortened = () => `${characters.join('').trimEnd()}…`;
  while (characters.length > 0 && widthOf(shortened()) > room) characters.pop();
  return shortened();
}
