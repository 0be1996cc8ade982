export { accessLogCsv } from './access-log-csv';
export { caseloadCsv, caseloadCsvParts } from './csv';
export { caseloadJson } from './json';
