import { signIn } from '../../../testing/api-client';
import { spawnServer } from '../../../testing/spawn-server';
import { PRICES } from './ledger';
import { startStripeStandIn } from './stand-in';

/** The real command, taking payment through the stand-in. */
export async function spawnShop() {
  const stripe = await startStripeStandIn();
  const server = await spawnServer({ env: stripe.env });
  return {
    ...server,
    stripe,
    /** Does what a teacher does on the website. No event is delivered. */
    async subscribe(email: string) {
      const person = await signIn(server, email);
      const order = { plan: 'monthly', cents: PRICES.monthly.unit_amount };
      stripe.pay((await person.post('/billing/checkout', order)).body.url);
    },
    async stop() {
      await server.stop();
      await stripe.stop();
    },
  };
}
