import {
  countOf,
  formatNumber,
  formatSeconds,
  formatValue,
  MEASURES,
  type MeasureKind,
  type Scale,
} from '@iep/domain';
import { weeklyChangeOf } from '../weekly-change';

const AXES: Partial<Record<MeasureKind, string>> = {
  trials: 'Percent correct',
  interval: 'Percent of intervals',
  task_analysis: 'Percent of steps done',
  latency: 'Time to begin',
};

/** "+1.8 points a week". The minus is a dash, since the report's main typeface has no minus sign. */
function weeklyChange(scale: Scale, perWeek: number, [up, down] = ['+', '–']): string {
  const { as, size, unit } = weeklyChangeOf(scale, perWeek);
  if (as === 'flat') return 'flat';
  if (as === 'answer') return `toward ${formatValue(scale, Number(perWeek > 0))}`;
  const amount = {
    seconds: formatSeconds(size),
    points: countOf(size, 'point'),
    units: formatNumber(size) + unit,
  };
  return `${perWeek > 0 ? up : down}${amount[as]} a week`;
}

export const chart = {
  aimLine: 'Aim line',
  trend: 'Trend',
  trendWithHelp: 'Trend with help',
  trendIncludesHelp: 'The trend follows the scores with help.',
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
