import { createObservable, type LinkState } from '@iep/sync';
import { useEffect, useSyncExternalStore } from 'react';
import useSWR from 'swr';
import { watchNetwork } from '@/platform/network';
import { CATCH_UP_INTERVAL, REFRESH_INTERVAL } from './intervals';
import { useAppState } from './session';

const WHILE_STARTING = createObservable<LinkState>({ status: 'opening' });

/** Needs no sign-in. Keeps the link fresh, and sends its entries, for as long as it is mounted. */
export function useLink(secret: string): LinkState {
  const { client, session } = useAppState();
  const source = client?.links.stateOf(secret) ?? WHILE_STARTING;
  const link = useSyncExternalStore(source.subscribe, source.get);
  const isBehind = 'view' in link ? !link.isOnline || link.pendingCount > 0 : link.status === 'unreachable';
  const refresh = () => client?.links.refresh(secret);

  useSWR(client ? ['link', secret] : null, refresh, { refreshInterval: REFRESH_INTERVAL });
  // Apart from the above, since changing an interval restarts it.
  useSWR(['link, behind', secret], refresh, {
    refreshInterval: isBehind ? CATCH_UP_INTERVAL : 0,
    refreshWhenHidden: true,
    revalidateOnMount: false,
    revalidateOnFocus: false,
  });
  useEffect(() => watchNetwork(() => void client?.links.refresh(secret)), [client, secret]);
  return session.status === 'failed' ? session : link;
}
