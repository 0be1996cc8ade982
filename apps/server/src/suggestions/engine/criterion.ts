import { formatNumber, trialsPercent, type Direction, type SuggestionRequest } from '@iep/domain';
import type { ScoredBy } from '../templates/skill';
import { agreeing, joinedAtArticle, mended, NUMBER, pattern } from './grammar';
import { isShare, LESSENS } from './levels';
import type { StatedLevel } from './mentions';
import { GAIN, statedLevel } from './stated-level';

export interface Scoring {
  request: SuggestionRequest;
  direction: Direction;
  scoredBy: ScoredBy;
  /** The 10 of "8 of 10 trials", where the goal counts that way and every step can. */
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

/** The 8 of "8 of 10" for 80%, or null where no whole number gives the level. */
export function partOf(level: number, outOf: number | null): number | null {
  if (!outOf) return null;
  const part = Math.round((level * outOf) / 100);
  return trialsPercent(part, outOf) === level ? part : null;
}

const shareOf = (level: number, outOf: number | null) =>
  outOf ? `${partOf(level, outOf)} of ${outOf}` : `${formatNumber(level)}% of`;

const FROM_BASELINE =
  /(?<=^(?:\w+ly )?(?:increase|improve|reduce|decrease)\b.*) from [^,]{1,60}?(?= to (?:\w+ ){0,3}$)/;

/** The words before a level, without the year's baseline, and with a ceiling where lower is better. */
function leadingUpTo({ before, direction }: StatedLevel, level: number, scoring: Scoring): string {
  // A score equal to the target meets it, which "fewer than 3" would deny.
  const words = before.replace(FROM_BASELINE, '').replace(/\b(?:fewer|less) than $/i, 'no more than ');
  const needsCeiling = scoring.direction === 'decrease' && direction === null && level > 0;
  return needsCeiling && !/\b(?:an?|scor\w+|earn\w*|of|by) $/i.test(words) ? `${words}no more than ` : words;
}

/** The goal's words with another level in place of its own. */
function restated(stated: StatedLevel, level: number, scoring: Scoring): string {
  const { after, outOf } = stated;
  const before = leadingUpTo(stated, level, scoring);
  const written = formatNumber(level);
  if (!isShare(scoring.request.measure)) {
    const rest = level === 1 ? after.replace(/ (for|of|about) each(?=$|,)/, ' $1 it') : after;
    return joinedAtArticle(before, written + agreeing(level, rest));
  }
  if (!outOf) return joinedAtArticle(before, `${written}%${after}`);
  if (scoring.outOf) return before + shareOf(level, scoring.outOf) + after;
  const things = outOf > 10 ? ` the ${outOf}${after}` : after.replace(/^ times\b/, ' the time');
  return before + shareOf(level, null) + (things || ' trials');
}

function levelPhrase(
  behavior: string,
  level: number,
  { request, direction, scoredBy, outOf }: Scoring,
): string {
  const written = formatNumber(level);
  const rises = direction === 'increase';
  const lapses = scoredBy === 'accuracy' ? 'errors' : 'incidents';
  const ceiling = `${LESSENS.test(behavior) ? ' to' : ', with'}${level > 0 ? ' no more than' : ''}`;
  switch (request.measure) {
    case 'trials':
    case 'percent': {
      const ofOpportunities = `${shareOf(level, outOf)} opportunities`;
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

/** Words that state the given level, in the goal's own place for it or else in a phrase added for it. */
export function withCriterion(behavior: string, level: number, scoring: Scoring): string {
  const { request, consistency } = scoring;
  const own =
    request.measure === 'rating_1_4'
      ? mended(behavior.replace(/\([^()]*\b(?:rubric|scale)\)/gi, ''))
      : behavior;
  const stated = statedLevel(own, request);
  if (stated) return restated(stated, level, scoring);

  // "By 20 words" is the whole year's gain, which a step would contradict.
  const words = /^(?:increase|improve|reduce|decrease)\b/.test(own) ? own.replace(GAIN, '') : own;
  const [task, ending] =
    consistency && words.endsWith(consistency)
      ? [mended(words.slice(0, -consistency.length)), consistency]
      : [words, consistencyIn(words) ? null : consistency];
  if (
    request.measure === 'frequency' &&
    scoring.direction === 'decrease' &&
    level > 0 &&
    task.startsWith('not ')
  ) {
    const times = `${formatNumber(level)}${agreeing(level, ' times')}`;
    return mended(`${task.slice('not '.length)} no more than ${times} per observation ${ending ?? ''}`);
  }
  if (request.measure !== 'yes_no')
    return mended(`${task}${levelPhrase(task, level, scoring)} ${ending ?? ''}`);
  return /%|\d (?:out )?of \d/.test(words) || consistencyIn(words)
    ? words
    : `${words} ${ending ?? 'on 4 of 5 occasions'}`;
}
