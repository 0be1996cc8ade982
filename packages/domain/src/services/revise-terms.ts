import type { CalendarDate } from '../dates';
import type { ServiceTerm } from '../schemas/record';
import { withTerm } from './services';

type Amount = Record<'minutes' | 'times' | 'per', unknown>;

export const isSameAmount = (a: Amount, b: Amount): boolean =>
  a.minutes === b.minutes && a.times === b.times && a.per === b.per;

interface Revision {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** A new amount and the day that it takes effect, or the last amount with its date corrected. */
  latest: ServiceTerm;
}

/** A service's terms after an edit. Amounts that no longer hold on any of its days are dropped. */
export function reviseTerms(stored: ServiceTerm[], { startDate, endDate, latest }: Revision): ServiceTerm[] {
  const last = stored.at(-1);
  const terms = withTerm(last && isSameAmount(last, latest) ? stored.slice(0, -1) : stored, latest);
  const replacedByStart = terms.slice(1).filter(({ from }) => from <= startDate).length;
  return terms.slice(replacedByStart).flatMap((term, index, kept) => {
    const before = kept[index - 1];
    if (!before) return { ...term, from: startDate };
    return isSameAmount(before, term) || (endDate !== null && term.from > endDate) ? [] : term;
  });
}
