import type { Device } from '@iep/sync';

export const siteUrl = (): string => location.origin;

export const openServer = async (): Promise<string> => siteUrl();

export const sessionKind: Device['sessionKind'] = 'cookie';

export const fetchFrom =
  (): Device['fetch'] =>
  (path, { withoutCookie, ...request }) =>
    // The browser's own cache is neither encrypted nor wiped at sign-out.
    fetch(path, { ...request, credentials: withoutCookie ? 'omit' : 'include', cache: 'no-store' });
