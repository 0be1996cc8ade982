import type { CalendarDate } from '../dates';
import { isScored } from '../entries';
import { INCORRECT, levelOfMark, type PromptLevel } from '../prompts';
import type { Entry } from '../schemas/record';
import { hasLevelsByTrial, showsIndependence } from '../scores';

/** How one step of a task analysis has gone. */
export interface StepResult {
  step: string;
  attempts: number;
  /** With or without help. */
  done: number;
  /** Over the entries whose help was noted step by step. */
  help: { independent: number; attempts: number } | null;
  latest: { date: CalendarDate; done: boolean; level: PromptLevel | null } | null;
}

/** A task may repeat a step, such as "Rinse", and each time is its own row. */
function keysOf(steps: string[]): string[] {
  return steps.map(
    (step, index) => `${steps.slice(0, index).filter((other) => other === step).length} ${step}`,
  );
}

const untried = (step: string): StepResult => ({ step, attempts: 0, done: 0, help: null, latest: null });

/**
 * The goal's `steps` in order, then any that the entries name and the goal no longer does. Steps are matched
 * by name, so adding or moving one mixes no results. Empty when no score was marked step by step.
 */
export function stepResults(entries: Entry[], steps: string[]): StepResult[] {
  const marked = entries.filter((entry) => isScored(entry) && entry.steps !== null);
  if (marked.length === 0) return [];
  const results = new Map(keysOf(steps).map((key, index) => [key, untried(steps[index] ?? '')]));
  const amongLevels = marked.some(hasLevelsByTrial);
  for (const entry of marked) {
    keysOf(entry.steps ?? []).forEach((key, index) => {
      const result = results.get(key) ?? untried(entry.steps?.[index] ?? '');
      const mark = entry.marks?.[index] ?? INCORRECT;
      const [done, level] = [mark !== INCORRECT, levelOfMark(mark)];
      result.attempts++;
      result.done += Number(done);
      result.latest = { date: entry.sessionDate, done, level };
      if (showsIndependence(entry, amongLevels)) {
        result.help ??= { independent: 0, attempts: 0 };
        result.help.independent += Number(done && (level ?? 'independent') === 'independent');
        result.help.attempts++;
      }
      results.set(key, result);
    });
  }
  return [...results.values()];
}
