import type { Cell } from '../interpretation';

import { readNumber, withoutBinaryError } from './numbers';
import { spelledAs } from './words';

export const SECONDS = { hours: 3600, minutes: 60, seconds: 1 };

const unitNamed = spelledAs<keyof typeof SECONDS>({
  hours: 'h, hr, hrs, hour, hours',
  minutes: 'min, mins, minute, minutes',
  seconds: 's, sec, secs, second, seconds',
});

/** Null for a unit that is not one of time. */
export function secondsPer(unit: string | null): number | null {
  const name = unitNamed(unit ?? '');
  return name ? SECONDS[name] : null;
}

export const inSeconds = (amount: number, secondsEach: number): number =>
  secondsEach === 1 ? amount : withoutBinaryError(amount * secondsEach);

const CLOCK = /^(?:(\d{1,2}):(?=[0-5]\d:))?(\d{0,4}):([0-5]\d(?:[.,]\d+)?)$/;
const partIn = (unit: string) => `(?:(\\d+(?:[.,]\\d+)?) ?(?:${unit})\\.?,? ?(?:and )?)?`;
const PARTS = new RegExp(
  `^${partIn('h|hrs?|hours?')}${partIn('m|mins?|minutes?')}${partIn('s|secs?|seconds?')}$`,
  'i',
);

/** The seconds in `2:30` or `2 min 30 sec`. Null for other text, such as `45 sec`, which is an amount with a unit. */
export function readTime(cell: Cell, text: string, mayUseDecimalCommas: boolean): number | null {
  const clock = CLOCK.exec(text);
  const parts = (clock ?? PARTS.exec(text))?.slice(1, 4) ?? [];
  if (!clock && parts.filter(Boolean).length < 2) return null;
  const [hours = 0, minutes = 0, seconds = 0] = parts.map((part) =>
    part ? readNumber(cell, part, mayUseDecimalCommas) : 0,
  );
  return withoutBinaryError(hours * SECONDS.hours + minutes * SECONDS.minutes + seconds);
}
