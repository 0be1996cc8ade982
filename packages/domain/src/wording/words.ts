import { plainText } from '../text/rich-text';
import { TIME_FRAME } from './dates';
import { NUMBER, pattern } from './numbers';

// Twice what a goal may hold. Nothing past it is read, which bounds the work for any text.
const LONGEST_READ = 4000;

export const WILL = /\b(?:will|shall|should|is going to|is expected to)\b,?(?: be able to\b| learn to\b)?:?/i;

/** A goal without its markup, on one line, with shorthand spelled out. */
export const goalWords = (markup: string): string =>
  plainText(markup)
    .slice(0, LONGEST_READ)
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?(?:percent\b|%)/gi, '$1%')
    .replace(/\bw\/(?!o) ?/gi, 'with ')
    .trim();

const REWRITES: [RegExp, string][] = [
  [TIME_FRAME, ''],
  [
    /\b\d\d?[/-]\d\d?[/-]\d{2,4}\b|\b\d\d?\/20\d\d\b|\b\d\d?:\d\d ?[ap]\.?m\b|\b(?:at|by|before) \d\d?:\d\d/g,
    '',
  ],
  [pattern(`\\b(${NUMBER}) ?\\(\\d{1,4}\\)`, 'g'), '$1'],
  [/ (?:per ?cent\b|%)(?: \(\d+%\))?/g, '%'],
  [/(?:≤|<=) ?/g, ' no more than '],
  [/(?:≥|>=?) ?/g, ' at least '],
  [/< ?/g, ' fewer than '],
  [/\b(\d{1,4})(%?)\+(?= )/g, 'at least $1$2'],
  [/\b(\d\d?):([0-5]\d)\b(?: min\w*)?/g, '$1 min $2 sec'],
  [/(\d)(?=(?:min|sec|hr|ft|wc?pm|cwpm))/g, '$1 '],
  [/\bx ?(\d+) (?=consec|sessions|days|trials|probes)/g, 'for $1 '],
  [/(\d) x\b(?! \d)/g, '$1x'],
  [/([a-z])\/(?=(?:day|week|wk|hour|hr|min|class|period|session|lesson))/g, '$1 per '],
  [/\b(consec|min|sec|approx|avg|ft)\./g, '$1'],
  [/([:=~])(?=\d)/g, '$1 '],
  [/ ?(?:→|-+ at least) ?/g, ' to '],
  [/ {2,}/g, ' '],
];

/** Lowercase words in which every number left might be a level: no dates, and one spelling for each sign. */
export const levelWords = (words: string): string =>
  REWRITES.reduce((text, [from, to]) => text.replace(from, to), words.toLowerCase());

/** What the student will do: the words after "will", or all of a short header. */
export function behaviorIn(words: string): string {
  // The last of "Will will read".
  const will = pattern(`${WILL.source}(?! will\\b)`).exec(words);
  return words.slice(will ? will.index + will[0].length : 0).trim();
}
