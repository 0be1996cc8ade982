/** Which customer at Stripe an account is. */
import { createHmac } from 'node:crypto';
import type { Account } from '@iep/domain';
import type Stripe from 'stripe';
import type { Queries } from '../../db/database';
import { nullIfMissing } from './client';

const TAG = 'iep_tracker';

export async function isCustomer(stripe: Stripe, id: string): Promise<boolean> {
  const customer = await stripe.customers.retrieve(id).catch(nullIfMissing);
  return customer !== null && !customer.deleted;
}

export function customerLinks(stripe: Stripe, owner: Queries) {
  /** The same for an address in every backup of this store. Stripe can be asked for it without learning the address. */
  async function tagOf({ email }: Account): Promise<string> {
    const store = await owner.selectFrom('private.store').select('signingSecret').executeTakeFirstOrThrow();
    return createHmac('sha256', store.signingSecret).update(`stripe customer ${email}`).digest('hex');
  }

  async function linked({ id }: Account): Promise<string | undefined> {
    const link = owner.selectFrom('private.stripeCustomers').select('customerId').where('userId', '=', id);
    return (await link.executeTakeFirst())?.customerId;
  }

  /** Gives the customer that is linked afterwards, since another request may have linked one first. */
  async function link(account: Account, customerId: string, replaced = '') {
    await owner
      .insertInto('private.stripeCustomers')
      .values({ userId: account.id, customerId })
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet({ customerId })
          .where('private.stripeCustomers.customerId', '=', replaced),
      )
      .execute();
    return (await linked(account)) ?? customerId;
  }

  /**
   * A customer that Stripe still has. A restore or a change of keys may have lost the link, or left one to a customer
   * that is gone, and then Stripe's copy of the tag brings it back.
   */
  async function find(account: Account): Promise<string | undefined> {
    const known = await linked(account);
    if (known && (await isCustomer(stripe, known))) return known;
    const { data } = await stripe.customers.search({ query: `metadata['${TAG}']:'${await tagOf(account)}'` });
    // Search lags, and may still name a customer who was just deleted.
    for (const { id } of data) if (await isCustomer(stripe, id)) return link(account, id, known);
    return undefined;
  }

  async function findOrCreate(account: Account): Promise<string> {
    const known = await linked(account);
    const found = await find(account);
    if (found) return found;
    const metadata = { [TAG]: await tagOf(account) };
    const { id } = await stripe.customers.create({ email: account.email, metadata });
    const winner = await link(account, id, known);
    if (winner !== id) await stripe.customers.del(id);
    return winner;
  }

  return { linked, find, findOrCreate };
}
