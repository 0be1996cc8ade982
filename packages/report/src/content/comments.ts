import type { GoalComment, Plan } from '@iep/domain';
import type { ReportComment } from '../model';
import type { Words } from '../words';
import { bold, joined, paragraph, plain, type Block } from './blocks';

export const reportComment = (
  { members }: Plan,
  { date, text, authorId, authorLabel, authorRole }: GoalComment,
  words: Words,
): ReportComment => ({
  date,
  text,
  name: authorLabel ?? members.find(({ userId }) => userId === authorId)?.displayName ?? null,
  role: words.roles[authorRole],
});

export const commentParagraph = ({ name, role, date, text }: ReportComment, words: Words): Block[] =>
  paragraph([...bold(joined(', ', [name, role])), ...plain(` · ${words.format.date(date)}\n${text}`)]);
