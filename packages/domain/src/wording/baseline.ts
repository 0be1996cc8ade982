import { MEASURES, type Measure } from '../measures';
import { percentOf } from './levels';
import { follows, type Mention } from './mentions';
import { asTime, countedIn } from './times';

const CHANGES =
  /\b(?:increas|improv|reduc|decreas|rais|lower|grow|mov|go|progress|shorten|extend)(?:e|es|s|ing)?\b/i;
const TODAY =
  /\b(?:(?<!(?:on|to) the )baseline|bl(?=:)|current(?:ly)?|present(?:ly| levels?)|right now|(?:up|down) from)\b(?:(?! will | to (?:an? |at least |no more than )?$|goal|target|\. )[^;)\d]){0,70}$/i;
const FROM = /\bfrom (?:(?:an?|about|approximately|average|score|rating|rate|level|of) )*$/i;
const TO = /^(?:(?! to )[^;]){0,60} to (?:[a-z]+ ){0,4}?(?=\d|zero|one|t[whe]|f[oi]|s[ie]|eig|nin|once)/i;

/** Whether a number says where the student is now: "from 40% to", "baseline: 12". Not "count from 1 to 20". */
export function isBaseline(one: Mention): boolean {
  if (follows(TODAY, one, 90) || /^(?: \w+){0,2} (?:\(baseline\)|baseline to)/i.test(one.after)) return true;
  if (!follows(FROM, one) || follows(/\b(?:count\w*|num\w+s|rang\w+|scale) from $/i, one)) return false;
  return one.isPercent || follows(/\(from $/i, one) || (follows(CHANGES, one, 200) && TO.test(one.after));
}

/** A baseline's number as a level of the measure, or null if it is in other terms. */
export function baselineAs(measure: Measure, { value, outOf, isPercent, after }: Mention): number | null {
  const { kind, hasTrials, inSeconds, perMinutes } = MEASURES[measure];
  if (hasTrials || kind === 'percent') return outOf ? percentOf(value, outOf) : isPercent ? value : null;
  if (isPercent || (outOf !== null && kind !== 'rating' && kind !== 'number')) return null;
  // In "from 2 to 10 minutes", the first number borrows the second's unit.
  const borrowed = after.replace(/^(?: [a-z-]+){0,2} to [a-z ]{0,24}?(?:[\d.]+|(?= (?:min|sec|times)))/i, '');
  if (inSeconds) return (asTime(value, after) ?? asTime(value, borrowed))?.value ?? null;
  if (!perMinutes) return asTime(value, after) ? null : value;
  const seconds = (countedIn(after) ?? countedIn(borrowed))?.seconds;
  return seconds ? Number(((value * 60 * perMinutes) / seconds).toFixed(2)) : null;
}
