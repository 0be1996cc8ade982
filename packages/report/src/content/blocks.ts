/** What a document says, in reading order and with no geometry. */
import type { CalendarDate, Language, ReportStatus, TextSpan } from '@iep/domain';
import type { Chart } from '../chart/chart-data';

export interface Heading {
  kind: 'heading';
  level: 1 | 2 | 3;
  text: string;
}

export interface Paragraph {
  kind: 'paragraph';
  spans: TextSpan[];
  tone?: 'muted' | 'accent' | 'notice';
  /** Stays on the page of whatever comes next. */
  leadsIn?: boolean;
}

/** A goal's status: its word, beside a mark. */
export interface Status {
  kind: 'status';
  status: ReportStatus;
  label: string;
}

export interface Cell {
  text: string;
  bold?: boolean;
  muted?: boolean;
  /** A quieter line under the text. */
  detail?: string;
  /** Drawn before the text. */
  mark?: ReportStatus;
}

interface Column {
  caption?: string;
  /** The part of the table's width that it takes when every cell fits. */
  share: number;
  alignRight?: boolean;
}

export interface Row {
  cells: Cell[];
  /** Runs across the table, under the cells. */
  note?: string;
}

export interface Table {
  kind: 'table';
  look: 'ruled' | 'plain' | 'panel';
  columns: Column[];
  rows: Row[];
  /** Whether each row's first cell names it. */
  rowHeaders?: boolean;
  /** A panel that is one box with the next. */
  continues?: boolean;
}

export interface Figure {
  kind: 'figure';
  chart: Chart;
  height: number;
}

export interface QrCode {
  kind: 'qr';
  text: string;
  description: string;
}

export type Block = Heading | Paragraph | Status | Table | Figure | QrCode;

export interface Content {
  language: Language;
  title: string;
  preparedOn?: CalendarDate;
  /** At the foot of each page. */
  footer: string;
  blocks: Block[];
  /** Explains the terms. It goes on the first page if that has room to spare, and otherwise last. */
  key: Block[];
}

export const plain = (text: string): TextSpan[] => [{ text, bold: false, italic: false }];
export const bold = (text: string): TextSpan[] => [{ text, bold: true, italic: false }];

export const heading = (level: Heading['level'], text: string): Heading => ({ kind: 'heading', level, text });

type Part = string | false | null | undefined;

export const joined = (separator: string, parts: Part[]): string => parts.filter(Boolean).join(separator);

/** No block at all when there is nothing to say. */
export const paragraph = (spans: TextSpan[], style?: Pick<Paragraph, 'tone' | 'leadsIn'>): Paragraph[] =>
  spans.some(({ text }) => text !== '') ? [{ kind: 'paragraph', spans, ...style }] : [];
