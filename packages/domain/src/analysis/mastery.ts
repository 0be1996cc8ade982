import type { CalendarDate } from '../dates';
import type { ScoredEntry } from '../entries';
import { directionSign } from './direction-sign';
import type { Aim } from '../goals';
import { MEASURES } from '../measures';
import { creditedScores } from './help';
import { pooledTrials, sum } from './summary';

export interface Mastery {
  firstMetOn: CalendarDate | null;
  stillMeeting: boolean;
}

// Forgives the error of adding decimals in binary, and nothing that a person could type.
const TOLERANCE = 1e-9;

function groupsOf(scores: ScoredEntry[], by: Aim['mastery']['by']): ScoredEntry[][] {
  const groups: ScoredEntry[][] = [];
  for (const score of scores) {
    const last = groups.at(-1);
    if (by === 'days' && last?.[0]?.sessionDate === score.sessionDate) last.push(score);
    else groups.push([score]);
  }
  return groups;
}

/** Unrounded, so that 35 of 44 is not 80%. */
function levelOf(group: ScoredEntry[], { measure }: Aim): number {
  const pooled = pooledTrials(group);
  if (pooled) return (100 * pooled.correct) / pooled.attempts;
  const perMinutes = measure && MEASURES[measure].perMinutes;
  if (perMinutes && group.every(({ observedMinutes }) => observedMinutes !== null)) {
    const count = sum(group.map((score) => score.count ?? 0));
    return (perMinutes * count) / sum(group.map((score) => score.observedMinutes ?? 0));
  }
  const total = sum(group.map((score) => score.value));
  return measure && MEASURES[measure].perDay === 'sum' ? total : total / group.length;
}

/** Applies "the target is reached in N of the last M", which needs M scores or days to exist. */
export function masteryOf(scores: ScoredEntry[], aim: Aim): Mastery {
  const { target, mastery: rule } = aim;
  const result: Mastery = { firstMetOn: null, stillMeeting: false };
  if (target === null) return result;

  const reached: boolean[] = [];
  let lately = 0;
  for (const group of groupsOf(scores, rule.by)) {
    const credited = creditedScores(group, aim);
    const isWithinHelp = credited.length === group.length;
    reached.push(
      isWithinHelp && directionSign(aim.direction) * (levelOf(credited, aim) - target) >= -TOLERANCE,
    );
    lately += Number(reached.at(-1)) - Number(reached.at(-1 - rule.of) ?? false);
    result.stillMeeting = reached.length >= rule.of && lately >= rule.n;
    if (result.stillMeeting) result.firstMetOn ??= group[0]?.sessionDate ?? null;
  }
  return result;
}
