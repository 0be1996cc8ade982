import { MEASURES, trialsPercent, type Measure, type SuggestionRequest } from '@iep/domain';
import {
  asTime,
  baselineAs,
  follows,
  HELP,
  isBaseline,
  isScore,
  mentionsIn,
  NUMBER,
  OCCASIONS,
  pattern,
  readNumber,
  TRIES,
  type Mention,
} from '@iep/domain/wording';
import { asRate, inPlaceOfCount, likeliest } from './times';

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

function ratingIn(mentions: Mention[], highest: number): Mention | undefined {
  const found = mentions.find((one) => one.value <= highest && isScore(one));
  return found?.outOf ? { ...found, outOf: null, after: ` of ${found.outOf}${found.after}` } : found;
}

/** Of the numbers in a goal, the likeliest to be its target: by its value, its unit and any bound on it. */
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
    if (one.isPercent || follows(/\b(?:by|grade|level) $/i, one)) return 0;
    if (OCCASIONS.test(one.after) && !hasUnit)
      return one.value === target && /^ \w+ (?:per|a|each) /.test(one.after) ? 2 : 0;
    if (one.outOf && TRIES.test(one.after)) return 0;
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
  const isOneLess = measure === 'frequency' && follows(/\b(?:fewer|less) than $/i, found);
  return { ...found, value: found.value - (isOneLess ? 1 : 0) };
}

/** Where the goal's words give the level of a known measure, so that a step's level can be written there. */
export function statedLevel(text: string, request: SuggestionRequest): Mention | null {
  const mentions = mentionsIn(text).filter((one) => !isBaseline(one));
  const { kind, max, perMinutes = 1 } = MEASURES[request.measure];
  switch (kind) {
    case 'trials':
    case 'percent':
    case 'interval':
    case 'task_analysis':
      return shareIn(mentions, request) ?? null;
    case 'rating':
      return ratingIn(mentions, max) ?? null;
    case 'duration':
    case 'latency':
      return likeliest(mentions, request.target, asTime) ?? null;
    case 'rate':
      return (
        likeliest(
          mentions,
          request.target,
          (amount, after) =>
            asRate(amount, after, perMinutes) ?? inPlaceOfCount(request.target ?? amount, after, perMinutes),
        ) ?? null
      );
    case 'frequency':
    case 'number':
      return amountIn(mentions, request) ?? null;
    case 'yes_no':
      return null;
  }
}

export function statedBaseline(text: string, measure: Measure): number | null {
  const found = mentionsIn(text).find(isBaseline);
  return found ? baselineAs(measure, found) : null;
}

export const GAIN = pattern(
  ` by (?:at least )?(${NUMBER})(?:(%)|(?: (?!(?:in|on|across|for|over|during|when)\\b)[a-z]+){1,4})`,
);

/** The change that a goal such as "increase fluency by 30 wcpm" asks for, from its baseline. */
export function statedGain(behavior: string, baseline: number, measure: Measure): number | null {
  const [gain = '', amount, percent] =
    (/^(?:increase|improve|reduce|decrease)\b/.test(behavior) && GAIN.exec(behavior)) || [];
  if (!amount) return null;
  if (percent) return Math.round((baseline * readNumber(amount)) / 100);
  if (!MEASURES[measure].inSeconds) return readNumber(amount);
  return asTime(readNumber(amount), gain.slice(gain.indexOf(amount) + amount.length))?.value ?? null;
}
