import { NUMBER, pattern, readNumber } from '@iep/domain/wording';
import { agreeing, joinedAtArticle, mended } from './grammar';

const HELP =
  '(?:prompt(?:s|ing)?|cue(?:s|ing)?|reminders?|redirections?|models?|assistance|assist|help|supports?)';
const KIND = "(?:(?!in |on |for |and |to )[a-z’'/-]+ ){0,3}?";
const NO_HELP = pattern(
  `,? ?(?:\\band )?\\b(?:(?:without|with no(?! more)) ${KIND}${HELP}(?: (?:or|and) ${KIND}${HELP})?(?: from (?:an? )?\\w+)?|independently(?: and(?= \\w+ly))?|unassisted|unprompted|spontaneously|on (?:his|her|their) own(?! \\w*[^\\W\\d]{5}))\\b`,
  'gi',
);
const COUNTED_HELP = pattern(
  `\\b((?:with|given|and) (?:(?:no more than|at most|up to|only|fewer than|less than) )?)(${NUMBER}|(?<=most |than )an?)((?: or (?:fewer|less))?)( ${KIND}(?:prompt|cue|reminder|redirection)s?\\b)(?! card)`,
);
const GRADED_HELP = pattern(
  `\\b(?:with|given) (?:min(?:imal|imum)?|mod(?:erate)?|max(?:imal|imum)?|hand[ -](?:over|under)[ -]hand|(?:full |partial )?physical|stand-?by|contact[ -]guard) ${KIND}${HELP}\\b`,
);

/** For a skill with no template, or whose own support the goal already gives. */
export const GENERAL_SUPPORTS = [
  'with adult coaching and immediate feedback',
  'with a brief reminder of what to do',
] as const;

/** The goal's words as they can stand beside added help: no "independently", and a few more prompts. */
export function eased(words: string, morePrompts: number): string {
  const allowed = mended(words.replace(NO_HELP, ''));
  if (morePrompts === 0) return allowed;
  return allowed.replace(COUNTED_HELP, (_, opening: string, count: string, orFewer: string, kind: string) => {
    const prompts = (/^an?$/i.test(count) ? 1 : readNumber(count)) + morePrompts;
    return `${opening}${prompts}${orFewer}${agreeing(prompts, kind)}`;
  });
}

/** A passage that has been practiced is no longer new. */
export function asPracticed(words: string): string {
  const found =
    /\b(?:unpracticed|unrehearsed|unfamiliar|unseen|cold|novel|new),? (?=(?:\S+ ){0,3}(?:passage|text|probe|stor))/i.exec(
      words,
    );
  return found
    ? joinedAtArticle(words.slice(0, found.index), words.slice(found.index + found[0].length))
    : words;
}

/** Help that the goal itself allows, which the steps before it must allow too. */
export function helpAllowed(words: string): string | null {
  const [found] = GRADED_HELP.exec(words) ?? COUNTED_HELP.exec(words) ?? [];
  return found?.replace(/^\w+/, 'with') ?? null;
}
