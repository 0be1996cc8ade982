import type { Area } from '@iep/domain';
import { SKILL_AREAS } from '../templates';
import type { ScoredBy, Skill } from '../templates/skill';
import type { GoalWords } from './read-goal';
import { isVerb } from './verbs';

export interface MatchedSkill extends Skill {
  area: Area;
  setting: string;
  scoredBy: ScoredBy;
}

/** Lowercase words and single spaces, with any speech sound such as /r/ as the word "SOUND". */
const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/(?<!\w)\/[^\s/\d]{1,4}\/(?!\w)/g, ' SOUND ')
    .replace(/['’]s\b/g, '')
    .replace(/[^a-zA-Z\d]+/g, ' ')
    .trim();

function anyForm(word: string): string {
  if (word === '_') return '\\w+(?: \\w+)?';
  if (word.length < 3 && !/^[gd]o$/.test(word)) return word;
  if (word.endsWith('e')) return `${word.slice(0, -1)}(?:e|es|ed|ing)`;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}(?:y|ies|ied|ying)`;
  return `${word}(?:s|es|${word.slice(-1)}?(?:ed|ing))?`;
}

const anyOf = (phrases: string) =>
  `(?:${phrases
    .split('|')
    .map((phrase) => phrase.trim().split(' ').map(anyForm).join(' '))
    .join('|')})\\b`;

export const mentions = (text: string, phrases: string) =>
  new RegExp(`\\b${anyOf(phrases)}`).test(wordsOf(text));

const MATCHERS = SKILL_AREAS.flatMap(({ skills, ...ofArea }) =>
  skills.map((skill) => ({
    skill: { ...ofArea, ...skill },
    unless: skill.unless ? new RegExp(`\\b${anyOf(skill.unless)}`) : null,
    cues: skill.cues.map((cue) => {
      const [verbs = '', ...objects] = cue.split('>').map((part) => part.trim());
      return {
        // "Divide and read" has two main verbs.
        verb: new RegExp(`^(?:\\w+ (?:and|or) )?${anyOf(verbs)}`),
        objects: objects.map((words) => new RegExp(`\\b${anyOf(words)}`)),
      };
    }),
  })),
);

/** Where the skill ends and its setting, purpose or topic begins. */
const ASIDE =
  /\b(?:instead of|rather than|without|during|when|whenever|while|after|before|given|in order to|so that|about|regarding|related to|needed|following (?:an?|the) |across|(?<!ask |wait |asking )for (?:a|an|the|his|her|their)\b|(?:in|at|for) (?:\w+ )?(?:class|math|reading|science|art|music|gym|pe|lunch|recess)\b(?! (?:problem|fact|passage)))/;
const LEAD_IN =
  /^(?:(?!(?:app|comp|multip|rep|supp|re|tal)ly)\w+ly (?:and )?|(?:demonstrate|show|improve|increase) (?:\w+ )?ability to |continue to )+/;
/** An object that only points back to the material in the condition: "read them", "solve the problems". */
const POINTS_BACK =
  /^(?:\w+ (?:and|or) )?\w+(?: (?:\d+|of|out|at least|the|all|aloud|and|or|wh\w*))* (?:them|it|each|these|words?|problems|items|questions|total|value|products?|quotients?|sums?|answers?|with(?:in)? \d|in \d)|^\w+$/;

function focusOf(words: string): string {
  const task = words.replace(LEAD_IN, '');
  const end = task.slice(1).search(ASIDE);
  const all = (end < 0 ? task : task.slice(0, end + 1)).trim().split(' ').slice(0, 18);
  // A later verb's objects say nothing about the main verb: "count carbs and report the total".
  const nextVerb = all.findIndex(
    (word, index) =>
      index > 2 &&
      all[index - 1] === 'and' &&
      isVerb(word) &&
      !/^(?:order|answer|point|name|turn|work|play)$/.test(word),
  );
  return (nextVerb < 0 ? all : all.slice(0, nextVerb - 1)).join(' ');
}

/** Where skills of several areas fit, the area that the goal names first is taken. */
function nearestSkill(focus: string, reach: string, wholeGoal: string): MatchedSkill | undefined {
  const fits = MATCHERS.flatMap(({ skill, cues, unless }) => {
    const places = cues
      .filter(({ verb }) => verb.test(focus))
      .map(({ objects }) => objects.map((object) => reach.search(object)))
      .filter((found) => !found.includes(-1))
      .map((found) => Math.min(reach.length, ...found));
    return places.length && !unless?.test(wholeGoal) ? [{ skill, place: Math.min(...places) }] : [];
  });
  const [nearest] = [...fits].sort((a, b) => a.place - b.place);
  // Within an area, the templates' own order says which skill is the narrower.
  return fits.find(({ skill }) => skill.area === nearest?.skill.area)?.skill;
}

/** The skill is decided by the goal's main verb and what it acts on. Conditions never decide it. */
export function matchSkill(
  { text, condition, behavior }: GoalWords,
  unit: string | null,
): MatchedSkill | null {
  const words = behavior ? wordsOf(behavior) : `improve ${wordsOf(text)}`;
  const wholeGoal = wordsOf(text);
  // In "improve fine motor skills by cutting", and "use a number line to add", the skill comes second.
  const [, means] =
    /^(?:\w+ly )?(?:improve|increase|demonstrate|develop|show)\b.{0,80}? by (\w+(?:ing|ly) .*)/.exec(words) ??
    [];
  const [, purpose] = /^(?:\w+ly )?(?:use|apply)\b.{0,60}? to (.*)/.exec(words) ?? [];
  const givesMaterial = /^(?:when )?(?:given|shown|presented)|^after (?:\w+ly )?reading/.test(condition);
  for (const part of [means ?? words, purpose]) {
    if (!part) continue;
    const focus = focusOf(part);
    const material = givesMaterial && POINTS_BACK.test(focus) ? wordsOf(condition) : '';
    const skill = nearestSkill(focus, `${focus} ${wordsOf(unit ?? '')} ${material}`, wholeGoal);
    if (skill) return skill;
  }
  return null;
}
