import { countOf, outlookReason, type GoalProgress, type ReportStatus } from '@iep/domain';
import { hasGained, isHolding } from './levels';
import { statusOfScores } from './status';

const continuing = (sentence: string) => sentence.charAt(0).toLowerCase() + sentence.slice(1, -1);

function signOfTeaching({ aim, scores, objectives, totalMinutes }: GoalProgress): string | null {
  const taken = [scores, ...objectives.map((objective) => objective.scores)]
    .flat()
    .filter(({ sessionDate }) => sessionDate >= aim.startDate);
  if (taken.length > 0) return `this goal already has ${countOf(taken.length, 'score')}`;
  return totalMinutes > 0 ? `${countOf(totalMinutes, 'minute')} went to this goal in these dates` : null;
}

function contradiction(progress: GoalProgress, status: ReportStatus): string | null {
  const { aim, summary, mastery, objectives, outlook, outlookBasis } = progress;
  if (status === 'not_introduced') return signOfTeaching(progress);
  const supported = statusOfScores(progress);
  if (status === supported) return null;

  const reason = continuing(outlookReason(progress));
  if (supported === 'mastered') return reason;
  if (summary.scored === 0)
    return objectives.some((objective) => objective.summary.scored > 0)
      ? 'only the objectives have scores in these dates, not the goal itself'
      : 'there are no scores in these dates';
  if (status === 'mastered' && aim.target !== null)
    return mastery.firstMetOn
      ? 'the mastery rule was met earlier and the latest scores no longer meet it'
      : 'the scores have not met the mastery rule';
  if (outlook === 'on_track' || outlook === 'too_early' || status === 'mastered') return reason;
  if (status === 'sufficient') return reason;
  if (status === 'not_enough_data')
    return outlook === 'behind' ? `there are enough scores to judge: ${reason}` : null;
  if (status === 'no_progress') return hasGained(progress) ? 'scores have improved since the start' : null;
  if (supported === 'no_progress' && !isHolding(aim)) return 'scores show no steady gain since the start';
  return outlookBasis.reason === 'no_target' ? reason : null;
}

/** For the teacher: why the data does not bear out a status, or null if it may. */
export function statusWarning(progress: GoalProgress, status: ReportStatus): string | null {
  const fact = contradiction(progress, status);
  return (
    fact && `The data does not support this status, since ${fact}; change it or explain in the narrative.`
  );
}
