import type { Account, PlanName } from '@iep/domain';
import type { Send } from '../api/api';
import { routes, type Call } from '../api/routes';
import type { Device } from '../device';
import type { Queue } from '../queue/queue';
import type { Owner } from '../session/owner';

export interface Billing {
  takesMoney: boolean;
  purchase(plan: PlanName): Promise<void>;
  restore(): Promise<Account['entitlement']>;
  checkEntitlements(): Promise<Account['entitlement']>;
}

/** The local version, in which our own server records the plan and its end. */
export function createBilling(
  device: Device,
  owner: Owner,
  send: Send,
  queue: Queue,
  sendSoon: () => void,
): Billing {
  // Trying again after a lost reply must repeat the purchase, and not make a second one.
  const unanswered = new Map<PlanName, string>();

  async function learn(call: Call<Account>, kind: 'poll' | 'edit') {
    const { entitlement } = await owner.updateAccount(() => send(call), kind);
    const waiting = entitlement === 'lapsed' ? [] : queue.refusedAs('lapsed');
    // If the disk is full, they are tried after the next check.
    for (const entryId of waiting) await queue.retry(entryId).catch(() => undefined);
    if (waiting.length > 0) sendSoon();
    return entitlement;
  }

  const checkEntitlements = () => learn(routes.account(), 'poll');

  return {
    takesMoney: false,
    async purchase(plan) {
      const id = unanswered.get(plan) ?? device.newId();
      unanswered.set(plan, id);
      await learn(routes.purchase(id, { plan }), 'edit');
      unanswered.delete(plan);
    },
    restore: checkEntitlements,
    checkEntitlements,
  };
}
