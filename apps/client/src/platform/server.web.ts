import type { Device } from '@iep/sync';

// Only the development server is apart from the API; a built website always talks to its own origin.
const address = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;

export const SITE_URL = location.origin;

export const sessionKind: Device['sessionKind'] = 'cookie';

export const fetchFromServer: Device['fetch'] = (path, request) =>
  // The browser's own cache is neither encrypted nor wiped at sign-out.
  fetch(new URL(path, address), { ...request, credentials: 'include', cache: 'no-store' });
