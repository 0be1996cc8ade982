import { formatDate } from '../dates';
import { formatMastery, type Aim } from '../goals';
import { formatValue, definitionOf } from '../measures';
import { countOf } from '../text/numbers';
import { FEWEST_SCORES, type OutlookReason } from './outlook';
import type { Progress } from './progress';

/** For yes or no, how often the answer is the one that the goal wants. */
function formatShare({ direction }: Aim, shareOfYes: number, about = ''): string {
  const [answer, share] = direction === 'increase' ? ['Yes', shareOfYes] : ['No', 1 - shareOfYes];
  return `${answer} ${about}${Math.round(100 * share)}% of the time`;
}

/** With no more digits than an estimate deserves. */
function formatEstimate(aim: Aim, level: number): string {
  const { valueNames, format } = definitionOf(aim.measure);
  if (valueNames) return formatShare(aim, level, 'about ');
  return `about ${format(level, aim.unit, level >= 10 ? 0 : level >= 1 ? 1 : 2)}`;
}

/** One sentence that says why the outlook is what it is. */
export function outlookReason({ aim, scores, outlookBasis }: Progress): string {
  const { reason, projected, needed, lowScore } = outlookBasis;
  const due = formatDate(aim.dueDate);
  const isShare = needed !== null && definitionOf(aim.measure).valueNames;
  const level = isShare ? formatShare(aim, needed) : aim.target === null ? '' : formatValue(aim, aim.target);
  const target = `the target of ${level}`;
  const estimate = projected === null ? '' : formatEstimate(aim, projected);
  // Rounding must not print the target as the level that misses it.
  const heading = estimate.replace('about ', '') === level ? 'a near miss' : estimate || 'a shortfall';

  const sentences: Record<OutlookReason, string> = {
    no_scores: 'No scores have been recorded yet.',
    mastery_holds: `The target of ${aim.target === null ? '' : formatValue(aim, aim.target)} was reached in ${formatMastery(aim.mastery)}.`,
    few_scores: `It takes ${FEWEST_SCORES} scores to judge, and there ${scores.length === 1 ? 'is' : 'are'} ${countOf(scores.length, 'score')} so far.`,
    no_target: 'There is no target to judge the scores against.',
    past_due: `This was due on ${due}, and the latest scores do not meet the mastery rule.`,
    met_earlier: `The target was met earlier and scores are still near it, but the latest do not meet the mastery rule.`,
    too_much_help:
      'Too many scores came with more help than the goal allows to tell what the student can do.',
    few_dates: 'The scores come from fewer than three dates, which is too few to show a pace.',
    one_low_score: `Scores are at ${target} or better, apart from one ${aim.mastery.by === 'days' ? 'day' : 'score'}${lowScore ? ` on ${formatDate(lowScore.date)}` : ''}.`,
    falls_short: `The scores so far point to ${heading} by ${due}, so ${target} is unlikely at this pace.`,
    too_close: `The scores so far point to ${heading} by ${due}, but ${target} is still within reach.`,
    too_noisy: `The scores so far could lead to ${target} by ${due}, but they are too few or too uneven to be sure.`,
    trend_disagrees: `The overall gain is enough for ${target} by ${due}, but the trend line leads away from it.`,
    reaches_target: `The scores so far point to reaching ${target} by ${due}.`,
  };
  return sentences[reason];
}
