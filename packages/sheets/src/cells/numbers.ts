import { EntryInput, Minutes, parseNumber } from '@iep/domain';
import type { Cell } from '../interpretation';
import { checked, refuse } from '../problems';

export const hasDecimalComma = (text: string): boolean => /^\d+,\d\d?\s?%?$/.test(text);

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

const minutesIn = ({ text }: Cell) => parseNumber(text.replace(/(?:m|mins?|minutes?)\.?$/i, ''));

export const readMinutes = (cell: Cell): number => checked(cell, Minutes, minutesIn(cell));

export const readObservedMinutes = (cell: Cell): number | null =>
  checked(cell, EntryInput.entries.observedMinutes, minutesIn(cell));
