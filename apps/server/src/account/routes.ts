import { AccountSchema, DeletedReply, ProfileInput } from '@iep/domain';
import { sql } from 'kysely';
import type { SessionCookie } from '../auth/session-cookie';
import type { Billing } from '../billing/billing';
import { route } from '../http/route';
import { ACCOUNT } from './account-query';

export const accountRoutes = (cookie: SessionCookie, billing: Billing) => [
  route({
    method: 'get',
    path: '/api/account',
    summary: 'Read your account',
    beforeAuthenticator: true,
    reply: AccountSchema,
    handle: ({ asUser }) => asUser(ACCOUNT),
  }),
  route({
    method: 'put',
    path: '/api/account',
    summary: 'Change your display name',
    body: ProfileInput,
    reply: AccountSchema,
    async handle({ asUser, body }) {
      await asUser(sql`select app.set_display_name(${body.displayName})`);
      return asUser(ACCOUNT);
    },
  }),
  route({
    method: 'delete',
    path: '/api/account',
    summary: 'Delete your account and the students that you own, just after signing in',
    reply: DeletedReply,
    async handle({ asUser, replyHeaders }) {
      // Charges stop first, since afterward nobody could sign in to stop them.
      await asUser(sql`select app.require_fresh_sign_in()`);
      await billing.stopCharging(await asUser(ACCOUNT));
      const id = await asUser(sql<{ result: string }>`select app.delete_account() as result`);
      replyHeaders['Set-Cookie'] = cookie.cleared;
      return { id, deleted: true };
    },
  }),
];
