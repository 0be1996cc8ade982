/** When two things from different places are the same thing, since a sheet has no ids. */
import { groupBy, plainText, searchKey, type Entry } from '@iep/domain';

/** Sets aside style, case, spacing and punctuation, but keeps "1.5" from "15" and "< 3" from "> 3". */
export const wordingKey = (text: string): string =>
  searchKey(plainText(text))
    .match(/\p{N}+(?:[.,:/]\p{N}+)*|\p{L}+|[%<>≤≥+]/gu)
    ?.join(' ') ?? text;

/** What an entry says, apart from its goal. The server keys an imported entry by the same fields. */
export const contentKey = (entry: Entry): string =>
  [
    entry.sessionDate,
    entry.value,
    entry.attempts,
    entry.observedMinutes,
    entry.sdiMinutes,
    entry.missedReason,
    // A note that was reworded in the sheet must not count its score or minutes twice.
    entry.value === null && entry.sdiMinutes === 0 ? entry.note : null,
  ].join('|');

/** Whether most of the shorter list is in the longer one, down to the time or the row that recorded it. */
export function shareEntries(some: Entry[], others: Entry[]): boolean {
  const keyOf = (entry: Entry) => entry.recordedAt + contentKey(entry);
  const keys = new Set(others.map(keyOf));
  return 2 * some.filter((entry) => keys.has(keyOf(entry))).length > Math.min(some.length, others.length);
}

/** The scores that two goals have on the same days, and their share of the shorter list. */
export function sharedScores(some: Entry[], others: Entry[]) {
  const scoresIn = (entries: Entry[]) =>
    new Map(
      entries.flatMap(({ sessionDate, value, attempts }) =>
        value === null ? [] : [[`${sessionDate}|${value}|${attempts}`, value] as const],
      ),
    );
  const [scores, known] = [scoresIn(some), scoresIn(others)];
  const values = [...scores].filter(([key]) => known.has(key)).map(([, value]) => value);
  return { values, share: values.length / (Math.min(scores.size, known.size) || 1) };
}

/** Whether scores that two records share are too many or too varied for chance. A group shares its minutes. */
export function areTelling(values: (number | null)[]): boolean {
  const scores = values.filter((value) => value !== null);
  const kinds = new Set(scores).size;
  return kinds >= 3 || (kinds === 2 && scores.length >= 10);
}

/** Short words and numbers tell goals apart, as /r/ and /s/ do. */
function isMisspelling(one: string, other: string): boolean {
  if (![one, other].every((word) => /^\p{L}{4,}$/u.test(word))) return false;
  const shorter = Math.min(one.length, other.length);
  let [start, end] = [0, 0];
  while (start < shorter && one[start] === other[start]) start++;
  while (start + end < shorter && one.at(-1 - end) === other.at(-1 - end)) end++;
  return Math.max(one.length, other.length) - start - end <= 2;
}

/** Whether two `wordingKey`s differ only in spelling, or in words added at either end. */
export function isRetyped(one: string, other: string): boolean {
  if (` ${one} `.includes(` ${other} `) || ` ${other} `.includes(` ${one} `)) return true;
  const [words, others] = [one.split(' '), other.split(' ')];
  return (
    words.length === others.length &&
    words.every((word, index) => word === others[index] || isMisspelling(word, others[index] ?? ''))
  );
}

/** Hands out each stored thing once, to the first that asks with its key. */
export function pool<Thing>(things: Thing[], keyOf: (thing: Thing) => string) {
  const waiting = groupBy([...things].reverse(), keyOf);
  return (key: string): Thing | undefined => waiting.get(key)?.pop();
}
