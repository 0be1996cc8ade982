import { goalDatesProblem, goalTitle, MEASURES, type Goal, type Measure, type Scale } from '@iep/domain';
import { groupBy } from '../grouping';
import { pool, shareEntries, wordingKey } from './likeness';
import { ARCHIVED_FIX, usualHome, type Home, type Homes, type Merge } from './merge';
import { fitsScale, scaleOf } from './scales';

/** The stored or added goal that takes a found goal's entries in one IEP. */
interface GoalPlace {
  home: Home;
  id: string;
  measure: Measure | null;
  /** By the found objective's id. */
  objectiveIds: Map<string, string>;
}

/** By the found goal's id. A goal that was carried over has a place in each IEP. */
export type GoalPlaces = Map<string, GoalPlace[]>;

/** The stored goals that each found goal is, at most one in each IEP. Surer tests go first. */
function findTwins({ found, stored }: Merge, homes: Homes) {
  const [foundEntries, storedEntries] = [found, stored].map(({ entries }) =>
    groupBy(entries, ({ goalId }) => goalId),
  );
  const keysOf = (goal: Goal) => ({ text: wordingKey(goal.text), title: wordingKey(goalTitle(goal)) });
  type Keyed = ReturnType<typeof keysOf> & { goal: Goal };
  const keyed = (goals: Goal[]) => goals.map((goal): Keyed => ({ goal, ...keysOf(goal) }));
  const tests: ((one: Keyed, twin: Keyed) => boolean)[] = [
    (one, twin) => one.goal.id === twin.goal.id,
    (one, twin) =>
      one.text === twin.text && one.title === twin.title && one.goal.measure === twin.goal.measure,
    (one, twin) => one.text === twin.text,
    (one, twin) => one.text === twin.title,
    (one, twin) => one.title === twin.text,
    (one, twin) =>
      one.title === twin.title &&
      one.goal.title !== null &&
      twin.goal.title !== null &&
      fitsScale(one.goal, twin.goal),
    // Reworded since an earlier import.
    ({ goal }, twin) =>
      twin.goal.version > 1 &&
      shareEntries(foundEntries?.get(goal.id) ?? [], storedEntries?.get(twin.goal.id) ?? []),
  ];
  const [sought, free] = [keyed(found.goals), new Set(keyed(stored.goals))];
  const twins = new Map(found.goals.map((goal) => [goal, new Map<Home, Goal>()]));
  for (const test of tests) {
    for (const one of sought) {
      for (const home of homes.get(one.goal.iepId) ?? []) {
        if (twins.get(one.goal)?.has(home)) continue;
        const twin = [...free].find((other) => other.goal.iepId === home.id && test(one, other));
        if (!twin) continue;
        free.delete(twin);
        twins.get(one.goal)?.set(home, twin.goal);
      }
    }
  }
  return twins;
}

function placeIn(
  { input, newId }: Merge,
  goal: Goal,
  home: Home,
  twin: Pick<Goal, 'id' | 'measure' | 'objectives'>,
): GoalPlace {
  const take = pool(twin.objectives, ({ text }) => wordingKey(text));
  const objectiveIds = new Map<string, string>();
  for (const objective of goal.objectives) {
    const known = twin.objectives.find(({ id }) => id === objective.id) ?? take(wordingKey(objective.text));
    if (!known && home.isClosed) continue;
    const id = known?.id ?? newId();
    if (!known) input.objectives.push({ ...objective, id, goalId: twin.id });
    objectiveIds.set(objective.id, id);
  }
  return { home, id: twin.id, measure: twin.measure, objectiveIds };
}

const labelOf = ({ measure, unit }: Scale) => unit ?? MEASURES[measure ?? 'number'].label;

function joinGoal(merge: Merge, goal: Goal, home: Home, twin: Goal): GoalPlace[] {
  const { measure, unit } = goal;
  const [read, held] = [scaleOf(goal, merge.found.entries), scaleOf(twin, merge.stored.entries)];
  // A stored goal without a measure takes the file's, so then it is the stored scores that must fit.
  if (!(measure && !twin.measure ? fitsScale(held, read) : fitsScale(read, held))) {
    merge.problems.add(
      `“${goalTitle(goal)}” is measured as ${labelOf(held)} here but as ${labelOf(read)} in the file, ` +
        'so its entries are left out.',
    );
    return [];
  }
  if (!measure || twin.measure || home.isClosed) return [placeIn(merge, goal, home, twin)];
  merge.input.measuredGoals.push({ id: twin.id, measure, unit });
  return [placeIn(merge, goal, home, { ...twin, measure })];
}

function addGoal(merge: Merge, goal: Goal, home: Home | undefined, places: GoalPlaces): GoalPlace[] {
  if (home?.isClosed) merge.problems.add(`“${goalTitle(goal)}” belongs to an archived IEP. ${ARCHIVED_FIX}`);
  if (!home || home.isClosed) return [];
  if (merge.stored.ieps.some(({ id }) => id === home.id) && goalDatesProblem(goal, home)) {
    merge.problems.add(`“${goalTitle(goal)}” has dates outside this student’s IEP, so it is left out.`);
    return [];
  }
  const { objectives, version, updatedAt, ...fields } = goal;
  const [id, carriedFromId = null] = [merge.newId(), places.get(goal.carriedFromId ?? '')?.[0]?.id];
  merge.input.goals.push({ ...fields, id, iepId: home.id, carriedFromId });
  return [placeIn(merge, goal, home, { id, measure: goal.measure, objectives: [] })];
}

export function mergeGoals(merge: Merge, homes: Homes): GoalPlaces {
  const places: GoalPlaces = new Map();
  for (const [goal, twins] of findTwins(merge, homes)) {
    const possible = homes.get(goal.iepId) ?? [];
    const joined = possible.flatMap((home) => {
      const twin = twins.get(home);
      return twin ? joinGoal(merge, goal, home, twin) : [];
    });
    places.set(goal.id, twins.size > 0 ? joined : addGoal(merge, goal, usualHome(possible), places));
  }
  return places;
}
