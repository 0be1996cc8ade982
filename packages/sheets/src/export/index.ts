export { caseloadCsv } from './csv';
export { caseloadJson } from './json';
