import * as v from 'valibot';
import { impliedDirection } from '../direction';
import {
  levelProblem,
  LONGEST_MASTERY_RULE,
  LONGEST_UNIT,
  MEASURE_NAMES,
  MEASURES,
  type Measure,
} from '../measures';
import {
  AREA_LABELS,
  DATA_SCHEDULES,
  DIRECTION_LABELS,
  GOAL_STATUS_LABELS,
  INTERVAL_METHODS,
  namesOf,
} from '../vocabulary';
import { GoalSteps, PromptLevelField } from './entry-input';
import {
  DateField,
  fieldRules,
  Fields,
  Flag,
  Id,
  List,
  NumberField,
  Optional,
  OptionalText,
  RequiredText,
  Version,
  WholeNumber,
  type FieldProblem,
} from './fields';
import { GoalText, ObjectiveText } from './goal-text';
import type { Iep, MasteryRule } from './record';

export const MOST_OBJECTIVES = 30;
export const DEFAULT_MASTERY: MasteryRule = { n: 3, of: 3, by: 'entries', mostHelp: null };

export const MasteryInput = v.pipe(
  Fields({
    n: WholeNumber(1, LONGEST_MASTERY_RULE),
    of: WholeNumber(1, LONGEST_MASTERY_RULE),
    by: v.optional(v.picklist(['entries', 'days'], 'Choose entries or days.'), 'entries'),
    mostHelp: PromptLevelField,
  }),
  fieldRules(({ n, of }) => [n > of && { field: 'n', message: `This can’t be more than ${of}.` }]),
);

const IntervalsInput = Fields({
  seconds: WholeNumber(5, 3600),
  count: WholeNumber(2, 120),
  method: v.picklist(namesOf(INTERVAL_METHODS), 'Choose when an interval counts.'),
});

export const InstructionChangeInput = Fields({
  date: DateField,
  label: RequiredText({ max: 40 }, 'Say what changed.'),
});

const Status = v.optional(v.picklist(namesOf(GOAL_STATUS_LABELS), 'Choose a status.'), 'active');

export const ObjectiveInput = Fields({
  id: Id,
  text: ObjectiveText,
  baseline: Optional(NumberField()),
  target: Optional(NumberField()),
  dueDate: Optional(DateField),
  source: v.optional(v.picklist(['manual', 'ai'], 'Use manual or ai.'), 'manual'),
  status: Status,
});

export function levelProblems(
  measure: Measure,
  levels: Record<'baseline' | 'target', number | null>,
  prefix = '',
) {
  return (['baseline', 'target'] as const).map((name) => {
    const level = levels[name];
    const message = level === null ? null : levelProblem(measure, level);
    return message ? { field: prefix + name, message } : null;
  });
}

/** A goal with all of its objectives, in order. Objectives left out are removed. */
export const GoalInput = v.pipe(
  Fields({
    version: Version,
    iepId: Id,
    text: GoalText,
    title: OptionalText({ max: 60 }),
    area: Optional(v.picklist(namesOf(AREA_LABELS), 'Choose an area.')),
    measure: v.picklist(MEASURE_NAMES, 'Choose how this goal is measured.'),
    unit: OptionalText({ max: LONGEST_UNIT }),
    baseline: Optional(NumberField()),
    target: NumberField('Enter a target.'),
    /** Null lets it follow from the numbers or the wording: see `impliedDirection`. */
    direction: Optional(v.picklist(namesOf(DIRECTION_LABELS), 'Choose a direction.')),
    mastery: v.optional(MasteryInput, DEFAULT_MASTERY),
    tracksPrompts: Flag,
    steps: v.optional(GoalSteps, []),
    intervals: Optional(IntervalsInput),
    instructionChanges: v.optional(List(InstructionChangeInput, 30, 'Note at most 30 changes.'), []),
    instructions: OptionalText({ max: 2000, multiline: true }),
    dataSchedule: v.optional(v.picklist(namesOf(DATA_SCHEDULES), 'Choose how often.'), 'weekly'),
    startDate: Optional(DateField),
    dueDate: Optional(DateField),
    status: Status,
    objectives: v.optional(
      List(ObjectiveInput, MOST_OBJECTIVES, `A goal can have at most ${MOST_OBJECTIVES} objectives.`),
      [],
    ),
  }),
  fieldRules((goal) => [
    ...levelProblems(goal.measure, goal),
    goal.direction === null &&
      impliedDirection(goal) === null && {
        field: 'direction',
        message: 'Choose whether higher or lower is better, or enter a baseline.',
      },
    Boolean(MEASURES[goal.measure].hasUnit) &&
      goal.unit === null && { field: 'unit', message: 'Enter a unit, such as words correct per minute.' },
    goal.measure === 'task_analysis' &&
      goal.steps.length < 2 && { field: 'steps', message: 'Name at least two steps.' },
    goal.measure === 'interval' &&
      goal.intervals === null && {
        field: 'intervals',
        message: 'Say how long the intervals are, and how many.',
      },
    ...goal.objectives.flatMap((objective, index) => [
      ...levelProblems(goal.measure, objective, `objectives.${index}.`),
      goal.objectives.findIndex(({ id }) => id === objective.id) < index && {
        field: `objectives.${index}.id`,
        message: 'This objective is listed twice.',
      },
    ]),
  ]),
  v.transform((goal) => ({
    ...goal,
    unit: MEASURES[goal.measure].hasUnit ? goal.unit : null,
    steps: goal.measure === 'task_analysis' ? goal.steps : [],
    intervals: goal.measure === 'interval' ? goal.intervals : null,
    // A limit on help means nothing unless help is recorded.
    tracksPrompts: goal.tracksPrompts || goal.mastery.mostHelp !== null,
    instructionChanges: [...goal.instructionChanges].sort((a, b) => a.date.localeCompare(b.date)),
  })),
);
export type GoalInput = v.InferOutput<typeof GoalInput>;

/** Checks the dates that need the IEP to be known, since a blank date follows the IEP's. */
export function goalDatesProblem(
  goal: Pick<GoalInput, 'startDate' | 'dueDate'> & { objectives: { dueDate: string | null }[] },
  iep: Pick<Iep, 'startDate' | 'endDate'>,
): FieldProblem | null {
  const start = goal.startDate ?? iep.startDate;
  const message = 'Choose a date after the goal starts.';
  if ((goal.dueDate ?? iep.endDate) <= start) {
    return goal.dueDate
      ? { field: 'dueDate', message }
      : { field: 'startDate', message: 'Choose a date before the IEP ends.' };
  }
  const early = goal.objectives.findIndex(({ dueDate }) => dueDate !== null && dueDate <= start);
  return early < 0 ? null : { field: `objectives.${early}.dueDate`, message };
}
