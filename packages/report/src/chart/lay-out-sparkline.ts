import { aimLineOf, datesOf, extentOf, valuesOf, type Chart, type Level } from './chart-data';
import { dateScale } from './date-axis';
import { dots, lines, PENS, visible, type Position, type Stroke } from './drawing';
import { thinned } from './geometry';
import { linearScale } from './scale';

const DOT = 5;
/** A pixel of a sharp screen. */
const COLUMN = 0.5;

/** The scores against the aim line, with a dot on the latest and no labels. */
export function layOutSparkline(chart: Chart, width: number, height: number): Stroke[] {
  const { lowest, highest } = extentOf(valuesOf(chart));
  const x = dateScale(datesOf(chart), DOT / 2, width - DOT / 2);
  const y = linearScale([lowest, highest], [height - DOT / 2, DOT / 2]);
  const place = ({ date, value }: Level): Position => [x(date), y(value)];
  const positions = chart.points.map(place);
  return visible([
    lines({ ...PENS.aim, width: 1, dash: [2, 3] }, aimLineOf(chart.aim)?.map(place) ?? []),
    lines(PENS.scores, thinned(positions, COLUMN)),
    dots('accent', DOT, positions.slice(-1)),
  ]);
}
