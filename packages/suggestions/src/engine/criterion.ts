import { formatNumber, isPercentage, MEASURES } from '@iep/domain';
import { NUMBER, OCCASION_WORDS, pattern, type Mention } from '@iep/domain/wording';
import { agreeing, joinedAtArticle, mended } from './grammar';
import { levelPhrase, shareOf, type Scoring } from './level-phrase';
import { GAIN, statedLevel } from './stated-level';
import { perTime, spokenTime } from './times';

const COUNT = `${NUMBER}(?:(?: (?:out )?of |/)${NUMBER})?`;
const CONSISTENCY = pattern(
  `\\b(?:on|in|for|across|over|during) (?:at least )?${COUNT} (?:(?!of |per |in )[a-z-]+ ){0,3}?` +
    `(?:${OCCASION_WORDS}|trials|opportunities|attempts)` +
    '\\b(?: in a row| (?:per|a|each) week)?',
  'gi',
);

export const consistencyIn = (words: string): string | null => words.match(CONSISTENCY)?.at(-1) ?? null;

const FROM_BASELINE =
  /(?<=^(?:\w+ly )?(?:increase|improve|reduce|decrease)\b.*) from [^,]{1,60}?(?= to (?:\w+ ){0,3}$)/;

/** The words before a level, without the year's baseline, and with a ceiling where lower is better. */
function leadingUpTo({ before, direction }: Mention, level: number, scoring: Scoring): string {
  // A score equal to the target meets it, which "fewer than 3" would deny.
  const words = before.replace(FROM_BASELINE, '').replace(/\b(?:fewer|less) than $/i, 'no more than ');
  const needsCeiling = scoring.direction === 'decrease' && direction === null && level > 0;
  return needsCeiling && !/\b(?:an?|scor\w+|earn\w*|of|by) $/i.test(words) ? `${words}no more than ` : words;
}

/** The goal's words with another level in place of its own. */
function restated(stated: Mention, level: number, scoring: Scoring): string {
  const { after, outOf } = stated;
  const before = leadingUpTo(stated, level, scoring);
  const written = formatNumber(level);
  if (MEASURES[scoring.request.measure].inSeconds) return before + spokenTime(level) + after;
  if (!isPercentage(scoring.request.measure)) {
    const rest = level === 1 ? after.replace(/ (for|of|about) each(?=$|,)/, ' $1 it') : after;
    return joinedAtArticle(before, written + agreeing(level, rest));
  }
  if (!outOf) return joinedAtArticle(before, `${written}%${after}`);
  if (scoring.outOf) return before + shareOf(level, scoring.outOf) + after;
  const things =
    outOf > 10
      ? ` the ${outOf}${after}`
      : after.replace(/^ times\b/, ' the time').replace(/^ steps\b/, ' the steps');
  return before + shareOf(level, null) + (things || ' trials');
}

/** Words that state the given level, in the goal's own place for it or else in a phrase added for it. */
export function withCriterion(behavior: string, level: number, scoring: Scoring): string {
  const { request, consistency } = scoring;
  const { kind, perMinutes } = MEASURES[request.measure];
  const own = kind === 'rating' ? mended(behavior.replace(/\([^()]*\b(?:rubric|scale)\)/gi, '')) : behavior;
  const stated = statedLevel(own, request);
  if (stated) return restated(stated, level, scoring);

  // "By 20 words" is the whole year's gain, which a step would contradict.
  const words = /^(?:increase|improve|reduce|decrease)\b/.test(own) ? own.replace(GAIN, '') : own;
  const [task, ending] =
    consistency && words.endsWith(consistency)
      ? [mended(words.slice(0, -consistency.length)), consistency]
      : [words, consistencyIn(words) ? null : consistency];
  if (
    (kind === 'frequency' || kind === 'rate') &&
    scoring.direction === 'decrease' &&
    level > 0 &&
    task.startsWith('not ')
  ) {
    const times = `${formatNumber(level)}${agreeing(level, ' times')}`;
    return mended(
      `${task.slice('not '.length)} no more than ${times} ${perMinutes ? perTime(perMinutes) : 'per observation'} ${ending ?? ''}`,
    );
  }
  if (kind !== 'yes_no') return mended(`${task}${levelPhrase(task, level, scoring)} ${ending ?? ''}`);
  return /%|\d (?:out )?of \d/.test(words) || consistencyIn(words)
    ? words
    : `${words} ${ending ?? 'on 4 of 5 occasions'}`;
}
