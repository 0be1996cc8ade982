import { PROVIDER_RETURNS, type ProviderSignIn, type ProviderStartReply } from '@iep/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

let beganAt: string | undefined;

/** Shows a provider's page in the system browser. Null if the person closed it. */
export async function askProvider(
  { url, attempt }: ProviderStartReply,
  address: string,
): Promise<ProviderSignIn | null> {
  beganAt = address;
  const result = await openAuthSessionAsync(url, PROVIDER_RETURNS.app);
  return result.type === 'success' ? { attempt, answer: result.url.split('#')[1] ?? '' } : null;
}

/** Only the website is reloaded on the way back. */
export const takeProviderAnswer = (): ProviderSignIn | null => null;

/** The address that was open when the person went to the provider. */
export const addressBeforeProvider = (): string | undefined => beganAt;
