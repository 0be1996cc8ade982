import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { INCORRECT, isTooMuchHelp, levelOfMark, type PromptLevel } from '../prompts';
import { hasLevelsByTrial, independentTrials, markedScore, type Score } from '../scores';

/**
 * A score as it counts toward the target. A trial with more help than the goal allows counts as incorrect.
 * Null when the whole entry had too much help, since nobody knows what the student would have done with less.
 */
export function creditedScore(score: ScoredEntry, { mastery, direction }: Aim): ScoredEntry | null {
  const { mostHelp } = mastery;
  if (isTooMuchHelp(score.promptLevel, mostHelp)) return null;
  if (mostHelp === null || !hasLevelsByTrial(score)) return score;
  const marks = [...(score.marks ?? '')]
    .map((mark) => (isTooMuchHelp(levelOfMark(mark), mostHelp) ? INCORRECT : mark))
    .join('');
  if (marks === score.marks) return score;
  // Where lower is better, striking trials would reward the help.
  if (direction === 'decrease') return null;
  const { value, correct } = markedScore(marks);
  return { ...score, marks, correct, value: value ?? 0 };
}

/** Without those that had too much help. */
export const creditedScores = (scores: ScoredEntry[], aim: Aim): ScoredEntry[] =>
  aim.mastery.mostHelp === null
    ? scores
    : scores.map((score) => creditedScore(score, aim)).filter((score) => score !== null);

export interface Independence {
  /** Over the scores whose help was noted by trial. */
  trials: { independent: number; attempts: number } | null;
  /** How many scores were noted, as a whole, at each level. */
  entries: Partial<Record<PromptLevel, number>>;
}

/** Null when no help was noted on any of the scores. */
export function independenceOf(scores: Score[]): Independence | null {
  const result: Independence = { trials: null, entries: {} };
  const amongLevels = scores.some(hasLevelsByTrial);
  for (const score of scores) {
    const { promptLevel, attempts } = score;
    const independent = independentTrials(score, amongLevels);
    if (promptLevel) result.entries[promptLevel] = (result.entries[promptLevel] ?? 0) + 1;
    if (independent === null) continue;
    result.trials ??= { independent: 0, attempts: 0 };
    result.trials.independent += independent;
    result.trials.attempts += attempts ?? 0;
  }
  return result.trials || Object.keys(result.entries).length > 0 ? result : null;
}
