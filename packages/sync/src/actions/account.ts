import type { AuthenticatorCode, FeedbackInput, ProfileInput, SuggestionRequest } from '@iep/domain';
import type { Connection } from '../api/connection';
import { hasCode, unreachable } from '../api/error';
import { routes } from '../api/routes';
import type { Owner } from '../session/owner';

/** The calls that belong to no student. */
export const accountActions = (
  owner: Owner,
  { send, state }: Pick<Connection, 'send' | 'state'>,
  sendQueue: () => Promise<void>,
) => ({
  async saveProfile(input: ProfileInput) {
    await owner.updateAccount(() => send(routes.saveProfile(input)), 'edit');
  },

  async deleteAccount() {
    // Entries on other people's students outlast the account.
    await sendQueue().catch(() => undefined);
    // Once this has shown the sign-in to be good, a 401 below answers the retry of a deletion that worked.
    await send(routes.account());
    await send(routes.deleteAccount(owner.userId)).catch((error: unknown) => {
      if (!hasCode(error, 'signed_out')) throw error;
    });
    await owner.forget();
  },

  readSecurity: () => send(routes.security()),
  signOutDevice: (id: string) => send(routes.signOutDevice(id)),
  signOutOtherDevices: () => send(routes.signOutOtherDevices()),
  newAuthenticatorKey: () => send(routes.newAuthenticatorKey()),
  turnOnAuthenticator: (input: AuthenticatorCode) => send(routes.turnOnAuthenticator(input)),
  turnOffAuthenticator: () => send(routes.turnOffAuthenticator()),
  newRecoveryCodes: () => send(routes.newRecoveryCodes()),

  async sendFeedback(feedbackId: string, input: FeedbackInput) {
    await send(routes.sendFeedback(feedbackId, input));
  },

  async suggestObjectives(input: SuggestionRequest) {
    if (state() === 'offline') throw unreachable();
    return (await send(routes.suggestObjectives(input))).objectives;
  },
});
