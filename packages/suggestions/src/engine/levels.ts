import {
  directionSign,
  isPercentage,
  MEASURES,
  type Direction,
  type Measure,
  type MeasureKind,
  type SuggestionRequest,
} from '@iep/domain';
import { LESSENS, type Mention } from '@iep/domain/wording';
import type { GoalWords } from './read-goal';
import { statedBaseline, statedGain, statedLevel } from './stated-level';

export const STEP_COUNT = 4;

export interface Course {
  direction: Direction;
  /** One for each step. The last is the goal's target. */
  levels: number[];
}

const DEFAULT_TARGETS: Record<Exclude<MeasureKind, 'rating'>, Record<Direction, number>> = {
  trials: { increase: 80, decrease: 10 },
  percent: { increase: 80, decrease: 10 },
  frequency: { increase: 5, decrease: 1 },
  number: { increase: 10, decrease: 2 },
  yes_no: { increase: 1, decrease: 0 },
  duration: { increase: 600, decrease: 120 },
  latency: { increase: 30, decrease: 10 },
  rate: { increase: 5, decrease: 1 },
  interval: { increase: 80, decrease: 20 },
  task_analysis: { increase: 80, decrease: 10 },
};

/** On a rubric it is most of the way along: 3 of 4, or 4 of 5. */
function defaultTarget(measure: Measure, direction: Direction): number {
  const { kind, min, max } = MEASURES[measure];
  if (kind !== 'rating') return DEFAULT_TARGETS[kind][direction];
  return Math.round(min + (max - min) * (direction === 'increase' ? 0.7 : 0.3));
}

const AVOIDS = /^(?:not|refrain|avoid)\b|\b(?:no|zero) (?:instances|incidents)\b/i;

function directionIn(goal: GoalWords, request: SuggestionRequest, stated: Mention | null): Direction {
  const behavior = goal.behavior ?? '';
  if (request.measure === 'yes_no') return request.target === 0 ? 'decrease' : 'increase';
  if (stated && /\bby $/.test(stated.before)) return 'increase';
  if (stated?.direction) return stated.direction;
  if (request.target === 0 || /\b(?:error|miscue|prompt|incident)/i.test(request.unit ?? ''))
    return 'decrease';
  if (request.measure === 'latency')
    return /^(?:wait|pause|increase)\b/.test(behavior) ? 'increase' : 'decrease';
  if (MEASURES[request.measure].bounded) {
    const level = request.target ?? stated?.value ?? 0;
    return LESSENS.test(behavior) && level <= 50 ? 'decrease' : 'increase';
  }
  return LESSENS.test(behavior) || AVOIDS.test(behavior) ? 'decrease' : 'increase';
}

function defaultBaseline(measure: Measure, target: number, direction: Direction): number {
  const sign = directionSign(direction);
  const { kind, bounded, min, max } = MEASURES[measure];
  if (isPercentage(measure)) return sign > 0 ? Math.max(target - 40, target / 5) : target + 40;
  if (bounded) return target - sign * Math.max(2, (max - min) / 2);
  if (sign < 0 && target > 0 && (kind === 'rate' || kind === 'latency')) return 3 * target;
  if (sign < 0 && MEASURES[measure].inSeconds) return Math.max(60, 2 * target);
  if (sign < 0) return target + Math.max(4, target);
  return target * (target >= 30 ? 0.6 : 0.2);
}

/** The roundest spacing that still gives each step a level of its own. */
function spacingFor(measure: Measure, baseline: number, target: number, outOf: number | null): number {
  const stride = Math.abs(target - baseline) / STEP_COUNT;
  if (outOf && 100 % outOf === 0 && 100 / outOf <= stride) return 100 / outOf;
  const { kind, wholeScores, inSeconds } = MEASURES[measure];
  const mayBeFraction =
    (kind === 'rate' && stride < 0.75) || (!wholeScores && ![baseline, target].every(Number.isInteger));
  const spacings = [
    ...(inSeconds ? [300, 60, 30, 15] : [1000, 100]),
    5,
    1,
    ...(mayBeFraction ? [0.5, 0.1, 0.01] : []),
  ];
  return (
    spacings.find((spacing) => spacing * (spacing > 5 && !inSeconds ? 2 : 1) <= stride) ??
    Math.min(...spacings)
  );
}

/** The request's numbers come first, then those in the text, then defaults. */
export function courseOf(goal: GoalWords, request: SuggestionRequest, own: Mention | null): Course {
  const { measure } = request;
  const { min, max, valueNames, wholeScores, perMinutes } = MEASURES[measure];
  const inRange = (level: number) => Math.min(max, Math.max(min, level));
  const stated = own ?? statedLevel(goal.text.slice(goal.text.search(/[.;] |$/)), request);
  const knownTarget = request.target ?? stated?.value ?? null;
  const known = request.baseline ?? statedBaseline(goal.text, measure);
  const byNumbers =
    known === null || knownTarget === null || known === knownTarget
      ? null
      : knownTarget < known
        ? 'decrease'
        : 'increase';
  const direction = request.direction ?? byNumbers ?? directionIn(goal, request, stated);
  const sign = directionSign(direction);

  let target = knownTarget ?? defaultTarget(measure, direction);
  if (knownTarget === null && known !== null) {
    const beyond = MEASURES[measure].bounded
      ? known + (sign * max) / 5
      : known + sign * (statedGain(goal.behavior ?? '', known, measure) ?? known / 2);
    const further = sign > 0 ? Math.ceil(beyond) : Math.floor(beyond);
    const isDefaultFurther = sign * (target - further) > 0 && (MEASURES[measure].bounded || known === 0);
    if (!isDefaultFurther) target = further;
  }
  target = inRange(valueNames || (wholeScores && request.target === null) ? Math.round(target) : target);
  if (valueNames) return { direction, levels: Array.from({ length: STEP_COUNT }, () => target) };

  // A baseline already at or past the target leaves only help to fade.
  const usual = defaultBaseline(measure, target, direction);
  const baseline = inRange(known ?? (perMinutes ? usual : Math.round(usual)));
  const start = sign * (target - baseline) > 0 ? baseline : target;
  const spacing = spacingFor(measure, start, target, own?.outOf ?? null);
  const firstPastStart = sign * (Math.floor((sign * start) / spacing + 1e-9) + 1) * spacing;
  const nearest = wholeScores ? sign * Math.floor(sign * target) : target;
  const levels = Array.from({ length: STEP_COUNT - 1 }, (_, index) => {
    const even = start + ((target - start) * (index + 1)) / STEP_COUNT;
    const round = sign * Math.ceil((sign * even) / spacing - 0.5) * spacing;
    const level = Number((sign * Math.max(sign * round, sign * firstPastStart)).toFixed(2));
    return inRange(sign * Math.min(sign * level, sign * nearest)) + 0;
  });
  return { direction, levels: [...levels, target] };
}
