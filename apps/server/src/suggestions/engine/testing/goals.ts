import type { Measure, SuggestionRequest } from '@iep/domain';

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
