import { formatNumber, formatValue, MEASURES, type Aim } from '@iep/domain';
import { extentOf, valuesOf, type Chart, type Extent } from './chart-data';

/** A value beside the plot. A unit is left to the axis's caption, since it may be long. */
export const formatLevel = (aim: Aim, value: number): string =>
  aim.measure && MEASURES[aim.measure].bounded ? formatValue(aim, value) : formatNumber(value, 9);

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_STEPS = 5;
const SMALLEST_SPAN = 0.000001;

/** A measure with a scale of its own shows all of it. The others start at zero and end on a round number. */
export function valueAxis(chart: Chart, roomForSteps: number): Extent & { ticks: number[] } {
  const { min, max, bounded, wholeScores } = MEASURES[chart.aim.measure ?? 'number'];
  const values = extentOf([min, ...(bounded ? [max] : []), ...valuesOf(chart)]);
  const span = Math.max(values.highest - values.lowest || 1, SMALLEST_SPAN);
  const shortest = span / Math.max(1, Math.min(MOST_STEPS, Math.floor(roomForSteps)));
  const power = 10 ** Math.floor(Math.log10(shortest));
  const step =
    ROUND_STEPS.map((size) => size * power).find(
      (size) => size >= shortest && (!wholeScores || Number.isInteger(size)),
    ) ?? 1;

  const count = Math.ceil(span / step);
  const lowest = values.lowest;
  const highest = bounded ? lowest + span : lowest + count * step;
  const ticks = Array.from({ length: count + 1 }, (_, index) => lowest + index * step);
  return { lowest, highest, ticks: ticks.filter((tick) => tick <= highest) };
}
