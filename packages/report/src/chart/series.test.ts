import { addDays, goalProgress, markedScore, trialsScore } from '@iep/domain';
import { aGoal, anEntry, aRecord } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { chartOf } from './chart-data';
import { describeChart } from './describe-chart';
import { PENS } from './drawing';
import { layOutChart } from './lay-out-chart';
import { layOutSparkline } from './lay-out-sparkline';

function chartFor(fields, weeks) {
  const goal = aGoal({ measure: 'number', ...fields });
  const entries = weeks.map((week, index) =>
    anEntry(goal, addDays('2025-09-15', 7 * index), typeof week === 'number' ? { value: week } : week),
  );
  return chartOf(goalProgress(aRecord({ goals: [goal], entries }), goal));
}

const draw = (chart, width = 600) => layOutChart(chart, { width, height: 240, fontSize: 13 });
const textsOf = ({ labels }) => labels.map(({ text }) => text);
const ticksOf = ({ labels }) => labels.filter(({ anchor }) => anchor === 'end').map(({ text }) => text);
const runsOf = ({ strokes }, { ink, width }) =>
  strokes
    .find((stroke) => stroke.ink === ink && stroke.width === width)
    .path.split('M')
    .slice(1)
    .map((run) => run.split('L').map((at) => at.split(',').map(Number)));

test.each([
  ['latency', 20, ['0', '5 sec', '10 sec', '15 sec', '20 sec']],
  ['duration', 110, ['0', '30 sec', '1 min', '1.5 min', '2 min']],
  ['duration', 1000, ['0', '5 min', '10 min', '15 min', '20 min']],
  ['duration', 7000, ['0', '30 min', '1 hr', '1.5 hr', '2 hr']],
  ['rating_1_30', 30, ['1', '10', '20', '30']],
  ['rating_0_12', 12, ['0', '5', '10', '12']],
  ['rating_1_5', 5, ['1', '2', '3', '4', '5']],
])('a %s up to %d has round ticks', (measure, target, expected) => {
  expect(ticksOf(draw(chartFor({ measure, baseline: 1, target }, [])))).toEqual(expected);
});

test.each([
  [{ measure: 'number' }, [40, 41.8, 43.6], 'Trend +1.8 a week'],
  [{ measure: 'number', unit: 'wcpm' }, [40, 42, 44], 'Trend +2 wcpm a week'],
  [{ measure: 'percent' }, [60, 55, 50], 'Trend –5 points a week'],
  [{ measure: 'duration' }, [300, 210, 120], 'Trend –1 min 30 sec a week'],
  [{ measure: 'number' }, [50, 50.004, 50.008], 'Trend +0.004 a week'],
  [{ measure: 'number' }, [50, 50, 50], 'Trend flat'],
])('labels the trend of %o %j, on a small phone too', (goal, weeks, expected) => {
  for (const width of [254, 600])
    expect(textsOf(draw(chartFor(goal, weeks), width)).join(' ')).toContain(expected);
});

test('a trend that passes the top of the scale is cut there, and keeps its slope', () => {
  // The fitted line runs from 60 to 120 over two weeks, so it reaches 100 two thirds of the way.
  const chart = chartFor({ measure: 'percent' }, [50, 100, 100]);
  const trend = {
    perWeek: 30,
    from: { ...chart.points[0], value: 60 },
    to: { ...chart.points[2], value: 120 },
  };
  const drawing = draw({ ...chart, trend });
  const [first, , last] = drawing.points;
  const [[, end]] = runsOf(drawing, PENS.trend);
  expect(end[0]).toBeCloseTo(first[0] + ((last[0] - first[0]) * 2) / 3, 0);
  expect(end[1]).toBeCloseTo(last[1], 0);
});

test('the scores break at a change of instruction, which is named or else numbered', () => {
  const instructionChanges = [
    { date: '2020-01-01', label: 'Long before' },
    { date: '2025-09-29', label: 'Small group' },
    { date: '2026-01-05', label: 'Picture cards' },
  ];
  const chart = chartFor({ instructionChanges }, [40, 41, ...Array(14).fill(50), 50, 55, 60]);
  const [wide, narrow] = [draw(chart), draw(chart, 254)];
  expect(runsOf(wide, PENS.scores).map((run) => run.length)).toEqual([2, 14, 3]);
  expect(textsOf(wide)).toEqual(expect.arrayContaining(['Small group', 'Picture cards']));
  expect(wide.notes).toEqual([]);
  expect(textsOf(narrow)).toEqual(expect.arrayContaining(['1', '2']));
  expect(narrow.notes).toEqual(['Line 1, Sep 29, 2025: Small group', 'Line 2, Jan 5, 2026: Picture cards']);
  expect(describeChart(chart)).toContain(
    'Instruction changed on Sep 29, 2025: Small group. Instruction changed on Jan 5, 2026: Picture cards. Trend up 5 a week since Jan 5, 2026.',
  );
});

test('help by trial is a second series, and help for a whole entry a marker', () => {
  const weeks = [
    markedScore('022-'),
    { ...trialsScore(4, 4), promptLevel: 'model' },
    { ...trialsScore(1, 4), promptLevel: 'independent' },
    markedScore('00+2'),
  ];
  const chart = chartFor({ measure: 'trials' }, weeks);
  const drawing = draw(chart);
  const [[, , quarter], [independent]] = [drawing.points, runsOf(drawing, PENS.independent)];
  expect(chart.points.map(({ prompted }) => prompted)).toEqual([false, true, false, false]);
  expect(independent).toHaveLength(2);
  expect(independent[0][1]).toBeCloseTo(quarter[1], 0);
  expect(textsOf(drawing)).toEqual(expect.arrayContaining(['Independent', 'Prompted']));
  expect(describeChart(chart)).toContain(
    'Independent: 25% on Sep 15, 2025, and later 75% on Oct 6, 2025. 1 score was prompted as a whole.',
  );
});

test('a crowded plot names its lines under the chart, and never on the scores', () => {
  const weeks = Array.from({ length: 50 }, (_, week) => markedScore(week % 2 ? '0000' : '2---'));
  const chart = chartFor({ measure: 'trials' }, weeks);
  const { labels, points, height } = draw(chart, 254);
  const names = labels.filter(({ text }) => /^(Trend|Independent|Aim line)/.test(text));
  expect(names).toHaveLength(3);
  expect(Math.min(...names.map(({ box }) => box.top))).toBeGreaterThan(Math.max(...points.map(([, y]) => y)));
  expect(height).toBeGreaterThan(240);
});

test('a day with many scores is drawn once over, and every score can still be chosen and is told', () => {
  const values = [50, 70, 20, 50, 90, 70, 20, 60];
  const [chart, days] = [chartFor({}, [40, 45, 55]), ['2025-09-15', '2025-09-22']];
  const points = days.flatMap((date) => values.map((value) => ({ ...chart.points[0], date, value })));
  const drawing = draw({ ...chart, points });
  const valueAt = ([, y]) => points[drawing.points.findIndex((at) => Math.abs(at[1] - y) < 0.1)].value;
  const [line, dots] = drawing.strokes.filter(({ ink }) => ink === 'accent');
  expect(runsOf(drawing, line)[0].map(valueAt)).toEqual([50, 20, 90, 60, 50, 20, 90, 60]);
  expect(dots.path.match(/M/g)).toHaveLength(2 * new Set(values).size);
  expect(drawing.points).toHaveLength(16);
  expect(describeChart({ ...chart, points })).toContain('16 scores');
});

test('a sparkline keeps its one high and one low score among thousands', () => {
  const chart = chartFor({ baseline: null, target: null }, [50]);
  const points = Array.from({ length: 3000 }, (_, index) => ({
    ...chart.points[0],
    date: addDays('2025-09-15', Math.floor(index / 10)),
    value: { 1004: 0, 2005: 100 }[index] ?? 40 + (index % 20),
  }));
  const [run] = runsOf({ strokes: layOutSparkline({ ...chart, points }, 88, 44) }, PENS.scores);
  const heights = run.map(([, y]) => y);
  expect([Math.min(...heights), Math.max(...heights)]).toEqual([2.5, 41.5]);
  expect(run.length).toBeLessThanOrEqual(4 * 2 * 88);
});
