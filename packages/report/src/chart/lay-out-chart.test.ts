import { addDays, MEASURE_NAMES, definitionOf } from '@iep/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeChart } from './describe-chart';
import { layOutChart } from './lay-out-chart';
import { layOutSparkline } from './lay-out-sparkline';

const aim = {
  measure: 'trials',
  unit: null,
  direction: 'increase',
  baseline: 40,
  target: 80,
  mastery: { n: 3, of: 3, by: 'entries' },
  startDate: '2025-09-08',
  dueDate: '2026-09-07',
  instructionChanges: [],
};
const point = (date, value) => ({ date, value, earlier: false, independent: null, prompted: false });
const positionsIn = ({ path }) => [...path.matchAll(/[ML]([^,]+),([^MLhZ]+)/g)].map(([, x, y]) => [+x, +y]);

const byDate = (items) => items.sort((a, b) => a.date.localeCompare(b.date));
const isRubric = (name) => name.startsWith('rating');
const measures = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...MEASURE_NAMES.filter((name) => !isRubric(name)), null) },
  fc.constantFrom(...MEASURE_NAMES.filter(isRubric)),
);

const charts = measures.chain((measure) => {
  const { min, max, bounded, wholeScores, hasTrials } = definitionOf(measure);
  const whole = fc.integer({ min, max: bounded ? max : 12 });
  const value = fc.oneof(
    whole,
    wholeScores ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true }),
  );
  const day = fc.oneof(fc.nat(20), fc.nat(400), fc.integer({ min: -9000, max: 20_000 }));
  const date = day.map((days) => addDays('2025-09-08', days));
  return fc
    .record({
      language: fc.constantFrom('en', 'es'),
      aim: fc.record({
        measure: fc.constant(measure),
        unit: fc.constantFrom(null, 'wcpm', 'words correct per minute on a cold read WWW'),
        direction: fc.constantFrom('increase', 'decrease'),
        baseline: fc.option(value),
        target: fc.option(value),
        startDate: date,
        dueDate: date,
        instructionChanges: fc
          .oneof(fc.nat(2), fc.nat(30))
          .chain((maxLength) =>
            fc.array(fc.record({ date, label: fc.constantFrom('Cards', 'Small group', 'W'.repeat(60)) }), {
              maxLength,
              size: 'max',
            }),
          )
          .map(byDate),
      }),
      points: fc
        .array(
          fc.record({
            date,
            value,
            earlier: fc.boolean(),
            prompted: fc.boolean(),
            independent: hasTrials ? fc.option(whole) : fc.constant(null),
          }),
          { maxLength: 80, size: 'medium' },
        )
        .map(byDate),
      fit: fc.tuple(value, value, fc.constantFrom(1, 1.5, -0.5)),
    })
    .map(({ fit: [start, end, overshoot], ...chart }) => {
      const [first, last] = [chart.points[0], chart.points.at(-1)];
      const trend = first && {
        perWeek: (end - start) / 7,
        from: { date: first.date, value: start },
        to: { date: last.date, value: end * overshoot },
      };
      return { ...chart, trend: trend ?? null };
    });
});
const frames = fc.record({
  width: fc.oneof(fc.constant(254), fc.integer({ min: 254, max: 1000 })),
  height: fc.integer({ min: 160, max: 360 }),
  fontSize: fc.constantFrom(12, 13),
});

const SLACK = 0.06;
const isInside = ([x, y], { width, height }) =>
  x >= -SLACK && x <= width + SLACK && y >= -SLACK && y <= height + SLACK;
const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

test('labels never collide, and nothing leaves the frame', () => {
  fc.assert(
    fc.property(charts, frames, (chart, frame) => {
      const { labels, strokes, height } = layOutChart(chart, frame);
      const corners = labels.flatMap(({ box }) => [
        [box.left, box.top],
        [box.right, box.bottom],
      ]);
      const collisions = labels.flatMap((a, index) =>
        labels.slice(0, index).flatMap((b) => (overlap(a.box, b.box) ? [[a.text, b.text]] : [])),
      );
      expect(collisions).toEqual([]);
      expect(
        [...corners, ...strokes.flatMap(positionsIn)].filter((at) => !isInside(at, { ...frame, height })),
      ).toEqual([]);

      const sparkline = layOutSparkline(chart, 96, 32).flatMap(positionsIn);
      expect(sparkline.filter((at) => !isInside(at, { width: 96, height: 32 }))).toEqual([]);
    }),
    { seed: 20270106, numRuns: 400 },
  );
});

test('scores are drawn to the scale of the lines and the axis', () => {
  const points = [point(aim.startDate, 40), point('2026-03-09', 60), point(aim.dueDate, 80)];
  const { strokes, labels } = layOutChart(
    { language: 'en', aim, points },
    { width: 600, height: 240, fontSize: 12 },
  );
  const [first, middle, last] = positionsIn(strokes.find(({ ink }) => ink === 'accent'));
  const sixty = labels.find(({ text }) => text === '60%').box;

  expect(positionsIn(strokes.find(({ dash }) => dash?.[0] === 5))).toEqual([first, last]);
  expect(middle[0]).toBeCloseTo((first[0] + last[0]) / 2, 0);
  expect(middle[1]).toBeCloseTo((sixty.top + sixty.bottom) / 2, 0);
  expect(last[1]).toBeLessThan(first[1]);
});

test.each([
  [{}, ['Target 80%', 'Baseline 40%', 'Aim line']],
  [{ baseline: null }, ['Target 80%']],
  [{ target: null }, ['Baseline 40%']],
  [{ measure: 'frequency', baseline: 8, target: 0 }, ['Target 0', 'Baseline 8', 'Aim line']],
])('labels the lines that %o has', (fields, expected) => {
  const chart = { language: 'en', aim: { ...aim, ...fields }, points: [] };
  const texts = layOutChart(chart, { width: 600, height: 240, fontSize: 12 }).labels.map(({ text }) => text);
  expect(texts.filter((text) => /Target|Baseline|Aim/.test(text)).sort()).toEqual(expected.sort());
});

test('the text alternative gives the scores and the aim', () => {
  const points = [point('2026-03-01', 5), point('2026-03-02', 7), point('2026-03-03', 1)];
  const lowering = { ...aim, measure: 'frequency', direction: 'decrease', baseline: null, target: 0 };
  expect(describeChart({ language: 'en', aim: lowering, points })).toBe(
    'Chart of 3 scores, from 5 times on Mar 1, 2026 to 1 time on Mar 3, 2026. ' +
      'Lowest 1 time, highest 7 times. Target 0 times. Lower is better.',
  );
});
