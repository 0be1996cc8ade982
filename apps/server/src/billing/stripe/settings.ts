import * as v from 'valibot';
import { StartupError } from '../../startup-error';

export interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  prices: { monthly: string; yearly: string };
  apiUrl: URL;
}

const Token = (pattern: RegExp, rule: string) => v.optional(v.pipe(v.string(), v.regex(pattern, rule)));
const PriceId = Token(/^price_\w+$/, 'must be the id of a price, which starts with price_');

const Required = {
  STRIPE_SECRET_KEY: Token(/^[sr]k_\w+$/, 'must be a secret or restricted key, which starts with sk_ or rk_'),
  STRIPE_WEBHOOK_SECRET: Token(/^whsec_\S+$/, 'must be a signing secret, which starts with whsec_'),
  STRIPE_MONTHLY_PRICE: PriceId,
  STRIPE_YEARLY_PRICE: PriceId,
};

export const StripeEnvironment = v.object({
  ...Required,
  STRIPE_API_URL: v.pipe(
    v.optional(v.string(), 'https://api.stripe.com'),
    v.check(
      (text) =>
        URL.canParse(text) && /^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1):\d+)\/?$/.test(text),
      'must look like https://api.stripe.com',
    ),
  ),
});

export function stripeSettingsOf(given: v.InferOutput<typeof StripeEnvironment>): StripeSettings | undefined {
  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret } = given;
  const { STRIPE_MONTHLY_PRICE: monthly, STRIPE_YEARLY_PRICE: yearly } = given;
  if (secretKey && webhookSecret && monthly && yearly) {
    return { secretKey, webhookSecret, prices: { monthly, yearly }, apiUrl: new URL(given.STRIPE_API_URL) };
  }
  if (!(secretKey ?? webhookSecret ?? monthly ?? yearly)) return undefined;
  const missing = Object.keys(Required).filter((name) => !(name in given));
  throw new StartupError(`To take payment through Stripe, also set ${missing.join(', ')}.`);
}
