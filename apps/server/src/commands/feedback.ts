import type { CalendarDate } from '@iep/domain';
import { parseDate } from './date-option';
import { inStore, storeCommand } from './store-command';

/** Spells out whatever could move the cursor, or reorder the text, in the operator's terminal. */
const harmless = (text: string) =>
  text.replace(
    /(?!\t)[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const HELP = `
Example:
  iep-tracker feedback --since 2027-03-01`;

export const feedbackCommand = storeCommand('feedback', HELP)
  .description('list the feedback that people sent from the app, oldest first')
  .option('--since <date>', 'the first day, as YYYY-MM-DD, in UTC', parseDate)
  .action(async ({ since }: { since?: CalendarDate }) => {
    const listed = (await inStore('listFeedback', { since })).map(
      ({ createdAt, category, email, appVersion, message }) => {
        const heading = `${createdAt.slice(0, 16).replace('T', ' ')} UTC  ${category}  ${email}  version ${appVersion}`;
        // Indented, so that no line of a message can pass for someone else's heading.
        return [heading, ...message.split('\n').map((line) => `  ${line}`)].map(harmless).join('\n');
      },
    );
    console.log(listed.join('\n\n') || 'No feedback.');
  });
