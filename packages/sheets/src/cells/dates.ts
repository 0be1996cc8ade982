import { addDays, DateField, localDateOf, type CalendarDate } from '@iep/domain';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { checked, quote, refuse, type Cell } from '../problems';

export type DateOrder = 'month first' | 'day first';

const LONGEST_DATE = 80;
/** Two-digit years are read as the ones nearest to this. */
const REFERENCE = new Date(2040, 0, 1);
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME = /(?:t|\s)\d{1,2}:\d\d.*$/;
const MONTH_NAME = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/;

/** "Sunday, March 1st, 2026 9:41 AM" becomes "march 1 2026". */
const partsOf = (text: string) =>
  text
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .match(/\d+|\p{L}+/gu)
    ?.filter((part) => part !== 'of' && part !== 'at')
    .join(' ') ?? '';

function formatsFor(parts: string, order: DateOrder): string[] {
  if (/^\d{8}$/.test(parts)) return ['yyyyMMdd'];
  if (/^\d{4} /.test(parts)) return ['yyyy M d', 'yyyy MMMM d'];
  const year = / \d{4}$/.test(parts) ? 'yyyy' : / \d\d$/.test(parts) && 'yy';
  if (!year || parts.split(' ').length !== 3) return [];
  return [order === 'day first' ? 'd M' : 'M d', 'MMMM d', 'd MMMM'].map((start) => `${start} ${year}`);
}

function dateOf(text: string, order: DateOrder): CalendarDate | null {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, parseInt(text));
  const parts = partsOf(text);
  const date = formatsFor(parts, order)
    .map((format) => parse(parts, format, REFERENCE))
    .find(isValid);
  return date ? localDateOf(date) : null;
}

/** Whether a spreadsheet may have made this date out of a score such as 7/10. */
export const looksLikeDate = (text: string): boolean =>
  /^\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}\b/.test(text) ||
  new RegExp(
    `^(?:\\d+[-. ]+)?(?:${MONTH_NAME.source})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\b`,
    'i',
  ).test(text);

function orderShownBy(text: string): DateOrder | null {
  const [, first, second] = /^(\d{1,2}) (\d{1,2}) \d+$/.exec(partsOf(text)) ?? [];
  if (Number(first) > 12 === Number(second) > 12) return null;
  return Number(first) > 12 ? 'day first' : 'month first';
}

/** The order that a column's dates prove, as 31/3/2026 does, or null if none of them does. */
export function dateOrderOf(column: Cell[]): DateOrder | null {
  const seen = new Set<string>();
  let proof: { cell: Cell; order: DateOrder } | undefined;
  for (const cell of column) {
    const order = seen.has(cell.text) ? null : orderShownBy(cell.text);
    seen.add(cell.text);
    if (!order) continue;
    proof ??= { cell, order };
    if (order !== proof.order) {
      const other = `row ${proof.cell.row} (${quote(proof.cell.text)}) is ${proof.order}`;
      refuse(cell, `This date is ${order}, but ${other}. Write all dates like 2027-03-31.`);
    }
  }
  return proof?.order ?? null;
}

export function readDate(cell: Cell, order: DateOrder): CalendarDate {
  const date = dateOf(cell.text, order) ?? refuse(cell, 'Write a real date with its year, like 2027-03-31.');
  return checked(cell, DateField, date);
}
