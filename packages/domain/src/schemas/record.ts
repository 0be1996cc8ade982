/** A student's record as the server sends it and a device keeps it. */
import * as v from 'valibot';
import { MEASURE_NAMES } from '../measures';
import { PROMPT_LEVELS } from '../prompts';
import {
  AREA_LABELS,
  DATA_SCHEDULES,
  DIRECTION_LABELS,
  GOAL_STATUS_LABELS,
  GRADES,
  IEP_STATUS_LABELS,
  INTERVAL_METHODS,
  INVITE_ROLE_LABELS,
  MISSED_REASON_LABELS,
  namesOf,
  ROLE_LABELS,
  SERVICE_PERIODS,
} from '../vocabulary';
import { CommentSchema, IssuedReportSchema, ReportingSchema, ReviewSchema } from './reporting';

const text = v.string();
const number = v.number();
const maybeText = v.nullable(text);
const maybeNumber = v.nullable(number);
const role = v.picklist(namesOf(ROLE_LABELS));
const measure = v.nullable(v.picklist(MEASURE_NAMES));
const promptLevel = v.nullable(v.picklist(PROMPT_LEVELS));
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
  role: v.picklist(namesOf(INVITE_ROLE_LABELS)),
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

export const IntervalsSchema = v.object({
  seconds: number,
  count: number,
  method: v.picklist(namesOf(INTERVAL_METHODS)),
});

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
  /** A null `mostHelp` allows any help. */
  mastery: v.object({ n: number, of: number, by: v.picklist(['entries', 'days']), mostHelp: promptLevel }),
  /** Whether recording asks how much help was given. */
  tracksPrompts: v.boolean(),
  /** Empty unless the measure is a task analysis. */
  steps: v.array(text),
  /** Null unless the measure is intervals. */
  intervals: v.nullable(IntervalsSchema),
  /** When the team changed how it teaches this goal, in date order. */
  instructionChanges: v.array(v.object({ date: text, label: text })),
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

const ServiceSchema = v.object({
  id: text,
  iepId: text,
  name: text,
  /** Whose sessions it is offered for first. */
  providerRole: v.nullable(role),
  /** Each amount holds from its date until the next one's, so a change leaves the past as it was. */
  terms: v.array(v.object({ from: text, minutes: number, times: number, per: v.picklist(SERVICE_PERIODS) })),
  /** Null follows the IEP's. */
  endDate: maybeText,
  version: number,
});
export type Service = v.InferOutput<typeof ServiceSchema>;
export type ServiceTerm = Service['terms'][number];

const AccommodationSchema = v.object({ id: text, iepId: text, text, retired: v.boolean(), version: number });
export type Accommodation = v.InferOutput<typeof AccommodationSchema>;

export const BreakSchema = v.object({ name: text, from: text, to: text });
export type SchoolBreak = v.InferOutput<typeof BreakSchema>;

const LinkSchema = v.object({
  id: text,
  iepId: text,
  label: text,
  goalIds: v.array(text),
  createdAt: text,
  expiresAt: text,
});
export type Link = v.InferOutput<typeof LinkSchema>;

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
  marks: maybeText,
  steps: v.nullable(v.array(text)),
  count: maybeNumber,
  observedMinutes: maybeNumber,
  promptLevel,
  sdiMinutes: number,
  serviceId: maybeText,
  missedReason: v.nullable(v.picklist(namesOf(MISSED_REASON_LABELS))),
  /** How long the missed session would have been. These are in no total of minutes given. */
  missedMinutes: number,
  /** The entry of the missed session that this one makes up. It may since have been deleted. */
  makesUpId: maybeText,
  /** Given in this session. */
  accommodationIds: v.array(text),
  note: maybeText,
  /** Null for an entry made by link, and once the author's account is deleted; the role stays. */
  authorId: maybeText,
  authorRole: role,
  /** Who took the data, when that is not the author: a name from an imported sheet or a link. */
  authorLabel: maybeText,
  /** The recording link that it came through. */
  linkId: maybeText,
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
  /** These two are also of every IEP, in the order that they were added. */
  services: v.array(ServiceSchema),
  accommodations: v.array(AccommodationSchema),
  /** The owner's school calendar, in date order, so that the whole team sees the same scheduled minutes. */
  breaks: v.array(BreakSchema),
  /** Not revoked, though perhaps expired. Always empty for anyone but the owner. */
  links: v.array(LinkSchema),
  /** The owner's reporting periods and names for statuses. */
  reporting: ReportingSchema,
  /** In date order. */
  comments: v.array(CommentSchema),
  /** Always empty for anyone but the owner. */
  reviews: v.array(ReviewSchema),
  /** Newest first, without their files. */
  reports: v.array(IssuedReportSchema),
  /** The parents who can read the issued reports. They are not members. Always empty for anyone but the owner. */
  family: v.array(v.object({ userId: text, displayName: maybeText, email: text, joinedAt: text })),
});
export type Plan = v.InferOutput<typeof PlanSchema>;

export interface StudentRecord extends Plan {
  /** Always in the order of `compareEntries`, oldest first. */
  entries: Entry[];
}
