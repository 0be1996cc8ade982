/** A student's record as the server sends it and a device keeps it. */
import * as v from 'valibot';
import { MEASURE_NAMES } from '../measures';
import {
  AREA_LABELS,
  DATA_SCHEDULES,
  DIRECTION_LABELS,
  GOAL_STATUS_LABELS,
  GRADES,
  IEP_STATUS_LABELS,
  MISSED_REASON_LABELS,
  namesOf,
  ROLE_LABELS,
} from '../vocabulary';

const text = v.string();
const number = v.number();
const maybeText = v.nullable(text);
const maybeNumber = v.nullable(number);
const role = v.picklist(namesOf(ROLE_LABELS));
const measure = v.nullable(v.picklist(MEASURE_NAMES));
const goalStatus = v.picklist(namesOf(GOAL_STATUS_LABELS));

const StudentSchema = v.object({
  id: text,
  firstName: text,
  lastInitial: text,
  grade: v.nullable(v.picklist(GRADES)),
  school: maybeText,
  externalId: maybeText,
  /** Always null for anyone but the owner. */
  note: maybeText,
  version: number,
  createdAt: text,
});
export type Student = v.InferOutput<typeof StudentSchema>;

const MemberSchema = v.object({
  userId: text,
  displayName: maybeText,
  role,
  joinedAt: text,
  /** Former members stay listed, so that their entries keep a name. */
  leftAt: maybeText,
});
export type Member = v.InferOutput<typeof MemberSchema>;

const InviteSchema = v.object({
  id: text,
  email: text,
  role,
  code: text,
  expiresAt: text,
});
export type Invite = v.InferOutput<typeof InviteSchema>;

const IepSchema = v.object({
  id: text,
  startDate: text,
  endDate: text,
  /** True when a sheet gave no dates and they were taken from its entries. */
  datesAssumed: v.boolean(),
  status: v.picklist(namesOf(IEP_STATUS_LABELS)),
  archivedAt: maybeText,
});
export type Iep = v.InferOutput<typeof IepSchema>;

const ObjectiveSchema = v.object({
  id: text,
  text,
  baseline: maybeNumber,
  target: maybeNumber,
  dueDate: maybeText,
  source: v.picklist(['manual', 'ai']),
  status: goalStatus,
});
export type Objective = v.InferOutput<typeof ObjectiveSchema>;

const GoalSchema = v.object({
  id: text,
  iepId: text,
  /** Null when the title is taken from the text: see `goalTitle`. */
  title: maybeText,
  text,
  area: v.nullable(v.picklist(namesOf(AREA_LABELS))),
  measure,
  unit: maybeText,
  direction: v.picklist(namesOf(DIRECTION_LABELS)),
  baseline: maybeNumber,
  target: maybeNumber,
  mastery: v.object({ n: number, of: number, by: v.picklist(['entries', 'days']) }),
  instructions: maybeText,
  dataSchedule: v.picklist(namesOf(DATA_SCHEDULES)),
  /** Null dates follow the IEP's. */
  startDate: maybeText,
  dueDate: maybeText,
  status: goalStatus,
  carriedFromId: maybeText,
  /** In the order that the owner gave them. */
  objectives: v.array(ObjectiveSchema),
  version: number,
  updatedAt: text,
});
export type Goal = v.InferOutput<typeof GoalSchema>;
export type MasteryRule = Goal['mastery'];

export const EntrySchema = v.object({
  id: text,
  iepId: text,
  sessionId: text,
  goalId: maybeText,
  objectiveId: maybeText,
  /** The goal's measure when the entry was recorded; null without a goal. */
  measure,
  sessionDate: text,
  recordedAt: text,
  value: maybeNumber,
  correct: maybeNumber,
  attempts: maybeNumber,
  sdiMinutes: number,
  missedReason: v.nullable(v.picklist(namesOf(MISSED_REASON_LABELS))),
  note: maybeText,
  /** Null once the author's account is deleted; the role stays. */
  authorId: maybeText,
  authorRole: role,
  /** Who took the data, when that is not the author: a name from an imported sheet. */
  authorLabel: maybeText,
  /** Set when the owner voided the score. The minutes still count. */
  voidReason: maybeText,
  version: number,
});
export type Entry = v.InferOutput<typeof EntrySchema>;

/** Everything in a record but its entries. It is small, so it travels whole when any of it changes. */
export const PlanSchema = v.object({
  student: StudentSchema,
  /** The reader's own role on this student's team. */
  role,
  members: v.array(MemberSchema),
  /** Neither accepted nor canceled, though perhaps expired. Always empty for anyone but the owner. */
  invites: v.array(InviteSchema),
  /** The member who has been asked to take over as owner, and has not answered. */
  handoverTo: maybeText,
  /** Oldest first. */
  ieps: v.array(IepSchema),
  /** The goals of every IEP, in the order that they were added. */
  goals: v.array(GoalSchema),
});
export type Plan = v.InferOutput<typeof PlanSchema>;

export interface StudentRecord extends Plan {
  /** Always in the order of `compareEntries`, oldest first. */
  entries: Entry[];
}
