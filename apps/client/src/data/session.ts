import type { Account } from '@iep/domain';
import { ApiError, createObservable, openClient, type Client, type ClientSession } from '@iep/sync';
import { useSyncExternalStore } from 'react';
import { openDevice } from './device';

type Session =
  | { status: 'starting' }
  | { status: 'failed'; message: string }
  | Extract<ClientSession, { status: 'signed-out' }>
  | { status: 'signed-in'; account: Account };

interface AppState {
  session: Session;
  client?: Client;
  /** Outlasts a sign-out, emptied of records, for screens that render once more as they leave. */
  lastSignIn?: Extract<ClientSession, { status: 'signed-in' }>;
}

export const NO_STORAGE =
  'IEP Tracker can’t use this device’s storage. Free up some space or allow it to store data, then open it again.';

const STARTING: AppState = { session: { status: 'starting' } };
const app = createObservable(STARTING);

/** Reads what the device holds, and follows its session until the returned function is called. */
export function start(): () => void {
  let isStopped = false;

  function follow(client: Client) {
    if (isStopped) return client.close();
    const show = () => {
      if (isStopped) return;
      const session = client.session.get();
      app.set({
        session,
        client,
        lastSignIn: session.status === 'signed-in' ? session : app.get().lastSignIn,
      });
    };
    client.session.subscribe(show);
    show();
  }

  function fail(error: unknown) {
    const message = error instanceof ApiError ? error.message : NO_STORAGE;
    if (!isStopped) app.set({ session: { status: 'failed', message } });
  }

  openDevice().then(openClient).then(follow, fail);
  return () => {
    isStopped = true;
    app.get().client?.close();
    app.set(STARTING);
  };
}

export const useAppState = () => useSyncExternalStore(app.subscribe, app.get);

export const useSession = (): Session => useAppState().session;

export function useSignIn() {
  const { lastSignIn } = useAppState();
  if (!lastSignIn) throw new Error('This hook needs a signed-in session.');
  return lastSignIn;
}

/** How long a change of server waits for the last one to take what is unsent. */
const LAST_CHANCE = 5000;

export async function leaveServer(): Promise<void> {
  const { client } = app.get();
  if (!client) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LAST_CHANCE);
    void client
      .refresh()
      .then(resolve)
      .then(() => clearTimeout(timer));
  });
  await client.auth.signOut();
}

function currentAuth() {
  const { client } = app.get();
  if (!client) throw new ApiError('unavailable', 'The app is still starting. Try again.');
  return client.auth;
}

export const auth: Client['auth'] = {
  requestCode: async (input) => currentAuth().requestCode(input),
  signInWithCode: async (input) => currentAuth().signInWithCode(input),
  signInWithPassword: async (input) => currentAuth().signInWithPassword(input),
  setPassword: async (input) => currentAuth().setPassword(input),
  changePassword: async (input) => currentAuth().changePassword(input),
  finishSignIn: async (input) => currentAuth().finishSignIn(input),
  listProviders: async () => currentAuth().listProviders(),
  startWithProvider: async (input) => currentAuth().startWithProvider(input),
  signInWithProvider: async (input) => currentAuth().signInWithProvider(input),
  signOut: async () => currentAuth().signOut(),
};
