import { MEASURES } from '../measures';
import type { Direction } from '../vocabulary';
import type { Level } from './levels';
import { follows } from './mentions';

export const LESSENS = /^(?:\w+ly )?(?:reduce|decrease|lower|limit|eliminate|shorten)s?\b/i;
const GROWS = /^(?:\w+ly )?(?:increase|improve|extend)s?\b/;
const UNWANTED =
  /\b(?:off[ -]task|out of (?:\w+ )?(?:seat|area)|(?:errors?|miscues?)\b|outburst|tantrum|aggress|disrupt|elop|interrupt|blurt|call\w*[ -]?out|hit|refus|stutter|d[iy]sfluen|inciden|episode|scream|cry|leav|tard|absen|meltdown|inappropriate|self-injur|referral)/;

/** From the main verb alone: "will reduce", "will increase". */
export function directionOfVerb(behavior: string): Direction | null {
  return LESSENS.test(behavior) ? 'decrease' : GROWS.test(behavior) ? 'increase' : null;
}

/** Only words that bear on the level count: in "80% with no more than 2 prompts", the ceiling is a condition. */
export function directionSaid({ mention }: Pick<Level, 'mention'>, behavior: string): Direction | null {
  if (mention.direction) return mention.direction;
  if (/^ (?:accura|correct|words correct|wcpm)/.test(mention.after)) return 'increase';
  // In "reduce hitting by asking for a break in 80% of chances", the level belongs to the asking.
  if (follows(/\bby (?:\w+ly )?\w+ing\b/, mention, 200) && !follows(/ to $/, mention)) return null;
  return directionOfVerb(behavior);
}

/** Where nothing is said, more of a skill is better. More of a problem behavior is never assumed. */
export function directionOfLevel(level: Level, behavior: string): Direction | null {
  if (level.value === 0) return 'decrease';
  const said = directionSaid(level, behavior);
  if (said) return said;
  if (level.measure === 'latency') return 'decrease';
  const { risesByNature, bounded } = MEASURES[level.measure ?? 'rating_1_4'];
  const task = behavior
    .replace(/^.{0,120}? by (?=\w+ing\b)/, '')
    .replace(/\b(?:instead of|rather than|without|with no|refrain from|when)\b[^,]*/g, '');
  return risesByNature || (bounded && level.value > 50) || !UNWANTED.test(task) ? 'increase' : null;
}
