import type { Measure } from '../measures';
import { follows, HELP, TRIES, type Mention } from './mentions';
import { isScore, rubricIn } from './rubric';
import { asTime, countedIn } from './times';

/** How likely each kind of number is to be the target, when a goal has several. */
export const RANK = {
  plain: 1,
  help: 2,
  bounded: 3,
  tries: 4,
  amount: 5,
  count: 6,
  share: 7,
  percent: 8,
  score: 9,
};

/** A number read as a level of some measure. */
export interface Level {
  mention: Mention;
  /** Null for a rubric whose size is not given. */
  measure: Measure | null;
  unit: string | null;
  value: number;
  rank: number;
}

const INCIDENTS =
  /^(?: [a-z-]+){0,2}? (?:times?|(?:inciden(?:t|ce)|instance|occurrence|episode|outburst|referral|tantrum|disruption|interruption|call-?out|elopement|meltdown|accident)s?)\b/;
export const PER_OCCASION =
  /^((?: [a-z-]+){0,4}?) (?:per|an?|each) (?:class(?: period)?|day|lesson|session|period|observation)\b/;
const PER_PERIOD =
  /^(?: (?!for |on |across |over )[a-z-]+){0,5}? (?:per \w|(?:an?|each|every) (?:school )?(?:day|week|month|class|lesson|period|session|recess)\b|daily|weekly)/;
const ERRORS = /^(?: (?!in |on |with )[a-z-]+,?){0,4} (?:error|miscue|mistake)s?\b/;
const THINGS =
  /^(?: (?!(?:in|on|at|to|of|for|from|with|without|and|or|per|an?|the|each|that|when|while|during|across|over|about|by|within|using|before|after|as|aloud|\w+ly)\b)[a-z][a-z-]*){1,4}/;
const FLUENCY = new Map([
  ['wcpm', 'words correct per minute'],
  ['cwpm', 'words correct per minute'],
  ['wpm', 'words per minute'],
  ['dcpm', 'digits correct per minute'],
  ['lcpm', 'letters correct per minute'],
]);

function shareMeasure(text: string, { after, outOf }: Mention): Measure {
  if (/\bintervals?\b|time sampl/.test(text)) return 'interval';
  if (/task analysis/.test(text) || /^(?: of)?(?: the)?(?: \w+)? steps\b/.test(after)) return 'task_analysis';
  const isOfWork =
    /^ of (?!(?:\w+ ){0,2}(?:trials|opp|attempts))|^(?: [\w-]+){0,6} (?:quiz|test|assessment|assignment)/;
  return outOf || (!isOfWork.test(after) && /accura|\bacc\b|correct|trials|\bopp|attempts/.test(text))
    ? 'trials'
    : 'percent';
}

/** Rounded down, so that 2 of 3 meets a target of "2 of 3". */
export const percentOf = (part: number, whole: number) => Math.floor((1000 * part) / whole) / 10;

/** The level that a number would be, by the words around it, or null if it can be none. */
export function levelOf(mention: Mention, text: string): Level | null {
  const { value, outOf, after, direction } = mention;
  const level = (measure: Measure | null, rank: number, amount = value, unit: string | null = null) => ({
    mention,
    measure,
    unit,
    value: amount,
    rank,
  });
  if (/^[-–:/"”\w]/.test(after)) return null;
  if (mention.isPercent) {
    const isOfOccasions = /^ of (?:\w+ ){0,2}(?:days|sessions|observations|weeks)/.test(after);
    return value > 100 ? null : level(shareMeasure(text, mention), isOfOccasions ? RANK.tries : RANK.percent);
  }
  const hasRubric = /rubric|\bscale|\brating/.test(text);
  if (hasRubric && (isScore(mention) || (follows(/ to (?:an? )?$/, mention) && !THINGS.test(after))))
    return level(rubricIn(text, mention), RANK.score);
  if (outOf !== null) {
    if (value > outOf || outOf === 0 || /^ (?:inch|cup|mile|of)\b/.test(after)) return null;
    const isOfTries = TRIES.test(after) || (outOf <= 5 && follows(/\b(?:in|on) $/, mention));
    return level(shareMeasure(text, mention), isOfTries ? RANK.tries : RANK.share, percentOf(value, outOf));
  }

  const time = asTime(value, after);
  if (time) {
    const isDelay =
      /latency/.test(text) ||
      (follows(/\b(?:begin|start|initiat|respond|compl[iy]|follow|return)\w*\b/, mention, 120) &&
        direction === 'decrease') ||
      (follows(/\bwithin $/, mention) && /^ (?:of|after)\b/.test(time.after));
    // In "name each within 3 seconds in 9 of 10 trials", the time only says when a trial is correct.
    const isLimit = !isDelay && follows(/\bwithin $/, mention);
    return level(isDelay ? 'latency' : 'duration', isLimit ? RANK.bounded : RANK.amount, time.value);
  }

  const fluency = FLUENCY.get(/^ (\w+)/.exec(after)?.[1] ?? '');
  if (fluency) return level('number', RANK.score, value, fluency);
  const counted = countedIn(after);
  const things = THINGS.exec(after)?.[0].trim() ?? '';
  const isIncident = INCIDENTS.test(after.replace(/^ or \w+/, ''));
  if (counted?.seconds === 3600) return level('hourly_rate', RANK.score);
  if (counted?.seconds === 60) {
    if (isIncident || !counted.things) return level('rate', RANK.score);
    return level('number', RANK.score, value, `${counted.things.trim().replace(/ly$/, '')} per minute`);
  }
  const isHelp = HELP.test(after);
  // A score equal to the target meets it, so "fewer than 3" is a target of 2.
  const count = value >= 1 && follows(/(?<!no )\b(?:fewer|less) than $/, mention) ? value - 1 : value;
  if (ERRORS.test(after)) return level('number', RANK.amount, count, 'errors');
  if (isIncident || isHelp || PER_PERIOD.test(after)) {
    if (isHelp && !PER_PERIOD.test(after))
      return direction === 'decrease' ? level('frequency', RANK.help, count) : null;
    return level('frequency', direction === 'decrease' && !isHelp ? RANK.score : RANK.count, count);
  }
  const unit = things || (THINGS.exec(after.replace(/^ or \w+/, ''))?.[0].trim() ?? '');
  const isSize = /^(?:step|digit|syllable|point|inch|piece|paragraph|sentence|grade) /.test(unit);
  if (!unit || isSize || (!direction && (value === 1 || follows(/\b(?:with|using|on|from) $/, mention))))
    return null;
  const isAmount = /^(?:feet|ft|yards|meters|inches)\b|\b(?:sequences|digits correct)\b/.test(unit);
  return level(
    'number',
    isAmount || counted ? RANK.amount : direction ? RANK.bounded : RANK.plain,
    value,
    unit,
  );
}
