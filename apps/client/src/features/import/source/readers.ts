/** Everything that reads a file. It is large, so it is loaded only by `import()`, with the first file. */
export { describeProblem, interpret, LAYOUT_LABELS, meaningLabel, MOST_BYTES, openSheets } from '@iep/sheets';
export { matchStudents, planImport } from '@iep/sheets/merge';
export { MOST_RECORDS_BYTES, readRecordsFile } from '@iep/sheets/package';
