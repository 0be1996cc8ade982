import {
  DEFAULT_MASTERY,
  directionOf,
  GoalInput,
  impliedDirection,
  MEASURES,
  namesOf,
  parseNumber,
  type Goal,
  type Measure,
  type Objective,
  parseLevel,
} from '@iep/domain';
import type { Control, UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { newId } from '@/data';
import { asTyped, orNull } from '@/forms/typed-values';

export const objectiveValues = (objective?: Partial<Objective>) => ({
  id: objective?.id ?? newId(),
  text: asTyped(objective?.text),
  baseline: asTyped(objective?.baseline),
  target: asTyped(objective?.target),
  dueDate: asTyped(objective?.dueDate),
  source: objective?.source ?? 'manual',
  status: objective?.status ?? 'active',
});

export function goalValues(iepId: string, goal?: Goal) {
  const mastery = goal?.mastery ?? DEFAULT_MASTERY;
  const setByHand = goal && goal.direction !== impliedDirection(goal);
  return {
    id: goal?.id ?? newId(),
    version: (goal?.version ?? 0) + 1,
    iepId,
    text: asTyped(goal?.text),
    title: asTyped(goal?.title),
    area: asTyped(goal?.area),
    measure: (goal?.measure ?? '') as Measure | '',
    unit: asTyped(goal?.unit),
    /** Confirms that a new unit only rewords the one that past scores were taken in. */
    sameUnit: false,
    baseline: asTyped(goal?.baseline),
    target: asTyped(goal?.target),
    direction: setByHand ? goal.direction : '',
    mastery: {
      n: asTyped(mastery.n),
      of: asTyped(mastery.of),
      by: mastery.by,
      mostHelp: asTyped(mastery.mostHelp),
    },
    tracksPrompts: goal?.tracksPrompts ?? false,
    steps: goal?.steps.join('\n') ?? '',
    intervals: {
      seconds: asTyped(goal?.intervals?.seconds ?? 30),
      count: asTyped(goal?.intervals?.count ?? 20),
      method: goal?.intervals?.method ?? 'momentary',
    },
    instructionChanges: goal?.instructionChanges ?? [],
    instructions: asTyped(goal?.instructions),
    dataSchedule: goal?.dataSchedule ?? 'weekly',
    startDate: asTyped(goal?.startDate),
    dueDate: asTyped(goal?.dueDate),
    status: goal?.status ?? 'active',
    objectives: goal?.objectives.map(objectiveValues) ?? [],
  };
}

export type GoalValues = ReturnType<typeof goalValues>;
export type GoalControl = Control<GoalValues, unknown, unknown>;
export type GoalFormApi = Pick<
  UseFormReturn<GoalValues>,
  'getValues' | 'setValue' | 'setError' | 'clearErrors'
> & {
  control: GoalControl;
};

export const changedFields = (before: GoalValues, after: GoalValues) =>
  namesOf(after).filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));

/** Yes and No are stored as 1 and 0, and times as seconds, which mean something else in any other measure. */
export function keepsLevels(from: Measure | '', to: Measure | ''): boolean {
  const [before, after] = [MEASURES[from || 'number'], MEASURES[to || 'number']];
  return before.valueNames === after.valueNames && before.inSeconds === after.inSeconds;
}

const levelsOf = (typed: Record<'baseline' | 'target' | 'dueDate', string>) => ({
  baseline: parseLevel(typed.baseline),
  target: parseLevel(typed.target),
  dueDate: orNull(typed.dueDate),
});

/** A pasted list loses its bullets and numbers. */
const stepsIn = (typed: string): string[] =>
  typed
    .split(/[\r\n\v]+/)
    .map((line) => line.replace(/^\s*(?:\d+[.)]|[-•*])\s+/, '').trim())
    .filter(Boolean);

export const toGoalInput = (values: GoalValues) => ({
  ...values,
  ...levelsOf(values),
  unit: values.measure !== '' && MEASURES[values.measure].hasUnit ? values.unit : null,
  area: orNull(values.area),
  direction: orNull(values.direction),
  startDate: orNull(values.startDate),
  mastery: {
    ...values.mastery,
    n: parseNumber(values.mastery.n),
    of: parseNumber(values.mastery.of),
    mostHelp: orNull(values.mastery.mostHelp),
  },
  steps: values.measure === 'task_analysis' ? stepsIn(values.steps) : [],
  intervals:
    values.measure === 'interval'
      ? {
          ...values.intervals,
          seconds: parseNumber(values.intervals.seconds),
          count: parseNumber(values.intervals.count),
        }
      : null,
  objectives: values.objectives.map((objective) => ({ ...objective, ...levelsOf(objective) })),
});

/** The goal that the form would save, without its objectives, or null while it is incomplete. */
export function previewOf(values: GoalValues): Goal | null {
  const { success, output } = v.safeParse(GoalInput, toGoalInput({ ...values, objectives: [] }));
  if (!success) return null;
  return {
    ...output,
    id: values.id,
    direction: directionOf(output),
    objectives: [],
    carriedFromId: null,
    updatedAt: '',
  };
}
