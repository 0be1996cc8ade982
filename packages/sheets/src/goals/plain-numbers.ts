/** The questions that a number with no sign or unit raises. Each is asked once for a goal. */
import { withoutBinaryError } from '../cells/numbers';
import { SECONDS } from '../cells/times';
import type { Ask } from '../findings';
import type { Cell } from '../interpretation';

export function secondsMeant(cell: Cell, value: number, ask: Ask): number {
  const unit = ask(cell, {
    topic: 'unit of time',
    text: `Is ${value} in seconds, minutes or hours?`,
    message: `This could be minutes or seconds. Write “${value} sec” or “${value} min”, or fill in Unit.`,
    options: { seconds: 'Seconds', minutes: 'Minutes', hours: 'Hours' },
  });
  return SECONDS[unit];
}

export function percentMeant(cell: Cell, value: number, ask: Ask): number {
  const whole = withoutBinaryError(value * 100);
  const answer = ask(cell, {
    topic: 'fraction',
    text: `Does ${value} mean ${whole}% or ${value}%?`,
    message: `This could be ${value}% or ${whole}%. Write it with a % sign.`,
    options: { fraction: `${whole}%`, percent: `${value}%` },
  });
  return answer === 'fraction' ? whole : value;
}

/** How many trials a plain number is out of, or null if it is a percentage. */
export function attemptsMeant(
  cell: Cell,
  value: number,
  likely: number[],
  topic: string,
  ask: Ask,
): number | null {
  const answer = ask<string>(cell, {
    topic,
    text: `Is ${value} a count of correct trials, or a percentage?`,
    message: `This could be a count or a percentage. Write ${value}/${likely[0]} or ${value}%.`,
    options: {
      ...Object.fromEntries(likely.map((attempts) => [`of ${attempts}`, `${value} of ${attempts}`])),
      percent: `${value}%`,
    },
  });
  return likely.find((attempts) => answer === `of ${attempts}`) ?? null;
}
