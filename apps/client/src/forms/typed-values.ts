import { parseNumber } from '@iep/domain';

/** Forms hold text, so that half-typed input is never lost. This is the way in; `parseNumber` is the way out. */
export const asTyped = (value: string | number | null | undefined): string => String(value ?? '');

export const orNull = (typed: string): string | null => (typed === '' ? null : typed);

/** A score, baseline or target, which people may type with its percent sign. */
export const toLevel = (typed: string): number | null => parseNumber(typed.replace(/%\s*$/, ''));
