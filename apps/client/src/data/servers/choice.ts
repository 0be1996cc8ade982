/** Which server a phone talks to. The website has only its own, and never loads this. */
import { createObservable } from '@iep/sync';
import { useSyncExternalStore } from 'react';
import { chooseServer, knownServers } from '@/platform/known-servers';
import type { ServerLink } from '@/platform/server-address';
import { holdsUnsentEntries } from '@/platform/storage';
import { leaveServer } from '../session';
import { checkServer } from './check';

interface Choice {
  /** Null until it is read. */
  known: { current?: string; earlier: { server: string; hasUnsent: boolean }[] } | null;
  /** Set while the user is choosing, with the text of the link that began it, if one did. */
  request: { link?: string } | null;
  /** Set from a switch until the screens have left the last server's addresses. */
  arrival: ServerLink | null;
}

const NOT_STORED = 'This device couldn’t store the server’s address. Free up some space, then try again.';

const choice = createObservable<Choice>({ known: null, request: null, arrival: null });
const change = (part: Partial<Choice>) => choice.set({ ...choice.get(), ...part });

async function read(): Promise<Choice['known']> {
  const [current, ...others] = await knownServers();
  const earlier = await Promise.all(
    others.map(async (server) => ({ server, hasUnsent: await holdsUnsentEntries(server).catch(() => true) })),
  );
  return { current, earlier };
}

export const useServerChoice = (): Choice => useSyncExternalStore(choice.subscribe, choice.get);

export const serverChoice = {
  load: async () => change({ known: await read() }),
  unload: () => change({ known: null }),
  ask: (link?: string) => change({ request: { link } }),
  cancel: () => change({ request: null }),
  /** Signs out of the last server. What has not reached it stays in its own store. */
  async switchTo(link: ServerLink) {
    await checkServer(link.server);
    await leaveServer();
    await chooseServer(link.server).catch(() => Promise.reject(new Error(NOT_STORED)));
    change({ known: await read(), request: null, arrival: link });
  },
  arrive: () => change({ arrival: null }),
};
