import { formatNumber, formatValue, MEASURES, type Aim } from '@iep/domain';
import { scaleLinear } from 'd3-scale';
import { extentOf, valuesOf, type Chart, type Extent } from './chart-data';

/** A value beside the plot. A unit is left to the axis's caption, since it may be long. */
export const formatLevel = (aim: Aim, value: number): string =>
  aim.measure && MEASURES[aim.measure].bounded ? formatValue(aim, value) : formatNumber(value, 9);

/** A measure with a scale of its own shows all of it. The others start at zero and end on a round number. */
export function valueAxis(chart: Chart, roomForTicks: number): Extent & { ticks: number[] } {
  const { min, max, bounded, wholeScores } = MEASURES[chart.aim.measure ?? 'number'];
  const values = extentOf([min, ...(bounded ? [max] : []), ...valuesOf(chart)]);
  const top = values.highest > values.lowest ? values.highest : values.lowest + 1;

  for (let count = 5; ; count--) {
    const scale = scaleLinear().domain([values.lowest, top]);
    if (!bounded) scale.nice(count);
    const { lowest, highest } = extentOf(scale.domain());
    const ticks = scale.ticks(count).filter((tick) => !wholeScores || Number.isInteger(tick));
    const [first = lowest, second = highest] = ticks;
    if ((highest - lowest) / (second - first) <= roomForTicks) return { lowest, highest, ticks };
    if (count === 2) return { lowest, highest, ticks: [lowest, highest] };
  }
}
