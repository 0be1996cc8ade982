import { FIFTH_GRADE_STORIES } from './fifth-grade';
import { FIRST_GRADE_STORIES } from './first-grade';
import { FOURTH_GRADE_STORIES } from './fourth-grade';
import { PRESCHOOL_STORIES } from './preschool';
import { SECOND_GRADE_STORIES } from './second-grade';
import { THIRD_GRADE_STORIES } from './third-grade';

/** Everyone here is fictional. */
export const STORIES = [
  ...PRESCHOOL_STORIES,
  ...FIRST_GRADE_STORIES,
  ...SECOND_GRADE_STORIES,
  ...THIRD_GRADE_STORIES,
  ...FOURTH_GRADE_STORIES,
  ...FIFTH_GRADE_STORIES,
];
