/** Every way in ends here, so an authenticator guards them all. */
import type { ChallengeReply, SecondStep } from '@iep/domain';
import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { hasAuthenticator, isRecoveryCode, spendCode } from './authenticator';
import { linkIdentity, passwordHashOf, storePassword, type Identity } from './credentials';
import type { Keys } from './keys';
import { forgive, spend } from './rate-limits';
import { endOtherSessions, startSession, withAccountLock, type Arrival } from './sessions';
import { hashOf, newToken } from './tokens';

const CHALLENGE_MINUTES = 10;

/** What a first step has shown. */
export interface Proof {
  userId: string;
  /** The stored hash that a password matched. */
  checkedPassword?: string;
  /** The hash of a password to set. */
  newPassword?: string;
  identity?: Identity;
}

export type Admission = ChallengeReply | { token: string };

async function enter(queries: Queries, { userId, newPassword, identity }: Proof, arrival: Arrival) {
  if (identity) await linkIdentity(queries, userId, identity);
  if (newPassword) {
    await storePassword(queries, userId, newPassword);
    await endOtherSessions(queries, userId);
  }
  return { token: await startSession(queries, { userId, byProvider: identity !== undefined }, arrival) };
}

export const admit = (owner: Queries, { checkedPassword, ...proof }: Proof, arrival: Arrival) =>
  withAccountLock<Admission>(owner, proof.userId, async (queries) => {
    // A reset during the check has already ended the other sessions, and must stop this one too.
    if (checkedPassword && checkedPassword !== (await passwordHashOf(queries, proof.userId)))
      throw refusal('wrong_password');
    if (!(await hasAuthenticator(queries, proof.userId))) return enter(queries, proof, arrival);
    const challenge = newToken();
    await queries
      .insertInto('private.challenges')
      .values({
        digest: hashOf(challenge),
        userId: proof.userId,
        proof: JSON.stringify(proof),
        expiresAt: sql`now() + make_interval(mins => ${CHALLENGE_MINUTES})`,
      })
      .execute();
    return { challenge };
  });

export async function admitWithSecondStep(
  owner: Queries,
  keys: Keys,
  { challenge, code }: SecondStep,
  arrival: Arrival,
): Promise<Admission> {
  const isWaiting = sql<boolean>`digest = ${hashOf(challenge)} and expires_at > now()`;
  const found = await owner
    .selectFrom('private.challenges')
    .select('userId')
    .where(isWaiting)
    .executeTakeFirst();
  if (!found) throw refusal('sign_in_expired');
  const { userId } = found;
  // A recovery code cannot be guessed, and must work while someone else's guesses hold the limit.
  if (!isRecoveryCode(code)) await spend(owner, 'authenticatorGuesses', userId);
  const admission = await withAccountLock(owner, userId, async (queries) => {
    // A wrong code rolls this back, and the person can try again.
    const taken = await queries
      .deleteFrom('private.challenges')
      .where(isWaiting)
      .returning('proof')
      .executeTakeFirst();
    if (!taken) throw refusal('sign_in_expired');
    await spendCode(queries, keys, userId, code);
    return enter(queries, JSON.parse(taken.proof) as Proof, arrival);
  });
  await forgive(owner, ['authenticatorGuesses'], userId);
  return admission;
}
