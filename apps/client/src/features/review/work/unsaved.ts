import type { DateRange, Plan } from '@iep/domain';
import type { ReviewChoices } from '@iep/report';
import { useSyncExternalStore } from 'react';
import { useDrafts } from '@/data';
import { fingerprint, storedChoices, storedReview } from './choices';

/** Edits that only this device holds. */
export interface Unsaved {
  choices: ReviewChoices;
  /** Fingerprints of what they were typed over and of what was sent. Any other stored review is a rival. */
  known: string[];
}

const PREFIX = 'review:';

export const unsavedKey = ({ student }: Plan, { from, to }: DateRange) =>
  `${PREFIX}${student.id}/${from}/${to}`;

export const hasEdits = (plan: Plan, unsaved: Unsaved | undefined): unsaved is Unsaved =>
  unsaved !== undefined && fingerprint(unsaved.choices) !== fingerprint(storedChoices(plan, unsaved.choices));

export function hasRival(plan: Plan, unsaved: Unsaved | undefined): boolean {
  if (!hasEdits(plan, unsaved)) return false;
  const stored = storedReview(plan, unsaved.choices);
  return stored !== undefined && !unsaved.known.includes(fingerprint(stored));
}

/** For lists: it renders again when a student gains or loses edits, and not on each keystroke. */
export function useUnsavedLookup() {
  const drafts = useDrafts();
  useSyncExternalStore(drafts.subscribe, () =>
    drafts
      .keys()
      .filter((key) => key.startsWith(PREFIX))
      .sort()
      .join(),
  );
  return (plan: Plan, range: DateRange) => drafts.get<Unsaved>(unsavedKey(plan, range));
}
