import { countOf } from '@iep/domain';
import { Refusal } from './refusals';

const SECONDS_IN = { minute: 60, hour: 3600 };

/** Says which limit was met, and how long to wait in whole units, rounded up. */
export function rateLimited(limit: string, seconds: number, unit: keyof typeof SECONDS_IN): Refusal {
  const wait = countOf(Math.ceil(seconds / SECONDS_IN[unit]), unit);
  return new Refusal('rate_limited', `${limit} Try again in ${wait}.`, { retryAfterSeconds: seconds });
}
