import {
  daysBetween,
  isWithin,
  definitionOf,
  sum,
  trialsPercent,
  type DateRange,
  type GoalProgress,
  type OutlookReason,
  type ReportStatus,
  type Scale,
} from '@iep/domain';
import type { Words } from '../words';
import {
  creditedLevel,
  currentLevel,
  hasGained,
  isHolding,
  isOverHelped,
  medianSince,
  startingLevel,
} from './levels';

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

/** A bare Yes would read as part of the sentence, and a rubric's "3 of 4" as a count. */
function spoken({ format, narrative }: Words, scale: Scale, value: number): string {
  const { kind } = definitionOf(scale.measure);
  const text = format.value(scale, value);
  return kind === 'yes_no' ? `“${text}”` : kind === 'rating' ? narrative.points(text) : text;
}

function levelSentence({ name, progress, range, words }: Telling): string | null {
  const { narrative, format } = words;
  const { aim, scores } = progress;
  const [start, level, last] = [startingLevel(progress), currentLevel(progress), scores.at(-1)];
  if (!level || !last) return null;
  const isStale = last.sessionDate < range.from || daysBetween(last.sessionDate, range.to) > FRESH_DAYS;
  const [credited, limit] = [creditedLevel(progress), aim.mastery.mostHelp];
  const since = medianSince(progress, level) ?? last.sessionDate;
  // A unit may be long, and the start has just given it.
  const scale = start === null ? aim : { ...aim, unit: null };
  return narrative.level({
    name,
    start: start === null ? null : { value: spoken(words, aim, start), isBaseline: aim.baseline !== null },
    level,
    now: spoken(words, scale, credited ?? level.value),
    helped: credited !== null && limit ? { value: spoken(words, scale, level.value), limit } : null,
    overHelped: isOverHelped(progress, level),
    taken: isStale ? { from: format.longDate(since), to: format.longDate(last.sessionDate) } : null,
    lowerIsBetter: aim.direction === 'decrease' && aim.measure !== 'yes_no',
  });
}

function aimFacts({ name, progress: { aim }, words }: Telling) {
  const level = aim.target === null ? '' : spoken(words, aim, aim.target);
  const target =
    aim.measure === 'yes_no' && aim.mastery.of > 1 ? words.narrative.howOften(level, aim.mastery) : level;
  return { name, target, due: words.format.longDate(aim.dueDate), holding: isHolding(aim) };
}

function outlookSentence(telling: Telling): string {
  const { progress, status, words } = telling;
  const { goal, aim, mastery, outlookBasis } = progress;
  const [say, facts] = [words.narrative, aimFacts(telling)];
  const metOn = mastery.firstMetOn && words.format.longDate(mastery.firstMetOn);
  if (aim.target === null) return say.noTarget;
  if (status === 'mastered' && metOn)
    return (goal.status === 'active' ? say.met : say.metAndClosed)(facts, metOn);
  // No pace leads anywhere once a goal is no longer taught.
  if (goal.status !== 'active') return say.closed(facts, goal.status);
  const gained = hasGained(progress);
  const change = facts.holding || metOn ? null : gained ? 'better' : 'flat';
  const sentences: Record<OutlookReason, string> = {
    no_scores: say.aim(facts),
    no_target: say.noTarget,
    mastery_holds: say.aim(facts),
    reaches_target: say.onTrack(facts),
    one_low_score: say.atTarget(facts),
    falls_short: say.behind(facts, change),
    past_due: say.pastDue(facts, change),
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

const closedSentence = ({ progress, status, words }: Telling): string | null =>
  progress.goal.status !== 'active' && status === 'not_enough_data' ? words.narrative.closedUnjudged : null;

function lapseSentence({ name, progress: { aim, mastery, outlookBasis }, words }: Telling): string | null {
  const { lowScore } = outlookBasis;
  if (lowScore) return words.narrative.lowScore(words.format.longDate(lowScore.date), aim.mastery.by);
  const { firstMetOn, stillMeeting } = mastery;
  return firstMetOn && !stillMeeting ? words.narrative.lapsed(name, words.format.longDate(firstMetOn)) : null;
}

function helpSentence({ name, progress, words }: Telling): string | null {
  const { aim, summary } = progress;
  if (!summary.independence || creditedLevel(progress) !== null) return null;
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
    ? words.narrative.changed(words.format.longDate(change.date), change.label)
    : null;
}

/** For a goal with no score of its own in the range: why, and what it still aims at. */
function withoutScores(telling: Telling): (string | null)[] {
  const { name, progress, status, range, words } = telling;
  const { goal, aim, mastery, objectives } = progress;
  const say = words.narrative;
  const plan =
    goal.status === 'active' && aim.target !== null ? say.aim(aimFacts(telling)) : outlookSentence(telling);
  if (status === 'not_introduced')
    return [
      aim.startDate > range.to ? say.startsLater(words.format.longDate(aim.startDate)) : say.notBegun(name),
      plan,
    ];
  const why = objectives.some(({ summary }) => summary.scored > 0) ? say.onlyObjectives : say.noScores;
  const metOn = goal.status === 'active' && mastery.stillMeeting && mastery.firstMetOn;
  const standing = metOn ? say.metBefore(aimFacts(telling), words.format.longDate(metOn)) : plan;
  return [why, levelSentence(telling), standing, objectivesSentence(telling)];
}

/** Two to four sentences. When there is more to say, the last of these give way, since the chart and tables show them. */
export function narrativeOf(telling: Telling): string {
  const { status, progress } = telling;
  const sentences =
    status === 'not_introduced' || (progress.summary.scored === 0 && status !== 'mastered')
      ? withoutScores(telling)
      : [
          levelSentence,
          outlookSentence,
          closedSentence,
          lapseSentence,
          helpSentence,
          objectivesSentence,
          changeSentence,
        ].map((sentence) => sentence(telling));
  return sentences.filter(Boolean).slice(0, MOST_SENTENCES).join(' ');
}
