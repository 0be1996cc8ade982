import { ErrorReply, VersionReply } from '@iep/domain';
import { ApiError } from '@iep/sync';
import * as v from 'valibot';
import { APP_PLATFORM } from '@/platform/app-version';
import { hasNetwork } from '@/platform/network';
import { fetchFrom } from '@/platform/server';
import { hostOf } from '@/platform/server-address';

const TIMEOUT = 10_000;

const holds = (schema: v.GenericSchema, text: string) =>
  v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text).success;

async function ask(server: string) {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT);
  try {
    const path = `/api/version?platform=${APP_PLATFORM}`;
    const reply = await fetchFrom(server)(path, { method: 'GET', headers: {}, signal: request.signal });
    return { status: reply.status, text: await reply.text() };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

async function problemWith(server: string): Promise<string | null> {
  const host = hostOf(server);
  const reply = await ask(server);
  if (!reply) {
    return hasNetwork()
      ? `Can’t reach ${host}. Check the spelling and your connection. If both are right, it may work only on the school’s network, or its certificate may not be trusted.`
      : 'This device is offline. Connect to a network and try again.';
  }
  const { status, text } = reply;
  if (status === 200 && holds(VersionReply, text)) return null;
  if (status >= 300 && status < 400)
    return `${host} leads on to another address. Open it in a browser, and use the address that it ends at.`;
  if (status >= 500 || (status !== 404 && holds(ErrorReply, text)))
    return `${host} isn’t taking requests right now. Try again later, or tell whoever runs it.`;
  return `${host} is not an IEP Tracker server. Check the address, and that this Wi-Fi doesn’t need a sign-in.`;
}

/** Rejects with the reason unless IEP Tracker answers there. It sends nothing about the user. */
export async function checkServer(server: string): Promise<void> {
  const problem = await problemWith(server);
  if (problem) throw new ApiError('unreachable', problem, 'address');
}
