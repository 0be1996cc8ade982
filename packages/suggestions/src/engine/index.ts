import { MEASURES, type SuggestionRequest } from '@iep/domain';
import { LESSENS } from '@iep/domain/wording';
import { consistencyIn, withCriterion } from './criterion';
import { capitalized, mended } from './grammar';
import { partOf, type Scoring } from './level-phrase';
import { courseOf, STEP_COUNT } from './levels';
import { matchSkill } from './match-skill';
import { readGoal } from './read-goal';
import { statedLevel } from './stated-level';
import { finalStep, inSetting, leadUpSteps, supportedStep, type Step } from './steps';

function sentence({ condition, behavior }: Step, level: number, scoring: Scoring): string {
  const opening = condition ? `${condition}, the student` : 'the student';
  return `${capitalized(mended(`${opening} will ${withCriterion(behavior, level, scoring)}`))}.`;
}

/** Three or four objectives that step from the goal's baseline to its target. */
export function suggestObjectives(given: SuggestionRequest): { text: string; target: number }[] {
  const goal = readGoal(given.goal_text);
  const request = { ...given, unit: MEASURES[given.measure].hasUnit ? given.unit : null };
  const stated = statedLevel(goal.behavior ?? goal.text, request);
  const { direction, levels } = courseOf(goal, request, stated);
  const skill = matchSkill(goal, request.unit);
  const outOf = stated?.outOf ?? null;
  const scoring: Scoring = {
    request,
    direction,
    scoredBy: skill?.scoredBy ?? 'opportunities',
    outOf: levels.every((level) => partOf(level, outOf) !== null) ? outOf : null,
    consistency: consistencyIn((stated?.outOf ? stated.after : goal.behavior) ?? ''),
  };

  // A count, a time, named steps or a drop belongs to the goal's own task, and means nothing for an easier one.
  const { bounded, kind } = MEASURES[request.measure];
  const scoresAnyTask =
    bounded &&
    kind !== 'task_analysis' &&
    kind !== 'interval' &&
    direction === 'increase' &&
    !LESSENS.test(goal.behavior ?? '');
  const task = finalStep(goal, skill, scoresAnyTask);
  const leadUps = skill && scoresAnyTask ? leadUpSteps(goal, skill) : [];
  const countsPrompts =
    /^(?: [\w-]+){0,4} (?:prompt|cue|reminder|redirection)/.test(stated?.after ?? '') && !bounded;
  const supported = ([0, 1] as const).map((fade) => supportedStep(task, skill, fade, !countsPrompts));
  const unaided = inSetting(task, skill, direction);
  const steps = [...leadUps, ...supported.slice(leadUps.length > 1 ? 1 : 0), unaided, unaided].slice(
    0,
    STEP_COUNT,
  );

  const objectives = levels.map((target, index) => ({
    text: sentence(steps[index] ?? unaided, target, scoring),
    target,
  }));
  return objectives.filter(({ text }, index) => text !== objectives[index + 1]?.text);
}
