import { CFB, utils, write } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MOST_BYTES, openSheets, SheetError } from '../index';
import { interpreted, sample } from '../testing/sheets';
import { dateCell, formatted, messyWorkbook, xlsxOf } from '../testing/workbooks';

const SHEET = 'xl/worksheets/sheet1.xml';
const withSheet = (xml, options) =>
  zipSync({ ...unzipSync(xlsxOf({ A: { rows: [['x']] } })), [SHEET]: xml }, options);
const sheetXml = (rows) => strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
const firstCell = async (bytes) => (await openSheets(bytes)).tabs[0].rows[0].cells[0];

describe('a workbook’s cell', () => {
  it.each([
    [dateCell('2026-03-02', 'd-mmm'), '2026-03-02'],
    [formatted(46083.99, 'm/d/yy h:mm'), '2026-03-02'],
    [formatted(150 / 1440, 'h:mm'), '2:30'],
    [formatted(150 / 86400, 'mm:ss'), '02:30'],
    [formatted(1530 / 1440, '[h]:mm:ss'), '25:30:00'],
    [formatted(0.795, '0%'), '79.5%'],
    [formatted(0.1 + 0.2, '0'), '0.3'],
    [formatted(7, '000'), '007'],
    [formatted(4, '0 "min"'), '4 min'],
    [{ t: 'n', v: 70, f: '7*10' }, '70'],
    [{ t: 'e', v: 0x07 }, '#DIV/0!'],
    [{ t: 'b', v: true }, 'true'],
  ])('%j is read as %s', async (cell, text) => {
    expect(await firstCell(xlsxOf({ A: { rows: [[cell]] } }))).toBe(text);
  });

  it('may count days from 1904', async () => {
    expect(await firstCell(xlsxOf({ A: { rows: [[formatted(44621, 'm/d/yy')]] } }, { date1904: true }))).toBe(
      '2026-03-02',
    );
  });

  it('is not empty when its formula has no saved result', async () => {
    expect(await firstCell(withSheet(sheetXml('<row r="1"><c r="A1"><f>B1/10</f><v></v></c></row>')))).toBe(
      '=B1/10',
    );
  });

  it('gives a merged name and date to each row, but its minutes to one', async () => {
    const rows = [
      ['Student', 'Date', 'Minutes', 'Goal', 'Score'],
      ['Sam', '3/2/26', 30, 'Reads', 4],
      [null, null, null, 'Counts', 5],
    ];
    const { records } = interpreted(
      await openSheets(xlsxOf({ A: { rows, merges: ['A2:A3', 'B2:B3', 'C2:C3'] } })),
    );
    expect(records[0].entries).toMatchObject([
      { sdiMinutes: 30 },
      { sessionDate: '2026-03-02', value: 5, sdiMinutes: 0 },
    ]);
  });
});

it('finds an accent far into a file', async () => {
  const { tabs } = await openSheets(Buffer.from(`Student\n${'Sam Kim\n'.repeat(40_000)}José\n`, 'latin1'));
  expect(tabs[0].rows.at(-1).cells).toEqual(['José']);
});

it('keeps a pasted “Last, First” in one cell', async () => {
  expect(interpreted(await openSheets('Student\nKim, Sam')).records[0].student.firstName).toBe('Sam');
});

describe('a file that cannot be opened', () => {
  const savedAs = (bookType) =>
    write(utils.book_new(utils.aoa_to_sheet([['Student']])), { type: 'buffer', bookType });
  function locked() {
    const file = CFB.utils.cfb_new();
    CFB.utils.cfb_add(file, 'EncryptedPackage', [1, 2, 3]);
    return CFB.write(file, { type: 'buffer' });
  }
  function understatedBomb() {
    const zip = Buffer.from(withSheet(new Uint8Array(201 * 2 ** 20), { level: 1 }));
    const size = Buffer.alloc(4);
    size.writeUInt32LE(201 * 2 ** 20);
    for (let at; (at = zip.indexOf(size)) >= 0;) zip.writeUInt32LE(1000, at);
    return zip;
  }

  it.each([
    ['.xls', () => savedAs('xls')],
    ['.ods', () => savedAs('ods')],
    ['.xlsb', () => savedAs('xlsb')],
    ['a Numbers file', () => zipSync({ 'Index/Document.iwa': strToU8('x') })],
    ['has a password', locked],
    ['Unzip it', () => zipSync({ 'users.csv': strToU8(sample('long.csv')) })],
    ['not a spreadsheet', () => strToU8('%PDF-1.7\n\0\0\0\x01\x02')],
    ['damaged', () => messyWorkbook().subarray(0, 3000)],
    ['larger than 20 MB', () => new Uint8Array(MOST_BYTES + 1)],
    ['more than 200,000 rows', () => strToU8(`Student\n${'Sam\n'.repeat(200_001)}`)],
    ['more than 200,000 rows', () => `Student\n${'Sam\n'.repeat(200_001)}`],
    ['more than 200,000 rows', () => withSheet(sheetXml('<row><c><v>1</v></c></row>'.repeat(200_002)))],
    ['unpacks to more than 200 MB', understatedBomb],
  ])(
    'is refused with “%s”',
    async (cause, file) => {
      await expect(openSheets(file())).rejects.toThrow(cause);
    },
    60_000,
  );

  it('is opened or refused when a workbook’s bytes are changed', async () => {
    const whole = zipSync(unzipSync(messyWorkbook()), { level: 0 });
    const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 8 });
    const property = fc.asyncProperty(changes, async (list) => {
      const bytes = whole.slice();
      for (const [at, byte] of list) bytes[at] = byte;
      await openSheets(bytes).then(interpreted, (error) => expect(error).toBeInstanceOf(SheetError));
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  }, 60_000);
});
