/** The parts of the reader that the suggestion templates build on, as `@iep/domain/wording`. */
export { baselineAs, isBaseline } from './baseline';
export { TIME_FRAME } from './dates';
export { LESSENS } from './direction';
export { PER_OCCASION } from './levels';
export { follows, HELP, mentionsIn, OCCASION_WORDS, OCCASIONS, TRIES, type Mention } from './mentions';
export { NUMBER, pattern, readNumber } from './numbers';
export { isScore } from './rubric';
export { asTime, countedIn } from './times';
export { goalWords, WILL } from './words';
