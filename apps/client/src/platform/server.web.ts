import type { Device } from '@iep/sync';

export const SITE_URL = location.origin;

export const sessionKind: Device['sessionKind'] = 'cookie';

export const fetchFromServer: Device['fetch'] = (path, { withoutCookie, ...request }) =>
  // The browser's own cache is neither encrypted nor wiped at sign-out.
  fetch(path, { ...request, credentials: withoutCookie ? 'omit' : 'include', cache: 'no-store' });
