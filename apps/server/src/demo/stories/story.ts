import type { Area, Goal, Grade, Measure, PromptLevel } from '@iep/domain';
import type { SlotName, StaffRole } from './timetable';

export const SCHOOL = 'Alder Creek Elementary';

/** How a goal's scores move. "Improving" is toward the target, so it falls where lower is better. */
export type Course =
  'improving' | 'flat' | 'met' | 'met_after_change' | 'met_then_lost' | 'just_started' | 'not_started';

export interface ObjectiveStory {
  text: string;
  baseline: number;
  target: number;
  course: Course;
}

export interface GoalStory extends ObjectiveStory {
  title: string;
  area: Area;
  measure: Measure;
  unit?: string;
  /** Trials in one probe. */
  attempts?: number;
  steps?: string[];
  intervals?: Goal['intervals'];
  /** How long a rate is counted for. */
  observedMinutes?: number;
  mastery?: [n: number, of: number];
  /** Help fades as the scores near the target. */
  prompts?: { by: 'trial' | 'entry'; mostHelp: PromptLevel };
  /** What turned a `met_after_change` course around. */
  instructionChange?: string;
  /** Loses ground over a long break, and wins it back in the weeks after. */
  regresses?: true;
  instructions?: string;
  slot: SlotName;
  notes: string[];
  objectives?: ObjectiveStory[];
}

export interface IepStory {
  startedDaysAgo: number;
  archivedDaysAgo?: number;
  goals: GoalStory[];
  /** Services that work on no goal. */
  consults?: SlotName[];
  accommodations?: string[];
  /** Most of its recent sessions were missed, and none of those made up. */
  shortLately?: SlotName;
}

export interface StudentStory {
  /** Someone who has been invited to the team, and has not yet accepted. */
  invited?: { role: StaffRole; code: string };
  /** Has joined as family. */
  parent?: { email: string; displayName: string };
  firstName: string;
  lastInitial: string;
  grade: Grade;
  externalId: string;
  note?: string;
  /** Recent school days on which nobody took data. */
  schoolDaysOverdue?: number;
  /** Oldest first. */
  ieps: IepStory[];
}

export const slotsOf = ({ goals, consults = [] }: IepStory): SlotName[] => [
  ...new Set([...goals.map(({ slot }) => slot), ...consults]),
];
