import { countOf, formatMostHelp, formatNumber, type MasteryRule, type PromptLevel } from '@iep/domain';
import type { AimFacts, Change, Doubt, LevelFacts } from '../narrative-facts';

const BASES = {
  latest: 'the latest score',
  scores: 'the middle of the last three scores',
  days: 'the middle of the last three daily totals',
};

function current({ level, now, helped, taken, lowerIsBetter }: LevelFacts): string {
  if (level.basis === 'answers')
    return `scored ${now} in ${level.count} of the last ${level.of} checks${taken ? `, up to ${taken.to}` : ''}`;
  // A median belongs to no one date.
  const dates = !taken
    ? ''
    : level.basis === 'latest' || taken.from === taken.to
      ? `, taken on ${taken.to}`
      : `, taken from ${taken.from} to ${taken.to}`;
  const limited = helped ? ` counting only work ${formatMostHelp(helped.limit)}, as this goal does` : '';
  return `${taken ? 'was' : 'is now'} at ${now}${limited} (${BASES[level.basis]}${dates}${lowerIsBetter ? '; lower is better' : ''})`;
}

function level(facts: LevelFacts): string {
  const { name, start, helped, overHelped } = facts;
  const began = start ? `began ${start.isBaseline ? 'at' : 'with a first score of'} ${start.value} and ` : '';
  const help = helped
    ? `, or ${helped.value} with more help`
    : overHelped
      ? ', which includes more help than this goal allows'
      : '';
  return `${name} ${began}${current(facts)}${help}.`;
}

const reach = ({ target, due, holding }: AimFacts) =>
  holding ? `keep to the target of ${target} through ${due}` : `reach the target of ${target} by ${due}`;

const DOUBTS: Record<Doubt, string> = {
  few_scores: 'There are too few scores so far',
  few_days: 'The scores come from too few days',
  uneven: 'The scores go up and down too much so far',
  slipping: 'The scores have been slipping, so more are needed',
  helped: 'Too many scores came with more help than the goal allows',
  no_gain_yet: 'The scores show no steady improvement yet, and more are needed',
};

const CHANGES = { better: 'That is an improvement, but', flat: 'The scores show no steady improvement, and' };

const onlyCounts = (limit: PromptLevel | null) =>
  limit ? `, and only work ${formatMostHelp(limit)} counts toward the target` : '';

export const narrative = {
  level,
  points: (rating: string) => `${rating} points`,
  howOften: (answer: string, { n, of, by }: MasteryRule) =>
    `${answer} ${by === 'days' ? 'on' : 'in'} ${n} of ${of} ${by === 'days' ? 'days' : 'checks'}`,
  aim: (aim: AimFacts) => `The goal is to ${reach(aim)}.`,
  onTrack: (aim: AimFacts) => `At this pace ${aim.name} is likely to ${reach(aim)}.`,
  atTarget: ({ name, target, due }: AimFacts) =>
    `${name} is working at the target of ${target} or better, and is on track for ${due}.`,
  lowScore: (date: string, by: MasteryRule['by']) =>
    `One ${by === 'days' ? 'day' : 'score'}, on ${date}, fell short, so the goal does not count as met for now.`,
  behind: (aim: AimFacts, change: Change) =>
    `${change ? `${CHANGES[change]} at` : 'At'} this pace ${aim.name} is unlikely to ${reach(aim)}.`,
  close: (aim: AimFacts) => `At this pace ${aim.name} would fall short, but could still ${reach(aim)}.`,
  cannotTell: (aim: AimFacts, doubt: Doubt) =>
    `${DOUBTS[doubt]} to tell whether ${aim.name} will ${reach(aim)}.`,
  pastDue: ({ name, target, due }: AimFacts, change: Change) =>
    `${change ? `${CHANGES[change]} ` : ''}${name} is not meeting the target of ${target}, due ${due}.`,
  nearAfterDue: ({ target, due }: AimFacts) => `The scores are near the target of ${target}, due ${due}.`,
  met: ({ name, target }: AimFacts, date: string) =>
    `${name} met the target of ${target} on ${date}, and the goal still counts as met.`,
  metAndClosed: ({ name, target }: AimFacts, date: string) =>
    `${name} met the target of ${target} on ${date}, and the team has closed this goal.`,
  closed: ({ target }: AimFacts, as: 'mastered' | 'discontinued') =>
    as === 'mastered'
      ? `The team has closed this goal as mastered, though these scores do not show the target of ${target} being met steadily.`
      : `The team has discontinued this goal, which had a target of ${target}.`,
  closedUnjudged: 'The scores that were taken are not enough to judge progress.',
  metBefore: ({ name, target }: AimFacts, date: string) =>
    `${name} met the target of ${target} on ${date}, and new scores are needed to show that this has lasted.`,
  noTarget: 'This goal has no target to compare scores with.',
  lapsed: (name: string, date: string) =>
    `${name} met the target on ${date}, but has not kept to it in the latest scores.`,

  unaided: (name: string, percent: number, limit: PromptLevel | null) =>
    `The scores include work done with help: in these dates ${name} did ${percent}% with none${onlyCounts(limit)}.`,
  helped: (name: string, prompted: number, scored: number, limit: PromptLevel | null) =>
    `${name} had help for ${formatNumber(prompted)} of ${countOf(scored, 'score')} in these dates${onlyCounts(limit)}.`,
  objectivesMet: (name: string, met: number, all: number) =>
    `${name} has met ${met} of ${countOf(all, 'objective')} (smaller steps toward this goal).`,
  changed: (date: string, label: string) => `The team changed how it teaches this on ${date} (“${label}”).`,

  notBegun: (name: string) => `No work by ${name} on this goal has been recorded yet.`,
  startsLater: (date: string) => `Work on this goal starts on ${date}.`,
  noScores: 'No scores were recorded for this goal in these dates, so progress cannot be judged.',
  onlyObjectives:
    'In these dates only this goal’s objectives (smaller steps) were scored, so the goal as a whole cannot be judged yet.',
};
