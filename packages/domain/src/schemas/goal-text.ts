import { RequiredText } from './fields';

export const GOAL_TEXT_LIMIT = 2000;
export const OBJECTIVE_TEXT_LIMIT = 1000;

export const GoalText = RequiredText(
  { max: GOAL_TEXT_LIMIT, multiline: true, rich: true },
  'Write the goal.',
);

export const ObjectiveText = RequiredText(
  { max: OBJECTIVE_TEXT_LIMIT, multiline: true, rich: true },
  'Write the objective.',
);
