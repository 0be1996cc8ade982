import { describe, expect, it } from 'vitest';
import { markedScore, trialsScore } from '../scores';
import { weeklyProgress } from '../testing/progress';

const progressWith = (mostHelp, weeks, fields = {}) =>
  weeklyProgress(
    { measure: 'trials', target: 80, mastery: { n: 2, of: 2, by: 'entries', mostHelp }, ...fields },
    weeks,
  );
const asWhole = (promptLevel) => ({ ...trialsScore(9, 10), promptLevel });

describe('mastery', () => {
  it.each([
    [null, '66666', true],
    ['verbal', '0122-', true],
    ['verbal', '0123-', false],
    ['independent', '0000+', true],
    ['independent', '00011', false],
  ])('with at most %s help, on trials marked %s, is met: %s', (mostHelp, marks, isMet) => {
    expect(progressWith(mostHelp, [markedScore(marks), markedScore(marks)]).mastery.stillMeeting).toBe(isMet);
  });

  it('takes an entry with too much help as short of the target, and does not skip it', () => {
    const weeks = ['verbal', 'model', 'gesture', null].map(asWhole);
    expect(progressWith('verbal', weeks).mastery.firstMetOn).toBe('2025-10-06');
    expect(progressWith('verbal', [...weeks, asWhole('visual')]).mastery.stillMeeting).toBe(false);
  });

  it('is not brought closer by help where lower is better', () => {
    const lower = { measure: 'interval', direction: 'decrease', baseline: 80, target: 20 };
    const isMet = (marks) =>
      progressWith('independent', [markedScore(marks), markedScore(marks)], lower).mastery.stillMeeting;
    expect([isMet('0----'), isMet('6666-')]).toEqual([true, false]);
  });
});

it('leaves the mean as it was scored, and counts independence without voided scores', () => {
  const weeks = [
    markedScore('0022-'),
    markedScore('000-'),
    asWhole('verbal'),
    { ...markedScore('0'), voidReason: 'Wrong student' },
  ];
  const { mean, independence } = progressWith('independent', weeks).summary;
  expect(mean).toBeCloseTo((80 + 75 + 90) / 3);
  expect(independence).toEqual({ trials: { independent: 5, attempts: 9 }, entries: { verbal: 1 } });
  expect(progressWith(null, [markedScore('++-')]).summary.independence).toBeNull();
});

it('counts a session with nothing correct toward independence, where other sessions have levels', () => {
  const trialsOf = (...marks) => progressWith(null, marks.map(markedScore)).summary.independence?.trials;
  expect(trialsOf('0000', '----')).toEqual({ independent: 4, attempts: 8 });
  expect(trialsOf('++++', '----')).toBeUndefined();
});
