import type { CalendarDate } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { MEASURES } from '../measures';
import { fallsShort } from './better-and-worse';
import { creditedScores } from './help';
import { scoresByDay } from './readings';
import { sum } from './statistics';
import { pooledTrials } from './summary';

export interface Mastery {
  firstMetOn: CalendarDate | null;
  stillMeeting: boolean;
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
  const groups = rule.by === 'days' ? scoresByDay(scores) : scores.map((score) => [score]);
  for (const group of groups) {
    const credited = creditedScores(group, aim);
    const isWithinHelp = credited.length === group.length;
    reached.push(isWithinHelp && !fallsShort(aim.direction, levelOf(credited, aim), target));
    lately += Number(reached.at(-1)) - Number(reached.at(-1 - rule.of) ?? false);
    result.stillMeeting = reached.length >= rule.of && lately >= rule.n;
    if (result.stillMeeting) result.firstMetOn ??= group[0]?.sessionDate ?? null;
  }
  return result;
}
