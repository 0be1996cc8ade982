import type { Aim } from '@iep/domain';
import { WORDS } from '../words';
import { aimLineOf, type Chart, type ChartPoint } from './chart-data';
import { dateAxis, dateScale, datesOf } from './date-axis';
import {
  dots,
  label,
  lineHeightOf,
  lines,
  PENS,
  shortenToFit,
  visible,
  type Drawing,
  type Lettering,
  type Position,
  type Stroke,
} from './drawing';
import { aimLabel, levelLabels } from './line-labels';
import { linearScale } from './scale';
import { formatLevel, valueAxis } from './value-axis';

export interface ChartFrame {
  width: number;
  height: number;
  fontSize: number;
  /** Exact widths, where the typeface is known. */
  widthOf?: Lettering['widthOf'];
}

const GAP = 7;
/** Below this width a line's name goes above its value, to leave room for the plot. */
const NARROW = 440;

/** In ems, and generous for the system typefaces of phones and browsers. */
function estimatedWidth(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return 0.6 * text.length - 0.28 * count(/[ .,ijl]/g) + 0.4 * count(/[%mwMW]|[^ -\u024f]/g);
}

function levelsOf(aim: Aim, stacked: boolean) {
  return (['target', 'baseline'] as const).flatMap((name) => {
    const value = aim[name];
    if (value === null) return [];
    const rows = [WORDS[name], formatLevel(aim, value)];
    return { value, pen: PENS[name], rows: stacked ? rows : [rows.join(' ')] };
  });
}

function scoreStrokes(points: ChartPoint[], positions: Position[]): Stroke[] {
  const gaps = positions.slice(1).map(([x], index) => x - (positions[index]?.[0] ?? x));
  const usualGap = gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 0;
  const diameter = positions.length < 8 ? 7 : Math.min(Math.max(usualGap, 4.5), 7);
  const earlier = positions.filter((_, index) => points[index]?.earlier);
  return [
    lines({ ...PENS.scores, width: (PENS.scores.width * diameter) / 7 }, positions),
    dots('accent', diameter, positions),
    dots('surface', diameter * 0.6, earlier),
  ];
}

export function layOutChart(chart: Chart, frame: ChartFrame): Drawing {
  const { aim, points } = chart;
  const { width, height, fontSize, widthOf = (text) => estimatedWidth(text) * fontSize } = frame;
  const lettering = { fontSize, widthOf };
  const lineHeight = lineHeightOf(lettering);
  const widest = (texts: string[]) => Math.max(GAP, ...texts.map(widthOf));

  const [top, bottom] = [lineHeight * 2.1, height - lineHeight * 2.5];
  const { lowest, highest, ticks } = valueAxis(chart, (bottom - top) / (lineHeight * 1.5));
  const levels = levelsOf(aim, width < NARROW);
  const left = widest(ticks.map((tick) => formatLevel(aim, tick))) + GAP;
  const right = width - widest(levels.flatMap(({ rows }) => rows)) - GAP;
  const plot = { left, top, right, bottom };

  const dates = datesOf(chart);
  const [x, y] = [dateScale(dates, left, right), linearScale([lowest, highest], [bottom, top])];
  const place = ({ date, value }: Pick<ChartPoint, 'date' | 'value'>): Position => [x(date), y(value)];
  const across = (value: number) => [dates.from, dates.to].map((date) => place({ date, value }));
  const positions = points.map(place);
  const aimLine = aimLineOf(aim);
  const months = dateAxis(dates, plot, width, lettering);
  const caption = [
    WORDS.chart.axis(aim),
    aim.direction === 'decrease' && WORDS.lowerIsBetter,
    points.length === 0 && WORDS.chart.empty,
  ];

  const strokes = [
    lines(PENS.grid, ...ticks.map(across)),
    lines(PENS.axis, ...months.ticks.map((at) => [0, 4].map((drop): Position => [at, bottom + drop]))),
    ...levels.map(({ pen, value }) => lines(pen, across(value))),
    lines(PENS.aim, aimLine?.map(place) ?? []),
    ...scoreStrokes(points, positions),
  ];
  const captionText = shortenToFit(caption.filter(Boolean).join(' · '), right, widthOf);
  const otherLines = {
    scores: [positions],
    levels: levels.map(({ value }) => across(value)),
    grid: ticks.map(across),
  };
  const levelLines = levels.map(({ value, rows, pen }) => ({ y: y(value), rows, ink: pen.ink }));
  const labels = [
    label(lettering, captionText, [0, lineHeight / 2], 'start'),
    ...ticks.map((tick) => label(lettering, formatLevel(aim, tick), [left - GAP, y(tick)], 'end')),
    ...months.labels,
    ...levelLabels(levelLines, right + GAP, bottom + lineHeight / 2, lettering),
    ...(aimLine ? aimLabel([place(aimLine[0]), place(aimLine[1])], otherLines, plot, lettering) : []),
  ];
  return { strokes: visible(strokes), labels };
}
