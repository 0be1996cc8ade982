/** A link's entries go through the same logs as a user's. They are only ever added, and gone once sent. */
import {
  lessonEntries,
  withClocksStopped,
  type Lesson,
  inputOf,
  LinkEntryInput,
  type Entry,
  type LinkView,
} from '@iep/domain';
import { ApiError } from '../api/error';
import { haveSameContent } from '../queue/edits';
import type { EntryLog } from '../queue/log';
import { checked, type Step } from '../queue/logbook';
import type { LinkEntry, RefusedLinkEntry } from './state';

export function stepFor({ entryId, input: given }: LinkEntry, name: string | null, view: LinkView): Step {
  const { recorder, entry: input } = checked(LinkEntryInput, { recorder: name ?? '', entry: given });
  const goal = view.goals.find(({ id }) => id === input.goalId);
  const labels = { studentName: view.initials, goalTitle: goal?.title ?? null, unit: goal?.unit ?? null };
  const author = { authorId: null, authorRole: 'other', authorLabel: recorder, linkId: null } as const;
  const entry: Entry = { id: entryId, ...author, voidReason: null, ...input };
  return {
    entryId,
    plan(log, newWrite) {
      const pending = log?.refusal ? undefined : log?.unsent[0];
      if (pending && haveSameContent(inputOf(pending.entry), input)) return [];
      // The first may have reached the server, which would acknowledge this one unread.
      if (pending) throw new ApiError('conflict', 'This entry was already saved. Record a new one.');
      const unsent = [newWrite('save', entry)];
      return [[entryId, { studentId: '', labels, acknowledged: null, unsent, refusal: null }]];
    },
  };
}

export function refusedEntry({ labels, unsent: [write], refusal }: EntryLog): RefusedLinkEntry[] {
  if (!write || !refusal) return [];
  const { entry } = write;
  const goalTitle = labels.goalTitle ?? 'A goal that is no longer on this link';
  return [{ entryId: entry.id, goalTitle, unit: labels.unit, entry: inputOf(entry), reason: refusal.reason }];
}

/** Goal by goal, so that one half-finished score does not cost the others. */
export function draftedEntries(draft: Lesson | undefined, view: LinkView | null, time: number): LinkEntry[] {
  if (!draft?.attendees || !view) return [];
  const lesson = withClocksStopped(draft, time);
  const setting = { goals: view.goals, serviceId: null, usualMinutes: 0 };
  const clock = { today: lesson.sessionDate, now: new Date(time) };
  return lesson.attendees.flatMap((attendee) =>
    attendee.tallies.flatMap((tally) => {
      const result = lessonEntries(
        { ...lesson, attendees: [{ ...attendee, tallies: [tally] }] },
        () => setting,
        clock,
      );
      return 'entries' in result ? result.entries : [];
    }),
  );
}
