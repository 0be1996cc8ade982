import type { Device } from '../device';
import { createApi, type Send } from './api';
import { hasCode, isRefusal } from './error';
import type { Call } from './routes';

export type ConnectionState = 'online' | 'offline' | 'expired';

export const credentialHeaders = (token: string | null): Record<string, string> =>
  token === null ? {} : { Authorization: `Bearer ${token}` };

export type Connection = ReturnType<typeof createConnection>;

/** One user's or link's calls, and what they last showed about the server. `identity` holds headers. */
export function createConnection(
  device: Device,
  identity: Record<string, string>,
  token: string | null,
  changed: () => void,
) {
  let signIn = { token };
  let state: ConnectionState = device.hasNetwork() ? 'online' : 'offline';
  let wasReached = false;
  /** What the server last said of a fault or a limit, for reads and for writes, since a full disk stops only one. */
  const troubles: { read: string | null; write: string | null } = { read: null, write: null };
  const headers = () => ({ ...identity, ...credentialHeaders(signIn.token) });
  // Retries hide a hiccup, but at launch "online" is only a guess, and one failure is enough to drop it.
  const api = createApi(device, headers, () => !wasReached && state === 'online' && become('offline'));

  function become(next: ConnectionState) {
    if (next === state && (wasReached || next !== 'online')) return;
    wasReached ||= next === 'online';
    state = next;
    changed();
  }

  function noteTrouble({ method, aside }: Call<unknown>, error?: unknown) {
    // A POST is about an email, a code or suggestions, and its own screen shows why it failed.
    if (aside || method === 'POST') return;
    const kind = method === 'GET' ? 'read' : 'write';
    const words = hasCode(error, 'unavailable', 'internal', 'rate_limited') ? error.message : null;
    if (words === troubles[kind]) return;
    troubles[kind] = words;
    changed();
  }

  const send: Send = async (call) => {
    const sentWith = signIn;
    try {
      const reply = await api.send(call);
      noteTrouble(call);
      become('online');
      return reply;
    } catch (error) {
      noteTrouble(call, error);
      // A late 401 says nothing about a newer sign-in.
      if (hasCode(error, 'signed_out')) {
        if (sentWith === signIn) become('expired');
      } else if (isRefusal(error) || hasCode(error, 'needs_authenticator', 'rate_limited')) become('online');
      else if (state !== 'expired' && !call.aside) become('offline');
      throw error;
    }
  };

  return {
    send,
    close: api.close,
    state: () => state,
    wasReached: () => wasReached,
    troubles: troubles as Readonly<typeof troubles>,
    renew(newToken: string | null) {
      signIn = { token: newToken };
      api.forgetWaits();
      become('online');
    },
  };
}
