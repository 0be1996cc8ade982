import { markedScore } from '@iep/domain';
import { aRecord } from '@iep/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, FALL, steps, weekDate, weeklyRecord } from '../testing/reviews';
import { draftReport } from './reviewed-report';
import { statusWarning } from './status-warning';

const RUNS = { numRuns: 300, seed: 5 };
const independentOnly = { n: 3, of: 3, by: 'entries', mostHelp: 'independent' };

test.each([
  [
    {},
    steps(42, 2),
    'Sam began at 40% and is now at 74% (the middle of the last three scores). At this pace Sam is likely to reach the target of 80% by May 18, 2026.',
  ],
  [
    { measure: 'latency', direction: 'decrease', baseline: null, target: 20 },
    [95, 70],
    'Sam began with a first score of 1 min 35 sec and was at 1 min 10 sec (the latest score, taken on Sep 22, 2025; lower is better).',
  ],
  [
    { measure: 'yes_no', direction: 'decrease', baseline: 1, target: 0 },
    [1, 1, 0, 1, 0, 0],
    'Sam began at “Yes” and scored “No” in 3 of the last 5 checks',
  ],
  [
    { measure: 'trials', mastery: independentOnly },
    steps(0, 0).map(() => markedScore('0022-')),
    'is now at 40% counting only work with no help, as this goal does (the middle of the last three scores), or 80% with more help.',
  ],
  [
    { measure: 'trials', mastery: independentOnly },
    [markedScore('0022-')],
    'was at 40% counting only work with no help',
  ],
  [
    { mastery: independentOnly },
    [{ value: 90, promptLevel: 'model' }],
    'which includes more help than this goal allows.',
  ],
  [
    {},
    [78, 70, 81],
    'was at 78% (the middle of the last three scores, taken from Sep 15, 2025 to Sep 29, 2025).',
  ],
  [{ measure: 'trials' }, steps(0, 0).map(() => markedScore('022--')), 'Sam did 20% with none.'],
  [{}, [50, { value: 60, promptLevel: 'verbal' }], 'Sam had help for 1 of 2 scores'],
  [
    { instructionChanges: [{ date: '2025-11-03', label: 'Small group' }] },
    steps(42, 2),
    'changed how it teaches this on Nov 3, 2025 (“Small group”).',
  ],
  [
    { measure: 'frequency', mastery: { n: 3, of: 3, by: 'days', mostHelp: null } },
    [1, 2, 3, 4, 5, 6].map((value) => ({ value, sessionDate: `2026-01-2${Math.ceil(value / 2)}` })),
    'is now at 7 times (the middle of the last three daily totals)',
  ],
])('tells of %j', (fields, weeks, words) => {
  expect(draftOf(weeklyRecord(fields, weeks)).narrative).toContain(words);
});

const TOPS = {
  percent: 100,
  frequency: 100,
  number: 100,
  rate: 100,
  latency: 59,
  rating_0_20: 20,
  yes_no: 1,
};

const casesOf = (measures) =>
  fc.constantFrom(...measures).chain((measure) => {
    const level = fc.integer({ min: 0, max: TOPS[measure] });
    const wobble = fc.array(fc.double({ min: -0.1, max: 0.1, noNaN: true }), { maxLength: 20, size: 'max' });
    const drifting = fc
      .tuple(level, level, wobble)
      .map(([from, to, noise]) =>
        noise.map((off, week) =>
          Math.min(
            TOPS[measure],
            Math.max(0, Math.round(from + ((to - from) * week) / 20 + off * TOPS[measure])),
          ),
        ),
      );
    return fc.record({
      goal: fc.record({
        measure: fc.constant(measure),
        direction: fc.constantFrom('increase', 'decrease'),
        baseline: fc.option(level),
        target: fc.option(level, { freq: 12 }),
        dueDate: fc.constantFrom('2026-05-18', '2025-12-05'),
      }),
      values: fc.oneof(drifting, fc.array(level, { maxLength: 20, size: 'max' })),
    });
  });

const cases = casesOf(Object.keys(TOPS));

const MONTHS = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(' '),
};
const FIGURE = /(?<month>[A-Z]\w\w) (?<day>\d+), (?<year>\d{4})|(\d+) de (\w+) de (\d{4})|[\d.]*\d/g;

/** Each date and number of the text, in order. */
const figuresIn = (text, language) =>
  [...text.matchAll(FIGURE)].map(([whole, month, day, year, dia, mes, año]) => {
    if (!(year ?? año)) return Number(whole);
    const two = (number) => String(number).padStart(2, '0');
    return `${year ?? año}-${two(MONTHS[language].indexOf(month ?? mes) + 1)}-${two(day ?? dia)}`;
  });

/** The same figures from the scores alone, with none of the product's code. */
function expectedFigures(
  { goal: { measure, direction, baseline, target, dueDate }, values },
  hasOneLowScore,
) {
  const shown = (value) => (measure === 'yes_no' ? [] : measure === 'rating_0_20' ? [value, 20] : [value]);
  const aim = target === null ? [] : measure === 'yes_no' ? [3, 3] : shown(target);
  const plan = target === null ? [] : [...aim, dueDate];
  if (values.length === 0) return plan;

  const start = baseline ?? (values.length > 1 ? values[0] : null);
  const lastDate = weekDate(values.length - 1);
  const asOf = lastDate < '2025-12-30' ? [lastDate] : [];
  const level = shown(values.length < 3 ? values.at(-1) : values.slice(-3).sort((a, b) => a - b)[1]);
  const five = values.slice(-5);
  const now =
    measure === 'yes_no' && values.length > 1
      ? [five.filter((value) => value === +(direction === 'increase')).length, five.length, ...asOf]
      : [...level, ...(asOf.length > 0 && values.length >= 3 ? [weekDate(values.length - 3)] : []), ...asOf];

  const reaches = (value) =>
    target !== null && (direction === 'increase' ? value >= target : value <= target);
  const met = values.map((_, week) => week >= 2 && values.slice(week - 2, week + 1).every(reaches));
  const lowOn = values.flatMap((value, week) =>
    week >= values.length - 3 && !reaches(value) ? weekDate(week) : [],
  );
  const metOn = met.includes(true) ? [weekDate(met.indexOf(true))] : [];
  return [
    ...(start === null ? [] : shown(start)),
    ...now,
    ...(met.at(-1) ? aim : plan),
    ...(hasOneLowScore ? lowOn : metOn),
  ];
}

test.each(['en', 'es'])(
  'each number and date in %s equals the figure computed from the scores',
  (language) => {
    fc.assert(
      fc.property(cases, (each) => {
        const { narrative, progress, status } = draftOf(weeklyRecord(each.goal, each.values), FALL, language);
        expect(figuresIn(narrative, language)).toEqual(
          expectedFigures(each, progress.outlookBasis.reason === 'one_low_score'),
        );
        expect(narrative.match(/\.( |$)/g).length).toBeOneOf([2, 3, 4]);
        expect(narrative).not.toMatch(/\b(he|she|they|his|her|their|él|ella)\b/i);
        expect(statusWarning(progress, status)).toBeNull();
        if (status === 'sufficient') expect(progress.outlook).toBe('on_track');
      }),
      RUNS,
    );
  },
);

test('mirroring a goal leaves its status', () => {
  const seen = new Set();
  fc.assert(
    fc.property(casesOf(['percent', 'rating_0_20', 'yes_no']), ({ goal, values }) => {
      const flip = (value) => (value === null ? null : TOPS[goal.measure] - value);
      const direction = goal.direction === 'increase' ? 'decrease' : 'increase';
      const mirrored = { ...goal, direction, baseline: flip(goal.baseline), target: flip(goal.target) };
      const { status } = draftOf(weeklyRecord(goal, values));
      seen.add(status);
      expect(draftOf(weeklyRecord(mirrored, values.map(flip))).status).toBe(status);
    }),
    RUNS,
  );
  expect(seen.size).toBe(6);
});

test('the order of arrival changes nothing', () => {
  const arrivals = cases.chain(({ goal, values }) => {
    const record = weeklyRecord(
      goal,
      values.map((value, index) => ({ value, sessionDate: weekDate(index >> 1) })),
    );
    return fc.tuple(fc.constant(record), fc.shuffledSubarray(record.entries, { minLength: values.length }));
  });
  fc.assert(
    fc.property(arrivals, ([record, entries]) => {
      expect(draftReport(aRecord({ ...record, entries }), FALL, 'en')).toEqual(
        draftReport(record, FALL, 'en'),
      );
    }),
    { ...RUNS, numRuns: 100 },
  );
});
