import { CODE_LENGTH, RECOVERY_CODE_LENGTH } from '@iep/domain';
import { Secret, TOTP } from 'otpauth';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { logFailure } from '../log';
import type { Keys } from './keys';
import { hashOf, newReadableCode } from './tokens';

const RECOVERY_CODES = 10;

export async function newAuthenticator(keys: Keys, email: string) {
  const secret = new Secret({ size: 20 });
  const uri = new TOTP({ issuer: 'IEP Tracker', label: email, secret }).toString();
  return { key: secret.base32, uri, sealed: await keys.seal('authenticators', secret.base32) };
}

/** The 30-second step that a code belongs to. One step either way allows for typing and for a phone's clock. */
export async function stepOf(keys: Keys, sealed: string, code: string): Promise<number> {
  const secret = await keys.unseal('authenticators', sealed).catch((error: unknown) => {
    logFailure('Opening an authenticator with SECRET_KEY', error);
    throw refusal('authenticator_unreadable');
  });
  const [totp, timestamp] = [new TOTP({ secret }), Date.now()];
  const offset = totp.validate({ token: code, timestamp, window: 1 });
  if (offset === null) throw refusal('wrong_authenticator_code');
  return totp.counter({ timestamp }) + offset;
}

export const isRecoveryCode = (code: string): boolean => code.length !== CODE_LENGTH;

/** Uses up a code of either kind, or refuses it. The caller holds the account's lock. */
export async function spendCode(queries: Queries, keys: Keys, userId: string, code: string): Promise<void> {
  if (isRecoveryCode(code)) {
    const spent = await queries
      .deleteFrom('private.recoveryCodes')
      .where((row) => row.and({ userId, digest: hashOf(code) }))
      .returning('userId')
      .executeTakeFirst();
    if (!spent) throw refusal('wrong_recovery_code');
    return;
  }
  const { secret, lastStep } = await queries
    .selectFrom('private.authenticators')
    .select(['secret', 'lastStep'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const step = await stepOf(keys, secret, code);
  if (step <= lastStep) throw refusal('wrong_authenticator_code');
  await queries
    .updateTable('private.authenticators')
    .set({ lastStep: step })
    .where('userId', '=', userId)
    .execute();
}

export async function replaceRecoveryCodes(queries: Queries, userId: string): Promise<string[]> {
  // A code holds 117 bits, so a plain hash keeps it safe.
  const codes = Array.from({ length: RECOVERY_CODES }, () => newReadableCode(RECOVERY_CODE_LENGTH));
  await queries.deleteFrom('private.recoveryCodes').where('userId', '=', userId).execute();
  await queries
    .insertInto('private.recoveryCodes')
    .values(codes.map((code) => ({ userId, digest: hashOf(code) })))
    .execute();
  return codes.map((code) => code.replace(/.{4}(?=.)/g, '$&-'));
}

export const hasAuthenticator = async (queries: Queries, userId: string): Promise<boolean> =>
  (await queries.selectFrom('private.authenticators').select('userId').where('userId', '=', userId).execute())
    .length > 0;

export const deleteAuthenticator = (queries: Queries, userId: string) =>
  queries.deleteFrom('private.authenticators').where('userId', '=', userId).execute();
