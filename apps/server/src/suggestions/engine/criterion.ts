import { formatNumber, type Direction, type SuggestionRequest } from '@iep/domain';
import type { ScoredBy } from '../templates/skill';
import { agreeing, mended, NUMBER, pattern } from './grammar';
import { isShare, LESSENS } from './levels';
import { restated, statedLevel } from './stated-level';

export interface Scoring {
  request: SuggestionRequest;
  direction: Direction;
  scoredBy: ScoredBy;
  /** The 10 of "8 of 10 trials", where the goal counts that way. */
  outOf: number | null;
  /** The goal's "on 3 probes in a row", if it has one. */
  consistency: string | null;
}

const COUNT = `${NUMBER}(?:(?: (?:out )?of |/)${NUMBER})?`;
const CONSISTENCY = pattern(
  `\\b(?:on|in|for|across|over|during) (?:at least )?${COUNT} (?:(?!of |per |in )[a-z-]+ ){0,3}?` +
    '(?:sessions|days|weeks|probes|observations|samples|timings|periods|occasions|trials|opportunities|attempts|assessments|collections|points)' +
    '\\b(?: in a row| (?:per|a|each) week)?',
  'gi',
);

export const consistencyIn = (words: string): string | null => words.match(CONSISTENCY)?.at(-1) ?? null;

function levelPhrase(
  behavior: string,
  level: number,
  { request, direction, scoredBy, outOf }: Scoring,
): string {
  const written = formatNumber(level);
  const rises = direction === 'increase';
  const lapses = scoredBy === 'accuracy' ? 'errors' : 'incidents';
  const ceiling = LESSENS.test(behavior) ? ' to no more than' : ', with no more than';
  switch (request.measure) {
    case 'trials':
    case 'percent': {
      const share = restated(
        { before: '', after: ' opportunities', outOf: outOf ?? 0, value: level, direction },
        level,
        true,
      );
      const ofOpportunities = outOf ? share : `${written}% of opportunities`;
      if (rises)
        return scoredBy === 'accuracy' && !outOf ? ` with ${written}% accuracy` : ` in ${ofOpportunities}`;
      return `${LESSENS.test(behavior) ? ceiling : `, with ${lapses} in no more than`} ${ofOpportunities}`;
    }
    case 'frequency':
      if (rises) return ` at least ${written}${agreeing(level, ' times')} per observation`;
      return `${ceiling} ${written}${agreeing(level, LESSENS.test(behavior) ? ' times' : ` ${lapses}`)} per observation`;
    case 'number': {
      const unit = request.unit ? (level === 1 ? agreeing(1, ` ${request.unit}`) : ` ${request.unit}`) : '';
      const isTime = /^ (?:sec|min|hour)\w*$/i.test(unit);
      if (rises)
        return `${isTime ? ' for' : /^(?:increase|improve)\b/.test(behavior) ? ' to' : ', reaching'} at least ${written}${unit}`;
      return `${isTime && !LESSENS.test(behavior) ? ' in no more than' : ceiling} ${written}${unit}`;
    }
    case 'rating_1_4':
      return `, scoring ${rises ? (level < 4 ? 'at least ' : '') : level > 1 ? 'no higher than ' : ''}${written} on the 4-point rubric`;
    case 'yes_no':
      return '';
  }
}

const GAIN = pattern(
  ` by (?:at least )?${NUMBER}(?:%|(?: (?!(?:in|on|across|for|over|during|when)\\b)[a-z]+){1,4})`,
);

/** Words that state the given level, in the goal's own place for it or else in a phrase added for it. */
export function withCriterion(behavior: string, level: number, scoring: Scoring): string {
  const { request, consistency } = scoring;
  const own =
    request.measure === 'rating_1_4'
      ? mended(behavior.replace(/\([^()]*\b(?:rubric|scale)\)/gi, ''))
      : behavior;
  const stated = statedLevel(own, request);
  if (stated) return restated(stated, level, isShare(request.measure));

  // "By 20 words" is the whole year's gain, which a step would contradict.
  const words = /^(?:increase|improve|reduce|decrease)\b/.test(own) ? own.replace(GAIN, '') : own;
  const endsWithConsistency = consistency !== null && words.endsWith(consistency);
  const task = endsWithConsistency ? mended(words.slice(0, -consistency.length)) : words;
  const phrase = levelPhrase(task, level, scoring);
  const usual = request.measure === 'yes_no' ? 'on 4 of 5 observed days' : 'across 3 sessions in a row';
  const hasOwn =
    consistencyIn(task) !== null || (request.measure === 'yes_no' && /%|\d (?:out )?of \d/.test(task));
  const ending = hasOwn && !endsWithConsistency ? '' : ` ${consistency ?? usual}`;
  return task + phrase + ending;
}
