/**
 * What a preview of an import works with.
 *
 *   const workbook = await openSheets(bytesOrPastedText); // Slow, once. Throws a SheetError with the cause.
 *   const reading = interpret(workbook, choices, { now, newId }); // Again after each choice. Never throws.
 *
 * Only `records` may leave the device. All the rest quotes the sheet, surnames and unused columns included.
 */
import type { PackageExtras, StudentRecord } from '@iep/domain';
import type { Column } from './columns';

/** A student as a file gives them. Only a records package has the extras. */
export type FoundRecord = StudentRecord & Partial<PackageExtras>;

export interface Workbook {
  tabs: Tab[];
}

export interface Tab {
  /** Unique in its workbook. Empty for the one tab of a text file or pasted cells. */
  name: string;
  hidden: boolean;
  /** Whether it was saved the way that countries with a decimal comma save. */
  hasSemicolons: boolean;
  /** Without the empty ones. */
  rows: Row[];
}

export interface Row {
  /** As a spreadsheet numbers it, from 1: a cell with line breaks is still in one row. */
  number: number;
  cells: string[];
  /** The positions whose text comes from a merged cell that starts in a row above. */
  merged?: number[];
}

export const LAYOUT_LABELS = {
  roster: 'A list of students',
  goals: 'A list of goals',
  entries: 'One row an entry',
  grid: 'Dates across the columns',
  form: 'A goal in each heading',
  skip: 'Not imported',
};
export type Layout = keyof typeof LAYOUT_LABELS;

export type DateOrder = 'month first' | 'day first';

/** The last two are scores under a heading that is their date, or their goal. `meaningLabel` has the words. */
export type Meaning = Column | 'unused' | 'scoresOnDate' | 'scoresOfGoal';

/** What a person corrected or answered, as plain JSON. Start with `{}`. */
export interface Choices {
  /** By the tab's name. */
  tabs?: Record<string, TabChoices>;
  /** An option's value, by its question's id. */
  answers?: Record<string, string>;
}

export interface TabChoices {
  /** Any layout but `skip` also brings in a hidden tab. */
  layout?: Layout;
  /** 0 for a tab that has no headings. */
  headingRow?: number;
  dateOrder?: DateOrder;
  /** Whom the tab is about, if no column says. */
  student?: string;
  /** By the column's position. */
  columns?: Record<number, Meaning>;
}

export interface Context {
  now: Date;
  /** Makes a UUID. */
  newId: () => string;
}

export interface Interpretation {
  tabs: TabReading[];
  /** What an open question is about stays out of `records`. Answered ones stay listed, and may raise others. */
  questions: Question[];
  /** By tab, row and column, up to 500. Each keeps its entry, goal or student (or just a grade) out of `records`. */
  problems: SheetProblem[];
  /** Including those past the 500. */
  problemCount: number;
  /** What was assumed or left out, for the person to check. */
  notices: SheetProblem[];
  /** What is sound, joined across tabs, in the workbook's order. Every id is fresh in each interpretation. */
  records: StudentRecord[];
  /** One for each record, in the same order. */
  students: SheetStudent[];
}

export interface TabReading {
  name: string;
  hidden: boolean;
  layout: Layout;
  /** Null for a tab that is empty, or was said to have no headings. */
  headingRow: number | null;
  /** Null when no date on the tab could be read two ways. `reason` is a sentence to show. */
  dates: { order: DateOrder; reason: string } | null;
  /** Whom the tab is about, when its name, a title or a choice says so and no column does. */
  student: string | null;
  /** Those with a heading or any content. */
  columns: ColumnReading[];
  /** What a column can be read as in this layout, in the order to offer them. */
  meanings: Meaning[];
}

export interface ColumnReading {
  /** From 0, for column A. */
  position: number;
  /** "column 3" where the sheet gives none. */
  heading: string;
  meaning: Meaning;
  /** The first cell below the heading that is not empty, or else empty. */
  sample: string;
}

export interface Cell {
  tab: string;
  row: number;
  /** Null for a column that the tab lacks. */
  position: number | null;
  /** The heading, as the sheet spells it. */
  column: string;
  text: string;
}

/** `describeProblem` puts one into a line, with its place. */
export interface SheetProblem {
  tab: string;
  /** Null when the tab or the file as a whole is meant. */
  cell: Cell | null;
  message: string;
}

/** Asked once for a whole tab, column or goal. Its `message` says how to settle it in the sheet instead. */
export interface Question extends SheetProblem {
  /** The same in each interpretation of a workbook. */
  id: string;
  /** The first cell that raised it. */
  cell: Cell;
  /** Whose goal it is about, as “Sam Kim: Reads aloud”. Null when it is about no one goal. */
  subject: string | null;
  text: string;
  options: { value: string; label: string }[];
  /** Null while it is open. */
  answer: string | null;
}

export type ProposedField =
  'area' | 'measure' | 'unit' | 'direction' | 'baseline' | 'target' | 'mastery' | 'dueDate';

export interface SheetStudent {
  /** The same in each interpretation of a workbook, so a match with the caseload can be kept under it. */
  key: string;
  /** In full, as the sheet writes it. */
  writtenName: string;
  /** By goal id, what was proposed from the goal's wording because no column said. */
  proposed: Record<string, ProposedField[]>;
}
