import {
  CommentInput,
  DeletedReply,
  MOST_COMMENTS,
  MOST_REPORTS,
  ReviewInput,
  SavedReply,
} from '@iep/domain';
import { sql } from 'kysely';
import { asColumns } from '../db/as-columns';
import { route } from '../http/route';

export const reviewRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}/comments/{commentId}',
    summary: 'Add or edit your comment on a goal',
    body: CommentInput,
    reply: SavedReply,
    async handle({ ids, body, asUser }) {
      await asUser(
        sql`select app.save_comment(${ids.id}, ${ids.commentId}, ${asColumns(body)}, ${MOST_COMMENTS})`,
      );
      return { id: ids.commentId, version: body.version };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/comments/{commentId}',
    summary: 'Delete your comment',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.delete_comment(${ids.id}, ${ids.commentId})`);
      return { id: ids.commentId, deleted: true };
    },
  }),
  route({
    method: 'put',
    path: '/api/students/{id}/reviews/{reviewId}',
    summary: 'Save your work on a student’s report for a range of dates',
    body: ReviewInput,
    reply: SavedReply,
    async handle({ ids, body, asUser }) {
      await asUser(
        sql`select app.save_review(${ids.id}, ${ids.reviewId}, ${asColumns(body)}, ${MOST_REPORTS})`,
      );
      return { id: ids.reviewId, version: body.version };
    },
  }),
];
