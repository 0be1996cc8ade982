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
import type { Findings } from '../findings';
import type { Cell, DateOrder } from '../interpretation';
import { checked } from '../problems';
import type { Column } from './columns';
import { distinctCells } from './date-orders';
import type { LongRow, Source } from './long-row';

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
  rows: LongRow[],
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
  const said =
    <Value>(read: (cell: Cell) => Value) =>
    (cell: Cell) =>
      !isExport && meansNothing(cell.text) ? null : read(cell);
  const dates = (column: Column) =>
    said((cell) => readDate(cell, orders.get(column) ?? 'month first', yearOf));
  function markIn(column: Column) {
    const retype = retyper(marks, findings.askAbout(`tab ${tab.name}, ${column}`));
    return (cell: Cell) => {
      const text = retype(cell);
      return text === null ? null : readMark(cell, decimalCommas, text);
    };
  }
  const scoreIn = markIn('score');
  const asWritten = said(({ text }) => text);

  return {
    externalId: said(isExport ? textOf(StudentInput.entries.externalId) : readDistrictId),
    grade: said(readGrade),
    school: said(textOf(StudentInput.entries.school)),
    iepStart: dates('iepStart'),
    iepEnd: dates('iepEnd'),
    goal: said((cell) => (!isExport && isDitto(cell.text) ? null : checked(cell, GoalText))),
    objective: said(textOf(ObjectiveText)),
    measure: said(readMeasure),
    unit: said(textOf(GoalInput.entries.unit)),
    direction: said(readDirection),
    baseline: markIn('baseline'),
    target: markIn('target'),
    mastery: said((cell) => {
      const text = fractionInDate(cell, findings.askAbout(`tab ${tab.name}, mastery`));
      return text === null ? null : readMastery(cell, text);
    }),
    mostHelp: said(readMostHelp),
    date: dates('date'),
    score(written: Cell) {
      const cell = spelledOut(written, ask);
      return missedReasonOf(cell.text) ? null : scoreIn(cell);
    },
    missed: (cell: Cell) => missedReasonOf(spelledOut(cell, ask).text) ?? null,
    attendance: said((cell) => readAttendance(cell, ask)),
    incorrect: said(readCount),
    attempts: asWritten,
    observedMinutes: said(readObservedMinutes),
    promptLevel: said(readPromptLevel),
    minutes: said(readMinutes),
    missedMinutes: said(readMinutes),
    note: said(textOf(EntryNote)),
    recordedBy: said(textOf(OptionalText({ max: LONGEST_RECORDER }))),
    studentKey: asWritten,
    iepKey: asWritten,
    goalKey: asWritten,
    objectiveKey: asWritten,
    serviceKey: asWritten,
    sessionKey: asWritten,
    missedKey: asWritten,
    goalTitle: said(textOf(GoalInput.entries.title)),
    area: said(readArea),
    status: said(readStatus),
    goalStart: dates('goalStart'),
    dueDate: dates('dueDate'),
    voidReason: said(textOf(VoidInput.entries.reason)),
    steps: said(readSteps),
    intervals: said(readIntervals),
    instructionChanges: said(readInstructionChanges),
    trials: said(readTrials),
    service: said(textOf(ServiceInput.entries.name)),
    schedule: said(readTerms),
    serviceEnd: dates('serviceEnd'),
    accommodations: said(readAccommodations),
    breaks: said(readBreaks),
  };
}
