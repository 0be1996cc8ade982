import { goalTitle, plainText, type Goal, type Subject } from '@iep/domain';
import { subjectOf } from '@/parts/entry-labels';
import type { Option } from '@/ui/form/Choices';

export const subjectValue = ({ goalId, objectiveId }: Pick<Subject, 'goalId' | 'objectiveId'>): string =>
  `${goalId ?? ''}/${objectiveId ?? ''}`;

export function subjectFrom(value: string, goals: Goal[]): Subject {
  const [goalId, objectiveId] = value.split('/');
  const goal = goals.find(({ id }) => id === goalId);
  return { goalId: goal?.id ?? null, objectiveId: objectiveId || null, measure: goal?.measure ?? null };
}

/** `chosen` keeps a retired objective on the list for the entry that was made against it. */
export function subjectOptions(goals: Goal[], chosen: Subject[]): Option[] {
  const forGoal = (goal: Goal) => [
    {
      value: subjectValue({ goalId: goal.id, objectiveId: null }),
      label: goalTitle(goal),
      detail: goal.title === null && goalTitle(goal).endsWith('…') ? plainText(goal.text) : undefined,
    },
    ...goal.objectives
      .filter(({ id, status }) => status === 'active' || chosen.some(({ objectiveId }) => objectiveId === id))
      .map(({ id, text }) => ({
        value: subjectValue({ goalId: goal.id, objectiveId: id }),
        label: subjectOf({ objectiveId: id }, goal),
        detail: plainText(text),
        nested: true,
      })),
  ];
  return [...goals.flatMap(forGoal), { value: '/', label: 'No goal', detail: 'Service minutes alone' }];
}
