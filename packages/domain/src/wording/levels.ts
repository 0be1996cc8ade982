import { LARGEST_RUBRIC, rubricMeasure, type Measure } from '../measures';
import { follows, HELP, OCCASIONS, TRIES, type Mention } from './mentions';
import { NUMBER, pattern, readNumber } from './numbers';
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
  /^(?: [a-z-]+){0,2}? (?:times?|(?:inciden(?:t|ce)|instance|occurrence|episode|outburst|referral|tantrum|disruption|interruption|call-?out|elopement|meltdown|accident)s?)\b|^$/;
export const PER_OCCASION =
  /^((?: [a-z-]+){0,4}?) (?:per|an?|each) (?:class(?: period)?|day|lesson|session|period|observation)\b/;
const PER_PERIOD =
  /^(?: [a-z-]+){0,5}? (?:per \w|(?:an?|each|every) (?:school )?(?:day|week|month|class|lesson|period|session|recess)\b|daily|weekly)/;
const THINGS =
  /^(?: (?!(?:in|on|at|to|of|for|from|with|without|and|or|per|an?|the|each|that|when|while|during|across|over|about|by|within|using|before|after|as|aloud|\w+ly)\b)[a-z][a-z-]*){1,4}/;
const FLUENCY = new Map([
  ['wcpm', 'words correct per minute'],
  ['cwpm', 'words correct per minute'],
  ['wpm', 'words per minute'],
  ['dcpm', 'digits correct per minute'],
  ['lcpm', 'letters correct per minute'],
]);
const RUBRIC_SIZE = pattern(
  `\\b(?:([01]) ?(?:-|–|to) ?(\\d\\d?)|(${NUMBER}))(?:[ -](?:point|pt))?(?<=\\d|t) (?:[\\w-]+ ){0,3}(?:rubric|scale)|(?:rubric|scale) (?:of |from |\\()([01]) ?(?:-|–|to) ?(\\d\\d?)`,
);
const SCORE_OF = /\b(?:scor\w+|rating|rated|earn\w*)(?: of)?(?: at least)?(?: an?)?(?: level)? $/i;
const ON_A_RUBRIC = /^(?: points)?(?: or \w+)? on (?:[\w’'-]+ ){1,5}(?:rubric|scale)/i;

export const isScore = (one: Mention): boolean =>
  !one.isPercent &&
  !OCCASIONS.test(one.after) &&
  !TRIES.test(one.after) &&
  !/^-/.test(one.after) &&
  (follows(SCORE_OF, one) || ON_A_RUBRIC.test(one.after));

function rubricIn(text: string, { outOf, value }: Mention): Measure | null {
  const [, low, high, points, lowAfter, highAfter] =
    RUBRIC_SIZE.exec(text.slice(0, 2000).replace(/\d+ (?:or \w+ )?on /g, '')) ?? [];
  const highest = outOf ?? readNumber(high ?? points ?? highAfter ?? '0');
  const fits = Number.isInteger(highest) && highest >= Math.max(2, value) && highest <= LARGEST_RUBRIC;
  return fits ? rubricMeasure((low ?? lowAfter) === '0' ? 0 : 1, highest) : null;
}

function shareMeasure(text: string, { after, outOf }: Mention): Measure {
  if (/\bintervals?\b|time sampl/.test(text)) return 'interval';
  if (/task analysis/.test(text) || /^(?: of)?(?: the)?(?: \w+)? steps\b/.test(after)) return 'task_analysis';
  const isOfWork =
    /^ of (?!(?:\w+ ){0,2}(?:trials|opp|attempts))|^(?: [\w-]+){0,6} (?:quiz|test|assessment|assignment)/;
  return outOf || (!isOfWork.test(after) && /accura|correct|trials|\bopp|attempts/.test(text))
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
  if (/^(?:[-–:/]|st\b|nd\b|rd\b|th\b|\w)/.test(after)) return null;
  if (mention.isPercent) {
    const isOfOccasions = /^ of (?:\w+ ){0,2}(?:days|sessions|observations|weeks)/.test(after);
    return value > 100 ? null : level(shareMeasure(text, mention), isOfOccasions ? RANK.tries : RANK.percent);
  }
  const hasRubric = /rubric|\bscale|\brating/.test(text);
  if (hasRubric && (isScore(mention) || (follows(/ to (?:an? )?$/, mention) && !THINGS.test(after))))
    return level(rubricIn(text, mention), RANK.score);
  if (outOf !== null) {
    if (value > outOf || outOf === 0 || /^ (?:inch|cup|mile|of)\b/.test(after)) return null;
    return level(
      shareMeasure(text, mention),
      TRIES.test(after) ? RANK.tries : RANK.share,
      percentOf(value, outOf),
    );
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
  const isIncident = after !== '' && INCIDENTS.test(after.replace(/^ or \w+/, ''));
  if (counted?.seconds === 3600) return level('hourly_rate', RANK.score);
  if (counted?.seconds === 60) {
    if (isIncident || !counted.things) return level('rate', RANK.score);
    return level('number', RANK.score, value, `${counted.things.trim().replace(/ly$/, '')} per minute`);
  }
  const isHelp = HELP.test(after);
  if (isIncident || isHelp || PER_PERIOD.test(after)) {
    // A score equal to the target meets it, so "fewer than 3" is a target of 2.
    const count = value > 0 && follows(/(?<!no )\b(?:fewer|less) than $/, mention) ? value - 1 : value;
    if (isHelp && !PER_PERIOD.test(after))
      return direction === 'decrease' ? level('frequency', RANK.help, count) : null;
    return level('frequency', direction === 'decrease' && !isHelp ? RANK.score : RANK.count, count);
  }
  const unit = things || (THINGS.exec(after.replace(/^ or \w+/, ''))?.[0].trim() ?? '');
  const isSize = /^(?:step|digit|syllable|point|inch|piece|paragraph|sentence|grade) /.test(unit);
  if (!unit || isSize || (!direction && (value === 1 || follows(/\b(?:with|using|on|from) $/, mention))))
    return null;
  const isAmount =
    /^(?:feet|ft|yards|meters|inches)\b|\b(?:errors?|miscues?|sequences|digits correct)\b/.test(unit);
  return level(
    'number',
    isAmount || counted ? RANK.amount : direction ? RANK.bounded : RANK.plain,
    value,
    unit,
  );
}
