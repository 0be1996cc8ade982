import { countOf, goalTitle, scoreProblem, type Entry, type Goal } from '@iep/domain';
import { authorLabelOf } from './authors';
import type { GoalPlaces } from './goals';
import { contentKey, pool } from './likeness';
import { ARCHIVED_FIX, placeOn, type Homes, type Merge } from './merge';
import { plainNumberChecker } from './plain-numbers';
import { onSameDay, sameDayProblem } from './same-day';
import { inMeasure } from './scales';
import type { PartPlaces } from './services';

/** Finds the stored entry that a found one is: by id, or else one that reads the same, each only once. */
function twinFinder({ found, stored }: Merge, goals: GoalPlaces) {
  const foundSubjects = new Map<string | null, string>([[null, '']]);
  for (const [goalId, places] of goals) {
    for (const { id, objectiveIds } of places) {
      foundSubjects.set(id, goalId);
      for (const [foundId, storedId] of objectiveIds) foundSubjects.set(storedId, foundId);
    }
  }
  const foundIds = new Set(found.entries.map(({ id }) => id));
  const byId = new Map(stored.entries.map((entry) => [entry.id, entry]));
  const take = pool(
    stored.entries.filter(({ id }) => !foundIds.has(id)),
    (entry) => `${foundSubjects.get(entry.objectiveId ?? entry.goalId)}|${contentKey(entry)}`,
  );
  return (id: string, key: string) => byId.get(id) ?? take(key);
}

export function mergeEntries(merge: Merge, homes: Homes, goals: GoalPlaces, parts: PartPlaces) {
  const { found, stored, input, problems, newId } = merge;
  const goalsById = new Map<string | null, Goal>(found.goals.map((goal) => [goal.id, goal]));
  const plainNumberProblem = plainNumberChecker(found);
  const unmatched = new Set(stored.entries);
  const twinOf = stored.entries.length > 0 ? twinFinder(merge, goals) : undefined;
  const goalless = new Map(
    [...homes].map(([id, list]) => [
      id,
      list.map((home) => ({ home, id: null, measure: null, objectiveIds: null })),
    ]),
  );
  const [entryIds, sessionIds] = [new Map<string, string>(), new Map<string, string>()];
  const measured = new Set(found.goals.map(({ id, measure }) => measure && id));
  const occurrences = new Map<string, number>();
  const fresh: {
    entry: Entry;
    place: Pick<Entry, 'iepId' | 'goalId' | 'objectiveId'>;
    occurrence: number;
  }[] = [];
  let [alreadyThere, archived] = [0, 0];

  for (const read of found.entries) {
    const places = (read.goalId ? goals.get(read.goalId) : goalless.get(read.iepId)) ?? [];
    const place = placeOn<(typeof places)[number]>(read.sessionDate, places);
    // Its IEP or goal has been named as a problem.
    if (!place) continue;
    // One from before its goal had a measure stays as it was.
    const entry = read.measure === null && measured.has(read.goalId) ? read : inMeasure(read, place.measure);
    const key = `${entry.objectiveId ?? entry.goalId ?? ''}|${contentKey(entry)}`;
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    const twin = twinOf?.(entry.id, key);
    const goal = goalsById.get(entry.goalId);
    const misfit =
      entry !== read &&
      entry.measure &&
      ((goal && entry.value !== null && plainNumberProblem(goal, entry.measure)) ||
        scoreProblem(entry.measure, entry)?.message);
    if (twin) {
      alreadyThere++;
      unmatched.delete(twin);
      entryIds.set(entry.id, twin.id);
      sessionIds.set(entry.sessionId, twin.sessionId);
    } else if (place.home.isClosed) archived++;
    else if (misfit) {
      problems.add(`Some scores don’t fit “${goal && goalTitle(goal)}” and are left out. ${misfit}`);
    } else {
      const objectiveId = place.objectiveIds?.get(entry.objectiveId ?? '') ?? null;
      fresh.push({ entry, place: { iepId: place.home.id, goalId: place.id, objectiveId }, occurrence });
    }
  }
  if (archived > 0)
    problems.add(`Left out ${countOf(archived, 'entry', 'entries')} of an archived IEP. ${ARCHIVED_FIX}`);

  const sameDay = onSameDay(fresh, [...unmatched]);
  const added = merge.addsSameDay ? fresh : fresh.filter((row) => !sameDay.has(row));
  if (added.length < fresh.length) problems.add(sameDayProblem([...sameDay].map(({ entry }) => entry)));

  // Ids order the entries of one moment, so the new ones are given out in order.
  const ids = added.map(() => newId()).sort();
  added.forEach(({ entry }, index) => {
    entryIds.set(entry.id, ids[index] ?? newId());
    if (!sessionIds.has(entry.sessionId)) sessionIds.set(entry.sessionId, newId());
  });
  function partIn(iepId: string, id: string | null): string | null {
    const part = parts.get(id ?? '');
    return part?.iepId === iepId ? part.id : null;
  }
  input.entries = added.map(({ entry, place, occurrence }) => {
    const serviceId = partIn(place.iepId, entry.serviceId);
    // Spelled out, since spreading took most of a long file's time.
    return {
      id: entryIds.get(entry.id) ?? newId(),
      sessionId: sessionIds.get(entry.sessionId) ?? newId(),
      iepId: place.iepId,
      goalId: place.goalId,
      objectiveId: place.objectiveId,
      measure: entry.measure,
      sessionDate: entry.sessionDate,
      recordedAt: entry.recordedAt,
      value: entry.value,
      correct: entry.correct,
      attempts: entry.attempts,
      marks: entry.marks,
      steps: entry.steps,
      count: entry.count,
      observedMinutes: entry.observedMinutes,
      promptLevel: entry.promptLevel,
      sdiMinutes: entry.sdiMinutes,
      serviceId,
      missedReason: entry.missedReason,
      missedMinutes: entry.missedMinutes,
      // The missed session may have been deleted, and this one is a make-up all the same.
      makesUpId: entry.makesUpId && serviceId && (entryIds.get(entry.makesUpId) ?? newId()),
      accommodationIds: entry.accommodationIds.flatMap((id) => partIn(place.iepId, id) ?? []),
      note: entry.note,
      authorRole: entry.authorRole,
      authorLabel: authorLabelOf(found, entry),
      voidReason: entry.voidReason,
      occurrence,
      version: 1,
    };
  });
  return { alreadyThere, sameDay: sameDay.size };
}
