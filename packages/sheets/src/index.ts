export { groupBy } from './grouping';
export { MOST_BYTES } from './limits';
export { describeProblem, SheetError } from './problems';
export { readSheet } from './read-sheet';
export * from './interpretation';
