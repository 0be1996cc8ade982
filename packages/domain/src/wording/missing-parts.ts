import { TIME_FRAME } from './dates';
import { readGoalWording } from './read-wording';
import { behaviorIn, goalWords } from './words';

export interface GoalPart {
  name: 'condition' | 'behavior' | 'criterion' | 'time_frame';
  label: string;
  hint: string;
}

const CONDITION =
  /\b(?:given|when|whenever|during|after|before|while|upon|throughout|using|shown|presented|provided|following|instead of|with (?:an?|the|access|visual|verbal)|(?:in|at|on|across) (?:[a-z0-9-]+ ){0,3}(?:class(?:room)?|settings?|groups?|conversations?|activit(?:y|ies)|lunch|recess|school|community|therapy|playground|sink|site|store|arrival|dismissal))\b|^(?:in|at|on) [^,]{3,80},/;
const UNSEEN =
  /^(?:\w+ly |better )?(?:understand|know|learn|appreciate|feel|enjoy|think|believe|realize|try|become|be (?:more|less|aware|better)|do better|get better|work on|behave|make progress|improve|increase|develop|enhance|strengthen|gain|(?:demonstrate|show) (?:\w+ ){0,2}(?:understanding|knowledge|awareness|improve\w+|growth))s?\b/;
/** "Improve fluency by reading aloud" goes on to say what will be seen. */
const SHOWN_BY = /\bby (?:\w+ly )?\w+ing\b|\b(?:ability|skills?|in order) to [a-z]/;
const SOME_CRITERION = /\d%|\b(?:every time|each time|all (?:trials|opportunities))\b/;
const SOME_TIME_FRAME = /\bannual review\b|\b(?:for|in|during) (?:the|this) (?:\S+ )?(?:school|iep) year\b/;

/** Which of the four parts of a measurable goal its wording seems to lack. None for an empty text. */
export function missingGoalParts(goalText: string): GoalPart[] {
  const words = goalWords(goalText).toLowerCase();
  if (words === '') return [];
  const undated = words.replace(TIME_FRAME, '').replace(/^[ ,]+/, '');
  const behavior = behaviorIn(undated);
  const { measure, target } = readGoalWording(goalText);
  // A count or a time is of something that can be seen, whatever the verb.
  const isCounted = measure !== null && !['trials', 'percent', 'yes_no'].includes(measure);
  const parts: (GoalPart | false)[] = [
    !CONDITION.test(undated) && {
      name: 'condition',
      label: 'a condition',
      hint: 'Say when or with what, such as “Given a 2nd-grade passage”.',
    },
    (!/^[a-z]{2}/.test(behavior) || (UNSEEN.test(behavior) && !SHOWN_BY.test(behavior) && !isCounted)) && {
      name: 'behavior',
      label: 'an observable behavior',
      hint: 'Say what someone can see or hear, such as “will read aloud”.',
    },
    target === null &&
      !SOME_CRITERION.test(behavior) && {
        name: 'criterion',
        label: 'a criterion',
        hint: 'Say how well, such as “with 80% accuracy in 4 of 5 sessions”.',
      },
    words.search(TIME_FRAME) < 0 &&
      !SOME_TIME_FRAME.test(words) && {
        name: 'time_frame',
        label: 'a time frame',
        hint: 'Say by when, such as “By the end of the IEP year”.',
      },
  ];
  return parts.filter((part) => part !== false);
}
