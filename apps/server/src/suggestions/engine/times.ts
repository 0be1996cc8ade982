import { countOf } from '@iep/domain';
import { NUMBER, pattern, readNumber } from './grammar';
import { follows, type Mention } from './mentions';

const UNIT = '(sec(?:ond)?|min(?:ute)?|hour|hr)s?\\b';
const TIME = pattern(`^(?: consecutive| continuous| full)? ${UNIT}(?:,?(?: and)? (${NUMBER}) ${UNIT})?`);
/** In "from 2 to 10 minutes", the first number borrows the second's unit. */
const SHARED_UNIT = pattern(`^ to (?:[a-z]+ ){0,3}${NUMBER} ${UNIT}`);
const PER_TIME = pattern(
  `^((?: [a-z-]+){0,4}?)(?:/| (?:per|an?|each|every|in|during)(?: an?| each| every)? )(?:(${NUMBER})[ -])?${UNIT}` +
    '(?: (?:period|lesson|session|observation|block)s?\\b)?',
);

const PER_OCCASION =
  /^((?: [a-z-]+){0,4}?) (?:per|an?|each) (?:class(?: period)?|day|lesson|session|period|observation)\b/;

const secondsPer = (unit: string) => (/^s/i.test(unit) ? 1 : /^m/i.test(unit) ? 60 : 3600);
const rounded = (value: number) => Number(value.toFixed(6));

/** "2 minutes 30 seconds", where the app's "2 min 30 sec" would not read as a sentence. */
export function spokenTime(total: number): string {
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  const parts = [
    hours > 0 && countOf(hours, 'hour'),
    minutes > 0 && countOf(minutes, 'minute'),
    (seconds > 0 || total === 0) && countOf(rounded(seconds), 'second'),
  ];
  return parts.filter(Boolean).join(' ');
}

/** An amount as seconds, by the unit that follows it, and the words that are left. */
export function asTime(amount: number, after: string): { value: number; after: string } | null {
  const [found, unit, more, moreUnit = ''] = TIME.exec(after) ?? [];
  if (!found || !unit) return null;
  const value = amount * secondsPer(unit) + (more ? readNumber(more) * secondsPer(moreUnit) : 0);
  return { value: rounded(value), after: after.slice(found.length) };
}

export function baselineSeconds(amount: number, after: string): number | null {
  const unit = SHARED_UNIT.exec(after)?.[1];
  return unit ? rounded(amount * secondsPer(unit)) : (asTime(amount, after)?.value ?? null);
}

/** "2 times in 20 minutes" as 6 "times per hour". */
export function asRate(
  amount: number,
  after: string,
  perMinutes: number,
): { value: number; after: string } | null {
  const [found, things, span = '1', unit] = PER_TIME.exec(after) ?? [];
  if (!found || !unit || readNumber(span) === 0) return null;
  return {
    value: Number(((amount * 60 * perMinutes) / (readNumber(span) * secondsPer(unit))).toFixed(2)),
    after: `${things || ' times'} ${perTime(perMinutes)}${after.slice(found.length)}`,
  };
}

/** "2 times per class" gives no rate, but it is where the goal's own rate belongs. */
export function inPlaceOfCount(rate: number, after: string, perMinutes: number) {
  const [found, things] = PER_OCCASION.exec(after) ?? [];
  return found
    ? { value: rate, after: `${things || ' times'} ${perTime(perMinutes)}${after.slice(found.length)}` }
    : null;
}

export const perTime = (perMinutes: number): string => (perMinutes === 1 ? 'per minute' : 'per hour');

/** Of the times or rates in a goal, the likeliest to be its target: by its value, and then by any bound on it. */
export function likeliest(
  mentions: Mention[],
  target: number | null,
  convert: (amount: number, after: string) => { value: number; after: string } | null,
): Mention | undefined {
  const found = mentions.flatMap((one) => {
    const isAside =
      follows(/\b(?:by|every|after|during|of|(?:min|minutes?|hours?),?(?: and)?) $/i, one) && !one.direction;
    const converted = one.isPercent || one.outOf || isAside ? null : convert(one.value, one.after);
    return converted ? { ...one, ...converted } : [];
  });
  return found.find(({ value }) => value === target) ?? found.find(({ direction }) => direction) ?? found[0];
}
