import Stripe from 'stripe';
import { refusal } from '../../http/refusals';
import { logEvent } from '../../log';
import type { StripeSettings } from './settings';

/** With one more try, this is within the time that the app waits. */
const TIMEOUT_MS = 8000;

export function connectToStripe({ secretKey, apiUrl }: StripeSettings): Stripe {
  const isSecure = apiUrl.protocol === 'https:';
  return new Stripe(secretKey, {
    protocol: isSecure ? 'https' : 'http',
    host: apiUrl.hostname,
    port: apiUrl.port || 443,
    timeout: TIMEOUT_MS,
    // The SDK gives each POST an idempotency key, so that trying again makes nothing twice.
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

/** For `catch`: null where Stripe has no such thing, as after a change from test keys to live ones. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof Stripe.errors.StripeError && error.code === 'resource_missing') return null;
  throw error;
}

/** For `catch`. Stripe's message is left out of the log, since it may quote a key or an address. */
export function explainFailure(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;
  const { type, code, param, statusCode, requestId } = error;
  // There is no status when there was no answer.
  const status = statusCode ?? 503;
  const message = status === 401 ? 'Stripe does not accept STRIPE_SECRET_KEY.' : 'A call to Stripe failed.';
  logEvent('stripe_failed', () => ({ message, type, code, param, requestId, status: statusCode }), 'error');
  throw refusal(status >= 500 || status === 429 || status === 409 ? 'stripe_down' : 'stripe_refused');
}
