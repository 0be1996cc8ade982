import type { Direction } from '../vocabulary';

/** Forgives the error of adding decimals in binary, and nothing that a person could type. */
export const TOLERANCE = 1e-9;

/** Multiplying by this turns any goal into one where higher is better. */
export const directionSign = (direction: Direction): 1 | -1 => (direction === 'increase' ? 1 : -1);

/** Whether `level` is worse than `mark`. A level that equals the mark reaches it. */
export const fallsShort = (direction: Direction, level: number, mark: number): boolean =>
  directionSign(direction) * (mark - level) > TOLERANCE;
