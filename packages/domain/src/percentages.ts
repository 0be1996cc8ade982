import { definitionOf, type Measure } from './measures';

/** Whether its levels are percentages, be they typed as such or worked out from trials, intervals or steps. */
export function isPercentage(measure: Measure | null): boolean {
  const { kind, hasTrials } = definitionOf(measure);
  return hasTrials ?? kind === 'percent';
}
