import type { Client, Workspace } from '@iep/sync';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import useSWR, { SWRConfig } from 'swr';
import { watchNetwork } from '@/platform/network';
import { keepFontsFor } from '@/platform/offline-site';
import { CATCH_UP_INTERVAL, REFRESH_INTERVAL } from './intervals';
import { start, useAppState } from './session';

/** How often to see whether the daily version check is due. */
const VERSION_INTERVAL = 15 * 60_000;

/** SWR only decides when to refresh. The records themselves live in the device's encrypted copy. */
const SCHEDULE: Parameters<typeof SWRConfig>[0]['value'] = {
  provider: () => new Map(),
  dedupingInterval: 0,
  loadingTimeout: 0,
  // A server on this computer is reachable with no network at all.
  isOnline: () => true,
  isVisible: () => AppState.currentState !== 'background',
  initFocus(refresh) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => subscription.remove();
  },
  // `Refresher` watches the network itself, since SWR skips a reconnect during a try that is about to fail.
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
  useSWR(['caseload', workspace?.id], client.refresh, { refreshInterval: REFRESH_INTERVAL });
  // Apart from the above, since changing an interval restarts it, and every new entry changes this one.
  useSWR('catch up', client.refresh, {
    refreshInterval: isBehind ? CATCH_UP_INTERVAL : 0,
    refreshWhenHidden: true,
    revalidateOnMount: false,
    revalidateOnFocus: false,
  });
  useSWR('version', client.updates.check, { refreshInterval: VERSION_INTERVAL });
  useEffect(() => watchNetwork(() => void Promise.all([client.refresh(), client.updates.check()])), [client]);
  useEffect(
    () => workspace?.view.subscribe(() => keepFontsFor(workspace.view.get().caseload.records)),
    [workspace],
  );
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
