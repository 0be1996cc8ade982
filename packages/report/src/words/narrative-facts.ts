/** What the sentences of a narrative are made from. Levels and dates arrive formatted. */
import type { PromptLevel } from '@iep/domain';
import type { CurrentLevel } from '../review/levels';

export interface LevelFacts {
  name: string;
  start: { value: string; isBaseline: boolean } | null;
  level: CurrentLevel;
  now: string;
  /** `now` is within the help that the goal allows. This is the same figure with all help, where that differs. */
  helped: { value: string; limit: PromptLevel } | null;
  /** Whether `now` includes a score that had too much help as a whole. */
  overHelped: boolean;
  /** When the last score is too old to be called "now": its date, and that of the first score behind a median. */
  taken: { from: string; to: string } | null;
  lowerIsBetter: boolean;
}

export interface AimFacts {
  name: string;
  target: string;
  due: string;
  /** The goal is to keep a level, and not to reach one. */
  holding: boolean;
}

/** Neither is said of a level that was being kept, or was met and then lost. */
export type Change = 'better' | 'flat' | null;

export type Doubt = 'few_scores' | 'few_days' | 'uneven' | 'slipping' | 'helped' | 'no_gain_yet';
