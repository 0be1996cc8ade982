import { describe, expect, it } from 'vitest';
import { recordsOf, refusalOf, scoreSheet } from '../testing/sheets';

const recordWith = (scores, cells) => recordsOf(...scoreSheet(scores, cells))[0];

describe('a score', () => {
  it.each([
    ['trials', '7/10', 70],
    ['trials', '7 out of 10', 70],
    ['trials', "'23 of 40", 58],
    ['trials', '9/10 (90%)', 90],
    ['trials', '++-+-', 60],
    ['trials', "'+ + − +", 75],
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
    ['Rubric 0-3', '0', 0],
    ['rating_1_5', '4/5', 4],
    ['1 to 10 scale', '9', 9],
    ['duration', '2:30', 150],
    ['duration', ':45', 45],
    ['duration', '1:02:30', 3750],
    ['duration', '0:02:00', 120],
    ['duration', '45 sec', 45],
    ['duration', '4.1 minutes', 246],
    ['duration', '2 min 30 sec', 150],
    ['duration', '2m30s', 150],
    ['duration', '0', 0],
    ['latency', '2,5 s', 2.5],
    ['rate', '6 in 20 min', 0.3],
    ['rate', '0.3/min', 0.3],
    ['rate per hour', '6 times in 20 minutes', 18],
    ['rate per hour', '18', 18],
    ['intervals', '16 of 20 intervals', 80],
    ['task analysis', '5/7', 71],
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
    ['number', ['2:30'], 'does not fit'],
    ['duration', ['5'], 'could be minutes or seconds'],
    ['duration', ['2:30:00'], 'Retype it like'],
    ['duration', ['2:30 AM'], 'Retype it like'],
    ['duration', ['2:75'], 'Write a score like'],
    ['duration', ['5 m'], 'does not fit'],
    ['duration', ['25 hours'], 'up to 24 hours'],
    ['rate', ['6', '3 in 20 min'], 'could be a count or a rate'],
    ['rate', ['6 per hour'], 'does not fit'],
    ['rate', ['6 in 0 min'], 'from 0.01'],
    ['', ['6 in 20 min'], 'Fill in Measure'],
    ['rubric 0-3', ['4'], 'from 0 to 3'],
    ['', ['7', '70%'], 'Write 7/10 or 7%'],
    ['', ['7', 'Y'], 'fill in Measure'],
    ['', ['0 absent'], 'either a score or why'],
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
    expect(refusalOf(...scoreSheet(['3 min', '40 sec'], { Measure: 'number' }))).toContain('Use one unit');
  });

  it('takes a time’s unit and a rate’s minutes from a column', () => {
    const { goals, entries } = recordWith(['2.5', '40 sec'], {
      Measure: 'duration',
      Unit: 'minutes',
      Target: '10',
      Direction: 'up',
    });
    expect([goals[0].target, ...entries.map(({ value }) => value)]).toEqual([600, 150, 40]);
    expect(refusalOf(...scoreSheet(['6'], { Measure: 'rate', Unit: 'per hour' }))).toContain('does not fit');
    expect(refusalOf(...scoreSheet(['2:30'], { Unit: 'hours' }))).toContain('could be hours or minutes');
    expect(
      recordWith(['6'], { Measure: 'rate per hour', 'Observed minutes': '20 min' }).entries,
    ).toMatchObject([{ value: 18, count: 6, observedMinutes: 20 }]);
  });

  it('is a count, whatever minutes were observed, unless its goal is a rate', () => {
    expect(recordWith(['6'], { Measure: 'count', 'Observed minutes': '20' }).entries[0].value).toBe(6);
  });

  it('keeps the help that was given, and the most that the goal allows', () => {
    const { goals, entries } = recordWith(['8/10', 'absent'], {
      'Prompt level': 'Hand over hand',
      'Most help': 'verbal prompts',
    });
    expect(goals[0]).toMatchObject({ tracksPrompts: true, mastery: { mostHelp: 'verbal' } });
    expect(entries.map(({ promptLevel }) => promptLevel)).toEqual(['full_physical', null]);
    expect(refusalOf(...scoreSheet(['8/10'], { 'Prompt level': 'V' }))).toContain('Verbal, Visual');
  });
});

describe('a row without a score', () => {
  it('is never a zero', () => {
    const { entries } = recordWith(['absent', 'Refused', 'N/A', '-', '#DIV/0!', ''], {
      Measure: 'frequency',
    });
    expect(entries.map(({ value, missedReason }) => [value, missedReason])).toEqual([
      [null, 'student_absent'],
      [null, 'student_refused'],
    ]);
  });

  it('has missed minutes only if it was missed', () => {
    expect(recordWith(['absent'], { 'Missed minutes': '30' }).entries[0].missedMinutes).toBe(30);
    expect(refusalOf(...scoreSheet(['7/10'], { 'Missed minutes': '30' }))).toContain('Only a missed session');
  });

  it('keeps its minutes', () => {
    expect(recordWith(['N/A'], { Minutes: '15 min' }).entries).toMatchObject([
      { value: null, sdiMinutes: 15 },
    ]);
  });

  it.each([
    ['', '481', '0 to 480'],
    ['', '5:00', 'Write how long this was'],
    ['', '#DIV/0!', '0 to 480'],
  ])('is refused as “%s” with %s minutes', (score, Minutes, cause) => {
    expect(refusalOf(...scoreSheet([score], { Minutes }))).toContain(cause);
  });
});

describe('a missing measure', () => {
  it.each([
    [['7/10', '80%'], {}, 'trials'],
    [['70%'], {}, 'percent'],
    [['70'], { Baseline: '30%', Target: '80%' }, 'percent'],
    [['Y', 'N'], {}, 'yes_no'],
    [['52 wcpm', '58'], {}, 'number'],
    [['2:30', '45 sec'], {}, 'duration'],
    [['3 min', '40 sec'], {}, 'duration'],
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

  it('is refused when nothing tells its direction', () => {
    for (const goal of ['Goal 1', 'Calls out', 'Spelling errors'])
      expect(refusalOf('Student,Goal,Target,Date,Score', `Sam K.,${goal},2,3/2/2026,5`)).toContain(
        'Fill in Baseline or Direction',
      );
    const [skill] = recordsOf('Student,Goal,Target,Date,Score', 'Sam K.,Sight words,80%,3/2/2026,55%');
    expect(skill.goals[0].direction).toBe('increase');
    expect(recordWith(['5'], { Target: '2', Direction: 'Down' }).goals[0].direction).toBe('decrease');
  });
});
