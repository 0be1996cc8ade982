/** The fixed choices of a record: each stored name, with the words that people see for it. */

export const namesOf = <Name extends string>(labels: Record<Name, unknown>) => Object.keys(labels) as Name[];

// A list, because an object would put its numeric keys before PK and K.
export const GRADES = [
  'PK',
  'K',
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  '10',
  '11',
  '12',
  'UG',
] as const;
export type Grade = (typeof GRADES)[number];

const NAMED_GRADES: Partial<Record<Grade, string>> = { PK: 'Pre-K', K: 'Kindergarten', UG: 'Ungraded' };
export const gradeLabel = (grade: Grade): string => NAMED_GRADES[grade] ?? `Grade ${grade}`;

export const ROLE_LABELS = {
  owner: 'Case manager',
  ot: 'Occupational therapist',
  pt: 'Physical therapist',
  slp: 'Speech therapist',
  teacher: 'Teacher',
  aide: 'Aide',
  other: 'Team member',
};
export type Role = keyof typeof ROLE_LABELS;

/** Family are invited like members, but join no team: they see issued reports and nothing else. */
export const INVITE_ROLE_LABELS = { ...ROLE_LABELS, family: 'Family' };

export const AREA_LABELS = {
  reading: 'Reading',
  writing: 'Writing',
  math: 'Math',
  speech: 'Speech and language',
  fine_motor: 'Fine motor',
  gross_motor: 'Gross motor',
  behavior: 'Behavior',
  social: 'Social skills',
  life_skills: 'Life skills',
  transition: 'Transition',
  other: 'Other',
};
export type Area = keyof typeof AREA_LABELS;

export const DIRECTION_LABELS = { increase: 'Higher is better', decrease: 'Lower is better' };
export type Direction = keyof typeof DIRECTION_LABELS;

export const GOAL_STATUS_LABELS = { active: 'Active', mastered: 'Mastered', discontinued: 'Discontinued' };
export type GoalStatus = keyof typeof GOAL_STATUS_LABELS;

export const IEP_STATUS_LABELS = { active: 'Active', archived: 'Archived' };

export const DATA_SCHEDULES = {
  daily: { label: 'Daily', days: 1 },
  weekly: { label: 'Weekly', days: 7 },
  biweekly: { label: 'Every two weeks', days: 14 },
  monthly: { label: 'Monthly', days: 31 },
};
export type DataSchedule = keyof typeof DATA_SCHEDULES;

export const MISSED_REASON_LABELS = {
  student_absent: 'Student absent',
  student_refused: 'Student refused',
  student_unavailable: 'Student unavailable',
  provider_absent: 'Provider absent',
  school_closed: 'School closed',
  other: 'Session missed',
};
export type MissedReason = keyof typeof MISSED_REASON_LABELS;

export const SERVICE_PERIODS = ['day', 'week', 'month'] as const;

export const INTERVAL_METHODS = {
  momentary: { label: 'At the cue', question: 'Is it happening right now?' },
  partial: { label: 'Any part of the interval', question: 'Did it happen at any point?' },
  whole: { label: 'The whole interval', question: 'Did it last the whole interval?' },
};

/** What a report says of a goal. An owner can rename these to the district's terms. */
export const REPORT_STATUS_LABELS = {
  mastered: 'Mastered',
  sufficient: 'Sufficient progress',
  insufficient: 'Insufficient progress',
  no_progress: 'No progress',
  not_introduced: 'Not introduced',
  not_enough_data: 'Not enough data',
};
export type ReportStatus = keyof typeof REPORT_STATUS_LABELS;

export const LANGUAGE_LABELS = { en: 'English', es: 'Spanish' };
export type Language = keyof typeof LANGUAGE_LABELS;
