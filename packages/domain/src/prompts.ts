import { namesOf } from './vocabulary';

/** From the least help to the most. A trial's mark is its level's place here, so the order is stored data. */
export const PROMPT_LABELS = {
  independent: 'Independent',
  gesture: 'Gesture',
  verbal: 'Verbal',
  visual: 'Visual',
  model: 'Model',
  partial_physical: 'Partial physical',
  full_physical: 'Full physical',
};
export type PromptLevel = keyof typeof PROMPT_LABELS;
export const PROMPT_LEVELS = namesOf(PROMPT_LABELS);

/**
 * Marks are one character a trial, interval or step: `-` is incorrect, `+` is correct with no level noted,
 * and `0` to `6` are correct at that prompt level.
 */
export const MARKS_PATTERN = /^[-+0-6]+$/;
export const INCORRECT = '-';

export const correctMark = (level: PromptLevel | null): string =>
  level === null ? '+' : String(PROMPT_LEVELS.indexOf(level));

export const levelOfMark = (mark: string): PromptLevel | null => PROMPT_LEVELS[Number(mark)] ?? null;

/** Help that nobody noted is no help. */
export const isTooMuchHelp = (given: PromptLevel | null, allowed: PromptLevel | null): boolean =>
  given !== null && allowed !== null && PROMPT_LEVELS.indexOf(given) > PROMPT_LEVELS.indexOf(allowed);

/** "with no help", "with at most verbal prompts" */
export const formatMostHelp = (level: PromptLevel): string =>
  level === 'independent' ? 'with no help' : `with at most ${PROMPT_LABELS[level].toLowerCase()} prompts`;
