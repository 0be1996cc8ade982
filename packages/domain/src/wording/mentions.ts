import type { Direction } from '../vocabulary';
import { NUMBER, pattern, readNumber } from './numbers';

/** A number in a goal, with the words on either side of it. */
export interface Mention {
  value: number;
  isPercent: boolean;
  /** The 10 of "8 of 10 trials". */
  outOf: number | null;
  /** From a bound on the number: "at least", "or fewer". */
  direction: Direction | null;
  before: string;
  after: string;
}

const FILLER = '(?: (?:an average of|a total of|an?))? $';
const AT_MOST = pattern(
  `\\b(?:not? (?:more|longer|greater) than|not (?:to )?exceed(?:ing)?|at most|max(?:imum)?(?: of)?|(?<!no )(?:fewer|less) than|under|below|within)${FILLER}`,
);
const AT_LEAST = pattern(
  `\\b(?:at least|minimum(?: of)?|no (?:fewer|less) than|(?:more|greater) than)${FILLER}`,
);
const MENTION = pattern(
  `(?<![\\w.$/:#-])(${NUMBER})(?:(%)|(?: (?:\\w+ (?=out))?(?:out )?of (?:the (?:last )?|every )?| ?/ ?)(${NUMBER})|x\\b)?` +
    '|\\b(once|twice|no(?= (?:instances|incidents|episodes|occurrences)))\\b(?! (?:the|s?he|they|\\w+ed|given)\\b)',
  'gi',
);

function boundOn(before: string, after: string): Direction | null {
  const [, either = ''] =
    /^(?: (?!in |with |on )[\w/-]+){0,5} or (fewer|less|lower|more|higher|better|greater|longer)\b/i.exec(
      after,
    ) ?? [];
  if (AT_MOST.test(before) || /^[fl][eo][ws]/i.test(either)) return 'decrease';
  return AT_LEAST.test(before) || either ? 'increase' : null;
}

export function mentionsIn(text: string): Mention[] {
  return [...text.matchAll(MENTION)].map(({ 0: found, 1: number, 2: percent, 3: whole, 4: often, index }) => {
    const before = text.slice(0, index);
    const after = (/ce$|\dx$/i.test(found) ? ' times' : '') + text.slice(index + found.length);
    return {
      value: number ? readNumber(number) : ['no', 'once', 'twice'].indexOf(often?.toLowerCase() ?? ''),
      isPercent: Boolean(percent),
      outOf: whole ? readNumber(whole) : null,
      direction: boundOn(before.slice(-40), after),
      before,
      after,
    };
  });
}

export const follows = (words: RegExp, { before }: Mention, reach = 40) => words.test(before.slice(-reach));

const counting = (things: string) =>
  pattern(`^ (?:(?!(?:of|per|in|on|an?|for|across|over|during|each|with|to) )[a-z-]+ ){0,3}?(${things})\\b`);

export const OCCASION_WORDS =
  'sessions?|days?|weeks?|months?|probes?|observations?|samples?|timings?|periods|classes|lessons|occasions?|assessments?|' +
  'data(?: collection)?(?: \\w+s\\b(?<!\\bas))?|collections?|measures|measurements|checks|quizzes|tests|charts|visits|meals|outings|shifts|mornings|quarters';

/** What a number counts: times that data is taken, tries within one of them, or help. */
export const OCCASIONS = counting(OCCASION_WORDS);
export const TRIES = counting(
  'trials?|opportunit\\w+|opps?|attempts?|tries|times|situations|instances|occurrences',
);
export const HELP = counting('(?:prompt|cue|reminder|redirection)s?');
