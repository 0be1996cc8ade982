import type { Student } from '../schemas/record';
import { searchKey } from '../students';
import { plainText } from './rich-text';

type Name = Pick<Student, 'firstName' | 'lastInitial'>;

// Only scripts with capitals put spaces around every name, so only their letters bound a word.
const LETTER = '[\\p{Ll}\\p{Lu}]';
const IS_LETTER = new RegExp(LETTER, 'u');
const BETWEEN_PARTS = '[\\s.,()"“”/·・-]';
const ASTERISK_LOOKALIKE = '∗';
const PLAIN_FORMS = new Map(
  Object.entries({ ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' }),
);

const oneOf = (words: string) => `(?:${words.split(/\s+/).join('|')})`;
const GRAMMAR_WORD = new RegExp(`^${oneOf('will may can an do my so he to in on a i the')}$`);
const CONTENT_WORD = new RegExp(
  `^${oneOf(`mark grace max hope chase art bill page reed grant joy faith rose sky summer autumn king major
    miles chance drew skip pat sue ray rich story trace penny journey justice cash long key`)}$`,
);
const FOLLOWS_A_NAME = new RegExp(
  `^(?:'|\\s*(?:$|[,.;:)])|\\s+${oneOf('will shall can is has was does needs should')}\\b)`,
);
const NEVER_A_VERB = new RegExp(
  `^\\s+(?:${oneOf('to and or with for in on at a an the when if')}|\\w*[^su\\W]s)\\b`,
);
const BEFORE_A_WORD = new RegExp(`\\b${oneOf('will shall a an the each per question check punctuation')} $`);
const AFTER_A_WORD = new RegExp(`^ (?:\\d|${oneOf('the each his her their of cues prompts assist\\w*')}\\b)`);
const NEVER_A_SURNAME = new RegExp(`^${oneOf('will shall should can is has and to when with a i')}$`);

/** Text without case, accents or markers, and where each of its characters came from. */
function fold(text: string) {
  let key = '';
  const origins: number[] = [];
  for (const { 0: character, index } of text.matchAll(/[^*∗\p{Cf}]/gu)) {
    const bare = searchKey(character.normalize('NFKD'));
    const plain = PLAIN_FORMS.get(bare) ?? bare.replace(/[‘’ʻʼ`]/, "'").replace(/\p{Pd}/u, '-');
    key += plain;
    origins.push(...Array.from({ length: plain.length }, () => index));
  }
  return { key, originOf: (position: number) => origins[position] ?? text.length };
}

const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** The whole first name, however its parts are joined, or any one part of it. */
function namePattern(name: string, initial: string): RegExp {
  const spelled = (part: string) => [...part.replaceAll("'", '')].map(escaped).join("'?");
  const parts = name.split(new RegExp(BETWEEN_PARTS)).filter((part) => /[^']/.test(part));
  const whole = parts.map(spelled).join(`${BETWEEN_PARTS}{0,3}`) || escaped(name);
  const alone = parts.filter((part) => part.length > 1 || !IS_LETTER.test(part));
  const names = [whole, ...alone.sort((a, b) => b.length - a.length).map(spelled)].join('|');
  if (IS_LETTER.test(name)) return new RegExp(`(?<!${LETTER})(?:${names})(s?)(?!${LETTER})`, 'gu');
  // Chinese, Japanese and Korean put the family name first.
  return new RegExp(`(?:${escaped(initial)})?(?:${names})`, 'gu');
}

/** Whether a name that is also a word is clearly the word here. In doubt, it is the name. */
function isPlainWord(word: string, before: string, after: string, nameIsMarked: boolean): boolean {
  if (FOLLOWS_A_NAME.test(after)) {
    return CONTENT_WORD.test(word) && /^[,.;:)]|^$/.test(after) && BEFORE_A_WORD.test(before);
  }
  if (CONTENT_WORD.test(word))
    return BEFORE_A_WORD.test(before) || (nameIsMarked && AFTER_A_WORD.test(after));
  const followsSubject = /\b(?:student|s?he|they) $/.test(before);
  return GRAMMAR_WORD.test(word) && (followsSubject || nameIsMarked) && !NEVER_A_VERB.test(after);
}

/** How much of what follows a first name is the last initial or the surname. */
function surnameLength(after: string, initial: string, isCapital: (offset: number) => boolean): number {
  const [found = '', gap = '', word = ''] = /^(\s*)(\p{L}+(?:(?:-|'(?!s\b))\p{L}+)*)/u.exec(after) ?? [];
  if (!gap || !word.startsWith(initial)) return 0;
  const rest = after.slice(found.length);
  if (word === initial) {
    const endsSentence = /^\.\s*$/.test(rest) || (isCapital(found.length + 2) && !/^\. will\b/.test(rest));
    if (rest.startsWith('.')) return found.length + (endsSentence ? 0 : 1);
    return !NEVER_A_SURNAME.test(word) || FOLLOWS_A_NAME.test(rest) ? found.length : 0;
  }
  const isSurname = isCapital(gap.length) || /^(?:'s|\s+will)\b/.test(rest);
  return isSurname && !NEVER_A_SURNAME.test(word) ? found.length : 0;
}

/** How much before a first name is part of it: a surname as rosters print it, or "the student" again. */
function leadLength(before: string, initial: string, isCapital: (back: number) => boolean): number {
  const [label] = /\bthe student,? $/.exec(before) ?? [];
  if (label) return label.length;
  // After these, a capitalized word and a comma end a condition: "In Kindergarten, Sam will".
  const [, opener, surname = ''] =
    /(?:\b(in|on|at|by|during|of|for|using|given) )?([\p{L}'-]+, )$/u.exec(before) ?? [];
  const isSurname =
    !opener && surname.startsWith(initial) && isCapital(surname.length) && !/^student|ly, $/.test(surname);
  return isSurname ? surname.length : 0;
}

/** The markers inside a replaced name that open or close a style outside it. */
const unpairedMarkers = (replaced: string): string =>
  ['***', '**', '*']
    .filter((marker) => (replaced.match(/\*+/g) ?? []).filter((run) => run === marker).length % 2 === 1)
    .join('');

/** Replaces the student's name with "the student", so that the text can leave the device. */
export function withoutName(text: string, { firstName, lastInitial }: Name): string {
  const name = fold(firstName).key.trim();
  if (!name) return firstName ? text.replaceAll(firstName, 'the student') : text;
  const initial = fold(lastInitial).key;
  const { key, originOf } = fold(text);
  const isCapital = (position: number) => /\p{Lu}/u.test(text.charAt(originOf(position)));
  const isShouted = !/\p{Ll}/u.test(text);
  const matches = [...key.matchAll(namePattern(name, initial))];
  const hasCapitalName = !isShouted && matches.some(({ index }) => isCapital(index));
  let result = '';
  let done = 0;
  for (const { 0: found, 1: plural, index: start } of matches) {
    if (start < done) continue;
    const before = key.slice(Math.max(0, start - 40), start);
    const after = key.slice(start + found.length, start + found.length + 80);
    const looksLikeName = isCapital(start) && !isShouted;
    const word = plural ? found.slice(0, -1) : found;
    const isWord = GRAMMAR_WORD.test(word) || CONTENT_WORD.test(word);
    if (plural && (/^(?:this|his|has|was|is|as|does)$/.test(found) || (isWord && !looksLikeName))) continue;
    if (!looksLikeName && isPlainWord(word, before, after, hasCapitalName || done > 0)) continue;
    if (/^(?:april|may|june|august)$/.test(found) && /\bby $/.test(before) && /^ \d/.test(after)) continue;

    let end = start + found.length;
    end += surnameLength(after, initial, (offset) => isCapital(end + offset));
    const hasBareApostrophe = /^s'(?!\w)/.test(key.slice(end - 1, end + 2)) && !before.endsWith("'");
    if (hasBareApostrophe) end += 1;
    const from = Math.max(done, start - leadLength(before, initial, (back) => isCapital(start - back)));
    if (from < start && key[end] === ',' && before.includes('student,')) end += 1;
    const article = /(?:^|[.!?]\s|\n)\s*$/.test(key.slice(Math.max(0, from - 20), from)) ? 'The' : 'the';
    result += text.slice(done && originOf(done), originOf(from));
    result += `${article} student${plural || hasBareApostrophe ? '’s' : ''}`;
    result += unpairedMarkers(text.slice(originOf(from), originOf(end)));
    done = end;
  }
  return result + text.slice(done && originOf(done));
}

/** Puts the first name back into a suggestion. */
export function withName(text: string, { firstName }: Pick<Name, 'firstName'>): string {
  const put = (into: string, name: string) =>
    into.replace(/\b[Tt]he student\b(?! (?:council|handbook|portal|body|store|center)\b)/g, () => name);
  const named = put(text, firstName);
  // The markup has no escape, so asterisks that would turn into bold or italic give way to a lookalike.
  const staysText = plainText(named) === put(plainText(text), firstName);
  return staysText ? named : put(text, firstName.replaceAll('*', ASTERISK_LOOKALIKE));
}
