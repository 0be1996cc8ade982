import { describe, expect, it } from 'vitest';
import { answered, recordsOf, refusalOf, workbookOf } from '../testing/sheets';

const ACCURACY = 'Will add with 80% accuracy';
const FLUENCY = 'Will read 90 words correct per minute';
const sheet = (goal, headings, cells) => [`Student,Goal,Date,${headings}`, `Sam K.,${goal},10/1/26,${cells}`];
const valuesIn = ([{ entries }]) => entries.map(({ value }) => value);

describe('a count of correct trials', () => {
  it.each([
    ['# Correct,# of Trials', '7,10', 70],
    ['Correct,Total', '18,20', 90],
    ['Score,Total', '18,20', 90],
    ['Score,Total', '85,85', 85],
    ['Correct,Opportunities', '3,4', 75],
    ['Correct,Incorrect', '9,11', 45],
    ['%,Correct,Total', '5,1,20', 5],
  ])('under %s is out of its attempts', (headings, cells, value) => {
    expect(valuesIn(recordsOf(...sheet(ACCURACY, `Measure,${headings}`, `percent,${cells}`)))).toEqual([
      value,
    ]);
  });

  it('is asked about when nothing gives the attempts', () => {
    const lines = sheet(ACCURACY, 'Correct', '45');
    expect(refusalOf(...lines)).toContain('a count or a percentage');
    expect(valuesIn(answered(workbookOf({ '': lines }), 'of 50').records)).toEqual([90]);
    expect(refusalOf(...sheet(ACCURACY, 'Accuracy,Out of', '7,10'))).toContain('Write 7/10 or 7%');
  });
});

describe('several columns of scores', () => {
  it('give each goal the one in its unit', () => {
    const lines = [
      ...sheet(FLUENCY, 'WCPM,Errors,Accuracy', '42,3,93'),
      `Sam K.,${ACCURACY},10/2/26,50,2,96`,
    ];
    const records = recordsOf(...lines);
    expect(valuesIn(records)).toEqual([42, 96]);
    expect(records[0].goals.map(({ target }) => target)).toEqual([90, 80]);
  });

  it('never give percentages to a goal in words a minute', () => {
    expect(refusalOf(...sheet(FLUENCY, 'Accuracy', '93'))).toContain('the goal is in words a minute');
  });

  it('are asked about when nothing decides', () => {
    const lines = sheet('Reads', 'WPM,Accuracy', '42,93%');
    expect(refusalOf(...lines)).toContain('could be under “WPM” or “Accuracy”');
    expect(valuesIn(answered(workbookOf({ '': lines }), 'words').records)).toEqual([42]);
  });
});
