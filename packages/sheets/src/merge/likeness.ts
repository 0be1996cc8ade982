/** When two things from different places are the same thing, since a sheet has no ids. */
import { plainText, searchKey, type Entry } from '@iep/domain';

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

/** Hands out each stored thing once, to the first that asks with its key. */
export function pool<Thing>(things: Thing[], keyOf: (thing: Thing) => string) {
  const waiting = new Map<string, Thing[]>();
  for (const thing of [...things].reverse()) {
    const key = keyOf(thing);
    const alike = waiting.get(key);
    if (alike) alike.push(thing);
    else waiting.set(key, [thing]);
  }
  return (key: string): Thing | undefined => waiting.get(key)?.pop();
}
