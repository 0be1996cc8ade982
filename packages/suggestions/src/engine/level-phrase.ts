import { formatNumber, MEASURES, trialsPercent, type Direction, type SuggestionRequest } from '@iep/domain';
import { LESSENS } from '@iep/domain/wording';
import type { ScoredBy } from '../templates/skill';
import { agreeing } from './grammar';
import { perTime, spokenTime } from './times';

export interface Scoring {
  request: SuggestionRequest;
  direction: Direction;
  scoredBy: ScoredBy;
  /** The 10 of "8 of 10 trials", where the goal counts that way and every step can. */
  outOf: number | null;
  /** The goal's "on 3 probes in a row", if it has one. */
  consistency: string | null;
}

/** The 8 of "8 of 10" for 80%, or null where no whole number gives the level. */
export function partOf(level: number, outOf: number | null): number | null {
  if (!outOf) return null;
  const part = Math.round((level * outOf) / 100);
  return trialsPercent(part, outOf) === level ? part : null;
}

export const shareOf = (level: number, outOf: number | null) =>
  outOf ? `${partOf(level, outOf)} of ${outOf}` : `${formatNumber(level)}% of`;

/** The words that add a level to a goal that has no place for one. */
export function levelPhrase(
  behavior: string,
  level: number,
  { request, direction, scoredBy, outOf }: Scoring,
): string {
  const written = formatNumber(level);
  const rises = direction === 'increase';
  const lapses = scoredBy === 'accuracy' ? 'errors' : 'incidents';
  const ceiling = `${LESSENS.test(behavior) ? ' to' : ', with'}${level > 0 ? ' no more than' : ''}`;
  const { kind, min, max, perMinutes } = MEASURES[request.measure];
  const reaching = /^(?:increase|improve)\b/.test(behavior) ? ' to' : null;
  switch (kind) {
    case 'task_analysis':
      return `, completing ${rises ? '' : 'no more than '}${shareOf(level, null)} the steps`;
    case 'trials':
    case 'percent':
    case 'interval': {
      const ofOpportunities = `${shareOf(level, outOf)} ${kind === 'interval' ? 'observed intervals' : 'opportunities'}`;
      if (rises)
        return scoredBy === 'accuracy' && !outOf && kind !== 'interval'
          ? ` with ${written}% accuracy`
          : ` in ${ofOpportunities}`;
      return `${LESSENS.test(behavior) ? ceiling : `, with ${lapses} in no more than`} ${ofOpportunities}`;
    }
    case 'frequency':
    case 'rate': {
      const per = perMinutes ? perTime(perMinutes) : 'per observation';
      if (rises) return ` at least ${written}${agreeing(level, ' times')} ${per}`;
      return `${ceiling} ${written}${agreeing(level, LESSENS.test(behavior) ? ' times' : ` ${lapses}`)} ${per}`;
    }
    case 'duration':
      if (rises) return `${reaching ?? ' for'} at least ${spokenTime(level)}`;
      return `${LESSENS.test(behavior) ? ceiling : ', taking no more than'} ${spokenTime(level)}`;
    case 'latency':
      if (rises) return `${reaching ?? ', waiting'} at least ${spokenTime(level)}`;
      if (LESSENS.test(behavior)) return `${ceiling} ${spokenTime(level)}`;
      return `${/\b(?:after|when|once)\b/.test(behavior) ? ', doing so' : ''} within ${spokenTime(level)}`;
    case 'number': {
      const unit = request.unit ? (level === 1 ? agreeing(1, ` ${request.unit}`) : ` ${request.unit}`) : '';
      const isTime = /^ (?:sec|min|hour)\w*$/i.test(unit);
      if (rises) return `${isTime ? ' for' : (reaching ?? ', reaching')} at least ${written}${unit}`;
      return `${isTime && !LESSENS.test(behavior) ? ' in no more than' : ceiling} ${written}${unit}`;
    }
    case 'rating': {
      const bound = rises ? level < max && 'at least ' : level > min && 'no higher than ';
      return `, scoring ${bound || ''}${written} on the ${min === 0 ? `0-to-${max}` : `${max}-point`} rubric`;
    }
    case 'yes_no':
      return '';
  }
}
