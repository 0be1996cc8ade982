import { formatDate, goalTitle, ROLE_LABELS, type StudentRecord } from '@iep/domain';
import { bold, heading, joined, paragraph, plain, type Block } from '../content/blocks';

/** Every comment of the team, whether or not it went into a report. */
export function commentBlocks({ goals, comments, members }: StudentRecord): Block[] {
  const blocks = goals.flatMap((goal, index) => {
    const written = comments
      .filter(({ goalId }) => goalId === goal.id)
      .flatMap(({ authorId, authorLabel, authorRole, date, text }) => {
        const name = authorLabel ?? members.find(({ userId }) => userId === authorId)?.displayName;
        const author = joined(', ', [name, ROLE_LABELS[authorRole]]);
        return paragraph([...bold(author), ...plain(` · ${formatDate(date)}\n${text}`)]);
      });
    return written.length > 0 ? [heading(3, `${index + 1}. ${goalTitle(goal)}`), ...written] : [];
  });
  return blocks.length > 0 ? [heading(2, 'Comments from the team'), ...blocks] : [];
}
