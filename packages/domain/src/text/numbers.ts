const formats = new Map<number, Intl.NumberFormat>();

export function formatNumber(value: number, mostDecimals = 6): string {
  let format = formats.get(mostDecimals);
  if (!format) {
    format = new Intl.NumberFormat('en-US', { maximumFractionDigits: mostDecimals });
    formats.set(mostDecimals, format);
  }
  // The mean of 1.13 and 1.14 is a hair under 1.135 in binary, and would round down.
  return format.format(Number(value.toPrecision(13))).replace(/^-0$/, '0');
}

/** "1 entry", "2 entries" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/**
 * Reads a number as a person types it: `52`, `52.5`, `.5`, `1,200`, or `52,5` from a keypad that has only
 * a comma. Empty text is null. Anything else is NaN, which every schema refuses by name.
 */
export function parseNumber(typed: string): number | null {
  const text = typed.trim();
  if (text === '') return null;
  if (/^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) return Number(text.replaceAll(',', ''));
  return /^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
