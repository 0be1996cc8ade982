import type { CalendarDate, Progress } from '@iep/domain';
import { changesOf, type Chart, type Extent, type Level } from './chart-data';
import { lines, PENS, type Position, type Stroke } from './drawing';
import { thinned } from './geometry';
import { markers, type Marker } from './markers';

type Place = (level: Level) => Position;

/** A score where it is drawn. */
interface Placed extends Marker {
  date: CalendarDate;
}

/** Scores under one way of teaching are not joined to those under the next. */
function runsOf(points: Placed[], changeDates: CalendarDate[]): Position[][] {
  const runs: Position[][] = [];
  points.forEach(({ date, at }, index) => {
    const before = points[index - 1]?.date;
    if (!before || (before !== date && changeDates.some((change) => before < change && change <= date)))
      runs.push([]);
    runs.at(-1)?.push(at);
  });
  // Only within a day, which changes nothing however far a PDF is enlarged.
  return runs.map((run) => thinned(run));
}

const LARGEST_MARKER = 7;

function markerSize(positions: Position[]): number {
  const gaps = new Float64Array(positions.slice(1).map((at, index) => at[0] - (positions[index] ?? at)[0]));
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
): Record<'scores' | 'independent', Position[][]> & { points: Position[]; strokes: Stroke[] } {
  const changeDates = changesOf(chart).map(({ date }) => date);
  const all = chart.points.map((point) => ({
    date: point.date,
    at: place(point),
    hollow: point.earlier,
    prompted: point.prompted,
  }));
  const unaided = chart.points
    .filter(({ independent }) => independent !== null)
    .map(({ date, independent, earlier }) => ({
      date,
      at: place({ date, value: independent ?? 0 }),
      hollow: earlier,
    }));
  const [scores, independent] = [runsOf(all, changeDates), runsOf(unaided, changeDates)];
  const points = all.map(({ at }) => at);
  const size = markerSize(points);
  return {
    points,
    scores,
    independent,
    strokes: [
      lines(PENS.independent, ...independent),
      ...markers('square', PENS.independent.ink, size * 1.2, unaided),
      lines({ ...PENS.scores, width: (PENS.scores.width * size) / LARGEST_MARKER }, ...scores),
      ...markers(
        'dot',
        'accent',
        size,
        all.filter(({ prompted }) => !prompted),
      ),
      ...markers(
        'triangle',
        'accent',
        size,
        all.filter(({ prompted }) => prompted),
      ),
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
