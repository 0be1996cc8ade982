import type { CalendarDate } from '../dates';
import { levelProblem, LONGEST_UNIT, type Measure } from '../measures';
import type { MasteryRule } from '../schemas/record';
import type { Area, Direction } from '../vocabulary';
import { areaIn } from './area';
import { baselineAs, isBaseline } from './baseline';
import { dueDateIn } from './dates';
import { directionOfLevel, directionOfVerb } from './direction';
import { levelOf, RANK, type Level } from './levels';
import { countsOccasions, masteryIn } from './mastery';
import { follows, HELP, mentionsIn, type Mention } from './mentions';
import { behaviorIn, goalWords, levelWords, WILL } from './words';

/** What a goal's own words say about how it is measured. Whatever they do not say is null. */
export interface GoalReading {
  area: Area | null;
  measure: Measure | null;
  unit: string | null;
  direction: Direction | null;
  /** Levels are as a goal stores them: shares in percent, times in seconds, and yes as 1. */
  baseline: number | null;
  target: number | null;
  mastery: MasteryRule | null;
  dueDate: CalendarDate | null;
}

const SETS_THE_SCENE =
  /\b(?:given|shown|presented with|nearest|field of|set of|group of|list of|grade|level|page|chapter|ages?|every|after|during|through|between|goal|objective|than (?:the|an?)|of an?|in an?|per|(?:min|minutes?|hours?),?(?: and)?)(?: an?| up to| at least)? $|\b(?:instead of|rather than)\b(?:(?! will | in | for | on )[^,])*$/;

/** "By 20 words" is a change. It is no target, and neither is any other number of such a goal. */
const isGain = (one: Mention) =>
  follows(/\b(?:increas|improv|reduc|decreas)\w+\b.* by (?:at least )?$/, one, 200);

/** The 90 of "increase fluency to 90" or "from 40 to 90". */
const isDestination = (one: Mention) =>
  follows(
    /\b(?:(?:increas|improv|reduc|decreas)\w+|from)\b.*(?<! up| count) to (?:an? |at least |(?:no )?\w+ than |an? \w+ of )?$/,
    one,
    200,
  );

/** "80% (4 of 5 trials)" says one thing twice. */
const isRestated = (one: Mention) =>
  (follows(/% (?:\w+ )?\($/, one) && !countsOccasions(one)) || /^ (?:\w+ )?\(\d+%/.test(one.after);

function likeliestTarget(mentions: Mention[], text: string, start?: Mention): Level | undefined {
  const willAt = text.search(WILL);
  const levels = mentions.flatMap((one) => {
    const isShare = one.isPercent || one.outOf !== null;
    const isCondition = one.before.length < willAt || follows(SETS_THE_SCENE, one, 80);
    if (countsOccasions(one) || (isCondition && !isShare)) return [];
    if (!isDestination(one)) return levelOf(one, text) ?? [];
    // In "from 6 times a day to 2", the second number borrows the first's unit.
    const level = levelOf(one, text) ?? (start && levelOf({ ...one, after: start.after }, text));
    return level ? { ...level, rank: level.rank + RANK.score } : [];
  });
  return levels.sort((a, b) => b.rank - a.rank)[0];
}

export function readGoalWording(goalText: string): GoalReading {
  const words = goalWords(goalText).toLowerCase();
  const text = levelWords(words);
  const behavior = behaviorIn(text);
  const all = mentionsIn(text);
  const start = all.find(isBaseline);
  const mentions = all.filter((one) => !isBaseline(one));
  const gain = mentions.find(isGain);
  const likeliest = likeliestTarget(
    mentions.filter((one) => one !== gain),
    text,
    start,
  );
  const found = gain && (likeliest?.rank ?? 0) <= RANK.score ? undefined : likeliest;
  const others = mentions.filter((one) => one.before !== found?.mention.before && !isRestated(one));
  const mastery = masteryIn(others, text, HELP.test(found?.mention.after ?? ''));
  const reading: GoalReading = {
    area: areaIn(text, behavior),
    measure: null,
    unit: null,
    direction: directionOfVerb(behavior),
    baseline: null,
    target: null,
    mastery,
    dueDate: dueDateIn(words),
  };

  // A bare number, as in "reads 20 words", may be the size of the task.
  const level = found?.rank === RANK.plain && !mastery && !start ? undefined : found;
  if (!level || levelProblem(level.measure ?? 'number', level.value)) {
    const isDoneOrNot =
      mastery !== null && !gain && !found && !text.includes('%') && reading.direction === null;
    return isDoneOrNot ? { ...reading, measure: 'yes_no', direction: 'increase', target: 1 } : reading;
  }
  const { measure, value: target } = level;
  const stated = start ? baselineAs(measure ?? 'number', start) : null;
  const baseline = stated !== null && levelProblem(measure ?? 'number', stated) ? null : stated;
  const byNumbers =
    baseline === null || baseline === target ? null : target < baseline ? 'decrease' : 'increase';
  const unit = level.unit && level.unit.length <= LONGEST_UNIT ? level.unit : null;
  return {
    ...reading,
    measure,
    unit,
    baseline,
    target,
    direction: byNumbers ?? directionOfLevel(level, behavior),
  };
}
