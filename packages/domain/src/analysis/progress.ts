import type { CalendarDate, DateRange } from '../dates';
import { entriesAgainst, entriesWithin, isScored, totalMinutes, type ScoredEntry } from '../entries';
import { aimOf, type Aim } from '../goals';
import { remembered } from '../remembered';
import type { Entry, Goal, Objective, StudentRecord } from '../schemas/record';
import { masteryOf, type Mastery } from './mastery';
import { outlookOf, type Outlook, type OutlookBasis } from './outlook';
import { median } from './statistics';
import { summarize, type Summary } from './summary';
import { trendOf, type Trend } from './trend';

export const ALL_TIME: DateRange = { from: '0001-01-01', to: '9999-12-31' };

/** Everything so far. Unlike `ALL_TIME`, it lets the outlook see that a due date has passed since the last score. */
export const upTo = (today: CalendarDate): DateRange => ({ from: ALL_TIME.from, to: today });

/** The figures of a goal itself, or of one objective. */
export interface Progress {
  /** With only the changes of instruction made by the range's end. */
  aim: Aim;
  /** The entries in the range, and their figures. */
  entries: Entry[];
  summary: Summary;
  /** Every score up to the range's end: the evidence for mastery, trend and outlook. */
  scores: ScoredEntry[];
  mastery: Mastery;
  trend: Trend | null;
  /** The median of the last three scores. Null with fewer. */
  recentLevel: number | null;
  outlook: Outlook;
  outlookBasis: OutlookBasis;
}

export interface GoalProgress extends Progress {
  goal: Goal;
  objectives: (Progress & { objective: Objective })[];
  /** The minutes in the range on the goal and its objectives, each counted once. */
  totalMinutes: number;
  /** The school's breaks, in which no data is due. */
  breaks: DateRange[];
}

function progressOf(allEntries: Entry[], wholeAim: Aim, range: DateRange, breaks: DateRange[]): Progress {
  const instructionChanges = wholeAim.instructionChanges.filter(({ date }) => date <= range.to);
  const aim = { ...wholeAim, instructionChanges };
  const entries = entriesWithin(allEntries, range);
  const scores = allEntries.filter(isScored).filter(({ sessionDate }) => sessionDate <= range.to);
  const [mastery, trend] = [masteryOf(scores, aim), trendOf(scores, aim)];
  const asOf = range.to === ALL_TIME.to ? (scores.at(-1)?.sessionDate ?? aim.startDate) : range.to;
  return {
    aim,
    entries,
    summary: summarize(entries),
    scores,
    mastery,
    trend,
    recentLevel: scores.length < 3 ? null : median(scores.slice(-3).map(({ value }) => value)),
    ...outlookOf({ scores, aim, mastery, trend, breaks, asOf }),
  };
}

export function goalProgress(record: StudentRecord, goal: Goal, range: DateRange = ALL_TIME): GoalProgress {
  const entries = record.entries.filter(({ goalId }) => goalId === goal.id);
  const progressFor = (objective?: Objective) =>
    progressOf(
      entriesAgainst(entries, goal.id, objective?.id),
      aimOf(record, goal, objective),
      range,
      record.breaks,
    );
  return {
    ...progressFor(),
    goal,
    objectives: goal.objectives.map((objective) => ({ ...progressFor(objective), objective })),
    breaks: record.breaks,
    totalMinutes: totalMinutes(entriesWithin(entries, range)),
  };
}

/** Up to today, or with null, up to the last score. Worked out once for all the screens that show it. */
export const progressSoFar = remembered(
  (record: StudentRecord, goal: Goal, today: CalendarDate | null): GoalProgress =>
    goalProgress(record, goal, today ? upTo(today) : ALL_TIME),
  ({ id }, today) => `${id}/${today}`,
);
