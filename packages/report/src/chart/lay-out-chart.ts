import { wordsIn, type Words } from '../words';
import { caption } from './caption';
import { changeLabels } from './change-labels';
import { aimLineOf, changesOf, datesOf, type Chart, type Level } from './chart-data';
import { dateAxis, dateScale } from './date-axis';
import {
  label,
  lineHeightOf,
  lines,
  PENS,
  visible,
  type Drawing,
  type Lettering,
  type Position,
} from './drawing';
import { grown, lineAround } from './geometry';
import { legend } from './legend';
import { levelLabels, levelsOf } from './level-labels';
import { plotLabels, type NamedLine } from './plot-labels';
import { linearScale } from './scale';
import { scoreSeries, showsHelp, trendLine } from './series';
import { formatTick, valueAxis } from './value-axis';

export interface ChartFrame {
  width: number;
  /** Changes of instruction add a row to it, and so does a legend. */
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
  return 0.6 * text.length - 0.28 * count(/[ .,ijl]/g) + 0.4 * count(/[%mwMW]|[^ -\u024f–]/g);
}

function trendName(chart: Chart, { chart: say }: Words): Pick<NamedLine, 'name' | 'stacked'> {
  const change = say.weeklyChange(chart.aim, chart.trend?.perWeek ?? 0);
  if (showsHelp(chart))
    return { name: `${say.trendWithHelp} ${change}`, stacked: [say.trendWithHelp, change] };
  const name = `${say.trend} ${change}`;
  const words = name.split(' ');
  const half = words.length > 3 ? -2 : 1;
  return { name, stacked: [words.slice(0, half).join(' '), words.slice(half).join(' ')] };
}

export function layOutChart(chart: Chart, frame: ChartFrame): Drawing {
  const { aim } = chart;
  const words = wordsIn(chart.language);
  const { width, fontSize, widthOf = (text) => estimatedWidth(text) * fontSize } = frame;
  const lettering = { fontSize, widthOf };
  const lineHeight = lineHeightOf(lettering);
  const widest = (texts: string[]) => Math.max(GAP, ...texts.map(widthOf));

  const changes = changesOf(chart);
  const changeRow = changes.length > 0 ? lineHeight * 1.2 : 0;
  const height = frame.height + changeRow;
  const [top, bottom] = [lineHeight * 2.1 + changeRow, height - lineHeight * 2.5];
  const axis = valueAxis(chart, (bottom - top) / (lineHeight * 1.5));
  const levels = levelsOf(aim, width < NARROW, words);
  const left = widest(axis.ticks.map((tick) => formatTick(aim, tick, words))) + GAP;
  const right = width - widest(levels.flatMap(({ rows }) => rows)) - GAP;
  const plot = { left, top, right, bottom };
  const headroom = lineHeight * 1.2 + changeRow;

  const dates = datesOf(chart);
  const [x, y] = [dateScale(dates, left, right), linearScale([axis.lowest, axis.highest], [bottom, top])];
  const place = ({ date, value }: Level): Position => [x(date), y(value)];
  const across = (value: number) => [dates.from, dates.to].map((date) => place({ date, value }));
  const upright = (at: number, ...ys: number[]) => ys.map((end): Position => [at, end]);

  const series = scoreSeries(chart, place);
  const [aimLine, trend] = [aimLineOf(aim)?.map(place) ?? [], trendLine(chart.trend, axis, place)];
  const changeLines = changes.map(({ date }) => upright(x(date), headroom + 1, bottom));
  const months = dateAxis(dates, plot, width, lettering, words);
  const heading = caption(chart, width, lettering);
  const changeNames = changeLabels(
    changes.map((change) => ({ ...change, x: x(change.date) })),
    headroom - lineHeight / 2,
    width,
    lettering,
    words,
  );
  // The trend's name stays on its own side of a change, or it would read as the trend of the scores before.
  const trendStart = Math.max(
    left,
    ...changes.map(({ date }) => x(date)).filter((at) => at <= (trend[0]?.[0] ?? 0)),
  );
  const inPlot = plotLabels(
    [
      { ...trendName(chart, words), runs: [trend], pen: PENS.trend, room: { ...plot, left: trendStart } },
      {
        name: words.chart.independent,
        runs: series.independent,
        pen: PENS.independent,
        marker: 'square',
        room: plot,
      },
      { name: words.chart.aimLine, runs: [aimLine], pen: PENS.aim, room: plot },
    ],
    [...series.scores, ...changeLines, ...levels.map(({ value }) => across(value))],
    lettering,
  );
  const below = legend(inPlot.crowded, height, width, lettering);
  const gaps = inPlot.labels.map(({ box }) => grown(box, 1));

  const strokes = [
    lines(PENS.grid, ...axis.ticks.flatMap((tick) => lineAround(gaps, y(tick), plot))),
    lines(PENS.axis, ...months.ticks.map((at) => upright(at, bottom, bottom + 4))),
    lines(PENS.change, ...changeLines),
    ...levels.map(({ pen, value }) => lines(pen, across(value))),
    lines(PENS.aim, aimLine),
    lines(PENS.leader, ...inPlot.leaders),
    lines(PENS.trend, trend),
    ...series.strokes,
    ...heading.strokes,
    ...below.strokes,
  ];
  const beside = { left: right + GAP, top: headroom, bottom: bottom + lineHeight / 2 };
  const labels = [
    ...heading.labels,
    ...changeNames.labels,
    ...axis.ticks.map((tick) => label(lettering, formatTick(aim, tick, words), [left - GAP, y(tick)], 'end')),
    ...months.labels,
    ...levelLabels(
      levels.map((level) => ({ ...level, y: y(level.value) })),
      beside,
      lettering,
    ),
    ...inPlot.labels,
    ...below.labels,
  ];
  return {
    height: height + below.height,
    strokes: visible(strokes),
    labels,
    notes: changeNames.notes,
    points: series.points,
  };
}
