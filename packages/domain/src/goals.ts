import type { CalendarDate } from './dates';
import type { Scale } from './measures';
import { formatMostHelp } from './prompts';
import type { Goal, MasteryRule, Objective, Plan } from './schemas/record';
import { plainText } from './text/rich-text';
import type { Direction } from './vocabulary';

const TITLE_LENGTH = 48;
/** What a cut leaves of a phrase, such as the "in 4 of" of "in 4 of 5 sessions". */
const DANGLING =
  /[,;:]? (?:(?:across|in|on|over)(?: \d+)(?: out)?(?: of(?: \d+)?)?|(?:across|and|as|at|by|for|from|in|of|on|or|to|with)(?: an?| the)?)$/;

/** The goal's own short title, or else the opening words of its text. Long goals all open alike, so those start at what the student will do. */
export function goalTitle({ title, text }: Pick<Goal, 'title' | 'text'>): string {
  if (title) return title;
  const whole = plainText(text).replace(/\s+/g, ' ').trim().replace(/\.$/, '');
  const action =
    whole.length > TITLE_LENGTH ? /\bwill (?!will\b)(?:be able to )?(\S)(.+)/u.exec(whole) : null;
  const characters = [...(action ? `${action[1]?.toUpperCase()}${action[2]}` : whole)];
  if (characters.length <= TITLE_LENGTH) return characters.join('');
  const opening = characters.slice(0, TITLE_LENGTH).join('');
  return `${opening.replace(/[,;:]? \S*$/, '').replace(DANGLING, '')}…`;
}

export const needsSetup = (goal: Goal): boolean => goal.measure === null || goal.target === null;

export const goalsOf = ({ goals }: Plan, iepId: string): Goal[] =>
  goals.filter((goal) => goal.iepId === iepId);

/** What a goal or one of its objectives is judged against, with every default filled in. */
export interface Aim extends Scale {
  direction: Direction;
  baseline: number | null;
  target: number | null;
  mastery: MasteryRule;
  instructionChanges: Goal['instructionChanges'];
  /** The aim line runs from the baseline on `startDate` to the target on `dueDate`. */
  startDate: CalendarDate;
  dueDate: CalendarDate;
}

export function aimOf({ ieps }: Plan, goal: Goal, objective?: Objective): Aim {
  const iep = ieps.find(({ id }) => id === goal.iepId);
  if (!iep) throw new Error('A goal belongs to an IEP that is missing from its record.');
  // An objective may be a different task, so it does not borrow the goal's baseline or target.
  const { baseline, target } = objective ?? goal;
  return {
    measure: goal.measure,
    unit: goal.unit,
    direction: goal.direction,
    baseline,
    target,
    mastery: goal.mastery,
    instructionChanges: goal.instructionChanges,
    startDate: goal.startDate ?? iep.startDate,
    dueDate: objective?.dueDate ?? goal.dueDate ?? iep.endDate,
  };
}

function formatWindow({ n, of, by }: MasteryRule): string {
  if (of === 1) return by === 'days' ? 'the last day with a score' : 'the last scored entry';
  return `${n} of the last ${of} ${by === 'days' ? 'days with a score' : 'scored entries'}`;
}

/** "3 of the last 3 scored entries, with no help" */
export const formatMastery = (rule: MasteryRule): string =>
  formatWindow(rule) + (rule.mostHelp ? `, ${formatMostHelp(rule.mostHelp)}` : '');
