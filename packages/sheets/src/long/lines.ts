import {
  EntryNote,
  GoalInput,
  GoalText,
  ObjectiveText,
  OptionalText,
  ServiceInput,
  StudentInput,
  VoidInput,
} from '@iep/domain';
import type * as v from 'valibot';
import { readArea, readDirection, readGrade, readMastery, readMeasure, readStatus } from '../cells/choices';
import { dateOrderOf, readDate, type DateOrder } from '../cells/dates';
import { readMostHelp, readPromptLevel, readTrials } from '../cells/help';
import {
  readAccommodations,
  readBreaks,
  readInstructionChanges,
  readIntervals,
  readSteps,
  readTerms,
} from '../cells/lists';
import { missedReasonOf, readMark } from '../cells/marks';
import { readExportedName, readName, type Name } from '../cells/names';
import { hasDecimalComma, readMinutes, readObservedMinutes } from '../cells/numbers';
import { isDitto, meansNothing } from '../cells/words';
import { checked, readEach, refuse, type Cell } from '../problems';
import type { TableRow } from '../table';
import type { Column } from './columns';
import type { Sheet } from './sheet';
import type { Stated } from './stated';

const DATE_COLUMNS = ['date', 'iepStart', 'iepEnd', 'goalStart', 'dueDate', 'serviceEnd'] as const;
const MARK_COLUMNS = ['score', 'baseline', 'target'] as const;

const LONGEST_RECORDER = 60 + ' (by link)'.length;

const textOf =
  <Schema extends v.GenericSchema>(schema: Schema) =>
  (cell: Cell) =>
    checked(cell, schema);

/** A column whose dates could be either way round follows the sheet's other dates. */
function dateOrdersOf(sheet: Sheet): DateOrder[] {
  const shown = DATE_COLUMNS.map((column) => dateOrderOf(sheet.rows.map((row) => sheet.cell(row, column))));
  const orders = shown.map((order) => order ?? shown.find(Boolean) ?? 'month first');
  if (orders.includes('day first')) sheet.notices.push({ cell: null, message: 'Dates were read day first.' });
  return orders;
}

function lineReader(sheet: Sheet, separator: string) {
  const orders = dateOrdersOf(sheet);
  const decimalCommas =
    separator === ';' ||
    sheet.rows.some((row) => MARK_COLUMNS.some((column) => hasDecimalComma(sheet.cell(row, column).text)));
  // In an export, a note that says “N/A” or a goal that says “Same” is what somebody typed.
  const isBlank = (text: string) => (sheet.isExport ? text === '' : meansNothing(text));
  const meansAbove = (text: string) => !sheet.isExport && isDitto(text);

  /** Most cells repeat an earlier row's, so each text is read once. */
  function column<Value>(name: Column, read: (cell: Cell) => Value | null) {
    const values = new Map<string, Value | null>();
    return (row: TableRow): Stated<Value> | null => {
      if (!sheet.has(name)) return null;
      const cell = sheet.cell(row, name);
      if (!values.has(cell.text)) values.set(cell.text, isBlank(cell.text) ? null : read(cell));
      const value = values.get(cell.text) ?? null;
      return value === null ? null : { value, cell };
    };
  }
  const dates = (name: (typeof DATE_COLUMNS)[number]) =>
    column(name, (cell) => readDate(cell, orders[DATE_COLUMNS.indexOf(name)] ?? 'month first'));
  const mark = (cell: Cell) => readMark(cell, decimalCommas);
  const asWritten = ({ text }: Cell) => text;

  const readers = {
    externalId: column('externalId', textOf(StudentInput.entries.externalId)),
    grade: column('grade', readGrade),
    school: column('school', textOf(StudentInput.entries.school)),
    iepStart: dates('iepStart'),
    iepEnd: dates('iepEnd'),
    goal: column('goal', (cell) => (meansAbove(cell.text) ? null : checked(cell, GoalText))),
    objective: column('objective', textOf(ObjectiveText)),
    measure: column('measure', readMeasure),
    unit: column('unit', textOf(GoalInput.entries.unit)),
    direction: column('direction', readDirection),
    baseline: column('baseline', mark),
    target: column('target', mark),
    mastery: column('mastery', readMastery),
    mostHelp: column('mostHelp', readMostHelp),
    date: dates('date'),
    score: column('score', (cell) => (missedReasonOf(cell.text) ? null : mark(cell))),
    missed: column('score', (cell) => missedReasonOf(cell.text) ?? null),
    observedMinutes: column('observedMinutes', readObservedMinutes),
    promptLevel: column('promptLevel', readPromptLevel),
    minutes: column('minutes', readMinutes),
    missedMinutes: column('missedMinutes', readMinutes),
    note: column('note', textOf(EntryNote)),
    recordedBy: column('recordedBy', textOf(OptionalText({ max: LONGEST_RECORDER }))),
    studentKey: column('studentKey', asWritten),
    iepKey: column('iepKey', asWritten),
    goalKey: column('goalKey', asWritten),
    objectiveKey: column('objectiveKey', asWritten),
    serviceKey: column('serviceKey', asWritten),
    sessionKey: column('sessionKey', asWritten),
    missedKey: column('missedKey', asWritten),
    goalTitle: column('goalTitle', textOf(GoalInput.entries.title)),
    area: column('area', readArea),
    status: column('status', readStatus),
    goalStart: dates('goalStart'),
    dueDate: dates('dueDate'),
    voidReason: column('voidReason', textOf(VoidInput.entries.reason)),
    steps: column('steps', readSteps),
    intervals: column('intervals', readIntervals),
    instructionChanges: column('instructionChanges', readInstructionChanges),
    trials: column('trials', readTrials),
    service: column('service', textOf(ServiceInput.entries.name)),
    schedule: column('schedule', readTerms),
    serviceEnd: dates('serviceEnd'),
    accommodations: column('accommodations', readAccommodations),
    breaks: column('breaks', readBreaks),
  };
  const attempts = column('attempts', asWritten);

  const names = new Map<string, Name>();
  function nameIn(row: TableRow): Stated<Name> | null {
    const isSplit = sheet.has('firstName') && (sheet.has('surname') || !sheet.has('student'));
    const [cell, surname] = [
      sheet.cell(row, isSplit ? 'firstName' : 'student'),
      sheet.cell(row, 'surname').text,
    ];
    if (cell.text === '' || meansAbove(cell.text))
      return surname ? refuse(cell, 'Enter a first name.') : null;
    const typed = `${cell.text}\n${surname}`;
    const value = names.get(typed) ?? (sheet.isExport ? readExportedName : readName)(cell, surname);
    names.set(typed, value);
    return { value, cell };
  }

  return (row: TableRow) => {
    const stated: Record<string, unknown> = {};
    for (const [name, read] of Object.entries(readers)) stated[name] = read(row);
    const line = stated as { [Key in keyof typeof readers]: ReturnType<(typeof readers)[Key]> };
    const outOf = attempts(row);
    if (outOf && line.score?.value.kind === 'number') {
      const cell = { ...line.score.cell, text: `${line.score.cell.text} of ${outOf.value}` };
      line.score = { cell, value: mark(cell) };
    }
    return { ...line, name: nameIn(row), cell: (name: Column) => sheet.cell(row, name) };
  };
}

/** One row with each of its cells read. A cell that is empty is null. */
export type Line = ReturnType<ReturnType<typeof lineReader>>;

/** A row with a date and nothing else is a lesson still to come, and a note with no date is not about one. */
export const isEntry = (line: Line): boolean =>
  Boolean(
    line.score || line.missed || line.minutes?.value || (line.date && (line.note || line.accommodations)),
  );

export const linesOf = (sheet: Sheet, separator: string): Line[] =>
  readEach(sheet.rows, lineReader(sheet, separator));
