import { goalTitle, type StudentRecord } from '@iep/domain';
import { heading, type Block } from '../content/blocks';
import { commentParagraph, reportComment } from '../content/comments';
import { ENGLISH } from '../words/en';

/** Every comment of the team, whether or not it went into a report. */
export function commentBlocks(record: StudentRecord): Block[] {
  const blocks = record.goals.flatMap((goal, index) => {
    const written = record.comments
      .filter(({ goalId }) => goalId === goal.id)
      .flatMap((comment) => commentParagraph(reportComment(record, comment, ENGLISH), ENGLISH));
    return written.length > 0 ? [heading(3, `${index + 1}. ${goalTitle(goal)}`), ...written] : [];
  });
  return blocks.length > 0 ? [heading(2, 'Comments from the team'), ...blocks] : [];
}
