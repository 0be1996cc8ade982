import {
  EntryNote,
  GoalInput,
  GoalText,
  ObjectiveText,
  OptionalText,
  ServiceInput,
  StudentInput,
  VoidInput,
  type CalendarDate,
} from '@iep/domain';
import type * as v from 'valibot';
import { readAttendance } from '../cells/attendance';
import { readArea, readDirection, readGrade, readMastery, readMeasure, readStatus } from '../cells/choices';
import { readDate } from '../cells/dates';
import { readMostHelp, readPromptLevel, readTrials } from '../cells/help';
import { spelledOut } from '../cells/letter-marks';
import {
  readAccommodations,
  readBreaks,
  readInstructionChanges,
  readIntervals,
  readSteps,
  readTerms,
} from '../cells/lists';
import { missedReasonOf, readMark } from '../cells/marks';
import { readDistrictId } from '../cells/names';
import { hasDecimalComma, readCount, readMinutes, readObservedMinutes } from '../cells/numbers';
import { fractionInDate, retyper } from '../cells/retyping';
import { isDitto, meansNothing } from '../cells/words';
import { yearAsker } from '../cells/years';
import type { Column } from '../columns';
import type { Findings } from '../findings';
import type { Cell, DateOrder } from '../interpretation';
import { checked } from '../problems';
import { distinctCells, type MappedRow, type Source } from './mapped-row';

export interface TabSettings {
  orders: Map<Column, DateOrder>;
  today: CalendarDate;
  findings: Findings;
}

const LONGEST_RECORDER = 60 + ' (by link)'.length;

const textOf =
  <Schema extends v.GenericSchema>(schema: Schema) =>
  (cell: Cell) =>
    checked(cell, schema);

/** How each column of one tab is read. A cell that says nothing is null. */
export function readersFor(
  rows: MappedRow[],
  { tab, isExport }: Source,
  { orders, today, findings }: TabSettings,
) {
  const ask = findings.askAbout(`tab ${tab.name}`);
  const marks = (['score', 'baseline', 'target'] as const).flatMap((column) =>
    distinctCells(rows, column).map(({ text }) => text),
  );
  const decimalCommas = tab.hasSemicolons || marks.some(hasDecimalComma);
  const yearOf = yearAsker(today, ask);

  /** In an export, a note that says “N/A” or a goal that says “Same” is what somebody typed. */
  const unlessBlank =
    <Value>(read: (cell: Cell) => Value) =>
    (cell: Cell) =>
      !isExport && meansNothing(cell.text) ? null : read(cell);
  const dates = (column: Column) =>
    unlessBlank((cell) => readDate(cell, orders.get(column) ?? 'month first', yearOf));
  function markIn(column: Column) {
    const retype = retyper(marks, findings.askAbout(`tab ${tab.name}, ${column}`));
    return (cell: Cell) => {
      const text = retype(cell);
      return text === null ? null : readMark(cell, decimalCommas, text);
    };
  }
  const scoreIn = markIn('score');
  const asWritten = unlessBlank(({ text }) => text);

  return {
    externalId: unlessBlank(isExport ? textOf(StudentInput.entries.externalId) : readDistrictId),
    grade: unlessBlank(readGrade),
    school: unlessBlank(textOf(StudentInput.entries.school)),
    iepStart: dates('iepStart'),
    iepEnd: dates('iepEnd'),
    goal: unlessBlank((cell) => (!isExport && isDitto(cell.text) ? null : checked(cell, GoalText))),
    objective: unlessBlank(textOf(ObjectiveText)),
    measure: unlessBlank(readMeasure),
    unit: unlessBlank(textOf(GoalInput.entries.unit)),
    direction: unlessBlank(readDirection),
    baseline: markIn('baseline'),
    target: markIn('target'),
    mastery: unlessBlank((cell) => {
      const text = fractionInDate(cell, findings.askAbout(`tab ${tab.name}, mastery`));
      return text === null ? null : readMastery(cell, text);
    }),
    mostHelp: unlessBlank(readMostHelp),
    date: dates('date'),
    score(written: Cell) {
      const cell = spelledOut(written, ask);
      return missedReasonOf(cell.text) ? null : scoreIn(cell);
    },
    missed: (cell: Cell) => missedReasonOf(spelledOut(cell, ask).text) ?? null,
    attendance: unlessBlank((cell) => readAttendance(cell, ask)),
    incorrect: unlessBlank(readCount),
    attempts: asWritten,
    observedMinutes: unlessBlank(readObservedMinutes),
    promptLevel: unlessBlank(readPromptLevel),
    minutes: unlessBlank(readMinutes),
    missedMinutes: unlessBlank(readMinutes),
    note: unlessBlank(textOf(EntryNote)),
    recordedBy: unlessBlank(textOf(OptionalText({ max: LONGEST_RECORDER }))),
    studentKey: asWritten,
    iepKey: asWritten,
    goalKey: asWritten,
    objectiveKey: asWritten,
    serviceKey: asWritten,
    sessionKey: asWritten,
    missedKey: asWritten,
    goalTitle: unlessBlank(textOf(GoalInput.entries.title)),
    area: unlessBlank(readArea),
    status: unlessBlank(readStatus),
    goalStart: dates('goalStart'),
    dueDate: dates('dueDate'),
    voidReason: unlessBlank(textOf(VoidInput.entries.reason)),
    steps: unlessBlank(readSteps),
    intervals: unlessBlank(readIntervals),
    instructionChanges: unlessBlank(readInstructionChanges),
    trials: unlessBlank(readTrials),
    service: unlessBlank(textOf(ServiceInput.entries.name)),
    schedule: unlessBlank(readTerms),
    serviceEnd: dates('serviceEnd'),
    accommodations: unlessBlank(readAccommodations),
    breaks: unlessBlank(readBreaks),
  };
}
