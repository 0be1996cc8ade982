import { describe, expect, it } from 'vitest';
import { read, recordsOf, refusalOf, scoreSheet } from '../testing/sheets';

const recordWith = (scores, cells) => recordsOf(...scoreSheet(scores, cells))[0];

describe('a score', () => {
  it.each([
    ['trials', '7/10', 70],
    ['trials', '7 out of 10', 70],
    ['trials', "'23 of 40", 58],
    ['trials', '9/10 (90%)', 90],
    ['trials', '70%', 70],
    ['trials', '70', 70],
    ['percent', '72,5 %', 72.5],
    ['percent', '1/8', 12.5],
    ['percent', '0.8%', 0.8],
    ['percent', '0', 0],
    ['count', '3 times', 3],
    ['number', '52 wcpm', 52],
    ['number', '1,200', 1200],
    ['rating', '3/4', 3],
    ['Yes/No', 'Y', 1],
    ['Yes/No', 'no', 0],
  ])('of a %s goal typed “%s” is %d', (Measure, typed, value) => {
    expect(recordWith([typed], { Measure }).entries[0].value).toBe(value);
  });

  it.each([
    ['trials', ['10-Jul'], 'This is a date'],
    ['trials', ['7/10/2026'], 'This is a date'],
    ['number', ['10 Jul'], 'This is a date'],
    ['', ['46213'], 'how a spreadsheet stores a date'],
    ['percent', ['0.8'], 'could be 0.8% or 80%'],
    ['percent', ['1'], 'could be 1% or 100%'],
    ['trials', ['7', '8/10'], 'Write 7/10 or 7%'],
    ['trials', ['3/0'], 'at least 1 attempt'],
    ['trials', ['7/10 (90%)'], '7 of 10 is 70%'],
    ['percent', ['101'], 'from 0 to 100'],
    ['frequency', ['2.5'], 'whole number'],
    ['frequency', ['-1'], 'from 0 to'],
    ['frequency', ['70%'], 'does not fit'],
    ['rating', ['5'], 'from 1 to 4'],
    ['number', ['1,200', '52,5'], 'could be 1200 or 1.2'],
    ['number', ['2:30'], 'Write a score like'],
    ['', ['7', '70%'], 'fill in Measure'],
  ])('of a “%s” goal typed %j is refused', (Measure, scores, cause) => {
    const message = refusalOf(...scoreSheet(scores, { Measure }));
    expect(message).toContain(`Row 2, Score (“${scores[0]}”)`);
    expect(message).toContain(cause);
  });

  it('takes its attempts from a column', () => {
    expect(recordWith(['7'], { 'Out of': '8' }).entries[0]).toMatchObject({
      value: 88,
      correct: 7,
      attempts: 8,
    });
  });

  it('keeps to one unit', () => {
    expect(recordWith(['52 wcpm'], { Unit: 'words correct per minute' }).goals[0].unit).toBe(
      'words correct per minute',
    );
    expect(refusalOf(...scoreSheet(['3 min', '40 sec']))).toContain('Use one unit');
  });
});

describe('a row without a score', () => {
  it('is never a zero', () => {
    const { entries } = recordWith(['absent', 'Refused', 'N/A', '-', ''], { Measure: 'frequency' });
    expect(entries.map(({ value, missedReason }) => [value, missedReason])).toEqual([
      [null, 'student_absent'],
      [null, 'student_refused'],
    ]);
  });

  it('keeps its minutes', () => {
    expect(recordWith(['N/A'], { Minutes: '15 min' }).entries).toMatchObject([
      { value: null, sdiMinutes: 15 },
    ]);
  });

  it.each([
    ['absent', '30', 'A missed session has no minutes'],
    ['', '481', '0 to 480'],
    ['', '1:30', '0 to 480'],
  ])('is refused as “%s” with %s minutes', (score, Minutes, cause) => {
    expect(refusalOf(...scoreSheet([score], { Minutes }))).toContain(cause);
  });
});

describe('a missing measure', () => {
  it.each([
    [['7/10', '80%'], {}, 'trials'],
    [['70%'], {}, 'percent'],
    [['70'], { Target: '80%' }, 'percent'],
    [['Y', 'N'], {}, 'yes_no'],
    [['52 wcpm', '58'], {}, 'number'],
    [['1', '0', '3'], {}, null],
    [[''], {}, null],
  ])('with %j and %j is %s', (scores, cells, measure) => {
    expect(recordWith(scores, cells).goals[0].measure).toBe(measure);
  });
});

describe('a target', () => {
  it('stays unset when it is missing, and may be zero', () => {
    expect(recordWith(['3']).goals[0]).toMatchObject({ baseline: null, target: null });
    expect(recordWith(['3'], { Target: '0' }).goals[0]).toMatchObject({ target: 0, direction: 'decrease' });
  });

  it('is refused where it could be a count of trials or a fraction of one', () => {
    expect(refusalOf(...scoreSheet(['7/10'], { Target: '8' }))).toContain('Write 8/10 or 8%');
    expect(refusalOf(...scoreSheet(['70%'], { Target: '0.8' }))).toContain('0.8% or 80%');
    expect(recordWith(['7/10'], { Baseline: '10', Target: '8/10' }).goals[0]).toMatchObject({
      baseline: 10,
      target: 80,
    });
  });

  it('says so when a count’s direction had to be assumed', () => {
    expect(read(scoreSheet(['5'], { Target: '2' }).join('\n')).notices[0]).toContain(
      'Higher was taken to be better',
    );
    expect(recordWith(['5'], { Target: '2', Direction: 'Down' }).goals[0].direction).toBe('decrease');
  });
});
