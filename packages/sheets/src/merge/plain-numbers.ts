/** A number with no sign or unit says nothing of its scale, so it joins a measure only where it is clear. */
import { isPercentage, definitionOf, type Entry, type Goal, type Measure, type Scale } from '@iep/domain';
import { MOST_LIKELY_TRIALS } from '../goals/wording';

export const isPlain = ({ measure, unit }: Scale): boolean =>
  measure === null || (measure === 'number' && unit === null);

export const scoresOf = (goal: Goal, entries: Entry[]): number[] =>
  entries.flatMap(({ goalId, value }) => (goalId === goal.id && value !== null ? value : []));

export const levelsOf = (aims: Pick<Goal, 'baseline' | 'target'>[]): number[] =>
  aims.flatMap(({ baseline, target }) => [baseline, target]).filter((level) => level !== null);

/** Whether these could be read two ways: 0.8 as 80%, 7 as 7 of 10, or 5 as minutes or seconds. */
export function areUnclear(values: number[], measure: Measure | null): boolean {
  if (values.every((value) => value === 0)) return false;
  if (!isPercentage(measure)) return Boolean(definitionOf(measure).inSeconds);
  return (
    values.some((value) => value > 0 && value < 1) || values.every((value) => value <= MOST_LIKELY_TRIALS)
  );
}

export function howToWrite(measure: Measure | null): string {
  const { hasTrials, inSeconds, perMinutes, label } = definitionOf(measure);
  if (inSeconds) return 'Write them like “45 sec” or “2 min”.';
  if (perMinutes) return `Write them like “6 in 20 min”, and fill in Measure with “${label.toLowerCase()}”.`;
  return hasTrials ? 'Write them like “8 of 10”.' : 'Write them like “80%” or “8 of 10”.';
}

/** Says why a found goal's plain numbers can't join a stored measure. All of its scores decide together. */
export function plainNumberChecker(found: { goals: Goal[]; entries: Entry[] }) {
  const scores = new Map(found.goals.filter(isPlain).map((goal) => [goal, scoresOf(goal, found.entries)]));
  const verdicts = new Map<string, string | null>();
  return (goal: Goal, measure: Measure): string | null => {
    const key = goal.id + measure;
    if (!verdicts.has(key)) {
      const isUnclear = areUnclear(scores.get(goal) ?? [], measure);
      verdicts.set(key, isUnclear ? `Plain numbers could be read two ways. ${howToWrite(measure)}` : null);
    }
    return verdicts.get(key) ?? null;
  };
}
