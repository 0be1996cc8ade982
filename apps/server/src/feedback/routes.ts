import { isDeepStrictEqual } from 'node:util';
import { DoneReply, FeedbackInput } from '@iep/domain';
import { ACCOUNT } from '../account/account-query';
import { spend } from '../auth/rate-limits';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { route } from '../http/route';

async function saveFeedback(owner: Queries, key: { userId: string; id: string }, input: FeedbackInput) {
  const read = owner
    .selectFrom('private.feedback')
    .select(['category', 'message', 'appVersion'])
    .where((where) => where.and(key));
  if (!(await read.executeTakeFirst())) {
    await spend(owner, 'feedback', key.userId);
    await owner
      .insertInto('private.feedback')
      .values({ ...key, ...input })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (!isDeepStrictEqual(await read.executeTakeFirst(), input)) throw refusal('conflict');
}

export const feedbackRoutes = (owner: Queries) => [
  route({
    method: 'put',
    path: '/api/feedback/{feedbackId}',
    summary: 'Send feedback to whoever runs this server',
    body: FeedbackInput,
    reply: DoneReply,
    async handle({ ids, body, asUser }) {
      const { id: userId } = await asUser(ACCOUNT);
      await saveFeedback(owner, { userId, id: ids.feedbackId }, body);
      return { id: ids.feedbackId };
    },
  }),
];
