import { levelProblem, missingGoalParts, readGoalWording } from '@iep/domain';
import { expect, test } from 'vitest';
import { bankObjectives, findBankGoals } from './bank';
import { SKILL_AREAS } from './templates';

const titles = (query, area) => findBankGoals(query, area).map(({ title }) => title);

test('holds a goal for every skill', () => {
  expect(findBankGoals('')).toHaveLength(SKILL_AREAS.flatMap(({ skills }) => skills).length);
});

test.each(findBankGoals(''))('$title has all four parts, can be read, and has objectives', (goal) => {
  expect(goal.text).not.toMatch(/[{}]/);
  expect(missingGoalParts(goal.text)).toEqual([]);
  const { measure, target, direction, mastery } = readGoalWording(goal.text);
  expect([measure, target, direction, mastery]).not.toContain(null);
  expect(measure).not.toBe('yes_no');
  const objectives = bankObjectives(goal);
  expect(objectives.length).toBeGreaterThanOrEqual(3);
  expect(objectives.at(-1).target).toBe(target);
  for (const objective of objectives) {
    expect(levelProblem(measure, objective.target)).toBeNull();
    expect(objective.text).not.toMatch(/IEP year|[{}]/);
  }
});

test('finds goals by the start of their words, by a teacher’s terms and by area', () => {
  expect(titles('FRACT')[0]).toMatch(/fractions/);
  expect(titles('cvc')).toContain('Decoding short-vowel words');
  expect(titles('resume')).toContain('Applications and résumés');
  expect(titles('fluency', 'math')).toEqual(['Math fact fluency']);
  expect(titles('zebra')).toEqual([]);
});
