import type { Device } from '@iep/sync';
import { Platform } from 'react-native';
import { APP_VERSION } from './app-version';
import { knownServers } from './known-servers';

let opened = '';

/** The server also serves the website. */
export const siteUrl = (): string => opened;

export async function openServer(): Promise<string> {
  const [server] = await knownServers();
  if (!server) throw new Error('No server has been chosen.');
  return (opened = server);
}

export const sessionKind: Device['sessionKind'] = 'token';

const DEVICE = Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : 'Android';
/** Names this device in its user's list of them. */
const USER_AGENT = `IEP-Tracker/${APP_VERSION} (${DEVICE})`;

/** Tied to one server for good, so that neither a late retry nor a redirect can reach another. */
export const fetchFrom =
  (server: string): Device['fetch'] =>
  (path, request) =>
    fetch(server + path, {
      ...request,
      headers: { ...request.headers, 'User-Agent': USER_AGENT },
      credentials: 'omit',
      redirect: 'manual',
    });
