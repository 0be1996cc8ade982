import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, breakEvidence, goalProgress, outlookReason } from '../index';
import { aGoal, anEntry, aRecord } from '../testing/builders';

const OPTIONS = { seed: 1, numRuns: 400 };
const date = fc.nat(150).map((day) => addDays('2025-09-01', day));
const BREAKS = [
  { name: 'Fall', from: '2025-10-13', to: '2025-10-17' },
  { name: 'Winter', from: '2025-12-22', to: '2026-01-02' },
];

const stories = fc.constantFrom(['percent', 100], ['yes_no', 1], ['rating_0_5', 5]).chain(([measure, top]) =>
  fc.record({
    measure: fc.constant(measure),
    top: fc.constant(top),
    baseline: fc.option(fc.nat(top)),
    target: fc.option(fc.nat(top), { freq: 20 }),
    dueDate: fc.option(date, { freq: 2 }),
    by: fc.constantFrom('entries', 'days'),
    changes: fc.array(date, { maxLength: 2 }),
    scores: fc.array(fc.tuple(date, fc.nat(top), fc.integer({ min: 0, max: 9 })), {
      maxLength: 50,
      size: 'max',
    }),
  }),
);

function build({ measure, baseline, target, dueDate, by, changes, scores }, direction, turn) {
  const goal = aGoal({
    measure,
    direction,
    dueDate,
    baseline: baseline === null ? null : turn(baseline),
    target: target === null ? null : turn(target),
    mastery: { n: 4, of: 5, by, mostHelp: 'gesture' },
    instructionChanges: [...changes].sort().map((day) => ({ date: day, label: 'New' })),
  });
  const entries = scores.map(([day, value, help]) =>
    anEntry(goal, day, { value: turn(value), promptLevel: help === 9 ? 'model' : null }),
  );
  return { goal, entries };
}

function analyze({ goal, entries }) {
  const record = aRecord({ goals: [goal], entries, breaks: BREAKS });
  const progress = goalProgress(record, goal);
  const { mastery, trend, recentLevel, outlook, outlookBasis } = progress;
  expect(outlookReason(progress)).not.toMatch(/NaN|null|undefined|∞| {2}/);
  return { mastery, trend, recentLevel, outlook, outlookBasis, breaks: breakEvidence(record, goal) };
}

const LEVELS = ['value', 'recentLevel', 'levelNow', 'projected', 'needed'];

function mirrored(result, top, key = '') {
  if (typeof result === 'number' && key === 'perWeek') return expect.closeTo(-result, 6);
  if (typeof result === 'number' && LEVELS.includes(key)) return expect.closeTo(top - result, 6);
  if (Array.isArray(result)) return result.map((each) => mirrored(each, top));
  if (result === null || typeof result !== 'object') return result;
  return Object.fromEntries(Object.entries(result).map(([name, each]) => [name, mirrored(each, top, name)]));
}

it('mirrors every result when the goal is mirrored', () => {
  const seen = new Set();
  fc.assert(
    fc.property(stories, (story) => {
      const up = analyze(build(story, 'increase', (value) => value));
      const down = analyze(build(story, 'decrease', (value) => story.top - value));
      expect(down).toEqual(mirrored(up, story.top));
      seen.add(up.outlook);
      for (const { outcome } of up.breaks) seen.add(outcome);
    }),
    OPTIONS,
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(['met', 'on_track', 'behind', 'unclear', 'regressed', 'held']),
  );
});

it('gives the same results in whatever order the entries arrive', () => {
  const arrivals = stories.chain((story) => {
    const { goal, entries } = build(story, 'increase', (value) => value);
    const shuffled = fc.shuffledSubarray(entries, { minLength: entries.length });
    return shuffled.map((arrived) => ({ goal, entries, arrived }));
  });
  fc.assert(
    fc.property(arrivals, ({ goal, entries, arrived }) => {
      expect(analyze({ goal, entries: arrived })).toEqual(analyze({ goal, entries }));
    }),
    OPTIONS,
  );
});
