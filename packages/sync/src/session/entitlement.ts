import type { Account } from '@iep/domain';
import type { SignIn } from './stored';

export type Entitlement = Account['entitlement'] | 'unknown';

const TRUSTED_FOR = 7 * 24 * 60 * 60 * 1000;

/** The server's last answer, for as long as it can be trusted. Only the server ever says "lapsed". */
export function entitlementAt({ account, checkedAt }: SignIn, now: number): Entitlement {
  const end = Date.parse(account.entitledUntil);
  // An answer that came after the end stands, since this device's clock may be fast.
  const hasEndedSince = account.entitlement !== 'lapsed' && checkedAt < end && end <= now;
  return hasEndedSince || Math.abs(now - checkedAt) >= TRUSTED_FOR ? 'unknown' : account.entitlement;
}
