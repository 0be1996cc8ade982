import { randomUUID } from 'node:crypto';
import { aGoal, aRecord } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { recordsOf } from '../testing/sheets';
import { planImport } from '.';

/** With ids of its own, as each reading of a file has. */
function sheet(header, ...rows) {
  const text = JSON.stringify(recordsOf(`Student,${header}`, ...rows.map((row) => `Sam K.,${row}`))[0]);
  return JSON.parse(text.replaceAll('00000000-0000', `${randomUUID().slice(0, 8)}-0000`));
}
const scores = (goal, values, minutes = '') =>
  sheet(
    'Goal,Date,Score,Minutes',
    ...values.map((value, day) => `${goal},3/${day + 2}/2026,${value},${minutes}`),
  );
const plan = (found, stored, options) => planImport(found, stored, randomUUID, options);
const withGoal = (fields) => aRecord({ goals: [aGoal({ text: 'Reads', ...fields })] });
const valuesIn = ({ input }) => input.entries.map(({ value }) => value);

test('a corrected row is left out with its date, until the user includes it', () => {
  const [before, after] = [scores('Reads', [40, 4], 30), scores('Reads', [40, 44, 45], 30)];
  const [held, included] = [plan(after, before), plan(after, before, { addsSameDay: true })];
  expect([valuesIn(held), held.sameDay]).toEqual([[45], 1]);
  expect(held.problems).toEqual([expect.stringMatching(/^Left out 1 entry.*\(Mar 3, 2026\)/)]);
  expect([valuesIn(included), included.sameDay, included.problems]).toEqual([[44, 45], 1, []]);
  // Or the server would take the second import for a repeat of the first.
  expect(included.input.source).not.toBe(held.input.source);
});

test('minutes that were filled in add no score again', () => {
  const week = [1, 2, 3, 4, 5, 6, 7];
  expect(plan(scores('Reads', week, 30), scores('Reads', week))).toMatchObject({
    adds: { entries: 0 },
    problems: [expect.stringMatching(/^Left out 7 entries.*Mar 6, 2026; and 2 more/)],
  });
});

test('corrected minutes without a goal are left out too', () => {
  const minutes = (count) => sheet('Goal,Date,Score,Minutes', 'Reads,3/2/2026,40,', `,3/3/2026,,${count}`);
  expect(plan(minutes(45), minutes(30))).toMatchObject({ adds: { entries: 0 }, sameDay: 1 });
});

test('a second row of a day, and one in place of a voided entry, are added', () => {
  const before = scores('Reads', [40]);
  const twice = sheet('Goal,Date,Score', 'Reads,3/2/2026,44', 'Reads,3/2/2026,40');
  expect(valuesIn(plan(twice, before))).toEqual([44]);
  before.entries[0].voidReason = 'Mistyped';
  expect(valuesIn(plan(scores('Reads', [44]), before))).toEqual([44]);
});

test.each([
  ['Reeds aloud', 'Reads aloud', [40], 0],
  ['Reads', 'Reads aloud', [40, 42], 0],
  ['Fluency', 'Reads a passage', [40, 42, 47], 0],
  ['Reads words', 'Writes words', [7, 8], 1],
  ['Says /r/', 'Says /s/', [7], 1],
  ['Washes hands', 'Hangs up coat', [...'YYNY'], 1],
])('“%s” and “%s” with the scores %j add %i goals', (before, after, values, goals) => {
  expect(plan(scores(after, values), scores(before, values)).adds).toMatchObject({
    goals,
    entries: goals * values.length,
  });
});

test('a goal is known by its scores when its minutes changed too, and not by close wording alone', () => {
  const before = scores('Reeds aloud', [40, 42]);
  expect(plan(scores('Reads aloud', [40, 42], 30), before).adds).toMatchObject({ goals: 0, entries: 0 });
  expect(plan(scores('Reads aloud', [50, 52]), before).adds).toMatchObject({ goals: 1, entries: 2 });
});

test('a shared title with different wording is another goal, and that title alone is then unclear', () => {
  const goals = ['Reads sight words', 'Answers inference questions'].map((text) =>
    aGoal({ title: 'Reading', text }),
  );
  const found = sheet('Goal title,Goal,Date,Score', `Reading,${goals[1].text},3/2/2026,3/10`);
  const { input } = plan(found, aRecord({ goals: [goals[0]] }));
  expect(input.goals).toMatchObject([{ title: 'Reading', text: goals[1].text }]);
  expect(input.entries).toMatchObject([{ goalId: input.goals[0].id }]);
  expect(plan(scores('Reading', ['3/10']), aRecord({ goals }))).toMatchObject({
    adds: { goals: 0, entries: 0 },
    problems: [expect.stringContaining('Several of this student’s goals are called “Reading”')],
  });
});

test.each([
  ['percent', [0.8, 0.75], '80%'],
  ['percent', [0.8, 75], '80%'],
  ['percent', [7, 9], '80%'],
  ['trials', [7, 9], '8 of 10'],
  ['interval', [70], '8 of 10'],
  ['duration', [4, 5], '45 sec'],
  ['hourly_rate', [6], '6 in 20 min'],
])('plain numbers are kept from a %s goal: %j', (measure, values, example) => {
  expect(plan(scores('Reads', values), withGoal({ measure }))).toMatchObject({
    adds: { goals: 0, entries: 0 },
    problems: [expect.stringContaining(`like “${example}”`)],
  });
});

test.each([
  ['percent', [20, 85], [20, 85]],
  ['percent', ['0.8%', '7%'], [0.8, 7]],
  ['duration', ['45 sec', '2 min'], [45, 120]],
  ['frequency', [0, 3], [0, 3]],
])('clear scores join a %s goal: %j', (measure, written, values) => {
  expect(valuesIn(plan(scores('Reads', written), withGoal({ measure })))).toEqual(values);
});

test('a rate that is written as the problem says joins its goal', () => {
  const found = sheet('Goal,Measure,Date,Score', 'Reads,rate per hour,3/2/2026,6 in 20 min');
  expect(valuesIn(plan(found, withGoal({ measure: 'hourly_rate' })))).toEqual([18]);
});

test('stored plain numbers take no measure that would change their meaning', () => {
  for (const [score, stored] of [
    ['80%', scores('Reads', [0.8])],
    ['7/10', withGoal({ measure: null, baseline: 2, target: 8 })],
    ['2 min', withGoal({ measure: null, baseline: null, target: 10 })],
  ]) {
    expect(plan(sheet('Goal,Date,Score', `Reads,3/9/2026,${score}`), stored)).toMatchObject({
      input: { measuredGoals: [], entries: [] },
      problems: [expect.stringContaining('has plain numbers here')],
    });
  }
});

test('a new objective comes without a plain target that is unclear', () => {
  const found = sheet('Goal,Objective,Baseline,Target', 'Reads,First step,0.2,0.6');
  expect(plan(found, withGoal({ measure: 'percent' }))).toMatchObject({
    input: { objectives: [{ text: 'First step', baseline: null, target: null }] },
    problems: [expect.stringContaining('plain numbers')],
  });
});
