import { AREA_LABELS, readGoalWording, searchKey, type Area } from '@iep/domain';
import { suggestObjectives } from './engine';
import { uncapitalized } from './engine/grammar';
import { withParticulars } from './engine/particulars';
import { SKILL_AREAS } from './templates';

/** A whole goal for one skill, about "the student", for a team to individualize. */
export interface BankGoal {
  area: Area;
  title: string;
  /** The goal without its time frame and criterion. */
  task: string;
  text: string;
}

const USUAL_CRITERIA = {
  accuracy: 'with 80% accuracy in 4 of 5 sessions',
  opportunities: 'in 80% of opportunities in 4 of 5 sessions',
};

const AREA_ORDER = Object.keys(AREA_LABELS);

const BANK = SKILL_AREAS.flatMap(({ area, skills, scoredBy }) =>
  skills.map((skill) => {
    const task = withParticulars(skill.task, skill.name) ?? skill.task;
    const criterion = skill.criterion ?? USUAL_CRITERIA[skill.scoredBy ?? scoredBy];
    const text = `By the end of the IEP year, ${uncapitalized(task)}${/^\w+ing /.test(criterion) ? ',' : ''} ${criterion}.`;
    const words = searchKey([skill.name, AREA_LABELS[area], task, ...skill.cues].join(' ')).split(/\W+/);
    return { goal: { area, title: skill.name, task, text }, words };
  }),
).sort(
  ({ goal: a }, { goal: b }) =>
    AREA_ORDER.indexOf(a.area) - AREA_ORDER.indexOf(b.area) || a.title.localeCompare(b.title),
);

/** The goals in which every word of the query begins a word, with matches in the title first. */
export function findBankGoals(query: string, area: Area | null = null): BankGoal[] {
  const wanted = searchKey(query).split(/\W+/).filter(Boolean);
  const inTitle = ({ title }: BankGoal) => Number(wanted.every((word) => searchKey(title).includes(word)));
  return BANK.filter(
    ({ goal, words }) =>
      (area === null || goal.area === area) &&
      wanted.every((start) => words.some((word) => word.startsWith(start))),
  )
    .map(({ goal }) => goal)
    .sort((a, b) => inTitle(b) - inTitle(a));
}

export function bankObjectives({ text }: BankGoal): { text: string; target: number }[] {
  const { measure, unit, baseline, target, direction } = readGoalWording(text);
  return measure ? suggestObjectives({ goal_text: text, measure, unit, baseline, target, direction }) : [];
}
