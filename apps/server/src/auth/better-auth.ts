import { CODE_LENGTH, TRIAL_DAYS } from '@iep/domain';
import { betterAuth } from 'better-auth';
import { emailOTP } from 'better-auth/plugins/email-otp';
import type { Queries } from '../db/database';
import type { Keys } from './keys';

export const CODE_MINUTES = 10;
const CODE_ATTEMPTS = 5;

const DAY_SECONDS = 86_400;

export const trialEndFromNow = (): Date => new Date(Date.now() + TRIAL_DAYS * DAY_SECONDS * 1000);

/** Used as a library only. Its HTTP handler is never mounted, so none of its other routes exist. */
export function createBetterAuth(owner: Queries, keys: Keys) {
  return betterAuth({
    secret: keys.signingSecret,
    baseURL: 'http://localhost',
    telemetry: { enabled: false },
    logger: { disabled: true },
    database: { db: owner, type: 'postgres', schemaName: 'private' },
    advanced: { database: { generateId: 'uuid', validateSchema: false } },
    user: {
      modelName: 'users',
      additionalFields: { trialEndsAt: { type: 'date', input: false, defaultValue: trialEndFromNow } },
    },
    session: { modelName: 'sessions' },
    account: { modelName: 'credentials' },
    verification: { modelName: 'codes' },
    plugins: [
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: CODE_ATTEMPTS,
        // Keyed, since a plain hash of six digits is reversed by trying them all.
        storeOTP: { hash: async (code) => keys.digest('codes', code) },
        // The plugin would hide a failure to send, so our route sends the code that it makes.
        sendVerificationOTP: () => Promise.reject(new Error('Codes are sent by the route.')),
      }),
    ],
  });
}
