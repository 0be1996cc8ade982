import type { CalendarDate, Progress } from '@iep/domain';
import { changesOf, type Chart, type ChartPoint, type Extent, type Level } from './chart-data';
import { lines, PENS, type Position, type Stroke } from './drawing';
import { pointsOf } from './geometry';
import { markers } from './markers';

type Place = (level: Level) => Position;

/** Scores under one way of teaching are not joined to those under the next. */
function runsOf(points: ChartPoint[], changeDates: CalendarDate[]): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    if (!before || changeDates.some((date) => before.date < date && date <= point.date)) runs.push([]);
    runs.at(-1)?.push(point);
  });
  return runs;
}

const LARGEST_MARKER = 7;

function markerSize(positions: Position[]): number {
  const gaps = Float64Array.from(positions.slice(1), (at, index) => at[0] - (positions[index] ?? at)[0]);
  const usualGap = gaps.sort()[Math.floor(gaps.length / 2)] ?? 0;
  return positions.length < 8 ? LARGEST_MARKER : Math.min(Math.max(usualGap, 4.5), LARGEST_MARKER);
}

/** Whether the chart has a second series, and so has to say which one the trend follows. */
export const showsHelp = ({ points }: Chart): boolean =>
  points.some(({ independent, value }) => independent !== null && independent !== value);

/** The scores and their independent part: the lines that each makes, and what draws them. */
export function scoreSeries(
  chart: Chart,
  place: Place,
): Record<'scores' | 'independent', Position[][]> & { strokes: Stroke[] } {
  const { points } = chart;
  const changeDates = changesOf(chart).map(({ date }) => date);
  const unaided = points
    .filter(({ independent }) => independent !== null)
    .map((point) => ({ ...point, value: point.independent ?? 0 }));
  const joined = (some: ChartPoint[]) => runsOf(some, changeDates).map((run) => run.map(place));
  const marked = (some: ChartPoint[]) => some.map((point) => ({ at: place(point), hollow: point.earlier }));
  const [scores, independent] = [joined(points), joined(unaided)];
  const size = markerSize(pointsOf(scores));
  return {
    scores,
    independent,
    strokes: [
      lines(PENS.independent, ...independent),
      ...markers('square', PENS.independent.ink, size * 1.2, marked(unaided)),
      lines({ ...PENS.scores, width: (PENS.scores.width * size) / LARGEST_MARKER }, ...scores),
      ...markers('dot', 'accent', size, marked(points.filter(({ prompted }) => !prompted))),
      ...markers('triangle', 'accent', size, marked(points.filter(({ prompted }) => prompted))),
    ],
  };
}

/** A fitted line can pass 100% or zero. It is cut where it leaves the scale, since moving its end would change its slope. */
export function trendLine(trend: Progress['trend'], { lowest, highest }: Extent, place: Place): Position[] {
  if (!trend) return [];
  const { from, to } = trend;
  const [[x1], [x2]] = [place(from), place(to)];
  return [from, to].map(({ value }, end) => {
    const within = Math.min(Math.max(value, lowest), highest);
    const share =
      within === value || from.value === to.value ? end : (within - from.value) / (to.value - from.value);
    const along = Math.min(Math.max(share, 0), 1);
    return [x1 + along * (x2 - x1), place({ date: from.date, value: within })[1]];
  });
}
