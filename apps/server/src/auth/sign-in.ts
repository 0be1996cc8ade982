import type { CodeSignIn, PasswordReset, PasswordSignIn } from '@iep/domain';
import { isAPIError } from 'better-auth/api';
import type { Caller } from '../db/as-user';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { createBetterAuth } from './better-auth';
import { hashOf, newToken } from './tokens';

/** The ways to prove who you are. Each returns the new session's token. */
export async function createSignIn(owner: Queries) {
  const auth = await createBetterAuth(owner);
  const { internalAdapter: accounts, password: passwords } = await auth.$context;

  /** Swaps the token that better-auth stores in the clear for the hash of a new one. */
  async function issueToken(session: { token: string }): Promise<string> {
    const token = newToken();
    await accounts.updateSession(session.token, { token: hashOf(token) });
    return token;
  }

  async function redeem({ email, code }: CodeSignIn) {
    try {
      return await auth.api.signInEmailOTP({ body: { email, otp: code } });
    } catch (error) {
      throw isAPIError(error) && error.statusCode < 500 ? refusal('wrong_code') : error;
    }
  }

  async function setPassword(userId: string, password: string): Promise<void> {
    const hash = await passwords.hash(password);
    if (await accounts.findCredentialAccount(userId)) await accounts.updatePassword(userId, hash);
    else
      await accounts.createAccount({ userId, accountId: userId, providerId: 'credential', password: hash });
  }

  const passwordHashOf = async (userId: string) => (await accounts.findCredentialAccount(userId))?.password;

  return {
    setPassword,

    newCode: (email: string) => auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } }),

    withCode: async (input: CodeSignIn) => issueToken(await redeem(input)),

    // Not better-auth's own endpoint, which turns away some valid addresses that codes work for.
    async withPassword({ email, password }: PasswordSignIn) {
      const user = (await accounts.findUserByEmail(email))?.user;
      const hash = user?.emailVerified && (await passwordHashOf(user.id));
      // As slow as a real check, so that the time taken does not reveal who has an account.
      if (!hash) await passwords.hash(password);
      if (!hash || !(await passwords.verify({ hash, password }))) throw refusal('wrong_password');
      const session = await accounts.createSession(user.id);
      // A reset during the check has already ended the other sessions, and must end this one too.
      if ((await passwordHashOf(user.id)) !== hash) throw refusal('wrong_password');
      return issueToken(session);
    },

    async withNewPassword(input: PasswordReset) {
      const { user } = await redeem(input);
      await setPassword(user.id, input.password);
      await accounts.deleteUserSessions(user.id);
      return issueToken(await accounts.createSession(user.id));
    },

    async signOut({ tokenHash, accountId }: Caller) {
      const found = await accounts.findSession(tokenHash);
      // A tab left open by the last person must not sign out the one who came after.
      if (found && accountId !== null && accountId !== found.user.id) throw refusal('signed_out');
      await accounts.deleteSession(tokenHash);
    },
  };
}
