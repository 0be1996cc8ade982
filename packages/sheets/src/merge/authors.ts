import { memberName, ROLE_LABELS, type Entry, type Plan } from '@iep/domain';

type Authored = Pick<Entry, 'authorId' | 'authorRole'> & Partial<Pick<Entry, 'authorLabel' | 'linkId'>>;

/** The importer becomes the author, so whoever it was is kept as a label. A sheet has no team to look in. */
export function authorLabelOf({ members }: Plan, { authorId, authorRole, authorLabel, linkId }: Authored) {
  if (authorLabel) return linkId ? `${authorLabel} (by link)` : authorLabel;
  const member = members.find(({ userId }) => userId === authorId);
  if (member) return memberName(member);
  return members.length > 0 ? ROLE_LABELS[authorRole] : null;
}
