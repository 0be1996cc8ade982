import {
  AREA_LABELS,
  DIRECTION_LABELS,
  formatSeconds,
  GOAL_STATUS_LABELS,
  independentTrials,
  isPercentage,
  definitionOf,
  MISSED_REASON_LABELS,
  PROMPT_LABELS,
  type Entry,
  type Goal,
  type Measure,
  type Objective,
} from '@iep/domain';
import { measureLabel } from '../cells/choices';
import { guardText } from '../cells/guarded-text';
import { ANY_HELP, writeTrials } from '../cells/help';
import { writeInstructionChanges, writeIntervals, writeLines } from '../cells/lists';
import type { Column } from '../columns';

export type Row = Partial<Record<Column, string | number | null>>;

// Every digit, and never an exponent.
const EXACT = new Intl.NumberFormat('en-US', { useGrouping: false, maximumSignificantDigits: 17 });

function valueCell(measure: Measure | null, value: number | null): string | null {
  if (value === null) return null;
  const { valueNames, inSeconds, perMinutes } = definitionOf(measure);
  const digits = valueNames?.[value] ?? EXACT.format(value);
  // Not 2:30, of which a spreadsheet makes a time of day.
  if (inSeconds) return value === Number(value.toFixed(6)) ? formatSeconds(value) : `${digits} sec`;
  if (perMinutes) return `${digits} per ${perMinutes === 1 ? 'minute' : 'hour'}`;
  return isPercentage(measure) ? `${digits}%` : digits;
}

function scoreCell({ measure, missedReason, correct, attempts, count, observedMinutes, value }: Entry) {
  if (missedReason) return MISSED_REASON_LABELS[missedReason];
  // Not 7/10, of which a spreadsheet makes a date.
  if (attempts !== null) return `${correct} of ${attempts}`;
  const shown = valueCell(measure, value);
  return observedMinutes === null ? shown : `${count} in ${EXACT.format(observedMinutes)} min (${shown})`;
}

export function scoreCells(entry: Entry): Row {
  const independent = independentTrials(entry);
  return {
    score: scoreCell(entry),
    promptLevel: entry.promptLevel && PROMPT_LABELS[entry.promptLevel],
    independent: independent === null ? null : `${independent} of ${entry.attempts}`,
    trials: guardText(writeTrials(entry.measure, entry)),
    voidReason: guardText(entry.voidReason),
  };
}

export const aimCells = (
  measure: Measure | null,
  { baseline, target, dueDate, status }: Goal | Objective,
): Row => ({
  baseline: valueCell(measure, baseline),
  target: valueCell(measure, target),
  dueDate,
  status: GOAL_STATUS_LABELS[status],
});

export function goalCells(goal: Goal): Row {
  const { title, area, text, measure, unit, direction, mastery, tracksPrompts, startDate } = goal;
  return {
    goalTitle: guardText(title),
    area: area && AREA_LABELS[area],
    goal: guardText(text),
    measure: measure && measureLabel(measure),
    unit: guardText(unit),
    direction: DIRECTION_LABELS[direction],
    mastery: `${mastery.n} of ${mastery.of}${mastery.by === 'days' ? ' days' : ''}`,
    mostHelp: mastery.mostHelp ? PROMPT_LABELS[mastery.mostHelp] : tracksPrompts ? ANY_HELP : null,
    goalStart: startDate,
  };
}

/** These run to several lines, so only a goal's first row has them. */
export const setupCells = ({ steps, intervals, instructionChanges }: Goal): Row => ({
  steps: writeLines(steps),
  intervals: intervals && writeIntervals(intervals),
  instructionChanges: writeInstructionChanges(instructionChanges),
});
