export { interpret } from './interpret';
export * from './interpretation';
export { MOST_BYTES } from './limits';
export { meaningLabel } from './columns';
export { openSheets } from './open/open-sheets';
export { describeProblem, SheetError } from './problems';
export { readSheet } from './read-sheet';
