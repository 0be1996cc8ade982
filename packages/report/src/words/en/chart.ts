import { countOf, formatNumber, formatSeconds, MEASURES, type MeasureKind, type Scale } from '@iep/domain';

const AXES: Partial<Record<MeasureKind, string>> = {
  trials: 'Percent correct',
  interval: 'Percent of intervals',
  task_analysis: 'Percent of steps done',
  latency: 'Time to begin',
};

/** A longer unit is left to the axis. */
const LONGEST_TREND_UNIT = 6;

/** "+1.8 points a week". The minus is a dash, since the report's main typeface has no minus sign. */
function weeklyChange({ measure, unit }: Scale, perWeek: number, [up, down] = ['+', '–']): string {
  const { valueNames, inSeconds, bounded, kind } = MEASURES[measure ?? 'number'];
  // Two digits, so that a slow change never reads as none.
  const size = Number(
    Math.abs(perWeek) < 10 ? Math.abs(perWeek).toPrecision(2) : Math.abs(perWeek).toFixed(0),
  );
  if (size < 0.00001) return 'flat';
  if (valueNames) return `toward ${valueNames[Number(perWeek > 0)]}`;
  const sign = perWeek > 0 ? up : down;
  if (inSeconds) return `${sign}${formatSeconds(size)} a week`;
  if (bounded && kind !== 'rating') return `${sign}${countOf(size, 'point')} a week`;
  return `${sign}${formatNumber(size)}${unit && unit.length <= LONGEST_TREND_UNIT ? ` ${unit}` : ''} a week`;
}

export const CHART_WORDS = {
  aimLine: 'Aim line',
  trend: 'Trend',
  weeklyChange,
  independent: 'Independent',
  prompted: 'Prompted',
  axis: ({ measure, unit }: Scale) => {
    if (!measure) return unit ?? 'Score';
    const { kind, label, min, max, perMinutes } = MEASURES[measure];
    if (kind === 'rating') return `${label}, ${min} to ${max}`;
    if (perMinutes) return `Times per ${perMinutes === 1 ? 'minute' : 'hour'}`;
    return AXES[kind] ?? unit ?? label;
  },
  timeUnits: { 3600: 'hr', 60: 'min', 1: 'sec' },
  empty: 'No scores yet',
  numberedChange: (number: number, date: string, label: string) => `Line ${number}, ${date}: ${label}`,

  point: (value: string, date: string) => `${value} on ${date}`,
  oneScore: (point: string) => `Chart of 1 score: ${point}.`,
  scores: (count: number, first: string, last: string) =>
    `Chart of ${countOf(count, 'score')}, from ${first} to ${last}.`,
  spread: (lowest: string, highest: string) => `Lowest ${lowest}, highest ${highest}.`,
  aim: (from: string, to: string) => `The aim line runs from the baseline, ${from}, to the target, ${to}.`,
  trendSince: (scale: Scale, perWeek: number, date: string) =>
    `Trend ${weeklyChange(scale, perWeek, ['up ', 'down '])} since ${date}.`,
  independence: (points: string[]) => `Independent: ${points.join(', and later ')}.`,
  promptedScores: (count: number) => `${countOf(count, 'score was', 'scores were')} prompted as a whole.`,
  change: (date: string, label: string) => `Instruction changed on ${date}: ${label}.`,
};
