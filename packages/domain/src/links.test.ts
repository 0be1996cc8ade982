import { expect, it } from 'vitest';
import { linkAddress, linkView } from './links';
import { aGoal, aStudent, IEP_ID } from './testing/builders';

const viewOf = (student, goals, chosen = goals) =>
  linkView(aStudent(student), goals, {
    iepId: IEP_ID,
    goalIds: chosen.map(({ id }) => id),
    expiresAt: '2026-01-01T00:00:00.000Z',
  });

it('shows initials, and has the name in no title, instruction, unit or step', () => {
  const goals = [
    aGoal({ title: 'José’s words', instructions: 'Ask JOSE first, then **José M.** again.' }),
    aGoal({ text: 'José reads', measure: 'number', unit: 'words José read' }),
    aGoal({
      text: `${'Long words '.repeat(4)}a José reads on and on`,
      measure: 'task_analysis',
      steps: ['Call José'],
    }),
  ];
  const view = viewOf({ firstName: 'José', lastInitial: 'M' }, goals);
  expect([view.initials, view.goals.length]).toEqual(['J. M.', 3]);
  expect(JSON.stringify(view)).not.toMatch(/jo/i);
});

it('has only the chosen goals that can be recorded, without their text or targets', () => {
  const [chosen, other] = [aGoal({ title: 'Sight words' }), aGoal()];
  const unusable = [aGoal({ status: 'mastered' }), aGoal({ measure: null })];
  expect(viewOf({}, [chosen, other, ...unusable], [chosen, ...unusable]).goals).toEqual([
    {
      id: chosen.id,
      title: 'Sight words',
      instructions: null,
      measure: 'trials',
      unit: null,
      steps: [],
      intervals: null,
      tracksPrompts: false,
    },
  ]);
});

it('keeps a first letter whole, and needs no last initial', () => {
  expect(viewOf({ firstName: '𠮷田', lastInitial: '' }, []).initials).toBe('𠮷.');
});

it('keeps the secret out of the part of the address that a server sees', () => {
  expect(new URL(linkAddress('https://school.example', 'secret'))).toMatchObject({
    pathname: '/link',
    search: '',
    hash: '#secret',
  });
});
