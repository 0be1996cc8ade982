import { readFileSync } from 'node:fs';
import { parseNumber, SuggestionRequest } from '@iep/domain';
import * as v from 'valibot';

/** Goals as teachers word them, each with the skill that it should match, or "none". */
export const LABELED_GOALS = readFileSync(new URL('labeled-goals.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => {
    const [skill, measure, baseline = '', target = '', unit, goal_text] = line
      .split('|')
      .map((cell) => cell.trim());
    const levels = { baseline: parseNumber(baseline), target: parseNumber(target) };
    return { skill, request: v.parse(SuggestionRequest, { goal_text, measure, unit, ...levels }) };
  });
