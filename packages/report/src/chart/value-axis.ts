import { formatNumber, definitionOf, type Aim, type MeasureDefinition } from '@iep/domain';
import type { Words } from '../words';
import { extentOf, valuesOf, type Chart, type Extent } from './chart-data';

/** A value beside the plot. A unit is left to the axis's caption, since it may be long. */
export function formatLevel(aim: Aim, value: number, words: Words): string {
  const { bounded, inSeconds } = definitionOf(aim.measure);
  return bounded || inSeconds ? words.format.value(aim, value) : formatNumber(value, 9);
}

/** Shorter than a level: "3" on a rubric, and a time in one unit, such as "1.5 min". */
export function formatTick(aim: Aim, value: number, words: Words): string {
  const { kind, inSeconds } = definitionOf(aim.measure);
  if (kind === 'rating' || (inSeconds && value === 0)) return formatNumber(value);
  if (!inSeconds) return formatLevel(aim, value, words);
  const unit = ([3600, 60] as const).find((size) => value >= size && value % (size / 2) === 0) ?? 1;
  return `${formatNumber(value / unit, 9)} ${words.chart.timeUnits[unit]}`;
}

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const CLOCK_STEPS = [
  1,
  2,
  5,
  10,
  15,
  30,
  ...[1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720, 1440].map((minutes) => minutes * 60),
];
const MOST_STEPS = 5;
const SMALLEST_SPAN = 0.000001;

function roundStep(shortest: number, { inSeconds, wholeScores }: MeasureDefinition): number {
  const power = 10 ** Math.floor(Math.log10(shortest));
  const steps = [
    ...(inSeconds && shortest >= 1 ? CLOCK_STEPS : []),
    ...ROUND_STEPS.map((size) => size * power),
  ];
  return steps.find((size) => size >= shortest && (!wholeScores || Number.isInteger(size))) ?? 1;
}

/** A measure with a scale of its own shows all of it. The others start at zero and end on a round number. */
export function valueAxis(chart: Chart, roomForSteps: number): Extent & { ticks: number[] } {
  const measure = definitionOf(chart.aim.measure);
  const { min, max, bounded } = measure;
  const { lowest, highest } = extentOf([min, ...(bounded ? [max] : []), ...valuesOf(chart)]);
  const span = Math.max(highest - lowest || 1, SMALLEST_SPAN);
  const shortest = span / Math.max(1, Math.min(MOST_STEPS, Math.floor(roomForSteps)));
  const step = roundStep(shortest, measure);
  const count = Math.ceil(span / step);
  const stepsFrom = (start: number) => Array.from({ length: count + 1 }, (_, index) => start + index * step);
  if (!bounded || span % step === 0)
    return { lowest, highest: lowest + count * step, ticks: stepsFrom(lowest) };

  // A rubric of 1 to 30 reads 1, 10, 20, 30: its ends, and the round numbers that are clear of them.
  const between = stepsFrom(0).filter((tick) => Math.min(tick - lowest, highest - tick) >= shortest * 0.7);
  return { lowest, highest, ticks: [lowest, ...between, highest] };
}
