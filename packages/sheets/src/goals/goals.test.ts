import { expect, it } from 'vitest';
import { recordsOf, refusalOf, scoreSheet } from '../testing/sheets';

it('takes wording that differs in style, case or spacing for one goal', () => {
  const [{ goals }] = recordsOf(
    'Student,Goal',
    'Sam,Reads **20** words',
    'Sam,reads  20 words.',
    'Sam,Reads 30 words',
  );
  expect(goals.map(({ text }) => text)).toEqual(['Reads **20** words', 'Reads 30 words']);
});

it.each([
  ['Target', '80', '90'],
  ['Measure', 'trials', 'percent'],
  ['Mastery', '3 of 3', '4 of 5'],
  ['Direction', 'up', 'down'],
])('refuses rows that disagree about a goal’s %s', (column, first, second) => {
  expect(refusalOf(`Student,Goal,${column}`, `Sam,Reads,${first}`, `Sam,Reads,${second}`)).toContain(
    `Row 3, ${column} (“${second}”): Row 2 has “${first}” instead.`,
  );
});

it.each([
  ['4/5', { n: 4, of: 5, by: 'entries' }],
  ['4 out of 5 sessions', { n: 4, of: 5, by: 'entries' }],
  ['3 consecutive days', { n: 3, of: 3, by: 'days' }],
  ['', { n: 3, of: 3, by: 'entries' }],
])('reads the mastery rule “%s”', (Mastery, rule) => {
  expect(recordsOf(...scoreSheet(['1'], { Mastery }))[0].goals[0].mastery).toEqual({
    ...rule,
    mostHelp: null,
  });
});

it.each(['5 of 4', '5-Apr'])('refuses the mastery rule “%s”', (Mastery) => {
  expect(refusalOf(...scoreSheet(['1'], { Mastery }))).toContain(`Row 2, Mastery (“${Mastery}”)`);
});

it('keeps service time apart from goals where every score names its goal', () => {
  const [{ entries }] = recordsOf(
    'Student,Goal,Date,Score,Minutes,Recorded by',
    'Sam,Reads,3/1/26,4,10',
    'Sam,,3/2/26,,20,Ms. Lee',
  );
  expect(entries[1]).toMatchObject({ goalId: null, sdiMinutes: 20, authorLabel: 'Ms. Lee' });
});

it('never gives a score to another student’s goal', () => {
  expect(refusalOf('Student,Goal,Date,Score', 'Sam,Reads,3/1/26,4', 'Ava,,3/1/26,5')).toContain(
    'Row 3, Goal (empty)',
  );
});

it('puts the scores of a sheet with no Goal column under one goal', () => {
  const [{ goals, entries }] = recordsOf('Student,Date,Score', 'Sam,3/1/26,4');
  expect(entries).toMatchObject([{ goalId: goals[0].id, value: 4 }]);
});

it('gives an objective its own levels and entries', () => {
  const lines = [
    'Student,Goal,Objective,Target,Date,Score',
    'Sam,Reads,,80%,3/1/26,4/10',
    'Sam,Reads,Short words,60%,3/2/26,50%',
  ];
  const [{ goals, entries }] = recordsOf(...lines);
  expect(goals).toMatchObject([{ target: 80, objectives: [{ text: 'Short words', target: 60 }] }]);
  expect(entries.map(({ objectiveId }) => objectiveId)).toEqual([null, goals[0].objectives[0].id]);
  expect(refusalOf(...lines, 'Sam,,,,3/3/26,55%')).toContain(
    'Row 4, Objective (empty): Repeat the objective',
  );
});

it('reads ditto marks as the student and goal above', () => {
  const records = recordsOf('Student,Goal,Date,Score', 'Sam,Reads,3/1/26,4', '〃,same,3/2/26,5');
  expect(records).toMatchObject([{ goals: [{ text: 'Reads' }], entries: [{ value: 4 }, { value: 5 }] }]);
});
