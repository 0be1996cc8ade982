import type { CalendarDate, DateRange } from '../dates';
import type { ScoredEntry } from '../entries';
import type { Aim } from '../goals';
import { fallsShort } from './better-and-worse';
import { forecastOf, type Forecast } from './forecast';
import { fourPointsOf, type FourPoints } from './four-points';
import { creditedScore, creditedScores } from './help';
import { loneLowScore } from './low-score';
import type { Mastery } from './mastery';
import type { Reading } from './readings';
import { supportedProjection } from './supported-projection';
import type { Trend } from './trend';

export const OUTLOOK_LABELS = {
  met: 'Met',
  on_track: 'On track',
  behind: 'Behind',
  unclear: 'Unclear',
  too_early: 'Too early to tell',
  no_data: 'No data',
};
export type Outlook = keyof typeof OUTLOOK_LABELS;

const OUTLOOK_BY_REASON = {
  no_scores: 'no_data',
  mastery_holds: 'met',
  few_scores: 'too_early',
  no_target: 'unclear',
  past_due: 'behind',
  met_earlier: 'unclear',
  too_much_help: 'unclear',
  few_dates: 'unclear',
  one_low_score: 'on_track',
  falls_short: 'behind',
  too_close: 'unclear',
  too_noisy: 'unclear',
  trend_disagrees: 'unclear',
  reaches_target: 'on_track',
} satisfies Record<string, Outlook>;
export type OutlookReason = keyof typeof OUTLOOK_BY_REASON;

/** The facts behind an outlook. The levels are estimates, null without a projection; for yes or no, the share of Yes. */
export interface OutlookBasis {
  reason: OutlookReason;
  /** On the date of the last score. */
  levelNow: number | null;
  /** On the due date, within the measure's range. Null once that date has passed, or where the chart does not bear it out. */
  projected: number | null;
  /** The target or, for yes or no, the share of Yes that the mastery rule asks for. */
  needed: number | null;
  /** The score or day that `one_low_score` speaks of. */
  lowScore: Reading | null;
  fourPoints: FourPoints;
}

interface Evidence {
  scores: ScoredEntry[];
  aim: Aim;
  mastery: Mastery;
  trend: Trend | null;
  breaks: DateRange[];
  /** The day that the outlook speaks for. */
  asOf: CalendarDate;
}

export const FEWEST_SCORES = 6;

/** Among the last six scores. More than this, and the rest say too little about work without the help. */
const MOST_OVER_HELPED = 1;

function reasonOf(
  { scores, aim, mastery, trend, asOf }: Evidence,
  forecast: Forecast | null,
  lowScore: Reading | null,
): OutlookReason {
  if (scores.length === 0) return 'no_scores';
  if (mastery.stillMeeting) return 'mastery_holds';
  if (scores.length < FEWEST_SCORES) return 'few_scores';
  if (aim.target === null) return 'no_target';

  const isThereNow = forecast !== null && !fallsShort(aim.direction, forecast.levelNow, forecast.needed);
  if (asOf > aim.dueDate) return mastery.firstMetOn && isThereNow ? 'met_earlier' : 'past_due';

  const overHelped = (some: ScoredEntry[]) => some.filter((score) => !creditedScore(score, aim)).length;
  const recentlyOverHelped = overHelped(scores.slice(-FEWEST_SCORES));
  if (lowScore && recentlyOverHelped === 0) return 'one_low_score';
  if (forecast?.verdict === 'falls_short') return 'falls_short';
  if (recentlyOverHelped > MOST_OVER_HELPED) return 'too_much_help';
  if (!forecast) return scores.length - overHelped(scores) < FEWEST_SCORES ? 'too_much_help' : 'few_dates';
  if (forecast.verdict !== 'reaches_target') return forecast.verdict;
  // "On track" is never printed beside a chart whose trend leads away from the target.
  const leadsAway = trend !== null && fallsShort(aim.direction, trend.perWeek, 0);
  return !isThereNow && leadsAway ? 'trend_disagrees' : 'reaches_target';
}

/** Whether the student will reach the target by the due date. docs/figures.md has the method. */
export function outlookOf(evidence: Evidence): { outlook: Outlook; outlookBasis: OutlookBasis } {
  const { scores, aim, breaks, asOf } = evidence;
  const credited = creditedScores(scores, aim);
  const forecast = credited.length < FEWEST_SCORES ? null : forecastOf(credited, aim, breaks);
  const lowScore = forecast && loneLowScore(credited, aim, breaks);
  const reason = reasonOf(evidence, forecast, lowScore);
  return {
    outlook: OUTLOOK_BY_REASON[reason],
    outlookBasis: {
      reason,
      levelNow: forecast?.levelNow ?? null,
      projected: forecast && asOf <= aim.dueDate ? supportedProjection(forecast, credited, aim) : null,
      needed: forecast?.needed ?? null,
      lowScore: reason === 'one_low_score' ? lowScore : null,
      fourPoints: fourPointsOf(scores, aim),
    },
  };
}
