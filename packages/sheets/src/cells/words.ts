import { searchKey } from '@iep/domain';

/** Text with its case, accents, spacing and punctuation set aside. */
export const wordKey = (text: string): string =>
  searchKey(text.normalize('NFKC')).replace(/[^\p{L}\p{N}%]/gu, '');

/** Finds a name by any of its spellings, which are given with commas between them. */
export function spelledAs<Name extends string>(spellings: Record<Name, string>) {
  const names = new Map(
    (Object.entries(spellings) as [Name, string][]).flatMap(([name, list]) =>
      list.split(',').map((spelling) => [wordKey(spelling), name] as const),
    ),
  );
  return (text: string): Name | undefined => names.get(wordKey(text));
}

/** What people and programs write to leave a cell empty. */
export const meansNothing = (text: string): boolean =>
  /^(?:[-–—.?]*|#?n\/?a|n\.a\.?|nan|null|nd|tbd|no data|no score|not (?:scored|probed|tested|assessed))$/i.test(
    text,
  );

/** What people write in place of repeating the student or goal above. */
export const isDitto = (text: string): boolean => /^(?:["'“”〃^]+|ditto|same(?: as above)?)$/i.test(text);

export const isPercentUnit = (unit: string): boolean => /^(?:%|percent)/i.test(unit);

/** "min" and "minutes" are one unit, as are "wcpm" and "words correct per minute". */
export function isSameUnit(a: string, b: string): boolean {
  const abbreviates = (short: string, long: string) =>
    wordKey(long).startsWith(wordKey(short).replace(/s$/, '')) ||
    wordKey(short) === wordKey(long.replace(/\B\w/g, ''));
  return a === b || abbreviates(a, b) || abbreviates(b, a);
}
