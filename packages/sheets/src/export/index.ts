export { accessLogCsv } from './access-log-csv';
export { caseloadCsv } from './csv';
export { caseloadJson } from './json';
