import type { StudentRecord } from '@iep/domain';
import Papa from 'papaparse';
import { headingOf, type Column } from '../long/columns';
import { rowsOf } from './rows';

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

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

export const csvText = (rows: unknown[][]): string => `${BYTE_ORDER_MARK}${Papa.unparse(rows)}\r\n`;

/** One row an entry, in the layout that `readSheet` reads. */
export function caseloadCsv(records: StudentRecord[]): string {
  const rows = records.flatMap(rowsOf).map((row) => COLUMNS.map((column) => row[column] ?? ''));
  return csvText([COLUMNS.map(headingOf), ...rows]);
}
