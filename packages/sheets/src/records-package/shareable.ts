import { ROLE_LABELS, type Entry, type Plan, type StudentRecord } from '@iep/domain';

/** The parts of a record that are about the student. The rest is about who can reach it, or is unfinished. */
export const SHARED_PARTS = [
  'student',
  'members',
  'ieps',
  'goals',
  'services',
  'accommodations',
  'breaks',
  'comments',
  'reports',
] as const;

export type SharedRecord = Pick<StudentRecord, (typeof SHARED_PARTS)[number] | 'entries'>;

const LEFT_BEHIND: Omit<Plan, keyof SharedRecord> = {
  role: 'owner',
  invites: [],
  handoverTo: null,
  links: [],
  reporting: { periods: [], statusLabels: {} },
  reviews: [],
  family: [],
};

/** A form's responses name their author by email address. */
const unlessAddress = (name: string | null) => (name && /\S@\S/.test(name) ? ROLE_LABELS.other : name);

function labelOf({ authorLabel, linkId }: Entry): string | null {
  const label = unlessAddress(authorLabel);
  return linkId === null ? label : `${label} (by link)`;
}

/** The record as it may go to a parent or another school: authors keep their names, and lose their accounts. */
export function shareableRecord(record: SharedRecord, { withNote }: { withNote: boolean }): StudentRecord {
  const { student, ieps, goals, services, accommodations, breaks } = record;
  const authorIds = new Set([...record.entries, ...record.comments].map(({ authorId }) => authorId));
  const authors = record.members.filter(({ userId, role }) => role === 'owner' || authorIds.has(userId));
  const keys = new Map(authors.map(({ userId }, place) => [userId, `author-${place + 1}`]));
  const keyOf = (userId: string | null) => keys.get(userId ?? '') ?? null;
  return {
    ...LEFT_BEHIND,
    ...{ ieps, goals, services, accommodations, breaks },
    student: { ...student, note: withNote ? student.note : null },
    members: authors.map((member) => ({
      ...member,
      userId: keyOf(member.userId) ?? '',
      displayName: unlessAddress(member.displayName),
    })),
    comments: record.comments.map((comment) => ({ ...comment, authorId: keyOf(comment.authorId) })),
    reports: record.reports.map((report) => ({ ...report, reviewMark: null })),
    entries: record.entries.map((entry) => ({
      ...entry,
      authorId: keyOf(entry.authorId),
      authorLabel: labelOf(entry),
      linkId: null,
    })),
  };
}
