import { AccountSchema, ProfileInput, type Account } from '@iep/domain';
import { sql } from 'kysely';
import { route } from '../http/route';

export const ACCOUNT = sql<{ result: Account }>`select app.account() as result`;

export const accountRoutes = [
  route({
    method: 'get',
    path: '/api/account',
    summary: 'Read your account',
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
];
