import { INVITE_DAYS } from './schemas/team';
import type { INVITE_ROLE_LABELS } from './vocabulary';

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
