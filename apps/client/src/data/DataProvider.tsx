import type { Client, Workspace } from '@iep/sync';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import useSWR, { SWRConfig } from 'swr';
import { watchNetwork } from '@/platform/network';
import { start, useAppState } from './session';

const CASELOAD_INTERVAL = 60_000;
const CATCH_UP_INTERVAL = 15_000;

/** SWR only decides when to refresh. The records themselves live in the device's encrypted copy. */
const SCHEDULE: Parameters<typeof SWRConfig>[0]['value'] = {
  provider: () => new Map(),
  // A server on this computer is reachable with no network at all.
  isOnline: () => true,
  isVisible: () => AppState.currentState !== 'background',
  initFocus(refresh) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => subscription.remove();
  },
  // `Refresher` watches the network itself, since SWR would skip a reconnect soon after a failed try.
  initReconnect: () => undefined,
};

const neverChanges = () => () => undefined;

function Refresher({ client, workspace }: { client: Client; workspace?: Workspace }) {
  const isBehind = useSyncExternalStore(workspace?.view.subscribe ?? neverChanges, () => {
    const sync = workspace?.view.get().sync;
    return (
      sync !== undefined && sync.state !== 'expired' && (sync.state === 'offline' || sync.pendingIds.size > 0)
    );
  });
  useSWR(['caseload', workspace?.id], client.refresh, {
    refreshInterval: isBehind ? CATCH_UP_INTERVAL : CASELOAD_INTERVAL,
    refreshWhenHidden: isBehind,
  });
  useEffect(() => watchNetwork(client.refresh), [client]);
  return null;
}

export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(start, []);
  const { client, session, lastSignIn } = useAppState();
  const workspace = session.status === 'signed-in' ? lastSignIn?.workspace : undefined;
  return (
    <SWRConfig value={SCHEDULE}>
      {client && <Refresher client={client} workspace={workspace} />}
      {children}
    </SWRConfig>
  );
}
