export { correctionsCsv } from './corrections-csv';
export { recordsJson } from './json';
export { MOST_RECORDS_BYTES, readRecordsFile, RECORDS_JSON } from './read-records-file';
export { shareableRecord } from './shareable';
