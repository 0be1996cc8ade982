import { dayNumber } from '../dates';
import type { ScoredEntry } from '../entries';
import { directionSign } from '../direction';
import type { Aim } from '../goals';
import { creditedScore } from './help';
import type { Mastery } from './mastery';
import { fitLine, pointsOf } from './trend';

export const OUTLOOK_LABELS = {
  met: 'Met',
  on_track: 'On track',
  behind: 'Behind',
  unclear: 'Unclear',
  too_early: 'Too early to tell',
  no_data: 'No data',
};
export type Outlook = keyof typeof OUTLOOK_LABELS;

const FEWEST_SCORES = 6;
/** A shortfall within this many standard errors could be noise. */
const BEHIND_MARGIN = 0.7;

/** Whether a line through the baseline and the scores reaches the target by the due date. */
export function outlookOf(scores: ScoredEntry[], aim: Aim, mastery: Mastery): Outlook {
  if (scores.length === 0) return 'no_data';
  if (mastery.stillMeeting) return 'met';
  if (scores.length < FEWEST_SCORES) return 'too_early';
  const credited = scores.flatMap((score) => creditedScore(score, aim) ?? []);
  if (credited.length < FEWEST_SCORES) return 'unclear';

  const baseline = aim.baseline === null ? [] : [{ day: dayNumber(aim.startDate), value: aim.baseline }];
  const line = fitLine([...baseline, ...pointsOf(credited)]);
  if (!line || aim.target === null) return 'unclear';

  const due = dayNumber(aim.dueDate);
  const shortfall = directionSign(aim.direction) * (aim.target - line.valueOn(due));
  if (shortfall <= 1e-9) return 'on_track';
  return shortfall > BEHIND_MARGIN * line.standardErrorOn(due) ? 'behind' : 'unclear';
}
