import type { AcceptInviteInput, HandoverInput, InviteInput, LinkInput } from '@iep/domain';
import { routes } from '../api/routes';
import type { Online } from './online';

export const teamActions = (
  { change, remove, giveUp, sendEntries, show }: Online,
  ownId: string,
  showAccount: () => Promise<unknown>,
) => ({
  invite: (inviteId: string, input: InviteInput) => change(input.studentIds, routes.invite(inviteId, input)),
  cancelInvite: (studentId: string, inviteId: string) =>
    remove(studentId, routes.cancelInvite(studentId, inviteId)),
  /** Resolves with the students whose teams, or family, were joined. */
  async acceptInvite(input: AcceptInviteInput) {
    const { studentIds } = await change([], routes.acceptInvite(input));
    await Promise.all([show(studentIds), showAccount()]);
    return studentIds;
  },
  /** With the user's own id, leaves the team. */
  async removeMember(studentId: string, userId: string) {
    const call = routes.removeMember(studentId, userId);
    if (userId !== ownId) return remove(studentId, call);
    await sendEntries(studentId);
    await giveUp(studentId, call);
  },

  /** With the user's own id, gives up reading the child's reports. */
  async removeFamily(studentId: string, userId: string) {
    await remove(studentId, routes.removeFamily(studentId, userId));
    if (userId === ownId) await showAccount();
  },

  createLink: (studentId: string, linkId: string, input: LinkInput) =>
    change([studentId], routes.createLink(studentId, linkId, input)),
  revokeLink: (studentId: string, linkId: string) => remove(studentId, routes.revokeLink(studentId, linkId)),

  async offerHandover(input: HandoverInput) {
    await change(input.studentIds, routes.offerHandover(input));
  },
  async acceptHandover(studentIds: string[]) {
    await change(studentIds, routes.acceptHandover(studentIds));
  },
  endHandover: (studentId: string) => remove(studentId, routes.endHandover(studentId)),
});
