import { EntrySchema, PlanSchema } from '@iep/domain';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { LAYOUT_LABELS, openSheets } from './index';
import { MEANINGS } from './layouts/meanings';
import { answered, interpreted, previewOf, scoreSheet, workbookOf } from './testing/sheets';
import { messyWorkbook } from './testing/workbooks';

const valuesIn = ({ records }) => records.flatMap(({ entries }) => entries.map(({ value }) => value));

describe('a question', () => {
  it.each([
    [['10-Jul', '8/10/2026', 'Jul-40', '9 of 10'], {}, 'scores', [70, 80, 18, 90]],
    [['10-Jul', '9 of 10'], {}, 'none', [90]],
    [['0.8', '1', '0.55'], { Measure: 'percent' }, 'fraction', [80, 100, 55]],
    [['0.8'], { Measure: 'percent' }, 'percent', [0.8]],
    [['5', '2.5', '40 sec'], { Measure: 'duration' }, 'minutes', [300, 150, 40]],
    [['2:30:00', '0:45:00', '1:05 AM'], {}, 'minutes', [150, 45, 65]],
    [['1:30:00', '0:45:00'], {}, 'hours', [5400, 2700]],
    [['7', '8/10', '9'], {}, 'of 10', [70, 80, 90]],
    [['3', '0', '5'], { Baseline: '20%', Target: '80%' }, 'of 5', [60, 0, 100]],
    [['++-+-', '-----', '--', '-'], {}, 'none', [60, 0]],
  ])('about %j with %j is asked once, and settled by “%s”', (scores, cells, answer, values) => {
    const workbook = workbookOf({ '': scoreSheet(scores, cells) });
    expect(answered(workbook)).toMatchObject({ questions: [{ answer: null }], problems: [] });
    expect(answered(workbook, answer)).toMatchObject({ questions: [{ answer }], problems: [] });
    expect(valuesIn(answered(workbook, answer))).toEqual(values);
  });

  it('finds the years of a school year', () => {
    const { records } = answered(workbookOf({ '': ['Name,Goal,12/15,Jan 5', 'Sam,Reads,1,2'] }), 'from 2026');
    expect(records[0].entries.map(({ sessionDate }) => sessionDate)).toEqual(['2026-12-15', '2027-01-05']);
  });

  it('keeps a goal out until its direction is known', () => {
    const workbook = workbookOf({ '': ['Student,Goal,Target', 'Sam Kim,Transitions,2'] });
    expect(answered(workbook)).toMatchObject({
      questions: [{ subject: 'Sam Kim: Transitions' }],
      records: [{ goals: [] }],
    });
    expect(answered(workbook, 'decrease').records[0].goals).toMatchObject([{ direction: 'decrease' }]);
  });
});

describe('a problem', () => {
  const HEADER = 'Student,Grade,Goal,Target,Date,Score';

  it('keeps out only what depends on it', () => {
    const reading = previewOf([
      HEADER,
      'Sam,13,Reads,,3/1/26,good',
      ',,,,3/2/26,2',
      ',,Counts,lots,3/2/26,3',
      ',,,,3/3/26,4',
    ]);
    expect(reading.problems.map(({ cell }) => cell.text)).toEqual(['13', 'good', 'lots']);
    expect(reading.records).toMatchObject([
      { student: { grade: null }, goals: [{ text: 'Reads' }], entries: [{ value: 2 }] },
    ]);
  });

  it.each(['#REF!,,Reads,,3/2/26,2', 'Ava,,Reads,,3/2/26,2,stray', `,,${'long '.repeat(2000)},,3/2/26,2`])(
    'never hands the rows below it to the student or goal above (%#)',
    (line) => {
      expect(valuesIn(previewOf([HEADER, 'Sam,,Reads,,3/1/26,1', line, ',,,,3/3/26,3']))).toEqual([1]);
    },
  );

  it('is listed with up to 499 others', () => {
    const { problems, problemCount } = previewOf(['Student,Grade', ...Array(600).fill('Sam,13')]);
    expect([problems.length, problemCount]).toEqual([500, 600]);
  });
});

describe('a goal’s wording', () => {
  const goalWith = (Goal, score, Target = '') =>
    previewOf(['Student,Goal,Target,Date,Score', `Sam,${Goal},${Target},3/2/26,${score}`]).records[0]
      .goals[0];
  const ACCURACY = 'Will add with 80% accuracy in 4 of 5 sessions';

  it('gives what the columns leave unset', () => {
    expect(goalWith(ACCURACY, '70')).toMatchObject({
      measure: 'percent',
      target: 80,
      mastery: { n: 4, of: 5 },
    });
    expect(goalWith(ACCURACY, '7/10', '90%')).toMatchObject({ measure: 'trials', target: 90 });
  });

  it.each(['7', '52 wcpm', '2:30', 'Y'])('gives no target of 80 beside a score of %s', (score) => {
    expect(goalWith(ACCURACY, score).target).toBeNull();
  });
});

it('interprets any text in any cell under any choices, into records that fit their schemas', async () => {
  const { tabs } = await openSheets(messyWorkbook());
  const pieces = fc.constantFrom(
    ...'0 7 10 46213 99999 / : - + % . , of min am Jul 2026 " \' * Student: Goal:'.split(' '),
    ' ',
    '\n',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: pieces }),
    fc
      .tuple(fc.string({ unit: pieces, maxLength: 3 }), pieces)
      .map(([start, end]) => start.repeat(10_000) + end),
    fc.constantFrom('', ...tabs.flatMap(({ rows }) => rows.flatMap(({ cells }) => cells))),
  );
  const tabChoices = fc.record(
    {
      layout: fc.constantFrom(...Object.keys(LAYOUT_LABELS)),
      headingRow: fc.nat(5),
      columns: fc.dictionary(fc.nat(8).map(String), fc.constantFrom(...Object.values(MEANINGS).flat()), {
        maxKeys: 3,
      }),
    },
    { requiredKeys: [] },
  );
  const edits = fc.array(fc.tuple(fc.nat(tabs.length - 1), fc.nat(), fc.nat(), text), { maxLength: 8 });
  const chosen = fc.dictionary(fc.constantFrom(...tabs.map(({ name }) => name)), tabChoices, { maxKeys: 2 });
  const property = fc.property(edits, chosen, fc.nat(), (list, choices, pick) => {
    const workbook = structuredClone({ tabs });
    for (const [tab, row, column, value] of list) {
      const { cells } = workbook.tabs[tab].rows[row % tabs[tab].rows.length];
      cells[column % cells.length] = value.trim();
    }
    const { questions } = interpreted(workbook, { tabs: choices });
    const answers = Object.fromEntries(
      questions.map(({ id, options }) => [id, options[pick % options.length].value]),
    );
    for (const record of interpreted(workbook, { tabs: choices, answers }).records) {
      expect(v.is(PlanSchema, record) && v.is(v.array(EntrySchema), record.entries)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}, 120_000);
