import { levelProblem, MEASURES, type Measure } from './measures';
import { hasLevelsByTrial, markedScore, rateScore, trialsPercent, type Score } from './scores';
import { countOf } from './text/numbers';

export interface ScoreProblem {
  field: keyof Score;
  message: string;
}

function marksProblem(measure: Measure, score: Score): ScoreProblem | null {
  const { marks, steps } = score;
  if (steps !== null && (measure !== 'task_analysis' || steps.length !== marks?.length))
    return { field: 'steps', message: 'Name one step of a task analysis for each mark.' };
  if (marks === null) return null;
  const { correct, attempts } = markedScore(marks);
  if (correct !== score.correct || attempts !== score.attempts)
    return { field: 'marks', message: `These marks are ${correct} of ${attempts}.` };
  return hasLevelsByTrial(score) && score.promptLevel !== null
    ? { field: 'promptLevel', message: 'Note help by trial or for the entry, not both.' }
    : null;
}

function trialsProblem(measure: Measure, score: Score): ScoreProblem | null {
  const { value, correct, attempts } = score;
  if (correct === null) return { field: 'correct', message: 'Enter how many were correct.' };
  if (attempts === null || attempts < 1) return { field: 'attempts', message: 'Enter at least 1 attempt.' };
  if (correct > attempts) {
    return { field: 'correct', message: `Correct can’t be more than the ${countOf(attempts, 'attempt')}.` };
  }
  const percent = trialsPercent(correct, attempts);
  if (value !== percent) return { field: 'value', message: `${correct} of ${attempts} is ${percent}%.` };
  return marksProblem(measure, score);
}

function rateProblem(measure: Measure, { value, count, observedMinutes }: Score): ScoreProblem | null {
  if (count === null) return { field: 'count', message: 'Enter how many times, or 0.' };
  if (!observedMinutes) return { field: 'observedMinutes', message: 'Enter how many minutes you watched.' };
  const rate = rateScore(measure, count, observedMinutes).value;
  return value === rate
    ? null
    : { field: 'value', message: `${count} in ${countOf(observedMinutes, 'minute')} is a rate of ${rate}.` };
}

function valueProblem(measure: Measure, value: number): ScoreProblem | null {
  const isFraction = MEASURES[measure].wholeScores && !Number.isInteger(value);
  const message = levelProblem(measure, value) ?? (isFraction ? 'Enter a whole number.' : null);
  return message ? { field: 'value', message } : null;
}

export function scoreProblem(measure: Measure, score: Score): ScoreProblem | null {
  const { hasTrials, perMinutes } = MEASURES[measure];
  const has = (...fields: (keyof Score)[]) => fields.some((field) => score[field] !== null);
  const isCounted = has('correct', 'attempts', 'marks', 'steps');
  const isObserved = has('count', 'observedMinutes');
  if (isCounted && !hasTrials)
    return { field: 'correct', message: 'Only a trials goal takes correct and attempts.' };
  if (isObserved && !perMinutes)
    return { field: 'count', message: 'Only a rate takes a count and observed minutes.' };
  if (hasTrials && (isCounted || has('value'))) return trialsProblem(measure, score);
  if (perMinutes && (isObserved || has('value'))) return rateProblem(measure, score);
  if (score.value !== null) return valueProblem(measure, score.value);
  return has('promptLevel') ? { field: 'promptLevel', message: 'A prompt level needs a score.' } : null;
}
