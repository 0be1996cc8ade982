import type { CodeSignIn, PasswordChange, PasswordReset, PasswordSignIn } from '@iep/domain';
import { isAPIError } from 'better-auth/api';

import type { Queries } from '../db/database';
import { isDuplicateKey } from '../db/errors';
import { refusal } from '../http/refusals';
import type { Proof } from './admission';
import { createBetterAuth, trialEndFromNow } from './better-auth';
import { passwordHashOf, storePassword, userWithIdentity } from './credentials';
import { loadKeys } from './keys';
import { hashPassword, verifyPassword } from './password-hashes';
import type { Identified } from './providers';
import { isWeak } from './weak-passwords';

const NEW_CODE_TRIES = 10;

export type SignIn = Awaited<ReturnType<typeof createSignIn>>;

/** The ways to prove who you are. None makes a session: its proof goes to `admit`. */
export async function createSignIn(owner: Queries, secretKey?: string) {
  const keys = await loadKeys(owner, secretKey);
  const auth = createBetterAuth(owner, keys);
  const { internalAdapter: accounts } = await auth.$context;

  /** The library gives up when another code for the address is being made at the same moment. */
  const newCode = (email: string, triesLeft = NEW_CODE_TRIES): Promise<string> =>
    auth.api
      .createVerificationOTP({ body: { email, type: 'sign-in' } })
      .catch((error: unknown) =>
        (isAPIError(error) || isDuplicateKey(error)) && triesLeft > 1
          ? newCode(email, triesLeft - 1)
          : Promise.reject(error),
      );

  async function withCode({ email, code }: CodeSignIn): Promise<Proof> {
    const { user, token } = await auth.api
      .signInEmailOTP({ body: { email, otp: code } })
      .catch((error: unknown) => {
        throw isAPIError(error) && error.statusCode < 500 ? refusal('wrong_code') : error;
      });
    // The library's own session never works, since requests are matched by hash.
    await owner.deleteFrom('private.sessions').where('token', '=', token).execute();
    return { userId: user.id };
  }

  // Not better-auth's own endpoint, which turns away some valid addresses that codes work for.
  async function withPassword({ email, password }: PasswordSignIn): Promise<Proof> {
    const user = (await accounts.findUserByEmail(email))?.user;
    const hash = user?.emailVerified && (await passwordHashOf(owner, user.id));
    // As slow as a real check, so that the time taken does not reveal who has an account.
    if (!hash) await hashPassword(password);
    if (!hash || !(await verifyPassword({ hash, password }))) throw refusal('wrong_password');
    return { userId: user.id, checkedPassword: hash };
  }

  return {
    keys,
    newCode,
    withCode,
    withPassword,

    setPassword: async (userId: string, password: string) =>
      storePassword(owner, userId, await hashPassword(password)),

    async withReset(input: PasswordReset): Promise<Proof> {
      // First, so that a weak password does not use up the code.
      if (await isWeak(input.password, input.email)) throw refusal('weak_password');
      return { ...(await withCode(input)), newPassword: await hashPassword(input.password) };
    },

    async withChange(input: PasswordChange): Promise<Proof> {
      const proof = await withPassword(input);
      if (await isWeak(input.newPassword, input.email)) throw refusal('weak_new_password');
      return { ...proof, newPassword: await hashPassword(input.newPassword) };
    },

    async withIdentity({ identity, email }: Identified): Promise<Proof> {
      const known = await userWithIdentity(owner, identity);
      if (known) return { userId: known, identity };
      if (!email) throw refusal('address_not_vouched');
      const { id } = await owner
        .insertInto('private.users')
        .values({ email, emailVerified: true, name: '', trialEndsAt: trialEndFromNow() })
        .onConflict((held) => held.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      return { userId: id, identity };
    },
  };
}
