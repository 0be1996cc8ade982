import { trialsPercent, type Direction, type SuggestionRequest } from '@iep/domain';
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
  `(?<![\\w.$/:-])(${NUMBER})(?:(%)|(?: (?:out )?of (?:the |every )?| ?/ ?)(${NUMBER})|x\\b)?|\\b(once|twice)\\b(?! (?:the|s?he|they)\\b)`,
  'gi',
);
const OCCASIONS =
  /^ (?:[\w-]+ ){0,2}(?:sessions|days|weeks|probes|observations|samples|timings|periods|occasions|months|data)\b/i;
const HELP = /^ (?:[\w-]+ ){0,2}(?:prompt|cue|reminder|redirection)s?\b/i;
const BASELINE = pattern(
  `\\b(?:from|baseline|currently)\\b[a-z :=]{0,24}?(${NUMBER})(?:(?: (?:out )?of |/)(${NUMBER}))?`,
);

interface Mention extends StatedLevel {
  isPercent: boolean;
}

function mentionsIn(text: string): Mention[] {
  return [...text.matchAll(MENTION)].map(({ 0: found, 1: number, 2: percent, 3: whole, 4: often, index }) => {
    const before = text.slice(0, index);
    const after = (often || found.endsWith('x') ? ' times' : '') + text.slice(index + found.length);
    const isCeiling =
      pattern(`\\b${AT_MOST} $`).test(before.slice(-20)) || /^(?: \w+){0,3} or (?:fewer|less)\b/i.test(after);
    const isFloor = /\b(?:at least|a minimum of) $/i.test(before.slice(-20));
    return {
      value: number ? readNumber(number) : often?.toLowerCase() === 'once' ? 1 : 2,
      isPercent: Boolean(percent),
      outOf: whole ? readNumber(whole) : null,
      direction: isCeiling ? 'decrease' : isFloor ? 'increase' : null,
      before,
      after,
    };
  });
}

const follows = (words: RegExp, { before }: Mention) => words.test(before.slice(-40));

function shareIn(mentions: Mention[], { target, direction }: SuggestionRequest): Mention | undefined {
  const percents = mentions.filter(
    (one) =>
      one.isPercent &&
      !(direction === 'decrease' && (follows(/\bby $/i, one) || /^ accura/i.test(one.after))),
  );
  const ratios = mentions.flatMap((one) =>
    one.outOf &&
    one.value <= one.outOf &&
    /^ [a-z]|^$/i.test(one.after) &&
    !/^ (?:inch|cup|of|on|and)\b/.test(one.after)
      ? [{ ...one, value: trialsPercent(one.value, one.outOf) }]
      : [],
  );
  const trials = ratios.filter(({ after }) => !OCCASIONS.test(after));
  const all = [...percents, ...trials, ...(percents.length ? [] : ratios)];
  if (target === null) return all[0];
  return (
    percents.find(({ value }) => value === target) ??
    percents[0] ??
    all.find(({ value }) => value === target) ??
    trials[0]
  );
}

function ratingIn(mentions: Mention[]): Mention | undefined {
  const found = mentions.find(
    (one) =>
      !one.isPercent &&
      one.value <= 4 &&
      !OCCASIONS.test(one.after) &&
      !/^ (?:\w+ )?(?:trials|opportunities|times)\b|^-point/i.test(one.after) &&
      (follows(/\b(?:scor\w+|rating|rated|earn\w*|level)(?: of)?(?: at least)?(?: an?)? $/i, one) ||
        /^(?: points)?(?: or \w+)? on (?:[\w’'-]+ ){1,4}(?:rubric|scale)/i.test(one.after)),
  );
  return found?.outOf ? { ...found, outOf: null, after: ` of ${found.outOf}${found.after}` } : found;
}

function amountIn(mentions: Mention[], { target, unit, measure }: SuggestionRequest): Mention | undefined {
  const unitWords: string[] = unit?.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  const stems = unitWords
    .slice(0, unitWords.includes('per') ? unitWords.indexOf('per') : 3)
    .map((word) => word.replace(/s$/, '').slice(0, 4));
  const units = [
    ...stems,
    ...(/wc?pm|cwpm|words.*min/i.test(unit ?? '') ? ['wc?pm', 'cwpm', 'word'] : []),
    ...(measure === 'frequency' ? ['time', 'inciden', 'instance', 'occurrence', 'episode'] : []),
  ];
  const namesUnit = pattern(`^[ -](?:(?!in |on |per |for )[a-z-]+ ){0,2}(?:${units.join('|') || '$'})`);
  const weigh = (one: Mention): number => {
    const hasUnit = namesUnit.test(one.after.slice(0, 60));
    if (one.isPercent || follows(/\b(?:by|grade|level) $/i, one) || (OCCASIONS.test(one.after) && !hasUnit))
      return 0;
    if (one.outOf && /^ (?:\w+ )?(?:trials|opportunities|times|attempts)/i.test(one.after)) return 0;
    if (hasUnit) return one.value === target ? 6 : 4;
    if (one.after.startsWith('-')) return 0;
    if (one.value === target) return one.direction ? 5 : HELP.test(one.after) ? 1 : 3;
    const isTimed = /^ (?:second|minute|hour)/i.test(one.after);
    if (target !== null || isTimed || (unit !== null && !follows(/\bto $/, one))) return 0;
    return HELP.test(one.after) ? 1 : one.direction ? 3 : 2;
  };
  const weights = mentions.map(weigh);
  const best = Math.max(1, ...weights);
  const found = mentions[weights.indexOf(best)];
  if (!found) return undefined;
  if (found.outOf) return { ...found, outOf: null, after: ` of ${found.outOf}${found.after}` };
  // A score equal to the target meets it, which "fewer than 3" would deny.
  const before = found.before.replace(/\b(?:fewer|less) than $/i, 'no more than ');
  const isOneLess = before !== found.before && measure === 'frequency';
  return { ...found, before, value: found.value - (isOneLess ? 1 : 0) };
}

export function statedLevel(text: string, request: SuggestionRequest): StatedLevel | null {
  const mentions = mentionsIn(text).filter(
    (one) =>
      !follows(/\b(?:from|baseline|currently)\b(?:(?! to )[a-z :=]){0,20}$/i, one) ||
      (!/^[^,]{0,50}? to |^\W*$/.test(one.after) && !follows(/baseline|currently/i, one)),
  );
  switch (request.measure) {
    case 'trials':
    case 'percent':
      return shareIn(mentions, request) ?? null;
    case 'rating_1_4':
      return ratingIn(mentions) ?? null;
    case 'frequency':
    case 'number':
      return amountIn(mentions, request) ?? null;
    case 'yes_no':
      return null;
  }
}

export function statedBaseline(text: string, isShare: boolean): number | null {
  const found = BASELINE.exec(text);
  if (!found?.[1]) return null;
  const after = text.slice(found.index + found[0].length);
  const isClear = !/^from/i.test(found[0]) || /baseline/i.test(found[0]) || /^[^,]{0,50}? to /.test(after);
  if (!isClear) return null;
  const [value, whole] = [readNumber(found[1]), found[2] ? readNumber(found[2]) : 0];
  if (!isShare) return after.startsWith('%') ? null : value;
  return whole ? trialsPercent(value, whole) : after.startsWith('%') ? value : null;
}
