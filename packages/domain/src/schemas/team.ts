import * as v from 'valibot';
import { INVITE_ROLE_LABELS, namesOf } from '../vocabulary';
import { Email } from './account';
import { Fields, Id, List } from './fields';

export const INVITE_DAYS = 14;
export const INVITE_CODE_LENGTH = 8;
const MOST_STUDENTS = 500;

/** An invite never makes someone the owner. */
export const INVITED_ROLES = namesOf(INVITE_ROLE_LABELS).filter((role) => role !== 'owner');

const StudentIds = v.pipe(
  List(Id, MOST_STUDENTS, `Choose at most ${MOST_STUDENTS} students.`),
  v.nonEmpty('Choose at least one student.'),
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

export const HandoverInput = Fields({
  toUserId: v.message(Id, 'Choose a team member.'),
  studentIds: StudentIds,
});
export type HandoverInput = v.InferOutput<typeof HandoverInput>;

export const AcceptHandoverInput = Fields({ studentIds: StudentIds });

/** The students that a call changed. */
export const StudentsReply = v.object({ studentIds: v.array(v.string()) });
export type StudentsReply = v.InferOutput<typeof StudentsReply>;
