import { createObservable } from '@iep/sync';
import { createElement, useEffect, useSyncExternalStore } from 'react';
import { endFirstLoad, serverHasAnotherBuild } from '@/platform/first-load.web';
import { watchNetwork } from '@/platform/network';
import { keepSiteOffline } from '@/platform/offline-site.web';
import { Button } from '@/ui/Button';
import { Loading, WholeScreenState } from '@/ui/status';

type Screens = typeof import('./every-screen.web');

const screens = createObservable<Screens | 'unasked' | 'fetching' | 'failed'>('unasked');

export async function fetchLaterScreens(): Promise<void> {
  if (screens.get() !== 'unasked' && screens.get() !== 'failed') return;
  screens.set('fetching');
  endFirstLoad();
  screens.set(await import('./every-screen.web').catch(() => 'failed' as const));
  // Only now, so that the PDF libraries and fonts do not hold the screens back.
  keepSiteOffline();
}

watchNetwork(() => {
  if (screens.get() === 'failed') void fetchLaterScreens();
  else if (typeof screens.get() === 'object') keepSiteOffline();
});

async function tryAgain() {
  await fetchLaterScreens();
  if (screens.get() === 'failed' && (await serverHasAnotherBuild().catch(() => false))) location.reload();
}

export function LaterScreen({ route }: { route: string }) {
  const state = useSyncExternalStore(screens.subscribe, screens.get);
  useEffect(() => void fetchLaterScreens(), []);
  if (typeof state === 'object') return createElement(state.screenAt(route));
  if (state !== 'failed') return <Loading label="Loading" />;
  return (
    <WholeScreenState
      icon="offline"
      title="Can’t open this screen yet"
      message="The rest of IEP Tracker hasn’t arrived. Check your connection. Your entries and drafts are safe."
    >
      <Button kind="primary" label="Try again" onPress={tryAgain} />
    </WholeScreenState>
  );
}
