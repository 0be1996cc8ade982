import { EntryInput, Minutes, parseNumber } from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';

export const hasDecimalComma = (text: string): boolean => /^\d+,\d\d?\s?%?$/.test(text);

/** Decimals multiply inexactly in binary, and 4.1 minutes must be 246 seconds. */
export const withoutBinaryError = (value: number): number => Number(value.toFixed(6));

/** `8E+00` as `8`. A larger power may have lost digits, and stays as it is to be refused. */
export const withoutExponent = (text: string): string =>
  /^-?\d(?:[.,]\d{1,17})?E[-+]0{0,2}[0-3]$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;

/** Where a sheet may use decimal commas, 1,200 and 1.200 could each be either number. */
export function readNumber(cell: Cell, digits: string, mayUseDecimalCommas: boolean): number {
  if (mayUseDecimalCommas && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    const [whole, decimal] = [digits.replace(/\D/, ''), Number(digits.replace(',', '.'))];
    refuse(
      cell,
      `This could be ${whole} or ${decimal}. Write it with no separator, or not with three decimals.`,
    );
  }
  const number = parseNumber(digits) ?? NaN;
  return Number.isFinite(number) ? number : refuse(cell, 'Write a number like 52 or 52.5.');
}

const HOURS =
  /^(\d{0,2}[.,]?\d{1,2}) ?(?:h|hrs?|hours?)\.?(?:,? ?(?:and )?(\d\d?) ?(?:m|mins?|minutes?)?\.?)?$/i;

function minutesIn({ text }: Cell) {
  const [, hours, minutes = 0] = HOURS.exec(text) ?? [];
  if (hours) return withoutBinaryError(60 * Number(hours.replace(',', '.')) + Number(minutes));
  return parseNumber(text.replace(/(?:m|mins?|minutes?)\.?$/i, ''));
}

/** No session lasts 30 hours or 30 seconds, but 5:00 could be minutes or hours. */
function minutesOnClock(cell: Cell): number | undefined {
  const [, hours, minutes] = /^0?([0-2]?):([0-5]\d)(?::00)?$/.exec(cell.text) ?? [];
  if (minutes) return 60 * Number(hours) + Number(minutes);
  const whole = /^([1-9]\d):00(?::00)?$/.exec(cell.text)?.[1];
  if (whole) return Number(whole);
  return /^\d+:\d/.test(cell.text)
    ? refuse(cell, 'Write how long this was, like “45 min” or “3 hr”.')
    : undefined;
}

export const readMinutes = (cell: Cell): number =>
  checked(cell, Minutes, minutesOnClock(cell) ?? minutesIn(cell));

export const readCount = (cell: Cell): number =>
  /^\d{1,6}$/.test(cell.text) ? Number(cell.text) : refuse(cell, 'Write a whole number.');

export const readObservedMinutes = (cell: Cell): number | null =>
  checked(cell, EntryInput.entries.observedMinutes, minutesIn(cell));
