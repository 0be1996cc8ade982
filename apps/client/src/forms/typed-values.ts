/** Forms hold text, so that half-typed input is never lost. This is the way in; `parseNumber` is the way out. */
export const asTyped = (value: string | number | null | undefined): string => String(value ?? '');

export const orNull = (typed: string): string | null => (typed === '' ? null : typed);
