import { utils, write, type CellObject } from '@e965/xlsx';
import { daysBetween } from '@iep/domain';

interface TabSpec {
  rows: (string | number | null | CellObject)[][];
  /** Ranges such as `A4:A5`. */
  merges?: string[];
  hidden?: boolean;
}

/** Cells as a spreadsheet stores what is typed into it. */
export const formatted = (value: number, format: string): CellObject => ({ t: 'n', v: value, z: format });
export const dateCell = (date: string, format = 'm/d/yy') =>
  formatted(daysBetween('1899-12-30', date), format);
export const percentCell = (percent: number) => formatted(percent / 100, '0%');
export const clockCell = (first: number, second: number) => formatted((first * 60 + second) / 1440, 'h:mm');

export function xlsxOf(tabs: Record<string, TabSpec>, { date1904 = false } = {}): Uint8Array {
  const book = utils.book_new();
  for (const [name, { rows, merges = [] }] of Object.entries(tabs)) {
    const sheet = utils.aoa_to_sheet(rows, { dense: true });
    utils.book_append_sheet(book, Object.assign(sheet, { '!merges': merges.map(utils.decode_range) }), name);
  }
  const Sheets = Object.values(tabs).map(({ hidden }) => ({ Hidden: hidden ? (1 as const) : (0 as const) }));
  book.Workbook = { Sheets, WBProps: { date1904 } };
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
}

/**
 * A fictional case manager's fall, kept five ways. It holds Theo B., Ava R., Linh N. and José M., with 6 goals
 * and 20 entries, and raises one question: on José's tab, Excel turned 7/10 into a date. Kowalczyk is a
 * teacher, and the hidden tab is last year's.
 */
export const messyWorkbook = (): Uint8Array =>
  xlsxOf({
    'Read me': { rows: [['How to use this workbook'], ['Enter scores by Friday, please!']] },
    Roster: {
      rows: [
        ['Room 12 caseload, 2026-27'],
        [],
        ['Student ID', 'LAST NAME', 'FIRST NAME', 'Role', 'Gr', 'DOB', 'Address', 'IEP start', 'IEP end'],
        [
          formatted(412, '00000'),
          'Barnes',
          'Theo',
          'Student',
          '03',
          dateCell('2018-02-11'),
          '14 Alder Lane',
          dateCell('2026-09-08'),
          dateCell('2027-09-07'),
        ],
        [
          formatted(587, '00000'),
          'Ruiz',
          'Ava',
          'Student',
          'KG',
          dateCell('2021-05-30'),
          '9 Birch Court',
          'Sep 1, 2026',
          '8/31/27',
        ],
        [
          formatted(633, '00000'),
          'Nguyen',
          'Linh',
          'Student',
          '2nd',
          dateCell('2019-07-04'),
          '220 Cedar Street',
          dateCell('2026-08-24'),
          dateCell('2027-08-23'),
        ],
        [
          formatted(701, '00000'),
          'Martínez',
          'José',
          'Student',
          1,
          dateCell('2020-01-19'),
          '3 Dogwood Way',
          dateCell('2026-09-14'),
          dateCell('2027-09-13'),
        ],
        ['T-88', 'Kowalczyk', 'Pat', 'Teacher'],
      ],
    },
    Goals: {
      rows: [
        ['Student', 'Goal #', 'Area', 'Annual goal', 'Baseline'],
        [
          'Barnes, Theo',
          1,
          'Math',
          'Theo Barnes will solve two-step word problems with 80% accuracy in 4 of 5 sessions.',
          percentCell(30),
        ],
        [
          null,
          2,
          'Behavior',
          'Theo will stay seated for 10 minutes for 3 consecutive days.',
          clockCell(2, 30),
        ],
        [
          'Ruiz, Ava',
          1,
          'Behavior',
          'Ava will call out no more than 2 times a lesson for 3 consecutive days.',
          8,
        ],
      ],
      merges: ['A2:A3'],
    },
    'Weekly data': {
      rows: [
        ['Room 12 data - fall 2026'],
        [],
        [
          'Name',
          'Goal',
          ...['10-06', '10-13', '10-20', '10-27'].map((day) => dateCell(`2026-${day}`, 'd-mmm')),
          'Average',
        ],
        [
          'Theo B.',
          'Goal 1',
          percentCell(40),
          'abs',
          percentCell(55),
          { ...percentCell(70), f: '7/10' },
          { ...percentCell(55), f: 'AVERAGE(C4:F4)' },
        ],
        [null, 'Goal 2', clockCell(3, 0), clockCell(4, 30), 'N/A', clockCell(6, 0)],
        [],
        ['ava r', 'Goal 1', 6, 5, 'refused', 3],
      ],
      merges: ['A1:G1', 'A4:A5'],
    },
    'Form Responses 1': {
      rows: [
        [
          'Timestamp',
          'Your name',
          'Student',
          'Will answer wh- questions with 80% accuracy in 4 of 5 sessions',
          'Will read 90 words correct per minute',
          'Minutes',
        ],
        [formatted(46300.4035, 'm/d/yyyy h:mm:ss'), 'Aide', 'Linh N', '6 out of 10', '52 wcpm', 30],
        [formatted(46307.402, 'm/d/yyyy h:mm:ss'), 'Aide', 'linh n.', '++-+-+++-+', null, 15],
        [formatted(46314.4182, 'm/d/yyyy h:mm:ss'), 'SLP', 'Linh N', '9/10 (90%)', 58, 30],
      ],
    },
    'José M.': {
      rows: [
        ['Goal:', 'José will name letter sounds with 90% accuracy in 3 of 4 sessions.'],
        [],
        ['Date', 'Score', 'Min', 'Notes'],
        [dateCell('2026-10-07'), '5 of 10', 20, 'Tired after recess'],
        ['Oct 14, 2026', 'absent'],
        [dateCell('2026-10-21'), dateCell('2026-07-10', 'd-mmm'), 20],
        ['10/28/2026', '8 out of 10', '20 min'],
      ],
    },
    'Last year': {
      rows: [
        ['Student', 'Goal', 'Date', 'Score'],
        ['Omar Haddad', 'Counts coins', '3/2/26', 4],
      ],
      hidden: true,
    },
  });
