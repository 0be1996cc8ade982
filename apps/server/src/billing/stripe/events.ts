import type { HonoRequest } from 'hono';
import type Stripe from 'stripe';
import * as v from 'valibot';
import { bodies } from '../../http/body';
import { refusal } from '../../http/refusals';
import { TIMEOUTS } from '../../http/timeouts';

/** An event holds a whole subscription or invoice, which may be more than other open routes take. */
const EVENT_BYTES = 512 * 1024;

/** These fields are alike in every version of the API, so the endpoint's version does not matter. */
const About = v.union([
  v.object({ customer: v.string() }),
  v.pipe(
    v.object({ object: v.literal('customer'), id: v.string() }),
    v.transform(({ id }) => ({ customer: id })),
  ),
]);
const CustomerEvent = v.object({ data: v.object({ object: About }) });

/** Makes a reader that checks an event's signature and age, and gives the customer that it is about, if any. */
export function eventReader(stripe: Stripe, secret: string) {
  // Room of its own, so that a flood of unsigned events takes none from people's saves.
  const bodyOf = bodies(TIMEOUTS.stall);

  function verify(text: string, signature: string): unknown {
    try {
      return stripe.webhooks.constructEvent(text, signature, secret);
    } catch {
      throw refusal('wrong_signature');
    }
  }

  return async (request: HonoRequest): Promise<string | undefined> => {
    const signature = request.header('Stripe-Signature');
    if (!signature) throw refusal('wrong_signature');
    const body = bodyOf(request);
    const text = await body
      .readText({ bytes: EVENT_BYTES, admit: () => Promise.resolve() })
      .finally(body.release);
    const event = v.safeParse(CustomerEvent, verify(text, signature));
    return event.success ? event.output.data.object.customer : undefined;
  };
}
