import {
  addDays,
  hasLevelsByTrial,
  independentTrials,
  isWithin,
  trialsPercent,
  type Aim,
  type CalendarDate,
  type DateRange,
  type Language,
  type Progress,
  type ScoredEntry,
} from '@iep/domain';

interface ChartPoint {
  date: CalendarDate;
  value: number;
  /** From before the chosen range. It is drawn for context, and counts in none of the range's figures. */
  earlier: boolean;
  /** The percent that was correct with no prompt, where help was noted by trial. */
  independent: number | null;
  /** Whether a prompt was noted for the entry as a whole. */
  prompted: boolean;
}

export interface Chart {
  language: Language;
  aim: Aim;
  /** Oldest first. */
  points: ChartPoint[];
  trend: Progress['trend'];
}

function pointOf(score: ScoredEntry, earlier: boolean, amongLevels: boolean): ChartPoint {
  const { sessionDate, value, attempts, promptLevel } = score;
  const independent = independentTrials(score, amongLevels);
  return {
    date: sessionDate,
    value,
    earlier,
    independent: independent !== null && attempts ? trialsPercent(independent, attempts) : null,
    prompted: promptLevel !== null && promptLevel !== 'independent',
  };
}

/** Its points are `scores`, one for one. */
export function chartOf({ aim, scores, summary, trend }: Progress, language: Language = 'en'): Chart {
  const earlierCount = scores.length - summary.scored;
  const amongLevels = scores.some(hasLevelsByTrial);
  return {
    language,
    aim,
    trend,
    points: scores.map((score, index) => pointOf(score, index < earlierCount, amongLevels)),
  };
}

export type Level = Pick<ChartPoint, 'date' | 'value'>;

/** Null when there is no path to draw: an end is unset, or the goal is to hold a level. */
export function aimLineOf({ baseline, target, startDate, dueDate }: Aim): [Level, Level] | null {
  if (baseline === null || target === null || baseline === target || dueDate <= startDate) return null;
  return [
    { date: startDate, value: baseline },
    { date: dueDate, value: target },
  ];
}

/** From the goal's start to its due date, widened to take in any score outside them. */
export function datesOf({ aim, points }: Chart): DateRange {
  const { startDate, dueDate } = aim;
  const dates = [dueDate, ...[...points.slice(0, 1), ...points.slice(-1)].map(({ date }) => date)];
  const from = dates.reduce((a, b) => (a < b ? a : b), startDate);
  return { from, to: dates.reduce((a, b) => (a > b ? a : b), addDays(from, 1)) };
}

/** The changes of instruction that fall within the chart. */
export function changesOf(chart: Chart): Aim['instructionChanges'] {
  const dates = datesOf(chart);
  return chart.aim.instructionChanges.filter(({ date }) => isWithin(date, dates));
}

export interface Extent {
  lowest: number;
  highest: number;
}

export const extentOf = (values: number[]): Extent => ({
  lowest: values.reduce((a, b) => Math.min(a, b), Infinity),
  highest: values.reduce((a, b) => Math.max(a, b), -Infinity),
});

/** Every value that the chart has to show. */
export const valuesOf = ({ aim, points }: Chart): number[] =>
  [aim.baseline, aim.target, ...points.map(({ value }) => value)].filter((value) => value !== null);
