import type { StudentRecord } from '@iep/domain';
import Papa from 'papaparse';
import { headingOf, type Column } from '../columns';
import { rowsOf, type Layers } from './rows';

const COLUMNS: Column[] = [
  'firstName',
  'surname',
  'externalId',
  'grade',
  'school',
  'iepStart',
  'iepEnd',
  'goalTitle',
  'area',
  'goal',
  'objective',
  'status',
  'measure',
  'unit',
  'direction',
  'baseline',
  'target',
  'mastery',
  'mostHelp',
  'goalStart',
  'dueDate',
  'date',
  'score',
  'promptLevel',
  'independent',
  'trials',
  'voidReason',
  'minutes',
  'service',
  'missedMinutes',
  'makesUp',
  'accommodations',
  'note',
  'recordedBy',
  'steps',
  'intervals',
  'instructionChanges',
  'schedule',
  'serviceEnd',
  'breaks',
  'studentKey',
  'iepKey',
  'goalKey',
  'objectiveKey',
  'serviceKey',
  'sessionKey',
  'missedKey',
];

const PLACES = new Map<string, number>(COLUMNS.map((column, place) => [column, place]));

function cellsOf(layers: Layers): unknown[] {
  const cells = new Array<unknown>(COLUMNS.length).fill(null);
  for (const layer of layers) {
    for (const column in layer) {
      const place = PLACES.get(column);
      if (place !== undefined) cells[place] = layer[column as Column];
    }
  }
  return cells;
}

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

const linesOf = (rows: unknown[][]): string => (rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '');

export const csvText = (rows: unknown[][]): string => BYTE_ORDER_MARK + linesOf(rows);

/** The headings, then a student at a time, so that a large caseload's rows are never all in memory. */
export function* caseloadCsvParts(records: StudentRecord[]): Generator<string> {
  yield csvText([COLUMNS.map(headingOf)]);
  for (const record of records) yield linesOf(rowsOf(record).map(cellsOf));
}

/** One row an entry, in the layout that `readSheet` reads. */
export const caseloadCsv = (records: StudentRecord[]): string => [...caseloadCsvParts(records)].join('');
