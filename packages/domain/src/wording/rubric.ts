import { LARGEST_RUBRIC, rubricMeasure, type Measure } from '../measures';
import { follows, OCCASIONS, TRIES, type Mention } from './mentions';
import { NUMBER, pattern, readNumber } from './numbers';

const RUBRIC_SIZE = pattern(
  `\\b(?:([01]) ?(?:-|–|to) ?(\\d\\d?)|(${NUMBER}))(?:[ -](?:point|pt))?(?<=\\d|t) (?:[\\w-]+ ){0,3}(?:rubric|scale)|(?:rubric|scale) (?:of |from |\\()([01]) ?(?:-|–|to) ?(\\d\\d?)`,
);
const SCORE_OF = /\b(?:scor\w+|rating|rated|earn\w*)(?: of)?(?: at least)?(?: an?)?(?: level)? $/i;
const ON_A_RUBRIC = /^(?: points)?(?: or \w+)? on (?:[\w’'-]+ ){1,5}(?:rubric|scale)/i;

export const isScore = (one: Mention): boolean =>
  !one.isPercent &&
  !OCCASIONS.test(one.after) &&
  !TRIES.test(one.after) &&
  !/^-/.test(one.after) &&
  (follows(SCORE_OF, one) || ON_A_RUBRIC.test(one.after));

/** From "3 of 4", "a 4-point rubric" or "a 0-5 scale". */
export function rubricIn(text: string, { outOf, value }: Mention): Measure | null {
  const [, low, high, points, lowAfter, highAfter] =
    RUBRIC_SIZE.exec(text.replace(/\d+ (?:or \w+ )?on /g, '')) ?? [];
  const highest = outOf ?? readNumber(high ?? points ?? highAfter ?? '0');
  const fits = Number.isInteger(highest) && highest >= Math.max(2, value) && highest <= LARGEST_RUBRIC;
  return fits ? rubricMeasure((low ?? lowAfter) === '0' ? 0 : 1, highest) : null;
}
