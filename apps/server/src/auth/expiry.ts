import type { Queries } from '../db/database';

/** Expired rows already count for nothing. This keeps them, and the addresses in them, from piling up. */
export async function deleteExpired(owner: Queries): Promise<void> {
  const now = new Date();
  await owner.deleteFrom('private.sessions').where('expiresAt', '<', now).execute();
  await owner.deleteFrom('private.challenges').where('expiresAt', '<', now).execute();
  await owner.deleteFrom('private.codes').where('expiresAt', '<', now).execute();
  await owner.deleteFrom('private.rateLimits').where('resetsAt', '<', now).execute();
}
