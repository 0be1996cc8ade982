import { DeletedReply, LinkInput, NewLinkReply } from '@iep/domain';
import { sql } from 'kysely';
import { hashOf, newToken } from '../auth/tokens';
import { idArray } from '../db/id-array';
import { route } from '../http/route';

export const linkOwnerRoutes = [
  route({
    method: 'put',
    path: '/api/students/{id}/links/{linkId}',
    summary: 'Make a recording link. A repeat gives a new secret and ends the earlier one',
    body: LinkInput,
    reply: NewLinkReply,
    async handle({ ids, body: { iepId, label, goalIds, days }, asUser }) {
      const secret = newToken();
      const goals = idArray([...new Set(goalIds)]);
      const expiresAt = await asUser(sql`
        select app.create_link(${ids.id}, ${ids.linkId}, ${iepId}, ${label}, ${goals}, ${days}, ${hashOf(secret)})
          as result`);
      return { id: ids.linkId, secret, expiresAt };
    },
  }),
  route({
    method: 'delete',
    path: '/api/students/{id}/links/{linkId}',
    summary: 'Revoke a recording link',
    reply: DeletedReply,
    async handle({ ids, asUser }) {
      await asUser(sql`select app.revoke_link(${ids.id}, ${ids.linkId})`);
      return { id: ids.linkId, deleted: true };
    },
  }),
];
