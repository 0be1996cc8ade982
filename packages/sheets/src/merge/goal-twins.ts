import { goalTitle, groupBy, type Entry, type Goal } from '@iep/domain';
import { areTelling, isRetyped, shareEntries, sharedScores, wordingKey } from './likeness';
import type { Home, Homes, Merge } from './merge';

function keyed({ goals, entries }: { goals: Goal[]; entries: Entry[] }) {
  const byGoal = groupBy(entries, ({ goalId }) => goalId);
  return goals.map((goal) => ({
    goal,
    text: wordingKey(goal.text),
    title: wordingKey(goalTitle(goal)),
    entries: byGoal.get(goal.id) ?? [],
  }));
}

type Keyed = ReturnType<typeof keyed>[number];
type Test = (one: Keyed, twin: Keyed) => boolean;

const shareScores: Test = (one, twin) => sharedScores(one.entries, twin.entries).share > 1 / 2;

/** Two goals may well get one or two of the same scores, so then the wording must be close too. */
const isRewordedInFile: Test = (one, twin) => {
  const { values, share } = sharedScores(one.entries, twin.entries);
  return isRetyped(one.text, twin.text) ? share > 1 / 2 : share >= 3 / 4 && areTelling(values);
};

const isRewordedHere: Test = (one, twin) => twin.goal.version > 1 && shareEntries(one.entries, twin.entries);

const namesByTitle: Test = (one, twin) => one.text === twin.title;

/** Surer tests go first. A shared title is none of them, when each goal has wording of its own. */
const TESTS: Test[] = [
  (one, twin) => one.goal.id === twin.goal.id,
  (one, twin) => one.text === twin.text && one.title === twin.title && one.goal.measure === twin.goal.measure,
  (one, twin) => one.text === twin.text,
  (one, twin) => namesByTitle(one, twin) && shareScores(one, twin),
  namesByTitle,
  (one, twin) => one.title === twin.text,
  isRewordedHere,
  isRewordedInFile,
];

/**
 * The stored goals that each found goal is, at most one in each IEP. An `unclear` one is only a title, which
 * several stored goals have.
 */
export function findTwins({ found, stored }: Merge, homes: Homes) {
  const [sought, free] = [keyed(found), new Set(keyed(stored))];
  const twins = new Map(found.goals.map((goal) => [goal, new Map<Home, Goal>()]));
  const unclear = new Set<Goal>();
  for (const test of TESTS) {
    for (const one of sought) {
      for (const home of homes.get(one.goal.iepId) ?? []) {
        if (twins.get(one.goal)?.has(home)) continue;
        const [twin, another] = [...free].filter((other) => other.goal.iepId === home.id && test(one, other));
        if (!twin) continue;
        if (another && test === namesByTitle && !home.isClosed) unclear.add(one.goal);
        else free.delete(twin);
        twins.get(one.goal)?.set(home, twin.goal);
      }
    }
  }
  return { twins, unclear };
}
