import { useEffect, useEffectEvent, useState } from 'react';
import { newId, useActions } from '@/data';
import { useBatch } from '@/forms/useBatch';
import type { PlannedStudent } from '../preview/useSelection';
import { addsSomething, totalsOf } from '../totals';

/** Starts importing at once. `start` goes on with the students who failed or were not reached. */
export function useImportRun(label: string, plans: PlannedStudent[]) {
  const { importStudents } = useActions();
  const [importId] = useState(newId);
  const [outcomes, setOutcomes] = useState(new Map<string, { error: string | null; addedEntries: number }>());
  const adding = plans.filter(addsSomething);
  const hasArrived = ({ studentId }: PlannedStudent) => outcomes.get(studentId)?.error === null;
  const waiting = adding.filter((plan) => !hasArrived(plan));

  const { batch, start, cancel } = useBatch(async (controls) => {
    const results = await importStudents(importId, label, waiting, controls);
    // By place, since a result names another student if a second tab has just added this one.
    const tried = results.map(
      (result, index) => [waiting[index]?.studentId ?? result.studentId, result] as const,
    );
    setOutcomes((last) => new Map([...last, ...tried]));
  });
  const begin = useEffectEvent(start);
  useEffect(() => void begin(), []);

  const arrived = adding.filter(hasArrived);
  const planned = totalsOf(plans.filter((plan) => hasArrived(plan) || !addsSomething(plan)));
  // The server has the last word: it skips what another device added since the preview.
  const entries = [...outcomes.values()].reduce((total, { addedEntries }) => total + addedEntries, 0);
  return {
    importId,
    batch,
    start,
    cancel,
    arrived,
    waiting,
    failures: waiting.flatMap(({ studentId, foundStudent }) => {
      const error = outcomes.get(studentId)?.error;
      return error ? { studentId, name: foundStudent.writtenName, error } : [];
    }),
    totals: { ...planned, entries, alreadyThere: planned.alreadyThere + planned.entries - entries },
  };
}
