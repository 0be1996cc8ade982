import { mended } from './grammar';
import { asPracticed, eased, GENERAL_SUPPORTS, helpAllowed } from './help';
import { mentions, type MatchedSkill } from './match-skill';
import { withParticulars } from './particulars';
import type { GoalWords } from './read-goal';

/** One objective before its level is written in. */
export interface Step {
  condition: string;
  behavior: string;
}

const LONGEST_QUOTE = 160;
const HAS_CONDITION = /\b(?:given|when|whenever|during|after|before|while|upon|throughout)\b/i;
/** "Improve reading comprehension" names nothing that can be observed. */
const VAGUE =
  /^(?:improve|increase|develop|strengthen|work on)(?: (?!by\b|of\b)[a-z’'-]+){1,4}?(?:$|,| (?:to|with|from|in|on) (?:at least )?\d)/i;

function stepFrom(sentence: string, { text }: GoalWords): Step | null {
  const [condition, behavior] = withParticulars(sentence, text)?.split(', the student will ') ?? [];
  return condition && behavior ? { condition, behavior } : null;
}

/** The goal's own task, which every set of objectives ends on. */
export function finalStep(goal: GoalWords, skill: MatchedSkill | null, mayUseTemplate: boolean): Step {
  const usual = skill && stepFrom(skill.task, goal);
  const { condition, behavior } = goal;
  if (usual && (!behavior || (mayUseTemplate && VAGUE.test(behavior)))) {
    return { condition: condition || usual.condition, behavior: usual.behavior };
  }
  if (!behavior) {
    const words = [...goal.text];
    const quote =
      words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE).join('')}…` : mended(goal.text);
    return { condition: 'given the opportunity', behavior: `show the skill described as “${quote}”` };
  }
  if (condition || HAS_CONDITION.test(behavior)) return { condition, behavior };
  return { condition: usual?.condition ?? 'given the opportunity', behavior };
}

const keyWords = (phrase: string) => phrase.match(/[a-z-]{5,}/g)?.filter((word) => word !== 'after') ?? [];

/** The goal's task with more help (0) or less (1). */
export function supportedStep(
  task: Step,
  skill: MatchedSkill | null,
  fade: 0 | 1,
  easePrompts: boolean,
): Step {
  const own = `${task.condition} ${task.behavior}`.toLowerCase();
  const words = keyWords(skill?.supports[fade] ?? '');
  const isAlreadyGiven = 2 * words.filter((word) => own.includes(word)).length >= words.length;
  const support = skill && !isAlreadyGiven ? skill.supports[fade] : GENERAL_SUPPORTS[fade];
  const ease = (part: string) =>
    eased(/practice/.test(support) ? asPracticed(part) : part, easePrompts ? 2 - fade : 0);
  const condition = ease(task.condition).replace(/^given the opportunity$/, '');
  return { condition: condition ? `${condition}, and ${support}` : support, behavior: ease(task.behavior) };
}

/** The two hardest of the skills that lead up to this goal. */
export function leadUpSteps(goal: GoalWords, skill: MatchedSkill): Step[] {
  const help = helpAllowed(goal.text);
  return skill.leadUps
    .flatMap((leadUp) =>
      typeof leadUp === 'string' ? leadUp : mentions(goal.text, leadUp.unless) ? [] : leadUp.step,
    )
    .flatMap((sentence) => stepFrom(sentence, goal) ?? [])
    .slice(-2)
    .map((step, index) =>
      help ? { ...step, condition: `${step.condition}, and ${eased(help, 3 - index)}` } : step,
    );
}
