import { MEASURES } from '../measures';
import type { Direction } from '../vocabulary';
import type { Level } from './levels';
import { follows, mentionsIn, type Mention } from './mentions';
import { asTime } from './times';
import { behaviorIn, goalWords, levelWords } from './words';

export const LESSENS = /^(?:\w+ly )?(?:reduce|decrease|lower|limit|eliminate|shorten)s?\b/i;
const GROWS = /^(?:\w+ly )?(?:increase|improve|extend)s?\b/;
const UNWANTED =
  /\b(?:off[ -]task|out of (?:\w+ )?(?:seat|area)|(?:errors?|miscues?)\b|outburst|tantrum|aggress|disrupt|elop|interrupt|blurt|call\w*[ -]?out|hit|refus|stutter|d[iy]sfluen|inciden|episode|scream|cry|leav|tard|absen|meltdown|inappropriate|self-injur|referral)/;

/** From the main verb alone: "will reduce", "will increase". */
export function directionOfVerb(behavior: string): Direction | null {
  return LESSENS.test(behavior) ? 'decrease' : GROWS.test(behavior) ? 'increase' : null;
}

/** Only words that bear on the level count: in "80% with no more than 2 prompts", the ceiling is a condition. */
function directionSaid(mention: Mention, behavior: string): Direction | null {
  if (mention.direction) return mention.direction;
  if (/^ (?:accura|correct|words correct|wcpm)/.test(mention.after)) return 'increase';
  // In "reduce hitting by asking for a break in 80% of chances", the level belongs to the asking.
  if (follows(/\bby (?:\w+ly )?\w+ing\b/, mention, 200) && !follows(/ to $/, mention)) return null;
  return directionOfVerb(behavior);
}

/** What a goal's words say of a target that is already known. */
export function directionInWords(goalText: string, target: number): Direction | null {
  const text = levelWords(goalWords(goalText));
  const behavior = behaviorIn(text);
  const said = mentionsIn(text)
    .filter(({ value, after }) => value === target || asTime(value, after)?.value === target)
    .map((mention) => directionSaid(mention, behavior));
  const [only = null, other] = new Set((said.length ? said : [directionOfVerb(behavior)]).filter(Boolean));
  return other ? null : only;
}

/** Where nothing is said, more of a skill is better. More of a problem behavior is never assumed. */
export function directionOfLevel(level: Level, behavior: string): Direction | null {
  if (level.value === 0) return 'decrease';
  const said = directionSaid(level.mention, behavior);
  if (said) return said;
  if (level.measure === 'latency') return 'decrease';
  const { risesByNature, bounded } = MEASURES[level.measure ?? 'rating_1_4'];
  const task = behavior
    .replace(/^.{0,120}? by (?=\w+ing\b)/, '')
    .replace(/\b(?:instead of|rather than|without|with no|refrain from|when)\b[^,]*/g, '');
  return risesByNature || (bounded && level.value > 50) || !UNWANTED.test(task) ? 'increase' : null;
}
