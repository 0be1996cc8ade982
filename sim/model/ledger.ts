/** What people did and saw, written down by the simulation alone. */
import type { SimApp } from '../world/app';
import type { SimDevice } from '../world/device';
import type { Person, Student } from '../world/school';

export interface Content {
  sessionDate: string;
  correct: number | null;
  attempts: number | null;
  sdiMinutes: number;
  note: string | null;
}

/** One tap on Save or Delete, for one entry. */
export interface Change {
  /** Its number, which a save carries in its note wherever it goes. */
  mark: number;
  entryId: string;
  student: Student;
  author: Person | 'link';
  app: SimApp;
  /** Null for a deletion. */
  content: Content | null;
  /** The version that was on the screen when the form was opened. */
  basis: Change | undefined;
  /** It stays `asked` if the app is killed first, and may then have been stored or not. */
  outcome: 'asked' | 'saved' | 'failed';
  savedAt?: number;
  wasDiscarded?: true;
  /** The marks that its device had shown by the time it was saved. */
  hadSeen?: Set<number>;
}

export const markIn = (text: string | null | undefined) => Number(/#(\d+)/.exec(text ?? '')?.[1] ?? 0);

export const contentOf = ({ sessionDate, correct, attempts, sdiMinutes, note }: Content): Content => ({
  sessionDate,
  correct,
  attempts,
  sdiMinutes,
  note,
});

export const nameOf = ({ mark, content, entryId, app }: Change) =>
  `${content ? 'save' : 'deletion'} #${mark} of ${entryId} on ${app.name}`;

export const comesFrom = (change: Change | undefined, earlier: Change | undefined): boolean =>
  change?.basis !== undefined && (change.basis === earlier || comesFrom(change.basis, earlier));

export type Ledger = ReturnType<typeof createLedger>;

export function createLedger() {
  const changes: Change[] = [];
  const seen = new Map<SimDevice, Set<number>>();
  const standing = () => changes.filter(({ outcome }) => outcome !== 'failed');
  const changesTo = (id: string) => standing().filter(({ entryId }) => entryId === id);

  return {
    changes,
    /** Those that the app did not turn down. */
    standing,
    changesTo,
    changeIn: (note: string | null | undefined) => changes[markIn(note) - 1],
    /** Moving an entry to another student deletes the original too. */
    mayBeDeleted: (id: string) =>
      changesTo(id).some(({ content, student, basis }) => !content || (basis && basis.student !== student)),
    /** Whether two changes started from the same version. */
    hasRivals(id: string) {
      const bases = changesTo(id).map(({ basis }) => basis);
      return new Set(bases).size < bases.length;
    },
    seenOn(device: SimDevice) {
      const marks = seen.get(device) ?? new Set();
      seen.set(device, marks);
      return marks;
    },
  };
}
