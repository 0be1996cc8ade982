import { studentName } from '@iep/domain';
import { describe, expect, it } from 'vitest';
import { describeProblem } from '../index';
import {
  answered,
  interpreted,
  previewOf,
  recordsOf,
  refusalOf,
  sample,
  workbookOf,
} from '../testing/sheets';

const outline = (records) =>
  records.flatMap(({ student, goals, entries }) =>
    goals.map(
      ({ id, text }) =>
        `${studentName(student)} ${text}: ${entries.filter(({ goalId }) => goalId === id).map(({ value }) => value)}`,
    ),
  );
const DATA = ['Date,Goal,Score', '3/2/26,Reads,4'];

describe('a tab with no column for students', () => {
  it.each([
    ['Sam K.', []],
    ['Kim, Sam', []],
    ['Sam Kim - Reading', ['Room 12']],
    ['Sheet1', ['Student: Sam Kim']],
    ['Sheet1', ['Name:,Sam Kim,Date:,3/1/26']],
    ['Sheet1', ['Student,Sam Kim,Grade,3']],
    ['Fluency', ['Lincoln Elementary', 'Sam Kim’s reading data - spring 2026']],
  ])('is about the student named by %s and %j', (name, titles) => {
    expect(outline(interpreted(workbookOf({ [name]: [...titles, ...DATA] })).records)).toEqual([
      'Sam K. Reads: 4',
    ]);
  });

  it.each(['Room 12 data - spring 2026', 'Mrs. Lee', 'Teacher: Pat Lee', 'Progress Monitoring'])(
    'names nobody by “%s”',
    (title) => {
      expect(refusalOf(title, ...DATA)).toContain('No column is headed “Student”');
    },
  );

  it.each(['Student: ', ''])('may go on to another student, titled “%s…”', (label) => {
    const block = (name, score) => [label + name, 'Goal: Reads', 'Date,Score', `3/2/26,${score}`];
    expect(outline(recordsOf(...block('Sam Kim', 4), '', ...block('Ava Ruiz', 5)))).toEqual([
      'Sam K. Reads: 4',
      'Ava R. Reads: 5',
    ]);
  });

  it('is a problem if it holds data, and otherwise is left out', () => {
    const { problems, notices } = interpreted(workbookOf({ Sam: DATA, Data: DATA, Notes: ['Be brief'] }));
    expect(problems.map(({ tab }) => tab)).toEqual(['Data']);
    expect(notices.map(describeProblem)).toContain(
      'Tab “Notes”: This tab names no students, and was left out.',
    );
  });
});

describe('a grid', () => {
  it('may have new dates further down, a row of minutes and a row of averages', () => {
    const [record] = recordsOf(
      'Name,Goal,3/3/26,3/10/26',
      'Sam,Reads,1,2',
      ',Minutes,20,abs',
      'Average,,1,2',
      'Name,Goal,4/7/26,4/14/26',
      'Sam,Reads,,3',
    );
    expect(
      record.entries.map(({ sessionDate, value, sdiMinutes }) => [sessionDate, value, sdiMinutes]),
    ).toEqual([
      ['2026-03-03', 1, 0],
      ['2026-03-03', null, 20],
      ['2026-03-10', 2, 0],
      ['2026-04-14', 3, 0],
    ]);
  });

  it('has problems at their true cells, and keeps its other scores', () => {
    const { problems, records } = interpreted(
      workbookOf({ March: ['Name,Goal,3/3/26,3/10/26,3/3/62', 'Sam,Reads,1,oops,3', 'Ava,Reads,4,5,6'] }),
    );
    expect(problems.map(({ cell }) => [cell.tab, cell.row, cell.position])).toEqual([
      ['March', 1, 4],
      ['March', 2, 3],
    ]);
    expect(outline(records)).toEqual(['Sam Reads: 1', 'Ava Reads: 4,5']);
  });

  it('takes its goal from the tab’s name, where no column gives one', () => {
    const grid = (score) => ['Name,3/3/26', `Sam,${score}`];
    expect(outline(interpreted(workbookOf({ Reading: grid(1), Math: grid(2) })).records)).toEqual([
      'Sam Reading: 1',
      'Sam Math: 2',
    ]);
  });
});

it('gives each student of a form their own goals, and counts an absence once', () => {
  const records = recordsOf(
    'Timestamp,Student,Reading,Math,Minutes',
    '3/2/26,Sam,4,5,25',
    '3/2/26,Ava,,6,10',
    '3/3/26,Sam,absent,absent,',
    '3/4/26,Ava,,,15',
  );
  expect(outline(records)).toEqual(['Sam Reading: 4,', 'Sam Math: 5', 'Ava Math: 6']);
  expect(records.map(({ entries }) => entries.map(({ sdiMinutes }) => sdiMinutes))).toEqual([
    [13, 12, 0],
    [10, 15],
  ]);
});

describe('across tabs', () => {
  it('asks about a short name that fits two students on the roster', () => {
    const workbook = workbookOf({ Roster: ['Student', 'Sam Kim', 'Sam Kowalski'], 'Sam K.': DATA });
    expect(outline(answered(workbook).records)).toEqual([]);
    expect(answered(workbook, 'name sam kowalski').records.map(({ entries }) => entries.length)).toEqual([
      0, 1,
    ]);
    expect(answered(workbook, 'someone else').records).toHaveLength(3);
  });

  it('asks about two tabs that may be one student, with no roster to say', () => {
    expect(interpreted(workbookOf({ Sam: DATA, 'Sam K.': DATA })).questions).toMatchObject([
      { text: 'Who is “Sam”?' },
    ]);
  });

  it('asks before it counts a copied tab twice', () => {
    const lines = sample('long.csv').split('\n');
    const workbook = workbookOf({ Data: lines, Copy: lines });
    expect(answered(workbook).records).toEqual([]);
    expect(answered(workbook, 'once').records.map(({ entries }) => entries.length)).toEqual([4, 4]);
  });
});

describe('choices', () => {
  it('say what each column is', () => {
    const columns = { 0: 'student', 1: 'date', 2: 'score' };
    const { tabs, records } = previewOf(['Who,When,How,Why', 'Sam,2/3/26,4,x'], {
      tabs: { '': { columns, dateOrder: 'day first' } },
    });
    expect(records[0].entries).toMatchObject([{ sessionDate: '2026-03-02', value: 4 }]);
    expect(tabs[0]).toMatchObject({
      layout: 'entries',
      headingRow: 1,
      dates: { order: 'day first', reason: 'You chose this.' },
    });
    expect(tabs[0].columns[3]).toEqual({ position: 3, heading: 'Why', meaning: 'unused', sample: 'x' });
  });

  it('take a list with no headings, and name a tab’s student', () => {
    expect(
      previewOf(['Sam Kim', 'Ava Ruiz'], { tabs: { '': { headingRow: 0, columns: { 0: 'student' } } } })
        .records,
    ).toHaveLength(2);
    expect(outline(previewOf(DATA, { tabs: { '': { student: 'Ava R.' } } }).records)).toEqual([
      'Ava R. Reads: 4',
    ]);
  });

  it('are not needed where a date shows its order', () => {
    expect(previewOf(['Name,Goal,2/3/26,17/3/26', 'Sam,Reads,1,2']).tabs[0].dates).toEqual({
      order: 'day first',
      reason: 'Row 1 has “17/3/26”.',
    });
  });
});
