import type { Direction } from '../vocabulary';

/** Multiplying by this turns any goal into one where higher is better. */
export const directionSign = (direction: Direction): 1 | -1 => (direction === 'increase' ? 1 : -1);
