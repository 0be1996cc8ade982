import { parseNumber } from './numbers';

const TIME = /^(.*) min (.*) sec$/s;

/** A time is typed in two boxes, and kept as one text so that a form holds it like any other level. */
export const joinTypedTime = (minutes: string, seconds: string): string =>
  minutes === '' && seconds === '' ? '' : `${minutes} min ${seconds} sec`;

/** The two boxes, from that text or from a number of seconds. */
export function splitTypedTime(typed: string): [minutes: string, seconds: string] {
  const [, minutes, seconds] = TIME.exec(typed) ?? [];
  if (minutes !== undefined && seconds !== undefined) return [minutes, seconds];
  const total = Number(typed);
  if (!(total >= 60)) return ['', typed];
  return [String(Math.floor(total / 60)), String(Number((total % 60).toFixed(6)))];
}

/** A score, baseline or target as typed, perhaps with its percent sign. A time gives seconds. */
export function parseLevel(typed: string): number | null {
  if (!TIME.test(typed)) return parseNumber(typed.replace(/%\s*$/, ''));
  const [minutes, seconds] = splitTypedTime(typed).map(parseNumber);
  if (minutes === null && seconds === null) return null;
  const parts = [60 * (minutes ?? 0), seconds ?? 0] as const;
  return parts.some((part) => part < 0) ? NaN : Number((parts[0] + parts[1]).toFixed(6));
}
