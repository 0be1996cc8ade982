import * as v from 'valibot';
import { LONGEST_UNIT, MEASURE_NAMES } from '../measures';
import { DIRECTION_LABELS, namesOf } from '../vocabulary';
import { Fields, NumberField, Optional, OptionalText } from './fields';
import { GoalText, ObjectiveText } from './goal-text';

export const SHORTEST_GOAL_FOR_SUGGESTIONS = 20;
export const SUGGESTIONS_A_DAY = 20;
export const SUGGESTION_TIMEOUT_MS = 20_000;

export const SuggestionRequest = Fields({
  /** With the student's name already replaced: see `withoutName`. */
  goal_text: GoalText,
  measure: v.picklist(MEASURE_NAMES, 'Choose how this goal is measured.'),
  unit: OptionalText({ max: LONGEST_UNIT }),
  baseline: Optional(NumberField()),
  target: Optional(NumberField()),
  direction: Optional(v.picklist(namesOf(DIRECTION_LABELS), 'Choose a direction.')),
});
export type SuggestionRequest = v.InferOutput<typeof SuggestionRequest>;

export const SuggestionReply = v.object({
  objectives: v.pipe(
    v.array(v.object({ text: ObjectiveText, target: NumberField() })),
    v.minLength(3),
    v.maxLength(5),
  ),
});
export type SuggestionReply = v.InferOutput<typeof SuggestionReply>;
