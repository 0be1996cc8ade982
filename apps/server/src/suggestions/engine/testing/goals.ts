import type { Measure, SuggestionRequest } from '@iep/domain';

export const requestFor = (
  goalText: string,
  measure: Measure = 'percent',
  rest: Partial<SuggestionRequest> = {},
): SuggestionRequest => ({
  goalText,
  measure,
  unit: null,
  baseline: null,
  target: null,
  direction: null,
  ...rest,
});
