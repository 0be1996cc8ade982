import type { Device } from '@iep/sync';

export const sessionKind: Device['sessionKind'] = 'token';

export const fetchFromServer: Device['fetch'] = (path, request) =>
  fetch(new URL(path, process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').href, {
    ...request,
    credentials: 'omit',
  });
