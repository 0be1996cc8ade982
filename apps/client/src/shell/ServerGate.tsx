import { useGlobalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { serverChoice, useServerChoice } from '@/data/servers/choice';
import { NO_STORAGE } from '@/data/session';
import { ConnectScreen } from '@/features/connect/ConnectScreen';
import type { ServerLink } from '@/platform/server-address';
import { Loading, WholeScreenState } from '@/ui/status';
import { Veil } from '@/ui/veil/Veil';

const Opening = () => <Loading label="Opening IEP Tracker" />;

/** The open address may hold an invite or a link's secret, so it goes before the next server is opened. */
function Arrival({ link: { server, path } }: { link: ServerLink }) {
  const router = useRouter();
  const hasArrived = useGlobalSearchParams().server === server;
  useEffect(() => {
    if (hasArrived) serverChoice.arrive();
    else router.replace(path.replace(/#|$/, `?server=${encodeURIComponent(server)}$&`));
  }, [hasArrived, router, server, path]);
  return <Opening />;
}

/** Shows the app once it has a server, and starts it afresh with each new one. */
export function ServerGate({ children }: { children: ReactNode }) {
  const { known, request, arrival } = useServerChoice();
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    serverChoice.load().catch(() => setFailed(true));
    return serverChoice.unload;
  }, []);
  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (hasFailed)
    return <WholeScreenState icon="alert" title="IEP Tracker can’t start" message={NO_STORAGE} />;
  if (!known) return <Opening />;
  if (arrival) return <Arrival link={arrival} />;
  return (
    <>
      {known.current && <Veil when={request !== null}>{children}</Veil>}
      {(request !== null || !known.current) && <ConnectScreen key={request?.link} opened={request?.link} />}
    </>
  );
}
