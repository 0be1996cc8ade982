import type { Account, BillingReply, CheckoutInput, PlanName } from '@iep/domain';
import type { Send } from '../api/api';
import { routes } from '../api/routes';
import type { Device } from '../device';
import type { Queue } from '../queue/queue';
import type { Owner } from '../session/owner';

export interface Billing {
  /** Where the server takes no money. */
  purchase(plan: PlanName): Promise<void>;
  /** The address of the page that takes the payment. */
  checkout(order: CheckoutInput): Promise<string>;
  /** The address of the page that changes or cancels a subscription. */
  portal(): Promise<string>;
  /** Has the server ask its payment provider afresh, and says what can be bought. */
  restore(): Promise<BillingReply>;
  checkEntitlements(): Promise<Account['entitlement']>;
}

export function createBilling(
  device: Device,
  owner: Owner,
  send: Send,
  queue: Queue,
  sendSoon: () => void,
): Billing {
  // Trying again after a lost reply must repeat the purchase, and not make a second one.
  const unanswered = new Map<PlanName, string>();

  async function learn(fetchAccount: () => Promise<Account>, kind: 'poll' | 'edit') {
    const { entitlement } = await owner.updateAccount(fetchAccount, kind);
    const waiting = entitlement === 'lapsed' ? [] : queue.refusedAs('lapsed');
    // If the disk is full, they are tried after the next check.
    for (const entryId of waiting) await queue.retry(entryId).catch(() => undefined);
    if (waiting.length > 0) sendSoon();
    return entitlement;
  }

  return {
    async purchase(plan) {
      const id = unanswered.get(plan) ?? device.newId();
      unanswered.set(plan, id);
      await learn(() => send(routes.purchase(id, { plan })), 'edit');
      unanswered.delete(plan);
    },
    checkout: async (order) => (await send(routes.checkout(order))).url,
    portal: async () => (await send(routes.portal())).url,
    async restore() {
      const reply = await send(routes.billing());
      // As an edit, since a poll that finished meanwhile may have read the account before the provider answered.
      await learn(() => Promise.resolve(reply.account), 'edit');
      return reply;
    },
    checkEntitlements: () => learn(() => send(routes.account()), 'poll'),
  };
}
