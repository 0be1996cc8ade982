import { searchKey, studentName, type StudentRecord } from '@iep/domain';
import type { Name } from '../cells/names';
import { wordKey } from '../cells/words';

const START = '(?<![\\p{L}\\p{M}])';
const END = '(?![\\p{L}\\p{M}])';
const HONORIFIC = /^(?:mrs?|ms|mx|miss|dr)\.?$/i;

const wordsOf = (text: string): string[] =>
  searchKey(text)
    .replace(/['’]/g, '')
    .match(/\p{L}+/gu) ?? [];
const isCapitalized = (text: string) => /\p{Lu}/u.test(text);

/** Matches any of the words in decomposed text, with or without accents and apostrophes. */
const anyOf = (words: string[]) =>
  `(?:${words.map((word) => `${word.replace(/(?<=.)(?=.)/gu, "\\p{M}*['’]?")}\\p{M}*`).join('|')})${END}`;

function shortener(name: Name): ((text: string) => string) | undefined {
  const given = wordsOf(name.firstName);
  const withheld = wordsOf(name.withheld).filter((word) => word.length > 1);
  if (withheld.length === 0 || given.length === 0) return undefined;
  const surname = `${anyOf(withheld)}(?:[\\s-]+${anyOf(withheld)}){0,5}`;
  const mentioned = new RegExp(START + anyOf(withheld), 'iu');
  const afterWord = new RegExp(
    `${START}([\\p{L}\\p{M}]+|(?:mrs?|ms|mx|dr)\\.)\\s+(?:\\p{L}\\.?\\s+)?(${surname})(\\.?)`,
    'giu',
  );
  const beforeName = new RegExp(`${START}${surname},\\s*${anyOf(given)}\\.?`, 'giu');
  const asSubject = new RegExp(`${START}${surname}(?=\\s+will${END})`, 'giu');

  /** A surname may be a word too, as in “Read Brown Bear” or “names long vowels”. */
  function isName(before: string, found: string, after: string): boolean {
    if (given.includes(wordKey(before)) || HONORIFIC.test(before)) return found !== 'will';
    if (!isCapitalized(before) || !isCapitalized(found)) return false;
    return given.some((word) => word.startsWith(wordKey(before))) || !/^ (?!Will|WILL)[A-Z]/.test(after);
  }

  return (text) => {
    const decomposed = text.normalize('NFD');
    if (!mentioned.test(decomposed)) return text;
    const short = decomposed
      .replace(beforeName, () => studentName(name))
      .replace(afterWord, (whole, before: string, found: string, period: string, at: number, all: string) =>
        isName(before, found, period || all.slice(at + whole.length, at + whole.length + 6))
          ? `${before} ${name.lastInitial}.`
          : whole,
      )
      .replace(asSubject, (found) =>
        isCapitalized(found) && !given.includes(wordKey(found)) ? studentName(name) : found,
      );
    return short === decomposed ? text : short.normalize('NFC');
  };
}

/** A goal often begins “Sam Kim will”, and the surname must stay on the device there too. */
export function shortenNameIn({ goals, entries }: StudentRecord, name: Name): void {
  const shortened = shortener(name);
  if (!shortened) return;
  for (const goal of goals) {
    goal.title &&= shortened(goal.title);
    for (const worded of [goal, ...goal.objectives]) worded.text = shortened(worded.text);
  }
  for (const entry of entries) entry.note &&= shortened(entry.note);
}
