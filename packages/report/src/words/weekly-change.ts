import { definitionOf, type Scale } from '@iep/domain';

/** A longer unit is left to the axis. */
const LONGEST_TREND_UNIT = 6;

/** How a trend is told: as flat, toward yes or no, or as an amount of seconds, percentage points or units. */
export function weeklyChangeOf({ measure, unit }: Scale, perWeek: number) {
  const { valueNames, inSeconds, bounded, kind } = definitionOf(measure);
  // Two digits, so that a slow change never reads as none.
  const size = Number(
    Math.abs(perWeek) < 10 ? Math.abs(perWeek).toPrecision(2) : Math.abs(perWeek).toFixed(0),
  );
  const amount = inSeconds ? 'seconds' : bounded && kind !== 'rating' ? 'points' : 'units';
  return {
    as: size < 0.00001 ? 'flat' : valueNames ? 'answer' : amount,
    size,
    unit: unit && unit.length <= LONGEST_TREND_UNIT ? ` ${unit}` : '',
  } as const;
}
