/** An apostrophe in front makes a spreadsheet leave text alone. */
const GUARD = "'";

const FORMULA = /^[\s\p{Cf}]*['=+\-@＝＋－＠]/u;
/** Such as 007, 7/10, 1E5 or 2:30. */
const NUMBER_OR_DATE = /^[\d.][\d\s.,/:%e+-]*$/i;
const PLAIN_NUMBER = /^[1-9]\d{0,10}$/;

/** Keeps what a person typed from being run as a formula, or changed into a number or a date. */
export function guardText(text: string | null): string | null {
  if (text === null) return null;
  const isAtRisk = FORMULA.test(text) || (NUMBER_OR_DATE.test(text) && !PLAIN_NUMBER.test(text));
  return isAtRisk ? GUARD + text : text;
}

export const unguardText = (text: string): string => (text.startsWith(GUARD) ? text.slice(1) : text);
