import { hasLicense, type Account, type CheckoutInput } from '@iep/domain';
import { spend } from '../../auth/rate-limits';
import type { Queries } from '../../db/database';
import { Refusal, refusal } from '../../http/refusals';
import type { Billing, Buyer } from '../billing';
import { closePages, firstChargeOf, openOnlyPage, openPagesOf } from './checkout';
import { connectToStripe, explainFailure, nullIfMissing } from './client';
import { customerLinks } from './customers';
import { eventReader } from './events';
import { limitFreeTime } from './free-time';
import { watchOverdue } from './overdue';
import { priceList } from './prices';
import { NOTHING_HELD, refreshCustomer } from './refresh';
import type { StripeSettings } from './settings';

export async function stripeBilling(settings: StripeSettings, owner: Queries): Promise<Billing> {
  const stripe = connectToStripe(settings);
  const customers = customerLinks(stripe, owner);
  const readPrices = priceList(stripe, settings.prices);
  const customerInEvent = eventReader(stripe, settings.webhookSecret);
  const heldBy = async (customer?: string) =>
    customer ? refreshCustomer(stripe, owner, customer) : NOTHING_HELD;

  await limitFreeTime(owner);
  // A wrong key or price is logged now. The server does not wait, since it must start while Stripe is down too.
  readPrices()
    .catch(explainFailure)
    .catch(() => undefined);

  /** Someone may have subscribed first, and become a parent afterward. */
  const isUnknownParent = async (account: Account) =>
    account.family === 'only' && !(await customers.linked(account));

  /** Stripe limits the requests of the whole server, so no one account may use them up. */
  async function admit(buyer: Buyer): Promise<Account> {
    const account = await buyer.readAccount();
    if (await isUnknownParent(account)) throw refusal('family_pays_nothing');
    await spend(owner, 'billing', account.id);
    return account;
  }

  async function refresh(buyer: Buyer) {
    const account = await admit(buyer);
    // A customer that is gone is asked about too, which ends the time that it paid for.
    const held = await heldBy((await customers.find(account)) ?? (await customers.linked(account)));
    const firstChargeAt = firstChargeOf(await buyer.readAccount())?.toISOString() ?? null;
    return { ...held, firstChargeAt, prices: await readPrices() };
  }

  async function checkout(buyer: Buyer, { plan, cents }: CheckoutInput) {
    const account = await admit(buyer);
    if (account.family === 'only') throw refusal('family_pays_nothing');
    if (hasLicense(account)) throw refusal('has_license');
    if ((await readPrices())[plan] !== cents) throw refusal('price_changed');
    const customer = await customers.findOrCreate(account);
    if ((await heldBy(customer)).subscription) throw refusal('already_subscribed');

    const price = settings.prices[plan];
    const firstCharge = firstChargeOf(await buyer.readAccount());
    const page = await openOnlyPage(stripe, { customer, price, firstCharge, returnUrl: buyer.returnUrl });
    // An older page may have been paid before it could be closed.
    if ((await heldBy(customer)).subscription) {
      await closePages(stripe, page ? [page] : []);
      throw refusal('already_subscribed');
    }
    if (!page?.url || page.metadata?.price !== price) throw refusal('other_checkout');
    return page.url;
  }

  async function portal(buyer: Buyer) {
    const customer = await customers.find(await admit(buyer));
    if (!customer) throw refusal('never_subscribed');
    return (await stripe.billingPortal.sessions.create({ customer, return_url: buyer.returnUrl })).url;
  }

  /** Deleting a customer cancels their subscriptions at once, and removes their cards. */
  async function deleteCustomer(account: Account) {
    const customer = await customers.find(account);
    if (!customer) return;
    await closePages(stripe, await openPagesOf(stripe, customer));
    await stripe.customers.del(customer).catch(nullIfMissing);
  }

  async function stopCharging(account: Account) {
    if (await isUnknownParent(account)) return;
    try {
      await deleteCustomer(account).catch(explainFailure);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // With no link, only a restore can have hidden a customer, and signing up again would still find it.
      if (await customers.linked(account)) throw refusal('still_charging');
    }
  }

  return {
    purchase: () => Promise.reject(refusal('payment_required')),
    refresh: (buyer) => refresh(buyer).catch(explainFailure),
    checkout: (buyer, order) => checkout(buyer, order).catch(explainFailure),
    portal: (buyer) => portal(buyer).catch(explainFailure),
    async receiveEvent(request) {
      await heldBy(await customerInEvent(request)).catch(explainFailure);
    },
    watch: () => watchOverdue(owner, (customer) => heldBy(customer).catch(explainFailure)),
    stopCharging,
  };
}
