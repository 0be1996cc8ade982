import type { Device } from '@iep/sync';
import { Platform } from 'react-native';
import { APP_VERSION } from './app-version';

/** The server also serves the website. */
export const SITE_URL = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').origin;

export const sessionKind: Device['sessionKind'] = 'token';

const DEVICE = Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : 'Android';
/** Names this device in its user's list of them. */
const USER_AGENT = `IEP-Tracker/${APP_VERSION} (${DEVICE})`;

export const fetchFromServer: Device['fetch'] = (path, request) =>
  fetch(SITE_URL + path, {
    ...request,
    headers: { ...request.headers, 'User-Agent': USER_AGENT },
    credentials: 'omit',
  });
