import type { Area, DataSchedule, Grade, Measure } from '@iep/domain';

/** The case manager comes first, and owns every student. */
export const STAFF = {
  owner: { email: 'dana.rivera@example.org', displayName: 'Dana Rivera' },
  slp: { email: 'priya.nair@example.org', displayName: 'Priya Nair' },
  ot: { email: 'marcus.bell@example.org', displayName: 'Marcus Bell' },
  aide: { email: 'elena.soto@example.org', displayName: 'Elena Soto' },
};
type StaffRole = keyof typeof STAFF;

export const SCHOOL = 'Alder Creek Elementary';

/** How a goal's scores move. "Improving" is toward the target, so it falls where lower is better. */
export type Course = 'improving' | 'flat' | 'met' | 'met_then_lost' | 'just_started' | 'not_started';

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
  mastery?: [n: number, of: number];
  instructions?: string;
  dataSchedule?: Extract<DataSchedule, 'weekly' | 'biweekly'>;
  recordedBy?: StaffRole;
  minutes: number;
  notes: string[];
  objectives?: ObjectiveStory[];
}

export interface IepStory {
  startedDaysAgo: number;
  archivedDaysAgo?: number;
  goals: GoalStory[];
}

export interface StudentStory {
  /** Someone who has been invited to the team, and has not yet accepted. */
  invited?: { role: StaffRole; code: string };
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
