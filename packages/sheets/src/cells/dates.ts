import { addDays, DateField, localDateOf, type CalendarDate } from '@iep/domain';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Cell, DateOrder } from '../interpretation';
import { checked, refuse } from '../problems';
import type { YearOf } from './years';

const LONGEST_DATE = 80;
/** Two-digit years are read as the ones nearest to this. */
const REFERENCE = new Date(2040, 0, 1);
export const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** Has every day that any year has. */
const LEAP_YEAR = 2024;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME = /(?:t|\s)\d{1,2}:\d\d.*$/;
const NAMED_MONTH =
  /^(?:\d+[-. ]+)?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b/i;

/** "Sunday, March 1st, 2026 9:41 AM" becomes "march 1 2026". */
const partsOf = (text: string) =>
  text
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(TIME, '')
    .replace(/^week of /, '')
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
  /^\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}\b/.test(text) || NAMED_MONTH.test(text);

/** The month and day of a date that was written without its year, as 3/12 or 12-Mar. */
function withoutYear(text: string, order: DateOrder): [month: number, day: number] | null {
  const parts = partsOf(text);
  const date =
    /^(?:\d\d? \w+|\w+ \d\d?)$/.test(parts) && parts.length < 13 && dateOf(`${parts} ${LEAP_YEAR}`, order);
  return date ? [Number(date.slice(5, 7)), Number(date.slice(8))] : null;
}

/** Whether a heading is a date, with or without its year. */
export function isDate(text: string): boolean {
  if (text.length > LONGEST_DATE || !/\d/.test(text) || /^(?!4\d{4}$)\d{1,7}(?:[.,]\d+)?$|%/.test(text))
    return false;
  return (['month first', 'day first'] as const).some(
    (order) => dateOf(text, order) ?? withoutYear(text, order),
  );
}

/** The two numbers that a spreadsheet took for this date, the smaller first. It takes 7/40 for July 1940. */
export function numbersTypedAs(text: string): [number, number] | null {
  const written = /^[a-z]+-(?:3[2-9]|[4-9]\d)$/i.test(text) ? `1-${text}` : text;
  const date = dateOf(written, 'month first') ?? dateOf(written, 'day first');
  const [year = 0, month = 0, day = 0] = date?.split('-').map(Number) ?? [];
  if (date && year < 1930) return null;
  if (date && day === 1 && year % 100 > 31) return [month, year % 100];
  const [first, second] = date ? [month, day] : (withoutYear(text, 'month first') ?? []);
  return first && second ? [Math.min(first, second), Math.max(first, second)] : null;
}

/** Null for text that is no date in numbers alone, or that starts with its year. */
export function orderShownBy(text: string): DateOrder | 'either' | null {
  const [, first, second] = /^(\d{1,2}) (\d{1,2})(?: \d+)?$/.exec(partsOf(text)) ?? [];
  if (!second) return null;
  if (Number(first) > 12 === Number(second) > 12) return 'either';
  return Number(first) > 12 ? 'day first' : 'month first';
}

export function readDate(cell: Cell, order: DateOrder, yearOf: YearOf): CalendarDate {
  const [month, day] = withoutYear(cell.text, order) ?? [];
  const date = dateOf(month ? `${yearOf(cell, month)}-${month}-${day}` : cell.text, order);
  return checked(cell, DateField, date ?? refuse(cell, 'Write a real date with its year, like 2027-03-31.'));
}
