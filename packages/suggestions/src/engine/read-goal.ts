import { goalWords, pattern, TIME_FRAME, WILL } from '@iep/domain/wording';
import { mended, uncapitalized } from './grammar';
import { asCommand } from './verbs';

/** A goal's sentence taken apart: "{condition}, the student will {behavior}". */
export interface GoalWords {
  text: string;
  condition: string;
  /** With the goal's own criterion in place. Null when the text is not a sentence that can be continued. */
  behavior: string | null;
}

// Together with a support and a criterion, these stay within an objective's limit.
const LONGEST_CONDITION = 220;
const LONGEST_BEHAVIOR = 480;

/** An objective has its own due date, and its level is a step, so the goal's date and baseline are left out. */
const NOT_FOR_OBJECTIVES = [
  TIME_FRAME.source,
  '\\bas (?:measured|documented|recorded|observed|assessed|determined) (?:by|on|in|through|with)\\b(?:(?! will ).)*$',
  '\\((?:current|baseline|from|up from|down from|CCSS)[^)]{0,80}\\)',
  ',? (?:(?:up|down|improving|increasing|decreasing) from|from a baseline of|baseline\\b)(?:(?! to \\w)[^,;]){0,60}(?=[,;]|$)',
].map((source) => pattern(source, 'gi'));

const SUBJECT = /(?:\bthe )?\b(?:student|child|learner)\b(?!['’])|\b(?:s?he|they)\b/gi;
const OPENS_A_CONDITION =
  /^(?:\w+(?:ing|ed)|given|shown|told|when|whenever|after|before|in|on|at|with|without|within|while|upon|across|throughout|for|from|if|once|as|each|every|over|under|instead|rather|to)\b/i;

function sentenceOf(text: string): string {
  const sentences = text.split(/(?<!\b(?:Mrs?|Ms|Dr|e\.g|i\.e|vs|[A-Z]))[.!?] (?=[A-Z])/);
  const withWill = sentences.filter((sentence) => WILL.test(sentence));
  const sentence =
    withWill.find((one) => /\bstudent,? will\b/i.test(one)) ?? withWill[0] ?? sentences[0] ?? '';
  const unlabeled = sentence.replace(/^(?:[-•]|\d{1,2}[.)]) |^(?:(?!will)[\w #/&.-]){1,30}: /i, '');
  return mended(NOT_FOR_OBJECTIVES.reduce((rest, part) => rest.replace(part, ''), mended(unlabeled)));
}

/** What comes before "will", without the subject, which may be a name. */
function conditionIn(opening: string): string {
  const subject = [...opening.matchAll(SUBJECT)].find(({ 0: found, index }) => {
    const rest = opening.slice(index + found.length);
    return rest.trim() === '' || (index === 0 && rest.startsWith(','));
  });
  const rest = subject
    ? opening.slice(0, subject.index) + opening.slice(subject.index + subject[0].length)
    : opening.trim().replace(/(?<=^|, )(?:[^\s,]+ ){0,2}[^\s,]+$|(?<= )[^\s,]+$/, '');
  const condition = uncapitalized(mended(rest));
  return OPENS_A_CONDITION.test(condition) ? condition : '';
}

function shortened(text: string, longest: number): string {
  if (text.length <= longest) return text;
  const kept = text.slice(0, longest);
  const clauseEnd = Math.max(kept.lastIndexOf(', '), kept.lastIndexOf('; '), kept.lastIndexOf(' and '));
  return mended(kept.slice(0, clauseEnd > 0 ? clauseEnd : Math.max(0, kept.lastIndexOf(' '))));
}

function partsOf(sentence: string): [condition: string, behavior: string | null] {
  const from = Math.max(0, sentence.search(/\bstudent,? will\b/i));
  const will = WILL.exec(sentence.slice(from));
  if (!will) {
    const [, condition = '', rest = ''] =
      /^(?:((?:given|when|during|after|using)\b.*?), )?(.*)$/i.exec(sentence) ?? [];
    return [
      uncapitalized(condition),
      asCommand(rest.replace(/^(?:(?:the )?student )?(?:can |(?:is able |needs )?to )?/i, '')),
    ];
  }
  const condition = conditionIn(sentence.slice(0, from + will.index));
  const rest = uncapitalized(mended(sentence.slice(from + will.index + will[0].length)));
  const [, aside, afterAside] = /^((?:given|when|with|during|after|using|in)\b[^,]*), (.*)$/.exec(rest) ?? [];
  const behavior = afterAside ?? rest;
  return [[condition, aside].filter(Boolean).join(', '), /^[a-z]{2}/i.test(behavior) ? behavior : null];
}

export function readGoal(goalText: string): GoalWords {
  const plain = goalWords(goalText);
  const text = /[a-z]/.test(plain.replace(/the student/gi, '')) ? plain : plain.toLowerCase();
  const [condition, behavior] = partsOf(sentenceOf(text));
  return {
    text,
    condition: shortened(condition, LONGEST_CONDITION),
    behavior: (behavior && shortened(behavior, LONGEST_BEHAVIOR)) || null,
  };
}
