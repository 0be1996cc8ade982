import { AREA_LABELS, MEASURES } from '@iep/domain';
import { describe, expect, test } from 'vitest';
import { SKILL_AREAS } from '.';
import { matchSkill } from '../engine/match-skill';
import { withParticulars } from '../engine/particulars';
import { readGoal } from '../engine/read-goal';
import { MEASURES_TO_TRY, requestFor } from '../engine/testing/goals';
import { soundObjectives } from '../engine/testing/sound-objectives';

const SKILLS = SKILL_AREAS.flatMap(({ skills }) => skills);

/** The shortest goal that a cue describes: its first verb and the first of each of its objects. */
const goalFor = (cue: string) =>
  `The student will ${cue
    .split('>')
    .map((part) => part.split('|')[0]?.trim())
    .join(' ')}.`
    .replace('SOUND', '/r/')
    .replace('_', 'each');

test('every area has skills, each with a name of its own', () => {
  expect([...SKILL_AREAS.map(({ area }) => area), 'other'].sort()).toEqual(Object.keys(AREA_LABELS).sort());
  expect(new Set(SKILLS.map(({ name }) => name)).size).toBe(SKILLS.length);
  expect(SKILLS.length).toBeGreaterThanOrEqual(70);
});

describe.each(SKILLS)('$name', ({ name, cues, task, leadUps, supports }) => {
  test('is chosen by each of its cues', () => {
    for (const cue of cues) expect(matchSkill(readGoal(goalFor(cue)), null)?.name, cue).toBe(name);
  });

  test('has sentences with every particular filled in', () => {
    for (const sentence of [
      task,
      ...leadUps.map((leadUp) => (typeof leadUp === 'string' ? leadUp : leadUp.step)),
    ]) {
      expect(withParticulars(sentence, '')).toMatch(/^[A-Z][^{}]+, the student will [a-z][^{}]+[^.]$/);
    }
    for (const support of supports) expect(support).toMatch(/^(with|after) [^{}]+$/);
  });

  test('gives sound steps of its own under every measure and direction', () => {
    for (const measure of MEASURES_TO_TRY) {
      const { min, max, hasUnit } = MEASURES[measure];
      const high = Math.min(max, 80);
      for (const [baseline, target, direction] of [
        [min, high, 'increase'],
        [high, min, 'decrease'],
      ] as const) {
        const levels = { baseline, target, direction, unit: hasUnit ? 'points' : null };
        const text = soundObjectives(requestFor(goalFor(cues[0] ?? ''), measure, levels))
          .map((one) => one.text)
          .join(' ');
        expect(text).toMatch(new RegExp(supports.map((support) => support.slice(1)).join('|')));
        if (direction === 'decrease') expect(text).not.toMatch(/accuracy|at least/);
      }
    }
  });
});
