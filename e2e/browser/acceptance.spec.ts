import { ACCEPTANCE_CHECKS } from '../journeys';
import { expect, test } from './fixtures';

for (const [title, journey] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(title, ({ newPerson, server }) =>
    journey({
      newPerson,
      expect,
      platform: 'web',
      operator: server.command,
      api: (path, request) => fetch(server.url + path, request),
    }),
  );
}
