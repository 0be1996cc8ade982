import { describe, expect, it } from 'vitest';
import { read, recordsOf, refusalOf } from '../testing/sheets';

const sheetOn = (...dates) => ['Student\tDate\tMinutes', ...dates.map((date) => `Sam K.\t${date}\t5`)];
const datesIn = (...dates) => recordsOf(...sheetOn(...dates))[0].entries.map((entry) => entry.sessionDate);

describe('a date', () => {
  it.each([
    '2026-03-02',
    '2026/3/2',
    '3/2/2026',
    '03-02-26',
    '3/2/2026 9:41:07 PM',
    '2026-03-02T23:30:00-08:00',
    'Mar 2, 2026',
    'Monday, March 2nd, 2026',
    '2-Mar-26',
    '2 MARCH 2026',
    '20260302',
    '46083',
  ])('may be written %s', (typed) => {
    expect(datesIn(typed)).toEqual(['2026-03-02']);
  });

  it('is day first when its column shows it, with a notice', () => {
    expect(datesIn('2.3.2026', '31.3.2026')).toEqual(['2026-03-02', '2026-03-31']);
    expect(read(sheetOn('31/3/26').join('\n')).notices).toEqual(['Dates were read day first.']);
  });

  it('follows the other columns when its own shows nothing', () => {
    const [record] = recordsOf('Student,IEP start,Date,Minutes', 'Sam,8/9/2025,31/3/2026,5');
    expect(record.ieps[0].startDate).toBe('2025-09-08');
  });

  it.each([
    [['3/31/26', '30/3/26'], 'Row 3, Date (“30/3/26”): This date is day first, but row 2'],
    [['2/30/2026'], 'a real date'],
    [['3/12'], 'with its year'],
    [['March 2026'], 'with its year'],
    [['3/2/1926'], '1990 to 2099'],
    [['3/2/2062'], 'has not come yet'],
    [[''], 'Row 2, Date (empty)'],
  ])('is refused as %j', (dates, cause) => {
    expect(refusalOf(...sheetOn(...dates))).toContain(cause);
  });

  it('keeps the sheet’s order among one day’s entries', () => {
    const rows = [9, 3, 7].map((score) => `Sam,Goal ${score % 2},3/2/26,${score}`);
    const [record] = recordsOf('Student,Goal,Date,Score', ...rows, 'Sam,Other,3/1/26,1');
    expect(record.entries.map(({ value }) => value)).toEqual([1, 9, 3, 7]);
  });
});

describe('an IEP', () => {
  const HEADER = 'Student,IEP start,IEP end,Goal,Target,Date,Score';

  it.each([
    [['3/9/25', '3/2/25'], '2026-03-01'],
    [['3/2/25', '6/5/26'], '2026-06-05'],
  ])('with no dates is assumed from entries on %j', (dates, endDate) => {
    expect(recordsOf(...sheetOn(...dates))[0].ieps).toMatchObject([
      { startDate: '2025-03-02', endDate, datesAssumed: true },
    ]);
  });

  it('may follow another, with the same goal at a new target', () => {
    const [{ ieps, goals, entries }] = recordsOf(
      HEADER,
      'Sam,9/1/26,8/31/27,Reads,90,10/1/26,7/10',
      'Sam,9/8/25,9/7/26,Reads,60,10/1/25,4/10',
      'Sam,,,Reads,,11/1/26,6/8',
    );
    expect(ieps.map(({ status, datesAssumed }) => [status, datesAssumed])).toEqual([
      ['archived', false],
      ['active', false],
    ]);
    expect(goals.map(({ target }) => target)).toEqual([60, 90]);
    expect(entries.map(({ goalId }) => goalId)).toEqual([goals[0].id, goals[1].id, goals[1].id]);
  });

  it.each([
    ['Sam,9/8/25,9/6/26,Reads,60,3/2/26,50', 'Row 3, IEP end (“9/6/26”): Row 2 has “9/7/26”'],
    ['Sam,1/8/26,1/7/27,Counts,60,3/2/26,50', 'runs at the same time as the one in row 2'],
    ['Ava,9/8/25,9/7/25,Reads,60,3/2/26,50', 'a date after the IEP’s start'],
  ])('is refused beside %s', (line, cause) => {
    expect(refusalOf(HEADER, 'Sam,9/8/25,9/7/26,Reads,60,3/1/26,40', line)).toContain(cause);
  });

  it('keeps an entry outside its dates, with a notice', () => {
    const { records, notices } = read(`${HEADER}\nSam,9/8/25,9/7/26,Reads,,9/1/25,40`);
    expect(records[0].entries).toHaveLength(1);
    expect(notices).toEqual(['Row 2, Date (“9/1/25”): This date is outside the IEP’s dates.']);
  });
});
