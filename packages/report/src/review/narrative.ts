import {
  daysBetween,
  isWithin,
  sum,
  trialsPercent,
  type DateRange,
  type GoalProgress,
  type OutlookReason,
  type ReportStatus,
} from '@iep/domain';
import type { Words } from '../words';
import { currentLevel, hasGained, isHolding, startingLevel } from './levels';

export interface Telling {
  /** The student's first name. */
  name: string;
  progress: GoalProgress;
  status: ReportStatus;
  range: DateRange;
  words: Words;
}

const MOST_SENTENCES = 4;
/** A score older than this at the range's end is given with its date, and not as "now". */
const FRESH_DAYS = 31;

function levelSentence({ name, progress, range, words: { narrative, format } }: Telling): string | null {
  const { aim, scores } = progress;
  const [start, level, last] = [startingLevel(progress), currentLevel(progress), scores.at(-1)];
  if (!level || !last) return null;
  const isStale = last.sessionDate < range.from || daysBetween(last.sessionDate, range.to) > FRESH_DAYS;
  return narrative.level({
    name,
    start: start === null ? null : { value: format.level(aim, start), isBaseline: aim.baseline !== null },
    level,
    now: format.level(aim, level.value),
    asOf: isStale ? format.date(last.sessionDate) : null,
    lowerIsBetter: aim.direction === 'decrease' && aim.measure !== 'yes_no',
  });
}

function aimFacts({ name, progress: { aim }, words: { format } }: Telling) {
  const target = aim.target === null ? '' : format.level(aim, aim.target);
  return { name, target, due: format.date(aim.dueDate), holding: isHolding(aim) };
}

function outlookSentence(telling: Telling): string {
  const { progress, status, words } = telling;
  const { goal, aim, mastery, outlookBasis } = progress;
  const [say, facts] = [words.narrative, aimFacts(telling)];
  const metOn = mastery.firstMetOn && words.format.date(mastery.firstMetOn);
  if (aim.target === null) return say.noTarget;
  if (status === 'mastered' && metOn)
    return (goal.status === 'active' ? say.met : say.metAndClosed)(facts, metOn);
  // No pace leads anywhere once a goal is no longer taught.
  if (goal.status !== 'active') return say.closed(facts, goal.status);
  const gained = hasGained(progress);
  const sentences: Record<OutlookReason, string> = {
    no_scores: say.aim(facts),
    no_target: say.noTarget,
    mastery_holds: say.aim(facts),
    reaches_target: say.onTrack(facts),
    falls_short: say.behind(facts, gained),
    past_due: say.pastDue(facts, gained),
    met_earlier: say.nearAfterDue(facts),
    too_close: gained ? say.close(facts) : say.cannotTell(facts, 'no_gain_yet'),
    too_noisy: say.cannotTell(facts, 'uneven'),
    trend_disagrees: say.cannotTell(facts, 'slipping'),
    too_much_help: say.cannotTell(facts, 'helped'),
    few_dates: say.cannotTell(facts, 'few_days'),
    few_scores: say.cannotTell(facts, 'few_scores'),
  };
  return sentences[outlookBasis.reason];
}

function lapseSentence({ name, progress: { mastery }, words }: Telling): string | null {
  const { firstMetOn, stillMeeting } = mastery;
  return firstMetOn && !stillMeeting ? words.narrative.lapsed(name, words.format.date(firstMetOn)) : null;
}

function helpSentence({ name, progress: { aim, summary }, words }: Telling): string | null {
  if (!summary.independence) return null;
  const { trials, entries } = summary.independence;
  const prompted = sum(Object.values(entries)) - (entries.independent ?? 0);
  const limit = aim.mastery.mostHelp;
  if (trials && trials.independent < (summary.pooled?.correct ?? trials.attempts))
    return words.narrative.unaided(name, trialsPercent(trials.independent, trials.attempts), limit);
  return prompted > 0 ? words.narrative.helped(name, prompted, summary.scored, limit) : null;
}

function objectivesSentence({ name, progress: { objectives }, words }: Telling): string | null {
  const met = objectives.filter(({ mastery }) => mastery.stillMeeting).length;
  return met > 0 ? words.narrative.objectivesMet(name, met, objectives.length) : null;
}

function changeSentence({ progress: { aim }, range, words }: Telling): string | null {
  const change = aim.instructionChanges.at(-1);
  return change && isWithin(change.date, range)
    ? words.narrative.changed(words.format.date(change.date), change.label)
    : null;
}

/** For a goal with no score of its own in the range: why, and what it still aims at. */
function withoutScores(telling: Telling): (string | null)[] {
  const { name, progress, status, range, words } = telling;
  const { goal, aim, objectives } = progress;
  const say = words.narrative;
  const plan =
    goal.status === 'active' && aim.target !== null ? say.aim(aimFacts(telling)) : outlookSentence(telling);
  if (status === 'not_introduced')
    return [
      aim.startDate > range.to ? say.startsLater(words.format.date(aim.startDate)) : say.notBegun(name),
      plan,
    ];
  const why = objectives.some(({ summary }) => summary.scored > 0) ? say.onlyObjectives : say.noScores;
  return [why, levelSentence(telling), plan, objectivesSentence(telling)];
}

/** Two to four sentences. When there is more to say, the last of these give way, since the chart and tables show them. */
export function narrativeOf(telling: Telling): string {
  const { status, progress } = telling;
  const sentences =
    status === 'not_introduced' || (progress.summary.scored === 0 && status !== 'mastered')
      ? withoutScores(telling)
      : [levelSentence, outlookSentence, lapseSentence, helpSentence, objectivesSentence, changeSentence].map(
          (sentence) => sentence(telling),
        );
  return sentences.filter(Boolean).slice(0, MOST_SENTENCES).join(' ');
}
