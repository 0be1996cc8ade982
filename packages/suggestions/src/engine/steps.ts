import type { Direction } from '@iep/domain';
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
  if (usual && mayUseTemplate && (!behavior || VAGUE.test(behavior))) {
    return { condition: condition || usual.condition, behavior: usual.behavior };
  }
  if (behavior) return { condition, behavior };
  const words = [...goal.text];
  const quote =
    words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE).join('')}…` : mended(goal.text);
  return { condition: '', behavior: `show the skill described as “${quote}”` };
}

/** Gives a condition to a task that has none. */
export const inSetting = (task: Step, skill: MatchedSkill | null, direction: Direction): Step =>
  task.condition || HAS_CONDITION.test(task.behavior)
    ? task
    : {
        ...task,
        condition:
          skill?.setting ?? (direction === 'increase' ? 'given the opportunity' : 'during the school day'),
      };

const added = (condition: string, help: string) =>
  condition ? `${condition.replace(', and ', ', ')}, and ${help}` : help;

const AIDS =
  /\b(?:organizer|checklist|timer|[a-z-]{3,} (?:line|chart|card|map|blocks|strips|frames?|paper|bank|tiles))\b/g;

/** Whether the goal already gives an aid that the support names, which would then be no added help. */
const isGiven = (support: string, { condition, behavior }: Step) =>
  support.match(AIDS)?.some((aid) => `${condition} ${behavior}`.toLowerCase().includes(aid));

/** The goal's task with more help (0) or less (1). */
export function supportedStep(
  task: Step,
  skill: MatchedSkill | null,
  fade: 0 | 1,
  easePrompts: boolean,
): Step {
  const support =
    skill && !isGiven(skill.supports[fade], task) ? skill.supports[fade] : GENERAL_SUPPORTS[fade];
  const ease = (part: string) =>
    eased(/practic/.test(support) ? asPracticed(part) : part, easePrompts ? 2 - fade : 0);

  return { condition: added(ease(task.condition), support), behavior: ease(task.behavior) };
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
      help ? { ...step, condition: added(step.condition, eased(help, 3 - index)) } : step,
    );
}
