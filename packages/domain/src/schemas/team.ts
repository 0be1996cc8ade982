import * as v from 'valibot';
import { INVITE_ROLE_LABELS, namesOf } from '../vocabulary';
import { Email } from './account';
import { Fields, Id, RequiredText } from './fields';

export const INVITE_DAYS = 14;
export const INVITE_CODE_LENGTH = 8;
const MOST_STUDENTS = 500;

/** An invite never makes someone the owner. */
export const INVITED_ROLES = namesOf(INVITE_ROLE_LABELS).filter((role) => role !== 'owner');

const StudentIds = v.pipe(
  v.array(Id, 'Send a list.'),
  v.nonEmpty('Choose at least one student.'),
  v.maxLength(MOST_STUDENTS, `Choose at most ${MOST_STUDENTS} students.`),
  v.transform((ids) => [...new Set(ids)]),
);

export const InviteInput = Fields({
  email: Email,
  role: v.picklist(INVITED_ROLES, 'Choose a role.'),
  studentIds: StudentIds,
});
export type InviteInput = v.InferOutput<typeof InviteInput>;

export const InviteReply = v.object({
  id: v.string(),
  code: v.string(),
  expiresAt: v.string(),
  /** False when the server has no mail, or could not send it. The invite works either way. */
  emailed: v.boolean(),
});
export type InviteReply = v.InferOutput<typeof InviteReply>;

const codeMessage = `Enter the ${INVITE_CODE_LENGTH}-character code from your invite.`;

export const AcceptInviteInput = Fields({
  code: v.pipe(
    v.string(codeMessage),
    v.maxLength(2000, codeMessage),
    // People paste the whole link, and type the code in groups and in lower case.
    v.transform((typed) => (typed.trim().split('/').at(-1) ?? '').replace(/[\s-]/g, '').toUpperCase()),
    v.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), codeMessage),
  ),
});
export type AcceptInviteInput = v.InferOutput<typeof AcceptInviteInput>;

export const formatInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

/** What goes out by email and through the share sheet. It names no child. */
export function inviteMessage(invite: {
  code: string;
  email: string;
  role: keyof typeof INVITE_ROLE_LABELS;
  from: string;
  siteUrl: string;
}): string {
  const address = `${invite.siteUrl.replace(/\/$/, '')}${invite.role === 'family' ? '/family' : ''}/invite/${invite.code}`;
  // Nobody has said yet which language a parent reads.
  if (invite.role === 'family') {
    return [
      `${invite.from} invited you to read your child’s IEP progress reports in IEP Tracker. It is free for families.`,
      `Open ${address} and sign in as ${invite.email}. If you are asked for an invite code, enter ${formatInviteCode(invite.code)}.`,
      `The invite works once, for ${INVITE_DAYS} days, and only for that address.`,
      `${invite.from} le invita a leer los informes de progreso del IEP de su hijo o hija en IEP Tracker. Es gratis para las familias.`,
      `Abra ${address} e inicie sesión con ${invite.email}. Si se le pide un código de invitación, escriba ${formatInviteCode(invite.code)}.`,
      `La invitación sirve una sola vez, durante ${INVITE_DAYS} días, y solo para esa dirección.`,
    ].join('\n\n');
  }
  return [
    `${invite.from} invited you to an IEP team in IEP Tracker.`,
    `Open ${address} and sign in as ${invite.email}.`,
    `Or choose Join a team in the app, and enter the code ${formatInviteCode(invite.code)}.`,
    `It works once, for ${INVITE_DAYS} days, and only for that address.`,
  ].join('\n\n');
}

export const HandoverInput = Fields({
  toUserId: v.message(Id, 'Choose a team member.'),
  studentIds: StudentIds,
});
export type HandoverInput = v.InferOutput<typeof HandoverInput>;

export const AcceptHandoverInput = Fields({ studentIds: StudentIds });

/** The students that a call changed. */
export const StudentsReply = v.object({ studentIds: v.array(v.string()) });
export type StudentsReply = v.InferOutput<typeof StudentsReply>;

export const VoidInput = Fields({
  reason: RequiredText({ max: 200 }, 'Say why this score should not count.'),
});
export type VoidInput = v.InferOutput<typeof VoidInput>;
