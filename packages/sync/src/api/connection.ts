import type { Device } from '../device';
import { createApi, type Send } from './api';
import { hasCode, isRefusal } from './error';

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
  const headers = () => ({ ...identity, ...credentialHeaders(signIn.token) });
  // Retries hide a hiccup, but at launch "online" is only a guess, and one failure is enough to drop it.
  const api = createApi(device, headers, () => !wasReached && state === 'online' && become('offline'));

  function become(next: ConnectionState) {
    if (next === state && (wasReached || next !== 'online')) return;
    wasReached ||= next === 'online';
    state = next;
    changed();
  }

  const send: Send = async (call) => {
    const sentWith = signIn;
    try {
      const reply = await api.send(call);
      become('online');
      return reply;
    } catch (error) {
      // A late 401 says nothing about a newer sign-in.
      if (hasCode(error, 'signed_out')) {
        if (sentWith === signIn) become('expired');
      } else if (isRefusal(error) || hasCode(error, 'rate_limited')) become('online');
      else if (state !== 'expired' && !call.aside) become('offline');
      throw error;
    }
  };

  return {
    send,
    close: api.close,
    state: () => state,
    wasReached: () => wasReached,
    renew(newToken: string | null) {
      signIn = { token: newToken };
      become('online');
    },
  };
}
