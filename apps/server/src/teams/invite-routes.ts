import {
  AcceptInviteInput,
  DeletedReply,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  InviteInput,
  InviteReply,
  StudentsReply,
} from '@iep/domain';
import { sql } from 'kysely';
import { ACCOUNT } from '../account/account-query';
import { refund, spend } from '../auth/rate-limits';
import { newReadableCode } from '../auth/tokens';
import type { Queries } from '../db/database';
import { idArray } from '../db/id-array';
import { route } from '../http/route';
import type { Settings } from '../settings';
import { inviteMailer } from './invite-mail';

export function inviteRoutes(settings: Settings, owner: Queries) {
  const emailInvite = inviteMailer(settings, owner);
  return [
    route({
      method: 'put',
      path: '/api/invites/{inviteId}',
      summary: 'Invite someone to the teams of students that you own, or as one student’s family',
      body: InviteInput,
      reply: InviteReply,
      async handle({ http, ids, body: { email, role, studentIds }, asUser }) {
        const code = newReadableCode(INVITE_CODE_LENGTH);
        const invite = await asUser(sql<{ result: InviteReply & { isNew: boolean } }>`
          select app.invite(${ids.inviteId}, ${email}, ${role}, ${idArray(studentIds)}, ${code}, ${INVITE_DAYS}) as result`);
        if (!invite.isNew) return invite;
        const emailed = await emailInvite(http, await asUser(ACCOUNT), { email, role, code: invite.code });
        if (emailed) await asUser(sql`select app.mark_invite_emailed(${invite.id})`);
        return { ...invite, emailed };
      },
    }),
    route({
      method: 'delete',
      path: '/api/students/{id}/invites/{inviteId}',
      summary: 'Cancel an invite for this student',
      reply: DeletedReply,
      async handle({ ids, asUser }) {
        await asUser(sql`select app.cancel_invite(${ids.id}, ${ids.inviteId})`);
        return { id: ids.inviteId, deleted: true };
      },
    }),
    route({
      method: 'post',
      path: '/api/invites/accept',
      summary: 'Accept an invite that was sent to your address',
      body: AcceptInviteInput,
      reply: StudentsReply,
      async handle({ body, asUser }) {
        const { id } = await asUser(ACCOUNT);
        await spend(owner, 'inviteGuesses', id);
        const studentIds = await asUser(sql`select app.accept_invite(${body.code}) as result`);
        await refund(owner, 'inviteGuesses', id);
        return { studentIds };
      },
    }),
  ];
}
