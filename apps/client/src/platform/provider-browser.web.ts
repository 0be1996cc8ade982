import { PROVIDER_RETURNS, type ProviderSignIn, type ProviderStartReply } from '@iep/domain';

// In the tab's own storage, which outlasts the visit to the provider and no other tab can read.
const [ATTEMPT, BEGAN_AT] = ['provider-attempt', 'provider-began-at'];

let beganAt: string | undefined;

export async function askProvider(
  { url, attempt }: ProviderStartReply,
  address: string,
): Promise<ProviderSignIn | null> {
  sessionStorage.setItem(ATTEMPT, attempt);
  sessionStorage.setItem(BEGAN_AT, (address === PROVIDER_RETURNS.web && beganAt) || address);
  location.assign(url);
  return null;
}

/** Gives it once, and only to the tab that asked. */
export function takeProviderAnswer(): ProviderSignIn | null {
  if (location.pathname !== PROVIDER_RETURNS.web) return null;
  const [attempt, answer] = [sessionStorage.getItem(ATTEMPT), location.hash.slice(1)];
  beganAt ??= sessionStorage.getItem(BEGAN_AT) ?? undefined;
  for (const name of [ATTEMPT, BEGAN_AT]) sessionStorage.removeItem(name);
  return attempt && answer ? { attempt, answer } : null;
}

export const addressBeforeProvider = (): string | undefined => beganAt;
