import { LONGEST_MASTERY_RULE } from '../measures';
import { PROMPT_LEVELS, type PromptLevel } from '../prompts';
import type { MasteryRule } from '../schemas/record';
import { follows, OCCASIONS, TRIES, type Mention } from './mentions';
import { asTime } from './times';

const IN_A_ROW = /^(?: \w+)? (?:consec|straight|successive)|^(?: \w+){1,3} in a row/i;
const LEADS_IN = /\b(?:on|in|for|across|over|during)(?: (?:at least|a minimum of|each of))? $/i;

/** Whether a number says how often the target must be reached, and not how high it is. */
export const countsOccasions = (one: Mention): boolean =>
  !one.isPercent &&
  (OCCASIONS.test(one.after) ||
    (one.outOf === null && /^(?: \w+){0,2} (?:trials|opp|attempts)/i.test(one.after)) ||
    (IN_A_ROW.test(one.after) && follows(/\b(?:on|in|across|over) $/, one) && !asTime(one.value, one.after)));

const HELP_WORDS: Record<PromptLevel, RegExp> = {
  independent:
    /independent(?:ly|ce)|unprompted|unassisted|\b(?:without|no) (?:\w+ ){0,2}(?:prompt|cue|assist|help|support|remind)/,
  gesture: /\bgestur(?:e|al)(?: (?:or|and) \w+|\/\w+)? (?:prompt|cue)/,
  verbal: /\bverbal(?: (?:or|and) \w+|\/\w+)? (?:prompt|cue|remind|redirect)/,
  visual: /\bvisual(?: (?:or|and) \w+|\/\w+)? (?:prompt|cue|remind)/,
  model: /\b(?:with|given|after|following) (?:an?|one|1) (?:\w+ )?model\b(?! of)/,
  partial_physical: /partial physical/,
  full_physical: /full physical|hand[ -]over[ -]hand/,
};

function mostHelpIn(text: string): PromptLevel | null {
  const given = text.replace(/\b(?:without|no) (?!more)(?:\w+ ){0,2}(?=prompt|cue|remind)/g, 'no ');
  const level = PROMPT_LEVELS.filter((one) => HELP_WORDS[one].test(given)).at(-1) ?? null;
  // Help of no named kind, as in "with 2 prompts", is more than none.
  const allowsSome =
    /\b(?:with|given) (?!no (?:prompt|cue|remind))(?:[\w-]+ ){0,5}(?:prompt|cue|remind)/.test(given);
  return level === 'independent' && allowsSome ? null : level;
}

/**
 * The rule among the numbers that are not the target. Sessions and days come before trials. Weeks and months
 * give no rule, since they do not say how many entries they hold.
 */
export function masteryIn(others: Mention[], text: string, countsHelp: boolean): MasteryRule | null {
  const rules = others.flatMap((one) => {
    const occasions = OCCASIONS.exec(one.after)?.[1];
    const [n, of] = [one.value, one.outOf ?? one.value];
    const isRule = one.outOf
      ? Boolean(occasions) || TRIES.test(one.after) || follows(LEADS_IN, one)
      : countsOccasions(one) && (IN_A_ROW.test(one.after) || (follows(LEADS_IN, one) && n > 1));
    const fits =
      Number.isInteger(n) && Number.isInteger(of) && n >= 1 && n <= of && of <= LONGEST_MASTERY_RULE;
    if (!isRule || !fits || one.isPercent || /^(?:week|month|quarter)/.test(occasions ?? '')) return [];
    const by = /^day/.test(occasions ?? '') ? ('days' as const) : ('entries' as const);
    return [{ n, of, by, rank: (occasions ? 2 : 0) + (one.outOf ? 1 : 0) }];
  });
  const [rule] = rules.sort((a, b) => b.rank - a.rank);
  if (!rule) return null;
  return { n: rule.n, of: rule.of, by: rule.by, mostHelp: countsHelp ? null : mostHelpIn(text) };
}
