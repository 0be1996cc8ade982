import type { Role } from './matrix';
import type { Marks } from './record';
import type { School } from './school';

export const MARKS = {
  name: 'quillon',
  /** In the one goal that the link is for. */
  goal: 'linkedgoal',
  /** The school, district ID, other goals, services, entries and comments. */
  team: 'teamonly',
  /** The student's note, reviews, invites, links, groups, imports and corrections. */
  owner: 'owneronly',
  report: 'standingreport',
  endedReport: 'endedreport',
  /** Throughout the record of another student of the same owner. */
  classmate: 'classmatemark',
  /** Throughout the record of the stranger's own student. */
  otherTeams: 'otherteammark',
};
type Mark = keyof typeof MARKS;

export const markedAs = (mark: string) =>
  Object.fromEntries(Object.keys(MARKS).map((part) => [part, mark])) as Marks;

const SHARED: Mark[] = ['name', 'goal', 'team', 'report', 'endedReport'];

/** All that each role may ever be told. */
export const TOLD: Record<Role, Mark[]> = {
  Owner: [...SHARED, 'owner', 'classmate'],
  Contributor: SHARED,
  Family: ['name', 'report'],
  Link: ['goal'],
  Revoked: [],
  Lapsed: [...SHARED, 'owner', 'classmate'],
  Stranger: ['otherTeams'],
  'Signed out': [],
};

/** The marks in a reply. A secret counts as `owner` or `nobody`, and another student's id as their mark. */
export function marksIn(text: string, { secrets, classmate }: School): string[] {
  const sought = [
    ...Object.entries(MARKS),
    ...Object.entries(secrets).flatMap(([mark, words]) => words.map((word) => [mark, word])),
    ['classmate', classmate.id],
  ];
  const lowered = text.toLowerCase();
  return sought.filter(([, word]) => lowered.includes(word.toLowerCase())).map(([mark]) => mark);
}
