/** Names the sloping lines inside the plot, each where it is clearest. */
import {
  label,
  lineHeightOf,
  type Box,
  type Label,
  type Lettering,
  type Pen,
  type Position,
} from './drawing';
import { distance, grown, nearestIn, overlap, pointsOf, touching } from './geometry';

export interface NamedLine {
  name: string;
  /** The name in two rows, for a tight place. */
  stacked?: string[];
  runs: Position[][];
  pen: Pen;
  marker?: 'square';
  /** The part of the plot in which its name may sit. */
  room: Box;
}

const CLEARANCE = 3;
/** A name farther than this from its line, or as near to another, is tied to it by a leader. */
const BESIDE = 9;
const FARTHEST = 40;
/** In pixels of distance from the line. */
const COSTS = { leader: 14, stacked: 6, atStart: 8 };
const ANCHORS = 12;
const GRID = { columns: 28, rows: 14 };

const spread = (from: number, to: number, steps: number): number[] =>
  from > to ? [] : Array.from({ length: steps + 1 }, (_, index) => from + ((to - from) * index) / steps);

/** A few places along a line at which its name may point. */
function anchorsOf(runs: Position[][]): Position[] {
  const points = pointsOf(runs);
  const [first, last] = points;
  if (runs.length === 1 && points.length === 2 && first && last)
    return spread(0.1, 1, ANCHORS).map((share) => [
      first[0] + share * (last[0] - first[0]),
      first[1] + share * (last[1] - first[1]),
    ]);
  const every = Math.ceil(points.length / ANCHORS);
  return points.filter((_, index) => (points.length - 1 - index) % every === 0);
}

/** Every place in the room for a name of this size, with its way to the line. */
function placesFor(width: number, height: number, room: Box, anchors: Position[]) {
  const places: { box: Box; anchor: Position; gap: number }[] = [];
  const tops = spread(room.top, room.bottom - height, GRID.rows);
  for (const left of spread(room.left + CLEARANCE, room.right - width, GRID.columns)) {
    const right = left + width;
    const near = anchors.filter(([x]) => x > left - FARTHEST && x < right + FARTHEST);
    for (const top of tops) {
      const box = { left, top, right, bottom: top + height };
      let anchor: Position | undefined;
      let gap = Infinity;
      for (const point of near) {
        if (point[1] < top - FARTHEST || point[1] > box.bottom + FARTHEST) continue;
        const way = distance(point, nearestIn(box, point));
        if (way >= gap) continue;
        anchor = point;
        gap = way;
      }
      if (anchor && gap <= FARTHEST) places.push({ box, anchor, gap });
    }
  }
  return places;
}

function bestPlace(
  { name, stacked, runs, room }: NamedLine,
  touchesOthers: (box: Box) => boolean,
  boxes: Box[],
  lettering: Lettering,
) {
  const [anchors, touchesOwn] = [anchorsOf(runs), touching(runs)];

  let best: { box: Box; anchor: Position; rows: string[]; hasLeader: boolean } | undefined;
  let lowest = Infinity;
  for (const rows of stacked ? [[name], stacked] : [[name]]) {
    const costOf = (gap: number, anchor: Position, hasLeader: boolean) =>
      gap +
      COSTS.leader * Number(hasLeader) +
      COSTS.stacked * (rows.length - 1) +
      (COSTS.atStart * (room.right - anchor[0])) / (room.right - room.left);
    const [width, height] = [Math.max(...rows.map(lettering.widthOf)), rows.length * lineHeightOf(lettering)];
    for (const { box, anchor, gap } of placesFor(width, height, room, anchors)) {
      // Looking for what is in the way is the slow part, so a place that cannot win is spared it.
      if (costOf(gap, anchor, gap > BESIDE) >= lowest) continue;
      const clear = grown(box, CLEARANCE);
      if (boxes.some((other) => overlap(other, clear)) || touchesOwn(clear) || touchesOthers(clear)) continue;
      const hasLeader = gap > BESIDE || touchesOthers(grown(box, BESIDE));
      const cost = costOf(gap, anchor, hasLeader);
      if (cost < lowest) [best, lowest] = [{ box, anchor, rows, hasLeader }, cost];
    }
  }
  return best;
}

/** Earlier lines choose first. Those with no clear place nearby are `crowded`. */
export function plotLabels(named: NamedLine[], unnamed: Position[][], lettering: Lettering) {
  const result = { labels: [] as Label[], leaders: [] as Position[][], crowded: [] as NamedLine[] };
  const lineHeight = lineHeightOf(lettering);
  for (const line of named.filter(({ runs }) => runs.some((run) => run.length > 0))) {
    const others = named.flatMap((other) => (other === line ? [] : other.runs));

    const place = bestPlace(
      line,
      touching([...unnamed, ...result.leaders, ...others]),
      result.labels.map(({ box }) => box),
      lettering,
    );
    if (!place) {
      result.crowded.push(line);
      continue;
    }
    const { box, rows, anchor, hasLeader } = place;
    const middle = (box.left + box.right) / 2;
    result.labels.push(
      ...rows.map((text, row) =>
        label(lettering, text, [middle, box.top + (row + 0.5) * lineHeight], 'middle', line.pen.ink),
      ),
    );
    if (hasLeader)
      result.leaders.push([anchor, nearestIn(grown(box, 1), anchor)].sort((a, b) => a[0] - b[0]));
  }
  return result;
}
