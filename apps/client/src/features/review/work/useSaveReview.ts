import type { DateRange, StudentRecord } from '@iep/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ApiError, newId, useActions, useCaseload, useDrafts } from '@/data';
import { studentLabel } from '@/parts/student-labels';
import { messageOf, useToast } from '@/ui/Toast';
import { fingerprint, reviewInput, storedChoices, storedReview, vouchedFor } from './choices';
import { draftOf } from './review-state';
import { hasEdits, hasRival, unsavedKey, type Unsaved } from './unsaved';

const CHANGED_ELSEWHERE = 'This review was changed somewhere else.';

/** Sends the review as it stands on this device. A null digest keeps it as work in progress. */
export function useSaveReview() {
  const drafts = useDrafts();
  const { saveReview } = useActions();
  return async function save(record: StudentRecord, range: DateRange, confirmedDigest: string | null) {
    const [studentId, key] = [record.student.id, unsavedKey(record, range)];
    const unsaved = drafts.get<Unsaved>(key);
    if (hasRival(record, unsaved)) throw new Error(`${CHANGED_ELSEWHERE} Choose which version to keep.`);

    const choices = unsaved?.choices ?? storedChoices(record, range);
    const input = reviewInput(
      record,
      confirmedDigest === null ? choices : vouchedFor(choices, draftOf(record, range, choices.language)),
      confirmedDigest,
    );
    if (unsaved)
      drafts.set(key, { choices, known: [...new Set([...unsaved.known, fingerprint(input)])] }, studentId);
    await saveReview(studentId, storedReview(record, range)?.id ?? newId(), input).catch((error: unknown) => {
      const isConflict = error instanceof ApiError && error.code === 'conflict';
      throw isConflict ? new Error(`${CHANGED_ELSEWHERE} Look it over again.`) : error;
    });
    // What was typed while the request was under way stays.
    const now = drafts.get<Unsaved>(key);
    if (now && fingerprint(now.choices) === fingerprint(choices)) drafts.remove(key);
  };
}

/** Saves a student's edits, without confirming them, when the screen moves on to another or is left. */
export function useSaveOnLeaving(studentId: string, range: DateRange): void {
  const { records } = useCaseload();
  const drafts = useDrafts();
  const save = useSaveReview();
  const toast = useToast();
  const onLeaving = useEffectEvent((leftId: string, dates: DateRange) => {
    const record = records.find(({ student }) => student.id === leftId);
    if (!record) return;
    const key = unsavedKey(record, dates);
    if (!hasEdits(record, drafts.get<Unsaved>(key))) return drafts.remove(key);
    save(record, dates, null).catch((error: unknown) => {
      const name = studentLabel(record.student, records);
      toast({ failed: true, message: `Your edits for ${name} are on this device only. ${messageOf(error)}` });
    });
  });
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? () => onLeaving(studentId, range) : undefined), [isFocused, studentId, range]);
}
