import { read, type Range, type WorkBook } from '@e965/xlsx';
import { zipSync } from 'fflate';
import type { Row, Workbook } from '../interpretation';
import { checkCells, checkRows } from '../limits';
import { refuse, SheetError } from '../problems';
import { tidy } from './table';
import { unpackWorkbook } from './unpack';
import { cellWriter } from './xlsx-cells';

const [SLASH, LESS_THAN, C, R, O] = [...'/<cro'].map((letter) => letter.charCodeAt(0));

/** Counts each `</row>` that follows a `</c>`, which takes a moment where parsing takes many seconds. */
function filledRows(xml: Uint8Array): number {
  let [count, isFilled] = [0, false];
  for (let at = 0; at < xml.length; at++) {
    if (xml[at] !== LESS_THAN || xml[at + 1] !== SLASH) continue;
    if (xml[at + 2] === C) isFilled = true;
    else if (isFilled && xml[at + 2] === R && xml[at + 3] === O) [count, isFilled] = [count + 1, false];
  }
  return count;
}

/** The library would unpack without limit, so it is given parts that are unpacked already. */
function parse(bytes: Uint8Array): WorkBook {
  const parts = unpackWorkbook(bytes);
  const sheets = Object.entries(parts).filter(([name]) => name.includes('worksheets'));
  checkRows(sheets.reduce((rows, [, xml]) => rows + filledRows(xml), 0));
  return read(zipSync(parts, { level: 0 }), {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    sheetStubs: true,
  });
}

/** A cell merged over several rows speaks for each of them. */
function repeatMerged(rows: Row[], merges: Range[]): void {
  const places = new Map(rows.map(({ number }, place) => [number, place]));
  for (const { s: start, e: end } of merges) {
    const top = places.get(start.r + 1) ?? rows.length;
    const text = rows[top]?.cells[start.c];
    for (let place = top + 1; text; place++) {
      const row = rows[place];
      if (!row || row.number > end.r + 1 || row.merged?.includes(start.c)) break;
      while (row.cells.length < start.c) row.cells.push('');
      row.cells[start.c] = text;
      (row.merged ??= []).push(start.c);
    }
  }
}

function tabsOf({ SheetNames, Sheets, Workbook: settings }: WorkBook): Workbook['tabs'] {
  const write = cellWriter(Boolean(settings?.WBProps?.date1904));
  let [rowCount, cellCount] = [0, 0];
  return [...new Set(SheetNames)].map((name) => {
    const sheet = Sheets[name] ?? refuse(name, 'This tab is damaged. Open the workbook and save it again.');
    const rows: Row[] = [];
    // `forEach` passes over the gaps that a sheet leaves.
    sheet['!data']?.forEach((stored, index) => {
      checkCells((cellCount += stored.length));
      const cells = Array.from(stored, (cell) => tidy(write(cell).replace(/\r\n?/g, '\n')));
      if (!cells.some(Boolean)) return;
      checkRows(++rowCount);
      rows.push({ number: index + 1, cells });
    });
    repeatMerged(rows, sheet['!merges'] ?? []);
    const hidden = Boolean(settings?.Sheets?.find((each) => each.name === name)?.Hidden);
    return { name, hidden, hasSemicolons: false, rows };
  });
}

export function readXlsx(bytes: Uint8Array): Workbook {
  try {
    return { tabs: tabsOf(parse(bytes)) };
  } catch (error) {
    if (error instanceof SheetError) throw error;
    refuse(null, 'This workbook is damaged. Open it in a spreadsheet, save it again, and choose that.');
  }
}
