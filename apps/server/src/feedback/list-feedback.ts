import type { Queries } from '../db/database';

/** Oldest first. */
export async function listFeedback(owner: Queries, { since }: { since?: string }) {
  const rows = await owner
    .selectFrom('private.feedback as feedback')
    .innerJoin('private.users as sender', 'sender.id', 'feedback.userId')
    .select(['feedback.createdAt', 'email', 'category', 'appVersion', 'message'])
    .where('feedback.createdAt', '>=', new Date(since ?? 0))
    .orderBy('feedback.createdAt')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
