import type { Area } from '@iep/domain';

/** A sentence without its criterion: "Given …, the student will …". It may hold `{particulars}`. */
type Sentence = `${string}, the student will ${string}`;

export type ScoredBy = 'accuracy' | 'opportunities';

export interface Skill {
  name: string;
  /** Any one selects the skill. Each is `main verbs > words it acts on > more words`, with `|` for "or". */
  cues: string[];
  /** Words that rule the skill out, wherever they are in the goal. */
  unless?: string;
  /** The skill at its usual level, for a goal that names nothing observable. */
  task: Sentence;
  /** How the goal bank ends the task, where a share of trials would not measure it. */
  criterion?: string;
  /** What comes before the skill, easiest first. `unless` lists words of goals that it would not lead to. */
  leadUps: (Sentence | { step: Sentence; unless: string })[];
  /** Help added to the goal's own task: more, then less. */
  supports: [string, string];
  scoredBy?: ScoredBy;
}

export interface SkillArea {
  area: Area;
  /** The condition for a goal that names none. */
  setting: string;
  scoredBy: ScoredBy;
  /** The first skill that matches is taken, so narrow skills come before broad ones. */
  skills: Skill[];
}
