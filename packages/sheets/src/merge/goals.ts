import { goalDatesProblem, goalTitle, definitionOf, type Goal, type Measure, type Scale } from '@iep/domain';
import { findTwins } from './goal-twins';
import { pool, wordingKey } from './likeness';
import { ARCHIVED_FIX, usualHome, type Home, type Homes, type Merge } from './merge';
import { areUnclear, howToWrite, isPlain, levelsOf, scoresOf } from './plain-numbers';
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

function placeIn(
  { input, problems, newId }: Merge,
  goal: Goal,
  home: Home,
  twin: Pick<Goal, 'id' | 'measure' | 'objectives'>,
): GoalPlace {
  const take = pool(twin.objectives, ({ text }) => wordingKey(text));
  const objectiveIds = new Map<string, string>();
  const hasUnclearLevels = isPlain(goal) && areUnclear(levelsOf(goal.objectives), twin.measure);
  for (const objective of goal.objectives) {
    const known = twin.objectives.find(({ id }) => id === objective.id) ?? take(wordingKey(objective.text));
    if (!known && home.isClosed) continue;
    const id = known?.id ?? newId();
    const dropsLevels = !known && hasUnclearLevels && levelsOf([objective]).length > 0;
    if (dropsLevels) {
      problems.add(
        `The baselines and targets of new objectives of “${goalTitle(goal)}” are plain numbers, ` +
          'which could be read two ways, so they are left out. Set them after the import.',
      );
    }
    if (!known)
      input.objectives.push({
        ...objective,
        ...(dropsLevels && { baseline: null, target: null }),
        id,
        goalId: twin.id,
      });
    objectiveIds.set(objective.id, id);
  }
  return { home, id: twin.id, measure: twin.measure, objectiveIds };
}

const labelOf = ({ measure, unit }: Scale) => unit ?? definitionOf(measure).label;

function joinGoal(merge: Merge, goal: Goal, home: Home, twin: Goal): GoalPlace[] {
  const { measure, unit } = goal;
  const [read, held] = [scaleOf(goal, merge.found.entries), scaleOf(twin, merge.stored.entries)];
  // A stored goal without a measure takes the file's, so then it is the stored scores that must fit.
  if (!(measure && !twin.measure ? fitsScale(held, read) : fitsScale(read, held))) {
    merge.problems.add(
      `“${goalTitle(goal)}” is measured as ${labelOf(held)} here but as ${labelOf(read)} in the file, ` +
        `so its entries are left out.${twin.measure && isPlain(read) ? ` ${howToWrite(twin.measure)}` : ''}`,
    );
    return [];
  }
  if (!measure || twin.measure || home.isClosed) return [placeIn(merge, goal, home, twin)];
  const heldNumbers = [scoresOf(twin, merge.stored.entries), levelsOf([twin, ...twin.objectives])];
  if (heldNumbers.some((numbers) => areUnclear(numbers, measure))) {
    merge.problems.add(
      `“${goalTitle(goal)}” has plain numbers here, which could be read two ways as ${labelOf(read)}, ` +
        'so its entries are left out. Edit the goal to set its measure, baseline and target, then import again.',
    );
    return [];
  }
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
  const { twins: twinsByGoal, unclear } = findTwins(merge, homes);
  for (const [goal, twins] of twinsByGoal) {
    if (unclear.has(goal)) {
      merge.problems.add(
        `Several of this student’s goals are called “${goalTitle(goal)}”, so its entries are left out. ` +
          'Write the goal’s full wording in the file, or give each goal its own title.',
      );
      continue;
    }
    const possible = homes.get(goal.iepId) ?? [];
    const joined = possible.flatMap((home) => {
      const twin = twins.get(home);
      return twin ? joinGoal(merge, goal, home, twin) : [];
    });
    places.set(goal.id, twins.size > 0 ? joined : addGoal(merge, goal, usualHome(possible), places));
  }
  return places;
}
