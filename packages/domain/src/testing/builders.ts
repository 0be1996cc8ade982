/** Records for tests, with only the fields that matter to a test spelled out. */
import { compareEntries } from '../entries';
import { DEFAULT_MASTERY } from '../schemas/goal-input';
import type { Entry, Goal, Iep, Objective, Service, Student, StudentRecord } from '../schemas/record';
import { NO_SCORE } from '../scores';

let made = 0;
export const anId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const OWNER_ID = anId();
export const IEP_ID = anId();
const CREATED = '2025-09-08T12:00:00.000Z';

export const aStudent = (fields: Partial<Student> = {}): Student => ({
  id: anId(),
  firstName: 'Sam',
  lastInitial: 'K',
  grade: '3',
  school: null,
  externalId: null,
  note: null,
  version: 1,
  createdAt: CREATED,
  ...fields,
});

export const anIep = (fields: Partial<Iep> = {}): Iep => ({
  id: IEP_ID,
  startDate: '2025-09-08',
  endDate: '2026-09-07',
  datesAssumed: false,
  status: 'active',
  archivedAt: null,
  ...fields,
});

export const anObjective = (fields: Partial<Objective> = {}): Objective => ({
  id: anId(),
  text: 'Reads 10 words aloud',
  baseline: null,
  target: null,
  dueDate: null,
  source: 'manual',
  status: 'active',
  ...fields,
});

export const aGoal = (fields: Partial<Goal> = {}): Goal => ({
  id: anId(),
  iepId: IEP_ID,
  title: null,
  text: 'Reads **20** words *aloud*',
  area: null,
  measure: 'trials',
  unit: null,
  direction: 'increase',
  baseline: 40,
  target: 80,
  mastery: DEFAULT_MASTERY,
  tracksPrompts: false,
  steps: [],
  intervals: null,
  instructionChanges: [],
  instructions: null,
  dataSchedule: 'weekly',
  startDate: null,
  dueDate: null,
  status: 'active',
  carriedFromId: null,
  objectives: [],
  version: 1,
  updatedAt: CREATED,
  ...fields,
});

export const aService = (fields: Partial<Service> = {}): Service => ({
  id: anId(),
  iepId: IEP_ID,
  name: 'Speech',
  providerRole: null,
  terms: [{ from: '2025-09-08', minutes: 30, times: 2, per: 'week' }],
  endDate: null,
  version: 1,
  ...fields,
});

export const anEntry = (goal: Goal | null, sessionDate: string, fields: Partial<Entry> = {}): Entry => ({
  id: anId(),
  iepId: goal?.iepId ?? IEP_ID,
  sessionId: anId(),
  goalId: goal?.id ?? null,
  objectiveId: null,
  measure: goal?.measure ?? null,
  sessionDate,
  recordedAt: `${sessionDate}T15:00:00.000Z`,
  ...NO_SCORE,
  sdiMinutes: 0,
  serviceId: null,
  missedReason: null,
  missedMinutes: 0,
  makesUpId: null,
  accommodationIds: [],
  note: null,
  authorId: OWNER_ID,
  authorRole: 'owner',
  authorLabel: null,
  linkId: null,
  voidReason: null,
  version: 1,
  ...fields,
});

export const aRecord = (fields: Partial<StudentRecord> = {}): StudentRecord => ({
  student: aStudent(),
  role: 'owner',
  members: [{ userId: OWNER_ID, displayName: 'Dana Rivera', role: 'owner', joinedAt: CREATED, leftAt: null }],
  invites: [],
  handoverTo: null,
  ieps: [anIep()],
  goals: [],
  services: [],
  accommodations: [],
  breaks: [],
  links: [],
  reporting: { periods: [], statusLabels: {} },
  comments: [],
  reviews: [],
  reports: [],
  family: [],
  ...fields,
  entries: [...(fields.entries ?? [])].sort(compareEntries),
});
