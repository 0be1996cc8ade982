export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Leaves acronyms such as "AAC" alone. */
export const uncapitalized = (text: string) =>
  text.replace(/^[A-Z](?![A-Z])/, (first) => first.toLowerCase());

/** Mends the spaces and commas left where a phrase was taken out. */
export const mended = (text: string) =>
  text
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ([,;])/g, '$1')
    .replace(/,+/g, ',')
    .replace(/^[ ,;:–—-]+/, '')
    .replace(/(?:[ ,;:.!–—-]|\b(?:and|or|with)\b){1,12}$/, '');

const ENDS_A_NOUN =
  /^(?:per|of|in|on|at|to|for|from|with|without|during|each|every|an?|the|that|when|while|across|over|about|by|within|using|before|after|correct(?:ly)?$|daily|\w+ly|\d.*)$/i;
const IRREGULAR = [
  ['foot', 'feet'],
  ['person', 'people'],
  ['child', 'children'],
] as const;

const plural = (noun: string) =>
  IRREGULAR.find((forms) => forms.some((form) => form === noun))?.[1] ??
  (/[^s]s$/.test(noun) ? noun : `${noun.replace(/([^aeiou])y$/, '$1ie').replace(/(s|x|ch|sh)$/, '$1e')}s`);

const singular = (noun: string) =>
  IRREGULAR.find(([, many]) => many === noun)?.[0] ??
  noun.replace(/ies$/, 'y').replace(/(?<=ss|x|ch|sh)es$|(?<=[^su])s$/, '');

/** Makes the noun at the start of `words` agree with a count: " verbal prompts in a day" for 1. */
export function agreeing(count: number, words: string): string {
  const [phrase = ''] = /^(?: [a-z][a-z-]*){1,5}/.exec(words) ?? [];
  const all = phrase.split(' ').slice(1);
  const endsAt = all.findIndex(
    (word, index) =>
      (ENDS_A_NOUN.test(word) && !(index === 0 && word === 'correct')) ||
      word === 'and' ||
      (word === 'or' && /^(?:less|fewer|more)$/.test(all[index + 1] ?? '')),
  );
  const nouns = endsAt < 0 ? all : all.slice(0, endsAt);
  const isPlural = nouns.some((word) => singular(word) !== word);
  const changed = nouns.map((word, index) => {
    if (count === 1) return singular(word);
    return !isPlural && index === nouns.length - 1 && !/^(?:[^aeiou]+|min|sec)$/.test(word)
      ? plural(word)
      : word;
  });
  return nouns.length ? ` ${changed.join(' ')}${words.slice(nouns.join(' ').length + 1)}` : words;
}

/** Chooses "a" or "an" for the article that ends `before`, by what now follows it. */
export function joinedAtArticle(before: string, after: string): string {
  const article = /^(?:[aeio]|un(?!i)|8|1[18](?!\d))/i.test(after) ? 'n' : '';
  return before.replace(/\b(a)n? $/i, `$1${article} `) + after;
}
