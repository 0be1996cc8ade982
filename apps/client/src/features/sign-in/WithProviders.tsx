import { PROVIDER_NAMES, type Provider, type ProviderSignIn } from '@iep/domain';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { auth } from '@/data';
import { useSecondStep } from '@/parts/account/SecondStepForm';
import { askProvider, takeProviderAnswer } from '@/platform/provider-browser';
import { Button } from '@/ui/Button';
import { Column, Divider } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { messageOf } from '@/ui/Toast';

/**
 * Adds Google and Microsoft to a sign-in form, where the server has them. Not for unlocking or confirming:
 * a provider lets in whoever is at a browser that it remembers.
 */
export function WithProviders({ children }: { children: ReactNode }) {
  const { data: providers = [] } = useSWR('providers', auth.listProviders, { dedupingInterval: 0 });
  const pathname = usePathname();
  const secondStep = useSecondStep('Sign in');
  const [busyWith, setBusyWith] = useState<Provider | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const finish = (answer: Promise<ProviderSignIn | null>) =>
    answer
      .then((input) => input && auth.signInWithProvider(input).then(secondStep.follow))
      .catch((error: unknown) => setFailure(messageOf(error)));
  const resume = useEffectEvent(() => void finish(Promise.resolve().then(takeProviderAnswer)));
  useEffect(() => resume(), []);

  async function begin(provider: Provider) {
    setBusyWith(provider);
    setFailure(null);
    await finish(auth.startWithProvider({ provider }).then((started) => askProvider(started, pathname)));
    setBusyWith(null);
  }

  if (secondStep.form) return secondStep.form;
  return (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      {children}
      {providers.length > 0 && (
        <>
          <Divider />
          <Column gap="sm">
            {providers.map((provider) => (
              <Button
                key={provider}
                label={`Continue with ${PROVIDER_NAMES[provider]}`}
                busy={busyWith === provider}
                onPress={() => begin(provider)}
              />
            ))}
          </Column>
        </>
      )}
    </>
  );
}
