import { NUMBER, pattern, readNumber } from './numbers';

const UNIT = '(sec(?:ond)?|min(?:ute)?|hour|hr)s?\\b';
const TIME = pattern(`^(?: consecutive| continuous| full)? ${UNIT}(?:,?(?: and)? (${NUMBER}) ${UNIT})?`);
const PER_TIME = pattern(
  `^((?: [a-z-]+){0,4}?)(?:/| (?:per|an?|each|every|in|during)(?: an?| each| every)? )(?:(${NUMBER})[ -])?${UNIT}` +
    '(?: (?:period|lesson|session|observation|block)s?\\b)?',
);

const secondsPer = (unit: string) => (/^s/i.test(unit) ? 1 : /^m/i.test(unit) ? 60 : 3600);

/** An amount as seconds, by the unit that follows it, and the words that are left. */
export function asTime(amount: number, after: string): { value: number; after: string } | null {
  const [found, unit, more, moreUnit = ''] = TIME.exec(after) ?? [];
  if (!found || !unit) return null;
  const value = amount * secondsPer(unit) + (more ? readNumber(more) * secondsPer(moreUnit) : 0);
  return { value: Number(value.toFixed(6)), after: after.slice(found.length) };
}

/** What is counted and for how long, from the words after a number: " times in 20 minutes". */
export function countedIn(after: string): { things: string; seconds: number; after: string } | null {
  const [found, things = '', span = '1', unit] = PER_TIME.exec(after) ?? [];
  if (!found || !unit || readNumber(span) === 0) return null;
  return { things, seconds: readNumber(span) * secondsPer(unit), after: after.slice(found.length) };
}
