import type { Direction } from '@iep/domain';
import { NUMBER, pattern, readNumber } from './grammar';

/** The place where a goal's own words give its level, so that a step's level can be written there. */
export interface StatedLevel {
  value: number;
  direction: Direction | null;
  /** The 10 of "8 of 10 trials". */
  outOf: number | null;
  before: string;
  after: string;
}

const AT_MOST =
  '(?:no more than|not more than|no longer than|at most|a maximum of|fewer than|less than|under|within)';
const MENTION = pattern(
  `(?<![\\w.$/:-])(${NUMBER})(?:(%)|(?: (?:out )?of (?:the |every )?| ?/ ?)(${NUMBER})|x\\b)?|\\b(once|twice|no(?= (?:instances|incidents|episodes|occurrences)))\\b(?! (?:the|s?he|they)\\b)`,
  'gi',
);

export interface Mention extends StatedLevel {
  isPercent: boolean;
}

export function mentionsIn(text: string): Mention[] {
  return [...text.matchAll(MENTION)].map(({ 0: found, 1: number, 2: percent, 3: whole, 4: often, index }) => {
    const before = text.slice(0, index);
    const after =
      (/ce$/i.test(found) || found.endsWith('x') ? ' times' : '') + text.slice(index + found.length);
    const isCeiling =
      pattern(`\\b${AT_MOST} $`).test(before.slice(-20)) || /^(?: \w+){0,3} or (?:fewer|less)\b/i.test(after);
    const isFloor = /\b(?:at least|a minimum of) $/i.test(before.slice(-20));
    return {
      value: number ? readNumber(number) : ['no', 'once', 'twice'].indexOf(often?.toLowerCase() ?? ''),
      isPercent: Boolean(percent),
      outOf: whole ? readNumber(whole) : null,
      direction: isCeiling ? 'decrease' : isFloor ? 'increase' : null,
      before,
      after,
    };
  });
}

export const follows = (words: RegExp, { before }: Mention) => words.test(before.slice(-40));
