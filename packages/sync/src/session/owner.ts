import type { Account } from '@iep/domain';
import { ApiError, hasCode } from '../api/error';
import type { Device } from '../device';
import { STORE_LOCK } from '../store/shelf';
import { entitlementAt } from './entitlement';
import type { SessionStore, SignIn } from './stored';

/** Each write renders every screen again, so an unchanged account is written only this often. */
const REWRITE_AFTER = 60 * 60 * 1000;

const areEqual = (a: Account, b: Account) => JSON.stringify(a) === JSON.stringify(b);

interface Session {
  /** Makes the app show the stored session. The caller holds the store's lock. */
  follow(): Promise<void>;
  forgetUser(userId: string): Promise<void>;
  /** Signs out, if this is still the sign-in in use. */
  revoke(signInId: string): Promise<void>;
}

export type Owner = ReturnType<typeof createOwner>;

/** The sign-in that a workspace belongs to. */
export function createOwner(device: Device, sessions: SessionStore, first: SignIn, session: Session) {
  const { stayId, token, account } = first;

  function latest() {
    const held = sessions.held();
    return held?.stayId === stayId ? held : first;
  }

  async function store(fetched: Account, before: Account | null) {
    const { current, toEnd } = await sessions.read();
    if (current?.stayId !== stayId) return;
    // A poll that was overtaken by an edit would bring the old name or plan back.
    if (before && !areEqual(current.account, before)) return;
    const now = device.clock.now();
    const isFresh =
      Math.abs(now - current.checkedAt) < REWRITE_AFTER && entitlementAt(current, now) !== 'unknown';
    if (isFresh && areEqual(current.account, fetched)) return;
    await sessions.keep({ current: { ...current, account: fetched, checkedAt: now }, toEnd });
    await session.follow();
  }

  return {
    userId: account.id,
    token,
    /** Asks the disk, since another tab may have signed out. The caller holds the store's lock. */
    isSignedIn: async () => (await sessions.read()).current?.stayId === stayId,
    isFamilyOnly: () => latest().account.family === 'only',
    entitlement: () => entitlementAt(latest(), device.clock.now()),
    /** Resolves with the account as it then stands. */
    async updateAccount(fetchAccount: () => Promise<Account>, kind: 'poll' | 'edit') {
      const before = kind === 'poll' ? latest().account : null;
      const fetched = await fetchAccount();
      await device.lock(STORE_LOCK, () => store(fetched, before));
      return latest().account;
    },
    /** Makes a call, and signs out here if the answer is that this device was signed out from elsewhere. */
    whileAllowed<Reply>(call: () => Promise<Reply>): Promise<Reply> {
      const { id } = latest();
      return call().catch(async (error: unknown) => {
        if (!hasCode(error, 'device_signed_out')) throw error;
        await session.revoke(id);
        throw new ApiError('signed_out', error.message);
      });
    },
    /** Signs out, and removes all that the device holds for this user. */
    forget: () => session.forgetUser(account.id),
  };
}
