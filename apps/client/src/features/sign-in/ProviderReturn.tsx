import { PROVIDER_RETURNS } from '@iep/domain';
import { Redirect } from 'expo-router';
import { paths } from '@/parts/paths';
import { addressBeforeProvider } from '@/platform/provider-browser';

/** Shown once a provider's sign-in has worked, to go on to the link that the person had opened. */
export function ProviderReturn() {
  const address = addressBeforeProvider();
  return <Redirect href={address && address !== PROVIDER_RETURNS.web ? address : paths.caseload} />;
}
