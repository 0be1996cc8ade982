import { MEASURE_NAMES, MEASURES, type Measure, type SuggestionRequest } from '@iep/domain';

/** Every measure, but of the many rubrics only the smallest, the usual and the largest. */
export const MEASURES_TO_TRY: Measure[] = [
  ...MEASURE_NAMES.filter((name) => MEASURES[name].kind !== 'rating'),
  'rating_0_2',
  'rating_1_4',
  'rating_1_30',
];

export const requestFor = (
  goal_text: string,
  measure: Measure = 'percent',
  rest: Partial<SuggestionRequest> = {},
): SuggestionRequest => ({
  goal_text,
  measure,
  unit: null,
  baseline: null,
  target: null,
  direction: null,
  ...rest,
});
