import type { Aim, CalendarDate, Progress } from '@iep/domain';

export interface ChartPoint {
  date: CalendarDate;
  value: number;
  /** From before the chosen range. It is drawn for context, and counts in none of the range's figures. */
  earlier: boolean;
}

export interface Chart {
  aim: Aim;
  /** Oldest first. */
  points: ChartPoint[];
}

export function chartOf({ aim, scores, summary }: Progress): Chart {
  const earlierCount = scores.length - summary.scored;
  return {
    aim,
    points: scores.map(({ sessionDate, value }, index) => ({
      date: sessionDate,
      value,
      earlier: index < earlierCount,
    })),
  };
}

type Level = Pick<ChartPoint, 'date' | 'value'>;

/** Null when there is no path to draw: an end is unset, or the goal is to hold a level. */
export function aimLineOf({ baseline, target, startDate, dueDate }: Aim): [Level, Level] | null {
  if (baseline === null || target === null || baseline === target || dueDate <= startDate) return null;
  return [
    { date: startDate, value: baseline },
    { date: dueDate, value: target },
  ];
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
