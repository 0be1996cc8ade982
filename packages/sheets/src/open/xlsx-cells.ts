import { SSF, type CellObject } from '@e965/xlsx';
import { addDays } from '@iep/domain';
import { SPREADSHEET_DAY_ZERO } from '../cells/dates';

const ERRORS: Record<number, string> = { 0x07: '#DIV/0!', 0x2a: '#N/A' };
/** December 31, 9999. */
const LAST_SERIAL = 2_958_465;

/** Without the error of binary fractions, which a spreadsheet hides too. */
const digitsOf = (value: number) => String(Number(value.toPrecision(14)));

function writerFor(format: string, dayZero: string): (value: number) => string {
  const codes = format.replace(/"[^"]*"|\\.|\[(?![hms]+\])[^\]]*\]/gi, '');
  if (SSF.is_date(format)) {
    // Someone who types 2:30 gets hours and minutes stored, so a time is read as it is shown.
    const isTime = !/[dy]|mmm/i.test(codes);
    return (value) => {
      if (!(value >= 0 && value <= LAST_SERIAL)) return digitsOf(value);
      return isTime ? SSF.format(format, value) : addDays(dayZero, Math.floor(value));
    };
  }
  if (codes.includes('%')) return (value) => `${digitsOf(value * 100)}%`;
  if (/^0+$/.test(format)) return (value) => digitsOf(value).padStart(format.length, '0');
  const unit = /^[^";]*"\s*([a-z%][a-z ]*)"$/i.exec(format)?.[1];
  return unit ? (value) => `${digitsOf(value)} ${unit}` : digitsOf;
}

/** Writes cells as a person would type them, with dates in full and numbers unrounded. */
export function cellWriter(countsFrom1904: boolean): (cell: CellObject | undefined) => string {
  const writers = new Map<string, (value: number) => string>();
  return (cell) => {
    if (!cell) return '';
    // A program may save a formula without its result, which must not pass for an empty cell.
    if (cell.t === 'z' || cell.v === undefined) return cell.f ? `=${cell.f}` : '';
    if (cell.t === 'e') return ERRORS[Number(cell.v)] ?? '#ERROR!';
    if (typeof cell.v !== 'number') return String(cell.v);
    const format = String(cell.z ?? '');
    const write =
      writers.get(format) ?? writerFor(format, countsFrom1904 ? '1904-01-01' : SPREADSHEET_DAY_ZERO);
    writers.set(format, write);
    return write(cell.v);
  };
}
