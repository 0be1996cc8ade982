/** How each kind of row reads to a parent. Two versions differ where these words do. */
import {
  AREA_LABELS,
  DATA_SCHEDULES,
  DIRECTION_LABELS,
  formatDate,
  formatDateRange,
  formatHelp,
  formatMastery,
  formatScore,
  formatTerm,
  formatValue,
  GOAL_STATUS_LABELS,
  goalTitle,
  iepRange,
  INCORRECT,
  INTERVAL_METHODS,
  levelOfMark,
  MEASURES,
  MISSED_REASON_LABELS,
  plainText,
  PROMPT_LABELS,
  ROLE_LABELS,
  type Accommodation,
  type Entry,
  type Goal,
  type Iep,
  type Objective,
  type Scale,
  type Service,
} from '@iep/domain';

export interface Rows {
  entries: Entry;
  goals: Goal;
  objectives: Objective & { goalId: string };
  services: Service;
  accommodations: Accommodation;
  ieps: Iep;
}

/** A row as it is now, even if it was deleted. */
export type Find = <Table extends keyof Rows>(table: Table, id: string | null) => Rows[Table] | undefined;

export interface Wording {
  subject: string;
  fields: Record<string, string | null | undefined>;
}

const NO_SCALE: Scale = { measure: null, unit: null };

const dateOrNone = (date: string | null) => date && formatDate(date);
const minutesOrNone = (minutes: number) => (minutes > 0 ? String(minutes) : null);
const listed = (items: (string | undefined)[] | null) => items?.join('; ') || null;

function markInWords(mark: string): string {
  const level = levelOfMark(mark);
  return level ? PROMPT_LABELS[level].toLowerCase() : mark === INCORRECT ? 'no' : 'yes';
}

const aimFields = (scale: Scale, { text, baseline, target, dueDate, status }: Goal | Objective) => ({
  Wording: plainText(text),
  Baseline: baseline === null ? null : formatValue(scale, baseline),
  Target: target === null ? null : formatValue(scale, target),
  'Due date': dateOrNone(dueDate),
  Status: GOAL_STATUS_LABELS[status],
});

function entryWording(entry: Entry, find: Find): Wording {
  const goal = find('goals', entry.goalId);
  const objective = find('objectives', entry.objectiveId);
  const service = find('services', entry.serviceId);
  const iep = find('ieps', entry.iepId);
  const about = goal ? goalTitle(goal) : service?.name;
  const scale = { measure: entry.measure, unit: goal?.unit ?? null };
  return {
    subject: `Entry of ${formatDate(entry.sessionDate)}${about ? `: ${about}` : ''}`,
    fields: {
      Date: formatDate(entry.sessionDate),
      IEP: iep && formatDateRange(iepRange(iep)),
      Goal: goal && goalTitle(goal),
      Objective: objective && plainText(objective.text),
      Score: entry.value === null ? null : formatScore(scale, entry),
      Help: formatHelp(entry),
      'In order': entry.marks && [...entry.marks].map(markInWords).join(', '),
      Steps: listed(entry.steps),
      Minutes: minutesOrNone(entry.sdiMinutes),
      Service: service?.name,
      Missed: entry.missedReason && MISSED_REASON_LABELS[entry.missedReason],
      'Minutes missed': minutesOrNone(entry.missedMinutes),
      'Makes up':
        entry.makesUpId &&
        (dateOrNone(find('entries', entry.makesUpId)?.sessionDate ?? null) ?? 'A missed session'),
      Accommodations: listed(entry.accommodationIds.map((id) => find('accommodations', id)?.text).sort()),
      Note: entry.note,
      'Reason for voiding': entry.voidReason,
    },
  };
}

const goalWording = (goal: Goal): Wording => ({
  subject: `Goal: ${goalTitle(goal)}`,
  fields: {
    Title: goal.title,
    ...aimFields(goal, goal),
    'Start date': dateOrNone(goal.startDate),
    Area: goal.area && AREA_LABELS[goal.area],
    Measure: goal.measure && MEASURES[goal.measure].label,
    Unit: goal.unit,
    Direction: DIRECTION_LABELS[goal.direction],
    Mastery: formatMastery(goal.mastery),
    'Help is noted': goal.tracksPrompts ? 'Yes' : 'No',
    Steps: listed(goal.steps),
    Intervals:
      goal.intervals &&
      `${goal.intervals.count} of ${goal.intervals.seconds} seconds, ${INTERVAL_METHODS[goal.intervals.method].label.toLowerCase()}`,
    'Changes in instruction': listed(
      goal.instructionChanges.map(({ date, label }) => `${formatDate(date)}: ${label}`),
    ),
    Instructions: goal.instructions,
    'Data is taken': DATA_SCHEDULES[goal.dataSchedule].label,
  },
});

export const WORDINGS: { [Table in keyof Rows]: (row: Rows[Table], find: Find) => Wording } = {
  entries: entryWording,
  goals: goalWording,
  objectives(objective, find) {
    const goal = find('goals', objective.goalId);
    return {
      subject: `Objective: ${goalTitle({ title: null, text: objective.text })}`,
      fields: aimFields(goal ?? NO_SCALE, objective),
    };
  },
  services: ({ name, providerRole, terms, endDate }) => ({
    subject: `Service: ${name}`,
    fields: {
      Name: name,
      Provider: providerRole && ROLE_LABELS[providerRole],
      Amount: listed(terms.map((term) => `${formatTerm(term)} from ${formatDate(term.from)}`)),
      'End date': dateOrNone(endDate),
    },
  }),
  accommodations: ({ text, retired }) => ({
    subject: `Accommodation: ${text}`,
    fields: { Wording: text, Status: GOAL_STATUS_LABELS[retired ? 'discontinued' : 'active'] },
  }),
  ieps: (iep) => ({
    subject: `IEP of ${formatDateRange(iepRange(iep))}`,
    fields: { 'Start date': formatDate(iep.startDate), 'End date': formatDate(iep.endDate) },
  }),
};
