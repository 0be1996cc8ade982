import type { Device } from '@iep/sync';

/** The server also serves the website. */
export const SITE_URL = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').origin;

export const sessionKind: Device['sessionKind'] = 'token';

export const fetchFromServer: Device['fetch'] = (path, request) =>
  fetch(SITE_URL + path, { ...request, credentials: 'omit' });
