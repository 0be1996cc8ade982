import { countOf } from '@iep/domain';
import { countedIn, follows, PER_OCCASION, type Mention } from '@iep/domain/wording';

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

/** "2 times in 20 minutes" as 6 "times per hour". */
export function asRate(
  amount: number,
  after: string,
  perMinutes: number,
): { value: number; after: string } | null {
  const counted = countedIn(after);
  if (!counted) return null;
  return {
    value: Number(((amount * 60 * perMinutes) / counted.seconds).toFixed(2)),
    after: `${counted.things || ' times'} ${perTime(perMinutes)}${counted.after}`,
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
